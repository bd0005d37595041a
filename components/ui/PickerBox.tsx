import type { ReactNode } from "react";
import { themedStyles } from "@/lib/theme/theme";
import { radii, space, type Colors } from "@/lib/theme/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

export const boxFrame = (colors: Colors): Record<string, string | number> => ({
  minHeight: 52,
  borderRadius: radii.control,
  borderWidth: 1,
  borderColor: colors.fieldEdge,
  backgroundColor: colors.surface,
});

interface PickerBoxProps {
  label: string;
  value: string;
  icon: IconName;
  onPress: () => void;
}

/** Looks like a text box, and opens a picker. */
export function PickerBox({ label, value, icon, onPress }: PickerBoxProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={`${label}: ${value}`} onPress={onPress} style={styles.box}>
      <AppText variant="input" numberOfLines={2} style={styles.value}>
        {value}
      </AppText>
      <Icon name={icon} color="softInk" />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    ...boxFrame(colors),
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: 14,
  },
  value: { flex: 1, marginVertical: space.xs },
}));
