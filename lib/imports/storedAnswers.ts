import { z } from "zod";
import { createStoredState } from "../storage/storedState";

/** The last file's answers, by name, for when it is picked again after a reload or on the next day. */
export const useStoredAnswers = createStoredState({
  name: "importAnswers",
  scope: "signIn",
  schema: z.object({ fileName: z.string(), answers: z.array(z.tuple([z.string(), z.string()])) }),
  initial: { fileName: "", answers: [] },
});

export function storeAnswer(fileName: string, name: string, answer: string): void {
  useStoredAnswers.setState((last) => ({
    fileName,
    answers: [...new Map(last.fileName === fileName ? last.answers : []).set(name, answer)],
  }));
}
