import { formatNumber } from "../i18n";

const SCALES = {
  metric: { short: "m", shortM: 1, long: "km", longM: 1000 },
  imperial: { short: "ft", shortM: 0.3048, long: "mi", longM: 1609.344 },
};

export type Units = keyof typeof SCALES;

function precisionOf(
  distanceM: number,
  units: Units,
): { unit: string; unitM: number; step: number } {
  const { short, shortM, long, longM } = SCALES[units];
  if (distanceM / shortM < 995)
    return { unit: short, unitM: shortM, step: distanceM / shortM < 100 ? 1 : 10 };
  return { unit: long, unitM: longM, step: distanceM / longM < 100 ? 0.1 : 1 };
}

/** How coarsely a distance is shown. */
export function distanceStepM(distanceM: number, units: Units): number {
  const { unitM, step } = precisionOf(distanceM, units);
  return unitM * step;
}

/** "8 m", "180 m", "2.2 km", "135 km"; or feet and miles. */
export function formatDistance(distanceM: number, units: Units): string {
  const { unit, unitM, step } = precisionOf(distanceM, units);
  const rounded = Math.round(distanceM / (unitM * step)) * step;
  return `${formatNumber(rounded, { useGrouping: false })} ${unit}`;
}

/** "1247 m" or "4091 ft". */
export function formatHeight(heightM: number, units: Units): string {
  const { short, shortM } = SCALES[units];
  return `${Math.round(heightM / shortM)} ${short}`;
}
