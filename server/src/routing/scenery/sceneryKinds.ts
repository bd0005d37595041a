import type { Tags } from "../osm/elements";

const SHAPES = {
  road: "line",
  path: "line",
  ferry: "line",
  rail: "line",
  waterway: "line",
  /** Runs with the land on its left. */
  coastline: "line",
  water: "area",
  green: "area",
  building: "area",
  place: "point",
} as const;

export type SceneryLayer = keyof typeof SHAPES;
export type Shape = (typeof SHAPES)[SceneryLayer];

export interface SceneryKind {
  layer: SceneryLayer;
  class: string;
  /** The zoom from which it is drawn. A small area waits longer. */
  minZoom: number;
  shape: Shape;
}

type Row = [layer: SceneryLayer, kind: string, minZoom: number, ...tags: string[]];

/** The first row that fits wins. Region files store row numbers, so a change needs a new format. */
const ROWS: Row[] = [
  ["road", "motorway", 6, "highway=motorway"],
  ["road", "motorway", 12, "highway=motorway_link"],
  ["road", "primary", 7, "highway=trunk", "highway=primary"],
  ["road", "primary", 12, "highway=trunk_link", "highway=primary_link"],
  ["road", "secondary", 9, "highway=secondary", "highway=secondary_link"],
  ["road", "tertiary", 11, "highway=tertiary", "highway=tertiary_link"],
  ["road", "street", 12, "highway=residential", "highway=unclassified"],
  ["road", "street", 12, "highway=living_street", "highway=road"],
  ["road", "pedestrian", 13, "highway=pedestrian"],
  ["road", "service", 14, "highway=service", "highway=busway"],
  ["path", "track", 13, "highway=track"],
  ["path", "cycleway", 13, "highway=cycleway"],
  ["path", "path", 13, "highway=path", "highway=bridleway"],
  ["path", "pavement", 14, "footway=sidewalk", "footway=crossing", "man_made=pier"],
  ["path", "path", 14, "highway=footway"],
  ["path", "steps", 14, "highway=steps"],
  ["ferry", "ferry", 10, "route=ferry"],
  ["rail", "rail", 9, "railway=rail", "railway=narrow_gauge"],
  ["rail", "tram", 13, "railway=light_rail", "railway=tram", "railway=subway", "railway=funicular"],
  ["coastline", "coastline", 0, "natural=coastline"],
  ["waterway", "river", 9, "waterway=river", "waterway=canal"],
  ["waterway", "stream", 13, "waterway=stream"],
  ["building", "building", 14, "building=*"],
  ["water", "water", 6, "natural=water", "waterway=riverbank", "landuse=reservoir"],
  ["green", "park", 10, "leisure=park", "leisure=garden", "leisure=common"],
  ["green", "park", 10, "landuse=recreation_ground", "landuse=village_green"],
  ["green", "wood", 8, "natural=wood", "landuse=forest"],
  ["green", "orchard", 11, "landuse=orchard", "landuse=vineyard", "landuse=allotments"],
  ["green", "grass", 11, "landuse=grass", "landuse=meadow", "landuse=cemetery"],
  ["green", "grass", 11, "natural=grassland", "natural=heath", "natural=scrub"],
  ["green", "grass", 13, "leisure=pitch", "leisure=playground", "leisure=golf_course"],
  ["place", "city", 5, "place=city"],
  ["place", "town", 8, "place=town"],
  ["place", "village", 11, "place=village"],
  ["place", "suburb", 12, "place=suburb", "place=quarter"],
  ["place", "hamlet", 14, "place=hamlet", "place=neighbourhood"],
];

export const SCENERY_KINDS: SceneryKind[] = ROWS.map(([layer, kind, minZoom]) => ({
  layer,
  class: kind,
  minZoom,
  shape: SHAPES[layer],
}));

const KINDS_BY_TAG = new Map(
  ROWS.flatMap(([, , , ...tags], kind) => tags.map((tag) => [tag, kind] as const)),
);
const KEYS = new Set(Array.from(KINDS_BY_TAG.keys(), (tag) => tag.split("=")[0]));

/** The index into `SCENERY_KINDS` of an element that could take one of these shapes. */
export function sceneryKindOf(tags: Tags, shapes: Shape[]): number | undefined {
  let best: number | undefined;
  for (const key in tags) {
    if (!KEYS.has(key) || tags[key] === "no") continue;
    const kind = KINDS_BY_TAG.get(`${key}=${tags[key]}`) ?? KINDS_BY_TAG.get(`${key}=*`);
    if (kind === undefined || !shapes.includes(SCENERY_KINDS[kind].shape)) continue;
    // A road in a tunnel stays, since a route may follow it.
    const isBuried = key !== "highway" && tags.tunnel !== undefined && tags.tunnel !== "no";
    if (!isBuried) best = Math.min(kind, best ?? kind);
  }
  return best;
}
