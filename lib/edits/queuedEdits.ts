import { create } from "zustand";
import { findItem } from "../outbox/outboxItem";
import { editsOfKind, type QueuedEdit } from "./editKinds";

interface QueuedEdits {
  isLoaded: boolean;
  /** Oldest first. */
  items: QueuedEdit[];
  unreadableCount: number;
  /** Why each waiting item's last try failed, by its id. */
  setbacks: Record<string, string | undefined>;
}

export const NO_QUEUED_EDITS: QueuedEdits = {
  isLoaded: false,
  items: [],
  unreadableCount: 0,
  setbacks: {},
};

/** The signed-in account's outbox, as the screens see it. */
export const useQueuedEdits = create(() => NO_QUEUED_EDITS);

/** For wording and navigation only: the item may have been sent a moment later. */
export function isQueued(id: string): boolean {
  return findItem(useQueuedEdits.getState().items, id) !== undefined;
}

export function queuedPhotoIds(spotId: string): string[] {
  return editsOfKind(useQueuedEdits.getState().items, "photo")
    .filter(({ body }) => body.spotId === spotId)
    .map(({ body }) => body.id);
}
