import { formatNumber } from "./i18n";

/** The average as shown and filtered on: one decimal, halves rounded up. Null with no ratings. */
export function averageRating(spot: { ratingSum: number; ratingCount: number }): number | null {
  if (spot.ratingCount === 0) return null;
  // Scaling before dividing keeps 87 / 20 at exactly 43.5 tenths.
  return Math.round((spot.ratingSum * 10) / spot.ratingCount) / 10;
}

export function formatAverage(spot: { ratingSum: number; ratingCount: number }): string | null {
  const average = averageRating(spot);
  return average === null ? null : formatNumber(average, { minimumFractionDigits: 1 });
}
