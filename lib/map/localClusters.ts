import type { Cluster } from "@/core/api/map";
import { clusterSums, levelAt } from "@/core/clustering/clusters";
import { sumOfOne } from "@/core/clustering/spotSums";
import type { MapArea } from "./mapArea";
import type { MarkedSpot } from "./markers";

export interface MapMarks {
  spots: MarkedSpot[];
  clusters: Cluster[];
}

/** Clusters on the device as the server would, for when it cannot. */
export function marksIn(spots: readonly MarkedSpot[], { bbox, zoom }: MapArea): MapMarks {
  const bySum = new Map(spots.map((spot) => [sumOfOne(spot), spot]));
  const { lone, clusters } = clusterSums([...bySum.keys()], levelAt(zoom), bbox, zoom);
  return { spots: lone.flatMap((sum) => bySum.get(sum) ?? []), clusters };
}
