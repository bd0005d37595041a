import { useState } from "react";
import { useWindowDimensions } from "react-native";

const LOWEST_KEYBOARD = 150;

/** A browser shows its keyboard only by making the page's visible part shorter. */
export function useIsKeyboardOpen(): boolean {
  const { height } = useWindowDimensions();
  const [firstHeight] = useState(height);
  return height < firstHeight - LOWEST_KEYBOARD;
}
