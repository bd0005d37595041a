import { useDeferredValue, useState, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { distanceM, type LatLng } from "@/core/geo";
import type { SpotFilters } from "@/core/spotFilters";
import { currentMonth } from "@/lib/format/dates";
import { toSpotFilters, useMapFilters } from "@/lib/map/mapFilters";

/** A fix comes every few steps, which is too often to ask the server again. */
const RELOAD_AFTER_M = 20;

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

/** The Map tab's filters, and where their distances run from: the user, or else the map's centre. */
export function useHomeChoice(
  fix: LatLng | null,
  centre: LatLng,
): { filters: SpotFilters; origin: LatLng } {
  const month = useSyncExternalStore(onAppStateChange, currentMonth);
  // The chip that was tapped is drawn first, and the map follows.
  const filters = toSpotFilters(useDeferredValue(useMapFilters()), month);
  const [standing, setStanding] = useState(fix);
  if (fix && standing ? distanceM(fix, standing) > RELOAD_AFTER_M : fix !== standing)
    setStanding(fix);
  return { filters, origin: standing ?? centre };
}
