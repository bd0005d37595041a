import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { shopApi } from "@/core/api/shop";
import { MAX_WORN_BADGES } from "@/core/cosmetics";
import { t } from "@/core/i18n";
import { useApiQuery } from "@/hooks/use-api-query";
import type { SignedInForager } from "@/hooks/use-user";
import { space } from "@/lib/theme/tokens";
import { AppText } from "../ui/AppText";
import { EmptyState } from "../ui/EmptyState";
import { QueryState } from "../ui/QueryState";
import { Row } from "../ui/Row";
import { ShopTile } from "./ShopTile";

const getShelves = () => [
  { kind: "frame", title: t("Frames"), hint: t("Wear one") },
  { kind: "badge", title: t("Badges"), hint: t("Wear up to {max}", { max: MAX_WORN_BADGES }) },
  { kind: "title", title: t("Titles"), hint: t("Wear one") },
];

export function ShopShelves({ user }: { user: SignedInForager }): ReactNode {
  const stock = useApiQuery(shopApi.listCosmetics, {});
  if (stock.data?.items.length === 0) {
    return (
      <EmptyState
        icon="storefront-outline"
        title={t("Nothing in the shop yet")}
        message={t("Your Snackberries will keep until there is.")}
      />
    );
  }
  return (
    <View style={styles.shelves}>
      <QueryState query={stock} skeletons={4}>
        {({ items }) =>
          getShelves().map(({ kind, title, hint }) => (
            <View key={kind} style={styles.shelf}>
              <Row spreads wraps style={styles.heading}>
                <AppText role="heading" variant="panelTitle">
                  {title}
                </AppText>
                <AppText variant="secondary" color="softInk">
                  {hint}
                </AppText>
              </Row>
              {items
                .filter((item) => item.kind === kind)
                .map((item) => (
                  <ShopTile key={item.id} item={item} user={user} />
                ))}
            </View>
          ))
        }
      </QueryState>
    </View>
  );
}

const styles = StyleSheet.create({
  shelves: { gap: space.lg, paddingVertical: space.lg, paddingHorizontal: space.md },
  shelf: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  heading: { width: "100%" },
});
