import { useEffect } from "react";
import { MINUTE_MS } from "@/core/time";
import { onForeground } from "@/lib/appForeground";
import { resendReceipt } from "@/lib/billing/receipts";
import { useIsOffline } from "../use-is-offline";
import { useAccountId } from "../use-user";

/** Well within what the server allows an account in an hour. */
const RESEND_EVERY_MS = 5 * MINUTE_MS;

/** Sees a paid subscription through to the server. */
export function usePremiumUpkeep(): void {
  const accountId = useAccountId();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!accountId || isOffline) return;
    resendReceipt();
    const timer = setInterval(resendReceipt, RESEND_EVERY_MS);
    const stopWatching = onForeground(resendReceipt);
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, [accountId, isOffline]);
}
