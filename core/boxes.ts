import {
  distanceM,
  EARTH_RADIUS_M,
  RADIANS_PER_DEGREE,
  wrapLng,
  type Bbox,
  type LatLng,
} from "./geo";
import { toWorld } from "./mercator";

// A `box` may cross the antimeridian. `bounds` never do.

/** Covers rounding in a great-circle distance, which is worst near the far side of the earth. */
const DISTANCE_SLACK_M = 0.5;

export function boxTouches([west, south, east, north]: Bbox, bounds: Bbox): boolean {
  if (bounds[3] < south || bounds[1] > north) return false;
  return west <= east
    ? bounds[2] >= west && bounds[0] <= east
    : bounds[2] >= west || bounds[0] <= east;
}

export function boxHolds([west, south, east, north]: Bbox, bounds: Bbox): boolean {
  if (bounds[1] < south || bounds[3] > north) return false;
  return west <= east
    ? bounds[0] >= west && bounds[2] <= east
    : bounds[0] >= west || bounds[2] <= east;
}

export function joinBounds(a: Bbox, b: Bbox): Bbox {
  return [Math.min(a[0], b[0]), Math.min(a[1], b[1]), Math.max(a[2], b[2]), Math.max(a[3], b[3])];
}

/** No point of the bounds is nearer than this. */
export function leastDistanceM(origin: LatLng, [west, south, east, north]: Bbox): number {
  const cosGap = (lng: number): number => Math.cos((lng - origin.lng) * RADIANS_PER_DEGREE);
  const nearerSide = cosGap(west) > cosGap(east) ? west : east;
  const lng = origin.lng >= west && origin.lng <= east ? origin.lng : nearerSide;
  // A meridian passes closest not at the origin's own latitude, but towards the pole.
  const originLat = origin.lat * RADIANS_PER_DEGREE;
  const closestLat =
    Math.atan2(Math.sin(originLat), Math.cos(originLat) * cosGap(lng)) / RADIANS_PER_DEGREE;
  const to = (lat: number): number => distanceM(origin, { lat, lng });
  const least =
    closestLat >= south && closestLat <= north ? to(closestLat) : Math.min(to(south), to(north));
  return least - DISTANCE_SLACK_M;
}

/** No point of the bounds is farther than this. */
export function greatestDistanceM(origin: LatLng, bounds: Bbox): number {
  const antipode = { lat: -origin.lat, lng: wrapLng(origin.lng + 180) };
  return Math.PI * EARTH_RADIUS_M - leastDistanceM(antipode, bounds);
}

/** A box's size on the map, as fractions of the world's width. */
export function worldSpan([west, south, east, north]: Bbox): { width: number; height: number } {
  const northWest = toWorld({ lat: north, lng: west });
  const southEast = toWorld({ lat: south, lng: east });
  return {
    width: southEast.x - northWest.x + (west > east ? 1 : 0),
    height: southEast.y - northWest.y,
  };
}
