import { useIsFocused } from "@react-navigation/native";
import { useDeferredValue, type PropsWithChildren, type ReactNode } from "react";
import { InViewContext } from "@/hooks/use-is-in-view";

export function InViewProvider({ children }: PropsWithChildren): ReactNode {
  return <InViewContext value={useDeferredValue(useIsFocused())}>{children}</InViewContext>;
}
