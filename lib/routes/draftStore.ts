import type { SavedRoute, Stop, StopSpot } from "@/core/api/routes";
import { createStoredState } from "../storage/storedState";
import { EMPTY_DRAFT, UNPLANNED, type RouteDraft } from "./routeDraft";
import { storedDraftSchema } from "./storedRoutes";

export const useDraft = createStoredState({
  name: "routeDraft",
  scope: "signIn",
  schema: storedDraftSchema,
  initial: EMPTY_DRAFT,
});

const CLEARED = { ...UNPLANNED, optimisation: null, suggestion: null, detour: null };

/** `change` must be pure: it is run again on the draft as another tab has left it. */
export function reviseDraft(change: (draft: RouteDraft) => Partial<RouteDraft>): void {
  useDraft.setState((draft) => ({ ...change(draft), edition: draft.edition + 1 }));
}

/** Changes what the line and totals depend on, and so clears them. */
export function editDraft(
  changes: Partial<Pick<RouteDraft, "mode" | "roundTrip" | "startFromHere" | "start">>,
): void {
  reviseDraft(() => ({ ...changes, ...CLEARED }));
}

/** Like `editDraft`. Taking out the last stop ends the route. */
export function editStops(change: (stops: Stop[]) => Stop[]): void {
  reviseDraft((draft) => {
    const stops = change(draft.stops);
    return stops.length > 0
      ? { stops, ...CLEARED, leftOut: null }
      : { ...EMPTY_DRAFT, mode: draft.mode };
  });
}

/** Begins a new route, in the mode last used. */
export function restartDraft(spots: StopSpot[] = [], leftOut: RouteDraft["leftOut"] = null): void {
  const stops = spots.map((spot) => ({ spotId: spot.id, spot }));
  reviseDraft(({ mode }) => ({ ...EMPTY_DRAFT, stops, mode, leftOut }));
}

export function removeStop(spotId: string): void {
  editStops((stops) => stops.filter((stop) => stop.spotId !== spotId));
}

export function noteDraftSaved(route: SavedRoute): void {
  const { stops, legs, distanceM, durationS, createdAt, ...saved } = route;
  useDraft.setState({ saved });
}

export function loadSavedRoute(route: SavedRoute): void {
  const { stops, legs, distanceM, durationS, mode, roundTrip, startFromHere } = route;
  const plan = { stops, legs, distanceM, durationS };
  reviseDraft(() => ({ ...EMPTY_DRAFT, ...plan, mode, roundTrip, startFromHere }));
  noteDraftSaved(route);
}
