import { Dimensions, useWindowDimensions } from "react-native";

const LOWEST_KEYBOARD = 150;

// Read during a render, this would have the browser lay out the page there and then.
let pageHeight = document.documentElement.clientHeight;
Dimensions.addEventListener("change", () => (pageHeight = document.documentElement.clientHeight));

/** A browser shows its keyboard only by making the page's visible part shorter than the page. */
export function useIsKeyboardOpen(): boolean {
  return useWindowDimensions().height < pageHeight - LOWEST_KEYBOARD;
}

/** The window ends where the keyboard starts, so none of it is covered. */
export function useKeyboardHeight(): number {
  return 0;
}
