import { MAX_MAP_SPOTS, type MapAnswer } from "@/core/api/map";
import { bboxContains, type Bbox, type LatLng } from "@/core/geo";
import { mortonKey, positionColumns } from "../../db/spotGrid";
import { countInArea } from "./areaCounts";
import {
  gather,
  MARGIN_SQUARES,
  SQUARE_POINTS,
  totalCount,
  WORLD_POINTS,
  type Bunch,
} from "./bunches";
import { toCluster } from "./clusters";
import type { MapIndex } from "./mapIndex";
import type { SpotSearch } from "./spotSearch";
import { finestLevelFor, keyRange, squaresOver, type KeyRange } from "./squares";

const LEVELS_BELOW_ZOOM = Math.log2(WORLD_POINTS / SQUARE_POINTS);

/** A screen of 2560 by 1440 points. A larger box is read by larger squares. */
const MAX_SQUARES = 1000;

/** A box too large for its zoom still gets that zoom's detail when it holds no more than this. */
const FEW_SPOTS = 3000;

function bunchOfOne({ lat, lng }: LatLng): Bunch {
  const { x, y } = positionColumns({ lat, lng });
  return { count: 1, sumX: x, sumY: y, bounds: [lng, lat, lng, lat] };
}

/** The sums of one spot are its position, and so give its key. */
function rangeOfOne({ sumX, sumY }: Bunch): KeyRange {
  const key = mortonKey(sumX, sumY);
  return [key, key + 1];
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
  const squares = squaresOver(view, level, MARGIN_SQUARES);
  const counts = await countInArea(index, search, squares);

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
