import type { PropsWithChildren, ReactNode } from "react";

/** Only a browser lets the keyboard wander into what is covered. */
export function Coverable({ children }: PropsWithChildren<{ isCovered: boolean }>): ReactNode {
  return children;
}
