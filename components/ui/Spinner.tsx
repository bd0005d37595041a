import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { ActivityIndicator } from "react-native-paper";

export function Spinner({
  size = 24,
  style,
}: {
  size?: number;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  return <ActivityIndicator aria-label="Loading" size={size} style={style} />;
}
