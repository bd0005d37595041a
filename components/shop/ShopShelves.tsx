import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { shopApi } from "@/core/api/shop";
import { MAX_WORN_BADGES } from "@/core/cosmetics";
import { useApiQuery } from "@/hooks/use-api-query";
import type { SignedInForager } from "@/hooks/use-user";
import { space } from "@/lib/theme/tokens";
import { AppText } from "../ui/AppText";
import { EmptyState } from "../ui/EmptyState";
import { QueryState } from "../ui/QueryState";
import { Row } from "../ui/Row";
import { ShopTile } from "./ShopTile";

const SHELVES = [
  { kind: "frame", title: "Frames", hint: "Wear one" },
  { kind: "badge", title: "Badges", hint: `Wear up to ${MAX_WORN_BADGES}` },
  { kind: "title", title: "Titles", hint: "Wear one" },
];

export function ShopShelves({ user }: { user: SignedInForager }): ReactNode {
  const stock = useApiQuery(shopApi.listCosmetics, {});
  if (stock.data?.items.length === 0) {
    return (
      <EmptyState
        icon="storefront-outline"
        title="Nothing in the shop yet"
        message="Your Snackberries will keep until there is."
      />
    );
  }
  return (
    <View style={styles.shelves}>
      <QueryState query={stock} skeletons={4}>
        {({ items }) =>
          SHELVES.map(({ kind, title, hint }) => (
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
