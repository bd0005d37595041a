import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { groupsApi } from "@/core/api/groups";
import { ownDataApi } from "@/core/api/ownData";
import { routesApi } from "@/core/api/routes";
import { offsetBy } from "@/core/geo";
import { TOWN_CENTRE } from "@/dev/town/town";
import { foragers, idsOf, leave, readAll } from "@/test/support/communityActs";
import { dropRow, evenly, saveRoute, shareRoute } from "@/test/support/routeActs";
import { at, editSpot, shareAmong } from "@/test/support/spotActs";
import { inboxOf } from "@/test/support/visitActs";
import { townServerPerTest } from "./townServer";

const server = townServerPerTest();

const read = (reader, route) => reader.call(routesApi.getRoute, at(route));
const change = (owner, route, body) => owner.call(routesApi.updateRoute, { ...at(route), body });
const openPage = ({ id }) => fetch(`${server.url}/r/${id}`);
const outingsOf = (reader, { groupId }) =>
  readAll(reader, routesApi.listOutings, { params: { id: groupId } });

/** All that a reader can learn of a route, with its own id and age taken out. */
async function everythingOf(reader, route) {
  const answers = [
    await reader.request("get", `/routes/${route.id}`),
    await reader.request("get", `/routes/${route.id}/gpx`),
  ].map(({ status, body }) => JSON.stringify([status, body]));
  return [...answers, await (await openPage(route)).text()].map((text) =>
    text.replaceAll(route.id, "ID").replaceAll(route.createdAt, "THEN"),
  );
}

test("a reader cannot tell a route with hidden stops from one without, by its answer, GPX or page", async () => {
  const [owner, member, stranger] = await foragers(server, 3);
  const group = await shareAmong(owner, member);
  const [first, last] = await dropRow(owner, TOWN_CENTRE, [0, 400]);
  const secret = await owner.dropSpot({
    ...offsetBy(TOWN_CENTRE, 700, 0),
    visibility: "private",
    snackType: "mushroom",
  });
  const clubs = await owner.dropSpot({ ...offsetBy(TOWN_CENTRE, -500, 200), ...group });
  const share = async (stops) =>
    shareRoute(owner, await saveRoute(owner, stops, { roundTrip: true }));
  const whole = await share([secret, first, clubs, last]);
  const [forMembers, forAll] = [await share([first, clubs, last]), await share([first, last])];

  for (const reader of [server.guest, stranger]) {
    expect(await everythingOf(reader, whole)).toEqual(await everythingOf(reader, forAll));
  }
  expect(await everythingOf(member, whole)).toEqual(await everythingOf(member, forMembers));
  expect(await read(server.guest, whole)).toMatchObject({
    legs: forAll.legs,
    sharedBy: { handle: owner.handle },
  });
  expect((await read(member, whole)).stopSpotIds).toEqual(idsOf([first, clubs, last]));
  expect(await read(owner, whole)).toEqual(whole);

  for (const [spot, left] of [
    [last, [first]],
    [first, []],
  ]) {
    await editSpot(owner, spot, { visibility: "private" });
    expect(await read(server.guest, whole)).toMatchObject({
      stopSpotIds: idsOf(left),
      legs: [],
      distanceM: null,
    });
    expect((await openPage(whole)).status).toBe(200);
    expect(await everythingOf(server.guest, whole)).toEqual(
      await everythingOf(server.guest, forAll),
    );
  }
});

test("a route that is not shared with a reader is one that never existed, and only its owner changes it", async () => {
  const [owner, member, stranger] = await foragers(server, 3);
  const group = await shareAmong(owner, member);
  const route = await saveRoute(owner, await dropRow(owner, TOWN_CENTRE, evenly(2)));
  const missing = await everythingOf(stranger, { id: randomUUID() });
  expect(route).toMatchObject({ visibility: "private", groupId: null, startsAt: null });
  expect(await everythingOf(member, route)).toEqual(missing);

  await shareRoute(owner, route, group);
  for (const outsider of [server.guest, stranger])
    expect(await everythingOf(outsider, route)).toEqual(missing);
  await expect(change(member, route, { name: "Mine" })).rejects.toMatchObject({ status: 404 });
  await expect(member.call(routesApi.deleteRoute, at(route))).rejects.toMatchObject({
    status: 404,
  });
  const { stops } = await read(member, route);
  const copy = await saveRoute(
    member,
    stops.map(({ spot }) => spot),
  );
  expect((await member.call(routesApi.listRoutes)).items).toEqual([
    { ...copy, visibility: "private" },
  ]);

  expect(await shareRoute(owner, route)).toMatchObject({ visibility: "link", groupId: null });
  await change(owner, route, { visibility: "private" });
  expect(await everythingOf(server.guest, route)).toEqual(missing);

  await expect(change(owner, route, await shareAmong(stranger))).rejects.toMatchObject({
    status: 404,
  });
  for (const body of [
    { visibility: "group" },
    { visibility: "public" },
    { startsAt: "Saturday" },
    { startsAt: "0027-09-04T10:00:00Z" },
    { timeZone: "Plum/Ward" },
  ]) {
    await expect(change(owner, route, body)).rejects.toMatchObject({ status: 400 });
  }
});

