import { MAX_MAP_SPOTS, type MapAnswer } from "@/core/api/map";
import { clusterSums, levelAt, MAX_SQUARES } from "@/core/clustering/clusters";
import { MARGIN_SQUARES, sumOfOne, totalCount, type SpotSum } from "@/core/clustering/spotSums";
import { bboxContains, type Bbox } from "@/core/geo";
import { mortonKey } from "../../db/spotGrid";
import { countInArea } from "./areaCounts";
import type { MapIndex } from "./mapIndex";
import type { SpotSearch } from "./spotSearch";
import { finestLevelFor, keyRange, squaresOver, type KeyRange } from "./squares";

/** A box too large for its zoom still gets that zoom's detail when it holds no more than this. */
const FEW_SPOTS = 3000;

/** The sums of one spot are its position, and so give its key. */
function rangeOfOne({ sumX, sumY }: SpotSum): KeyRange {
  const key = mortonKey(sumX, sumY);
  return [key, key + 1];
}

export async function getMap(
  index: MapIndex,
  search: SpotSearch,
  view: Bbox,
  fractionalZoom: number,
): Promise<MapAnswer> {
  const zoom = Math.floor(fractionalZoom);
  const zoomLevel = levelAt(zoom);
  const level = Math.min(zoomLevel, finestLevelFor(view, MAX_SQUARES));
  const squares = squaresOver(view, level, MARGIN_SQUARES);
  const counts = await countInArea(index, search, squares);

  const canRefine = level < zoomLevel && totalCount(counts) <= FEW_SPOTS;
  const occupied = (): KeyRange[] => counts.map(({ square }) => keyRange(square));
  const parts = canRefine ? (await index.listMarkers(search, occupied())).map(sumOfOne) : counts;

  const { lone, clusters } = clusterSums(parts, canRefine ? zoomLevel : level, view, zoom);
  const markers = await index.listMarkers(search, lone.map(rangeOfOne));
  return {
    clusters,
    // A spot dropped since the count can share a lone one's key.
    spots: markers.filter((marker) => bboxContains(view, marker)).slice(0, MAX_MAP_SPOTS),
  };
}
