import { bboxContains, distanceM, EARTH_RADIUS_M, type Bbox } from "@/core/geo";
import type { Region, SceneryFeature } from "../../routing/Region";
import type { GazetteerEntry } from "../places/gazetteerData";
import { worldTowns } from "../places/worldTowns";
import { heartOf, labelShape, type Shape } from "./tileShapes";

const TOWNS_PER_TILE = 20;
const POPULATIONS = { city: 100_000, town: 10_000 };
/** From this zoom on, small towns are named too, and a region names its own. */
export const MIN_TOWN_ZOOM = 8;

let cities: GazetteerEntry[] | undefined;

function candidatesIn([west, south, east, north]: Bbox, zoom: number): GazetteerEntry[] {
  const middle = { lat: (south + north) / 2, lng: (west + east) / 2 };
  if (zoom >= MIN_TOWN_ZOOM - 1)
    return worldTowns().around(middle, distanceM(middle, { lat: south, lng: west }));
  return (cities ??= worldTowns()
    .around(middle, Math.PI * EARTH_RADIUS_M)
    .filter(({ population }) => population >= POPULATIONS.city));
}

function classOf(population: number): string {
  if (population >= POPULATIONS.city) return "city";
  return population >= POPULATIONS.town ? "town" : "village";
}

/** The largest of the world's towns in a tile, largest first, which is the order they claim room in. */
export function townLabels(leftOut: readonly Region[], bbox: Bbox, zoom: number): Shape[] {
  return candidatesIn(bbox, zoom)
    .filter((town) => town.kind === "town" && bboxContains(bbox, town))
    .filter((town) => !leftOut.some((region) => bboxContains(region.bbox, town)))
    .sort((a, b) => b.population - a.population)
    .slice(0, TOWNS_PER_TILE)
    .map(({ name, population, lat, lng }) =>
      labelShape([lng, lat], { layer: "place", class: classOf(population), name }),
    );
}

/** One point for a named park or lake, which would otherwise be named once in each tile it touches. */
export function areaLabels(scenery: SceneryFeature[]): Shape[] {
  return scenery.flatMap(({ geometry, properties: { layer, name } }) => {
    if (geometry.type !== "Polygon" || !name || layer === "building") return [];
    return [labelShape(heartOf(geometry.coordinates), { layer: "areaName", class: layer, name })];
  });
}
