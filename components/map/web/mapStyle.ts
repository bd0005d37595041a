import type { StyleSpecification } from "maplibre-gl";
import { MAX_TILE_ZOOM } from "@/core/tiles";
import { fonts } from "@/lib/theme/tokens";
import { PATH_LAYERS } from "./pathLayers";
import { SHAPE_LAYERS, SHAPE_SOURCE } from "./shapeLayers";
import { STREET_TILES_URL } from "./streetProtocol";
import { area, byClass, byZoom, label, line, PAINTS, TILE_SOURCE } from "./styleParts";

/** In points at MapLibre's zooms 7, 12, 15 and 19. */
const ROAD_WIDTHS = {
  motorway: [0.8, 3.2, 12, 60],
  primary: [0.5, 2.8, 11, 56],
  secondary: [0, 2.2, 10, 50],
  tertiary: [0, 1.8, 8.5, 46],
  street: [0, 0.7, 6.5, 38],
  pedestrian: [0, 0.4, 4.5, 28],
  service: [0, 0, 2.8, 20],
};

function roadWidth(edge: number): ReturnType<typeof byZoom> {
  const at = (step: number, extra: number) =>
    byClass(
      Object.fromEntries(
        Object.entries(ROAD_WIDTHS).map(([road, widths]) => [road, widths[step] + extra]),
      ),
      0,
    );
  return byZoom({
    7: at(0, edge / 3),
    12: at(1, edge / 2),
    15: at(2, edge),
    19: at(3, 1.5 * edge),
  });
}

const { mainRoad, mainRoadEdge, motorway, park, orchard, wood } = PAINTS;
const ALONG_LINE = {
  "symbol-placement": "line",
  "symbol-spacing": 400,
  "text-padding": 22,
} as const;

export const MAP_STYLE: StyleSpecification = {
  version: 8,
  sources: {
    [TILE_SOURCE]: {
      type: "vector",
      tiles: [STREET_TILES_URL],
      maxzoom: MAX_TILE_ZOOM,
    },
    [SHAPE_SOURCE]: {
      type: "geojson",
      data: { type: "FeatureCollection", features: [] },
      maxzoom: 19,
      tolerance: 0.1,
    },
  },
  layers: [
    { id: "unknown", type: "background", paint: { "background-color": PAINTS.land } },
    area("ocean", PAINTS.water),
    area("continent", PAINTS.land),
    // Keeps streets dry where the world outline is rough and the extract has no coast of its own.
    {
      ...line("verge", "road", {
        "line-color": PAINTS.land,
        "line-width": byZoom({ 6: 3, 11: 36 }),
      }),
      maxzoom: 11,
    },
    area("sea", PAINTS.water),
    area("land", PAINTS.land),
    area("green", byClass({ park, orchard, wood }, PAINTS.grass)),
    line("contour", "contour", {
      "line-color": PAINTS.contour,
      "line-opacity": byClass({ index: 0.55 }, 0.3),
      "line-width": byClass({ index: 1 }, 0.7),
    }),
    line("border", "border", { "line-color": PAINTS.border, "line-width": 0.8 }),
    line("waterway", "waterway", {
      "line-color": PAINTS.water,
      "line-width": byZoom({ 9: byClass({ river: 1 }, 0.3), 19: byClass({ river: 50 }, 10) }),
    }),
    area("water", PAINTS.water),
    area("building", PAINTS.building),
    line("ferry", "ferry", {
      "line-color": PAINTS.waterName,
      "line-opacity": 0.25,
      "line-dasharray": [4, 4],
    }),
    line("rail", "rail", {
      "line-color": PAINTS.rail,
      "line-width": byZoom({ 9: 0.6, 15: 1.4, 19: 4 }),
    }),
    ...PATH_LAYERS,
    line("road edge", "road", {
      "line-color": byClass(
        { motorway: mainRoadEdge, primary: mainRoadEdge, secondary: mainRoadEdge },
        PAINTS.streetEdge,
      ),
      "line-width": roadWidth(2),
    }),
    line(
      "road",
      "road",
      {
        "line-color": byClass({ motorway, primary: mainRoad, secondary: mainRoad }, PAINTS.street),
        "line-width": roadWidth(0),
      },
      { "line-sort-key": byClass({ motorway: 3, primary: 2, secondary: 1 }, 0) },
    ),
    label("contour", 12, PAINTS.streetName, {
      ...ALONG_LINE,
      "text-font": [fonts.regular],
      "text-size": 9,
    }),
    label("waterway", 12, PAINTS.waterName, { ...ALONG_LINE, "text-letter-spacing": 0.08 }),
    label("path", 16, PAINTS.streetName, ALONG_LINE),
    label("road", 13.5, PAINTS.streetName, { ...ALONG_LINE, "text-letter-spacing": 0.03 }),
    label("areaName", 12, byClass({ water: PAINTS.waterName }, PAINTS.parkName)),
    label("country", 1.5, PAINTS.streetName, {
      "text-transform": "uppercase",
      "text-letter-spacing": 0.08,
      "text-padding": 6,
    }),
    {
      ...label("place", 0, PAINTS.placeName, {
        "text-font": [fonts.bold],
        "text-size": byClass({ city: 14, town: 13, village: 12 }, 11),
      }),
      maxzoom: 15,
    },
    ...SHAPE_LAYERS,
  ],
};
