import { describe, expect, test } from "vitest";
import { accountApi } from "@/core/api/account";
import { groupsApi } from "@/core/api/groups";
import { spotsApi } from "@/core/api/spots";
import { zonesApi } from "@/core/api/zones";
import { offsetBy } from "@/core/geo";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/core/time";
import { sendZoneAlerts } from "@/server/src/features/zones/zoneAlerts";
import { LINZ } from "@/test/support/factories";
import { serverPerTest } from "@/test/support/serverPerTest";

const server = serverPerTest();

const addZone = (forager, fields = {}) =>
  forager.call(zonesApi.createZone, { body: { name: "Home", ...LINZ, radiusM: 1000, ...fields } });

async function watcherAndFinder(zoneFields = {}) {
  const watcher = await server.forager("watcher", { isPremium: true });
  return {
    watcher,
    finder: await server.forager("finder"),
    zone: await addZone(watcher, zoneFields),
  };
}

/** Oldest first, after the alerts that are due have gone out. */
async function pushesOf(forager) {
  await sendZoneAlerts(server.context);
  return (await forager.call(zonesApi.listPushes)).items.reverse();
}

const pushedIds = async (forager) => (await pushesOf(forager)).map((push) => push.spotIds);

describe("watch zones", () => {
  test("an unnamed zone is called Watch zone, and no edit moves it", async () => {
    const { watcher, zone } = await watcherAndFinder({ name: "  " });
    const { body } = await watcher.request("patch", `/zones/${zone.id}`, { lat: 1, lng: 1 });
    expect(body).toMatchObject({ name: "Watch zone", ...LINZ });
  });

  test.each([499, 5001, "1000"])("a radius of %j gets a field message", async (radiusM) => {
    await expect(addZone(await server.forager(), { radiusM })).rejects.toMatchObject({
      fields: { radiusM: expect.stringContaining("0.5 to 5 km") },
    });
  });

  test("a free user gets one zone, even when asking twice at once or pausing it", async () => {
    const forager = await server.forager();
    await Promise.allSettled([addZone(forager), addZone(forager), addZone(forager)]);
    const { items } = await forager.call(zonesApi.listZones);
    expect(items).toHaveLength(1);
    await forager.call(zonesApi.updateZone, { params: items[0], body: { active: false } });
    await expect(addZone(forager)).rejects.toMatchObject({ code: "limit_reached", limit: "zones" });
  });

  test("zones made while premium keep alerting after it ends", async () => {
    const { watcher } = await watcherAndFinder();
    const farAway = offsetBy(LINZ, 50_000, 0);
    await addZone(watcher, farAway);
    server.clock.advance(366 * DAY_MS);
    const lapsed = await server.forager("watcher");
    await expect(addZone(lapsed)).rejects.toMatchObject({ code: "limit_reached" });
    const spot = await (await server.forager()).dropSpot(farAway);
    expect(await pushedIds(lapsed)).toEqual([[spot.id]]);
  });

  test("another user's zone and alert are missing", async () => {
    const { watcher, finder, zone } = await watcherAndFinder();
    await finder.dropSpot();
    const [push] = await pushesOf(watcher);
    await expect(finder.call(zonesApi.deleteZone, { params: zone })).rejects.toMatchObject({
      status: 404,
    });
    await expect(finder.call(zonesApi.listPushSpots, { params: push })).rejects.toMatchObject({
      status: 404,
    });
  });
});

