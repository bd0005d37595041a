import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useIsKeyboardOpen } from "@/hooks/use-is-keyboard-open";
import { colors, space } from "@/lib/theme/tokens";

interface FooterProps {
  /** The room for the home bar, which an open keyboard covers. */
  bottomInset: number;
  children: ReactNode;
}

/** Holds a screen's main action at the bottom while the rest scrolls. */
export function Footer({ bottomInset, children }: FooterProps): ReactNode {
  const paddingBottom = space.sm + (useIsKeyboardOpen() ? 0 : bottomInset);
  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.surface,
  },
});
