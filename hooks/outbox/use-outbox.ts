import { useEffect } from "react";
import { useShallow } from "zustand/react/shallow";
import { watchAnswers } from "@/lib/offline/answerWatch";
import {
  itemsOfKind,
  type ItemOfKind,
  type OutboxItem,
  type OutboxKind,
} from "@/lib/outbox/outboxItem";
import { useOutboxState } from "@/lib/outbox/outboxState";
import { runOutbox } from "@/lib/outbox/outboxStore";
import { useIsOffline } from "../use-is-offline";

/** Sends the outbox and keeps the offline cache true, for as long as the app is open. */
export function useOfflineUpkeep(): void {
  useEffect(() => runOutbox(), []);
  useEffect(() => watchAnswers(), []);
}

/** What is waiting or was refused, oldest first. */
export function useOutboxItems(): OutboxItem[] {
  return useOutboxState(({ items }) => items);
}

export function useQueued<Kind extends OutboxKind>(kind: Kind): ItemOfKind<Kind>[] {
  return useOutboxState(useShallow(({ items }) => itemsOfKind(items, kind)));
}

export function useIsOutboxLoaded(): boolean {
  return useOutboxState(({ isLoaded }) => isLoaded);
}

/** True while offline if `editedId` names something that has synced, whose edits are not queued. */
export function useNeedsConnection(editedId: string | undefined): boolean {
  const isQueued = useOutboxItems().some(({ body }) => body.id === editedId);
  return useIsOffline() && editedId !== undefined && !isQueued;
}
