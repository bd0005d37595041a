import type { Db } from "../../db/database";
import { crowdChartOf, type CrowdChart } from "./crowdChart";
import { rangeScans, type RangeScans } from "./rangeScans";
import { squareCounter, type CountSquares } from "./squareCounts";

/** The prepared reads from which the map and Nearby are made. */
export interface MapIndex extends RangeScans {
  crowdChart: CrowdChart;
  countSquares: CountSquares;
}

export function openMapIndex(db: Db): MapIndex {
  const crowdChart = crowdChartOf(db);
  return { crowdChart, countSquares: squareCounter(db, crowdChart), ...rangeScans(db) };
}
