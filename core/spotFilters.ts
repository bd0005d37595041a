import { distanceM, type LatLng } from "./geo";
import { averageRating } from "./ratings";
import type { SnackType } from "./snacks";

export const FILTER_RADII_M = [1000, 5000, 10_000, 25_000];

/** Added to a radius, so that rounding never leaves out a spot at exactly that distance. */
export const RADIUS_SLACK_M = 0.001;

/** A spot must pass every filter that is set. The names are those of the map's query. */
export interface SpotFilters {
  /** Any one of them. None means all. */
  types?: readonly SnackType[];
  /** In season in this month, from 1 to 12. */
  month?: number;
  minRating?: number;
  radiusM?: number;
}

export interface FilterableSpot extends LatLng {
  snackType: SnackType;
  seasonMonths: readonly number[];
  ratingSum: number;
  ratingCount: number;
}

/** `radiusM` runs from `origin`, and is ignored without one. */
export function passesFilters(
  spot: FilterableSpot,
  { types = [], month, minRating, radiusM }: SpotFilters,
  origin?: LatLng | null,
): boolean {
  if (types.length > 0 && !types.includes(spot.snackType)) return false;
  if (month !== undefined && !spot.seasonMonths.includes(month)) return false;
  if (minRating !== undefined && (averageRating(spot) ?? 0) < minRating) return false;
  return radiusM === undefined || !origin || distanceM(origin, spot) <= radiusM + RADIUS_SLACK_M;
}
