import { useNavigation } from "@react-navigation/native";
import { useDeferredValue, type ReactNode, type RefObject } from "react";
import { linesOf, pointsOf } from "@/core/legLines";
import { useClusterOpening } from "@/hooks/map/use-cluster-opening";
import { useMapSpots } from "@/hooks/map/use-map-spots";
import { useBrowsingCamera, useRouteExtent } from "@/hooks/routes/use-planner-camera";
import type { PlannerScene } from "@/hooks/routes/use-planner-scene";
import { useLocation } from "@/hooks/use-location";
import { ZOOMS, type MapView } from "@/lib/map/camera";
import { addToRoute, removeFromRoute } from "@/lib/routes/draftActions";
import { useDraft } from "@/lib/routes/draftStore";
import { showPicker } from "@/lib/routes/plannerView";
import { markStops, numberedStops, parkingBeads } from "@/lib/routes/routeMarks";
import { ClusterSheet } from "../map/ClusterSheet";
import { MapSurface, type MapHandle, type MapSurfaceProps } from "../map/MapSurface";

const STEP_RING_RADIUS_M = 9;

interface PlannerMapProps extends Pick<MapSurfaceProps, "padding" | "style" | "onViewChange"> {
  scene: PlannerScene;
  view: MapView | null;
  mapRef: RefObject<MapHandle | null>;
}

export function PlannerMap({
  scene: latestScene,
  view,
  mapRef,
  ...surface
}: PlannerMapProps): ReactNode {
  const navigation = useNavigation();
  // The panel answers a tap first, and the map follows.
  const scene = useDeferredValue(latestScene);
  const stops = useDeferredValue(useDraft((draft) => draft.stops));
  const legs = useDeferredValue(useDraft((draft) => draft.legs));
  const { fix } = useLocation();
  const stopMarks = numberedStops(stops);
  const isStop = (id: string): boolean => stopMarks.some((stop) => stop.id === id);

  const isBrowsing = scene.kind === "picker" || scene.kind === "empty";
  const anchor = stopMarks.at(0) ?? fix;
  const camera = useBrowsingCamera(
    isBrowsing,
    stopMarks.length > 1 ? view : anchor && { centre: anchor, zoom: ZOOMS.neighbourhood },
  );
  const around = useMapSpots(isBrowsing ? view : null);
  const clusters = useClusterOpening(view, (centre, zoom) => mapRef.current?.moveTo(centre, zoom));

  const shownLeg = scene.kind === "leg" ? scene.leg : undefined;
  const step = scene.kind === "leg" ? scene.leg.steps?.[scene.stepIndex ?? -1] : undefined;
  const shownLegs = shownLeg ? [shownLeg] : legs;
  const lines = shownLegs.flatMap(linesOf);
  const marks = markStops(stopMarks, view);
  const extent = useRouteExtent(stopMarks, legs);
  const closeUp = step ? [step] : shownLeg && pointsOf(shownLeg);

  const pick = (id: string): void => {
    if (isStop(id)) return removeFromRoute(id);
    const spot = around.spots.find((each) => each.id === id);
    showPicker();
    if (spot) void addToRoute({ visibility: "public", ...spot });
  };

  return (
    <>
      <MapSurface
        {...surface}
        ref={mapRef}
        camera={camera}
        lines={lines}
        userPosition={fix}
        {...(isBrowsing
          ? {
              spots: [...around.spots.filter(({ id }) => !isStop(id)), ...stopMarks],
              clusters: around.clusters,
              onSpotPress: pick,
              onClusterPress: clusters.open,
            }
          : {
              spots: marks.spots,
              beads: [...parkingBeads(shownLegs), ...marks.beads],
              onBeadPress: (bead) => mapRef.current?.moveTo(bead, (view?.zoom ?? ZOOMS.town) + 2),
              fit: closeUp ?? extent,
              circles: step && [{ centre: step, radiusM: STEP_RING_RADIUS_M }],
              onSpotPress: (id: string) => navigation.navigate("Spot", { id }),
            })}
      />
      <ClusterSheet cluster={clusters.listed} onClose={clusters.closeList} />
    </>
  );
}
