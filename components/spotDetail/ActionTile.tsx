import type { ReactNode } from "react";
import { themedStyles } from "@/lib/theme/theme";
import { radii, space } from "@/lib/theme/tokens";
import { AppText } from "../ui/AppText";
import { Icon, type IconName } from "../ui/Icon";
import { Touchable, type TouchableProps } from "../ui/Touchable";

interface ActionTileProps extends Pick<TouchableProps, "onPress" | "disabled"> {
  icon: IconName;
  label: string;
  isFilled?: boolean;
}

export function ActionTile({ icon, label, isFilled, ...props }: ActionTileProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.tile, isFilled && styles.filled]} {...props}>
      <Icon name={icon} size={22} color={isFilled ? "surface" : "action"} />
      <AppText variant="pill" color={isFilled ? "surface" : "ink"}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    minHeight: 64,
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    paddingHorizontal: 4,
    paddingVertical: space.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  filled: { minWidth: 84, borderColor: colors.action, backgroundColor: colors.action },
}));
