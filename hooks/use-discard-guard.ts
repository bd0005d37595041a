import { StackActions, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { askToDiscard } from "@/lib/feedback/confirmation";
import { browserBackUndone } from "@/lib/navigation/overlays";

/** Asks before a changed form is left by any route. Call what it returns before leaving after a save. */
export function useDiscardGuard(isChanged: boolean, onLeave?: () => void): () => void {
  const navigation = useNavigation();
  const isSaved = useRef(false);

  usePreventRemove(isChanged, async ({ data: { action } }) => {
    await browserBackUndone(action);
    const mayLeave = isSaved.current || (await askToDiscard());
    // Another Back might close only the question.
    const leaving = action.type === "GO_BACK" ? { ...action, ...StackActions.pop() } : action;
    if (!mayLeave) return;
    onLeave?.();
    navigation.dispatch(leaving);
  });

  return () => {
    isSaved.current = true;
  };
}
