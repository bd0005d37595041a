import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Collection } from "@/core/api/collections";
import { space } from "@/lib/theme/tokens";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";
import { CollectionSummary } from "./CollectionSummary";

/** A card that opens its collection. */
export function CollectionRow({ collection }: { collection: Collection }): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate("Collection", { id: collection.id })}>
      <Card style={styles.card}>
        <CollectionSummary
          collection={collection}
          trailing={<Icon name="chevron-forward" size={18} color="softInk" />}
        />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ card: { padding: space.sm } });
