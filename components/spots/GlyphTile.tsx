import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { glyphOf, type GlyphSubject } from "@/core/plants/glyphs";
import { glyphColors } from "@/lib/theme/glyphColors";
import { useColors, useScheme } from "@/lib/theme/theme";
import { tintOf } from "@/lib/theme/tokens";
import { GlyphDrawing } from "./SnackGlyph";

export function GlyphTile({ size = 56, ...subject }: GlyphSubject & { size?: number }): ReactNode {
  const glyph = glyphOf(subject);
  const { plate } = useColors();
  const backgroundColor = useScheme() === "dark" ? plate : tintOf(glyphColors[glyph]);
  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius: size / 4, backgroundColor }]}
    >
      <GlyphDrawing glyph={glyph} size={Math.round((size * 2) / 3)} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: "center", justifyContent: "center" } });
