import { z } from "zod";
import type { SavedRoute, StopSpot } from "@/core/api/routes";
import { createStoredState } from "../storage/storedState";
import { EMPTY_DRAFT, UNPLANNED, type RouteDraft } from "./routeDraft";

interface DraftState extends RouteDraft {
  /** Goes up with every change, so that an answer for an earlier route is known and dropped. */
  edition: number;
}

export const useDraft = createStoredState({
  name: "routeDraft",
  scope: "signIn",
  schema: z.custom<DraftState>(),
  initial: { ...EMPTY_DRAFT, edition: 0 },
});

export function reviseDraft(changes: Partial<RouteDraft>): void {
  useDraft.setState(({ edition }) => ({ ...changes, edition: edition + 1 }));
}

/** Changes what the line and totals depend on, and so clears them. */
export function editDraft(
  changes: Partial<Pick<RouteDraft, "stops" | "mode" | "roundTrip" | "start">>,
): void {
  reviseDraft({ ...changes, ...UNPLANNED, optimisation: null });
}

/** Begins a new route, in the mode last used. */
export function restartDraft(spots: StopSpot[] = []): void {
  const stops = spots.map((spot) => ({ spotId: spot.id, spot }));
  reviseDraft({ ...EMPTY_DRAFT, stops, mode: useDraft.getState().mode });
}

export function removeStop(spotId: string): void {
  const stops = useDraft.getState().stops.filter((stop) => stop.spotId !== spotId);
  if (stops.length === 0) restartDraft();
  else editDraft({ stops });
}

export function noteDraftSaved({
  id,
  name,
  mode,
  roundTrip,
  startFromHere,
  stopSpotIds,
}: SavedRoute): void {
  useDraft.setState({ saved: { id, name, mode, roundTrip, startFromHere, stopSpotIds } });
}

export function loadSavedRoute(route: SavedRoute): void {
  const { stops, legs, distanceM, durationS, mode, roundTrip } = route;
  reviseDraft({ ...EMPTY_DRAFT, stops, legs, distanceM, durationS, mode, roundTrip });
  noteDraftSaved(route);
}
