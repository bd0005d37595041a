import {
  MAX_TILES_PER_CALL,
  SQUARE_PAGE_SIZE,
  SQUARE_ZOOM,
  type SurveyedSquare,
} from "@/core/api/squares";
import { leastDistanceM } from "@/core/boxes";
import { bboxAround, type Bbox, type LatLng } from "@/core/geo";
import { bboxOfTile, finestTilesOver, tileName } from "@/core/tiles";

/** Of a view that holds more, only the middle is kept. */
export const SPOTS_PER_VIEW = 1000;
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

export function spotCountOf(squares: { count: number }[]): number {
  return squares.reduce((sum, { count }) => sum + count, 0);
}

/** Runs of squares that each fill at most a page, but for one that is fuller by itself. */
export function inBatches(squares: SurveyedSquare[]): SurveyedSquare[][] {
  const batches: SurveyedSquare[][] = [];
  for (const square of squares) {
    const last = batches.at(-1);
    const hasRoom =
      last &&
      last.length < MAX_TILES_PER_CALL &&
      spotCountOf(last) + square.count <= SQUARE_PAGE_SIZE;
    if (hasRoom) last.push(square);
    else batches.push([square]);
  }
  return batches;
}
