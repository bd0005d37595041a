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

/** Bits in each axis of the grid that spots are counted on. A key of twice as many is exact in a number. */
export const GRID_BITS = 26;
export const GRID_SIZE = 2 ** GRID_BITS;

/** In whole steps of the grid. */
export function toGrid(position: LatLng): { x: number; y: number } {
  const { x, y } = toWorld(position);
  const stepOf = (share: number): number => Math.min(GRID_SIZE - 1, Math.floor(share * GRID_SIZE));
  return { x: stepOf(x), y: stepOf(y) };
}

/** The side of a square, in steps of the grid, when the world is 2^level of them wide. */
export function sideAt(level: number): number {
  return 1 << (GRID_BITS - level);
}
