import type { ReactNode } from "react";
import { View } from "react-native";
import { useIsKeyboardOpen } from "@/hooks/use-is-keyboard-open";
import { columns } from "@/lib/theme/layout";
import { themedStyles } from "@/lib/theme/theme";
import { space } from "@/lib/theme/tokens";

interface FooterProps {
  /** The room for the home bar, which an open keyboard covers. */
  bottomInset: number;
  children: ReactNode;
}

/** Holds a screen's main action at the bottom while the rest scrolls. */
export function Footer({ bottomInset, children }: FooterProps): ReactNode {
  const styles = useStyles();
  const paddingBottom = space.sm + (useIsKeyboardOpen() ? 0 : bottomInset);
  return (
    <View style={[styles.footer, { paddingBottom }]}>
      <View style={[columns.page, styles.actions]}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  actions: { gap: space.sm, paddingHorizontal: space.md },
  footer: {
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.surface,
  },
}));
