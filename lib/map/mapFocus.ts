import { create } from "zustand";
import type { LatLng } from "@/core/geo";
import type { FilterableSpot } from "@/core/spotFilters";
import { useWhereabouts } from "../location/locationStore";
import { clearFilters, clearFiltersHiding } from "./mapFilters";
import { viewpointFrom } from "./viewpoint";

/** Where another screen has asked the Map tab to go, until it has gone there. */
export const useMapFocus = create<{ focus: LatLng | LatLng[] | null }>(() => ({ focus: null }));

/** Centres the Map tab on a spot and clears any filter that would hide it. It does not navigate. */
export function showSpotOnMap(
  spot: Pick<FilterableSpot, "lat" | "lng" | "snackType" | "seasonMonths"> &
    Partial<FilterableSpot>,
): void {
  const from = viewpointFrom(useWhereabouts.getState().fix);
  const whenNew = { ratingSum: 0, ratingCount: 0, groupId: null, plantId: null, lastVisit: null };
  clearFiltersHiding({ ...whenNew, authorId: from.viewerId, ...spot }, from);
  useMapFocus.setState({ focus: { lat: spot.lat, lng: spot.lng } });
}

/** Like `showSpotOnMap`, for one or more. */
export function showAreaOnMap(spots: LatLng[]): void {
  clearFilters();
  useMapFocus.setState({ focus: spots });
}
