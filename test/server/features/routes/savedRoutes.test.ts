import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { routesApi } from "@/core/api/routes";
import { offsetBy } from "@/core/geo";
import { TOWN_CENTRE } from "@/dev/town/town";
import { routes } from "@/server/src/db/tables/routes";
import { foragers, idsOf, leave, outcomesOf, readAll } from "@/test/support/communityActs";
import { downgrade, dropRow, evenly, saveRoute } from "@/test/support/routeActs";
import { at, deleteSpot, editSpot, hideByReports, shareAmong } from "@/test/support/spotActs";
import { townServerPerTest } from "./townServer";

const server = townServerPerTest();

const read = (forager, route) => forager.call(routesApi.getRoute, at(route));
const change = (forager, route, body) =>
  forager.call(routesApi.updateRoute, { ...at(route), body });
const setStops = (forager, route, spots) => change(forager, route, { stopSpotIds: idsOf(spots) });
const wayOf = ({ legs, distanceM, durationS }) => ({ legs, distanceM, durationS });

test("routes are saved, listed whole and newest first, renamed and deleted", async () => {
  const forager = await server.forager();
  const spots = await dropRow(forager, TOWN_CENTRE, evenly(3));
  const saved = [];
  for (const name of ["One", "Two", "Three"]) {
    saved.unshift(await saveRoute(forager, spots, { name, mode: "cycle", roundTrip: true }));
    server.clock.advance(10);
  }
  expect(saved[0].legs.map((leg) => leg.steps.at(-1).turn)).toEqual(Array(3).fill("arrive"));
  expect(await readAll(forager, routesApi.listRoutes)).toEqual(saved);

  await change(forager, saved[0], { name: "  Plums 🍐 " });
  await forager.call(routesApi.deleteRoute, at(saved[1]));
  expect(await readAll(forager, routesApi.listRoutes)).toEqual([
    { ...saved[0], name: "Plums 🍐" },
    saved[2],
  ]);
});

test("a route needs a name and two spots that its owner can see", async () => {
  const [forager, other] = await foragers(server, 2);
  const spots = await dropRow(forager, TOWN_CENTRE, evenly(6));
  const [a, b] = spots;
  const secret = await other.dropSpot({ visibility: "private" });
  expect(
    await outcomesOf([
      saveRoute(forager, [a, b], { name: "   " }),
      saveRoute(forager, [a, b], { name: "x".repeat(41) }),
      saveRoute(forager, [a]),
      saveRoute(forager, [a, b, a]),
      saveRoute(forager, [a, secret]),
      saveRoute(forager, spots),
    ]),
  ).toEqual(["invalid", "invalid", "invalid", "invalid", "not_found", "limit_reached"]);
  expect(await readAll(forager, routesApi.listRoutes)).toEqual([]);
});

test("another user's route is answered like one that never was", async () => {
  const [owner, other] = await foragers(server, 2);
  const route = await saveRoute(owner, await dropRow(owner, TOWN_CENTRE, evenly(2)));
  for (const [method, tail] of [
    ["get", ""],
    ["get", "/gpx"],
    ["patch", ""],
    ["delete", ""],
  ]) {
    const theirs = await other.request(method, `/routes/${route.id}${tail}`);
    const missing = await other.request(method, `/routes/${randomUUID()}${tail}`);
    expect([theirs.status, theirs.body]).toEqual([404, missing.body]);
  }
  expect(await readAll(other, routesApi.listRoutes)).toEqual([]);
  expect(await read(owner, route)).toEqual(route);
});

test("the start is never stored", async () => {
  const forager = await server.forager();
  const start = { lat: 52.281234, lng: -3.725678 };
  const route = await saveRoute(forager, await dropRow(forager, TOWN_CENTRE, evenly(2)), { start });
  expect(route.legs).toHaveLength(1);
  expect(JSON.stringify(await server.db.select().from(routes))).not.toMatch(/52\.2812|3\.7256/);
});

test("a round trip from here keeps the choice, and does not return to its first stop", async () => {
  const forager = await server.forager();
  const spots = await dropRow(forager, TOWN_CENTRE, evenly(3));
  const route = await saveRoute(forager, spots, { roundTrip: true, startFromHere: true });
  expect(await read(forager, route)).toMatchObject({ roundTrip: true, startFromHere: true });
  expect(route.legs).toHaveLength(2);
  expect((await change(forager, route, { startFromHere: false })).legs).toHaveLength(3);
});

