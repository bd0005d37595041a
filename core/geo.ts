/** WGS 84 degrees: `lat` within ±90, `lng` within ±180. */
export interface LatLng {
  lat: number;
  lng: number;
}

/** Degrees, edges included. A box whose west is greater than its east crosses the antimeridian. */
export type Bbox = [west: number, south: number, east: number, north: number];

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Great-circle distance. */
export function distanceM(from: LatLng, to: LatLng): number {
  const sinHalfLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const sinHalfLng = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const cosLats = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = sinHalfLat ** 2 + cosLats * sinHalfLng ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Brings any longitude within ±180. */
export function wrapLng(lng: number): number {
  return Math.abs(lng) <= 180 ? lng : ((((lng + 180) % 360) + 360) % 360) - 180;
}

export function bboxContains([west, south, east, north]: Bbox, { lat, lng }: LatLng): boolean {
  if (lat < south || lat > north) return false;
  return west <= east ? lng >= west && lng <= east : lng >= west || lng <= east;
}

/** The smallest box that holds every point within `radiusM` of `centre`. */
export function bboxAround(centre: LatLng, radiusM: number): Bbox {
  const arc = radiusM / EARTH_RADIUS_M;
  const south = centre.lat - arc / RADIANS_PER_DEGREE;
  const north = centre.lat + arc / RADIANS_PER_DEGREE;
  if (south <= -90 || north >= 90) return [-180, Math.max(south, -90), 180, Math.min(north, 90)];
  const halfWidth =
    Math.asin(Math.sin(arc) / Math.cos(centre.lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
  return [wrapLng(centre.lng - halfWidth), south, wrapLng(centre.lng + halfWidth), north];
}

/** The point so many metres north and east. Meant for short hops away from the poles. */
export function offsetBy(origin: LatLng, northM: number, eastM: number): LatLng {
  const metresPerDegree = EARTH_RADIUS_M * RADIANS_PER_DEGREE;
  const cosLat = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return {
    lat: origin.lat + northM / metresPerDegree,
    lng: wrapLng(origin.lng + eastM / (metresPerDegree * cosLat)),
  };
}

/** "48.30010, 14.29400": latitude first, to about a metre. */
export function formatCoordinates({ lat, lng }: LatLng): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
