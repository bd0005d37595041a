import { useDeferredValue } from "react";
import type { LatLng } from "@/core/geo";
import { markedStateOf, type MarkedState } from "@/core/visits";
import { useSteadyHandler } from "@/hooks/use-steady";
import type { MarkedSpot } from "@/lib/map/markers";
import type { MapContent } from "./mapProps";

export interface SpotMarkerProps extends Omit<MarkedSpot, "lastVisit"> {
  markedState: MarkedState | undefined;
  onPress: MapContent["onSpotPress"];
}

export interface ClusterMarkerProps extends LatLng {
  count: number;
  onPress?: (position: LatLng) => void;
}

/**
 * Gives each marker plain values, so that a memoised marker is left alone when a new answer holds
 * it again. Hundreds may arrive at once, so they yield to taps and pans.
 */
export function useMarkerProps(content: MapContent): {
  spots: SpotMarkerProps[];
  clusters: ClusterMarkerProps[];
} {
  const { onSpotPress, onClusterPress } = content;
  const spots = useDeferredValue(content.spots) ?? [];
  const clusters = useDeferredValue(content.clusters) ?? [];
  const pressSpot = useSteadyHandler(onSpotPress);
  const pressCluster = useSteadyHandler(({ lat, lng }: LatLng) => {
    const cluster = clusters.find((each) => each.lat === lat && each.lng === lng);
    if (cluster) onClusterPress?.(cluster);
  });
  return {
    spots: spots.map(
      ({
        id,
        lat,
        lng,
        snackType,
        plantId,
        isPoisonous,
        visibility,
        lastVisit,
        isWaiting,
        isRefused,
        stopNumber,
      }) => ({
        id,
        lat,
        lng,
        snackType,
        plantId,
        isPoisonous,
        visibility,
        markedState: markedStateOf({ lastVisit, isPoisonous }, new Date()),
        isWaiting: Boolean(isWaiting),
        isRefused: Boolean(isRefused),
        stopNumber,
        onPress: onSpotPress && pressSpot,
      }),
    ),
    clusters: clusters.map(({ lat, lng, count }) => ({
      lat,
      lng,
      count,
      onPress: onClusterPress && pressCluster,
    })),
  };
}
