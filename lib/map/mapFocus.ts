import { create } from "zustand";
import type { LatLng } from "@/core/geo";
import type { FilterableSpot } from "@/core/spotFilters";
import { useWhereabouts } from "../location/locationStore";
import { clearFiltersHiding } from "./mapFilters";

/** Where another screen has asked the Map tab to go, until it has gone there. */
export const useMapFocus = create<{ focus: LatLng | null }>(() => ({ focus: null }));

type Ratings = "ratingSum" | "ratingCount";

/** Centres the Map tab on a spot and clears any filter that would hide it. It does not navigate. */
export function showSpotOnMap(
  spot: Omit<FilterableSpot, Ratings> & Partial<Pick<FilterableSpot, Ratings>>,
): void {
  clearFiltersHiding({ ratingSum: 0, ratingCount: 0, ...spot }, useWhereabouts.getState().fix);
  useMapFocus.setState({ focus: { lat: spot.lat, lng: spot.lng } });
}
