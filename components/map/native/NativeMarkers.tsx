import { memo, type ReactNode } from "react";
import { useAccessibility } from "@/hooks/use-accessibility";
import { fromCoordinate } from "@/lib/map/mapRegion";
import {
  badgeOf,
  BADGES,
  clusterName,
  clusterText,
  PIN_SHAPE,
  spotMarkerName,
} from "@/lib/map/markers";
import type { MapContent } from "../mapProps";
import { MARKER_LEVELS } from "../mapShapes";
import { MarkerList, type ClusterMarkerProps, type SpotMarkerProps } from "../MarkerList";
import { PictureMarker, TitlesMarkers } from "./PictureMarker";

/** Google's map takes the anchor and Apple's the offset. */
const ON_ITS_TIP = { anchor: { x: 0.5, y: 1 }, centerOffset: { x: 0, y: -PIN_SHAPE.height / 2 } };

const SpotMarker = memo(function SpotMarker({ onPress, ...spot }: SpotMarkerProps): ReactNode {
  const { id, lat, lng, snackType, isWaiting, stopNumber } = spot;
  const badge = badgeOf(spot);
  const level = stopNumber ? MARKER_LEVELS.stop : MARKER_LEVELS.spot;
  const shared = { lat, lng, onPress: () => onPress?.(id) };
  return (
    <>
      <PictureMarker
        {...shared}
        picture={`${isWaiting ? "waiting" : "spot"}_${snackType}`}
        name={spotMarkerName(spot)}
        zIndex={level}
      />
      {badge && (
        <PictureMarker
          {...shared}
          picture={`badge_${badge}`}
          name={BADGES[badge].label}
          zIndex={level + 1}
        />
      )}
      {stopNumber !== undefined && (
        <PictureMarker
          {...shared}
          picture={`stop_${stopNumber}`}
          name={`stop ${stopNumber}`}
          zIndex={level + 1}
        />
      )}
    </>
  );
});

const ClusterMarker = memo(function ClusterMarker({
  onPress,
  ...cluster
}: ClusterMarkerProps): ReactNode {
  return (
    <PictureMarker
      lat={cluster.lat}
      lng={cluster.lng}
      picture={`cluster_${clusterText(cluster.count).replace("+", "")}`}
      name={clusterName(cluster.count)}
      zIndex={MARKER_LEVELS.cluster}
      onPress={() => onPress?.(cluster)}
    />
  );
});

export function NativeMarkers({ pin, onPinMove, userPosition, ...content }: MapContent): ReactNode {
  return (
    <TitlesMarkers value={useAccessibility("screenReader")}>
      {userPosition && (
        <PictureMarker
          lat={userPosition.lat}
          lng={userPosition.lng}
          picture="user"
          name="Your position"
          zIndex={MARKER_LEVELS.user}
        />
      )}
      <MarkerList {...content} SpotMarker={SpotMarker} ClusterMarker={ClusterMarker} />
      {pin && (
        <PictureMarker
          {...ON_ITS_TIP}
          lat={pin.lat}
          lng={pin.lng}
          picture={`pin_${pin.snackType ?? "plain"}`}
          name="Pin"
          zIndex={MARKER_LEVELS.pin}
          draggable={Boolean(onPinMove)}
          onDragEnd={({ nativeEvent }) => onPinMove?.(fromCoordinate(nativeEvent.coordinate))}
        />
      )}
    </TitlesMarkers>
  );
}
