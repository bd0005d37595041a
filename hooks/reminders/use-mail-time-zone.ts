import { useEffect } from "react";
import { accountApi } from "@/core/api/account";
import { sendWrite } from "@/lib/api/writes";
import { useSession } from "@/lib/session/sessionStore";
import { useIsOffline } from "../use-is-offline";
import { useUser } from "../use-user";

/** Tells the server this device's time zone, but only if it has to mail reminders at 09:00. */
export function useMailTimeZone(): void {
  const user = useUser();
  const mailedUserId = user?.wantsReminderMail ? user.id : null;
  const isOffline = useIsOffline();
  useEffect(() => {
    if (!mailedUserId || isOffline) return;
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    if (timeZone === useSession.getState().user?.timeZone) return;
    // Tried again at the next start or reconnection.
    sendWrite(accountApi.updateMe, { body: { timeZone } }).catch(() => {});
  }, [mailedUserId, isOffline]);
}
