import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { provenTourCost } from "@/bench/routing/provenTour";
import { drawTrips } from "@/bench/routing/trips";
import { encodePbf } from "@/dev/town/pbfWriter";
import { draftTowns } from "@/dev/town/town";
import { cheapestTour } from "@/server/src/routing/order/cheapestTour";
import { planRoute } from "@/server/src/routing/planRoute";
import { lineOf, regionOfBytes, STREET, tinyMap, type Place, type Sketch } from "./tinyMaps";

const ROW: Sketch = {
  nodes: { a: [0, 0], b: [1000, 0], c: [2000, 0], d: [3500, 0] },
  ways: { abcd: STREET },
};
const optimise = true;

test("stops keep their order unless Optimise is asked for", async () => {
  const { plan } = await tinyMap(ROW);
  const route = plan("walk", ["a", "d", "b", "c"]);
  expect(route).toMatchObject({ order: [0, 1, 2, 3], distanceM: 7000 });
  expect(route).not.toHaveProperty("givenOrderDurationS");
});

test("Optimise keeps the first stop, ends anywhere and tells the given order's time", async () => {
  const { plan } = await tinyMap(ROW);
  expect(plan("walk", ["b", "d", "a", "c"], { optimise })).toMatchObject({
    order: [0, 2, 3, 1],
    durationS: 3240,
    givenOrderDurationS: 5760,
  });
});

test("the given order stays when another is only as fast", async () => {
  const { plan } = await tinyMap(ROW);
  for (const stops of ["abcd", "adcb", "acdb"]) {
    expect(plan("walk", [...stops], { optimise, roundTrip: true }).order).toEqual([0, 1, 2, 3]);
  }
});

test("a start comes first and frees the first stop, and a round trip returns to it", async () => {
  const { plan, at } = await tinyMap(ROW);
  expect(plan("walk", ["b", "c"], { optimise, start: at("d") })).toMatchObject({
    order: [1, 0],
    distanceM: 2500,
  });
  const { legs } = plan("walk", ["b", "c"], { start: at("d"), roundTrip: true });
  expect(legs.map((leg) => leg.distanceM)).toEqual([2500, 1000, 1500]);
  expect(lineOf(legs[2]).at(-1)).toEqual(lineOf(legs[0])[0]);
});

test("Optimise goes by one-way travel times", async () => {
  const { plan } = await tinyMap({
    nodes: { a: [0, 0], b: [900, 0], c: [900, 400], d: [0, 400] },
    ways: { abcda: { ...STREET, oneway: "yes" } },
  });
  expect(plan("walk", [..."adcb"], { optimise }).order).toEqual([0, 1, 2, 3]);
  expect(plan("drive", [..."adcb"], { optimise }).order).toEqual([0, 3, 2, 1]);
});

describe("a stop in a lake is no short cut between its shores", () => {
  const LAKE: Sketch = {
    nodes: { a: [0, 0], b: [0, 300], x: [0, 9000], y: [2000, 9000], c: [2000, 300], d: [2000, 0] },
    ways: { abxycd: STREET },
  };
  const stops: Place[] = ["a", "c", "b", "d", [990, 0]];

  test("on an open route", async () => {
    const { legs } = (await tinyMap(LAKE)).plan("drive", stops, { optimise });
    expect(legs.map((leg) => leg.estimated)).toEqual([false, false, false, true]);
  });

  test("on a round trip", async () => {
    const { order } = (await tinyMap(LAKE)).plan("drive", stops, { optimise, roundTrip: true });
    const neighbours = [-1, 1].map(
      (step) => stops[order[(order.indexOf(4) + step) % order.length]],
    );
    expect(neighbours.sort()).toEqual(["a", "b"]);
  });
});

test("with no road data, 25 stops and a start are ordered by their straight lines", () => {
  const stops = Array.from({ length: 25 }, (_, index) => ({ lat: 1 + ((index * 7) % 25), lng: 0 }));
  const { order } = planRoute([], { mode: "cycle", stops, start: { lat: 0, lng: 0 }, optimise });
  expect(order.map((stop) => stops[stop].lat)).toEqual(stops.map((_, index) => index + 1));
});

describe("against an exact solver", () => {
  test("any costs among up to 12 stops and a start get the cheapest tour", () => {
    const tables = fc.integer({ min: 2, max: 13 }).chain((size) => {
      const length = { minLength: size, maxLength: size };
      return fc.array(fc.array(fc.nat(5000), length), length);
    });
    fc.assert(
      fc.property(tables, (costs) => {
        const tour = cheapestTour(costs.flat(), costs.length);
        const total = tour.reduce((sum, from, at) => sum + costs[from][tour[at + 1] ?? 0], 0);
        expect(tour[0]).toBe(0);
        expect(tour.toSorted((a, b) => a - b)).toEqual([...costs.keys()]);
        expect(total).toBe(provenTourCost(costs));
      }),
      { seed: 4, numRuns: 40 },
    );
  });

  test("25 stops in a town get the fastest order, and the same one each time", async () => {
    const town = await regionOfBytes(encodePbf(draftTowns({ radiusM: 900, hasBuildings: false })));
    for (const { seconds, ...trip } of drawTrips(town, 25, 9, 1)) {
      const plan = planRoute([town], { ...trip, optimise });
      expect(new Set(plan.order).size).toBe(25);
      expect(plan.durationS).toBe(provenTourCost(seconds));
      expect(planRoute([town], { ...trip, optimise })).toEqual(plan);
    }
  });
});
