import { router } from "expo-router";
import { useRef, useState, type ReactNode } from "react";
import type { Group } from "@/core/api/groups";
import { useMapSpots } from "@/hooks/use-map-spots";
import { ZOOMS, type MapView, type Padding } from "@/lib/map/camera";
import { MapSurface, type MapHandle } from "../map/MapSurface";

export function GroupMap({
  group,
  padding,
}: {
  group: Group;
  padding: Partial<Padding>;
}): ReactNode {
  const map = useRef<MapHandle>(null);
  const [view, setView] = useState<MapView | null>(null);
  const { spots, clusters } = useMapSpots(view, { groupId: group.id });
  return (
    <MapSurface
      ref={map}
      fit={group.corners}
      padding={padding}
      spots={spots}
      clusters={clusters}
      onViewChange={setView}
      onSpotPress={(id) => router.push(`/spot/${id}`)}
      onClusterPress={(cluster) => map.current?.moveTo(cluster, ZOOMS.max)}
    />
  );
}
