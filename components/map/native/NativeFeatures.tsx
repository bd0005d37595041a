import { useDeferredValue, type ReactNode } from "react";
import type { LatLng } from "@/core/geo";
import { useAccessibility } from "@/hooks/use-accessibility";
import { useSteadyHandler } from "@/hooks/use-steady";
import { badgeOf } from "@/lib/map/markers";
import type { MapContent } from "../mapProps";
import { InArrivalOrder } from "./InArrivalOrder";
import { ClusterMarker, PinMarker, SpotMarker, UserMarker } from "./NativeMarkers";
import { NativeShapes, shapeKindsOf } from "./NativeShapes";
import { TitlesMarkers } from "./PictureMarker";

/** Everything drawn on the map. A feature's key changes whenever it gains or loses a part. */
export function NativeFeatures(content: MapContent): ReactNode {
  const { circles, lines, userPosition, pin, onPinMove, onSpotPress, onClusterPress } = content;
  // Hundreds may arrive at once, so they yield to taps and pans.
  const spots = useDeferredValue(content.spots) ?? [];
  const clusters = useDeferredValue(content.clusters) ?? [];
  const pressSpot = useSteadyHandler(onSpotPress);
  const pressCluster = useSteadyHandler(({ lat, lng }: LatLng) => {
    const cluster = clusters.find((each) => each.lat === lat && each.lng === lng);
    if (cluster) onClusterPress?.(cluster);
  });

  const features = [
    <NativeShapes key={shapeKindsOf({ circles, lines })} circles={circles} lines={lines} />,
    userPosition && <UserMarker key="user" lat={userPosition.lat} lng={userPosition.lng} />,
    ...spots.map((spot) => (
      <SpotMarker
        key={`${spot.id} ${badgeOf(spot)} ${spot.stopNumber !== undefined}`}
        id={spot.id}
        lat={spot.lat}
        lng={spot.lng}
        snackType={spot.snackType}
        visibility={spot.visibility}
        isWaiting={Boolean(spot.isWaiting)}
        stopNumber={spot.stopNumber}
        onPress={pressSpot}
      />
    )),
    ...clusters.map(({ lat, lng, count }) => (
      <ClusterMarker
        key={`${lat} ${lng}`}
        lat={lat}
        lng={lng}
        count={count}
        onPress={pressCluster}
      />
    )),
    pin && <PinMarker key="pin" pin={pin} onMove={onPinMove} />,
  ].filter((feature) => feature !== null && feature !== undefined);

  return (
    <TitlesMarkers value={useAccessibility("screenReader")}>
      <InArrivalOrder features={features} />
    </TitlesMarkers>
  );
}
