import { expect, test } from "vitest";
import { planSchema } from "@/core/api/plans";
import { distanceM } from "@/core/geo";
import { TRAVEL_MODES } from "@/core/travelModes";
import { encodePbf } from "@/dev/town/pbfWriter";
import { busiestPlace, pointsAlongStreets } from "@/dev/town/streetPoints";
import { draftTowns, TOWN_CENTRE, type TownOptions } from "@/dev/town/town";
import { planRoute } from "@/server/src/routing/planRoute";
import { lengthOf, lineOf, regionOfBytes } from "../server/routing/tinyMaps";

const extractOf = (options: TownOptions) => encodePbf(draftTowns({ radiusM: 700, ...options }));
const town = await regionOfBytes(extractOf({}));

test("the same seed gives the same town, and another seed another", () => {
  expect(extractOf({ seed: 2 }).equals(extractOf({ seed: 2 }))).toBe(true);
  expect(extractOf({ seed: 2 }).equals(extractOf({ seed: 3 }))).toBe(false);
});

test("the town has named streets, bridges and parks, a river, paths and houses", () => {
  const layers = town.sceneryIn(town.bbox, 16).map(({ properties }) => properties.layer);
  expect(new Set(layers)).toEqual(
    new Set(["road", "path", "water", "waterway", "green", "building", "place"]),
  );
  const names = town.namedPlaces().map(({ kind, name }) => `${kind}: ${name}`);
  expect(names).toEqual(
    expect.arrayContaining([
      "settlement: Damsonford",
      "street: High Street",
      expect.stringMatching(/^street: .* Bridge$/),
      expect.stringMatching(/^park: /),
    ]),
  );
  expect(distanceM(busiestPlace(town), TOWN_CENTRE)).toBeLessThan(700);
});

test("points along its streets lie near the centre asked for, beside a way", () => {
  const options = { count: 40, seed: 1, centre: TOWN_CENTRE, radiusM: 200, maxGapM: 10 };
  const points = pointsAlongStreets(town, options);
  expect(points).toEqual(pointsAlongStreets(town, options));
  expect(Math.max(...points.map((point) => distanceM(point, TOWN_CENTRE)))).toBeLessThan(350);
  expect(Math.max(...points.map((point) => town.joins.nearest(point, "walk")!.gapM))).toBeLessThan(
    10.2,
  );
});

test("a country's towns are linked in every mode, and lines, steps and totals agree", async () => {
  const country = await regionOfBytes(extractOf({ townCount: 3, hasBuildings: false }));
  const sum = (parts: { distanceM: number }[] = []) =>
    parts.reduce((total, part) => total + part.distanceM, 0);
  for (const mode of TRAVEL_MODES) {
    const stops = pointsAlongStreets(country, { count: 25, seed: 2 });
    const plan = planSchema.parse(planRoute([country], { mode, stops, steps: true }));
    expect(plan.distanceM).toBeGreaterThan(50_000);
    expect(sum(plan.legs)).toBe(plan.distanceM);
    for (const leg of plan.legs) {
      expect(leg.estimated).toBe(false);
      expect(sum(leg.steps)).toBe(leg.distanceM);
      expect(Math.abs(lengthOf(lineOf(leg)) - leg.distanceM)).toBeLessThan(2);
    }
  }
});
