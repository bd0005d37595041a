import type { Geometry } from "geojson";
import type { NamedCells } from "./table";

/** As a file gives it, which may be anything. */
export type LooseFeature = {
  id?: unknown;
  geometry?: Geometry | null;
  properties?: object | null;
} | null;

function cellText(value: unknown): string {
  return typeof value === "string" ? value : JSON.stringify(value ?? null);
}

/** An outline often comes with a point for its label. */
function pointIfAny(geometry: Geometry | null | undefined): unknown {
  const parts = geometry?.type === "GeometryCollection" ? [geometry.geometries].flat() : [];
  const points = parts.filter((part) => part?.type === "Point");
  return points.length === 1 ? points[0] : geometry;
}

/** The geometry, then a cell for each property. */
export function cellsOfFeature(feature: LooseFeature, number: number): NamedCells {
  const values = [
    ["geometry", pointIfAny(feature?.geometry)],
    ...Object.entries(feature?.properties ?? {}),
    ...(feature?.id === undefined ? [] : [["id", feature.id]]),
  ] as [string, unknown][];
  return { number, cells: values.map(([name, value]) => [name, cellText(value)]) };
}
