import { expect, test } from "vitest";
import { legsGone, restOf, stretchOf } from "@/lib/guiding/stretch";
import { EMPTY_DRAFT } from "@/lib/routes/routeDraft";

const leg = (distanceM) => ({ distanceM, durationS: distanceM / 2 });
const LOOP = {
  ...EMPTY_DRAFT,
  roundTrip: true,
  startFromHere: true,
  start: { lat: 0, lng: 0 },
  stops: [..."abc"].map((id) => ({ spotId: id, spot: { id } })),
  legs: [100, 200, 300, 400].map(leg),
};
const trip = (passed, reached) => ({
  status: "open",
  passed: [...passed],
  arrivals: [...reached].map((key) => ({ key })),
});
const lengths = (legs) => legs.map(({ distanceM }) => distanceM);

test("the line leads on past a skipped stop, until a new plan replaces it", () => {
  const wayAfter = (passed, reached, detour = null) => {
    const { goal, legs, earlierM } = stretchOf({ ...LOOP, detour }, trip(passed, reached));
    return [goal.key, lengths(legs), earlierM];
  };
  const detour = { key: "b", leg: leg(70), afterM: 30 };
  expect(wayAfter("", "")).toEqual(["a", [100], 0]);
  expect(wayAfter("ab", "a")).toEqual(["c", [200, 300], 0]);
  expect(wayAfter("a", "", detour)).toEqual(["b", [70], 30]);
  expect(wayAfter("ab", "", detour)).toEqual(["c", [70, 300], 30]);
  expect(wayAfter("ab", "b", detour)).toEqual(["c", [300], 0]);
  expect(wayAfter("abc", "abc")).toEqual(["return", [400], 0]);
});

test("what is left and what is gone count the legs on either side", () => {
  expect(restOf(stretchOf(LOOP, trip("a", "a")), 50)).toEqual({ distanceM: 750, durationS: 375 });
  expect(lengths(legsGone(LOOP, trip("abc", "b")))).toEqual([100, 200]);
  expect(stretchOf(LOOP, trip([..."abc", "return"], ""))).toBeNull();
});
