import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/lib/theme/tokens";
import { AppText } from "./AppText";
import { Card } from "./Card";

/** A card of menu rows. */
export function MenuGroup({ title, children }: PropsWithChildren<{ title?: string }>): ReactNode {
  return (
    <View style={styles.group}>
      {title && (
        <AppText role="heading" variant="strong" color="softInk">
          {title}
        </AppText>
      )}
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.xs },
  card: { gap: 0, paddingVertical: space.xs, paddingHorizontal: 12 },
});
