import { beforeAll, describe, expect, test } from "vitest";
import { distanceM, offsetBy } from "@/core/geo";
import { pointsOf } from "@/core/legLines";
import { TRAVEL_MODES } from "@/core/travelModes";
import { Dice } from "@/dev/town/Dice";
import { pointsAlongStreets } from "@/dev/town/streetPoints";
import { TOWN_CENTRE } from "@/dev/town/town";
import { courseOf } from "@/lib/guiding/course";
import { Follower } from "@/lib/guiding/Follower";
import { planRoute } from "@/server/src/routing/planRoute";
import { ORIGIN, STREET, tinyMap, townRegion } from "../../server/routing/tinyMaps";
import {
  distanceToLeg,
  noisyReceiver,
  pacedAlong,
  SPEEDS_MPS,
  standing,
  travelling,
  wrongEnd,
} from "../../support/madeUpTracks";

const SEEDS = Array.from({ length: 12 }, (_, seed) => seed + 1);
const region = await townRegion();
const PATH = { highway: "footway" };

const endOf = (leg) => pointsOf(leg).at(-1);
const withoutRepeats = (values) => values.filter((value, at) => value !== values[at - 1]);
const alarmsIn = (told) =>
  withoutRepeats(told.map(({ state }) => state)).filter((state) =>
    ["off_route", "wrong_way", "arrived"].includes(state),
  );

const newsIn = (told) =>
  told.flatMap(({ news, fix }, at) => (news && fix !== told[at - 1]?.fix ? news : []));

/** What is told at each true position, and while standing at the last. */
function follow(legs, mode, truths, seed) {
  const follower = new Follower(endOf(legs.at(-1)), courseOf(legs), mode);
  const fixAt = noisyReceiver(new Dice(seed));
  return [...truths, ...standing(truths.at(-1), 30)].map((truth) => ({
    ...follower.follow(fixAt(truth)),
    truth,
  }));
}

describe.each(TRAVEL_MODES)("round trips through a town, by %s", (mode) => {
  let trips;
  beforeAll(() => {
    trips = SEEDS.flatMap((seed) => {
      const options = { count: 5, seed, centre: TOWN_CENTRE, radiusM: 1200, maxGapM: 40 };
      const [start, ...stops] = pointsAlongStreets(region, options);
      const { legs } = planRoute([region], { mode, start, stops, roundTrip: true, steps: true });
      return legs.map((leg, index) => ({ leg, seed: 10 * seed + index }));
    }).filter(({ leg }) => !leg.estimated);
  });

  test("jumpy fixes raise no alarm, the distance left stays true, and each stop is reached", () => {
    expect(trips.length).toBeGreaterThan(50);
    for (const { leg, seed } of trips) {
      const told = follow([leg], mode, travelling(leg, mode), seed);
      expect(alarmsIn(told), `seed ${seed}`).toEqual(["arrived"]);
      const arrival = told.find(({ state }) => state === "arrived");
      expect(distanceM(arrival.truth, endOf(leg)), `seed ${seed}`).toBeLessThan(25);

      let leftM = 0;
      const errorsM = told.reverse().map(({ truth, leftM: toldM }, at) => {
        leftM += distanceM(truth, told[at - 1]?.truth ?? truth);
        return Math.abs(toldM - leftM) - 0.03 * leftM;
      });
      const wrong = errorsM.filter((errorM) => errorM > 30);
      expect(wrong.length / told.length, `seed ${seed}`).toBeLessThan(0.1);
    }
  });

  test("a wrong turn is noticed once, and so is the return", () => {
    let count = 0;
    for (const { leg, seed } of trips.filter((trip) => trip.leg.distanceM > 600)) {
      const truths = travelling(leg, mode);
      const at = Math.floor(truths.length / 3);
      const end = wrongEnd(leg, truths[at], 200);
      if (distanceToLeg(end, leg) < 150) continue;
      count++;
      const pace = distanceM(truths[at], truths[at + 1]) < 2 ? "walk" : mode;
      truths.splice(at, 0, ...pacedAlong([truths[at], end, truths[at]], SPEEDS_MPS[pace]));
      const told = follow([leg], mode, truths, seed);
      expect(
        newsIn(told).filter((news) => news !== "turn"),
        `seed ${seed}`,
      ).toEqual(["astray", "arrival"]);
      expect(told[truths.length - at].state, `seed ${seed}`).toBe("on_route");
      const alarm = told.find(({ state }) => state === "off_route");
      expect(distanceToLeg(alarm.truth, leg)).toBeLessThan(65 + 12 * SPEEDS_MPS[pace]);
    }
    expect(count).toBeGreaterThan(25);
  });
});

