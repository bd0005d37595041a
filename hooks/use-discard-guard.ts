import { StackActions, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { t } from "@/core/i18n";
import { askToConfirm } from "@/lib/feedback/confirmation";
import { browserBackUndone } from "@/lib/navigation/overlays";

/** Asks before a changed form is left by any route. Call what it returns before leaving after a save. */
export function useDiscardGuard(isChanged: boolean, onLeave?: () => void): () => void {
  const navigation = useNavigation();
  const isSaved = useRef(false);

  usePreventRemove(isChanged, async ({ data: { action } }) => {
    await browserBackUndone(action);
    const mayLeave =
      isSaved.current ||
      (await askToConfirm({
        title: t("Discard your changes?"),
        message: t("What you entered here has not been saved."),
        confirmLabel: t("Discard"),
        cancelLabel: t("Keep editing"),
        isDestructive: true,
      }));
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
