import { create } from "zustand";
import { SNACK_TYPES, type SnackType } from "@/core/snacks";
import {
  passesFilters,
  type FilterableSpot,
  type SpotFilters,
  type Viewpoint,
} from "@/core/spotFilters";
import { currentMonth } from "../format/dates";

/** The Map tab's filters as the user chose them. */
export interface MapFilters {
  types: SnackType[];
  isInSeason: boolean;
  minRating: number | undefined;
  radiusM: number | undefined;
}

const NO_FILTERS: MapFilters = {
  types: [],
  isInSeason: false,
  minRating: undefined,
  radiusM: undefined,
};

export const useMapFilters = create<MapFilters>(() => NO_FILTERS);

export function setFilters(changes: Partial<MapFilters>): void {
  useMapFilters.setState(changes);
}

export function clearFilters(): void {
  setFilters(NO_FILTERS);
}

export function toggleType(toggled: SnackType): void {
  const { types } = useMapFilters.getState();
  setFilters({ types: SNACK_TYPES.filter((type) => types.includes(type) !== (type === toggled)) });
}

export function countFilters({ types, isInSeason, minRating, radiusM }: MapFilters): number {
  return [types.length, isInSeason, minRating, radiusM].filter(Boolean).length;
}

export function toSpotFilters({ isInSeason, ...filters }: MapFilters, month: number): SpotFilters {
  return { ...filters, month: isInSeason ? month : undefined };
}

/** Leaves on those that the spot passes. */
export function clearFiltersHiding(spot: FilterableSpot, from: Viewpoint): void {
  const chosen = useMapFilters.getState();
  for (const name of Object.keys(NO_FILTERS) as (keyof MapFilters)[]) {
    const alone = toSpotFilters({ ...NO_FILTERS, [name]: chosen[name] }, currentMonth());
    if (!passesFilters(spot, alone, from)) setFilters({ [name]: NO_FILTERS[name] });
  }
}
