import { gzipSync } from "node:zlib";
import { zipSync } from "fflate";
import { expect, test } from "vitest";
import { hgtTile } from "@/dev/town/hill";
import { coordinateSystem, type Pair } from "@/server/src/routing/coordinateSystem";
import { geoTiffOf, heightsAround } from "./terrainFiles";
import { STREET, tinyMap } from "./tinyMaps";

/** On the line between two tiles, south and west of zero. */
const origin = { lat: -33.5, lng: -70 };
const heightAt = heightsAround(
  origin,
  (east, north) => 1500 + Math.max(-900, Math.min(900, 0.1 * east + 0.05 * north)),
);
const tiles = [-70.5, -69.5].map((lng) => hgtTile({ ...origin, lng }, heightAt, 241));
const [[name, bytes]] = tiles;

function inUtm(code: number, eastM = 0) {
  const utm = coordinateSystem("32719");
  const keys = { GTModelTypeGeoKey: 1, ProjectedCSTypeGeoKey: code };
  const [x, y] = utm.toPair(origin);
  return geoTiffOf(
    [x + eastM, y],
    20,
    200,
    (...pair: Pair) => heightAt(utm.toPosition(pair)),
    keys,
  );
}

const mapOver = (terrain) =>
  tinyMap({ origin, terrain, nodes: { a: [-1500, -1500], b: [1500, 1500] }, ways: { ab: STREET } });

test.each([
  [".hgt tiles", Object.fromEntries(tiles)],
  [
    ".hgt.gz tiles",
    Object.fromEntries(tiles.map(([tile, each]) => [`${tile.toLowerCase()}.gz`, gzipSync(each)])),
  ],
  [
    "a zip of tiles",
    {
      "I19.zip": zipSync({
        I19: Object.fromEntries(tiles),
        [`__MACOSX/._${name}`]: new Uint8Array(9),
      }),
    },
  ],
  ["projected GeoTIFFs", { "west.tif": inUtm(32719, -2000), "east.tif": inUtm(32719, 2000) }],
])("heights are read from %s", async (_, terrain) => {
  const { ascentM, descentM } = (await mapOver(terrain)).leg("walk", [-1000, -1000], [1000, 1000]);
  expect(Math.abs(ascentM! - 300)).toBeLessThanOrEqual(1);
  expect(descentM).toBe(0);
});

test.each([
  [name, bytes.subarray(0, -100), `${name} is cut short`],
  [`${name}.gz`, gzipSync(bytes).subarray(0, -100), ".gz is damaged"],
  ["hills.hgt", bytes, "must be named after its south-west corner"],
  ["N42E001.hgt", bytes, "has no way that the terrain covers"],
  ["hills.zip", zipSync({ "readme.txt": bytes }), "holds no .hgt tile"],
  ["hills.tif", Buffer.from("<html>Please sign in</html>"), "hills.tif is not terrain"],
  ["cut.tif", inUtm(32719).subarray(0, -1000), "cut.tif is damaged"],
  ["own.tif", inUtm(32767), "own.tif is in a coordinate system that is not read"],
])("%s is refused with its fault", async (file, content, reason) => {
  await expect(mapOver({ [file]: content })).rejects.toThrow(reason);
});