describe("zone alerts", () => {
  test("a spot inside the radius is pushed once, however many processes send", async () => {
    const { watcher, finder, zone } = await watcherAndFinder();
    await finder.dropSpot(offsetBy(LINZ, 1001, 0));
    const inside = await finder.dropSpot(offsetBy(LINZ, 999, 0));
    await Promise.all([1, 2, 3].map(() => sendZoneAlerts(server.context)));
    server.clock.advance(2 * HOUR_MS);
    expect(await pushesOf(watcher)).toEqual([
      {
        id: expect.any(String),
        zoneId: zone.id,
        zoneName: "Home",
        snackType: "apple",
        spotIds: [inside.id],
        wasShown: false,
        isRead: false,
        createdAt: expect.any(String),
      },
    ]);
  });

  test("later spots of the hour are held, and go out together when it ends", async () => {
    const { watcher, finder } = await watcherAndFinder();
    const [first, second, third] = [
      await finder.dropSpot(),
      await finder.dropSpot(),
      await finder.dropSpot({ snackType: "fig" }),
    ];
    await pushesOf(watcher);
    server.clock.advance(59 * MINUTE_MS);
    expect(await pushedIds(watcher)).toEqual([[first.id]]);
    server.clock.advance(MINUTE_MS);
    const [, grouped] = await pushesOf(watcher);
    expect(grouped).toMatchObject({ spotIds: [second.id, third.id], snackType: null });
    const { items } = await watcher.call(zonesApi.listPushSpots, { params: grouped });
    expect(items.map((spot) => spot.id)).toEqual([third.id, second.id]);
  });

  test("a spot in several of a user's zones is announced under the nearest centre", async () => {
    const { watcher, finder } = await watcherAndFinder();
    await addZone(watcher, { name: "Work", ...offsetBy(LINZ, 600, 0) });
    await finder.dropSpot(offsetBy(LINZ, 400, 0));
    expect(await pushesOf(watcher)).toMatchObject([{ zoneName: "Work" }]);
  });

  test.each([
    ["the antimeridian", { lat: -16.8, lng: 179.998 }, { lat: -16.8, lng: -179.998 }],
    ["the pole", { lat: 89.999, lng: 0 }, { lat: 89.999, lng: 180 }],
  ])("a zone reaches across %s", async (_, centre, position) => {
    const { watcher, finder } = await watcherAndFinder(centre);
    const spot = await finder.dropSpot(position);
    expect(await pushedIds(watcher)).toEqual([[spot.id]]);
  });

  test("a group spot alerts members only", async () => {
    const { watcher, finder } = await watcherAndFinder();
    const outsider = await server.forager();
    await addZone(outsider);
    const group = await finder.call(groupsApi.createGroup, { body: { name: "Family" } });
    await watcher.call(groupsApi.joinGroup, { body: group });
    const spot = await finder.dropSpot({ visibility: "group", groupId: group.id });
    expect(await pushedIds(watcher)).toEqual([[spot.id]]);
    expect(await pushedIds(outsider)).toEqual([]);
  });

  test("a spot that has turned private is in no push, held or already made", async () => {
    const { watcher, finder } = await watcherAndFinder();
    const spots = [await finder.dropSpot(), await finder.dropSpot()];
    await pushesOf(watcher);
    for (const spot of spots)
      await finder.call(spotsApi.updateSpot, { params: spot, body: { visibility: "private" } });
    server.clock.advance(HOUR_MS);
    expect(await pushedIds(watcher)).toEqual([]);
    // No push went out, so the zone's next one is not held.
    const next = await finder.dropSpot();
    expect(await pushedIds(watcher)).toEqual([[next.id]]);
  });

  test("one's own spot, an older one, a moved one and one made public later alert nobody", async () => {
    const finder = await server.forager("finder");
    await finder.dropSpot();
    const { watcher } = await watcherAndFinder();
    await watcher.dropSpot();
    await finder.call(spotsApi.updateSpot, {
      params: await finder.dropSpot(offsetBy(LINZ, 9000, 0)),
      body: LINZ,
    });
    await finder.call(spotsApi.updateSpot, {
      params: await finder.dropSpot({ visibility: "private" }),
      body: { visibility: "public" },
    });
    expect(await pushedIds(watcher)).toEqual([]);
  });

  test.each([
    [
      "pausing the zone",
      (watcher, zone, isOn) =>
        watcher.call(zonesApi.updateZone, { params: zone, body: { active: isOn } }),
    ],
    [
      "turning zone alerts off",
      (watcher, _, isOn) => watcher.call(accountApi.updateMe, { body: { wantsZoneAlerts: isOn } }),
    ],
  ])("%s discards held alerts", async (_, switchAlerts) => {
    const { watcher, finder, zone } = await watcherAndFinder();
    const [first] = [await finder.dropSpot(), await finder.dropSpot()];
    await pushesOf(watcher);
    await switchAlerts(watcher, zone, false);
    await switchAlerts(watcher, zone, true);
    server.clock.advance(HOUR_MS);
    expect(await pushedIds(watcher)).toEqual([[first.id]]);
  });
});
