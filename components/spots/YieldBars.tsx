import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { YIELDS, type Yield } from "@/core/snacks";
import { useColors } from "@/lib/theme/theme";
import { type ColorName } from "@/lib/theme/tokens";

export function YieldBars({
  size,
  color = "action",
}: {
  size: Yield;
  color?: ColorName;
}): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.bars}>
      {YIELDS.map((step, index) => (
        <View
          key={step}
          style={[
            styles.bar,
            { height: 6 + 3 * index, backgroundColor: colors[color] },
            index > YIELDS.indexOf(size) && styles.unreached,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: "row", alignItems: "flex-end", gap: 1.5 },
  bar: { width: 3.5, borderRadius: 1.5 },
  unreached: { opacity: 0.25 },
});
