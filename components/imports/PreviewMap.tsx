import { useMemo, useRef, useState, type ReactNode } from "react";
import { useClusterOpening } from "@/hooks/map/use-cluster-opening";
import type { MapView } from "@/lib/map/camera";
import { marksIn } from "@/lib/map/localClusters";
import { areaToLoad } from "@/lib/map/mapArea";
import type { MarkedSpot } from "@/lib/map/markers";
import { MapSurface, type MapHandle } from "../map/MapSurface";

export function PreviewMap({ spots }: { spots: MarkedSpot[] }): ReactNode {
  const map = useRef<MapHandle>(null);
  const [view, setView] = useState<MapView | null>(null);
  const marks = useMemo(() => view && marksIn(spots, areaToLoad(view)), [spots, view]);
  const { open } = useClusterOpening(view, (centre, zoom) => map.current?.moveTo(centre, zoom));
  return (
    <MapSurface ref={map} fit={spots} {...marks} onViewChange={setView} onClusterPress={open} />
  );
}
