import { Refusal } from "@/core/api/errors";
import { t } from "@/core/i18n";
import { SECOND_MS } from "@/core/time";

const LONGEST_WAIT_MS = 3 * SECOND_MS;

/**
 * One queue for everybody's reads. When they come faster than the server can answer, they wait here
 * and not for the database, where each statement of a write would stand behind all of them.
 */
export class ReadLine {
  private readonly waiting = new Set<() => void>();

  constructor(private freePlaces: number) {}

  /** Waits for a place, and refuses if none comes free in time. Call `leave` once afterwards. */
  async enter(): Promise<void> {
    if (this.freePlaces > 0) return void this.freePlaces--;
    const isAdmitted = await new Promise<boolean>((settle) => {
      const admit = (): void => {
        clearTimeout(timer);
        settle(true);
      };
      const timer = setTimeout(() => {
        this.waiting.delete(admit);
        settle(false);
      }, LONGEST_WAIT_MS);
      this.waiting.add(admit);
    });
    if (!isAdmitted) {
      throw new Refusal("unavailable", t("Plumward is very busy. Try again in a moment."), {
        retryAfterS: 5,
      });
    }
  }

  leave(): void {
    const [admitNext] = this.waiting;
    if (this.waiting.delete(admitNext)) admitNext();
    else this.freePlaces++;
  }
}
