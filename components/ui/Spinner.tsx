import type { ReactNode } from "react";
import { ActivityIndicator, type StyleProp, type ViewStyle } from "react-native";
import { t } from "@/core/i18n";
import { useColors } from "@/lib/theme/theme";

/** The platform's own, since in a browser Paper's is drawn by React for every frame. */
export function Spinner({
  size = 24,
  style,
}: {
  size?: number;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  return (
    <ActivityIndicator
      aria-label={t("Loading")}
      size={size}
      color={useColors().action}
      style={style}
    />
  );
}
