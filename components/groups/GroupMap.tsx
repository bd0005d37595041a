import { useNavigation } from "@react-navigation/native";
import { useRef, useState, type ReactNode } from "react";
import type { Group } from "@/core/api/groups";
import { useClusterOpening } from "@/hooks/map/use-cluster-opening";
import { useMapSpots } from "@/hooks/map/use-map-spots";
import type { MapView, Padding } from "@/lib/map/camera";
import { lastCamera } from "@/lib/map/lastCamera";
import { ClusterSheet } from "../map/ClusterSheet";
import { MapSurface, type MapHandle } from "../map/MapSurface";

/** Shows the group's spots or, while it has none, where the Map tab was left. */
export function GroupMap({
  group,
  padding,
}: {
  group: Group;
  padding: Partial<Padding>;
}): ReactNode {
  const navigation = useNavigation();
  const map = useRef<MapHandle>(null);
  const [view, setView] = useState<MapView | null>(null);
  const choice = { groupId: group.id };
  const { spots, clusters } = useMapSpots(view, choice);
  const opening = useClusterOpening(view, (centre, zoom) => map.current?.moveTo(centre, zoom));
  return (
    <>
      <MapSurface
        ref={map}
        fit={group.corners}
        camera={lastCamera() ?? undefined}
        padding={padding}
        spots={spots}
        clusters={clusters}
        onViewChange={setView}
        onSpotPress={(id) => navigation.navigate("Spot", { id })}
        onClusterPress={opening.open}
      />
      <ClusterSheet cluster={opening.listed} choice={choice} onClose={opening.closeList} />
    </>
  );
}