describe("with a dead end off the street", () => {
  let map;
  beforeAll(async () => {
    map = await tinyMap({
      nodes: { a: [0, 0], b: [300, 0], c: [600, 0], d: [300, 400], e: [450, 400] },
      ways: { abc: { ...STREET, name: "Mill Lane" }, bde: PATH },
    });
  });
  const walking = (places) => pacedAlong(places.map(map.at), SPEEDS_MPS.walk);
  const pastSkippedStop = () => map.plan("walk", ["a", "d", "c"], { steps: true }).legs;

  test.each(SEEDS)("a path walked twice counts twice, with a rest on it (%i)", (seed) => {
    const out = [...walking(["a", "b", [300, 200]]), ...standing(map.at([300, 200]), 300)];
    const back = walking([[300, 200], "d", [300, 200]]);
    const truths = [...out, ...back, ...walking([[300, 200], "b", "c"])];
    const told = follow(pastSkippedStop(), "walk", truths, seed);
    expect(Math.abs(told[out.length].leftM - 900)).toBeLessThan(20);
    expect(Math.abs(told[out.length + back.length].leftM - 500)).toBeLessThan(20);
    expect(alarmsIn(told)).toEqual(["arrived"]);
  });

  test.each(SEEDS)("a restart on it finds the pass from the way one goes (%i)", (seed) => {
    const leftAfter = (north) =>
      follow(
        pastSkippedStop(),
        "walk",
        walking([
          [300, 200],
          [300, north],
        ]),
        seed,
      ).at(-1).leftM;
    expect(Math.abs(leftAfter(240) - 860)).toBeLessThan(20);
    expect(Math.abs(leftAfter(160) - 460)).toBeLessThan(20);
  });

  test.each(SEEDS)("leaving it out is no wrong turn (%i)", (seed) => {
    const told = follow(pastSkippedStop(), "walk", walking(["a", "c"]), seed);
    expect(alarmsIn(told)).toEqual(["arrived"]);
  });

  test.each(SEEDS)("going back along the line is the wrong way, until one turns (%i)", (seed) => {
    const astray = walking(["a", [280, 0], [60, 0], [130, 0]]);
    const truths = [...astray, ...walking([[130, 0], "c"])];
    const told = follow([map.leg("walk", "a", "c")], "walk", truths, seed);
    expect(alarmsIn(told)).toEqual(["wrong_way", "arrived"]);
    expect(told[astray.length].state).toBe("on_route");
  });

  test("a driver is told to park, is followed on foot, and gets the arrow off the path", () => {
    const leg = map.leg("drive", "a", [450, 470]);
    const told = follow([leg], "drive", travelling(leg, "drive"), 1);
    const at = (place) => told.find(({ truth }) => distanceM(truth, map.at(place)) < 8);
    expect(at([100, 0])).toMatchObject({
      state: "on_route",
      pace: "drive",
      next: { step: { action: "park" }, isClose: false },
    });
    expect(at([220, 0]).next).toMatchObject({ step: { action: "park" }, isClose: true });
    expect(at([300, 200])).toMatchObject({ state: "on_route", pace: "walk" });
    expect(Math.abs(at([300, 200]).travelBearing)).toBeLessThan(45);
    expect(at([450, 430]).state).toBe("beeline");
    expect(newsIn(told)).toEqual(["turn", "turn", "arrival"]);
    expect(alarmsIn(told)).toEqual(["arrived"]);
  });

  test("any way across the open ground at either end will do", () => {
    const leg = map.leg("walk", [0, -150], [600, -150]);
    const truths = walking([[0, -150], [70, -80], [30, 0], "c", [670, -80], [600, -150]]);
    expect(alarmsIn(follow([leg], "walk", truths, 1))).toEqual(["arrived"]);
  });

  test("after minutes in a pocket, the first fix finds the place", () => {
    const leg = map.leg("walk", "a", "e");
    const follower = new Follower(endOf(leg), courseOf([leg]), "walk");
    follower.follow({ ...map.at("a"), accuracyM: 8, takenAtMs: 0 });
    const told = follower.follow({ ...map.at([300, 300]), accuracyM: 8, takenAtMs: 460_000 });
    expect(told).toMatchObject({ state: "on_route", leftM: expect.closeTo(250, 0) });
  });
});

test.each(SEEDS)(
  "a tree just across a gorge is not reached before the bridge (%i)",
  async (seed) => {
    const map = await tinyMap({
      nodes: { a: [0, 0], b: [400, 0], c: [400, 16], d: [150, 16] },
      ways: { abcd: PATH },
    });
    const leg = map.leg("walk", "a", "d");
    const told = follow([leg], "walk", travelling(leg, "walk"), seed);
    const toBridge = told.slice(0, Math.floor(380 / SPEEDS_MPS.walk));
    expect(withoutRepeats(toBridge.map(({ state }) => state))).toEqual(["on_route"]);
    expect(alarmsIn(told)).toEqual(["arrived"]);
  },
);

test("with no line, a jump onto the tree or a rough fix is no arrival, but staying there is", () => {
  const tree = offsetBy({ ...ORIGIN, lng: 179.9995 }, 0, 90);
  const follower = new Follower(tree, null, "walk");
  const tell = (eastM, seconds, accuracyM = 8) =>
    follower.follow({ ...offsetBy(tree, 0, eastM), accuracyM, takenAtMs: seconds * 1000 });
  const farOff = { state: "beeline", leftM: expect.closeTo(90, 0) };
  expect(tell(0, 0, 500)).toBeNull();
  expect(tell(-90, 1)).toMatchObject(farOff);
  for (const seconds of [2, 3, 4, 5, 6]) expect(tell(0, seconds)).toMatchObject(farOff);
  expect(tell(-90, 7)).toMatchObject(farOff);
  for (const seconds of [20, 40]) expect(tell(0, seconds, 200)).toMatchObject(farOff);
  expect([tell(0, 80).state, tell(0, 83).state]).toEqual(["beeline", "arrived"]);
});
