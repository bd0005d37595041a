import { useState } from "react";
import { shopApi, type ShopItem } from "@/core/api/shop";
import { t } from "@/core/i18n";
import { refreshUser } from "@/lib/api/queryCache";
import { askToConfirm } from "@/lib/feedback/confirmation";
import { showToast } from "@/lib/feedback/toast";
import { updateSessionUser, useSession } from "@/lib/session/sessionStore";
import { useApiWrite } from "../use-api-write";

function knownBalance(): number {
  return useSession.getState().user?.balance ?? 0;
}

/** Buys a cosmetic, and never without asking. */
export function usePurchase({ id, name, price }: ShopItem): {
  start: () => void;
  isPending: boolean;
} {
  const [isChecking, setIsChecking] = useState(false);
  const buy = useApiWrite(shopApi.buyCosmetic, {
    onSuccess: (buyer) => {
      updateSessionUser(buyer);
      showToast(t("{name} is yours.", { name }));
    },
  });

  const start = async (): Promise<void> => {
    if (knownBalance() < price) {
      // More may have been earned on another device.
      setIsChecking(true);
      await refreshUser();
      setIsChecking(false);
    }
    const balance = knownBalance();
    if (balance < price) return showToast(t("Not enough Snackberries"), "danger");
    const isConfirmed = await askToConfirm({
      title: t("Buy {name}?", { name }),
      message: t("It costs {price} of your {balance} Snackberries, and can't be refunded.", {
        price,
        balance,
      }),
      confirmLabel: t("Buy for {price}", { price }),
    });
    if (isConfirmed) buy.send({ params: { id } });
  };
  return { start, isPending: isChecking || buy.isPending };
}
