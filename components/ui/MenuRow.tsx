import type { ReactNode } from "react";
import { View } from "react-native";
import { themedStyles } from "@/lib/theme/theme";
import { radii } from "@/lib/theme/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

export interface MenuRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  /** Without it the row is only a label for `trailing`. */
  onPress?: () => void;
  /** In place of the chevron. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  disabled?: boolean;
}

export function MenuRow({
  icon,
  title,
  subtitle,
  onPress,
  trailing,
  isDestructive,
  disabled,
}: MenuRowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      <View style={[styles.icon, isDestructive && styles.destructiveIcon]}>
        <Icon name={icon} color={isDestructive ? "error" : "action"} />
      </View>
      <View style={styles.text}>
        <AppText variant="label" color={isDestructive ? "error" : "ink"}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color="softInk">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing === undefined && onPress ? (
        <Icon name="chevron-forward" size={18} color="softInk" />
      ) : (
        trailing
      )}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable disabled={disabled} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 6 },
  icon: {
    width: 38,
    height: 38,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
    backgroundColor: colors.actionTint,
  },
  destructiveIcon: { backgroundColor: colors.errorTint },
  text: { flex: 1 },
}));
