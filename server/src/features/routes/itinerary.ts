import type { Plan } from "@/core/api/plans";
import {
  availableSpots,
  MIN_STOPS,
  type Itinerary,
  type ItineraryRequest,
} from "@/core/api/routes";
import type { Context } from "../../context";
import { planRoute } from "../../routing/planRoute";
import { recallStopSpots } from "./stopSpots";

/** An unavailable stop keeps its place in the list, and has no part in anything else. */
export async function planItinerary(
  context: Context,
  viewerId: string | null,
  { stopSpotIds, ...options }: ItineraryRequest,
): Promise<Itinerary & Pick<Plan, "givenOrderDurationS">> {
  const found = await recallStopSpots(context, viewerId, stopSpotIds);
  const stops = stopSpotIds.map((spotId) => ({
    spotId,
    spot: found.get(spotId) ?? null,
  }));
  const spots = availableSpots(stops);
  if (spots.length < MIN_STOPS) return { stops, legs: [], distanceM: null, durationS: null };

  const request = { ...options, stops: spots, steps: true };
  const { order, ...plan } = planRoute(context.regionStore.regions(), request);
  const visits = order.map((index) => ({ spotId: spots[index].id, spot: spots[index] }));
  let visited = 0;
  return { ...plan, stops: stops.map((stop) => (stop.spot ? visits[visited++] : stop)) };
}
