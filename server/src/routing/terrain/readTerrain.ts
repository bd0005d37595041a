import { open, readFile } from "node:fs/promises";
import { basename } from "node:path";
import { gunzipSync } from "node:zlib";
import { unzipSync } from "fflate";
import { fileTypeFromFile } from "file-type";
import type { Bbox } from "@/core/geo";
import { fillVoids } from "./fillVoids";
import { geoTiffRaster } from "./geoTiff";
import { hgtRaster } from "./hgt";
import { gridOf, TerrainError, type Raster } from "./raster";
import type { HeightGrid } from "./Terrain";

/** A stop lies up to 500 m off the ways, and the map shows the hills around them. */
const MARGIN_DEGREES = 0.04;
const ARC_SECOND = 1 / 3600;
/** At one arc second, a square degree takes 52 MB. A wider region makes do with three. */
const MAX_FINE_SQUARE_DEGREES = 2;
/** Twice a tile of half an arc second, the finest published. */
const MAX_TILE_BYTES = 2 ** 28;

const TILE_NAME = /(^|\/)[^./][^/]*\.hgt$/i;

/** The heights that a file holds under a region. An archive may hold several tiles. */
export async function readTerrain(file: string, region: Bbox): Promise<HeightGrid[]> {
  const [west, south, east, north] = region;
  const isWide = (east - west) * (north - south) > MAX_FINE_SQUARE_DEGREES;
  const bbox = region.map((edge, side) => edge + (side < 2 ? -1 : 1) * MARGIN_DEGREES) as Bbox;
  const grids: HeightGrid[] = [];
  try {
    for await (const raster of rastersIn(file)) {
      const grid = await gridOf(raster, bbox, (isWide ? 3 : 1) * ARC_SECOND);
      if (grid) grids.push(grid);
    }
  } catch (cause) {
    const fault = cause instanceof TerrainError ? cause.message : "is damaged. Download it again.";
    throw new Error(`${file} ${fault}`, { cause });
  }
  grids.forEach(fillVoids);
  return grids;
}

async function* rastersIn(file: string): AsyncIterable<Raster> {
  const type = (await fileTypeFromFile(file))?.ext;
  if (type === "tif") {
    // Loaded only here, since it would slow every other command's start.
    const { firstImageIn } = await import("./tiffFile");
    const tiff = await open(file);
    try {
      yield geoTiffRaster(await firstImageIn(tiff));
    } finally {
      await tiff.close();
    }
  } else if (type === "zip") yield* tilesInZip(await readFile(file));
  else if (type === "gz") {
    const bytes = gunzipSync(await readFile(file), { maxOutputLength: MAX_TILE_BYTES });
    yield hgtRaster(basename(file), bytes);
  } else if (/\.hgt\b/i.test(basename(file))) yield hgtRaster(basename(file), await readFile(file));
  else throw new TerrainError("is not terrain in .hgt, .hgt.zip, .hgt.gz or GeoTIFF form.");
}

function* tilesInZip(archive: Uint8Array): Iterable<Raster> {
  const names: string[] = [];
  unzipSync(archive, {
    filter({ name, originalSize }) {
      if (TILE_NAME.test(name) && originalSize <= MAX_TILE_BYTES) names.push(name);
      return false;
    },
  });
  if (names.length === 0) throw new TerrainError("holds no .hgt tile. Unpack a GeoTIFF first.");
  for (const name of names) {
    const unpacked = unzipSync(archive, { filter: (entry) => entry.name === name });
    yield hgtRaster(basename(name), unpacked[name]);
  }
}
