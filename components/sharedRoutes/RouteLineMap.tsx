import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { type Itinerary } from "@/core/api/routes";
import { linesOf } from "@/core/legLines";
import type { MapView } from "@/lib/map/camera";
import { markStops, numberedStops, parkingBeads } from "@/lib/routes/routeMarks";
import { MapSurface } from "../map/MapSurface";

/** A route that is read and not edited. */
export function RouteLineMap({
  route,
  isStill,
}: {
  route: Itinerary;
  isStill?: boolean;
}): ReactNode {
  const navigation = useNavigation();
  const [view, setView] = useState<MapView | null>(null);
  const stops = numberedStops(route.stops);
  const lines = route.legs.flatMap(linesOf);
  const { spots, beads } = markStops(stops, view);
  return (
    <MapSurface
      fit={[...stops, ...lines.flatMap(({ points }) => points)]}
      lines={lines}
      spots={spots}
      beads={[...parkingBeads(route.legs), ...beads]}
      isStill={isStill}
      onViewChange={setView}
      onSpotPress={isStill ? undefined : (id) => navigation.navigate("Spot", { id })}
    />
  );
}
