import { expect, test } from "vitest";
import { tileAt } from "@/core/tiles";
import { contoursOf } from "@/server/src/features/tiles/contours";
import { encodeTile } from "@/server/src/features/tiles/tileShapes";
import { heightsAround, terrainOf, type Relief } from "../routing/terrainFiles";
import { ORIGIN, STREET, tinyMap } from "../routing/tinyMaps";
import { featuresOf } from "./readTile";

test("a contour keeps to its height, and ends where the terrain does", async () => {
  const slope: Relief = (east) => 1000 + 0.1 * east;
  const { region } = await tinyMap({
    nodes: { a: [0, 0], b: [500, 0] },
    ways: { ab: STREET },
    terrain: terrainOf((east, north) => (Math.abs(north) > 400 ? NaN : slope(east, north))),
  });
  const contoursAt = (zoom) => {
    const tile = tileAt(ORIGIN, zoom);
    return featuresOf(encodeTile(tile, contoursOf([region], tile)), "contour");
  };
  const { x, y, z } = tileAt(ORIGIN, 14);
  const named = contoursAt(z).filter(({ properties }) => properties.name);
  expect(named.length).toBeGreaterThan(2);
  expect(contoursAt(z).length).toBeGreaterThan(15);
  for (const contour of named) {
    const { coordinates } = contour.toGeoJSON(x, y, z).geometry as { coordinates: number[][] };
    for (const [lng, lat] of coordinates) {
      const heightM = heightsAround(ORIGIN, slope)({ lat, lng });
      expect(`${Math.floor(heightM)} m`).toBe(contour.properties.name);
    }
  }
  expect(contoursAt(9)).toEqual([]);
});
