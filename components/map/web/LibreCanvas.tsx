import "maplibre-gl/dist/maplibre-gl.css";
import type { CSSProperties, ReactNode } from "react";
import { t } from "@/core/i18n";
import { MARKER_SIZES } from "@/lib/map/markers";
import { lightColors } from "@/lib/theme/colors";
import { SchemeContext, useColors } from "@/lib/theme/theme";
import { fonts, tintOf, type Colors } from "@/lib/theme/tokens";
import type { MapCanvasProps } from "../mapProps";
import { ScaleBar } from "./ScaleBar";
import { useMapLibre } from "./use-map-libre";
import { useMapPresses } from "./use-map-presses";
import { useMapShapes } from "./use-map-shapes";
import { HostMap } from "./WebMarker";
import { WebMarkers } from "./WebMarkers";

/** The tokens that map.css reads. */
const cssTokens = (colors: Colors): CSSProperties =>
  ({
    ...Object.fromEntries(Object.entries(colors).map(([name, color]) => [`--${name}`, color])),
    ...Object.fromEntries(
      Object.entries(MARKER_SIZES).map(([name, size]) => [`--${name}Size`, `${size}px`]),
    ),
    "--locationTint": tintOf(colors.location),
    "--heavyFont": fonts.heavy,
    "--regularFont": fonts.regular,
  }) as CSSProperties;

/** The browser's map, drawn from the server's own tiles. */
export function LibreCanvas(props: MapCanvasProps): ReactNode {
  const colors = useColors();
  const { attach, map, isUnsupported } = useMapLibre(props);
  useMapPresses(map, props);
  useMapShapes(map, props);
  const { top, bottom, left } = props.padding;

  return (
    <div className="map" style={cssTokens(colors)}>
      {/* Markers are the same in both themes, as their pale discs stand out on either map. */}
      <div ref={attach} data-testid="map" style={cssTokens(lightColors)} />
      {map && (
        <HostMap value={map}>
          <SchemeContext value="light">
            <WebMarkers {...props} />
          </SchemeContext>
        </HostMap>
      )}
      {map && !props.isStill && <ScaleBar map={map} style={{ bottom, left }} />}
      {isUnsupported ? (
        <p className="map-apology" style={{ top, bottom }}>
          {t("The map needs WebGL, which this browser has turned off.")}
        </p>
      ) : (
        <a
          className="map-credit"
          style={{ bottom, left }}
          href="https://www.openstreetmap.org/copyright"
          target="_blank"
          rel="noreferrer"
        >
          {t("© OpenStreetMap")}
        </a>
      )}
    </div>
  );
}
