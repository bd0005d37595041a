import { worldSpan } from "@/core/boxes";
import type { Bbox } from "@/core/geo";
import { fromWorld, sideAt } from "@/core/mercator";
import { mortonKey, positionColumns } from "../../db/spotGrid";

/** A square of the Web Mercator grid. The world is 2^level of them wide, counted from the north-west. */
export interface Square {
  level: number;
  column: number;
  row: number;
  /** The key in the middle of its range. The lowest set bit is half the range, so it tells the size too. */
  id: number;
}

/** The `cell` keys from `first` up to but not including `end`. */
export type KeyRange = [first: number, end: number];

/** Only squares of these levels are ever tallied. */
const TOP_LEVEL = 2;
export const BOTTOM_LEVEL = 22;

/** Half the number of keys in a square. */
export function halfRangeAt(level: number): number {
  return (sideAt(level) * sideAt(level)) / 2;
}

/** Of each level from the top one, largest first. */
export function halfRangesDownTo(level: number): number[] {
  return Array.from({ length: level - TOP_LEVEL + 1 }, (_, depth) =>
    halfRangeAt(TOP_LEVEL + depth),
  );
}

export function squareAt(level: number, column: number, row: number): Square {
  return { level, column, row, id: (2 * mortonKey(column, row) + 1) * halfRangeAt(level) };
}

export function keyRange({ level, id }: Square): KeyRange {
  return [id - halfRangeAt(level), id + halfRangeAt(level)];
}

export function quartersOf({ level, column, row }: Square): Square[] {
  return [0, 1, 2, 3].map((quarter) =>
    squareAt(level + 1, 2 * column + (quarter & 1), 2 * row + (quarter >> 1)),
  );
}

export const TOP_SQUARES = quartersOf(squareAt(0, 0, 0)).flatMap(quartersOf);

// Rounding in the projection can put a spot this far beyond its square.
const EDGE_SLACK_DEGREES = 1e-9;

/** Holds every spot of the square. The first and last rows reach to the poles. */
export function boundsOf({ level, column, row }: Square): Bbox {
  const across = 1 << level;
  const northWest = fromWorld({ x: column / across, y: row / across });
  const southEast = fromWorld({ x: (column + 1) / across, y: (row + 1) / across });
  return [
    Math.max(-180, northWest.lng - EDGE_SLACK_DEGREES),
    row === across - 1 ? -90 : southEast.lat - EDGE_SLACK_DEGREES,
    Math.min(180, southEast.lng + EDGE_SLACK_DEGREES),
    row === 0 ? 90 : northWest.lat + EDGE_SLACK_DEGREES,
  ];
}

/** The squares that a box touches, with `margin` more on every side. */
export function squaresOver(
  [west, south, east, north]: Bbox,
  level: number,
  margin: number,
): Square[] {
  const across = 1 << level;
  const indexOf = (step: number): number => Math.floor(step / sideAt(level));
  const northWest = positionColumns({ lat: north, lng: west });
  const southEast = positionColumns({ lat: south, lng: east });
  const firstColumn = indexOf(northWest.x) - margin;
  const lastColumn = indexOf(southEast.x) + margin + (west > east ? across : 0);
  const columnCount = Math.min(across, lastColumn - firstColumn + 1);
  const lastRow = Math.min(across - 1, indexOf(southEast.y) + margin);

  const squares: Square[] = [];
  for (let row = Math.max(0, indexOf(northWest.y) - margin); row <= lastRow; row++) {
    for (let step = 0; step < columnCount; step++) {
      squares.push(squareAt(level, (firstColumn + step + across) % across, row));
    }
  }
  return squares;
}

/** Goes by the box's size alone, so that panning never changes the level. */
export function finestLevelFor(box: Bbox, maxSquares: number): number {
  const { width, height } = worldSpan(box);
  const mostTouched = (level: number): number =>
    (Math.ceil(width * (1 << level)) + 1) * (Math.ceil(height * (1 << level)) + 1);
  let level = TOP_LEVEL;
  while (level < BOTTOM_LEVEL && mostTouched(level + 1) <= maxSquares) level++;
  return level;
}
