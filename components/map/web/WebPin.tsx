import { use, type KeyboardEvent, type ReactNode } from "react";
import { t } from "@/core/i18n";
import { MARKER_SIZES, PIN_SHAPE } from "@/lib/map/markers";
import { glyphColors } from "@/lib/theme/glyphColors";
import { useColors } from "@/lib/theme/theme";
import { GlyphDrawing } from "../../spots/SnackGlyph";
import type { MapContent, MapPin } from "../mapProps";
import { MARKER_LEVELS } from "../mapShapes";
import { fromLngLat } from "./lngLat";
import { HostMap, WebMarker } from "./WebMarker";

const STEP_PX = 8;
const ARROW_STEPS: Partial<Record<string, [right: number, down: number]>> = {
  ArrowLeft: [-STEP_PX, 0],
  ArrowRight: [STEP_PX, 0],
  ArrowUp: [0, -STEP_PX],
  ArrowDown: [0, STEP_PX],
};

interface WebPinProps {
  pin: MapPin;
  onMove: MapContent["onPinMove"];
}

export function WebPin({ pin: { lat, lng, glyph }, onMove }: WebPinProps): ReactNode {
  const colors = useColors();
  const map = use(HostMap);
  const { width, height, face, glyph: glyphSize, outline } = PIN_SHAPE;

  const nudge = (event: KeyboardEvent): void => {
    const step = ARROW_STEPS[event.key];
    if (!map || !step) return;
    // Caught on its way down, before the map pans by the same key.
    event.stopPropagation();
    event.preventDefault();
    const { x, y } = map.project({ lat, lng });
    onMove?.(fromLngLat(map.unproject([x + step[0], y + step[1]])));
  };

  const drawing = (
    <svg width={width} height={height} aria-hidden>
      <path
        d={outline}
        fill={glyph ? glyphColors[glyph] : colors.action}
        stroke={colors.surface}
        strokeWidth={MARKER_SIZES.ring}
        strokeLinejoin="round"
      />
      <circle
        cx={face.x}
        cy={face.y}
        r={glyph ? face.radius : face.radius / 2}
        fill={colors.surface}
      />
      <g transform={`translate(${face.x - glyphSize / 2} ${face.y - glyphSize / 2})`}>
        {glyph && <GlyphDrawing glyph={glyph} size={glyphSize} />}
      </g>
    </svg>
  );

  return (
    <WebMarker lat={lat} lng={lng} level={MARKER_LEVELS.pin} anchor="bottom" onDragEnd={onMove}>
      {onMove ? (
        <button
          className="marker marker-pin"
          aria-label={t("Pin")}
          title={t("Drag it, or move it with the arrow keys")}
          onKeyDownCapture={nudge}
        >
          {drawing}
        </button>
      ) : (
        <div className="marker marker-pin" role="img" aria-label={t("Pin")}>
          {drawing}
        </div>
      )}
    </WebMarker>
  );
}
