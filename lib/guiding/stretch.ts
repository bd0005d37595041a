import type { Leg } from "@/core/api/plans";
import type { Arrival, GuidedTrip } from "../routes/guidedTrip";
import type { RouteDraft } from "../routes/routeDraft";
import { waypointsOf, type Waypoint } from "../routes/waypoints";

/** The part of a guided trip that is in hand. */
export interface Stretch {
  goal: Waypoint;
  /** From the last waypoint that was reached. None while the way is not known. */
  legs: Leg[];
  /** What was gone towards the goal before these legs were planned. */
  earlierM: number;
  arrival: Arrival | undefined;
  later: Waypoint[];
}

export function arrivalAt({ arrivals }: GuidedTrip, key: string | undefined): Arrival | undefined {
  return arrivals.find((arrival) => arrival.key === key);
}

export function legsOf(waypoints: Waypoint[]): Leg[] {
  return waypoints.flatMap(({ leg }) => leg ?? []);
}

export function totalOf(legs: Leg[], figure: "distanceM" | "durationS"): number {
  return legs.reduce((sum, leg) => sum + leg[figure], 0);
}

/** Null once the trip is over. */
export function stretchOf(draft: RouteDraft, trip: GuidedTrip): Stretch | null {
  const waypoints = waypointsOf(draft);
  const [goal, ...later] = waypoints.filter(({ key }) => !trip.passed.includes(key));
  if (!goal || trip.status === "ended") return null;
  const stretch = { goal, later, arrival: arrivalAt(trip, goal.key) };
  const { detour } = draft;
  const way: Waypoint[] = [];
  for (const waypoint of waypoints.slice(0, waypoints.indexOf(goal) + 1).reverse()) {
    if (waypoint !== goal && arrivalAt(trip, waypoint.key)) break;
    if (waypoint.key === detour?.key)
      return { ...stretch, legs: [detour.leg, ...legsOf(way)], earlierM: detour.afterM };
    way.unshift(waypoint);
  }
  return { ...stretch, legs: legsOf(way), earlierM: 0 };
}

/** To the end of the trip, for someone who is `leftM` from the goal. */
export function restOf(
  { legs, later }: Stretch,
  leftM: number,
): Pick<Leg, "distanceM" | "durationS"> {
  const laterLegs = legsOf(later);
  const paced = legs.length > 0 ? legs : laterLegs;
  const secondsPerM = totalOf(paced, "durationS") / Math.max(1, totalOf(paced, "distanceM"));
  return {
    distanceM: leftM + totalOf(laterLegs, "distanceM"),
    durationS: leftM * secondsPerM + totalOf(laterLegs, "durationS"),
  };
}

/** The planned legs as far as the last waypoint that was reached. */
export function legsGone(draft: RouteDraft, trip: GuidedTrip): Leg[] {
  const waypoints = waypointsOf(draft);
  const last = waypoints.map(({ key }) => Boolean(arrivalAt(trip, key))).lastIndexOf(true);
  return legsOf(waypoints.slice(0, last + 1));
}
