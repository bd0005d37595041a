import { useState } from "react";
import { currentAccountId } from "@/lib/session/sessionStore";
import { requireForager } from "@/lib/session/signInGate";
import { useAccountId } from "./use-user";

export interface ScreenOwner {
  /** The owner is signed in, or the screen has known only a guest. */
  isPresent: boolean;
  /** Asks the session itself, so it is still right after a wait. */
  isReplaced: () => boolean;
  /** Like `requireForager`, but false if it is someone else who signs in. */
  require: () => Promise<boolean>;
}

/** A screen belongs to the first account that it was open under. */
export function useScreenOwner(): ScreenOwner {
  const accountId = useAccountId();
  const [firstId, setFirstId] = useState(accountId);
  if (!firstId && accountId) setFirstId(accountId);
  const isReplaced = (): boolean => firstId !== null && (currentAccountId() ?? firstId) !== firstId;
  return {
    isPresent: accountId === firstId,
    isReplaced,
    require: async () => (await requireForager()) && !isReplaced(),
  };
}
