import { router } from "expo-router";
import { useState, type ReactNode, type RefObject } from "react";
import { availableSpots } from "@/core/api/routes";
import type { LatLng } from "@/core/geo";
import { useClusterOpening } from "@/hooks/use-cluster-opening";
import { useLocation } from "@/hooks/use-location";
import { useMapSpots } from "@/hooks/use-map-spots";
import type { PlannerScene } from "@/hooks/use-planner-scene";
import { WORLD_CAMERA, ZOOMS, type Camera, type MapView } from "@/lib/map/camera";
import { lastCamera } from "@/lib/map/lastCamera";
import { addToRoute, removeFromRoute } from "@/lib/routes/draftActions";
import { useDraft } from "@/lib/routes/draftStore";
import { linesOf } from "@/lib/routes/legLines";
import { showLeg, showPicker } from "@/lib/routes/plannerView";
import { ClusterSheet } from "../map/ClusterSheet";
import { MapSurface, type MapHandle, type MapSurfaceProps } from "../map/MapSurface";

const STEP_RING_RADIUS_M = 9;

/** Looks at `anchor` as it is when browsing begins, so that adding a stop does not move the map. */
function useBrowsingCamera(isBrowsing: boolean, anchor: LatLng | null): Camera {
  const [held, setHeld] = useState<LatLng | null>(null);
  if (isBrowsing && anchor && !held) setHeld(anchor);
  if (!isBrowsing && held) setHeld(null);
  return held ? { centre: held, zoom: ZOOMS.neighbourhood } : (lastCamera() ?? WORLD_CAMERA);
}

interface PlannerMapProps extends Pick<MapSurfaceProps, "padding" | "onViewChange"> {
  scene: PlannerScene;
  view: MapView | null;
  mapRef: RefObject<MapHandle | null>;
}

export function PlannerMap({ scene, view, mapRef, ...surface }: PlannerMapProps): ReactNode {
  const stops = useDraft((draft) => draft.stops);
  const legs = useDraft((draft) => draft.legs);
  const { fix } = useLocation();
  const stopMarks = availableSpots(stops).map((spot, index) => ({
    ...spot,
    stopNumber: index + 1,
  }));
  const isStop = (id: string): boolean => stopMarks.some((stop) => stop.id === id);

  const isBrowsing = scene.kind === "picker" || scene.kind === "empty";
  const camera = useBrowsingCamera(isBrowsing, stopMarks.at(-1) ?? fix);
  const around = useMapSpots(isBrowsing ? view : null);
  const clusters = useClusterOpening(view, (centre, zoom) => mapRef.current?.moveTo(centre, zoom));

  const shownLeg = scene.kind === "leg" ? scene.leg : undefined;
  const step = scene.kind === "leg" ? scene.leg.steps?.[scene.stepIndex ?? -1] : undefined;
  const lines = (shownLeg ? [shownLeg] : legs).flatMap(linesOf);
  const linePoints = lines.flatMap(({ points }) => points);
  const routePoints = linePoints.length > 0 ? linePoints : stopMarks;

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
              spots: stopMarks,
              fit: step ? [step] : routePoints,
              circles: step && [{ centre: step, radiusM: STEP_RING_RADIUS_M }],
              onSpotPress: (id: string) => router.push(`/spot/${id}`),
            })}
      />
      <ClusterSheet cluster={clusters.listed} onClose={clusters.closeList} />
    </>
  );
}
