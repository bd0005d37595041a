import { describe, expect, test } from "vitest";
import { planSchema } from "@/core/api/plans";
import { distanceM, offsetBy } from "@/core/geo";
import { TRAVEL_MODES } from "@/core/travelModes";
import type { Tags } from "@/server/src/routing/osm/elements";
import { planRoute } from "@/server/src/routing/planRoute";
import { lineOf, ORIGIN, STREET, tinyMap, type Sketch } from "./tinyMaps";

/** A street east from a to d, 3 km long, with a side street at each of b and c. */
const MAIN_STREET: Sketch = {
  nodes: { a: [0, 0], b: [1000, 0], c: [2000, 0], d: [3000, 0], e: [1000, -900], f: [2000, -900] },
  ways: { abcd: STREET, be: STREET, cf: STREET },
};

const mainStreetWith = (nodes: Sketch["nodes"], ways: Sketch["ways"]) =>
  tinyMap({ nodes: { ...MAIN_STREET.nodes, ...nodes }, ways: { ...MAIN_STREET.ways, ...ways } });

describe("a stop beside the ways", () => {
  test("is reached by a gap that is drawn, and counted at walking pace", async () => {
    const { leg, at } = await tinyMap(MAIN_STREET);
    const onStreet = leg("drive", [200, 0], [700, 0]);
    const beside = leg("drive", [200, 100], [700, -50]);
    expect(onStreet).toMatchObject({
      distanceM: 500,
      durationS: 72,
      offRoadM: 0,
      startsOffRoad: false,
      endsOffRoad: false,
    });
    expect(beside).toMatchObject({
      distanceM: 650,
      durationS: 72 + 120,
      offRoadM: 150,
      startsOffRoad: true,
      endsOffRoad: true,
    });
    const corners = [at([200, 100]), at([200, 0]), at([700, 0]), at([700, -50])];
    expect(
      lineOf(beside).map((point, index) => Math.round(distanceM(point, corners[index]))),
    ).toEqual([0, 0, 0, 0]);
  });

  test("joins a way up to 500 m off", async () => {
    const { leg } = await tinyMap(MAIN_STREET);
    expect(leg("walk", "a", [500, 499])).toMatchObject({ estimated: false, offRoadM: 499 });
    expect(leg("walk", "a", [500, 501])).toMatchObject({ estimated: true, offRoadM: 0 });
  });

  test.each<[Tags, number]>([
    [STREET, 10],
    [{ ...STREET, tunnel: "building_passage" }, 10],
    [{ ...STREET, tunnel: "yes" }, 210],
    [{ highway: "motorway" }, 210],
    [{ highway: "motorway_link" }, 210],
    [{ highway: "trunk", motorroad: "yes" }, 210],
    [{ route: "ferry" }, 210],
  ])("next to %j is %d m from where a car stops", async (tags, offRoadM) => {
    const { leg } = await mainStreetWith({ x: [1000, 200], y: [2000, 200] }, { bxyc: tags });
    expect(leg("drive", "a", [1500, 210])).toMatchObject({ estimated: false, offRoadM });
  });

  test.each(TRAVEL_MODES)("passes over a cut-off scrap when going by %s", async (mode) => {
    const { leg } = await mainStreetWith({ x: [1400, 200], y: [1600, 200] }, { xy: STREET });
    expect(leg(mode, "a", [1500, 210])).toMatchObject({ estimated: false, offRoadM: 210 });
  });

  test("passes over a one-way street that cannot be left", async () => {
    const { leg } = await mainStreetWith({ x: [1000, 300] }, { bx: { ...STREET, oneway: "yes" } });
    expect(leg("drive", "x", "a")).toMatchObject({
      estimated: false,
      startParking: { walkM: 300 },
    });
    expect(leg("walk", "x", "a").offRoadM).toBe(0);
  });
});

describe("two stops close together", () => {
  test("are joined by a straight walk if that is shorter than their gaps, up to 100 m", async () => {
    const { leg } = await tinyMap(MAIN_STREET);
    const across = leg("drive", [300, 200], [399, 200]);
    expect(across).toMatchObject({ distanceM: 99, offRoadM: 99, durationS: 79, estimated: false });
    expect(lineOf(across)).toHaveLength(2);
    expect(leg("drive", [300, 200], [401, 200]).distanceM).toBe(501);
    expect(leg("drive", [300, 20], [350, 20]).distanceM).toBe(90);
  });

  test.each([0, 200, 5000])("on one point %d m from a way make an empty leg", async (northM) => {
    const { leg } = await tinyMap(MAIN_STREET);
    expect(leg("drive", [300, northM], [300, northM])).toMatchObject({
      distanceM: 0,
      durationS: 0,
      estimated: false,
    });
  });

  test("on a one-way street are a block's drive apart in the wrong direction", async () => {
    const { leg } = await tinyMap({
      nodes: { a: [0, 0], b: [400, 0], c: [400, 400], d: [0, 400] },
      ways: { abcda: { ...STREET, oneway: "yes" } },
    });
    expect(leg("drive", [100, 0], [300, 0]).distanceM).toBe(200);
    expect(leg("drive", [300, 0], [100, 0]).distanceM).toBe(1400);
    expect(leg("walk", [300, 0], [100, 0]).distanceM).toBe(200);
  });
});

