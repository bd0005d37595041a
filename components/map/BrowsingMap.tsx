import { useNavigation } from "@react-navigation/native";
import { useRef, useState, type ReactNode } from "react";
import { useClusterOpening } from "@/hooks/map/use-cluster-opening";
import { useMapSpots } from "@/hooks/map/use-map-spots";
import type { MapView } from "@/lib/map/camera";
import { ClusterSheet } from "./ClusterSheet";
import type { MapPin } from "./mapProps";
import { MapSurface, type MapHandle, type MapSurfaceProps } from "./MapSurface";

interface BrowsingMapProps extends Pick<MapSurfaceProps, "camera" | "fit" | "padding"> {
  choice?: Parameters<typeof useMapSpots>[1];
  /** A spot to draw as a pin, in place of its marker. */
  pin?: MapPin & { id: string };
}

/** A map that loads the spots in view, and opens the one that is tapped. */
export function BrowsingMap({ choice, ...surface }: BrowsingMapProps): ReactNode {
  const navigation = useNavigation();
  const map = useRef<MapHandle>(null);
  const [view, setView] = useState<MapView | null>(null);
  const { spots, clusters } = useMapSpots(view, choice);
  const opening = useClusterOpening(view, (centre, zoom) => map.current?.moveTo(centre, zoom));
  return (
    <>
      <MapSurface
        {...surface}
        ref={map}
        spots={spots.filter(({ id }) => id !== surface.pin?.id)}
        clusters={clusters}
        onViewChange={setView}
        onSpotPress={(id) => navigation.navigate("Spot", { id })}
        onClusterPress={opening.open}
      />
      <ClusterSheet cluster={opening.listed} choice={choice} onClose={opening.closeList} />
    </>
  );
}
