import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../ui/Button";

interface FooterButtonProps extends ComponentProps<typeof Button> {
  /** For a row of three. */
  isNarrow?: boolean;
}

/** Takes half of the footer's row, or all of it when alone or when its text needs more. */
export function FooterButton({ isNarrow, ...props }: FooterButtonProps): ReactNode {
  return <Button {...props} style={isNarrow ? styles.narrow : styles.half} />;
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, minWidth: "48%", maxWidth: "100%" },
  narrow: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 6 },
});
