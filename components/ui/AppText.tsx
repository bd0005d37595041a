import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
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
  return (
    <Text style={[styles.text, textStyles[variant], { color: colors[color] }, style]} {...props} />
  );
}

// In a browser, a long word would otherwise push its neighbours out of their row.
const styles = StyleSheet.create({ text: { minWidth: 0 } });
