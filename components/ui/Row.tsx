import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { space } from "@/lib/theme/tokens";

interface RowProps extends ViewProps {
  gap?: number;
  /** Lets children flow onto more lines, as large text needs. */
  wraps?: boolean;
  /** Pushes the first and last child to the edges. */
  spreads?: boolean;
}

export function Row({ gap = space.xs, wraps, spreads, style, ...props }: RowProps): ReactNode {
  return (
    <View
      style={[
        styles.row,
        { columnGap: gap },
        wraps && styles.wraps,
        spreads && styles.spreads,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wraps: { flexWrap: "wrap", rowGap: 2 },
  spreads: { justifyContent: "space-between" },
});
