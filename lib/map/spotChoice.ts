import type { Spot } from "@/core/api/spots";
import type { LatLng } from "@/core/geo";
import { passesFilters, type SpotFilters } from "@/core/spotFilters";
import { viewpointFrom } from "./viewpoint";

/** Which spots a map or its list is to show. */
export interface SpotChoice {
  filters?: SpotFilters;
  /** Where the distance filter runs from. */
  origin?: LatLng;
  /** Only this group's spots. */
  groupId?: string;
}

export function isChosen(spot: Spot, { filters = {}, origin, groupId }: SpotChoice): boolean {
  return passesFilters(spot, { groupId, ...filters }, viewpointFrom(origin));
}
