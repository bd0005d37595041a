import { SQUARE_ZOOM } from "@/core/api/squares";
import { leastDistanceM } from "@/core/boxes";
import { bboxAround, type Bbox, type LatLng } from "@/core/geo";
import { bboxOfTile, finestTilesOver, isWithinAny, tileName, tileNamed } from "@/core/tiles";
import { isTileFresh, noteBrowsed } from "./browsedTiles";
import { spotStore } from "./knownSpots";
import { spotCountOf, syncTiles } from "./squareSync";

/** Of a view that holds more, only the middle is kept. */
const SPOTS_PER_VIEW = 1000;
const TILES_PER_VIEW = 25;
/** So near the middle of a view, squares are taken singly, in case its wider tiles are too full. */
const CLOSE_BY_M = 300;

/** The names of the tiles to keep for a view, from its middle outwards. */
export function tilesToKeep(centre: LatLng, bbox?: Bbox): string[] {
  const nearestFirst = (box: Bbox): string[] =>
    finestTilesOver(box, SQUARE_ZOOM, TILES_PER_VIEW)
      .map((tile) => ({ tile, awayM: leastDistanceM(centre, bboxOfTile(tile)) }))
      .sort((a, b) => a.awayM - b.awayM)
      .map(({ tile }) => tileName(tile));
  const close = nearestFirst(bboxAround(centre, CLOSE_BY_M));
  return bbox ? [...new Set([...close, ...nearestFirst(bbox)])] : close;
}

/** Unless `rechecks`, it asks only about the tiles that no view has just covered. */
export async function keepView(tiles: string[], rechecks: boolean): Promise<void> {
  const fresh = new Set(rechecks ? [] : tiles.filter(isTileFresh));
  const wanted = tiles.filter((name) => !fresh.has(name));
  const held = spotStore()
    .squareCounts()
    .filter(({ name }) => isWithinAny(fresh, tileNamed(name)));
  spotStore().noteUsed(held.map(({ name }) => name));
  const room = SPOTS_PER_VIEW - spotCountOf(held);
  if (wanted.length === 0 || room <= 0) return;
  const askedAtMs = Date.now();
  const synced = await syncTiles(wanted, room);
  if (synced) noteBrowsed(synced.tiles, askedAtMs);
}
