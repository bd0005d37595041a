import { getLocales } from "expo-localization";
import { createStoredState } from "../storage/storedState";

export type Units = "metric" | "imperial";

/** Settings of this device, whoever is signed in. */
export const usePreferences = createStoredState<{ units: Units }>("preferences", {
  units: getLocales()[0]?.measurementSystem === "us" ? "imperial" : "metric",
});
