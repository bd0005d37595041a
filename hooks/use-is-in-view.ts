import { createContext, use } from "react";

export const InViewContext = createContext(true);

/** Like `useIsFocused`, but a frame late, so that a screen which is left or returned to does not hold up the tap. */
export function useIsInView(): boolean {
  return use(InViewContext);
}
