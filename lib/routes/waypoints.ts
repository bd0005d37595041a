import type { Leg } from "@/core/api/plans";
import { availableSpots, MIN_STOPS, type Itinerary, type StopSpot } from "@/core/api/routes";
import type { LatLng } from "@/core/geo";
import { t } from "@/core/i18n";
import { spotTitle } from "@/core/snacks";
import type { RouteDraft } from "./routeDraft";

/** A place that the route calls at: an available stop, or the start again on a round trip. */
export interface Waypoint {
  /** The spot's id, or `RETURN_KEY`. */
  key: string;
  position: LatLng;
  stop?: { number: number; spot: StopSpot };
  /** The leg that leads here, once it is worked out. The starting point has none. */
  leg?: Leg;
}

export const RETURN_KEY = "return";

export function canBeTravelled({ stops }: Itinerary): boolean {
  return availableSpots(stops).length >= MIN_STOPS;
}

export function awaitsPlan(route: Itinerary): boolean {
  return canBeTravelled(route) && route.legs.length === 0;
}

/** Whether the route starts from here, but has only the way between its stops, as it is saved. */
export function leavesOutStart({ startFromHere, stops, legs }: RouteDraft): boolean {
  return startFromHere && legs.length === availableSpots(stops).length - 1;
}

export function waypointsOf(draft: RouteDraft): Waypoint[] {
  const { stops, startFromHere, start, roundTrip, legs } = draft;
  const waypoints = availableSpots(stops).map((spot, index): Waypoint => ({
    key: spot.id,
    position: spot,
    stop: { number: index + 1, spot },
  }));
  const home = startFromHere ? start : waypoints.at(0)?.position;
  if (roundTrip && home && canBeTravelled(draft))
    waypoints.push({ key: RETURN_KEY, position: home });
  const firstLeg = start && !leavesOutStart(draft) ? 0 : -1;
  return waypoints.map((waypoint, index) => ({ ...waypoint, leg: legs[firstLeg + index] }));
}

/** "stop 2, Plum" or "the start". */
export function waypointName({ stop }: Waypoint): string {
  return stop
    ? t("stop {number}, {spot}", { number: stop.number, spot: spotTitle(stop.spot) })
    : t("the start");
}

/** Progress is kept by key, so that removing or reordering stops on the way skips none. */
export function tripProgress(draft: RouteDraft): { current?: Waypoint; next?: Waypoint } {
  const waypoints = waypointsOf(draft);
  return {
    current: waypoints.find(({ key }) => key === draft.handedOver.at(-1)),
    next: waypoints.find(({ key }) => !draft.handedOver.includes(key)),
  };
}
