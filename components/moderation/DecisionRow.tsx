import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Forager } from "@/core/api/foragers";
import { ForagerName } from "../foragers/ForagerName";
import { Button } from "../ui/Button";
import { Row } from "../ui/Row";

interface DecisionRowProps {
  forager: Forager | null;
  detail?: string;
  label: string;
  "aria-label"?: string;
  isBusy: boolean;
  onPress: () => void;
}

/** A forager's name, and the one thing that an admin can decide about them. */
export function DecisionRow({ forager, detail, ...button }: DecisionRowProps): ReactNode {
  return (
    <Row spreads wraps>
      <ForagerName forager={forager} detail={detail} style={styles.name} />
      <Button {...button} tone="plain" isCompact style={styles.button} />
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1, minWidth: 130 },
  button: { paddingHorizontal: 0 },
});
