import type { Bbox } from "@/core/geo";
import {
  bboxOfTile,
  isWithinAny,
  namesDownTo,
  tileName,
  tileNamed,
  type TileAddress,
} from "@/core/tiles";

/** A known patch that is so many zooms smaller than a tile of the view is too small to see. */
const DEPTH = 7;

/** Boxes that cover all of `tiles` that lies in none of the `known` ones, and do not overlap. */
export function unknownParts(tiles: TileAddress[], known: string[]): Bbox[] {
  const whole = new Set(known);
  const partly = new Set(known.map(tileNamed).flatMap(namesDownTo));
  const search = (tile: TileAddress, depth: number): Bbox[] => {
    if (isWithinAny(whole, tile)) return [];
    if (depth === DEPTH || !partly.has(tileName(tile))) return [bboxOfTile(tile)];
    return [0, 1, 2, 3].flatMap((quarter) =>
      search(
        { z: tile.z + 1, x: 2 * tile.x + (quarter & 1), y: 2 * tile.y + (quarter >> 1) },
        depth + 1,
      ),
    );
  };
  return tiles.flatMap((tile) => search(tile, 0));
}
