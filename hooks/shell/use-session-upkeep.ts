import { useEffect } from "react";
import { t } from "@/core/i18n";
import { refreshUser } from "@/lib/api/queryCache";
import { onForeground } from "@/lib/appForeground";
import { revokeOldTokens } from "@/lib/auth/signOut";
import { showToast } from "@/lib/feedback/toast";
import { onAccountChange } from "@/lib/session/sessionStore";
import { requireForager } from "@/lib/session/signInGate";
import { useIsOffline } from "../use-is-offline";

/** Keeps the signed-in user current, and opens sign-in when the server ends the session. */
export function useSessionUpkeep(): void {
  const isOffline = useIsOffline();

  useEffect(() => {
    if (isOffline) return;
    void refreshUser();
    void revokeOldTokens();
    return onForeground(refreshUser);
  }, [isOffline]);

  useEffect(
    () =>
      onAccountChange((_accountId, { end }) => {
        if (end !== "expired") return;
        showToast(t("Your sign-in has ended. Sign in again."), "info");
        void requireForager();
      }),
    [],
  );
}
