import type { Locks } from "../storage/localLocks";
import { findItem, type Queued, type Write } from "./outboxItem";
import type { Clock, Device, Outcome, WriteRules } from "./outboxParts";
import { QueueRules, type Submission } from "./QueueRules";
import { RetrySchedule } from "./RetrySchedule";
import { StoredQueue, type QueueContents } from "./StoredQueue";

export interface OutboxListener<W extends Write, Receipt> {
  onChange(contents: QueueContents<W>): void;
  /** `isAwaited`: a form is still open for it, and tells the user itself. */
  onAttempt(item: Queued<W>, outcome: Outcome<Receipt>, isAwaited: boolean): void;
  /** Nothing is left to send for now, but perhaps for bulky writes. */
  onLull(): void;
}

interface OutboxParts<W extends Write, Receipt> extends Device {
  rules: WriteRules<W>;
  /** Makes an item's calls, each safe to repeat, and none once `isClosed`. Never rejects. */
  deliver(item: Queued<W>, isClosed: () => boolean): Promise<Outcome<Receipt>>;
  clock: Clock;
  listener: OutboxListener<W, Receipt>;
}

/** An edit found its item sent or discarded already, and so nothing was stored. */
export interface TooLate {
  state: "sent" | "discarded";
}

interface Waiter<W extends Write, Receipt> {
  /** What a refusal does to the queue. */
  undo(items: Queued<W>[]): Queued<W>[];
  settle(outcome: Outcome<Receipt> | Promise<Outcome<Receipt>>): void;
}

const WAITING = { state: "waiting" } as const;

function holdName(id: string): string {
  return `outbox.hold.${id}`;
}

/** Keeps every tab from sending an item. Resolves to a release. */
export function holdItem(locks: Locks, id: string): Promise<() => Promise<void>> {
  return locks.claim(holdName(id));
}

/**
 * One account's writes: stored first, then sent until each is accepted or refused. Every tab has
 * one over the same stored queue, and between them they send one item at a time.
 */
export class Outbox<W extends Write, Receipt> {
  private readonly queue: StoredQueue<W>;
  private readonly rules: QueueRules<W>;
  private readonly schedule = new RetrySchedule();
  /** By the item as it was submitted, so that an answer to an earlier version settles nothing. */
  private readonly waiters = new Map<Queued<W>, Waiter<W, Receipt>>();
  private run: Promise<void> | null = null;
  private mayHaveWork = false;
  private cancelRetry = (): void => {};
  private isClosed = false;

  constructor(private readonly parts: OutboxParts<W, Receipt>) {
    this.rules = new QueueRules(parts.rules);
    this.queue = new StoredQueue(
      parts,
      parts.rules.schema,
      (contents) => {
        if (!this.isClosed) parts.listener.onChange(contents);
      },
      // The tab that wrote may be closed before it has sent.
      () => void this.queue.load().then(() => this.send()),
    );
  }

  /**
   * Waits at most `waitMs` for the server. A refusal in that time leaves the queue as it was, and so
   * does a device that cannot store the writes, on which it rejects.
   */
  async submit(submission: Submission<W>, waitMs: number): Promise<Outcome<Receipt> | TooLate> {
    const { clock, locks } = this.parts;
    const deadlineMs = clock.nowMs() + waitMs;
    const { id } = submission.writes[0].body;
    // Only this tab can tell the form the answer.
    const release = await holdItem(locks, id);
    try {
      const [before, after] = await this.store(submission);
      const item = findItem(after, id);
      if (!item || after === before) return { state: item ? "discarded" : "sent" };
      return await new Promise<Outcome<Receipt>>((resolve) => {
        const settle: Waiter<W, Receipt>["settle"] = (outcome) => {
          cancelTimer();
          this.waiters.delete(item);
          resolve(outcome);
        };
        const cancelTimer = clock.after(Math.max(0, deadlineMs - clock.nowMs()), () =>
          settle(WAITING),
        );
        this.waiters.set(item, {
          undo: (items) => this.rules.withUndo(items, before, after),
          settle,
        });
        void this.sendNow();
      });
    } finally {
      await release();
      void this.send();
    }
  }

  /** For a reconnection, the app's start and its return to the foreground. Never rejects. */
  sendNow(): Promise<void> {
    this.schedule.endOwnPauses();
    return this.send();
  }

  async retry(ids: string[]): Promise<void> {
    await this.queue.change((items) => this.rules.withRetry(items, ids));
    this.schedule.endServerPauses();
    await this.sendNow();
  }