test("its page shows the line, the stops, the time and the GPX, with no script", async () => {
  const owner = await server.forager();
  const spots = await dropRow(owner, TOWN_CENTRE, evenly(2, 300), {
    description: "<b>Behind</b> the wall",
  });
  spots.push(
    await owner.dropSpot({
      ...offsetBy(TOWN_CENTRE, 200, 0),
      snackType: "other",
      plantName: "Deadly nightshade",
    }),
  );
  const route = await shareRoute(
    owner,
    await saveRoute(owner, spots, { name: '"><script>Plums' }),
    {
      startsAt: "2027-09-04T10:30:00+02:00",
      timeZone: "europe/vienna",
    },
  );
  expect(route.startsAt).toBe("2027-09-04T08:30:00.000Z");

  const response = await openPage(route);
  const page = await response.text();
  expect(response.headers.get("x-robots-tag")).toBe("noindex");
  expect(page).not.toMatch(/<script|<b>/);
  expect(page).toMatch(/Saturday, September 4, 2027 at 10:30/);
  expect(page).toMatch(/<path class="road" d="M.*<path class="way" d="M\d+,\d+ /s);
  expect(page.match(/<circle/g)).toHaveLength(3);
  for (const part of [
    "Poisonous: Deadly nightshade",
    `href="/s/${spots[1].id}"`,
    `href="plumward://route/${route.id}"`,
  ]) {
    expect(page).toContain(part);
  }
  const gpx = await fetch(server.url + /href="([^"]+)" download/.exec(page)[1]);
  expect((await gpx.text()).match(/<wpt/g)).toHaveLength(3);
});

test("a group lists its coming outings, soonest first, and hears of each once for each time set", async () => {
  server.clock.set("2027-09-01T12:00:00Z");
  const [owner, member, stranger] = await foragers(server, 3);
  const group = await shareAmong(owner, member);
  const spots = await dropRow(owner, TOWN_CENTRE, evenly(3));
  await editSpot(owner, spots[1], { visibility: "private" });
  const plan = async (name, startsAt) =>
    shareRoute(owner, await saveRoute(owner, spots, { name }), { ...group, startsAt });
  await plan("Past", "2027-08-31T10:00:00Z");
  await plan("Some day", null);
  await plan("Begun", "2027-09-01T10:00:00Z");
  await plan("Sunday", "2027-09-05T10:00:00Z");
  const saturday = await plan("Saturday", "2027-09-04T10:00:00Z");

  const listed = await outingsOf(member, group);
  expect(listed.map(({ name }) => name)).toEqual(["Begun", "Saturday", "Sunday", "Some day"]);
  expect(listed[1]).toMatchObject({ snackTypes: ["apple", "plum"], sharedBy: { id: owner.id } });
  await expect(outingsOf(stranger, group)).rejects.toMatchObject({ status: 404 });

  await member.request("post", "/inbox/read", {});
  const news = async () =>
    (await inboxOf(member)).filter(({ outing }) => outing.id === saturday.id);
  await change(owner, saturday, { ...group, name: "Plums", startsAt: saturday.startsAt });
  expect(await news()).toMatchObject([{ kind: "outing", isRead: true, outing: { name: "Plums" } }]);
  const { startsAt } = await change(owner, saturday, { startsAt: "2027-09-04T14:00:00Z" });
  expect(await news()).toMatchObject([
    { isRead: false, forager: { id: owner.id }, outing: { startsAt } },
  ]);
  expect(await inboxOf(owner)).toEqual([]);
  await shareRoute(owner, saturday);
  expect(await news()).toEqual([]);
});

test("an outing ends for a member who leaves, and for all when its owner leaves or the group goes", async () => {
  const [founder, guide, quitter, leaver] = await foragers(server, 4);
  const group = await shareAmong(founder, guide, quitter, leaver);
  const id = group.groupId;
  const spots = await dropRow(founder, TOWN_CENTRE, evenly(2));
  const plan = async (owner) => shareRoute(owner, await saveRoute(owner, spots), group);
  const [guides, leavers] = [await plan(guide), await plan(leaver), await plan(quitter)];
  const PRIVATE = { visibility: "private", groupId: null };

  await leave(leaver, { id });
  await quitter.call(ownDataApi.deleteMe);
  expect(await read(leaver, leavers)).toMatchObject(PRIVATE);
  await expect(read(leaver, guides)).rejects.toMatchObject({ status: 404 });
  await expect(read(founder, leavers)).rejects.toMatchObject({ status: 404 });
  expect(await inboxOf(leaver)).toEqual([]);
  expect(idsOf(await outingsOf(founder, group))).toEqual([guides.id]);
  expect(await inboxOf(founder)).toMatchObject([{ outing: { id: guides.id } }]);

  await founder.call(groupsApi.deleteGroup, at({ id }));
  expect(await read(guide, guides)).toMatchObject(PRIVATE);
  expect(await inboxOf(founder)).toEqual([]);
});
