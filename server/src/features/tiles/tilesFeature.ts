import { hash } from "node:crypto";
import { gunzipSync, gzipSync } from "node:zlib";
import cors from "cors";
import { Router } from "express";
import { LRUCache } from "lru-cache";
import { z } from "zod";
import { urlNumber, wholeNumberWithin } from "@/core/api/fields";
import { MAX_TILE_ZOOM, TILE_MEDIA_TYPE, TILES_PATH, type TileAddress } from "@/core/tiles";
import type { Context } from "../../context";
import type { Feature } from "../../http/feature";
import { parseInput } from "../../http/input";
import { drawTile } from "./drawTile";

const CACHE_BYTES = 32 * 1024 * 1024;
const CACHE_TILES = 20_000;
/** A new region shows within ten minutes, and a browser with no signal keeps its streets for a month. */
const CACHE_CONTROL = "public, max-age=600, stale-while-revalidate=2592000";

const OFF_THE_WORLD = "A tile's x and y run from 0 to one less than 2 to the power of its zoom.";
const placeField = urlNumber(wholeNumberWithin(0, 2 ** MAX_TILE_ZOOM, () => OFF_THE_WORLD));
const addressSchema = z
  .object({
    z: urlNumber(
      wholeNumberWithin(0, MAX_TILE_ZOOM, () => `A tile's zoom is 0 to ${MAX_TILE_ZOOM}.`),
    ),
    x: placeField,
    y: placeField,
  })
  .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z, OFF_THE_WORLD);

/** The streets under the browser's map. Phones bring their own. */
export function tilesFeature({ regionStore }: Context): Feature {
  const cache = new LRUCache<string, Buffer>({
    max: CACHE_TILES,
    maxSize: CACHE_BYTES,
    sizeCalculation: (packed) => packed.length,
  });
  let cachedRegions = regionStore.regions();

  function packedTile(tile: TileAddress): Buffer {
    if (cachedRegions !== regionStore.regions()) cache.clear();
    cachedRegions = regionStore.regions();
    const key = `${tile.z}/${tile.x}/${tile.y}`;
    // The copy lets go of zlib's larger buffer.
    const packed = cache.get(key) ?? Buffer.from(gzipSync(drawTile(cachedRegions, tile)));
    cache.set(key, packed);
    return packed;
  }

  const pages = Router().get(`${TILES_PATH}/:z/:x/:y`, cors(), (request, response) => {
    const packed = packedTile(parseInput(addressSchema, request.params) as TileAddress);
    response.type(TILE_MEDIA_TYPE).vary("Accept-Encoding");
    response.set({ "Cache-Control": CACHE_CONTROL, ETag: `W/"${hash("sha1", packed)}"` });
    if (request.acceptsEncodings("gzip")) response.set("Content-Encoding", "gzip").send(packed);
    else response.send(gunzipSync(packed));
  });
  return { pages };
}
