import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { useColors } from "@/lib/theme/theme";
import { radii, space } from "@/lib/theme/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { TONES, type Tone } from "./Pill";
import { Row } from "./Row";
import { Touchable } from "./Touchable";

interface NoticeProps {
  text: string;
  /** A second line. */
  note?: string;
  icon: IconName;
  tone?: Tone;
  isBold?: boolean;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** A tinted strip that says one thing, with at most one action. */
export function Notice({
  text,
  note,
  icon,
  tone = "caution",
  isBold,
  action,
  style,
}: NoticeProps): ReactNode {
  const colors = useColors();
  const { fill, ink } = TONES[tone];
  return (
    <Row
      gap={8}
      aria-live="polite"
      style={[styles.strip, { backgroundColor: colors[fill] }, style]}
    >
      <Icon name={icon} size={16} color={ink} />
      <View style={styles.text}>
        <AppText variant={isBold ? "strong" : "secondary"} color={ink}>
          {text}
        </AppText>
        {note && (
          <AppText variant="secondary" color={ink}>
            {note}
          </AppText>
        )}
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="strong" color={ink} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: 12, borderRadius: radii.control },
  text: { flex: 1, paddingVertical: space.sm },
  action: { maxWidth: "50%", justifyContent: "center" },
  actionLabel: { textAlign: "right", textDecorationLine: "underline" },
});
