import { expect, test } from "vitest";
import { distanceM } from "@/core/geo";
import { dataDirWithRegion } from "@/dev/preparedRegions";
import { namePlace } from "@/server/src/features/places/placeNames";
import { searchPlaces } from "@/server/src/features/places/placeSearch";
import { openRegionStore } from "@/server/src/routing/regionStore";
import { regionsDirectory } from "@/server/src/settings";
import { sampleFileOrSkip } from "@/test/support/sampleFiles";

const liechtenstein = sampleFileOrSkip("osm/liechtenstein.osm.pbf");
const porto = sampleFileOrSkip("osm/porto.osm.pbf");

async function regionsOf(extract) {
  const DATA_DIR = await dataDirWithRegion(extract);
  return (await openRegionStore(regionsDirectory({ DATA_DIR }))).regions();
}

test.skipIf(!liechtenstein)("a street by a border has its own town and country", async () => {
  const regions = await regionsOf(liechtenstein);
  expect(searchPlaces(regions, "Rheinstr. 5, Vaduz")[0]).toMatchObject({
    name: "Rheinstrasse",
    country: "Liechtenstein",
  });
  expect(searchPlaces(regions, "Schaaner Strasse, Bendern")[0].country).toBe("Liechtenstein");
  expect(searchPlaces(regions, "Fuerst Franz Josef Strasse")[0].name).toBe(
    "Fürst-Franz-Josef-Strasse",
  );
  expect(namePlace(regions, { lat: 47.14, lng: 9.52 })).toBe("Badwegli, Vaduz");
});

test.skipIf(!porto)("where an extract has no towns, its streets take the world's", async () => {
  const regions = await regionsOf(porto);
  const inTheOldTown = { lat: 41.144, lng: -8.613 };
  const namesakes = searchPlaces(regions, "Rua das Flores", inTheOldTown);
  expect(new Set(namesakes.flatMap(({ area }) => area ?? [])).size).toBe(8);
  expect(distanceM(namesakes[0], inTheOldTown)).toBeLessThan(200);
  expect(searchPlaces(regions, "Rua das Flores, Porto")).toEqual([
    { ...namesakes[0], area: "Porto" },
  ]);
  expect(searchPlaces(regions, "Rua de Brito Capelo, Matosinhos")).toHaveLength(1);
});
