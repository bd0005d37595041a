import type { Spot } from "./api/spots";
import { distanceM, type LatLng } from "./geo";
import { isPlantUnder } from "./plants/catalogue";
import { averageRating } from "./ratings";
import type { SnackType } from "./snacks";
import { isSeenRipe } from "./visits";

export const FILTER_RADII_M = [1000, 5000, 10_000, 25_000];

/** Added to a radius, so that rounding never leaves out a spot at exactly that distance. */
export const RADIUS_SLACK_M = 0.001;

/**
 * Every filter, under its name in the map's query. The query's schema, the tests below and the
 * server's SQL are each a table over these names, so none compiles with a filter missing.
 */
export interface FilterValues {
  /** Any one of them. */
  types: readonly SnackType[];
  /** In season in this month, from 1 to 12. */
  month: number;
  minRating: number;
  radiusM: number;
  groupId: string;
  /** A plant's id. A genus takes in its species. */
  plant: string;
  ripe: boolean;
  mine: boolean;
}

export type FilterName = keyof FilterValues;

/** A spot must pass all that are on. One that is left out, false or an empty list is off. */
export type SpotFilters = Partial<FilterValues>;

export type FilterableSpot = Pick<
  Spot,
  | "lat"
  | "lng"
  | "snackType"
  | "seasonMonths"
  | "ratingSum"
  | "ratingCount"
  | "groupId"
  | "plantId"
  | "lastVisit"
  | "authorId"
>;

/** Who looks, from where and when. */
export interface Viewpoint {
  viewerId: string | null;
  /** Where `radiusM` runs from. Without it, that filter passes everything. */
  origin?: LatLng | null;
  now: Date;
}

type FilterTests = {
  [Name in FilterName]: (
    spot: FilterableSpot,
    value: FilterValues[Name],
    from: Viewpoint,
  ) => boolean;
};

const FILTER_TESTS: FilterTests = {
  types: (spot, types) => types.includes(spot.snackType),
  month: (spot, month) => spot.seasonMonths.includes(month),
  minRating: (spot, minRating) => (averageRating(spot) ?? 0) >= minRating,
  radiusM: (spot, radiusM, { origin }) =>
    !origin || distanceM(origin, spot) <= radiusM + RADIUS_SLACK_M,
  groupId: (spot, groupId) => spot.groupId === groupId,
  plant: (spot, plant) => isPlantUnder(spot.plantId, plant),
  ripe: (spot, _isOn, { now }) => isSeenRipe(spot.lastVisit, now),
  mine: (spot, _isOn, { viewerId }) => viewerId !== null && spot.authorId === viewerId,
};

export const FILTER_NAMES = Object.keys(FILTER_TESTS) as FilterName[];

export function activeFilters(filters: SpotFilters): FilterName[] {
  return FILTER_NAMES.filter((name) => {
    const value = filters[name];
    return Array.isArray(value) ? value.length > 0 : value !== undefined && value !== false;
  });
}

export function passesFilters(
  spot: FilterableSpot,
  filters: SpotFilters,
  from: Viewpoint,
): boolean {
  const passes = <Name extends FilterName>(name: Name): boolean =>
    FILTER_TESTS[name](spot, filters[name] as FilterValues[Name], from);
  return activeFilters(filters).every(passes);
}
