import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { withFewBreaks } from "@/core/text";
import { themedStyles } from "@/lib/theme/theme";
import { textStyles, type ColorName, type TextVariant } from "@/lib/theme/tokens";

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({
  variant = "body",
  color = "ink",
  style,
  children,
  ...props
}: AppTextProps): ReactNode {
  const inks = useInks();
  return (
    <Text style={[styles.text, styles[variant], inks[color], style]} {...props}>
      {typeof children === "string" ? withFewBreaks(children) : children}
    </Text>
  );
}

const styles = StyleSheet.create({
  // In a browser, a long word would otherwise push its neighbours out of their row.
  text: { minWidth: 0 },
  ...textStyles,
});

const useInks = themedStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
