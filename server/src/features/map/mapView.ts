import { MAX_MAP_SPOTS, MAX_ZOOM, type Cluster, type MapAnswer } from "@/core/api/map";
import { bboxContains, type Bbox, type LatLng } from "@/core/geo";
import { fromWorld } from "@/core/mercator";
import { GRID_SIZE, mortonKey, positionColumns } from "../../db/spotGrid";
import { worldSpan } from "./boxes";
import {
  gather,
  MARGIN_SQUARES,
  OVERLAP_POINTS,
  SQUARE_POINTS,
  totalCount,
  type Bunch,
} from "./bunches";
import type { MapIndex } from "./mapIndex";
import type { SpotSearch } from "./spotSearch";
import { finestLevelFor, keyRange, squaresOver, type KeyRange } from "./squares";

const WORLD_POINTS = 256;
const LEVELS_BELOW_ZOOM = Math.log2(WORLD_POINTS / SQUARE_POINTS);

/** A screen of 2560 by 1440 points. A larger box is read by larger squares. */
const MAX_SQUARES = 1000;

/** A box too large for its zoom still gets that zoom's detail when it holds no more than this. */
const FEW_SPOTS = 3000;

/** An opened cluster is at most this wide, which fits the smallest phone. */
const OPENED_POINTS = 280;

function bunchOfOne({ lat, lng }: LatLng): Bunch {
  const { x, y } = positionColumns({ lat, lng });
  return { count: 1, sumX: x, sumY: y, bounds: [lng, lat, lng, lat] };
}

/** The sums of one spot are its position, and so give its key. */
function rangeOfOne({ sumX, sumY }: Bunch): KeyRange {
  const key = mortonKey(sumX, sumY);
  return [key, key + 1];
}

function expansionZoom(bounds: Bbox, zoom: number): number | null {
  const { width, height } = worldSpan(bounds);
  const pointsAtZoom0 = Math.max(width, height) * WORLD_POINTS;
  const diagonalAtMaxZoom = Math.hypot(width, height) * WORLD_POINTS * 2 ** MAX_ZOOM;
  if (zoom === MAX_ZOOM || diagonalAtMaxZoom < OVERLAP_POINTS) return null;
  const fittingZoom = Math.floor(Math.log2(OPENED_POINTS / pointsAtZoom0));
  return Math.min(MAX_ZOOM, Math.max(zoom + 1, fittingZoom));
}

function toCluster({ count, sumX, sumY, bounds }: Bunch, zoom: number): Cluster {
  const [west, south, east, north] = bounds;
  const centre = fromWorld({ x: sumX / count / GRID_SIZE, y: sumY / count / GRID_SIZE });
  const roundedWithin = (degrees: number, low: number, high: number): number =>
    Math.min(high, Math.max(low, Math.round(degrees * 1e6) / 1e6));
  return {
    lat: roundedWithin(centre.lat, south, north),
    lng: roundedWithin(centre.lng, west, east),
    count,
    bounds,
    expansionZoom: expansionZoom(bounds, zoom),
  };
}

/** Gathers by ever larger squares until the answer is within its limits. */
function gatherWithinLimits(
  parts: Bunch[],
  level: number,
  view: Bbox,
): { lone: Bunch[]; crowds: Bunch[] } {
  const bunches = gather(parts, level, view);
  const lone = bunches.filter(({ count }) => count === 1);
  return lone.length > MAX_MAP_SPOTS || bunches.length > MAX_SQUARES
    ? gatherWithinLimits(parts, level - 1, view)
    : { lone, crowds: bunches.filter(({ count }) => count > 1) };
}

export async function getMap(
  index: MapIndex,
  search: SpotSearch,
  view: Bbox,
  fractionalZoom: number,
): Promise<MapAnswer> {
  const zoom = Math.floor(fractionalZoom);
  const zoomLevel = zoom + LEVELS_BELOW_ZOOM;
  const level = Math.min(zoomLevel, finestLevelFor(view, MAX_SQUARES));
  const squares = await index.coverArea(search, squaresOver(view, level, MARGIN_SQUARES));
  const counts = await index.countSquares(search, squares);

  const canRefine = level < zoomLevel && totalCount(counts) <= FEW_SPOTS;
  const occupied = (): KeyRange[] => counts.map(({ square }) => keyRange(square));
  const parts = canRefine ? (await index.listMarkers(search, occupied())).map(bunchOfOne) : counts;

  const { lone, crowds } = gatherWithinLimits(parts, canRefine ? zoomLevel : level, view);
  const markers = await index.listMarkers(search, lone.map(rangeOfOne));
  return {
    clusters: crowds.map((crowd) => toCluster(crowd, zoom)),
    // A spot dropped since the count can share a lone one's key.
    spots: markers.filter((marker) => bboxContains(view, marker)).slice(0, MAX_MAP_SPOTS),
  };
}
