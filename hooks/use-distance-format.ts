import { formatDistance, formatHeight } from "@/core/format/distance";
import { usePreferences } from "@/lib/preferences/preferencesStore";

/** Formats metres in the user's units. */
export function useDistanceFormat(): (distanceM: number) => string {
  const units = usePreferences((preferences) => preferences.units);
  return (distanceM) => formatDistance(distanceM, units);
}

export function useHeightFormat(): (heightM: number) => string {
  const units = usePreferences((preferences) => preferences.units);
  return (heightM) => formatHeight(heightM, units);
}
