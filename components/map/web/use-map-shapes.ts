import type { Feature, Position } from "geojson";
import type { GeoJSONSource, Map as MapLibre } from "maplibre-gl";
import { useEffect } from "react";
import type { Bbox, LatLng } from "@/core/geo";
import { useColors } from "@/lib/theme/theme";
import type { MapCircle, MapContent, MapLine } from "../mapProps";
import { cornersOf, outlineOf } from "../mapShapes";
import { SHAPE_SOURCE } from "./shapeLayers";

/** Carries on past ±180, so that a line over the antimeridian does not go round the world. */
function toPositions(points: readonly LatLng[]): Position[] {
  return points.map(({ lat, lng }) => [lng - 360 * Math.round((lng - points[0].lng) / 360), lat]);
}

function circleFeature(circle: MapCircle, usualColor: string): Feature {
  return {
    type: "Feature",
    geometry: { type: "Polygon", coordinates: [toPositions(outlineOf(circle))] },
    properties: {
      shape: circle.isDashed ? "dashed circle" : "circle",
      color: circle.color ?? usualColor,
    },
  };
}

function lineFeature({ points, isDashed }: MapLine): Feature {
  return {
    type: "Feature",
    geometry: { type: "LineString", coordinates: toPositions(points) },
    properties: { shape: isDashed ? "dashed line" : "line" },
  };
}

function shadeFeature(box: Bbox): Feature {
  return {
    type: "Feature",
    geometry: { type: "Polygon", coordinates: [toPositions(cornersOf(box))] },
    properties: { shape: "shade" },
  };
}

export function useMapShapes(map: MapLibre | null, { shades, circles, lines }: MapContent): void {
  const { action } = useColors();
  useEffect(() => {
    if (!map) return;
    const features = [
      ...(shades ?? []).map(shadeFeature),
      ...(circles ?? []).map((circle) => circleFeature(circle, action)),
      ...(lines ?? []).map(lineFeature),
    ];
    const draw = (): void =>
      void map
        .getSource<GeoJSONSource>(SHAPE_SOURCE)
        ?.setData({ type: "FeatureCollection", features });
    draw();
    return map.on("style.load", draw).unsubscribe;
  }, [map, shades, circles, lines, action]);
}
