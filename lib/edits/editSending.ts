import { t } from "@/core/i18n";
import { ApiError } from "../api/apiError";
import { callApiUntil } from "../api/client";
import { useConnection } from "../api/connection";
import { onForeground } from "../appForeground";
import { showFailure } from "../feedback/failures";
import { holdItem, Outbox } from "../outbox/Outbox";
import { systemClock } from "../outbox/outboxParts";
import type { Submission } from "../outbox/QueueRules";
import { currentAccountId, onAccountChange } from "../session/sessionStore";
import { requireForager } from "../session/signInGate";
import { deviceLocks } from "../storage/deviceLocks";
import { deviceStorage } from "../storage/deviceStorage";
import { photoFilesOf } from "../storage/photoFiles";
import type { PhotoFiles } from "../storage/photoFilesTypes";
import { editDelivery } from "./editDelivery";
import type { Receipt } from "./editKind";
import { EDIT_RULES, type Edit } from "./editKinds";
import { createEditListener } from "./editListener";
import { NO_QUEUED_EDITS, useQueuedEdits } from "./queuedEdits";

/** The longest that Save waits for the server. */
export const SAVE_WAIT_MS = 2000;

export interface EditSubmission extends Submission<Edit> {
  /** Goes with `changedFields`, and makes the change on the server if the item is queued no more. */
  ifSynced?: () => Promise<Receipt>;
}

let current: { outbox: Outbox<Edit, Receipt>; photoFiles: PhotoFiles } | null = null;

function switchTo(accountId: string | null): void {
  current?.outbox.close();
  current = null;
  useQueuedEdits.setState({ ...NO_QUEUED_EDITS, isLoaded: accountId === null });
  if (!accountId) return;
  const photoFiles = photoFilesOf("outbox", accountId);
  const outbox = new Outbox({
    accountId,
    storage: deviceStorage,
    locks: deviceLocks,
    photoFiles,
    rules: EDIT_RULES,
    deliver: editDelivery(
      (endpoint, input) => callApiUntil(undefined, endpoint, input),
      photoFiles,
    ),
    clock: systemClock,
    listener: createEditListener(),
  });
  current = { outbox, photoFiles };
  void outbox.sendNow();
}

function sendNow(): void {
  void current?.outbox.sendNow();
}

/** Keeps the signed-in account's outbox open and sending. Returns a stop. */
export function runOutbox(): () => void {
  switchTo(currentAccountId());
  const stops = [
    onAccountChange((accountId, { end }) => {
      if (end === "account deleted") current?.outbox.erase().catch(showFailure);
      switchTo(accountId);
    }),
    useConnection.subscribe(({ isOffline }) => isOffline || sendNow()),
    onForeground(sendNow),
    () => switchTo(null),
  ];
  return () => stops.forEach((stop) => stop());
}

function opened(): NonNullable<typeof current> {
  if (!current) throw new ApiError("not_signed_in", t("Sign in to save that."));
  return current;
}

function deviceFailure(): never {
  throw new ApiError(
    "internal",
    t("This device could not store that. Free some space and try again."),
  );
}

/**
 * The one way in for an edit of any kind, online or not. Resolves to the server's receipt, or to
 * null with the edit still waiting. Rejects, with the queue as it was, on a refusal in that time.
 */
export async function submit(
  submission: EditSubmission,
  waitMs: number = SAVE_WAIT_MS,
): Promise<Receipt | null> {
  const outcome = await opened()
    .outbox.submit(submission, useConnection.getState().isOffline ? 0 : waitMs)
    .catch(deviceFailure);
  if (outcome.state === "accepted") return outcome.receipt;
  if (outcome.state === "refused") throw outcome.error;
  if (outcome.state === "sent" && submission.ifSynced) return submission.ifSynced();
  if (outcome.state !== "waiting") throw new ApiError("not_found", t("That has been discarded."));
  deviceStorage.protect();
  // If the sign-in turned out to have ended, its screen now covers the form that is about to close.
  await requireForager();
  return null;
}

/** Keeps every tab from sending an item while the user decides about it. Returns a release. */
export function holdEdit(id: string): () => void {
  const held = holdItem(deviceLocks, id);
  return () => void held.then((release) => release()).then(sendNow);
}

export function retryEdit(id: string): Promise<void> {
  return opened().outbox.retry([id]).catch(deviceFailure).catch(showFailure);
}

/** For when the user's limits have been raised. */
export async function retryLimitRefusals(): Promise<void> {
  const refused = useQueuedEdits.getState().items.filter(({ refusal }) => refusal?.limit);
  if (refused.length > 0)
    await current?.outbox.retry(refused.map(({ body }) => body.id)).catch(showFailure);
}

/** Deletes what an edit made, wherever that is by now: in the queue, or else on the server. */
export async function deleteEverywhere(
  id: string,
  ifSynced: () => Promise<unknown>,
): Promise<void> {
  const { outbox } = opened();
  if (await outbox.discard(id).catch(deviceFailure)) return;
  await ifSynced().catch((error: unknown) => {
    if (!(error instanceof ApiError && error.kind === "not_found")) throw error;
  });
  await outbox.endNeedOf(id).catch(deviceFailure);
}

export function queuedPhotoUri(id: string): Promise<string> {
  return opened().photoFiles.uriOf(id);
}
