import fc from "fast-check";
import type { PbfWriter } from "pbf";
import { describe, expect, test } from "vitest";
import { MapDraft } from "@/dev/town/MapDraft";
import { encodePbf, frame, message } from "@/dev/town/pbfWriter";
import { ExtractError } from "@/server/src/routing/osm/elements";
import { extractOf, regionOfBytes, STREET, type Sketch } from "./tinyMaps";

const nodes: Sketch["nodes"] = { a: [0, 0], b: [500, 0] };
const GOOD = extractOf({ nodes, ways: { ab: STREET } });

const rawBlock = (type: string, write: (pbf: PbfWriter) => void) =>
  frame(
    type,
    message((blob) => blob.writeBytesField(1, message(write))),
  );
const headerNeeding = (feature: string) =>
  rawBlock("OSMHeader", (pbf) => pbf.writeStringField(4, feature));

/** Not compressed, with ways before nodes, nodes stored one by one, and a grid of its own. */
const UNUSUAL = (() => {
  const way = message((pbf) => {
    pbf.writeVarintField(1, 7);
    pbf.writePackedVarint(2, [1]);
    pbf.writePackedVarint(3, [2]);
    pbf.writePackedSVarint(8, [-1, -1]);
  });
  const node = (id: number, lat: number, lng: number) =>
    message((pbf) => {
      pbf.writeSVarintField(1, id);
      pbf.writeSVarintField(8, lat);
      pbf.writeSVarintField(9, lng);
    });
  const data = rawBlock("OSMData", (pbf) => {
    pbf.writeBytesField(
      1,
      message((table) =>
        ["", "highway", "path"].forEach((text) => table.writeStringField(1, text)),
      ),
    );
    pbf.writeBytesField(
      2,
      message((group) => group.writeBytesField(3, way)),
    );
    pbf.writeBytesField(
      2,
      message((group) =>
        [node(-1, 0, 0), node(-2, 300, 500)].forEach((each) => group.writeBytesField(1, each)),
      ),
    );
    pbf.writeVarintField(17, 10_000);
    pbf.writeVarintField(19, -33e9);
    pbf.writeVarintField(20, 151e9);
  });
  return Buffer.concat([headerNeeding("OsmSchema-V0.6"), data]);
})();

test("the format's rarer forms are read too", async () => {
  expect((await regionOfBytes(UNUSUAL)).bbox).toEqual([151, -33, 151.005, -32.997]);
});

test("positions are read from the ways where a file keeps them there, bar those it did not know", async () => {
  const draft = new MapDraft();
  const unknown = 214_748_364;
  const positions = { lats: [48e6, 48_001_000, unknown], lngs: [-14e6, -13_998_000, unknown] };
  draft.ways.push({ id: 1, nodeIds: [5, 3, 4], tags: STREET, positions });
  expect((await regionOfBytes(encodePbf(draft))).bbox).toEqual([-14, 48, -13.998, 48.001]);
});

describe("an extract is refused", () => {
  const flipped = Buffer.from(GOOD);
  flipped[GOOD.length - 10] ^= 0xff;
  const zstd = frame(
    "OSMData",
    message((pbf) => pbf.writeBytesField(7, GOOD)),
  );

  test.each<[string, Uint8Array, string]>([
    ["that is empty", new Uint8Array(), "is not an OpenStreetMap extract"],
    ["in XML", Buffer.from('<?xml version="1.0"?><osm></osm>'), "is not an OpenStreetMap extract"],
    ["that is cut short", GOOD.subarray(0, -5), "is cut short"],
    ["with a damaged block", flipped, "is damaged"],
    ["with history", headerNeeding("HistoricalInformation"), '"HistoricalInformation"'],
    ["in another compression", Buffer.concat([GOOD, zstd]), "is packed with zstd"],
    ["with no ways", extractOf({ nodes, ways: {} }), "has no roads"],
    [
      "with only a river",
      extractOf({ nodes, ways: { ab: { waterway: "river" } } }),
      "has no roads",
    ],
    ["whose roads have no nodes", extractOf({ nodes: {}, ways: { ab: STREET } }), "has no roads"],
  ])("%s", async (_, bytes, reason) => {
    await expect(regionOfBytes(bytes)).rejects.toThrow(reason);
  });

  test("wherever it is cut", async () => {
    for (let length = 0; length < GOOD.length; length += 3) {
      await expect(regionOfBytes(GOOD.subarray(0, length))).rejects.toThrow(ExtractError);
    }
  });
});

test("with any byte changed, an extract is either read or refused with a reason", async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(UNUSUAL.length - 1), fc.nat(255), async (at, byte) => {
      const outcome = await regionOfBytes(UNUSUAL.with(at, byte)).catch((error) => error);
      if (outcome instanceof Error) expect(outcome).toBeInstanceOf(ExtractError);
      else expect(outcome.data.network.lengthM).toHaveLength(1);
    }),
    { seed: 5, numRuns: 200, unbiased: true },
  );
});
