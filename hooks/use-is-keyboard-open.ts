import { useEffect, useState } from "react";
import { Keyboard, Platform, type KeyboardEvent } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** How much of the window's foot the keyboard covers. */
export function useKeyboardHeight(): number {
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(() => Keyboard.metrics()?.height);
  useEffect(() => {
    const show = ({ endCoordinates }: KeyboardEvent): void => setHeight(endCoordinates.height);
    const hide = (): void => setHeight(undefined);
    // Only iOS gives notice before the keyboard moves.
    const subscriptions = (["Will", "Did"] as const).flatMap((when) => [
      Keyboard.addListener(`keyboard${when}Show`, show),
      Keyboard.addListener(`keyboard${when}Hide`, hide),
    ]);
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  if (height === undefined) return 0;
  // Android leaves the navigation bar out of the height.
  return height + (Platform.OS === "android" ? insets.bottom : 0);
}

export function useIsKeyboardOpen(): boolean {
  return useKeyboardHeight() > 0;
}
