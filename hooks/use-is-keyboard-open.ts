import { useEffect, useState } from "react";
import { Keyboard, Platform } from "react-native";

// Only iOS gives notice before the keyboard moves.
const WHEN = Platform.OS === "ios" ? "Will" : "Did";

export function useIsKeyboardOpen(): boolean {
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(`keyboard${WHEN}Show`, () => setIsOpen(true)),
      Keyboard.addListener(`keyboard${WHEN}Hide`, () => setIsOpen(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isOpen;
}
