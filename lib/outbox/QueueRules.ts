import { fieldsOf, findItem, type Queued, type Write } from "./outboxItem";
import type { WriteRules } from "./outboxParts";
import type { QueueContents } from "./StoredQueue";

/** Stored all or none. */
export interface Submission<W extends Write> {
  /** The first is the one that is waited for. */
  writes: W[];
  /** Set when the first write edits a queued one. Only these fields of its body are taken. */
  changedFields?: string[];
  discardedIds?: string[];
  /** Where each new photo's file is now, by its write's id. */
  photoUris?: Record<string, string>;
}

function edited<W extends Write>(item: Queued<W>, write: W, fields?: string[]): Queued<W> {
  const earlier = item.revision ? item.changedFields : [];
  return {
    ...item,
    ...write,
    body: { ...item.body, ...fieldsOf(write.body, fields) },
    refusal: null,
    revision: "edited",
    changedFields: earlier && fields && [...new Set([...earlier, ...fields])],
  };
}

/** The changes that a queue can undergo. Each returns the same object for an item left alone. */
export class QueueRules<W extends Write> {
  constructor(private readonly writes: WriteRules<W>) {}

  withSubmission(items: Queued<W>[], submission: Submission<W>, now: Date): Queued<W>[] {
    const { writes, changedFields, discardedIds = [] } = submission;
    return writes.reduce(
      (queued, write, index) =>
        this.withWrite(queued, write, now, index === 0 ? changedFields : undefined),
      discardedIds.reduce((queued, id) => this.withDiscard(queued, id), items),
    );
  }

  /** Takes back the change from `before` to `after`, but for items that have changed again since. */
  withUndo(items: Queued<W>[], before: Queued<W>[], after: Queued<W>[]): Queued<W>[] {
    const replaced = before.filter(({ body }) => !findItem(after, body.id));
    return items
      .flatMap((item) => (after.includes(item) ? (findItem(before, item.body.id) ?? []) : item))
      .concat(replaced)
      .sort((a, b) => a.place - b.place);
  }

  /** Lifts the refusals of these items, and of those which they wait for. */
  withRetry(items: Queued<W>[], ids: string[]): Queued<W>[] {
    const chosen = items.filter(({ body }) => ids.includes(body.id));
    const lifted = new Set([...ids, ...chosen.map(this.writes.needs)]);
    return items.map((item) =>
      item.refusal && lifted.has(item.body.id) ? { ...item, refusal: null } : item,
    );
  }

  withDiscard(items: Queued<W>[], id: string): Queued<W>[] {
    if (!findItem(items, id)) return items;
    return this.withoutNeedOf(items, id).flatMap((item): Queued<W>[] => {
      if (item.body.id !== id) return [item];
      return this.writes.canBeWithdrawn(item)
        ? [{ ...item, refusal: null, revision: "discarded" }]
        : [];
    });
  }

  withoutNeedOf(items: Queued<W>[], goneId: string): Queued<W>[] {
    const droppedIds: string[] = [];
    const left = items.flatMap((item): Queued<W>[] => {
      if (this.writes.needs(item) !== goneId) return [item];
      const orphan = this.writes.orphaned(item);
      if (!orphan) droppedIds.push(item.body.id);
      return orphan ? [{ ...item, ...orphan, refusal: null }] : [];
    });
    return droppedIds.reduce((queued, id) => this.withoutNeedOf(queued, id), left);
  }

  /** What may be sent: oldest first, and bulky writes last. */
  inSendingOrder({ items, unreadableIds }: QueueContents<W>): Queued<W>[] {
    const { needs, isBulky } = this.writes;
    const unsentIds = new Set<string | null>([
      ...unreadableIds,
      ...items.map(({ body }) => body.id),
    ]);
    const free = items.filter((item) => !item.refusal && !unsentIds.has(needs(item)));
    return [...free.filter((item) => !isBulky(item)), ...free.filter(isBulky)];
  }

  /** A write with a queued item's id edits it in its place. */
  private withWrite(items: Queued<W>[], write: W, now: Date, fields?: string[]): Queued<W>[] {
    const same = findItem(items, write.body.id);
    if (same) return items.map((item) => (item === same ? edited(item, write, fields) : item));
    const place = (items.at(-1)?.place ?? 0) + 1;
    return [
      ...items.filter((item) => !this.writes.replaces(write, item)),
      { ...write, version: 1, place, queuedAt: now.toISOString(), refusal: null, revision: null },
    ];
  }
}
