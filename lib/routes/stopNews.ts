import type { Itinerary, Stop, StopSpot } from "@/core/api/routes";
import { UNPLANNED } from "./routeDraft";

/** Gives a stop's spot as it is now known to be: null once it is out of sight. */
export type StopNews = (stop: Stop) => StopSpot | null;

/** A whole spot, or as much of one as a marker knows. */
type HeardSpot = Partial<StopSpot> & Pick<StopSpot, "id">;

export function newsOfSpots(spots: readonly HeardSpot[]): StopNews {
  const byId = new Map(spots.map((spot) => [spot.id, spot]));
  return ({ spotId, spot }) => {
    const told = Object.entries(byId.get(spotId) ?? {});
    return spot && { ...spot, ...Object.fromEntries(told.filter(([field]) => field in spot)) };
  };
}

export function newsOfStops(stops: Stop[]): StopNews {
  const byId = new Map(stops.map((stop) => [stop.spotId, stop]));
  return (stop) => (byId.get(stop.spotId) ?? stop).spot;
}

function placesOf(stops: Stop[]): string {
  return stops.map(({ spot }) => [spot?.lat, spot?.lng]).join();
}

/**
 * What the news changes in a route, or null. A line is true only of the positions that it was made
 * for, and would give a vanished spot away, so it goes when any of them does.
 */
export function changesFrom(news: StopNews, route: Itinerary): Partial<Itinerary> | null {
  const stops = route.stops.map((stop) => ({ ...stop, spot: news(stop) }));
  if (placesOf(stops) !== placesOf(route.stops)) return { stops, ...UNPLANNED };
  return JSON.stringify(stops) === JSON.stringify(route.stops) ? null : { stops };
}
