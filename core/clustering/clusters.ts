import { MAX_MAP_SPOTS, MAX_ZOOM, type Cluster } from "../api/map";
import { worldSpan } from "../boxes";
import type { Bbox } from "../geo";
import { fromWorld, GRID_SIZE } from "../mercator";
import { gather, OVERLAP_POINTS, SQUARE_POINTS, WORLD_POINTS, type SpotSum } from "./spotSums";

/** A screen of 2560 by 1440 points. A larger box is read by larger squares. */
export const MAX_SQUARES = 1000;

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

function toCluster({ count, sumX, sumY, bounds }: SpotSum, zoom: number): Cluster {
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

/** The level of the squares that a zoom gathers spots by. */
export function levelAt(zoom: number): number {
  return zoom + Math.log2(WORLD_POINTS / SQUARE_POINTS);
}

/**
 * A view's markers, as those of `parts` that stand alone, and its clusters. It gathers by ever
 * larger squares until they are within an answer's limits.
 */
export function clusterSums(
  parts: SpotSum[],
  level: number,
  view: Bbox,
  zoom: number,
): { lone: SpotSum[]; clusters: Cluster[] } {
  const sums = gather(parts, level, view);
  const lone = sums.filter(({ count }) => count === 1);
  if (lone.length > MAX_MAP_SPOTS || sums.length > MAX_SQUARES)
    return clusterSums(parts, level - 1, view, zoom);
  return {
    lone,
    clusters: sums.filter(({ count }) => count > 1).map((sum) => toCluster(sum, zoom)),
  };
}
