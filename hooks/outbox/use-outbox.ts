import { useEffect, useLayoutEffect } from "react";
import { useShallow } from "zustand/react/shallow";
import { editsOfKind, type EditKindName, type QueuedEdit } from "@/lib/edits/editKinds";
import { holdEdit, runOutbox } from "@/lib/edits/editSending";
import { useQueuedEdits } from "@/lib/edits/queuedEdits";
import { watchAnswers } from "@/lib/spots/answerWatch";
import { useIsOffline } from "../use-is-offline";

/** Sends the outbox and keeps the offline cache true, for as long as the app is open. */
export function useOfflineUpkeep(): void {
  useEffect(() => runOutbox(), []);
  // Ahead of the effects that send the first screen's reads.
  useLayoutEffect(() => watchAnswers(), []);
}

/** What is waiting or was refused, oldest first. */
export function useOutboxItems(): QueuedEdit[] {
  return useQueuedEdits(({ items }) => items);
}

export function useQueued<Kind extends EditKindName>(kind: Kind): QueuedEdit<Kind>[] {
  return useQueuedEdits(useShallow(({ items }) => editsOfKind(items, kind)));
}

export function useIsOutboxLoaded(): boolean {
  return useQueuedEdits(({ isLoaded }) => isLoaded);
}

/** True while offline if `editedId` names something that has synced, whose edits are not queued. */
export function useNeedsConnection(editedId: string | undefined): boolean {
  const isQueued = useOutboxItems().some(({ body }) => body.id === editedId);
  return useIsOffline() && editedId !== undefined && !isQueued;
}

/** A queued item waits for as long as its form is open, since the form may be about to make it private. */
export function useEditHold(id: string): void {
  useEffect(() => holdEdit(id), [id]);
}
