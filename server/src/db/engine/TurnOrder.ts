/** Longer than a request pauses between two of its queries. */
export const LULL_MS = 5;

/** While members keep the session busy, background work gets a quarter of it. */
const REST_PER_MS_OF_WORK = 3;
const LONGEST_REST_MS = 1000;

/** A connection for long work gives this as its `application_name`. */
export const BACKGROUND_NAME = "plumward background";

/**
 * Says whose turn it is. Members go in the order that they ask. Background work waits for a lull,
 * so that a request of many queries waits for one batch of it, and not for one before each query.
 */
export class TurnOrder {
  private startedAt = 0;
  private lullAt = 0;
  private restedAt = 0;

  /** Takes each waiting turn's `isBackground`. Gives -1 if none may start yet. */
  start(waiting: boolean[]): number {
    const now = (this.startedAt = performance.now());
    const [member, background] = [waiting.indexOf(false), waiting.indexOf(true)];
    const isBackgroundDue = now >= this.restedAt || (member < 0 && now >= this.lullAt);
    return background >= 0 && isBackgroundDue ? background : member;
  }

  end(isBackground: boolean): void {
    const now = performance.now();
    const restMs = Math.min(LONGEST_REST_MS, REST_PER_MS_OF_WORK * (now - this.startedAt));
    if (isBackground) this.restedAt = now + restMs;
    else this.lullAt = now + LULL_MS;
  }
}
