import { create } from "zustand";
import type { Spot } from "@/core/api/spots";
import { itemsOfKind, type OutboxItem } from "./outboxItem";

interface OutboxState {
  isLoaded: boolean;
  /** Oldest first. */
  items: OutboxItem[];
  unreadableCount: number;
  /** Why each waiting item's last try failed, by its id. */
  setbacks: Record<string, string | undefined>;
  /** Accepted, but not yet in the answers that the screens show. */
  justSynced: Spot[];
}

export const EMPTY_OUTBOX: OutboxState = {
  isLoaded: false,
  items: [],
  unreadableCount: 0,
  setbacks: {},
  justSynced: [],
};

/** The signed-in account's outbox, as the screens see it. */
export const useOutboxState = create(() => EMPTY_OUTBOX);

export function isQueued(id: string): boolean {
  return useOutboxState.getState().items.some(({ body }) => body.id === id);
}

export function queuedPhotoIds(spotId: string): string[] {
  return itemsOfKind(useOutboxState.getState().items, "photo")
    .filter(({ body }) => body.spotId === spotId)
    .map(({ body }) => body.id);
}
