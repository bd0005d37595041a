import { randomUUID } from "node:crypto";
import { setImmediate } from "node:timers/promises";
import { sendCall } from "@/lib/api/transport";
import { editDelivery } from "@/lib/edits/editDelivery";
import { EDIT_RULES } from "@/lib/edits/editKinds";
import { Outbox } from "@/lib/outbox/Outbox";
import { localLocks } from "@/lib/storage/localLocks";
import { newSpot } from "@/test/support/factories";
import { newHarvest } from "@/test/support/harvestActs";
import { plainPicture } from "@/test/support/pictures";

const PICTURE = await plainPicture().jpeg().toBuffer();

export const spotWrite = (fields = {}) => ({ kind: "spot", body: newSpot(fields) });
export const harvestWrite = (fields = {}) => ({
  kind: "harvest",
  body: newHarvest(fields),
  spotTitle: null,
});
export const photoWrite = (spotId) => ({
  kind: "photo",
  body: { id: randomUUID(), spotId },
  spotTitle: "Apple",
});
export const ratingWrite = (spotId, stars) => ({
  kind: "rating",
  body: { id: randomUUID(), spotId, stars },
  spotTitle: "Apple",
});

/** The outbox over real HTTP, on a device whose storage is in memory and whose clock is moved by hand. */
export class TestPhone {
  entries = new Map<string, string>();
  files = new Map<string, Uint8Array>();
  /** How many entries fit. */
  capacity = Infinity;
  /** Each call made, as "METHOD /path". */
  calls: string[] = [];
  /** Runs as each answer arrives, before the outbox hears of it. */
  onAnswer = async () => {};
  items = [];
  unreadableIds = [];
  forager;
  outbox: Outbox;
  private unanswered = new Set<Promise<unknown>>();
  private nowMs = Date.UTC(2027, 4, 3);
  private timers = new Set<{ atMs: number; run: () => unknown }>();

  constructor(private serverUrl: string) {}

  /** Starts the app, or signs in as someone else. Resolves once all that is due has been tried. */
  open(forager = this.forager) {
    this.outbox?.close();
    Object.assign(this, { forager, items: [] });
    this.outbox = new Outbox({
      accountId: forager.id,
      storage: this.storage,
      photoFiles: this.photoFilesOf(forager.id),
      locks: localLocks,
      rules: EDIT_RULES,
      deliver: editDelivery((endpoint, input) => {
        this.calls.push(`${endpoint.method.toUpperCase()} ${endpoint.path}`);
        const caller = { serverUrl: this.serverUrl, token: this.forager.token };
        const call = sendCall(caller, endpoint, input);
        this.unanswered.add(call);
        return call.finally(() => this.unanswered.delete(call) && this.onAnswer());
      }, this.photoFilesOf(forager.id)),
      clock: {
        nowMs: () => this.nowMs,
        after: (delayMs, run) => {
          const timer = { atMs: this.nowMs + delayMs, run };
          this.timers.add(timer);
          return () => this.timers.delete(timer);
        },
      },
      listener: {
        onChange: (contents) => Object.assign(this, contents),
        onAttempt() {},
        onLull() {},
      },
    });
    return this.outbox.sendNow();
  }

  /** A photo's source is its bytes in base64. */
  async save(writes, picture = PICTURE) {
    const photos = writes.filter(({ kind }) => kind === "photo");
    const photoUris = Object.fromEntries(
      photos.map(({ body }) => [body.id, picture.toString("base64")]),
    );
    const outcome = await this.outbox.submit({ writes, photoUris }, 2000);
    if (outcome.state === "refused") throw outcome.error;
    return outcome.receipt ?? null;
  }

  async callsAnswered() {
    do {
      await Promise.allSettled(this.unanswered);
      await setImmediate();
    } while (this.unanswered.size > 0);
  }

  async pass(ms: number) {
    // First the outbox sets the timers that it is about to.
    await setImmediate();
    this.nowMs += ms;
    const due = [...this.timers].filter(({ atMs }) => atMs <= this.nowMs);
    await Promise.all(due.map((timer) => this.timers.delete(timer) && timer.run()));
  }

  private storage = {
    read: async (prefix) =>
      new Map([...this.entries].filter(([key]) => key.startsWith(prefix)).sort()),
    write: async (changes) => {
      for (const [key, text] of changes) {
        if (text === null) this.entries.delete(key);
        else if (this.entries.size >= this.capacity) throw new Error("The disk is full");
        else this.entries.set(key, text);
      }
    },
    onWriteElsewhere: () => () => {},
  };

  private photoFilesOf(accountId) {
    const { files } = this;
    const pathOf = (id) => `${accountId}/${id}`;
    return {
      keep: async (id, source) =>
        files.set(pathOf(id), new Uint8Array(Buffer.from(source, "base64"))),
      read: async (id) => files.get(pathOf(id)) ?? null,
      remove: async (id) => files.delete(pathOf(id)),
      removeAll: async () =>
        files.forEach((_, path) => path.startsWith(accountId) && files.delete(path)),
    };
  }
}
