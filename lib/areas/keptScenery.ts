import { classifyRings, VectorTile } from "@mapbox/vector-tile";
import { PbfReader } from "pbf";
import { boxTouches, joinBounds, leastDistanceM } from "@/core/boxes";
import type { Bbox, LatLng } from "@/core/geo";
import { fromWorld } from "@/core/mercator";
import { finestTilesOver, MAX_TILE_ZOOM, tileName, type TileAddress } from "@/core/tiles";
import { middleOf } from "../map/camera";
import { tileFiles } from "../storage/tileFiles";

/** The layers of a street tile that a phone draws, from the bottom up. */
const LAYERS = ["water", "waterway", "road", "path"] as const;
const TILES_AT_ONCE = 9;
/** Each is a native view. Those farthest from the middle are left out. */
const MAX_SHAPES = 500;

export interface SceneryShape {
  key: string;
  layer: (typeof LAYERS)[number];
  points: LatLng[];
  /** The islands in water. */
  holes: LatLng[][];
  bounds: Bbox;
}

function shapesOf(tile: TileAddress, bytes: Uint8Array): SceneryShape[] {
  const { layers } = new VectorTile(new PbfReader(bytes));
  return LAYERS.flatMap((layer) =>
    Array.from({ length: layers[layer]?.length ?? 0 }, (_, index) => {
      const feature = layers[layer].feature(index);
      const toLatLng = ({ x, y }: { x: number; y: number }): LatLng =>
        fromWorld({
          x: (tile.x + x / feature.extent) / 2 ** tile.z,
          y: (tile.y + y / feature.extent) / 2 ** tile.z,
        });
      const lines = feature.loadGeometry();
      const parts = layer === "water" ? classifyRings(lines) : lines.map((line) => [line]);
      return parts.map((rings, part) => {
        const [points, ...holes] = rings.map((ring) => ring.map(toLatLng));
        const bounds = points.map(({ lat, lng }): Bbox => [lng, lat, lng, lat]).reduce(joinBounds);
        return { key: `${tileName(tile)} ${layer} ${index} ${part}`, layer, points, holes, bounds };
      });
    }).flat(),
  );
}

/** The kept ways and water in a box, in the order that they are drawn. */
export async function keptSceneryIn(bbox: Bbox): Promise<SceneryShape[]> {
  const read = async (tile: TileAddress): Promise<SceneryShape[]> => {
    const bytes = await tileFiles.read(tileName(tile));
    return bytes ? shapesOf(tile, bytes) : [];
  };
  const byTile = await Promise.all(finestTilesOver(bbox, MAX_TILE_ZOOM, TILES_AT_ONCE).map(read));
  const middle = middleOf(bbox);
  const nearest = byTile
    .flat()
    .filter(({ bounds }) => boxTouches(bbox, bounds))
    .map((shape) => ({ shape, awayM: leastDistanceM(middle, shape.bounds) }))
    .sort((a, b) => a.awayM - b.awayM)
    .slice(0, MAX_SHAPES)
    .map(({ shape }) => shape);
  return LAYERS.flatMap((layer) => nearest.filter((shape) => shape.layer === layer));
}
