import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useColors, useScheme } from "@/lib/theme/theme";

const DRAWING_SHARE = 0.8;

interface PlateProps {
  size: number;
  children: (drawingSize: number) => ReactNode;
}

/** Drawings are made for a pale ground, so the dark theme puts one under them. */
export function Plate({ size, children }: PlateProps): ReactNode {
  const backgroundColor = useColors().plate;
  if (useScheme() === "light") return children(size);
  return (
    <View
      style={[styles.plate, { width: size, height: size, borderRadius: size / 3, backgroundColor }]}
    >
      {children(Math.round(size * DRAWING_SHARE))}
    </View>
  );
}

const styles = StyleSheet.create({ plate: { alignItems: "center", justifyContent: "center" } });
