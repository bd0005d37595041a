import type { ReactNode } from "react";
import { View } from "react-native";
import { themedStyles } from "@/lib/theme/theme";
import { radii } from "@/lib/theme/tokens";
import { Touchable } from "./Touchable";

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  disabled?: boolean;
}

/** A switch with a thumb-sized target, which the platforms' own lack. */
export function Toggle({ label, isOn, onChange, disabled }: ToggleProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View style={[styles.track, isOn && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { justifyContent: "center" },
  track: { width: 50, padding: 3, borderRadius: radii.pill, backgroundColor: colors.fieldEdge },
  on: { alignItems: "flex-end", backgroundColor: colors.action },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.surface },
}));
