import { expect, test } from "vitest";
import { distanceM } from "@/core/geo";
import { coordinateSystem } from "@/server/src/routing/coordinateSystem";

// The projected values are PROJ's.
test.each([
  ["Linz", 31255, 71036, 351747, 48.3, 14.29],
  ["Amsterdam", 28992, 121138, 487018, 52.37, 4.89],
  ["Brussels", 31370, 148679, 171067, 50.85, 4.35],
  ["London", 27700, 530591, 179571, 51.5, -0.12],
  ["Stuttgart", 31467, 3513305, 5404738, 48.78, 9.18],
  ["Berlin", 25833, 391440, 5820080, 52.52, 13.4],
  ["Paris", 2154, 652311, 6862415, 48.86, 2.35],
  ["Zürich", 2056, 2683186, 1247157, 47.37, 8.54],
  ["New York", 2263, 998114, 194309, 40.7, -73.95],
  ["Toronto", 2952, 316892, 4838905, 43.69, -79.35],
  ["Melbourne", 7855, 320423, 5813305, -37.81, 144.96],
  ["Oslo", 3857, 1196685, 8379728, 59.91, 10.75],
])("a tree in %s lands within 3 m from EPSG:%i", (_, code, x, y, lat, lng) => {
  const position = coordinateSystem(`epsg:${code}`).toPosition([x, y]);
  expect(distanceM(position, { lat, lng })).toBeLessThan(3);
});

test("a PROJ definition can stand in for a code", () => {
  const { lat, lng } = coordinateSystem("+proj=utm +zone=33 +datum=WGS84").toPosition([500_000, 0]);
  expect([lat, lng]).toEqual([expect.closeTo(0, 6), expect.closeTo(15, 6)]);
});

test("an unknown system, or one that would misplace trees, is refused", () => {
  expect(() => coordinateSystem("EPSG:99")).toThrow("not a known coordinate system");
  expect(() => coordinateSystem("Lambert")).toThrow("not a known coordinate system");
  expect(() => coordinateSystem("EPSG:26717")).toThrow("exactly enough");
});
