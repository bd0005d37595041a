import { z } from "zod";
import { HARVEST_UNITS } from "@/core/quantities";
import { createStoredState } from "../storage/storedState";

/** Of the harvest that was logged last on this device. */
export const useLastUnit = createStoredState({
  name: "lastHarvestUnit",
  scope: "account",
  schema: z.object({ unit: z.enum(HARVEST_UNITS) }),
  initial: { unit: "g" },
});
