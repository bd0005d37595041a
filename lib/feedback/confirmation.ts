import { create } from "zustand";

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
