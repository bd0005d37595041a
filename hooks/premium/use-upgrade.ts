import { useMutation, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { openURL } from "expo-linking";
import { subscriptionApi, type Receipt, type Subscription } from "@/core/api/subscription";
import { t } from "@/core/i18n";
import { ApiError } from "@/lib/api/apiError";
import { SUBSCRIPTION_PAGES, type Billing, type Offer } from "@/lib/billing/billing";
import { submitReceipt, useUncheckedReceipt } from "@/lib/billing/receipts";
import { forgetLastTap, isSecondTap } from "@/lib/feedback/doubleTap";
import { showFailure } from "@/lib/feedback/failures";
import { currentAccountId, useSession } from "@/lib/session/sessionStore";
import { requireForager } from "@/lib/session/signInGate";
import { wiring } from "@/lib/wiring";
import { useApiQuery } from "../use-api-query";
import { useAccountId } from "../use-user";

type StoreAction = "purchase" | "restore";

export function useSubscription(): Subscription | null {
  return useApiQuery(subscriptionApi.getSubscription, {}).data?.subscription ?? null;
}

export function manageSubscription({ store }: Subscription): void {
  (wiring.billing?.manage() ?? openURL(SUBSCRIPTION_PAGES[store])).catch(showFailure);
}

function storeFailure(): never {
  throw new ApiError("unavailable", t("The store did not answer. Try again."));
}

async function receiptFrom(billing: Billing, action: StoreAction): Promise<Receipt | null> {
  const accountId = (await requireForager()) && currentAccountId();
  // A guest who signs in here may turn out to have Premium already.
  if (!accountId || (action === "purchase" && useSession.getState().user?.isPremium)) return null;
  // What has been paid for is never sold again.
  const paid = action === "purchase" ? useUncheckedReceipt.getState().receipt : null;
  const receipt = paid ?? (await billing[action](accountId).catch(storeFailure));
  if (!receipt && action === "restore")
    throw new ApiError("not_found", t("This store account has no subscription to restore."));
  return receipt;
}

interface Upgrade {
  offer: UseQueryResult<Offer>;
  start: (action: StoreAction) => void;
  /** The store has been paid, but the server has not confirmed it yet. */
  isUnconfirmed: boolean;
  pendingAction: StoreAction | undefined;
  failure: string | undefined;
}

export function useUpgrade(billing: Billing): Upgrade {
  const offer = useQuery({
    queryKey: [useAccountId(), "offer"],
    queryFn: () => billing.getOffer().catch(storeFailure),
    meta: { isKeptOffline: false },
  });
  const { mutate, isPending, variables, error } = useMutation({
    async mutationFn(action: StoreAction) {
      const receipt = await receiptFrom(billing, action);
      if (receipt) await submitReceipt(receipt);
    },
    onError: forgetLastTap,
  });
  return {
    offer,
    start: (action) => isPending || isSecondTap(action) || mutate(action),
    isUnconfirmed: useUncheckedReceipt(({ receipt }) => receipt !== null),
    pendingAction: isPending ? variables : undefined,
    failure: error?.message,
  };
}
