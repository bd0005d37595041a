import { create } from "zustand";
import { SNACK_TYPES, type SnackType } from "@/core/snacks";
import {
  activeFilters,
  passesFilters,
  type FilterableSpot,
  type SpotFilters,
  type Viewpoint,
} from "@/core/spotFilters";
import { currentMonth } from "../format/dates";
import { onAccountChange } from "../session/sessionStore";

/** The Map tab's filters as the user chose them. */
export interface MapFilters extends Omit<SpotFilters, "groupId"> {
  types: readonly SnackType[];
  /** Stands in for `month`, and moves on with the calendar. */
  isInSeason: boolean;
}

const NO_FILTERS = {
  types: [],
  isInSeason: false,
  month: undefined,
  minRating: undefined,
  radiusM: undefined,
  plant: undefined,
  ripe: undefined,
  mine: undefined,
} satisfies Record<keyof MapFilters, unknown>;

export const useMapFilters = create<MapFilters>(() => NO_FILTERS);

export function setFilters(changes: Partial<MapFilters>): void {
  useMapFilters.setState(changes);
}

export function clearFilters(): void {
  setFilters(NO_FILTERS);
}

/** The next account, or a guest, would be left looking at an empty map. */
onAccountChange((_accountId, previous) => {
  if (previous.accountId) setFilters({ mine: undefined });
});

export function setInSeason(isInSeason: boolean): void {
  setFilters({ isInSeason, month: undefined });
}

export function toggleMonth(toggled: number): void {
  const { month } = toSpotFilters(useMapFilters.getState(), currentMonth());
  const isChosen = month !== toggled;
  if (toggled === currentMonth()) setInSeason(isChosen);
  else setFilters({ isInSeason: false, month: isChosen ? toggled : undefined });
}

/** Off is left out and not false, so that it asks the server the same as a filter never touched. */
export function toggleFlag(name: "ripe" | "mine"): void {
  setFilters({ [name]: useMapFilters.getState()[name] ? undefined : true });
}

export function toggleType(toggled: SnackType): void {
  const { types } = useMapFilters.getState();
  setFilters({
    types: SNACK_TYPES.filter((type) => types.includes(type) !== (type === toggled)),
    plant: undefined,
  });
}

/** A plant has one type, so the two filters replace each other: together they would hide everything. */
export function filterToPlant(plant: string): void {
  setFilters({ plant, types: [] });
}

export function toSpotFilters(
  { isInSeason, ...filters }: MapFilters,
  monthNow: number,
): SpotFilters {
  return isInSeason ? { ...filters, month: monthNow } : filters;
}

export function countFilters(filters: MapFilters): number {
  return activeFilters(toSpotFilters(filters, currentMonth())).length;
}

/** Leaves on those that the spot passes. */
export function clearFiltersHiding(spot: FilterableSpot, from: Viewpoint): void {
  const chosen = useMapFilters.getState();
  for (const name of Object.keys(NO_FILTERS) as (keyof MapFilters)[]) {
    const alone = toSpotFilters({ ...NO_FILTERS, [name]: chosen[name] }, currentMonth());
    if (!passesFilters(spot, alone, from)) setFilters({ [name]: NO_FILTERS[name] });
  }
}
