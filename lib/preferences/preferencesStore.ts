import { getLocales } from "expo-localization";
import { z } from "zod";
import { createStoredState } from "../storage/storedState";

const preferencesSchema = z.object({ units: z.enum(["metric", "imperial"]) });

/** Settings of this device, whoever is signed in. */
export const usePreferences = createStoredState({
  name: "preferences",
  scope: "device",
  schema: preferencesSchema,
  initial: { units: getLocales()[0]?.measurementSystem === "us" ? "imperial" : "metric" },
});
