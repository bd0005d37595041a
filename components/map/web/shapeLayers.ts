import type { ExpressionSpecification, LayerSpecification } from "maplibre-gl";
import { DASHES, LINE_WIDTHS } from "../mapShapes";
import { PAINTS } from "./styleParts";

export const SHAPE_SOURCE = "shapes";

const OWN_COLOR: ExpressionSpecification = ["get", "color"];

function stroke(
  shape: string,
  color: string | ExpressionSpecification,
  width: number,
  dashes?: number[],
): LayerSpecification {
  return {
    id: `${shape} ${width}`,
    type: "line",
    source: SHAPE_SOURCE,
    filter: ["==", ["get", "shape"], shape],
    layout: { "line-join": "round", "line-cap": dashes ? "butt" : "round" },
    paint: {
      "line-color": color,
      "line-width": width,
      ...(dashes && { "line-dasharray": dashes.map((length) => length / width) }),
    },
  };
}

/** Shades, routes and circles, drawn over the streets. */
export const SHAPE_LAYERS: LayerSpecification[] = [
  {
    id: "shade",
    type: "fill",
    source: SHAPE_SOURCE,
    filter: ["==", ["get", "shape"], "shade"],
    // Smoothed edges would show as seams between the boxes.
    paint: { "fill-color": PAINTS.shade, "fill-antialias": false },
  },
  {
    id: "circle tint",
    type: "fill",
    source: SHAPE_SOURCE,
    filter: ["has", "color"],
    paint: { "fill-color": OWN_COLOR, "fill-opacity": 0.14 },
  },
  stroke("circle", OWN_COLOR, LINE_WIDTHS.circle),
  stroke("dashed circle", OWN_COLOR, LINE_WIDTHS.circle, DASHES.circle),
  stroke("line", PAINTS.routeCasing, LINE_WIDTHS.casing),
  stroke("line", PAINTS.route, LINE_WIDTHS.solid),
  stroke("dashed line", PAINTS.route, LINE_WIDTHS.dashed, DASHES.line),
];
