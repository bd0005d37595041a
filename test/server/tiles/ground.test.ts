import { describe, expect, test } from "vitest";
import { tileAt } from "@/core/tiles";
import { dataDirWithRegion } from "@/dev/preparedRegions";
import { pointsAlongStreets } from "@/dev/town/streetPoints";
import { joinPieces, landRings } from "@/server/src/features/tiles/coast";
import { drawTile } from "@/server/src/features/tiles/drawTile";
import { openRegionStore } from "@/server/src/routing/regionStore";
import { ringContains } from "@/server/src/routing/scenery/rings";
import { regionsDirectory } from "@/server/src/settings";
import { sampleFileOrSkip } from "@/test/support/sampleFiles";
import { featuresOf } from "./readTile";

const encloses = (rings, [lng, lat]) =>
  rings.filter((ring) => ringContains(ring.flat(), lng, lat)).length % 2 === 1;

/** Paints the ground's layers in the style's order, and says what is on top. */
function groundAt(regions, position, zoom) {
  const { x, y, z } = tileAt(position, zoom);
  const bytes = drawTile(regions, { x, y, z });
  const covers = (feature) => {
    const { type, coordinates } = feature.toGeoJSON(x, y, z).geometry;
    return encloses(type === "Polygon" ? coordinates : coordinates.flat(), [
      position.lng,
      position.lat,
    ]);
  };
  const top = ["land", "sea", "continent", "ocean"].find((layer) =>
    featuresOf(bytes, layer).some(covers),
  );
  return top === "sea" || top === "ocean" ? "water" : "land";
}

async function regionsOf(extract) {
  const DATA_DIR = await dataDirWithRegion(extract);
  return (await openRegionStore(regionsDirectory({ DATA_DIR }))).regions();
}

test.each([
  ["the Sahara", 23, 10, "land"],
  ["the Atlantic", 30, -40, "water"],
  ["Chukotka, beyond the antimeridian", 66.8, -177, "land"],
  ["the Norwegian Sea, level with Chukotka", 67, 0, "water"],
  ["the Indian Ocean, level with Fiji", -16.4, 80, "water"],
  ["the Caspian", 42, 50.5, "water"],
  ["Antarctica", -80, 60, "land"],
])("the world outline has %s right", (_name, lat, lng, expected) => {
  expect([2, 13].map((zoom) => groundAt([], { lat, lng }, zoom))).toEqual([expected, expected]);
});

describe("a coast that the extract cuts off", () => {
  const FRAME = [0, 0, 10, 10];
  const landAt = (pieces, points) =>
    points.map((point) => encloses(landRings(joinPieces(pieces), FRAME), point));

  test("has land on its left, up to the frame", () => {
    const southwards = [
      [
        [4, 5],
        [4, 0.5],
      ],
      [
        [4, 10],
        [4, 5],
      ],
    ];
    expect(
      landAt(southwards, [
        [9, 9],
        [9, 0.2],
        [1, 5],
      ]),
    ).toEqual([true, true, false]);
  });

  test("is carried over a gap in the data", () => {
    const broken = [
      [
        [4, 10],
        [4, 5.2],
      ],
      [
        [4, 5],
        [4, 0],
      ],
    ];
    expect(
      landAt(broken, [
        [9, 5.1],
        [1, 5.1],
      ]),
    ).toEqual([true, false]);
  });

  test("leaves a strait open between two shores, with its island", () => {
    const strait = [
      [
        [7, 10],
        [7, 0],
      ],
      [
        [3, 0],
        [3, 10],
      ],
      [
        [4, 4],
        [6, 4],
        [5, 6],
        [4, 4],
      ],
    ];
    expect(
      landAt(strait, [
        [1, 5],
        [5, 8],
        [5, 5],
        [9, 5],
      ]),
    ).toEqual([true, false, true, true]);
  });
});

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
  // The first run prepares the whole city.
  180_000,
);
