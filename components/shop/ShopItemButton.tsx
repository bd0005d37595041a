import { router } from "expo-router";
import type { ReactNode } from "react";
import type { User } from "@/core/api/account";
import { shopApi, type ShopItem } from "@/core/api/shop";
import { isWorn } from "@/core/cosmetics";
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
      showToast(`${name} is yours.`);
    },
  });
  const equip = useApiWrite(shopApi.equipCosmetic, { onSuccess: updateSessionUser });
  const unequip = useApiWrite(shopApi.unequipCosmetic, { onSuccess: updateSessionUser });

  const confirmAndBuy = async (): Promise<void> => {
    const question = {
      title: `Buy ${name}?`,
      message: `It costs ${price} of your ${user.balance} Snackberries, and can't be refunded.`,
      confirmLabel: `Buy for ${price}`,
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
    return <Button {...labelled("Take off")} tone="plain" onPress={() => unequip.send(input)} />;
  if (item.exclusive && !user.isPremium)
    return (
      <Button
        {...labelled("Unlock")}
        tone="tinted"
        icon="lock-closed"
        onPress={() => router.push("/upgrade")}
      />
    );
  if (item.isOwned) return <Button {...labelled("Equip")} onPress={() => equip.send(input)} />;
  return (
    <Button
      {...labelled("Buy")}
      tone={user.balance < price ? "tinted" : "filled"}
      onPress={confirmAndBuy}
    />
  );
}
