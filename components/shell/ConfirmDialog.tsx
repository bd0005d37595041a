import { useEffect, type ReactNode } from "react";
import { Keyboard, ScrollView, StyleSheet } from "react-native";
import { Dialog, Portal } from "react-native-paper";
import { t } from "@/core/i18n";
import { useOverlay } from "@/hooks/shell/use-overlay";
import { useConfirmation } from "@/lib/feedback/confirmation";
import { columns, useIsWide } from "@/lib/theme/layout";
import { radii, space } from "@/lib/theme/tokens";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { FocusTrap } from "../ui/FocusTrap";

/** Shows the question put by `askToConfirm`. */
export function ConfirmDialog(): ReactNode {
  const isWide = useIsWide();
  const { question, answer } = useConfirmation();
  // The dialog is centred in the whole window, where a keyboard would cover its buttons.
  useEffect(() => {
    if (question) Keyboard.dismiss();
  }, [question]);
  useOverlay(() => answer?.(false), answer !== null);
  if (!question || !answer) return null;
  return (
    <Portal>
      <Dialog
        visible
        onDismiss={() => answer(false)}
        style={[styles.dialog, isWide && columns.dialog]}
      >
        <FocusTrap role="alertdialog" aria-modal aria-label={question.title} style={styles.frame}>
          <ScrollView contentContainerStyle={styles.content}>
            <AppText role="heading" variant="panelTitle">
              {question.title}
            </AppText>
            <AppText color="softInk" style={styles.message}>
              {question.message}
            </AppText>
            <Button
              label={question.confirmLabel}
              tone={question.isDestructive ? "danger" : "filled"}
              onPress={() => answer(true)}
            />
            <Button
              label={question.cancelLabel ?? t("Cancel")}
              tone="plain"
              onPress={() => answer(false)}
            />
          </ScrollView>
        </FocusTrap>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: "90%", borderRadius: radii.panel },
  frame: { flexShrink: 1 },
  content: { gap: space.xs, paddingHorizontal: space.lg, paddingBottom: space.sm },
  message: { marginBottom: space.sm },
});
