import type { Db } from "../../db/database";
import { rangeScans, type RangeScans } from "./rangeScans";
import { squareCounter, type CountSquares } from "./squareCounts";
import { cacheTalliedSquares, type TalliedSquaresCache } from "./talliedSquaresCache";

/** The prepared reads from which the map and Nearby are made. */
export interface MapIndex extends RangeScans {
  talliedSquares: TalliedSquaresCache;
  countSquares: CountSquares;
}

export function openMapIndex(db: Db): MapIndex {
  const talliedSquares = cacheTalliedSquares(db);
  return { talliedSquares, countSquares: squareCounter(db, talliedSquares), ...rangeScans(db) };
}
