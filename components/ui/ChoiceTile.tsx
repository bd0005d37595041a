import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { themedStyles } from "@/lib/theme/theme";
import { radii } from "@/lib/theme/tokens";
import { Touchable } from "./Touchable";

interface ChoiceTileProps {
  role: "radio" | "checkbox";
  /** What a screen reader says. */
  label: string;
  isChosen: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The room around each tile, which is part of its target. */
export const TILE_MARGIN = 3;

export function ChoiceTile({
  role,
  label,
  isChosen,
  onPress,
  style,
  children,
}: ChoiceTileProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isChosen}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      <View style={[styles.tile, isChosen && styles.chosen]}>{children}</View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { padding: TILE_MARGIN },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: 3,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  chosen: {
    padding: 2,
    borderWidth: 2,
    borderColor: colors.action,
    backgroundColor: colors.actionTint,
  },
}));
