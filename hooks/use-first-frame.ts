import { useDeferredValue } from "react";

/** False for a component's first frame, so that it can answer a tap and draw its costly parts next. */
export function useIsPastFirstFrame(): boolean {
  return useDeferredValue(true, false);
}
