import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useColors } from "@/lib/theme/theme";
import { radii, type ColorName } from "@/lib/theme/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Row";

export const TONES = {
  ripe: { fill: "ripeTint", ink: "ripe" },
  action: { fill: "actionTint", ink: "action" },
  caution: { fill: "cautionTint", ink: "caution" },
  error: { fill: "errorTint", ink: "error" },
  berry: { fill: "berryTint", ink: "berry" },
  quiet: { fill: "page", ink: "softInk" },
  night: { fill: "night", ink: "surface" },
  premium: { fill: "night", ink: "premium" },
} satisfies Record<string, { fill: ColorName; ink: ColorName }>;

export type Tone = keyof typeof TONES;

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({ label, tone = "action", icon }: PillProps): ReactNode {
  const colors = useColors();
  const { fill, ink } = TONES[tone];
  return (
    <Row gap={4} style={[styles.pill, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={12} color={ink} />}
      <AppText variant="pill" color={ink} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { maxWidth: "100%", paddingHorizontal: 8, paddingVertical: 2, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
