import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { routesApi } from "@/core/api/routes";
import { offsetBy } from "@/core/geo";
import { TOWN_CENTRE } from "@/dev/town/town";
import { idsOf } from "@/test/support/communityActs";
import { dropRow, evenly } from "@/test/support/routeActs";
import { townServerPerTest } from "./townServer";

const server = townServerPerTest();

const POOR_ORDER = [-400, 400, -200, 200];
const places = (metresEast) => metresEast.map((eastM) => offsetBy(TOWN_CENTRE, 0, eastM));
const byId = (spots) => spots.map(({ id }) => ({ spotId: id }));
const plan = (forager, stops, options = {}) =>
  forager.call(routesApi.planRoute, { body: { mode: "walk", stops, ...options } });
const planItinerary = (forager, spots, options = {}) =>
  forager.call(routesApi.planItinerary, {
    body: { mode: "walk", stopSpotIds: idsOf(spots), ...options },
  });

test("stops keep their order until Optimise, which keeps the first", async () => {
  const forager = await server.forager();
  const stops = byId(await dropRow(forager, TOWN_CENTRE, POOR_ORDER));
  const given = await plan(forager, stops);
  const fastest = await plan(forager, stops, { optimise: true });

  expect(given.order).toEqual([0, 1, 2, 3]);
  expect(given.legs.map((leg) => [leg.estimated, leg.steps])).toEqual(
    Array(3).fill([false, undefined]),
  );
  expect(fastest).toMatchObject({ order: [0, 2, 3, 1], givenOrderDurationS: given.durationS });
  expect(fastest.durationS).toBeLessThan(given.durationS);
});

test("a stop is a spot or a bare position, with the same result", async () => {
  const forager = await server.forager();
  const [first, , third] = byId(await dropRow(forager, TOWN_CENTRE, evenly(3)));
  const positions = places(evenly(3));
  expect(await plan(forager, [first, positions[1], third], { steps: true })).toEqual(
    await plan(forager, positions, { steps: true }),
  );
});

test("the start and the way back add legs, and count towards neither the limit nor the minimum", async () => {
  const forager = await server.forager();
  const options = { start: offsetBy(TOWN_CENTRE, 200, 0), roundTrip: true };
  const { order, legs } = await plan(forager, places(evenly(5)), options);
  expect([order.length, legs.length]).toEqual([5, 6]);
  await expect(plan(forager, places([0]), options)).rejects.toMatchObject({ status: 400 });
});

test("a sixth stop is a tier limit, and a 26th is refused without one", async () => {
  const premium = await server.forager(undefined, { isPremium: true });
  await expect(plan(await server.forager(), places(evenly(6)))).rejects.toMatchObject({
    status: 403,
    code: "limit_reached",
    limit: "routeStops",
    message: "The free plan allows 5 route stops.",
  });
  expect((await plan(premium, places(evenly(25, 20)))).legs).toHaveLength(24);
  await expect(plan(premium, places(evenly(26, 20)))).rejects.toMatchObject({
    code: "invalid",
    fields: { stops: "A route can have at most 25 stops." },
  });
});

test("bad input is refused with its reason", async () => {
  const forager = await server.forager();
  const spotId = randomUUID();
  const cases = [
    [{ stops: places([0]) }, "stops", "at least 2 stops"],
    [{ stops: undefined }, "stops", "List the route's stops"],
    [{ stops: [{ spotId }, { spotId: spotId.toUpperCase() }] }, "stops", "only once"],
    [{ stops: [{ lat: 91, lng: 0 }, TOWN_CENTRE] }, "stops", "90"],
    [{ stops: [{ spotId: "plum" }, TOWN_CENTRE] }, "stops", "id"],
    [{ stops: [null, "plum", 7] }, "stops", "A stop is a spotId"],
    [{ mode: "fly" }, "mode", "walk, cycle or drive"],
    [{ start: { lat: 0, lng: 181 } }, "start", "Longitude"],
    [{ start: "home" }, "start", "a lat and a lng"],
    [{ optimise: "yes" }, "optimise", "true or false"],
  ];
  for (const [fields, field, reason] of cases) {
    await expect(plan(forager, places(evenly(2)), fields)).rejects.toMatchObject({
      status: 400,
      fields: { [field]: expect.stringContaining(reason) },
    });
  }
});

test("an option sent as null counts as left out", async () => {
  const forager = await server.forager();
  const stops = places(evenly(3));
  const nulls = { start: null, optimise: null, roundTrip: null, steps: null };
  expect(await plan(forager, stops, nulls)).toEqual(await plan(forager, stops));
});

test("stops on one point, at sea or across the date line give a route or a labelled estimate", async () => {
  const forager = await server.forager();
  const atSea = await plan(forager, [TOWN_CENTRE, TOWN_CENTRE, { lat: 52.3, lng: -5 }]);
  expect(atSea.legs).toMatchObject([{ distanceM: 0, estimated: false }, { estimated: true }]);

  const { legs } = await plan(forager, [
    { lat: 0, lng: 179.995 },
    { lat: 0, lng: -179.995 },
  ]);
  expect(legs).toMatchObject([{ distanceM: 1112, estimated: true }]);
});

test("a guest cannot plan, and a spot out of sight is answered like one that never was", async () => {
  const [author, other] = [await server.forager(), await server.forager()];
  const secret = await author.dropSpot({ visibility: "private" });
  const ask = async (caller, spotId) => {
    const { status, body } = await caller.request("post", "/routes/plan", {
      mode: "walk",
      stops: [TOWN_CENTRE, { spotId }],
    });
    return { status, body };
  };
  expect((await ask(server.guest, secret.id)).status).toBe(401);
  expect((await ask(author, secret.id)).status).toBe(200);
  expect(await ask(other, secret.id)).toEqual({ ...(await ask(other, randomUUID())), status: 404 });
});

test("an itinerary optimises around an unavailable stop, which keeps its place and has no position", async () => {
  const forager = await server.forager();
  const [a, b, c, d] = await dropRow(forager, TOWN_CENTRE, POOR_ORDER);
  const secret = await (await server.forager()).dropSpot({ visibility: "private" });

  const { stops, legs, durationS } = await planItinerary(forager, [secret, a, b, c, d], {
    optimise: true,
  });
  expect(stops[0]).toEqual({ spotId: secret.id, spot: null });
  expect(await planItinerary(forager, [a, c, d, b])).toMatchObject({
    stops: stops.slice(1),
    legs,
    durationS,
  });
  expect(await planItinerary(forager, [secret, a])).toMatchObject({ legs: [], durationS: null });
});
