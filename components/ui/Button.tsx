import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useColors } from "@/lib/theme/theme";
import { radii, space, type ColorName } from "@/lib/theme/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

const TONES = {
  filled: { fill: "action", ink: "surface" },
  tinted: { fill: "actionTint", ink: "action" },
  plain: { fill: null, ink: "action" },
  danger: { fill: "errorTint", ink: "error" },
} satisfies Record<string, { fill: ColorName | null; ink: ColorName }>;

interface ButtonProps extends Omit<TouchableProps, "children" | "onPress"> {
  label: string;
  onPress: () => void;
  tone?: keyof typeof TONES;
  icon?: IconName;
  /** Shows a spinner and ignores taps. */
  isBusy?: boolean;
  isCompact?: boolean;
}

export function Button({
  label,
  onPress,
  tone = "filled",
  icon,
  isBusy = false,
  isCompact = false,
  style,
  ...props
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { fill, ink } = TONES[tone];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={() => isBusy || onPress()}
      style={[
        styles.button,
        !isCompact && styles.tall,
        fill && { backgroundColor: colors[fill] },
        style,
      ]}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator size={18} color={colors[ink]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={isCompact ? 18 : 20} color={ink} />
      )}
      <AppText variant={isCompact ? "control" : "button"} color={ink} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.control,
  },
  tall: { minHeight: 52 },
  label: { flexShrink: 1, textAlign: "center" },
});
