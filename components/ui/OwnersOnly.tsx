import { useIsFocused } from "@react-navigation/native";
import { useEffect, type PropsWithChildren, type ReactNode } from "react";
import { useScreenOwner } from "@/hooks/use-screen-owner";
import { useAccountId } from "@/hooks/use-user";
import { openMap } from "@/lib/navigation";

/** For a form that outlasts an ended sign-in. It closes if someone else is the next to sign in. */
export function OwnersOnly({ children }: PropsWithChildren): ReactNode {
  const { isPresent } = useScreenOwner();
  const isAnothers = useAccountId() !== null && !isPresent;
  const mustClose = useIsFocused() && isAnothers;
  useEffect(() => {
    if (mustClose) openMap();
  }, [mustClose]);
  return isAnothers ? null : children;
}
