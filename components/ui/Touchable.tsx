import type { ReactNode } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { noteTap } from "@/lib/feedback/doubleTap";
import { DISABLED_OPACITY, PRESSED_OPACITY, TOUCH_SIZE } from "@/lib/theme/tokens";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped: a button by default, thumb-sized, dimmed when pressed. */
export function Touchable({
  role = "button",
  disabled,
  style,
  onPress,
  ...props
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      onPress={(event) => {
        noteTap();
        onPress?.(event);
      }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
