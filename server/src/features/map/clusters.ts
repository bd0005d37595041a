import { MAX_ZOOM, type Cluster } from "@/core/api/map";
import type { Bbox } from "@/core/geo";
import { fromWorld } from "@/core/mercator";
import { GRID_SIZE } from "../../db/spotGrid";
import { worldSpan } from "./boxes";
import { OVERLAP_POINTS, WORLD_POINTS, type Bunch } from "./bunches";

/** An opened cluster is at most this wide, which fits the smallest phone. */
const OPENED_POINTS = 280;

/** Six decimals are about 10 cm, and halve the answer. */
const STEPS_PER_DEGREE = 1e6;

function roundedDown(degrees: number): number {
  return Math.min(degrees, Math.floor(degrees * STEPS_PER_DEGREE) / STEPS_PER_DEGREE);
}

function expansionZoom(bounds: Bbox, zoom: number): number | null {
  const { width, height } = worldSpan(bounds);
  const pointsAtZoom0 = Math.max(width, height) * WORLD_POINTS;
  const diagonalAtMaxZoom = Math.hypot(width, height) * WORLD_POINTS * 2 ** MAX_ZOOM;
  if (zoom === MAX_ZOOM || diagonalAtMaxZoom < OVERLAP_POINTS) return null;
  const fittingZoom = Math.floor(Math.log2(OPENED_POINTS / pointsAtZoom0));
  return Math.min(MAX_ZOOM, Math.max(zoom + 1, fittingZoom));
}

export function toCluster({ count, sumX, sumY, bounds }: Bunch, zoom: number): Cluster {
  const [west, south, east, north] = bounds;
  const centre = fromWorld({ x: sumX / count / GRID_SIZE, y: sumY / count / GRID_SIZE });
  return {
    // The grid is coarser than a position, so a pile on one point would stray from it.
    lat: Math.min(north, Math.max(south, roundedDown(centre.lat))),
    lng: Math.min(east, Math.max(west, roundedDown(centre.lng))),
    count,
    bounds: [roundedDown(west), roundedDown(south), -roundedDown(-east), -roundedDown(-north)],
    expansionZoom: expansionZoom(bounds, zoom),
  };
}
