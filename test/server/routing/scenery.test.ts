import type { Polygon } from "geojson";
import { beforeAll, expect, test } from "vitest";
import { bboxAround, distanceM } from "@/core/geo";
import { STREET, tinyMap } from "./tinyMaps";

const HIGH_STREET = { ...STREET, name: "High Street" };
let map: Awaited<ReturnType<typeof tinyMap>>;

beforeAll(async () => {
  // oxfmt-ignore
  map = await tinyMap({
    nodes: {
      T: [0, 50, { place: "town", name: "Upton" }], V: [9000, 50, { place: "village", name: "Downton" }],
      a: [0, 0], b: [300, 0], c: [600, 0], d: [900, 0], e: [9000, 0], f: [9300, 0],
      g: [0, 100], h: [400, 100], i: [400, 500], j: [0, 500],
      k: [0, -200], l: [3000, -200], m: [3000, -3000], n: [0, -3000],
      o: [1000, -1000], p: [1500, -1500], q: [1500, -1000],
      r: [500, 20], s: [510, 20], t: [510, 30],
    },
    ways: {
      ab: HIGH_STREET, bc: HIGH_STREET, cd: HIGH_STREET, ef: HIGH_STREET,
      de: { highway: "primary", access: "private" },
      ag: { highway: "footway", name: "Park Walk" },
      gjihg: { leisure: "park", name: "Abbey Park" },
      klm: {}, knm: {}, opqo: {},
      rstr: { building: "house", name: "Rose Cottage" },
      ak: { waterway: "stream", tunnel: "culvert" },
      gh: { landuse: "forest" },
    },
    relations: [
      ["outer:klm inner:opqo outer:knm", { type: "multipolygon", natural: "water", name: "The Mere" }],
      ["outer:klm outer:zz", { type: "multipolygon", natural: "wood" }],
    ],
  });
});

const kindsAt = (zoom: number, radiusM = 20_000) => {
  const features = map.region.sceneryIn(bboxAround(map.at("f"), radiusM), zoom);
  return [...new Set(features.map(({ properties }) => properties.class))].sort().join(" ");
};

test("smaller things appear as the zoom grows, and buried or unclosed ones never", () => {
  expect(kindsAt(4)).toBe("");
  expect(kindsAt(9)).toBe("primary town water");
  expect(kindsAt(12)).toBe("park primary street town village water");
  expect(kindsAt(14)).toBe("building park path primary street town village water");
});

test("a limit keeps what appears first", () => {
  const kept = map.region.sceneryIn(map.region.bbox, 14, 1);
  expect(kept.map(({ properties }) => properties.class)).toEqual(["primary"]);
});

test("only what touches the box is given", () => {
  expect(kindsAt(14, 100)).toBe("street");
  expect(map.region.sceneryIn([170, -90, -170, 90], 14)).toEqual([]);
  expect(map.region.sceneryIn([10, -90, -170, 90], 9)).toHaveLength(3);
});

test("a lake mapped as several ways is one polygon with its island as a hole, wound as GeoJSON asks", () => {
  const [lake] = map.region.sceneryIn(bboxAround(map.at("m"), 10), 14);
  const letterAt = ([lng, lat]: number[]) =>
    [..."klmnopq"].find((letter) => distanceM(map.at(letter), { lat, lng }) < 1);
  expect(lake.properties).toEqual({ layer: "water", class: "water", name: "The Mere" });
  expect((lake.geometry as Polygon).coordinates.map((ring) => ring.map(letterAt).join(""))).toEqual(
    ["knmlk", "oqpo"],
  );
});

test("a street is named once in each locality, at its middle", () => {
  const places = map.region.namedPlaces();
  expect(places.map(({ kind, name, locality }) => [kind, name, locality].join()).sort()).toEqual([
    "park,Abbey Park,Upton",
    "settlement,Downton,",
    "settlement,Upton,",
    "street,High Street,Downton",
    "street,High Street,Upton",
    "street,Park Walk,Upton",
  ]);
  const inUpton = places.find(
    ({ name, locality }) => name === "High Street" && locality === "Upton",
  );
  expect(distanceM(inUpton!, map.at([450, 0]))).toBeLessThan(1);
});

test("a position is named after the park around it, or else the nearest street within reach", () => {
  const nameAt = (east: number, north: number) => map.region.nameAt(map.at([east, north]), 80);
  expect([nameAt(5, 105), nameAt(20, 60), nameAt(700, 79), nameAt(700, 81)]).toEqual([
    "Abbey Park",
    "Park Walk",
    "High Street",
    undefined,
  ]);
});
