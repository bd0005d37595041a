import type { z } from "zod";
import type { Change } from "../storage/deviceStorageTypes";
import { parseStored } from "../storage/parseStored";
import { progressSchema, type Queued, type Write } from "./outboxItem";
import type { Device } from "./outboxParts";

export interface QueueContents<W extends Write> {
  /** Oldest first. */
  items: Queued<W>[];
  /** Left on the device as they are, for a release that can read them. */
  unreadableIds: string[];
}

/**
 * One account's queue, with a key for each item. The device's copy is the truth, since any tab may
 * change it. An item stays the same object for as long as it is unchanged there.
 */
export class StoredQueue<W extends Write> {
  contents: QueueContents<W> = { items: [], unreadableIds: [] };
  readonly stopFollowing: () => void;
  private itemsByText = new Map<string, Queued<W>>();
  private readonly prefix: string;
  private readonly schema: z.ZodType<Queued<W>>;

  constructor(
    private readonly device: Device,
    writeSchema: z.ZodType<W>,
    private readonly onChange: (contents: QueueContents<W>) => void,
    onWriteElsewhere: () => void,
  ) {
    this.prefix = `plumward.outbox.${device.accountId}.`;
    this.schema = writeSchema.and(progressSchema);
    this.stopFollowing = device.storage.onWriteElsewhere((keys) => {
      if (keys.some((key) => key.startsWith(this.prefix))) onWriteElsewhere();
    });
  }

  /** What the device fails to read stays there. The queue shows as empty, and is read again next time. */
  load(): Promise<void> {
    return this.change((items) => items).catch(() =>
      this.publish({ items: [], unreadableIds: [] }),
    );
  }

  /** `edit` returns the same object for each item that it leaves alone. */
  change(edit: (items: Queued<W>[]) => Queued<W>[]): Promise<void> {
    return this.device.locks.withLock(this.prefix, async () => {
      const { items: before, unreadableIds } = await this.read();
      const items = edit(before);
      if (items !== before) await this.write(before, items);
      this.publish({ items, unreadableIds });
    });
  }

  erase(): Promise<void> {
    const { storage, locks, photoFiles } = this.device;
    return locks.withLock(this.prefix, async () => {
      await storage.write([...(await storage.read(this.prefix)).keys()].map((key) => [key, null]));
      await photoFiles.removeAll();
    });
  }

  private async read(): Promise<QueueContents<W>> {
    const itemsByText = new Map<string, Queued<W>>();
    const unreadableIds: string[] = [];
    for (const [key, text] of await this.device.storage.read(this.prefix)) {
      const item = this.itemsByText.get(text) ?? parseStored(this.schema, text);
      if (item) itemsByText.set(text, item);
      else unreadableIds.push(key.slice(this.prefix.length));
    }
    this.itemsByText = itemsByText;
    return { items: [...itemsByText.values()].sort((a, b) => a.place - b.place), unreadableIds };
  }

  private async write(before: Queued<W>[], after: Queued<W>[]): Promise<void> {
    const { storage, photoFiles } = this.device;
    const removal = (id: string): Change => [this.prefix + id, null];
    const unchanged = new Set(before);
    const written = after
      .filter((item) => !unchanged.has(item))
      .map((item): Change => {
        const text = JSON.stringify(item);
        this.itemsByText.set(text, item);
        return [this.prefix + item.body.id, text];
      });
    const removedIds = idsOnlyIn(before, after);
    try {
      await storage.write([...written, ...removedIds.map(removal)]);
    } catch (error) {
      // A save that the user is told has failed must not be sent after a restart.
      await storage.write(idsOnlyIn(after, before).map(removal));
      throw error;
    }
    await Promise.allSettled(removedIds.map((id) => photoFiles.remove(id)));
  }

  private publish(contents: QueueContents<W>): void {
    this.contents = contents;
    this.onChange(contents);
  }
}

function idsOnlyIn(writes: Write[], others: Write[]): string[] {
  const otherIds = new Set(others.map(({ body }) => body.id));
  return writes.map(({ body }) => body.id).filter((id) => !otherIds.has(id));
}
