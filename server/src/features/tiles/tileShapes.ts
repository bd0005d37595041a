import { fromGeojsonVt } from "@maplibre/vt-pbf";
import type { Feature, Geometry, Position } from "geojson";
import GeoJSONVT, { type LegacyTile } from "geojson-vt";
import polylabel from "polylabel";
import type { Bbox } from "@/core/geo";
import { MAX_TILE_ZOOM, type TileAddress } from "@/core/tiles";

/** Anything that a tile draws. The browser map's style knows it by its layer and class. */
export type Shape = Feature<Geometry, { layer: string; class?: string; name?: string }>;

/** Steps along a tile's side: about 20 cm each in the closest tiles. */
export const TILE_EXTENT = 8192;
/** The share of its side that a tile draws beyond its edges, so that wide lines join up. */
export const TILE_MARGIN = 1 / 64;

export function areaShape(layer: string, rings: Position[][]): Shape {
  return {
    type: "Feature",
    geometry: { type: "Polygon", coordinates: rings },
    properties: { layer },
  };
}

export function labelShape(coordinates: Position, properties: Shape["properties"]): Shape {
  return { type: "Feature", geometry: { type: "Point", coordinates }, properties };
}

export function extentOf(positions: Position[]): Bbox {
  const box: Bbox = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lng, lat] of positions) {
    box[0] = Math.min(box[0], lng);
    box[1] = Math.min(box[1], lat);
    box[2] = Math.max(box[2], lng);
    box[3] = Math.max(box[3], lat);
  }
  return box;
}

/** The point deepest inside an area, with its distance from the edge in degrees. */
export function heartOf(rings: Position[][]): Position & { distance: number } {
  const [west, south, east, north] = extentOf(rings[0]);
  return polylabel(rings as [number, number][][], Math.max(east - west, north - south) / 50);
}

/** Anticlockwise from the south-west, and back to it. */
export function ringAround([west, south, east, north]: Bbox): Position[] {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

/** The shapes clipped and simplified, in steps of the tile. */
export function clipToTile({ z, x, y }: TileAddress, features: Shape[]): LegacyTile["features"] {
  const index = new GeoJSONVT(
    { type: "FeatureCollection", features },
    {
      maxZoom: MAX_TILE_ZOOM,
      indexMaxZoom: 0,
      extent: TILE_EXTENT,
      buffer: TILE_EXTENT * TILE_MARGIN,
    },
  );
  return index.getTile(z, x, y)?.features ?? [];
}

/** Packs the shapes as a Mapbox Vector Tile. */
export function encodeTile(tile: TileAddress, features: Shape[]): Uint8Array {
  const layers: Record<string, LegacyTile> = {};
  for (const feature of clipToTile(tile, features)) {
    const { layer, ...tags } = feature.tags as Shape["properties"];
    (layers[layer] ??= { features: [] }).features.push({ ...feature, tags });
  }
  return fromGeojsonVt(layers, { version: 2, extent: TILE_EXTENT });
}
