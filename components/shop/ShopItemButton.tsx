import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import type { User } from "@/core/api/account";
import { shopApi, type ShopItem } from "@/core/api/shop";
import { isWorn } from "@/core/cosmetics";
import { t } from "@/core/i18n";
import { usePurchase } from "@/hooks/shop/use-purchase";
import { useApiWrite } from "@/hooks/use-api-write";
import { useIsOffline } from "@/hooks/use-is-offline";
import { updateSessionUser } from "@/lib/session/sessionStore";
import { Button } from "../ui/Button";

/** The one thing that the user can do with an item now: unlock, buy, equip or take off. */
export function ShopItemButton({ item, user }: { item: ShopItem; user: User }): ReactNode {
  const navigation = useNavigation();
  const { id, name, price } = item;
  const input = { params: { id } };
  const isOffline = useIsOffline();
  const purchase = usePurchase(item);
  const equip = useApiWrite(shopApi.equipCosmetic, { onSuccess: updateSessionUser });
  const unequip = useApiWrite(shopApi.unequipCosmetic, { onSuccess: updateSessionUser });

  const labelled = (label: string) => ({
    label,
    "aria-label": `${label} ${name}`,
    isCompact: true,
    isBusy: purchase.isPending || equip.isPending || unequip.isPending,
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
        onPress={() => navigation.navigate("Upgrade")}
      />
    );
  if (item.isOwned) return <Button {...labelled(t("Equip"))} onPress={() => equip.send(input)} />;
  return (
    <Button
      {...labelled(t("Buy"))}
      tone={user.balance < price ? "tinted" : "filled"}
      onPress={purchase.start}
    />
  );
}
