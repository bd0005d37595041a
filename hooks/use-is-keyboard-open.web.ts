import { useWindowDimensions } from "react-native";

const LOWEST_KEYBOARD = 150;

/** A browser shows its keyboard only by making the page's visible part shorter than the page. */
export function useIsKeyboardOpen(): boolean {
  return useWindowDimensions().height < document.documentElement.clientHeight - LOWEST_KEYBOARD;
}

/** The window ends where the keyboard starts, so none of it is covered. */
export function useKeyboardHeight(): number {
  return 0;
}
