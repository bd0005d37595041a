import { bboxOfTile, type TileAddress } from "@/core/tiles";
import type { Region } from "../../routing/Region";
import { contoursOf } from "./contours";
import { groundOf } from "./ground";
import { areaLabels, MIN_TOWN_ZOOM, townLabels } from "./labels";
import { encodeTile, TILE_MARGIN } from "./tileShapes";

/** Bounds a tile's time and size. The smallest things are the first to be left out. */
const MAX_SHAPES_PER_REGION = 20_000;

export function drawTile(regions: readonly Region[], tile: TileAddress): Uint8Array {
  const bbox = bboxOfTile(tile, TILE_MARGIN);
  const scenery = regions
    .flatMap((region) => region.sceneryIn(bbox, tile.z, MAX_SHAPES_PER_REGION))
    .filter(({ properties: { layer } }) =>
      layer === "place" ? tile.z >= MIN_TOWN_ZOOM : layer !== "coastline",
    );
  const has = (layer: string): boolean =>
    scenery.some(({ properties }) => properties.layer === layer);
  return encodeTile(tile, [
    ...groundOf(regions, tile, has("road")),
    ...contoursOf(regions, tile),
    ...scenery,
    ...areaLabels(scenery),
    ...townLabels(has("place") ? regions : [], bbox, tile.z),
  ]);
}
