import { formatDateTime, t } from "./i18n";
import type { SnackType } from "./snacks";

// Months run from 1 to 12 throughout. A season is a set of them, and may cross the new year.

export const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

const TROPIC_LAT = 23.44;

const NORTHERN_SEASONS: Record<SnackType, number[]> = {
  apple: [8, 9, 10],
  pear: [8, 9, 10],
  plum: [7, 8, 9],
  cherry: [6, 7],
  fig: [8, 9, 10],
  blackberry: [7, 8, 9],
  raspberry: [6, 7, 8],
  blueberry: [7, 8, 9],
  mulberry: [6, 7, 8],
  elderberry: [8, 9],
  nut: [9, 10, 11],
  herb: [],
  mushroom: [],
  other: [],
};

export function monthName(month: number): string {
  return formatDateTime(new Date(2001, month - 1, 15), { month: "long" });
}

export function shortMonthName(month: number): string {
  return formatDateTime(new Date(2001, month - 1, 15), { month: "short" });
}

export function addMonths(month: number, count: number): number {
  return ((((month - 1 + count) % 12) + 12) % 12) + 1;
}

/** Both ends included. It may cross the new year. */
export function monthsFrom(first: number, last: number): number[] {
  return MONTHS.slice(0, addMonths(last, 1 - first)).map((step) => addMonths(first, step - 1));
}

/** The season's unbroken runs, by first month. An empty or all-year season has none. */
function seasonRuns(months: readonly number[]): { first: number; last: number }[] {
  const isRipe = (month: number): boolean => months.includes(month);
  return MONTHS.filter((month) => isRipe(month) && !isRipe(addMonths(month, -1))).map((first) => {
    let last = first;
    while (isRipe(addMonths(last, 1))) last = addMonths(last, 1);
    return { first, last };
  });
}

/** "Nov–Jan", "Apr, Sep–Oct", "All year" or "Season unknown". */
export function formatSeason(months: readonly number[]): string {
  if (months.length === 0) return t("Season unknown");
  const runs = seasonRuns(months).map(({ first, last }) =>
    first === last ? shortMonthName(first) : `${shortMonthName(first)}–${shortMonthName(last)}`,
  );
  return runs.join(", ") || t("All year");
}

/** Moves northern months to the hemisphere of `lat`. The tropics have no usual season. */
export function seasonAtLatitude(northernMonths: readonly number[], lat: number): number[] {
  if (Math.abs(lat) < TROPIC_LAT) return [];
  return MONTHS.filter((month) => northernMonths.includes(lat > 0 ? month : addMonths(month, 6)));
}

export function usualSeason(snackType: SnackType, lat: number): number[] {
  return seasonAtLatitude(NORTHERN_SEASONS[snackType], lat);
}

/** A season as 12 bits, January lowest. */
export function toSeasonMask(months: readonly number[]): number {
  return months.reduce((mask, month) => mask | (1 << (month - 1)), 0);
}

export function fromSeasonMask(mask: number): number[] {
  return MONTHS.filter((month) => mask & (1 << (month - 1)));
}

/** The month in which the season next starts, or next month for one that is unknown or all year. */
export function nextSeasonStart(months: readonly number[], thisMonth: number): number {
  const starts = seasonRuns(months).map(({ first }) => first);
  const comingMonths = MONTHS.map((ahead) => addMonths(thisMonth, ahead));
  return comingMonths.find((month) => starts.includes(month)) ?? comingMonths[0];
}
