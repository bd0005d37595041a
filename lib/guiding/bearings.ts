import { EARTH_RADIUS_M, RADIANS_PER_DEGREE, wrapLng, type LatLng } from "@/core/geo";

const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** The reverse of `offsetBy`. */
export function offsetOf(origin: LatLng, { lat, lng }: LatLng): { northM: number; eastM: number } {
  const cosLat = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return {
    northM: (lat - origin.lat) * METRES_PER_DEGREE,
    eastM: wrapLng(lng - origin.lng) * METRES_PER_DEGREE * cosLat,
  };
}

/** Degrees clockwise from north, within ±180. */
export function bearingOf(from: LatLng, to: LatLng): number {
  const { northM, eastM } = offsetOf(from, to);
  return Math.atan2(eastM, northM) / RADIANS_PER_DEGREE;
}
