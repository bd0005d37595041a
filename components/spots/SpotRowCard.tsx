import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { space } from "@/lib/theme/tokens";
import { Card } from "../ui/Card";
import { SpotRow } from "./SpotRow";

/** A spot's row on a card of its own, for lists on the page colour. */
export function SpotRowCard(props: ComponentProps<typeof SpotRow>): ReactNode {
  return (
    <Card style={styles.card}>
      <SpotRow {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 0, paddingHorizontal: space.sm } });
