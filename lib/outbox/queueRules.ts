import { spotNeededBy, type OutboxItem, type OutboxWrite } from "./outboxItem";
import type { QueueContents } from "./StoredQueue";

/** A write with a queued item's id edits it in its place. A rating replaces the spot's earlier one. */
export function withWrite(items: OutboxItem[], write: OutboxWrite, now: Date): OutboxItem[] {
  const isSame = (item: OutboxItem): boolean => item.body.id === write.body.id;
  if (items.some(isSame)) {
    return items.map((item) =>
      isSame(item) ? { ...item, ...write, refusal: null, revision: "edited" } : item,
    );
  }
  const isReplaced = (item: OutboxItem): boolean =>
    item.kind === "rating" && write.kind === "rating" && item.body.spotId === write.body.spotId;
  const place = (items.at(-1)?.place ?? 0) + 1;
  return [
    ...items.filter((item) => !isReplaced(item)),
    { ...write, version: 1, place, queuedAt: now.toISOString(), refusal: null, revision: null },
  ];
}

export function withRefusal(
  items: OutboxItem[],
  id: string,
  refusal: OutboxItem["refusal"],
): OutboxItem[] {
  return items.map((item) => (item.body.id === id ? { ...item, refusal } : item));
}

/** Lifts an item's refusal, or that of the spot which it waits for. */
export function withRetry(items: OutboxItem[], id: string): OutboxItem[] {
  const ids = [id, ...items.filter(({ body }) => body.id === id).map(spotNeededBy)];
  return items.map((item) =>
    item.refusal && ids.includes(item.body.id) ? { ...item, refusal: null } : item,
  );
}

/** A discarded spot takes its photos with it. Its harvests stay, with no spot. */
export function withDiscard(items: OutboxItem[], id: string): OutboxItem[] {
  return items.flatMap((item): OutboxItem | OutboxItem[] => {
    if (item.body.id === id) {
      return item.kind === "rating" ? [] : { ...item, refusal: null, revision: "discarded" };
    }
    if (spotNeededBy(item) !== id) return item;
    if (item.kind !== "harvest") return [];
    return { ...item, body: { ...item.body, spotId: null }, spotTitle: null };
  });
}

/** What may be sent, oldest first. Photos go last: on a weak signal one can take minutes. */
export function inSendingOrder({ items, unreadableIds }: QueueContents): OutboxItem[] {
  const unsentIds = new Set<string | null>([...unreadableIds, ...items.map(({ body }) => body.id)]);
  const free = items.filter((item) => !item.refusal && !unsentIds.has(spotNeededBy(item)));
  return [
    ...free.filter(({ kind }) => kind !== "photo"),
    ...free.filter(({ kind }) => kind === "photo"),
  ];
}
