import { useRef, useState } from "react";
import type { Cluster } from "@/core/api/map";
import type { LatLng } from "@/core/geo";
import { middleOf, ZOOMS, type MapView } from "@/lib/map/camera";

export interface ClusterOpening {
  open: (cluster: Cluster) => void;
  /** The cluster for a `ClusterSheet` to list. */
  listed: Cluster | null;
  closeList: () => void;
}

/** A tap on a cluster zooms in, or lists its spots when no zoom would part them. */
export function useClusterOpening(
  view: MapView | null,
  moveTo: (centre: LatLng, zoom: number) => void,
): ClusterOpening {
  const [listed, setListed] = useState<Cluster | null>(null);
  const lastTry = useRef("");

  const open = (cluster: Cluster): void => {
    // A phone's map stops short of the closest zooms in some places, and so the same tap comes again.
    const thisTry = `${cluster.lat} ${cluster.lng}`;
    const isStuck = thisTry === lastTry.current && (view?.zoom ?? 0) > ZOOMS.tree;
    lastTry.current = thisTry;
    if (cluster.expansionZoom === null || isStuck) setListed(cluster);
    else moveTo(middleOf(cluster.bounds), cluster.expansionZoom);
  };
  return { open, listed, closeList: () => setListed(null) };
}
