import { useEffect } from "react";
import { MINUTE_MS } from "@/core/time";
import { repeatWhileOpen } from "@/lib/appForeground";
import { resendReceipt } from "@/lib/billing/receipts";
import { retryLimitRefusals } from "@/lib/edits/editSending";
import { useIsOutboxLoaded } from "../outbox/use-outbox";
import { useIsOffline } from "../use-is-offline";
import { useAccountId, useUser } from "../use-user";

/** Well within what the server allows an account in an hour. */
const RESEND_EVERY_MS = 5 * MINUTE_MS;

/** Sees a paid subscription through to the server, and then sends what a limit had refused. */
export function usePremiumUpkeep(): void {
  const accountId = useAccountId();
  const isOffline = useIsOffline();
  const isPremium = useUser()?.isPremium;
  const isOutboxLoaded = useIsOutboxLoaded();

  useEffect(() => {
    if (isPremium && isOutboxLoaded) void retryLimitRefusals();
  }, [isPremium, isOutboxLoaded]);

  useEffect(() => {
    if (accountId && !isOffline) return repeatWhileOpen(RESEND_EVERY_MS, resendReceipt);
  }, [accountId, isOffline]);
}
