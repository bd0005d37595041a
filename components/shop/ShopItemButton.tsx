import { router } from "expo-router";
import type { ReactNode } from "react";
import type { User } from "@/core/api/account";
import { shopApi, type ShopItem } from "@/core/api/shop";
import { isWorn } from "@/core/cosmetics";
import { t } from "@/core/i18n";
import { useApiWrite } from "@/hooks/use-api-write";
import { useIsOffline } from "@/hooks/use-is-offline";
import { askToConfirm } from "@/lib/feedback/confirmation";
import { showToast } from "@/lib/feedback/toast";
import { updateSessionUser } from "@/lib/session/sessionStore";
import { Button } from "../ui/Button";

/** The one thing that the user can do with an item now: unlock, buy, equip or take off. */
export function ShopItemButton({ item, user }: { item: ShopItem; user: User }): ReactNode {
  const { id, name, price } = item;
  const input = { params: { id } };
  const isOffline = useIsOffline();
  const buy = useApiWrite(shopApi.buyCosmetic, {
    onSuccess: (buyer) => {
      updateSessionUser(buyer);
      showToast(t("{name} is yours.", { name }));
    },
  });
  const equip = useApiWrite(shopApi.equipCosmetic, { onSuccess: updateSessionUser });
  const unequip = useApiWrite(shopApi.unequipCosmetic, { onSuccess: updateSessionUser });

  const confirmAndBuy = async (): Promise<void> => {
    const question = {
      title: t("Buy {name}?", { name }),
      message: t("It costs {price} of your {balance} Snackberries, and can't be refunded.", {
        price,
        balance: user.balance,
      }),
      confirmLabel: t("Buy for {price}", { price }),
    };
    // There is nothing to confirm about a purchase that the server is going to refuse.
    if (user.balance < price || (await askToConfirm(question))) buy.send(input);
  };
  const labelled = (label: string) => ({
    label,
    "aria-label": `${label} ${name}`,
    isCompact: true,
    isBusy: buy.isPending || equip.isPending || unequip.isPending,
    disabled: isOffline,
  });

  if (isWorn(user, id))
    return <Button {...labelled(t("Take off"))} tone="plain" onPress={() => unequip.send(input)} />;
  if (item.exclusive && !user.isPremium)
    return (
      <Button
        {...labelled(t("Unlock"))}
        tone="tinted"
        icon="lock-closed"
        onPress={() => router.push("/upgrade")}
      />
    );
  if (item.isOwned) return <Button {...labelled(t("Equip"))} onPress={() => equip.send(input)} />;
  return (
    <Button
      {...labelled(t("Buy"))}
      tone={user.balance < price ? "tinted" : "filled"}
      onPress={confirmAndBuy}
    />
  );
}
