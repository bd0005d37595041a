import polyline from "@mapbox/polyline";
import { describe, expect, test } from "vitest";
import { PROFILE_PRECISION, type Leg } from "@/core/api/plans";
import { Dice } from "@/dev/town/Dice";
import { planRoute } from "@/server/src/routing/planRoute";
import { terrainOf, type Relief } from "./terrainFiles";
import { STREET, tinyMap, type Sketch } from "./tinyMaps";

const ROAD: Sketch = { nodes: { a: [-3000, 0], b: [3000, 0] }, ways: { ab: STREET } };
const over = (relief: Relief, sketch = ROAD) => tinyMap({ ...sketch, terrain: terrainOf(relief) });
const heightsOf = ({ profile }: Leg) =>
  polyline.decode(profile!, PROFILE_PRECISION).map(([, heightM]) => heightM);

const slope: Relief = (east) => 1000 + 0.1 * east;
const hill: Relief = (east, north) => 500 + 200 * Math.exp(-(east ** 2 + north ** 2) / 500 ** 2);

test("walks and rides follow the slope in each direction, and a drive only tells of it", async () => {
  const { leg } = await over(slope);
  const minutes = (mode) =>
    [leg(mode, [-1000, 0], [1000, 0]), leg(mode, [1000, 0], [-1000, 0])].map(({ durationS }) =>
      Math.round(durationS / 60),
    );
  expect(["walk", "cycle", "drive"].map(minutes)).toEqual([
    [42, 24],
    [31, 4],
    [5, 5],
  ]);
  const up = leg("drive", [-1000, 0], [1000, 0]);
  expect(up).toMatchObject({ ascentM: 200, descentM: 0 });
  expect(heightsOf(up).map(Math.round)).toEqual([900, 1100]);
});

test("without terrain, a leg claims no climb", async () => {
  const { leg } = await tinyMap(ROAD);
  expect(leg("walk", "a", "b")).toMatchObject({ ascentM: null, descentM: null, profile: null });
});

test("the gap to a stop on a hillside is climbed too", async () => {
  const { leg } = await over((_, north) => 500 + 0.25 * north);
  const walk = leg("walk", [0, 0], [0, 400]);
  expect([walk.ascentM, walk.durationS]).toEqual([100, 320 + 576]);
});

test("one straight way over a hill climbs it, and its two sides take their own times", async () => {
  const { leg } = await over(hill);
  const [up, down] = [leg("cycle", [-1500, 0], [0, 0]), leg("cycle", [0, 0], [1500, 0])];
  expect(up.ascentM).toBeGreaterThan(185);
  expect([down.ascentM, down.descentM]).toEqual([0, up.ascentM]);
  expect(up.durationS / down.durationS).toBeGreaterThan(6);
});

test("the way and the order follow the hills", async () => {
  const { path } = await over(hill, {
    nodes: { a: [-1000, 0], b: [1000, 0], c: [-700, 800], d: [700, 800] },
    ways: { ab: STREET, acdb: STREET },
  });
  expect(["walk", "cycle", "drive"].map((mode: "walk") => path(mode, "a", "b"))).toEqual([
    "acdb",
    "acdb",
    "ab",
  ]);

  const stops: [number, number][] = [
    [0, 0],
    [900, 0],
    [-1000, 0],
  ];
  const orderOn = ({ plan }) => plan("cycle", stops, { optimise: true }).order;
  expect(orderOn(await tinyMap(ROAD))).toEqual([0, 1, 2]);
  expect(orderOn(await over((east) => slope(-east, 0)))).toEqual([0, 2, 1]);
});

test.each([
  ["tunnel", 1],
  ["bridge", -1],
])("a %s of several ways runs evenly between its ends", async (kind, sign) => {
  const span = { ...STREET, [kind]: "yes" };
  const { leg } = await over(
    (east) => 900 + 0.02 * east + sign * Math.max(0, 400 - Math.abs(east)),
    {
      nodes: { a: [-3000, 0], b: [-500, 0], c: [0, 0], d: [4, 0], e: [500, 0], f: [3000, 0] },
      ways: { ab: STREET, bc: span, cd: span, de: span, ef: STREET },
    },
  );
  expect(leg("walk", [-1000, 0], [1000, 0])).toMatchObject({ ascentM: 40, descentM: 0 });
});

test("ten metres of noise on flat land add under 10 m of climb a kilometre, and little time", async () => {
  const dice = new Dice(1);
  const { leg } = await over(() => 100 + dice.between(-10, 10));
  const { ascentM, durationS } = leg("walk", "a", "b");
  expect(ascentM! / 6).toBeLessThan(10);
  expect(durationS / (6 * 720)).toBeLessThan(1.06);
});

describe("terrain with something missing", () => {
  test("has its voids bridged", async () => {
    const { leg } = await over((east, north) =>
      Math.hypot(east, north) < 400 ? NaN : slope(east, 0),
    );
    expect(leg("walk", [-1000, 0], [1000, 0])).toMatchObject({ ascentM: 200, descentM: 0 });
    expect(leg("walk", [-1000, 0], [0, 50])).toMatchObject({ ascentM: 100, descentM: 0 });
  });

  test("gives no total for a leg that leaves it, and times the rest as flat", async () => {
    const { leg } = await over((east) => (east > 0 ? NaN : 2000));
    expect(leg("walk", "a", [-100, 0])).toMatchObject({ ascentM: 0, descentM: 0 });
    for (const [from, to] of ["ab", "ba"]) {
      expect(leg("walk", from, to)).toMatchObject({
        ascentM: null,
        profile: null,
        durationS: 4320,
      });
    }
  });
});

test("of two regions in one place, the one with terrain is used, though it is slower", async () => {
  const [flat, hilly] = [await tinyMap(ROAD), await over(slope)];
  const stops = [flat.at([0, 0]), flat.at([1000, 0])];
  expect(planRoute([flat.region, hilly.region], { mode: "walk", stops }).legs[0].ascentM).toBe(100);
});
