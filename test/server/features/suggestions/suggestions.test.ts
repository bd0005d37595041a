import { expect, test } from "vitest";
import { routesApi } from "@/core/api/routes";
import { suggestionsApi } from "@/core/api/suggestions";
import { distanceM, offsetBy } from "@/core/geo";
import { DAY_MS, shiftedBy, utcDayOf } from "@/core/time";
import { TRAVEL_MODES } from "@/core/travelModes";
import { TOWN_CENTRE } from "@/dev/town/town";
import { idsOf } from "@/test/support/communityActs";
import { dropRow, evenly } from "@/test/support/routeActs";
import { rate } from "@/test/support/spotActs";
import { visit } from "@/test/support/visitActs";
import { townServerPerTest } from "../routes/townServer";

const server = townServerPerTest();

const suggest = (forager, wish = {}) =>
  forager.call(suggestionsApi.suggestLoop, {
    body: { mode: "walk", start: TOWN_CENTRE, minutes: 60, month: 9, ...wish },
  });
const stopIds = ({ stops }) => stops.map(({ spotId }) => spotId);
const stopSet = (loop) => stopIds(loop).sort();
const totalS = (loop) => loop.durationS + loop.pickingS;
const east = (eastM, northM = 0) => offsetBy(TOWN_CENTRE, northM, eastM);
const daysAgo = (days) => shiftedBy(server.context.now(), -days * DAY_MS);

async function dropGrid(author) {
  for (const northM of [-300, 0, 300, 600]) {
    await dropRow(author, east(-700, northM), evenly(8, 200));
  }
}

test("a loop fits and fills its minutes, in its fastest order, and is an ordinary round trip", async () => {
  const [free, premium] = [
    await server.forager(),
    await server.forager("premium", { isPremium: true }),
  ];
  await dropGrid(premium);
  for (const mode of TRAVEL_MODES) {
    for (const [forager, minutes] of [
      [free, 30],
      [free, 60],
      [premium, 60],
      [premium, 180],
    ]) {
      const loop = await suggest(forager, { mode, minutes });
      const body = { mode, start: TOWN_CENTRE, stopSpotIds: stopIds(loop), roundTrip: true };
      const plan = await forager.call(routesApi.planItinerary, { body });
      const fastest = await forager.call(routesApi.planItinerary, {
        body: { ...body, optimise: true },
      });
      expect(loop).toMatchObject({ ...plan, pickingS: 300 * plan.stops.length, remedies: null });
      expect(fastest.durationS).toBe(loop.durationS);
      expect(totalS(loop)).toBeLessThanOrEqual(60 * minutes);
      if (mode === "walk") expect(totalS(loop)).toBeGreaterThan(0.7 * 60 * minutes);
      expect(loop.stops.length).toBeLessThanOrEqual(forager === free ? 5 : 25);
      expect(loop.legs.filter((leg) => leg.estimated || leg.crossesObstacle)).toEqual([]);
    }
  }
  const cutShort = await suggest(free, { minutes: 180 });
  expect(cutShort.stops).toHaveLength(5);
  expect(totalS(cutShort)).toBeLessThan(65 * 60);
});

test("the same wish gives the same loop, and each variant another", async () => {
  const forager = await server.forager();
  await dropGrid(forager);
  const loops = [];
  for (const variant of [0, 1, 2, 3, 4]) loops.push(await suggest(forager, { variant }));
  expect(new Set(loops.map((loop) => stopSet(loop).join())).size).toBe(5);
  expect(await suggest(forager, { variant: null })).toEqual(loops[0]);
  expect(await suggest(forager, { variant: 3 })).toEqual(loops[3]);
  expect((await suggest(forager, { variant: 1e9 })).stops.length).toBeGreaterThan(1);
});

test("it takes only what the user can see and may pick now, and no two within 30 m", async () => {
  const [forager, other] = [
    await server.forager("premium", { isPremium: true }),
    await server.forager(),
  ];
  let eastM = -400;
  const drop = async (fields, state?, days = 0) => {
    const spot = await other.dropSpot({ ...east((eastM += 50)), ...fields });
    if (state) await visit(other, spot, state, daysAgo(days).toISOString());
    return spot;
  };
  const earlyRipe = await drop({ seasonMonths: [11] }, "ripe", 10);
  const walnut = await drop({ snackType: "nut", plantId: "juglans-regia" });
  const wanted = [earlyRipe, walnut, await drop({}, "over", 11), await drop({})];
  await drop({ seasonMonths: [11] }, "ripe", 11);
  await drop({ seasonMonths: [] });
  await drop({}, "unripe", 10);
  await drop({}, "over");
  await drop({}, "gone", 40);
  await drop({ access: "ask" }, "ripe");
  await drop({ visibility: "private" }, "ripe");
  await drop({ snackType: "other", plantName: "Deadly nightshade" }, "ripe");
  await drop({ ...offsetBy(earlyRipe, 0, -29) });
  const mushroom = await drop({ snackType: "mushroom" });

  const loop = await suggest(forager, { minutes: 180 });
  expect(stopSet(loop)).toEqual(idsOf(wanted).sort());
  expect(loop.seenRipeOn).toEqual({ [earlyRipe.id]: utcDayOf(daysAgo(10)) });
  const asked = await suggest(forager, { types: ["mushroom", "nut"] });
  expect(stopSet(asked)).toEqual(idsOf([walnut, mushroom]).sort());
  const black = await drop({ snackType: "nut", plantId: "juglans-nigra" });
  expect(stopSet(await suggest(forager, { plant: "juglans" }))).toEqual(
    idsOf([walnut, black]).sort(),
  );
});

test("it prefers seen ripe, then more plants, then better ratings", async () => {
  const [forager, author] = [await server.forager(), await server.forager()];
  const apples = await dropRow(author, east(-300), evenly(6, 50), { snackType: "apple" });
  const [, ...others] = await dropRow(author, east(50), evenly(5, 50));
  await rate(forager, apples[2], 5);
  await rate(forager, apples[3], 4);
  await rate(forager, others[0], 1);
  expect(stopSet(await suggest(forager))).toEqual(idsOf([apples[2], ...others]).sort());

  const ripe = apples.filter((_, index) => index !== 2);
  for (const apple of ripe) await visit(author, apple, "ripe");
  expect(stopSet(await suggest(forager))).toEqual(idsOf(ripe).sort());
});

test("when nothing fits it says what would, and that does", async () => {
  const forager = await server.forager();
  const none = { hasRoads: true, minutes: null, mode: null, month: null };
  expect(await suggest(forager)).toMatchObject({
    stops: [],
    legs: [],
    pickingS: 0,
    remedies: none,
  });

  const far = await dropRow(forager, east(800), [0, 100]);
  await dropRow(forager, east(100), [0, 100], { seasonMonths: [6, 7] });
  const { remedies } = await suggest(forager, { minutes: 30 });
  expect(remedies).toMatchObject({ mode: "cycle", month: 6 });
  expect(remedies.minutes).toBeGreaterThan(10 + (2 * distanceM(TOWN_CENTRE, far[1])) / 85);
  for (const field of ["minutes", "mode", "month"]) {
    const remedied = await suggest(forager, { minutes: 30, [field]: remedies[field] });
    expect(remedied.stops).toHaveLength(2);
  }
  expect((await suggest(forager, { minutes: remedies.minutes - 1 })).stops).toEqual([]);

  const start = { lat: 10, lng: 10 };
  await dropRow(forager, start, [50, 100]);
  expect(await suggest(forager, { start })).toMatchObject({
    stops: [],
    remedies: { ...none, hasRoads: false },
  });
});
