import { useId, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { useColors } from "@/lib/theme/theme";
import { space } from "@/lib/theme/tokens";

/** Keeps the status bar readable over a map. */
export function StatusBarFade(): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const gradientId = useId();
  return (
    <View style={[styles.fade, { height: insets.top + space.xl }]}>
      <Svg width="100%" height="100%" aria-hidden>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.page} stopOpacity={0.95} />
            <Stop offset="1" stopColor={colors.page} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "none" },
});
