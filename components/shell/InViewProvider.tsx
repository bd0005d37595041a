import { useIsFocused } from "@react-navigation/native";
import { useDeferredValue, type PropsWithChildren, type ReactNode } from "react";
import { InViewContext } from "@/hooks/use-is-in-view";
import { Coverable } from "../ui/Coverable";

export function InViewProvider({ children }: PropsWithChildren): ReactNode {
  const isFocused = useIsFocused();
  const isInView = useDeferredValue(isFocused);
  return (
    <InViewContext value={isInView}>
      <Coverable isCovered={!isFocused && !isInView}>{children}</Coverable>
    </InViewContext>
  );
}
