import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { lastCamera } from "@/lib/map/lastCamera";
import type { MarkedSpot } from "@/lib/map/markers";
import { MapSurface } from "./MapSurface";

/** The spots of the list beside it. */
export function ListedSpotsMap({ spots }: { spots: readonly MarkedSpot[] }): ReactNode {
  const navigation = useNavigation();
  return (
    <MapSurface
      fit={spots}
      camera={lastCamera() ?? undefined}
      spots={spots}
      onSpotPress={(id) => navigation.navigate("Spot", { id })}
    />
  );
}
