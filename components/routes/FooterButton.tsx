import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../ui/Button";

/** Takes half of the footer's row, or all of it when alone or when its text needs more. */
export function FooterButton(props: ComponentProps<typeof Button>): ReactNode {
  return <Button {...props} style={styles.button} />;
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: "48%", maxWidth: "100%" } });
