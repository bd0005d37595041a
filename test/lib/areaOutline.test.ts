import fc from "fast-check";
import { expect, test } from "vitest";
import { bboxAround, bboxContains, offsetBy } from "@/core/geo";
import { bboxOfTile, isWithinAny, tileAt, tileName } from "@/core/tiles";
import { tilesAlong, tilesOfView } from "@/lib/areas/areaOutline";
import { unknownParts } from "@/lib/areas/unknownParts";
import { middleOf } from "@/lib/map/camera";
import { LINZ } from "../support/factories";

const nameAt = (position) => tileName(tileAt(position, 14));

test.each([LINZ, { lat: -16.8, lng: 179.95 }])(
  "a route's area is a strip along it, from %o",
  (start) => {
    const tiles = tilesAlong([start, offsetBy(start, 20_000, 20_000)]);
    for (let alongM = 0; alongM <= 20_000; alongM += 100)
      for (const asideM of [-400, 400])
        expect(tiles).toContain(nameAt(offsetBy(start, alongM + asideM, alongM)));
    const corner = nameAt(offsetBy(start, 0, 12_000));
    expect(tiles).not.toContain(corner);
    expect(tilesOfView(bboxAround(start, 15_000))).toContain(corner);
  },
);

test("a view or a route past the limit has no area", () => {
  expect(tilesOfView([-180, -90, 180, 90])).toBeNull();
  expect(tilesAlong([LINZ, { lat: -40, lng: -60 }])).toBeNull();
});

test("every place is either known or in exactly one unknown part", () => {
  const place = fc.record({
    lat: fc.integer({ min: -80, max: 80 }),
    lng: fc.integer({ min: -180, max: 180 }),
  });
  const knownTile = fc
    .tuple(place, fc.integer({ min: 1, max: 5 }))
    .map(([at, z]) => tileName(tileAt(at, z)));
  fc.assert(
    fc.property(fc.array(knownTile), place, (known, at) => {
      const tile = tileAt(at, 9);
      const parts = unknownParts([{ z: 0, x: 0, y: 0 }], known);
      expect(parts.filter((part) => bboxContains(part, middleOf(bboxOfTile(tile))))).toHaveLength(
        isWithinAny(new Set(known), tile) ? 0 : 1,
      );
    }),
    { seed: 1 },
  );
});
