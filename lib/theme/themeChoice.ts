import { z } from "zod";
import { createStoredState } from "../storage/storedState";

const choiceSchema = z.enum(["system", "light", "dark"]);

export type ThemeChoice = z.output<typeof choiceSchema>;

export const useThemeChoice = createStoredState({
  name: "theme",
  scope: "device",
  schema: z.object({ choice: choiceSchema }),
  initial: { choice: "system" },
});
