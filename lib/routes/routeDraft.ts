import type { Itinerary, ItineraryRequest, NewRoute, SavedRoute } from "@/core/api/routes";
import type { Suggestion, SuggestionRequest } from "@/core/api/suggestions";
import type { LatLng } from "@/core/geo";
import type { TravelMode } from "@/core/travelModes";
import type { Detour, GuidedTrip } from "./guidedTrip";

export type LoopWish = Omit<SuggestionRequest, "start" | "month">;

/** The route in the planner. Its legs and totals are always those of its present stops, or absent. */
export interface RouteDraft extends Itinerary {
  mode: TravelMode;
  roundTrip: boolean;
  startFromHere: boolean;
  /** Where the user stood then. Null until a saved route has been given its start. */
  start: LatLng | null;
  /** The saved route that it was opened from, as it is saved. */
  saved: Omit<SavedRoute, keyof Itinerary | "createdAt"> | null;
  /** What the last Optimise gained, until the next edit. */
  optimisation: { savedS: number; previousSpotIds: string[] } | null;
  /** What was asked for, and why these stops were chosen, until the next edit. */
  suggestion: { wish: LoopWish; seenRipeOn: Suggestion["seenRipeOn"] } | null;
  /** The spots of a collection that had no room, with the first few by name, until the stops change. */
  leftOut: { count: number; titles: string[] } | null;
  /** On a trip that goes stop by stop: the keys of the waypoints handed to navigation so far. */
  handedOver: string[];
  guided: GuidedTrip | null;
  /** Goes whenever the legs do. */
  detour: Detour | null;
  /** Goes up with every change, so that an answer for an earlier route is known and dropped. */
  edition: number;
}

export const UNPLANNED: Omit<Itinerary, "stops"> = { legs: [], distanceM: null, durationS: null };

export const EMPTY_DRAFT: RouteDraft = {
  ...UNPLANNED,
  stops: [],
  mode: "walk",
  roundTrip: false,
  startFromHere: false,
  start: null,
  saved: null,
  optimisation: null,
  suggestion: null,
  leftOut: null,
  handedOver: [],
  guided: null,
  detour: null,
  edition: 0,
};

export function itineraryRequestOf({
  mode,
  roundTrip,
  startFromHere,
  start,
  stops,
}: RouteDraft): ItineraryRequest {
  return {
    mode,
    // There is no way back to a start that is not known yet.
    roundTrip: roundTrip && (start !== null || !startFromHere),
    start: start ?? undefined,
    stopSpotIds: stops.map(({ spotId }) => spotId),
  };
}

/** What a saved route keeps of a draft. An unavailable stop can stay in one, but not enter it. */
export function savableFields({
  mode,
  roundTrip,
  startFromHere,
  stops,
  saved,
}: RouteDraft): Omit<NewRoute, "name"> {
  const kept = stops.filter(({ spot, spotId }) => spot ?? saved?.stopSpotIds.includes(spotId));
  return { mode, roundTrip, startFromHere, stopSpotIds: kept.map(({ spotId }) => spotId) };
}

export function isPartway({ handedOver, guided }: RouteDraft): boolean {
  return handedOver.length > 0 || guided !== null;
}

export function hasUnsavedChanges(draft: RouteDraft): boolean {
  const { saved } = draft;
  const { mode, roundTrip, startFromHere, stopSpotIds } = savableFields(draft);
  if (stopSpotIds.length === 0) return false;
  return (
    mode !== saved?.mode ||
    roundTrip !== saved.roundTrip ||
    startFromHere !== saved.startFromHere ||
    stopSpotIds.join() !== saved.stopSpotIds.join()
  );
}
