import { formatNumber } from "@/core/i18n";
import type { Units } from "../preferences/preferencesStore";

const SCALES = {
  metric: { short: "m", shortM: 1, long: "km", longM: 1000 },
  imperial: { short: "ft", shortM: 0.3048, long: "mi", longM: 1609.344 },
};

/** "8 m", "180 m", "2.2 km", "135 km"; or feet and miles. */
export function formatDistance(distanceM: number, units: Units): string {
  const scale = SCALES[units];
  const short = distanceM / scale.shortM;
  const roundedShort = short < 100 ? Math.round(short) : Math.round(short / 10) * 10;
  if (roundedShort < 1000) return `${roundedShort} ${scale.short}`;
  const long = distanceM / scale.longM;
  const rounded = long < 100 ? Math.round(long * 10) / 10 : Math.round(long);
  return `${formatNumber(rounded, { useGrouping: false })} ${scale.long}`;
}
