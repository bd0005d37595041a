import { create } from "zustand";
import { t } from "@/core/i18n";

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface Confirmation {
  question: Question | null;
  answer: ((isConfirmed: boolean) => void) | null;
}

export const useConfirmation = create<Confirmation>(() => ({ question: null, answer: null }));

/** Puts a decision to the user in a dialog. */
export function askToConfirm(question: Question): Promise<boolean> {
  useConfirmation.getState().answer?.(false);
  return new Promise((resolve) => {
    const answer = (isConfirmed: boolean): void => {
      useConfirmation.setState({ answer: null });
      resolve(isConfirmed);
    };
    useConfirmation.setState({ question, answer });
  });
}

export function askToDiscard(): Promise<boolean> {
  return askToConfirm({
    title: t("Discard your changes?"),
    message: t("What you entered here has not been saved."),
    confirmLabel: t("Discard"),
    cancelLabel: t("Keep editing"),
    isDestructive: true,
  });
}

export function askToDelete(title: string, message: string): Promise<boolean> {
  return askToConfirm({ title, message, confirmLabel: t("Delete"), isDestructive: true });
}
