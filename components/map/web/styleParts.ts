import type {
  ExpressionSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from "maplibre-gl";
import { MAP_COLORS, type MapColors } from "@/lib/theme/mapColors";
import { fonts } from "@/lib/theme/tokens";

export const TILE_SOURCE = "tiles";

/** Each colour is read from the map's state, so a change of theme repaints it in place. */
export const PAINTS = Object.fromEntries(
  Object.keys(MAP_COLORS.light).map((name) => [name, ["global-state", name]]),
) as Record<keyof MapColors, ExpressionSpecification>;

type Color = string | ExpressionSpecification;

export function byClass<Value extends number | Color>(
  values: Record<string, Value>,
  otherwise: Value,
): ExpressionSpecification {
  const match: unknown[] = ["match", ["get", "class"], ...Object.entries(values).flat(), otherwise];
  return match as ExpressionSpecification;
}

export function byZoom(
  values: Record<number, number | ExpressionSpecification>,
): ExpressionSpecification {
  const stops = Object.entries(values).flatMap(([zoom, value]) => [Number(zoom), value]);
  return ["interpolate", ["exponential", 1.5], ["zoom"], ...stops] as ExpressionSpecification;
}

export function area(layer: string, color: Color): FillLayerSpecification {
  return {
    id: layer,
    type: "fill",
    source: TILE_SOURCE,
    "source-layer": layer,
    paint: { "fill-color": color },
  };
}

export function line(
  id: string,
  layer: string,
  paint: LineLayerSpecification["paint"],
  layout?: LineLayerSpecification["layout"],
): LineLayerSpecification {
  return {
    id,
    type: "line",
    source: TILE_SOURCE,
    "source-layer": layer,
    layout: { "line-cap": "round", "line-join": "round", ...layout },
    paint,
  };
}

/** The style names no font server, so MapLibre draws names with the app's own fonts. */
export function label(
  layer: string,
  minzoom: number,
  color: Color,
  layout?: SymbolLayerSpecification["layout"],
): SymbolLayerSpecification {
  return {
    id: `${layer} label`,
    type: "symbol",
    source: TILE_SOURCE,
    "source-layer": layer,
    minzoom,
    filter: ["has", "name"],
    layout: {
      "text-field": ["get", "name"],
      "text-font": [fonts.semibold],
      "text-size": byZoom({ 14: 10, 19: 13 }),
      "text-max-width": 8,
      "text-padding": 10,
      ...layout,
    },
    paint: {
      "text-color": color,
      "text-halo-color": PAINTS.nameHalo,
      "text-halo-width": 1,
    },
  };
}
