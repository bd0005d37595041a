import { expect, test } from "vitest";
import { dataDirWithRegion } from "@/dev/preparedRegions";
import { pointsAlongStreets } from "@/dev/town/streetPoints";
import { openRegionStore } from "@/server/src/routing/regionStore";
import { regionsDirectory } from "@/server/src/settings";
import { groundAt } from "../server/tiles/readTile";
import { sampleFileOrSkip } from "../support/sampleFiles";

async function regionsOf(extract) {
  const DATA_DIR = await dataDirWithRegion(extract);
  return (await openRegionStore(regionsDirectory({ DATA_DIR }))).regions();
}

const malta = sampleFileOrSkip("osm/malta.osm.pbf");
const porto = sampleFileOrSkip("osm/porto.osm.pbf");

test.skipIf(!malta)("Malta's streets stand on land, and its harbour is water", async () => {
  const regions = await regionsOf(malta);
  const streets = pointsAlongStreets(regions[0], { count: 12, seed: 3, mode: "drive", maxGapM: 0 });
  const valletta = { lat: 35.8989, lng: 14.5146 };
  for (const street of [valletta, ...streets]) expect(groundAt(regions, street, 14)).toBe("land");
  expect(groundAt(regions, { lat: 35.8962, lng: 14.5205 }, 14)).toBe("water");
  expect(groundAt(regions, { lat: 35.97, lng: 14.55 }, 10)).toBe("water");
});

test.skipIf(!porto)(
  "Porto's seafront stands on land, though its extract has no coastline",
  async () => {
    const regions = await regionsOf(porto);
    for (const seafront of [
      { lat: 41.1565, lng: -8.6815 },
      { lat: 41.2015, lng: -8.7125 },
    ])
      expect([11, 14].map((zoom) => groundAt(regions, seafront, zoom))).toEqual(["land", "land"]);
  },
);
