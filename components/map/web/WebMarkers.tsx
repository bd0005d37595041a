import { memo, type ReactNode } from "react";
import { t } from "@/core/i18n";
import { glyphOf, type Glyph } from "@/core/plants/glyphs";
import { beadKey, beadLook, type Bead } from "@/lib/map/beads";
import {
  badgeOf,
  badges,
  clusterName,
  clusterSize,
  clusterText,
  clusterTextSize,
  GONE_OPACITY,
  MARKER_SIZES,
  spotMarkerName,
} from "@/lib/map/markers";
import { glyphColors } from "@/lib/theme/glyphColors";
import { useColors } from "@/lib/theme/theme";
import { VISIT_LOOKS } from "@/lib/visits/visitLooks";
import { GlyphDrawing } from "../../spots/SnackGlyph";
import { Icon } from "../../ui/Icon";
import type { MapContent } from "../mapProps";
import { beadLevel, levelOf, MARKER_LEVELS } from "../mapShapes";
import { useMarkerProps, type ClusterMarkerProps, type SpotMarkerProps } from "../use-marker-props";
import { WebMarker } from "./WebMarker";
import { WebPin } from "./WebPin";

interface TargetProps {
  name: string;
  onPress?: () => void;
  children: ReactNode;
}

function Target({ name, onPress, children }: TargetProps): ReactNode {
  return onPress ? (
    <button className="marker" aria-label={name} onClick={onPress}>
      {children}
    </button>
  ) : (
    <div className="marker" role="img" aria-label={name}>
      {children}
    </div>
  );
}

const SpotMarker = memo(function SpotMarker({ onPress, ...spot }: SpotMarkerProps): ReactNode {
  const colors = useColors();
  const { id, lat, lng, markedState, isWaiting, stopNumber } = spot;
  const glyph = glyphOf(spot);
  const badge = badgeOf(spot);
  return (
    <WebMarker lat={lat} lng={lng} level={levelOf(spot)}>
      <Target name={spotMarkerName(spot)} onPress={onPress && (() => onPress(id))}>
        <svg
          className="marker-disc"
          style={{ color: glyphColors[glyph], borderStyle: isWaiting ? "dashed" : "solid" }}
          opacity={markedState === "gone" ? GONE_OPACITY : 1}
          aria-hidden
        >
          <use href={`#glyph-${glyph}`} />
        </svg>
        {markedState && (
          <span
            className="marker-badge marker-seen"
            style={{ background: colors[VISIT_LOOKS[markedState].color] }}
          >
            <Icon name={VISIT_LOOKS[markedState].icon} size={12} color="surface" />
          </span>
        )}
        {badge && (
          <span className="marker-badge">
            <Icon name={badges()[badge].icon} size={11} color="surface" />
          </span>
        )}
        {stopNumber !== undefined && (
          <span
            className="marker-badge marker-stop"
            style={{ background: stopNumber === 1 ? colors.night : colors.action }}
          >
            {stopNumber}
          </span>
        )}
      </Target>
    </WebMarker>
  );
});

const ClusterMarker = memo(function ClusterMarker({
  onPress,
  ...cluster
}: ClusterMarkerProps): ReactNode {
  const { lat, lng, count } = cluster;
  const size = clusterSize(count);
  return (
    <WebMarker lat={lat} lng={lng} level={MARKER_LEVELS.cluster}>
      <Target name={clusterName(count)} onPress={onPress && (() => onPress(cluster))}>
        <span
          className="marker-cluster"
          style={{ width: size, height: size, fontSize: clusterTextSize(count) }}
        >
          {clusterText(count)}
        </span>
      </Target>
    </WebMarker>
  );
});

function BeadMarker({
  bead,
  onPress,
}: {
  bead: Bead;
  onPress: MapContent["onBeadPress"];
}): ReactNode {
  const colors = useColors();
  const { size, color, text } = beadLook(bead.face);
  return (
    <WebMarker lat={bead.lat} lng={bead.lng} level={beadLevel(bead)}>
      <Target name={bead.name} onPress={onPress && (() => onPress(bead))}>
        <span
          className="marker-badge marker-bead"
          style={{ width: size, background: colors[color] }}
        >
          {text}
        </span>
      </Target>
    </WebMarker>
  );
}

/** Each glyph is built once, and every marker that wears it refers to it. */
const GlyphSymbol = memo(function GlyphSymbol({ glyph }: { glyph: Glyph }): ReactNode {
  return (
    <symbol id={`glyph-${glyph}`}>
      <GlyphDrawing glyph={glyph} size={MARKER_SIZES.glyph} />
    </symbol>
  );
});

export function WebMarkers({ pin, onPinMove, userPosition, ...content }: MapContent): ReactNode {
  const { spots, clusters } = useMarkerProps(content);
  return (
    <>
      <svg display="none">
        {[...new Set(spots.map(glyphOf))].sort().map((glyph) => (
          <GlyphSymbol key={glyph} glyph={glyph} />
        ))}
      </svg>
      {userPosition && (
        <WebMarker lat={userPosition.lat} lng={userPosition.lng} level={MARKER_LEVELS.user}>
          <div className="marker-user" role="img" aria-label={t("Your position")} />
        </WebMarker>
      )}
      {spots.map((spot) => (
        <SpotMarker key={spot.id} {...spot} />
      ))}
      {content.beads?.map((bead) => (
        <BeadMarker key={beadKey(bead)} bead={bead} onPress={content.onBeadPress} />
      ))}
      {clusters.map((cluster) => (
        <ClusterMarker key={`${cluster.lat} ${cluster.lng}`} {...cluster} />
      ))}
      {pin && <WebPin pin={pin} onMove={onPinMove} />}
    </>
  );
}
