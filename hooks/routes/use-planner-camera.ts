import { useState } from "react";
import type { Leg } from "@/core/api/plans";
import type { StopSpot } from "@/core/api/routes";
import type { LatLng } from "@/core/geo";
import { pointsOf } from "@/core/legLines";
import { WORLD_CAMERA, type Camera } from "@/lib/map/camera";
import { lastCamera } from "@/lib/map/lastCamera";

/** Holds the camera that browsing began with, so that adding a stop or walking does not move the map. */
export function useBrowsingCamera(isBrowsing: boolean, opening: Camera | null): Camera {
  const [held, setHeld] = useState<Camera | null>(null);
  if (isBrowsing && opening && !held) setHeld(opening);
  if (!isBrowsing && held) setHeld(null);
  return held ?? lastCamera() ?? WORLD_CAMERA;
}

/** What the map fits. It stays put while a new line is worked out for the same spots. */
export function useRouteExtent(spots: StopSpot[], legs: Leg[]): LatLng[] {
  const spotSet = spots
    .map(({ id }) => id)
    .sort()
    .join();
  const [last, setLast] = useState({ spotSet, legs });
  if (legs.length > 0 && legs !== last.legs) setLast({ spotSet, legs });
  return [...spots, ...(last.spotSet === spotSet ? last.legs : legs).flatMap(pointsOf)];
}
