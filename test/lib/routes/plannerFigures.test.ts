import polyline from "@mapbox/polyline";
import fc from "fast-check";
import { expect, test } from "vitest";
import { distanceStepM, formatDistance } from "@/core/format/distance";
import { offsetBy } from "@/core/geo";
import { roundTogether } from "@/lib/format/roundTogether";
import { viewOf } from "@/lib/map/camera";
import { climbOver } from "@/lib/routes/climb";
import { markStops } from "@/lib/routes/routeMarks";
import { storedLegSchema } from "@/lib/routes/storedLegs";

const sum = (values) => values.reduce((total, value) => total + value, 0);

test("legs as shown add up to the total as shown, and none is a whole step off", () => {
  expect(roundTogether([80, 85, 80], () => 60)).toEqual([60, 120, 60]);
  const lengths = fc.array(fc.oneof(fc.nat(200), fc.nat(5000)), { minLength: 1, maxLength: 25 });
  const stepAt = (distanceM) => distanceStepM(distanceM, "metric");
  fc.assert(
    fc.property(lengths, (legs) => {
      const shown = roundTogether(legs, stepAt);
      expect(formatDistance(sum(shown), "metric")).toBe(formatDistance(sum(legs), "metric"));
      expect(shown.every((each, at) => Math.abs(each - legs[at]) < stepAt(legs[at]))).toBe(true);
      expect(sum(roundTogether(legs, () => 60))).toBe(60 * Math.round(sum(legs) / 60));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("a route's climb runs on from leg to leg, and is not given if one leg lacks it", () => {
  const leg = {
    distanceM: 500,
    ascentM: 30,
    descentM: 0,
    profile: polyline.encode(
      [
        [0, 100],
        [500, 130],
      ],
      1,
    ),
  };
  expect(climbOver([leg, leg])).toMatchObject({
    ascentM: 60,
    highestM: 130,
    ends: [{ alongM: 0 }, { alongM: 500 }, { alongM: 1000 }],
  });
  expect(climbOver([leg, { ...leg, ascentM: null, profile: null }])).toBeNull();
});

test("stops shrink to beads and dots as they crowd, but a poisonous one never does", () => {
  const centre = { lat: 0, lng: 0 };
  const facesOf = (eastsM, zoom) => {
    const stops = eastsM.map((eastM, at) => ({
      ...offsetBy(centre, 0, eastM),
      snackType: "fig",
      stopNumber: at + 1,
      isPoisonous: at === 3,
    }));
    return markStops(stops, viewOf({ centre, zoom }, { width: 400, height: 400 })).beads.map(
      ({ face }) => face,
    );
  };
  expect(facesOf([0, 10, 120, 130, 600], 15)).toEqual([1, "dot", 3]);
  expect(facesOf([0, 10, 120, 130, 600], 18)).toEqual([]);
  expect(facesOf([-800, -600, -400, -200, 0, 200, 400, 600, 800], 15)).toEqual([
    1, 2, 3, 5, 6, 7, 8, 9,
  ]);
});

test("a leg that release 1.0.0 stored has its steps placed on its line", () => {
  const line = polyline.encode(
    [
      [0, 0],
      [0, 0.001],
      [0, 0.002],
      [0, 0],
    ],
    6,
  );
  const steps = [
    ["depart", 0],
    ["u_turn", 0.002],
    ["arrive", 0],
  ].map(([turn, lng]) => ({ turn, lat: 0, lng, street: null, distanceM: 222, text: "" }));
  const stored = {
    distanceM: 444,
    durationS: 320,
    offRoadM: 0,
    estimated: false,
    startsOffRoad: false,
    endsOffRoad: false,
    line,
    steps,
  };
  expect(storedLegSchema.parse(stored)).toMatchObject({
    ascentM: null,
    cautions: [],
    steps: [{ point: 0 }, { point: 2, action: "turn" }, { point: 3 }],
  });
});