test("an unavailable stop leaves room for another", async () => {
  const forager = await server.forager();
  const spots = await dropRow(forager, TOWN_CENTRE, evenly(7));
  const route = await saveRoute(forager, spots.slice(0, 5));
  await deleteSpot(forager, spots[0]);
  const show = (some) =>
    forager.call(routesApi.planItinerary, { body: { mode: "walk", stopSpotIds: idsOf(some) } });
  const six = spots.slice(0, 6);
  expect(await outcomesOf([show(six), show(spots)])).toEqual(["ok", "limit_reached"]);
  expect(await outcomesOf([six, spots].map((some) => setStops(forager, route, some)))).toEqual([
    "ok",
    "limit_reached",
  ]);
});

test("a route is worked out again after one of its spots has moved", async () => {
  const forager = await server.forager();
  const spots = await dropRow(forager, TOWN_CENTRE, evenly(2));
  const route = await saveRoute(forager, spots);
  const further = offsetBy(TOWN_CENTRE, 0, 600);
  await editSpot(forager, spots[1], further);

  const reopened = await read(forager, route);
  expect(reopened.stops[1].spot).toMatchObject(further);
  expect(reopened.distanceM).toBeGreaterThan(Math.max(600, route.distanceM));
});

test.each([
  ["is deleted", ({ author, spot }) => deleteSpot(author, spot)],
  ["turns private", ({ author, spot }) => editSpot(author, spot, { visibility: "private" })],
  ["is in a group that the owner left", ({ owner, spot }) => leave(owner, { id: spot.groupId })],
  [
    "is hidden by reports",
    async ({ author, spot }) =>
      hideByReports(server, await editSpot(author, spot, { visibility: "public" })),
  ],
])("a stop that %s leaves no trace in the line, the totals or the export", async (_, loseSight) => {
  const [owner, author] = await foragers(server, 2);
  const [first, last] = await dropRow(owner, TOWN_CENTRE, evenly(2));
  const spot = await author.dropSpot({
    ...offsetBy(TOWN_CENTRE, 400, 0),
    ...(await shareAmong(author, owner)),
  });
  const route = await saveRoute(owner, [first, spot, last]);
  const direct = await saveRoute(owner, [first, last]);
  await loseSight({ owner, author, spot });

  const reopened = await read(owner, route);
  expect(reopened.stops[1]).toEqual({ spotId: spot.id, spot: null });
  expect(wayOf(reopened)).toEqual(wayOf(direct));
  expect(await owner.call(routesApi.exportRoute, at(route))).toEqual(
    await owner.call(routesApi.exportRoute, at(direct)),
  );
  await expect(setStops(owner, direct, [first, spot, last])).rejects.toMatchObject({ status: 404 });

  const shortened = await setStops(owner, route, [spot, first]);
  expect(wayOf(shortened)).toEqual({ legs: [], distanceM: null, durationS: null });
  await expect(owner.call(routesApi.exportRoute, at(route))).rejects.toThrow("at least 2 stops");
});

test("after a downgrade a long route is read, optimised and shortened, but gains no stop", async () => {
  const premium = await server.forager(undefined, { isPremium: true });
  const [extra, ...spots] = await dropRow(premium, TOWN_CENTRE, evenly(9, 60));
  const route = await saveRoute(premium, spots);
  const free = await downgrade(server, premium);
  const byId = (some) => some.map(({ id }) => ({ spotId: id }));
  const optimise = (forager, stops) =>
    forager.call(routesApi.planRoute, { body: { mode: "walk", stops, optimise: true } });
  const show = (some) =>
    free.call(routesApi.planItinerary, { body: { mode: "drive", stopSpotIds: idsOf(some) } });
  const shorter = spots.slice(1).reverse();

  expect((await read(free, route)).legs).toHaveLength(7);
  expect(await outcomesOf([optimise(free, byId(spots)), show(shorter)])).toEqual(["ok", "ok"]);
  expect((await setStops(free, route, shorter)).stopSpotIds).toEqual(idsOf(shorter));

  const stranger = await server.forager();
  const swapped = [...shorter.slice(1), extra];
  expect(
    await outcomesOf([
      setStops(free, route, spots),
      setStops(free, route, swapped),
      saveRoute(free, shorter),
      show(swapped),
      optimise(free, [...byId(shorter), TOWN_CENTRE]),
      optimise(stranger, byId(shorter)),
    ]),
  ).toEqual(Array(6).fill("limit_reached"));
  expect((await setStops(free, route, swapped.slice(-5))).stops).toHaveLength(5);
});

test("of two shortenings sent at once after a downgrade, the later cannot bring a stop back", async () => {
  const premium = await server.forager(undefined, { isPremium: true });
  const spots = await dropRow(premium, TOWN_CENTRE, evenly(7, 60));
  const route = await saveRoute(premium, spots);
  const free = await downgrade(server, premium);
  const outcomes = await outcomesOf([
    setStops(free, route, spots.slice(1)),
    setStops(free, route, spots.slice(0, -1)),
  ]);
  expect(outcomes.sort()).toEqual(["limit_reached", "ok"]);
});
