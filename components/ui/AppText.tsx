import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";
import { colors, textStyles, type ColorName, type TextVariant } from "@/lib/theme/tokens";

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({
  variant = "body",
  color = "ink",
  style,
  ...props
}: AppTextProps): ReactNode {
  return <Text style={[textStyles[variant], { color: colors[color] }, style]} {...props} />;
}
