import { Refusal } from "@/core/api/errors";
import { t } from "@/core/i18n";

const MAX_WAITING = 500;

interface Line {
  running: number;
  waiting: (() => void)[];
}

/** A queue for each caller, so that one with much to ask waits behind itself and not in front of others. */
export class CallerLines {
  private readonly lines = new Map<string, Line>();

  constructor(private readonly placesFor: (caller: string) => number) {}

  /** Waits for a place, and resolves to the function that gives it up. Call that once. */
  async enter(caller: string): Promise<() => void> {
    const line = this.lines.get(caller) ?? { running: 0, waiting: [] };
    if (line.waiting.length >= MAX_WAITING) {
      throw new Refusal("too_fast", t("Too many requests at once. Try again in a moment."), {
        retryAfterS: 5,
      });
    }
    this.lines.set(caller, line);
    await new Promise<void>((admit) => {
      line.waiting.push(admit);
      this.advance(caller, line);
    });
    return () => {
      line.running--;
      this.advance(caller, line);
    };
  }

  async run<Result>(caller: string, work: () => Promise<Result>): Promise<Result> {
    const leave = await this.enter(caller);
    try {
      return await work();
    } finally {
      leave();
    }
  }

  private advance(caller: string, line: Line): void {
    for (const admit of line.waiting.splice(0, this.placesFor(caller) - line.running)) {
      line.running++;
      admit();
    }
    if (line.running === 0) this.lines.delete(caller);
  }
}
