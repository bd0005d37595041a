import type { ReactNode } from "react";
import { themedStyles } from "@/lib/theme/theme";
import { radii, shadows, type ColorName } from "@/lib/theme/tokens";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

interface IconButtonProps extends Omit<TouchableProps, "children"> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  color?: ColorName;
  /** "floating" stands over a map or picture. */
  look?: "bare" | "floating" | "tinted";
}

export function IconButton({
  icon,
  label,
  color,
  look = "bare",
  style,
  ...props
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.bare, styles[look], style]} {...props}>
      <Icon name={icon} size={22} color={color ?? (look === "tinted" ? "action" : "ink")} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  bare: { alignItems: "center", justifyContent: "center" },
  floating: {
    width: 46,
    height: 46,
    borderRadius: radii.floating,
    backgroundColor: colors.surface,
    boxShadow: shadows.soft,
  },
  tinted: { borderRadius: radii.control, backgroundColor: colors.actionTint },
}));
