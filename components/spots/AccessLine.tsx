import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { accessAdvice, accessLabel, type PickingAccess } from "@/core/pickingAccess";
import { AppText } from "../ui/AppText";
import { Icon, type IconName } from "../ui/Icon";
import { Row } from "../ui/Row";

export const ACCESS_ICONS: Record<PickingAccess, IconName> = {
  public: "walk-outline",
  overhanging: "git-branch-outline",
  permitted: "thumbs-up-outline",
  ask: "hand-left",
  unknown: "help-circle-outline",
};

/** Whether one may pick: in a word or two for a row, or spelled out. */
export function AccessLine({
  access,
  isSpelledOut,
}: {
  access: PickingAccess;
  isSpelledOut?: boolean;
}): ReactNode {
  const color = access === "ask" ? "caution" : "softInk";
  return (
    <Row gap={4} style={styles.shrinking}>
      <Icon name={ACCESS_ICONS[access]} size={isSpelledOut ? 15 : 13} color={color} />
      <AppText
        variant={isSpelledOut ? "secondary" : "caption"}
        color={color}
        numberOfLines={isSpelledOut ? undefined : 1}
        style={styles.shrinking}
      >
        {isSpelledOut ? accessAdvice(access) : accessLabel(access)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ shrinking: { flexShrink: 1 } });