  /** False if the item has left the queue by now. */
  async discard(id: string): Promise<boolean> {
    let isQueued = false;
    await this.queue.change((items) => {
      isQueued = findItem(items, id) !== undefined;
      return this.rules.withDiscard(items, id);
    });
    void this.send();
    return isQueued;
  }

  /** For something that was deleted on the server while queued writes still needed it. */
  async endNeedOf(id: string): Promise<void> {
    await this.queue.change((items) => this.rules.withoutNeedOf(items, id));
    void this.send();
  }

  /** Call it before anyone else signs in: from then on this outbox makes no call. */
  close(): void {
    this.isClosed = true;
    this.cancelRetry();
    this.queue.stopFollowing();
  }

  erase(): Promise<void> {
    this.close();
    return this.queue.erase();
  }

  /** Resolves to the queue before and after, which are one list if an edit came too late. */
  private async store(submission: Submission<W>): Promise<Queued<W>[][]> {
    const { clock, photoFiles } = this.parts;
    const { writes, changedFields, photoUris = {} } = submission;
    let versions: Queued<W>[][] = [];
    try {
      for (const [id, uri] of Object.entries(photoUris)) await photoFiles.keep(id, uri);
      await this.queue.change((items) => {
        const earlier = findItem(items, writes[0].body.id);
        const isTooLate = changedFields && (!earlier || earlier.revision === "discarded");
        const now = new Date(clock.nowMs());
        versions = [items, isTooLate ? items : this.rules.withSubmission(items, submission, now)];
        return versions[1];
      });
      return versions;
    } finally {
      const strays = Object.keys(photoUris).filter(
        (id) => !findItem(this.queue.contents.items, id),
      );
      await Promise.allSettled(strays.map((id) => photoFiles.remove(id)));
    }
  }

  private send(): Promise<void> {
    this.mayHaveWork = true;
    return (this.run ??= this.sendWhatIsDue());
  }

  private async sendWhatIsDue(): Promise<void> {
    const { accountId, clock, listener, locks, rules } = this.parts;
    // Before the lock too, since another tab may hold that for as long as a call takes.
    await this.queue.load();
    let last: Queued<W> | undefined;
    let sendable: Queued<W>[] = [];
    while (this.mayHaveWork) {
      this.mayHaveWork = false;
      await locks.withLock(`outbox.sender.${accountId}`, async () => {
        sendable = await this.sendable();
        const next = sendable.find((item) => this.schedule.dueMs(item) <= clock.nowMs());
        if (last && !this.isClosed && (!next || (rules.isBulky(next) && !rules.isBulky(last))))
          listener.onLull();
        last = next;
        if (!next) return;
        await this.attempt(next);
        this.mayHaveWork = true;
      });
    }
    this.run = null;
    for (const waiter of this.waiters.values()) waiter.settle(WAITING);

    this.cancelRetry();
    const dueMs = Math.min(...sendable.map((item) => this.schedule.dueMs(item)));
    if (dueMs < Infinity) this.cancelRetry = clock.after(dueMs - clock.nowMs(), () => this.send());
  }

  private async sendable(): Promise<Queued<W>[]> {
    await this.queue.load();
    const held = new Set(await this.parts.locks.claimedNames());
    if (this.isClosed) return [];
    return this.rules
      .inSendingOrder(this.queue.contents)
      .filter((item) => this.waiters.has(item) || !held.has(holdName(item.body.id)));
  }

  private async attempt(item: Queued<W>): Promise<void> {
    const { clock, deliver, listener } = this.parts;
    const answered = await deliver(item, () => this.isClosed);
    // The item stays, and its account's next sign-in learns the answer by sending it again.
    if (this.isClosed) return;
    const waiter = this.waiters.get(item);
    if (this.queue.contents.items.includes(item))
      listener.onAttempt(item, answered, waiter !== undefined);
    const recording = this.record(item, answered, waiter).then(
      () => answered,
      (): Outcome<Receipt> => WAITING,
    );
    waiter?.settle(recording);
    const outcome = await recording;
    if (outcome.state === "waiting") this.schedule.noteFailure(item, outcome.error, clock.nowMs());
  }

  private async record(
    sent: Queued<W>,
    outcome: Outcome<Receipt>,
    waiter: Waiter<W, Receipt> | undefined,
  ): Promise<void> {
    if (outcome.state === "waiting") return;
    await this.queue.change((items) => {
      // Edited or discarded while it was on its way, so that its new version has yet to go.
      if (!items.includes(sent)) return items;
      if (outcome.state === "accepted") return items.filter((item) => item !== sent);
      if (waiter) return waiter.undo(items);
      const refusal = { message: outcome.error.message, limit: outcome.error.details.limit };
      return items.map((item) => (item === sent ? { ...item, refusal } : item));
    });
  }
}
