import type { LatLng } from "@/core/geo";
import { toGrid } from "@/core/mercator";

/** Puts a zero bit above each of 13 bits. */
function spread(bits: number): number {
  bits = (bits | (bits << 8)) & 0x00ff00ff;
  bits = (bits | (bits << 4)) & 0x0f0f0f0f;
  bits = (bits | (bits << 2)) & 0x33333333;
  return (bits | (bits << 1)) & 0x55555555;
}

/** Interleaves x (even bits) and y, so that each square of the grid is one range of keys. */
export function mortonKey(x: number, y: number): number {
  const low = spread(x & 0x1fff) | (spread(y & 0x1fff) << 1);
  const high = spread(x >> 13) | (spread(y >> 13) << 1);
  return high * 2 ** 26 + low;
}

/** Every column that holds a spot's position. */
export function positionColumns({
  lat,
  lng,
}: LatLng): LatLng & { x: number; y: number; cell: number } {
  const { x, y } = toGrid({ lat, lng });
  return { lat, lng, x, y, cell: mortonKey(x, y) };
}
