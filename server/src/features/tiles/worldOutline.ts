import { createRequire } from "node:module";
import type { MultiPolygon, Polygon, Position } from "geojson";
import { feature, mesh } from "topojson-client";
import type { GeometryCollection, Topology } from "topojson-specification";
import { bboxContains, type Bbox } from "@/core/geo";
import { ringContains } from "../../routing/scenery/rings";
import { areaShape, extentOf, heartOf, labelShape, ringAround, type Shape } from "./tileShapes";

type Atlas = Topology<{
  land: GeometryCollection;
  countries: GeometryCollection<{ name: string }>;
}>;

interface Part {
  shape: Shape;
  extent: Bbox;
  zooms: [first: number, last: number];
}

const MAX_COUNTRY_NAME_ZOOM = 5;
/** Closer in, a border this rough would run through the wrong villages. */
const MAX_BORDER_ZOOM = 8;
/** The room that a country's name needs around it, in degrees at zoom 0. */
const NAME_ROOM = 12;

/** The atlas lets a line jump from 180 to -180, which a flat map would draw across the world. */
function unwrapped(line: Position[]): Position[] {
  let previous = line[0][0];
  return line.map(([lng, lat]) => [
    (previous = lng - 360 * Math.round((lng - previous) / 360)),
    lat,
  ]);
}

/** Antarctica's coast goes once round the world, and is closed along the pole. */
function closed(ring: Position[]): Position[] {
  const [first, last] = [ring[0], ring[ring.length - 1]];
  return first[0] === last[0] ? ring : [...ring, [last[0], -90], [first[0], -90], first];
}

function polygonsOf(geometry: Polygon | MultiPolygon): Position[][][] {
  const polygons = geometry.type === "Polygon" ? [geometry.coordinates] : geometry.coordinates;
  return polygons.map((rings) =>
    rings
      .filter((ring) => ring.some(([, lat]) => lat > -89))
      .map((ring) => closed(unwrapped(ring))),
  );
}

function countryName(name: string, polygons: Position[][][]): Part {
  const mainland = polygons.reduce((a, b) => (a[0].length >= b[0].length ? a : b));
  const middle = heartOf(mainland);
  return {
    shape: labelShape(middle, { layer: "country", name }),
    extent: extentOf([middle]),
    zooms: [Math.log2(NAME_ROOM / middle.distance), MAX_COUNTRY_NAME_ZOOM],
  };
}

function readAtlas(): Part[] {
  const atlas = createRequire(import.meta.url)("world-atlas/countries-50m.json") as Atlas;
  const { land, countries } = atlas.objects;
  return [
    ...polygonsOf(feature(atlas, land).features[0].geometry as MultiPolygon).map((rings): Part => ({
      shape: areaShape("continent", rings),
      extent: extentOf(rings[0]),
      zooms: [0, Infinity],
    })),
    ...mesh(atlas, countries, (one, other) => one !== other).coordinates.map(
      (coordinates): Part => ({
        shape: {
          type: "Feature",
          geometry: { type: "LineString", coordinates },
          properties: { layer: "border" },
        },
        extent: extentOf(coordinates),
        zooms: [0, MAX_BORDER_ZOOM],
      }),
    ),
    ...feature(atlas, countries).features.map(({ properties, geometry }) =>
      countryName(properties.name, polygonsOf(geometry as Polygon | MultiPolygon)),
    ),
  ];
}

let parts: Part[] | undefined;

/** Natural Earth's land, borders and country names, which are true to a few kilometres. */
export function worldOutlineIn([west, south, east, north]: Bbox, zoom: number): Shape[] {
  const touches = (extent: Bbox): boolean =>
    extent[1] <= north &&
    extent[3] >= south &&
    [-360, 0, 360].some((turn) => extent[0] + turn <= east && extent[2] + turn >= west);
  return (parts ??= readAtlas())
    .filter(({ extent, zooms }) => zoom >= zooms[0] && zoom <= zooms[1] && touches(extent))
    .map(({ shape }) => shape);
}

export function hasLandIn(bbox: Bbox): boolean {
  const rings = worldOutlineIn(bbox, Infinity).flatMap(
    ({ geometry }) => (geometry as Polygon).coordinates,
  );
  const isAshore = ([lng, lat]: Position): boolean =>
    rings.filter((ring) => ringContains(ring.flat(), lng, lat)).length % 2 === 1;
  return (
    rings.some((ring) => ring.some(([lng, lat]) => bboxContains(bbox, { lat, lng }))) ||
    ringAround(bbox).some(isAshore)
  );
}
