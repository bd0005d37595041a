import { useDeferredValue, type ComponentType, type ReactNode } from "react";
import type { LatLng } from "@/core/geo";
import { useSteadyHandler } from "@/hooks/use-steady";
import type { MarkedSpot } from "@/lib/map/markers";
import type { MapContent } from "./mapProps";

export interface SpotMarkerProps extends MarkedSpot {
  onPress: MapContent["onSpotPress"];
}

export interface ClusterMarkerProps extends LatLng {
  count: number;
  onPress?: (position: LatLng) => void;
}

interface MarkerListProps extends MapContent {
  SpotMarker: ComponentType<SpotMarkerProps>;
  ClusterMarker: ComponentType<ClusterMarkerProps>;
}

/**
 * Gives each marker plain values and a lasting key, so that a memoised marker is left alone when a
 * new answer holds it again. Hundreds may arrive at once, so they yield to taps and pans.
 */
export function MarkerList({ SpotMarker, ClusterMarker, ...content }: MarkerListProps): ReactNode {
  const { onSpotPress, onClusterPress } = content;
  const spots = useDeferredValue(content.spots);
  const clusters = useDeferredValue(content.clusters);
  const pressSpot = useSteadyHandler(onSpotPress);
  const pressCluster = useSteadyHandler(({ lat, lng }: LatLng) => {
    const cluster = clusters?.find((each) => each.lat === lat && each.lng === lng);
    if (cluster) onClusterPress?.(cluster);
  });
  return (
    <>
      {spots?.map((spot) => (
        <SpotMarker
          key={spot.id}
          id={spot.id}
          lat={spot.lat}
          lng={spot.lng}
          snackType={spot.snackType}
          visibility={spot.visibility}
          isWaiting={Boolean(spot.isWaiting)}
          stopNumber={spot.stopNumber}
          onPress={onSpotPress && pressSpot}
        />
      ))}
      {clusters?.map(({ lat, lng, count }) => (
        <ClusterMarker
          key={`${lat} ${lng}`}
          lat={lat}
          lng={lng}
          count={count}
          onPress={onClusterPress && pressCluster}
        />
      ))}
    </>
  );
}
