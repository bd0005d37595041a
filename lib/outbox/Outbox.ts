import { t } from "@/core/i18n";
import { ApiError, toApiError } from "../api/apiError";
import { deliver, isWorthWaiting, type Receipt } from "./delivery";
import type { OutboxItem, OutboxWrite } from "./outboxItem";
import type { Clock, Device, Transport } from "./outboxParts";
import { inSendingOrder, withDiscard, withRefusal, withRetry, withWrite } from "./queueRules";
import { RetrySchedule } from "./RetrySchedule";
import { StoredQueue, type QueueContents } from "./StoredQueue";

export interface Submission {
  /** Stored all or none. The first is the one that `submit` waits for. */
  writes: OutboxWrite[];
  /** Where each new photo's file is now, by its id. */
  photoUris?: Record<string, string>;
}

export type Outcome =
  | { state: "accepted"; receipt: Receipt }
  | { state: "refused"; error: ApiError }
  | { state: "waiting"; error?: ApiError };

export interface OutboxListener {
  onChange(contents: QueueContents): void;
  /** `isAwaited`: a form is still open for it, and tells the user itself. */
  onAttempt(item: OutboxItem, outcome: Outcome, isAwaited: boolean): void;
  /** Nothing is left to send for now, but perhaps for photos. */
  onLull(): void;
}

interface OutboxParts extends Device {
  transport: Transport;
  clock: Clock;
  listener: OutboxListener;
}

interface Waiter {
  /** What a refusal takes out of the queue again. */
  addedIds: string[];
  settle(outcome: Outcome | Promise<Outcome>): void;
}

const WAITING: Outcome = { state: "waiting" };

function deviceFailure(): never {
  throw new ApiError(
    "internal",
    t("This device could not store that. Free some space and try again."),
  );
}

/** One account's writes: stored first, then sent one at a time until each is accepted or refused. */
export class Outbox {
  private readonly queue: StoredQueue;
  private readonly schedule = new RetrySchedule();
  /** By the body that was submitted, so that an answer to an earlier version settles nothing. */
  private readonly waiters = new Map<OutboxWrite["body"], Waiter>();
  private run: Promise<void> | null = null;
  private cancelRetry = (): void => {};
  private isClosed = false;

  constructor(private readonly parts: OutboxParts) {
    this.queue = new StoredQueue(parts, (contents) => {
      if (!this.isClosed) parts.listener.onChange(contents);
    });
  }

  /**
   * Resolves to the server's receipt, or to null with the writes still waiting after `waitMs`.
   * Rejects, with nothing new queued, if the device cannot store them or the server refuses in time.
   */
  async submit({ writes, photoUris = {} }: Submission, waitMs: number): Promise<Receipt | null> {
    const { clock, photoFiles } = this.parts;
    const now = new Date(clock.nowMs());
    const [{ body }] = writes;
    const isEdit = this.queue.contents.items.some((item) => item.body.id === body.id);
    try {
      for (const [id, uri] of Object.entries(photoUris)) await photoFiles.keep(id, uri);
      await this.queue.change((items) =>
        writes.reduce((queued, write) => withWrite(queued, write, now), items),
      );
    } catch {
      await Promise.allSettled(Object.keys(photoUris).map((id) => photoFiles.remove(id)));
      deviceFailure();
    }

    const outcome = await new Promise<Outcome>((resolve) => {
      const settle: Waiter["settle"] = (settled) => {
        cancelTimer();
        this.waiters.delete(body);
        resolve(settled);
      };
      const cancelTimer = clock.after(Math.max(0, now.getTime() + waitMs - clock.nowMs()), () =>
        settle(WAITING),
      );
      this.waiters.set(body, {
        addedIds: isEdit ? [] : writes.map((write) => write.body.id),
        settle,
      });
      void this.sendNow();
    });
    if (outcome.state === "refused") throw outcome.error;
    return outcome.state === "accepted" ? outcome.receipt : null;
  }

  /** For a reconnection, the app's start and its return to the foreground. Never rejects. */
  sendNow(): Promise<void> {
    this.schedule.endOwnPauses();
    return this.send();
  }

  async retry(id: string): Promise<void> {
    await this.queue.change((items) => withRetry(items, id)).catch(deviceFailure);
    this.schedule.endServerPauses();
    await this.sendNow();
  }

  async discard(id: string): Promise<void> {
    await this.queue.change((items) => withDiscard(items, id)).catch(deviceFailure);
    void this.send();
  }

  /** Call it before anyone else signs in: from then on this outbox makes no call. */
  close(): void {
    this.isClosed = true;
    this.cancelRetry();
  }

  erase(): Promise<void> {
    this.close();
    return this.queue.erase();
  }

  private send(): Promise<void> {
    return (this.run ??= this.sendWhatIsDue());
  }

  private async sendWhatIsDue(): Promise<void> {
    const { clock, listener } = this.parts;
    await this.queue.load();
    this.cancelRetry();
    for (let item = this.nextDue(); item;) {
      await this.attempt(item);
      const next = this.nextDue();
      if (!this.isClosed && (!next || (next.kind === "photo" && item.kind !== "photo")))
        listener.onLull();
      item = next;
    }
    this.run = null;
    for (const waiter of this.waiters.values()) waiter.settle(WAITING);

    const dueMs = Math.min(...this.sendable().map((item) => this.schedule.dueMs(item)));
    if (dueMs < Infinity) this.cancelRetry = clock.after(dueMs - clock.nowMs(), () => this.send());
  }

  private sendable(): OutboxItem[] {
    return this.isClosed ? [] : inSendingOrder(this.queue.contents);
  }

  private nextDue(): OutboxItem | undefined {
    return this.sendable().find((item) => this.schedule.dueMs(item) <= this.parts.clock.nowMs());
  }

  private async attempt(item: OutboxItem): Promise<void> {
    const answered = await this.ask(item);
    // The item stays, and its account's next sign-in learns the answer by sending it again.
    if (this.isClosed) return;
    const waiter = this.waiters.get(item.body);
    if (this.queue.contents.items.includes(item)) {
      this.parts.listener.onAttempt(item, answered, waiter !== undefined);
    }
    const recording = this.record(item, answered, waiter?.addedIds ?? []).then(
      () => answered,
      (error): Outcome => ({ state: "waiting", error: toApiError(error) }),
    );
    waiter?.settle(recording);
    const outcome = await recording;
    if (outcome.state === "waiting" && outcome.error) {
      this.schedule.noteFailure(item, outcome.error, this.parts.clock.nowMs());
    }
  }

  private async ask(item: OutboxItem): Promise<Outcome> {
    const send: Transport = (endpoint, input) =>
      this.isClosed ? Promise.reject(new Error("Closed")) : this.parts.transport(endpoint, input);
    try {
      return { state: "accepted", receipt: await deliver(item, send, this.parts.photoFiles) };
    } catch (thrown) {
      const error = toApiError(thrown);
      return { state: isWorthWaiting(error) ? "waiting" : "refused", error };
    }
  }

  private async record(sent: OutboxItem, outcome: Outcome, addedIds: string[]): Promise<void> {
    if (outcome.state === "waiting") return;
    await this.queue.change((items) => {
      // Edited or discarded while it was on its way, so that its new version has yet to go.
      if (!items.includes(sent)) return items;
      if (outcome.state === "accepted") return items.filter((item) => item !== sent);
      if (addedIds.length > 0) return items.filter(({ body }) => !addedIds.includes(body.id));
      const { message, details } = outcome.error;
      return withRefusal(items, sent.body.id, { message, limit: details.limit });
    });
  }
}
