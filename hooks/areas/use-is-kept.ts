import type { Bbox } from "@/core/geo";
import { tilesOfView } from "@/lib/areas/areaOutline";
import { useAreaCopies, useKeptAreas } from "@/lib/spots/keptAreas";

/** The names of the tiles of every area that is on the device whole. */
export function useKeptTiles(): ReadonlySet<string> {
  const areas = useKeptAreas((state) => state.areas);
  const copies = useAreaCopies((state) => state.copies);
  return new Set(areas.flatMap(({ id, tiles }) => (copies[id] ? tiles : [])));
}

/** Whether the device has every spot of a box, so that nobody need wait there for a weak signal. */
export function useIsKept(bbox: Bbox | undefined): boolean {
  const kept = useKeptTiles();
  return Boolean(bbox && kept.size > 0 && tilesOfView(bbox)?.every((name) => kept.has(name)));
}
