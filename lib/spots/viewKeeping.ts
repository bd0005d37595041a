import { isWithinAny, tileNamed } from "@/core/tiles";
import { isTileFresh, noteBrowsed } from "./browsedTiles";
import { spotStore } from "./knownSpots";
import { spotCountOf, SPOTS_PER_VIEW } from "./squareChoice";
import { syncTiles } from "./squareSync";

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
