import { itemsOfKind, readItem, type OutboxItem } from "./outboxItem";
import type { Device } from "./outboxParts";

export interface QueueContents {
  /** Oldest first. */
  items: OutboxItem[];
  /** Left on the device as they are, for a release that can read them. */
  unreadableIds: string[];
}

/** One account's queue. Each item has a key of its own, and changes only once the device has it. */
export class StoredQueue {
  contents: QueueContents = { items: [], unreadableIds: [] };
  private isLoaded = false;
  private lastTurn: Promise<unknown> = Promise.resolve();
  private readonly prefix: string;

  constructor(
    private readonly device: Device,
    private readonly onChange: (contents: QueueContents) => void,
  ) {
    this.prefix = `plumward.outbox.${device.accountId}.`;
  }

  /** What the device fails to read stays there. The queue shows as empty, and is read again next time. */
  load(): Promise<void> {
    return this.inTurn(() => this.readOnce().catch(() => this.publish(this.contents)));
  }

  /** `edit` returns the same object for each item that it leaves alone. */
  change(edit: (items: OutboxItem[]) => OutboxItem[]): Promise<void> {
    return this.inTurn(async () => {
      await this.readOnce();
      const items = edit(this.contents.items);
      await this.write(this.contents.items, items);
      this.publish({ ...this.contents, items });
    });
  }

  erase(): Promise<void> {
    return this.inTurn(async () => {
      await this.removeKeys(await this.storedKeys());
      await this.device.photoFiles.removeAll();
    });
  }

  private inTurn(work: () => Promise<void>): Promise<void> {
    const turn = this.lastTurn.then(work, work);
    this.lastTurn = turn;
    return turn;
  }

  private async readOnce(): Promise<void> {
    if (this.isLoaded) return;
    const keys = await this.storedKeys();
    const contents: QueueContents = { items: [], unreadableIds: [] };
    for (const [key, stored] of keys.length > 0 ? await this.device.storage.multiGet(keys) : []) {
      const item = readItem(stored);
      if (item) contents.items.push(item);
      else contents.unreadableIds.push(key.slice(this.prefix.length));
    }
    contents.items.sort((a, b) => a.place - b.place);
    this.isLoaded = true;
    this.publish(contents);
  }

  private async write(before: OutboxItem[], after: OutboxItem[]): Promise<void> {
    const keyOf = (item: OutboxItem): string => this.prefix + item.body.id;
    const stored = new Map(before.map((item) => [keyOf(item), item]));
    const changed = after.filter((item) => stored.get(keyOf(item)) !== item);
    const keptKeys = new Set(after.map(keyOf));
    const removed = before.filter((item) => !keptKeys.has(keyOf(item)));
    try {
      if (changed.length > 0) {
        await this.device.storage.multiSet(
          changed.map((item) => [keyOf(item), JSON.stringify(item)]),
        );
      }
      await this.removeKeys(removed.map(keyOf));
    } catch (error) {
      // A save that the user is told has failed must not be sent after a restart.
      await this.removeKeys(changed.map(keyOf).filter((key) => !stored.has(key)));
      throw error;
    }
    await Promise.allSettled(
      itemsOfKind(removed, "photo").map(({ body }) => this.device.photoFiles.remove(body.id)),
    );
  }

  private async storedKeys(): Promise<string[]> {
    return (await this.device.storage.getAllKeys()).filter((key) => key.startsWith(this.prefix));
  }

  // AsyncStorage refuses an empty list on Android.
  private async removeKeys(keys: string[]): Promise<void> {
    if (keys.length > 0) await this.device.storage.multiRemove(keys);
  }

  private publish(contents: QueueContents): void {
    this.contents = contents;
    this.onChange(contents);
  }
}
