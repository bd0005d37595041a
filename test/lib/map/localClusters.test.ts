import fc from "fast-check";
import { expect, test } from "vitest";
import { bboxAround, offsetBy } from "@/core/geo";
import { marksIn } from "@/lib/map/localClusters";
import { LINZ, newSpot } from "@/test/support/factories";

const bbox = bboxAround(LINZ, 5000);
const metres = fc.integer({ min: -2000, max: 2000 });
const spotAt = (northM, eastM) => newSpot(offsetBy(LINZ, northM, eastM));

test("every spot on the device is a marker or is counted in exactly one cluster", () => {
  const places = fc.array(fc.tuple(metres, metres), { maxLength: 60, size: "max" });
  fc.assert(
    fc.property(places, fc.integer({ min: 0, max: 20 }), (offsets, zoom) => {
      const { spots, clusters } = marksIn(
        offsets.map((offset) => spotAt(...offset)),
        { bbox, zoom },
      );
      expect(clusters.reduce((sum, { count }) => sum + count, spots.length)).toBe(offsets.length);
    }),
    { seed: 7 },
  );
});

test("a cluster names the zoom that parts it, unless its spots share one point", () => {
  const pair = [spotAt(0, 0), spotAt(0, 40)];
  const [{ expansionZoom }] = marksIn(pair, { bbox, zoom: 12 }).clusters;
  expect(marksIn(pair, { bbox, zoom: expansionZoom }).spots).toHaveLength(2);
  expect(marksIn([spotAt(0, 0), spotAt(0, 0)], { bbox, zoom: 20 }).clusters).toMatchObject([
    { count: 2, expansionZoom: null },
  ]);
});
