import { MINUTE_MS, SECOND_MS } from "@/core/time";
import type { Write } from "./outboxItem";
import type { Failure } from "./outboxParts";

const FIRST_PAUSE_MS = 2 * SECOND_MS;
const LONGEST_PAUSE_MS = 2 * MINUTE_MS;
const TRIES_BEFORE_OTHERS_PASS = 3;

/** When each item may next be tried, after failures that waiting can mend. */
export class RetrySchedule {
  private readonly failureCounts = new Map<string, number>();
  private readonly itemDueMs = new Map<string, number>();
  /** The server limits each kind apart, so a day's last photo holds up no spot. */
  private readonly kindDueMs = new Map<string, number>();
  private queueDueMs = 0;

  noteFailure({ kind, body: { id } }: Write, error: Failure | undefined, nowMs: number): void {
    const count = (this.failureCounts.get(id) ?? 0) + 1;
    this.failureCounts.set(id, count);
    const dueMs = nowMs + Math.min(FIRST_PAUSE_MS * 2 ** (count - 1), LONGEST_PAUSE_MS);
    const retryAfterS = error?.details.retryAfterS;
    if (retryAfterS) this.kindDueMs.set(kind, nowMs + retryAfterS * SECOND_MS);
    else if (error?.kind === "unreachable" || count < TRIES_BEFORE_OTHERS_PASS)
      this.queueDueMs = dueMs;
    else this.itemDueMs.set(id, dueMs);
  }

  dueMs({ kind, body: { id } }: Write): number {
    return Math.max(this.queueDueMs, this.kindDueMs.get(kind) ?? 0, this.itemDueMs.get(id) ?? 0);
  }

  /** Ends every pause but those that the server asked for. */
  endOwnPauses(): void {
    this.queueDueMs = 0;
    this.itemDueMs.clear();
  }

  endServerPauses(): void {
    this.kindDueMs.clear();
  }
}
