import { RADIANS_PER_DEGREE, type LatLng } from "./geo";

/** Web Mercator as fractions of the world: x runs east and y south, each from 0 to 1. */
export interface WorldPoint {
  x: number;
  y: number;
}

/** Latitudes beyond ±85.05° land on the map's edge. */
export function toWorld({ lat, lng }: LatLng): WorldPoint {
  const sinLat = Math.sin(lat * RADIANS_PER_DEGREE);
  const y = 0.5 - Math.atanh(sinLat) / (2 * Math.PI);
  return { x: (lng + 180) / 360, y: Math.min(1, Math.max(0, y)) };
}

export function fromWorld({ x, y }: WorldPoint): LatLng {
  return {
    lat: Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) / RADIANS_PER_DEGREE,
    lng: x * 360 - 180,
  };
}
