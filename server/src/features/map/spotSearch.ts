import { boxHolds, boxTouches, greatestDistanceM, leastDistanceM } from "@/core/boxes";
import type { Bbox } from "@/core/geo";
import type { SpotFilters, Viewpoint } from "@/core/spotFilters";

/** Which spots a read is about. `radiusM` and `bbox` together make its area. */
export interface SpotSearch extends SpotFilters, Viewpoint {
  bbox?: Bbox;
}

export function hasArea({ bbox, radiusM }: SpotSearch): boolean {
  return bbox !== undefined || radiusM !== undefined;
}

export function areaTouches({ bbox, origin, radiusM }: SpotSearch, bounds: Bbox): boolean {
  if (bbox && !boxTouches(bbox, bounds)) return false;
  return !origin || radiusM === undefined || leastDistanceM(origin, bounds) <= radiusM;
}

export function areaHolds({ bbox, origin, radiusM }: SpotSearch, bounds: Bbox): boolean {
  if (bbox && !boxHolds(bbox, bounds)) return false;
  return !origin || radiusM === undefined || greatestDistanceM(origin, bounds) <= radiusM;
}
