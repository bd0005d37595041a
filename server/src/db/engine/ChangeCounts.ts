/** The channels that triggers notify. */
export const TOPICS = ["sign_in_changed", "spots_changed"] as const;
export type Topic = (typeof TOPICS)[number];

/** How often each topic has changed, in memory that threads share. */
export class ChangeCounts {
  constructor(readonly counts = new Int32Array(new SharedArrayBuffer(4 * TOPICS.length))) {}

  of(topic: Topic): number {
    return Atomics.load(this.counts, TOPICS.indexOf(topic));
  }

  raise(topics: readonly Topic[]): void {
    for (const topic of topics) Atomics.add(this.counts, TOPICS.indexOf(topic), 1);
  }
}