describe("a leg with no road data or no connection", () => {
  const ISLAND: Sketch["nodes"] = {
    w: [0, 9000],
    x: [1000, 9000],
    y: [2000, 9000],
    z: [1000, 9900],
  };

  test("is a straight estimate at 4.5, 15 or 40 km/h", () => {
    const stops = [ORIGIN, offsetBy(ORIGIN, 9000, 0)];
    const legs = TRAVEL_MODES.map((mode) => planRoute([], { mode, stops }).legs[0]);
    expect(legs).toMatchObject(
      [7200, 2160, 810].map((durationS) => ({ durationS, distanceM: 9000, estimated: true })),
    );
  });

  test("leaves the other legs routed when one stop is at sea", async () => {
    const { plan } = await tinyMap(MAIN_STREET);
    const route = planSchema.parse(
      plan("cycle", ["a", "b", [1000, 4000], "b", "d"], { steps: true }),
    );
    expect(route.legs.map((leg) => leg.estimated)).toEqual([false, true, true, false]);
    expect(route).toMatchObject({ distanceM: 11_000, durationS: 2640 });
  });

  test("leads to an island with no ferry, whose own roads are routed", async () => {
    const { path } = await mainStreetWith(ISLAND, { wxy: STREET, xz: STREET });
    expect([path("drive", "a", "w"), path("drive", "w", "z")]).toEqual(["estimate", "wxz"]);
  });

  test("is routed once the island has a ferry", async () => {
    const { path } = await mainStreetWith(ISLAND, {
      wxy: STREET,
      xz: STREET,
      bx: { route: "ferry" },
    });
    expect(path("drive", "a", "w")).toBe("abxw");
  });

  test("takes the short way across the date line", () => {
    const stops = [
      { lat: 0, lng: 179.99 },
      { lat: 0, lng: -179.99 },
    ];
    const [leg] = planRoute([], { mode: "walk", stops, steps: true }).legs;
    expect(leg).toMatchObject({ distanceM: 2224, estimated: true });
    expect(lineOf(leg)).toEqual(stops);
    expect(leg.steps?.[0].text).toBe("No route is known here. The stop lies to the east");
  });

  test("can run from pole to pole", async () => {
    const { region } = await tinyMap(MAIN_STREET);
    const stops = [
      { lat: 90, lng: 180 },
      { lat: -90, lng: -180 },
    ];
    const [leg] = planRoute([region], { mode: "walk", stops }).legs;
    expect([leg.distanceM, lineOf(leg)]).toEqual([20_015_114, stops]);
  });
});

test("a street across the date line is routed on each side, and does not circle the world", async () => {
  const { region, at } = await tinyMap({ ...MAIN_STREET, origin: { lat: -16.8, lng: 179.986 } });
  const stops = [...[..."aefd"].map(at), { lat: -16.8, lng: 30 }];
  expect(planRoute([region], { mode: "drive", stops }).legs).toMatchObject([
    { estimated: false, distanceM: 1900 },
    { estimated: true, distanceM: 1000 },
    { estimated: false, distanceM: 1900 },
    { estimated: true },
  ]);
});

test("a way that leaves the extract and comes back is not bridged", async () => {
  const { path } = await mainStreetWith({ x: [1000, 400], y: [2000, 400] }, { "bx?yc": STREET });
  expect(path("walk", "x", "y")).toBe("xbcy");
});

describe("several regions", () => {
  const nodes: Sketch["nodes"] = { a: [0, 0], b: [1000, 0], c: [1400, 0], x: [500, 3000] };

  test("far apart each route their own stops, with an estimate between them", async () => {
    const [here, there] = await Promise.all([
      tinyMap(MAIN_STREET),
      tinyMap({ ...MAIN_STREET, origin: { lat: -33, lng: -70 } }),
    ]);
    const stops = [here.at("a"), here.at("e"), there.at("a"), there.at("f")];
    const { legs } = planRoute([here.region, there.region], { mode: "walk", stops });
    expect(legs).toMatchObject([
      { estimated: false, distanceM: 1900 },
      { estimated: true },
      { estimated: false, distanceM: 2900 },
    ]);
  });

  test.each<[string, Sketch["ways"], Sketch["ways"]]>([
    ["has the direct road", { axb: STREET, abc: STREET }, { axbc: STREET }],
    ["reaches the stop", { ab: STREET, bxc: STREET }, { ab: STREET }],
  ])("that overlap give a leg to the one that %s", async (_, wholeWays, clippedWays) => {
    const [whole, clipped] = await Promise.all([
      tinyMap({ nodes, ways: wholeWays }),
      tinyMap({ nodes, ways: clippedWays }),
    ]);
    const request = { mode: "walk", stops: [whole.at("a"), whole.at("c")] } as const;
    const expected = planRoute([whole.region], request);
    expect(planRoute([clipped.region], request)).not.toEqual(expected);
    expect(planRoute([whole.region, clipped.region], request)).toEqual(expected);
    expect(planRoute([clipped.region, whole.region], request)).toEqual(expected);
  });
});
