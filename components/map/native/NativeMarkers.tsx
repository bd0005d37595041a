import { memo, type ReactNode } from "react";
import type { LatLng } from "@/core/geo";
import { t } from "@/core/i18n";
import { glyphOf } from "@/core/plants/glyphs";
import { fromCoordinate } from "@/lib/map/mapRegion";
import {
  badgeOf,
  badges,
  CLUSTER_FIGURE,
  clusterName,
  clusterSize,
  clusterText,
  GONE_OPACITY,
  markedStateName,
  PICTURED_COUNTS,
  PIN_SHAPE,
  spotMarkerName,
} from "@/lib/map/markers";
import type { MapContent, MapPin } from "../mapProps";
import { levelOf, MARKER_LEVELS } from "../mapShapes";
import type { ClusterMarkerProps, SpotMarkerProps } from "../use-marker-props";
import { PictureMarker } from "./PictureMarker";

/** Google's map takes the anchor and Apple's the offset. */
const ON_ITS_TIP = { anchor: { x: 0.5, y: 1 }, centerOffset: { x: 0, y: -PIN_SHAPE.height / 2 } };

export const SpotMarker = memo(function SpotMarker({
  onPress,
  ...spot
}: SpotMarkerProps): ReactNode {
  const { id, lat, lng, markedState, isWaiting, stopNumber } = spot;
  const badge = badgeOf(spot);
  const level = levelOf(spot);
  const shared = { lat, lng, onPress: () => onPress?.(id) };
  return (
    <>
      <PictureMarker
        {...shared}
        picture={`${isWaiting ? "waiting" : "spot"}_${glyphOf(spot)}`}
        name={spotMarkerName(spot)}
        opacity={markedState === "gone" ? GONE_OPACITY : 1}
        zIndex={level}
      />
      {markedState && (
        <PictureMarker
          {...shared}
          picture={`seen_${markedState}`}
          name={markedStateName(markedState)}
          zIndex={level + 1}
        />
      )}
      {badge && (
        <PictureMarker
          {...shared}
          picture={`badge_${badge}`}
          name={badges()[badge].label}
          zIndex={level + 1}
        />
      )}
      {stopNumber !== undefined && (
        <PictureMarker
          {...shared}
          picture={`stop_${stopNumber}`}
          name={t("stop {stopNumber}", { stopNumber })}
          zIndex={level + 1}
        />
      )}
    </>
  );
});

export const ClusterMarker = memo(function ClusterMarker({
  onPress,
  ...cluster
}: ClusterMarkerProps): ReactNode {
  const { lat, lng, count } = cluster;
  const shared = { lat, lng, onPress: () => onPress?.(cluster) };
  const figures = count < PICTURED_COUNTS ? [] : Array.from(clusterText(count));
  return (
    <>
      <PictureMarker
        {...shared}
        picture={figures.length > 0 ? `disc_${clusterSize(count)}` : `cluster_${count}`}
        name={clusterName(count)}
        zIndex={MARKER_LEVELS.cluster}
      />
      {figures.map((figure, index) => {
        const x = (index - (figures.length - 1) / 2) * CLUSTER_FIGURE.advance;
        return (
          <PictureMarker
            key={x}
            {...shared}
            picture={`figure_${figure}`}
            anchor={{ x: 0.5 - x / CLUSTER_FIGURE.width, y: 0.5 }}
            centerOffset={{ x, y: 0 }}
            zIndex={MARKER_LEVELS.cluster + 1}
          />
        );
      })}
    </>
  );
});

export function UserMarker(position: LatLng): ReactNode {
  return (
    <PictureMarker
      {...position}
      picture="user"
      name={t("Your position")}
      zIndex={MARKER_LEVELS.user}
    />
  );
}

export function PinMarker({
  pin,
  onMove,
}: {
  pin: MapPin;
  onMove: MapContent["onPinMove"];
}): ReactNode {
  return (
    <PictureMarker
      {...ON_ITS_TIP}
      lat={pin.lat}
      lng={pin.lng}
      picture={`pin_${pin.glyph ?? "plain"}`}
      name={t("Pin")}
      zIndex={MARKER_LEVELS.pin}
      draggable={Boolean(onMove)}
      onDragEnd={({ nativeEvent }) => onMove?.(fromCoordinate(nativeEvent.coordinate))}
    />
  );
}
