import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { SnackType } from "@/core/snacks";
import { snackColors, tintOf } from "@/lib/theme/tokens";
import { SnackGlyph } from "./SnackGlyph";

export function GlyphTile({
  snackType,
  size = 56,
}: {
  snackType: SnackType;
  size?: number;
}): ReactNode {
  const backgroundColor = tintOf(snackColors[snackType]);
  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius: size / 4, backgroundColor }]}
    >
      <SnackGlyph snackType={snackType} size={Math.round((size * 2) / 3)} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: "center", justifyContent: "center" } });
