import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { t } from "@/core/i18n";

export function Spinner({
  size = 24,
  style,
}: {
  size?: number;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  return <ActivityIndicator aria-label={t("Loading")} size={size} style={style} />;
}
