import { AppState } from "react-native";
import { t } from "@/core/i18n";
import { ApiError } from "../api/apiError";
import { callApiUntil } from "../api/client";
import { showFailure } from "../feedback/failures";
import { useConnection } from "../network/connection";
import { currentAccountId, onAccountChange } from "../session/sessionStore";
import { requireForager } from "../session/signInGate";
import { deviceStorage } from "../storage/deviceStorage";
import type { Receipt } from "./delivery";
import { Outbox, type Submission } from "./Outbox";
import { createOutboxListener } from "./outboxListener";
import { systemClock, type PhotoFiles } from "./outboxParts";
import { EMPTY_OUTBOX, useOutboxState } from "./outboxState";
import { photoFilesOf } from "./photoFiles";

/** The longest that Save waits for the server. */
export const SAVE_WAIT_MS = 2000;

let current: { outbox: Outbox; photoFiles: PhotoFiles } | null = null;

function switchTo(accountId: string | null): void {
  current?.outbox.close();
  current = null;
  useOutboxState.setState({ ...EMPTY_OUTBOX, isLoaded: accountId === null });
  if (!accountId) return;
  const photoFiles = photoFilesOf(accountId);
  const outbox = new Outbox({
    accountId,
    storage: {
      getAllKeys: async () => [...(await deviceStorage.read("plumward.outbox.")).keys()],
      multiGet: async (keys) =>
        [...(await deviceStorage.read("plumward.outbox."))].filter(([key]) => keys.includes(key)),
      multiSet: deviceStorage.write,
      multiRemove: (keys) => deviceStorage.write(keys.map((key) => [key, null])),
    },
    photoFiles,
    transport: (endpoint, input) => callApiUntil(undefined, endpoint, input),
    clock: systemClock,
    listener: createOutboxListener(),
  });
  current = { outbox, photoFiles };
  void outbox.sendNow();
}

/** Keeps the signed-in account's outbox open and sending. Returns a stop. */
export function runOutbox(): () => void {
  switchTo(currentAccountId());
  const stopFollowingAccount = onAccountChange((accountId, { end }) => {
    if (end === "account deleted") current?.outbox.erase().catch(showFailure);
    switchTo(accountId);
  });
  const stopFollowingConnection = useConnection.subscribe(({ isOffline }) => {
    if (!isOffline) void current?.outbox.sendNow();
  });
  const foreground = AppState.addEventListener("change", (state) => {
    if (state === "active") void current?.outbox.sendNow();
  });
  return () => {
    stopFollowingAccount();
    stopFollowingConnection();
    foreground.remove();
    switchTo(null);
  };
}

function opened(): NonNullable<typeof current> {
  if (!current) throw new ApiError("not_signed_in", t("Sign in to save that."));
  return current;
}

/** The one way in for a new spot, photo, rating or harvest, online or not: see `Outbox.submit`. */
export async function submit(
  submission: Submission,
  waitMs: number = SAVE_WAIT_MS,
): Promise<Receipt | null> {
  const receipt = await opened().outbox.submit(
    submission,
    useConnection.getState().isOffline ? 0 : waitMs,
  );
  // If the sign-in turned out to have ended, its screen now covers the form that is about to close.
  await requireForager();
  return receipt;
}

export function retryItem(id: string): Promise<void> {
  return opened().outbox.retry(id).catch(showFailure);
}

export function discardItem(id: string): Promise<void> {
  return opened().outbox.discard(id).catch(showFailure);
}

export function queuedPhotoUri(id: string): Promise<string> {
  return opened().photoFiles.uriOf(id);
}
