import { useEffect } from "react";
import { MINUTE_MS } from "@/core/time";
import { onForeground } from "@/lib/appForeground";
import { resendReceipt } from "@/lib/billing/receipts";
import { retryLimitRefusals } from "@/lib/edits/editSending";
import { useQueuedEdits } from "@/lib/edits/queuedEdits";
import { useIsOffline } from "../use-is-offline";
import { useAccountId, useUser } from "../use-user";

/** Well within what the server allows an account in an hour. */
const RESEND_EVERY_MS = 5 * MINUTE_MS;

/** Sees a paid subscription through to the server, and then sends what a limit had refused. */
export function usePremiumUpkeep(): void {
  const accountId = useAccountId();
  const isOffline = useIsOffline();
  const isPremium = useUser()?.isPremium;
  const isOutboxLoaded = useQueuedEdits(({ isLoaded }) => isLoaded);

  useEffect(() => {
    if (isPremium && isOutboxLoaded) void retryLimitRefusals();
  }, [isPremium, isOutboxLoaded]);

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
