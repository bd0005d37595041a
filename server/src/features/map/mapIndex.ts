import type { Db } from "../../db/database";
import { areaCoverer, type CoverArea } from "./areaCover";
import { rangeScans, type RangeScans } from "./rangeScans";
import { squareCounter, type CountSquares } from "./squareCounts";

/** The prepared reads from which the map and Nearby are made. */
export interface MapIndex extends RangeScans {
  countSquares: CountSquares;
  coverArea: CoverArea;
}

export function openMapIndex(db: Db): MapIndex {
  return { countSquares: squareCounter(db), coverArea: areaCoverer(db), ...rangeScans(db) };
}
