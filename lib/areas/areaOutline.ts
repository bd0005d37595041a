import { bboxAround, distanceM, wrapLng, type Bbox, type LatLng } from "@/core/geo";
import { MAX_TILE_ZOOM, tileName, tilesOver } from "@/core/tiles";
import { MAX_AREA_TILES } from "./areaLimits";

/** Room for a wrong turn, on both sides of a route. */
const CORRIDOR_M = 500;

/** Null if it is too large to keep, as for `tilesAlong`. */
export function tilesOfView(bbox: Bbox): string[] | null {
  return tilesOver(bbox, MAX_TILE_ZOOM, MAX_AREA_TILES)?.map(tileName) ?? null;
}

export function tilesAlong(line: readonly LatLng[]): string[] | null {
  const names = new Set<string>();
  for (const [place, to] of line.entries()) {
    const from = line[place - 1] ?? to;
    const steps = Math.max(1, Math.ceil(distanceM(from, to) / (CORRIDOR_M / 2)));
    for (let step = 1; step <= steps; step++) {
      const lat = from.lat + ((to.lat - from.lat) * step) / steps;
      const lng = wrapLng(from.lng + (wrapLng(to.lng - from.lng) * step) / steps);
      const around = tilesOfView(bboxAround({ lat, lng }, CORRIDOR_M));
      around?.forEach((name) => names.add(name));
      if (!around || names.size > MAX_AREA_TILES) return null;
    }
  }
  return [...names];
}
