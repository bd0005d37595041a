import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { mapApi } from "@/core/api/map";
import { ownDataApi } from "@/core/api/ownData";
import { photosApi } from "@/core/api/photos";
import { reviewApi } from "@/core/api/review";
import { visitsApi } from "@/core/api/visits";
import { DAY_MS } from "@/core/time";
import { foragers, outcomesOf, readAll } from "@/test/support/communityActs";
import { LINZ } from "@/test/support/factories";
import { serverPerTest } from "@/test/support/serverPerTest";
import { at, editSpot, me, readSpot, report, shareAmong } from "@/test/support/spotActs";
import {
  addVisitPhoto,
  inboxOf,
  propose,
  spotWithNoAuthor,
  visit,
  visitsOf,
} from "@/test/support/visitActs";

const server = serverPerTest();

const lastVisitOf = async (spot) => (await readSpot(server.guest, spot)).lastVisit;
const answer = (forager, spot, isGone) =>
  forager.call(visitsApi.answerGone, { ...at(spot), body: { isGone } });

async function scene(fields = {}) {
  server.clock.set("2027-09-10T12:00:00Z");
  const [author, visitor, other] = await foragers(server, 3);
  return { author, visitor, other, spot: await author.dropSpot(fields) };
}

test("the latest visit by the time seen counts, whatever order they arrive in, and earns nothing", async () => {
  const { visitor, other, spot } = await scene();
  const latest = await visit(visitor, spot, "ripe", "2027-09-08T15:41:00Z");
  await visit(other, spot, "unripe", "2027-09-08T09:00:00Z");
  await visit(other, spot, "gone", "2027-08-01T09:00:00Z");
  expect(await lastVisitOf(spot)).toEqual({ state: "ripe", seenOn: "2027-09-08" });
  const listed = await readAll(server.guest, visitsApi.listVisits, { ...at(spot), limit: 1 });
  expect(listed.map(({ state }) => state)).toEqual(["ripe", "unripe", "gone"]);
  expect((await me(visitor)).balance).toBe(0);

  await expect(other.call(visitsApi.deleteVisit, latest)).rejects.toMatchObject({ status: 403 });
  expect((await visitor.call(visitsApi.deleteVisit, latest)).lastVisit.state).toBe("unripe");
});

test("a time in the future counts as now, and the day is the visitor's own", async () => {
  const { visitor, spot } = await scene();
  await visit(visitor, spot, "unripe", "2027-09-08T18:00:00-08:00");
  expect((await lastVisitOf(spot)).seenOn).toBe("2027-09-08");
  await visit(visitor, spot, "gone", "2031-01-01T00:00:00Z");
  expect(await lastVisitOf(spot)).toEqual({ state: "gone", seenOn: "2027-09-10" });
  server.clock.advance(DAY_MS);
  await visit(visitor, spot, "ripe", "2027-09-11T06:00:00+12:00");
  expect(await lastVisitOf(spot)).toEqual({ state: "ripe", seenOn: "2027-09-11" });
  for (const seenAt of ["yesterday", "2027-09-10", "0001-01-01T00:00:00Z"]) {
    await expect(visit(visitor, spot, "ripe", seenAt)).rejects.toMatchObject({
      fields: { seenAt: expect.any(String) },
    });
  }
});

test("a visit sent twice is one, and none comes back after it was taken back", async () => {
  const { visitor, other, spot } = await scene();
  const [first, late] = [randomUUID(), randomUUID()];
  const send = (forager, id) => visit(forager, spot, "ripe", undefined, id);
  const [sent] = await Promise.all([send(visitor, first), send(visitor, first)]);
  expect(await visitsOf(visitor, spot)).toHaveLength(1);
  await expect(send(other, first)).rejects.toMatchObject({ status: 409 });

  await visitor.call(visitsApi.deleteVisit, sent);
  await visitor.call(visitsApi.deleteVisit, { params: { id: spot.id, visitId: late } });
  await Promise.all([send(visitor, first), send(visitor, late)]);
  expect([await visitsOf(visitor, spot), await lastVisitOf(spot)]).toEqual([[], null]);
});

test("others learn a visit's state and day, and neither its maker nor its hour", async () => {
  const { author, visitor, spot } = await scene();
  server.clock.set("2027-09-11T17:43:00Z");
  const { id } = await visit(visitor, spot, "ripe");
  await visit(visitor, spot, "gone");
  const pages = await Promise.all(
    [`/spots/${spot.id}`, `/spots/${spot.id}/visits?limit=1`, "/inbox?limit=1"].map(
      async (path) => (await author.request("get", path)).body,
    ),
  );
  const epochMinutes = String(Date.parse("2027-09-11T17:43:00Z")).slice(0, 7);
  for (const secret of [visitor.id, visitor.handle, "17:4", epochMinutes]) {
    expect(JSON.stringify(pages)).not.toContain(secret);
  }
  expect((await visitsOf(visitor, spot))[1]).toMatchObject({ id, isMine: true });
  const makers = (await visitsOf(await server.admin(), spot)).map(({ maker }) => maker?.id);
  expect(makers).toEqual([visitor.id, undefined]);
});

test("a spot is seen ripe on the map and in Nearby for ten days", async () => {
  const { author, visitor, spot } = await scene({ plantId: "malus" });
  await visitor.dropSpot({ lat: LINZ.lat + 0.005 });
  await visit(visitor, spot, "ripe");
  const marked = async (reader, filters) => {
    const query = { bbox: [14, 48, 15, 49], zoom: 17, ...filters };
    return (await reader.call(mapApi.getMap, { query })).spots;
  };
  server.clock.advance(10 * DAY_MS);
  expect(await marked(server.guest, { ripe: true })).toMatchObject([
    {
      id: spot.id,
      plantId: "malus",
      isPoisonous: false,
      lastVisit: { state: "ripe", seenOn: "2027-09-10" },
    },
  ]);
  expect(await marked(author, { mine: true })).toMatchObject([{ id: spot.id }]);
  expect(await marked(server.guest, { mine: true })).toEqual([]);
  expect(await marked(server.guest, { ripe: false })).toHaveLength(2);
  server.clock.advance(DAY_MS);
  expect(await author.call(mapApi.listNearby, { query: { ...LINZ, ripe: true } })).toMatchObject({
    total: 0,
  });
});

test("strangers' visits remove nothing: the author denies or confirms that a spot is gone", async () => {
  const { author, visitor, other, spot } = await scene();
  await visit(visitor, spot, "over");
  for (const stranger of [visitor, other]) await visit(stranger, spot, "gone");
  expect((await lastVisitOf(spot)).state).toBe("gone");
  expect((await inboxOf(author)).map(({ needsAnswer }) => needsAnswer)).toEqual([
    true,
    true,
    false,
  ]);
  const admin = await server.admin();
  expect(await outcomesOf([answer(visitor, spot, true), answer(admin, spot, true)])).toEqual([
    "forbidden",
    "forbidden",
  ]);

  await answer(author, spot, false);
  expect((await lastVisitOf(spot)).state).toBe("over");
  expect((await inboxOf(author)).filter(({ needsAnswer }) => needsAnswer)).toEqual([]);
  await expect(answer(author, spot, true)).rejects.toMatchObject({ status: 409 });

  await visit(other, spot, "gone");
  await answer(author, spot, true);
  await expect(readSpot(author, spot)).rejects.toMatchObject({ status: 404 });
  expect(await inboxOf(author)).toEqual([]);
});

test("admins are asked about a gone spot that has no author, and see who said so", async () => {
  const { visitor, spot: authored } = await scene();
  const [admin, spot] = [await server.admin(), await spotWithNoAuthor(server)];
  for (const each of [authored, spot, spot]) await visit(visitor, each, "gone");
  expect((await admin.call(visitsApi.listGoneCases)).items).toMatchObject([
    { spot: { id: spot.id }, visit: { maker: { id: visitor.id } } },
  ]);
  await answer(admin, spot, false);
  expect((await admin.call(visitsApi.listGoneCases)).items).toEqual([]);
});

test("one account can say gone 20 times a day", async () => {
  const { visitor, spot } = await scene();
  for (let count = 0; count < 20; count++) await visit(visitor, spot, "gone");
  expect(await outcomesOf([visit(visitor, spot, "gone"), visit(visitor, spot, "ripe")])).toEqual([
    "too_fast",
    "ok",
  ]);
  server.clock.advance(DAY_MS);
  expect((await visit(visitor, spot, "gone")).spot.lastVisit.state).toBe("gone");
});

test("a visit has one photo, which its maker, the spot's author or an admin can remove", async () => {
  const { author, visitor, other, spot } = await scene();
  for (const remover of [visitor, author, await server.admin()]) {
    const made = await visit(visitor, spot, "ripe");
    await expect(addVisitPhoto(other, made)).rejects.toMatchObject({ status: 403 });
    const photo = await addVisitPhoto(visitor, made);
    await addVisitPhoto(visitor, made, photo.params.photoId);
    await expect(addVisitPhoto(visitor, made)).rejects.toMatchObject({ status: 409 });
    expect((await visitsOf(server.guest, spot))[0].photoId).toBe(photo.params.photoId);
    expect((await server.guest.call(photosApi.getPhoto, photo)).length).toBeGreaterThan(0);
    expect((await readSpot(author, spot)).photoIds).toEqual([]);

    await expect(other.call(visitsApi.deleteVisitPhoto, made)).rejects.toMatchObject({
      status: 403,
    });
    await remover.call(visitsApi.deleteVisitPhoto, made);
    await expect(visitor.call(photosApi.getPhoto, photo)).rejects.toMatchObject({ status: 404 });
  }
});

test("a visit's photo cannot take the id of another's photo", async () => {
  const { visitor, other, spot } = await scene();
  const { params } = await addVisitPhoto(visitor, await visit(visitor, spot, "ripe"));
  const second = await visit(other, spot, "over");
  await expect(addVisitPhoto(other, second, params.photoId)).rejects.toMatchObject({ status: 409 });
  expect((await visitsOf(other, spot)).map(({ photoId }) => photoId)).toEqual([
    null,
    params.photoId,
  ]);
});

test("a photo left in a group stays with the group when its spot becomes public", async () => {
  const { author, visitor, other, spot } = await scene();
  const inPublic = await visit(visitor, spot, "unripe");
  await editSpot(author, spot, await shareAmong(author, visitor));
  const photos = [
    await addVisitPhoto(visitor, inPublic),
    await addVisitPhoto(visitor, await visit(visitor, spot, "ripe")),
  ];
  await expect(visit(other, spot, "ripe")).rejects.toMatchObject({ status: 404 });
  await editSpot(author, spot, { visibility: "public" });

  const readers = [author, visitor, other, await server.admin(), server.guest];
  for (const photo of photos) {
    expect(
      await outcomesOf(readers.map((reader) => reader.call(photosApi.getPhoto, photo))),
    ).toEqual(["ok", "ok", "not_found", "not_found", "not_found"]);
  }
  expect(await visitsOf(other, spot)).toMatchObject([
    { state: "ripe", photoId: null },
    { photoId: null },
  ]);
});

test("deleting an account erases its visits' photos and leaves the visits with no maker", async () => {
  const { author, visitor, spot } = await scene();
  const photo = await addVisitPhoto(visitor, await visit(visitor, spot, "gone"));
  await visitor.call(ownDataApi.deleteMe);
  const [left] = await visitsOf(await server.admin(), spot);
  expect([left.state, left.photoId, left.maker]).toEqual(["gone", null, undefined]);
  await expect(author.call(photosApi.getPhoto, photo)).rejects.toMatchObject({ status: 404 });
});

test("a report shows admins a visit's photo and maker, and they can delete it", async () => {
  const { author, visitor, other, spot } = await scene();
  const admin = await server.admin();
  await editSpot(author, spot, await shareAmong(author, visitor));
  const made = await visit(visitor, spot, "ripe");
  const photo = await addVisitPhoto(visitor, made);
  const remove = () => admin.call(reviewApi.removeVisit, at(made));
  expect(
    await outcomesOf([report(other, "visit", made), report(visitor, "visit", made), remove()]),
  ).toEqual(["not_found", "forbidden", "not_found"]);

  await report(author, "visit", made);
  expect((await admin.call(reviewApi.listCases)).items).toMatchObject([
    {
      kind: "visit",
      id: made.id,
      forager: { id: visitor.id },
      spot: null,
      visit: { photoId: photo.params.photoId, isSpotInSight: false },
    },
  ]);
  await admin.call(photosApi.getPhoto, photo);
  await remove();
  expect((await readSpot(author, spot)).lastVisit).toBeNull();
});

test("a suspension withdraws all of an account's visits and proposals", async () => {
  const { visitor, other } = await scene();
  const [admin, spot] = [await server.admin(), await spotWithNoAuthor(server)];
  await visit(other, spot, "ripe");
  await report(other, "visit", await visit(visitor, spot, "gone"));
  await propose(visitor, spot, { access: "ask" });
  expect(await admin.call(reviewApi.countWaiting)).toEqual({
    reports: 1,
    corrections: 1,
    gone: 1,
    total: 3,
  });
  await admin.call(reviewApi.suspendUser, at(visitor));
  expect((await admin.call(reviewApi.countWaiting)).total).toBe(0);
  expect((await lastVisitOf(spot)).state).toBe("ripe");
});

test("the share page says how the spot was last seen and whether one may pick", async () => {
  const { visitor, spot } = await scene({ access: "ask" });
  await visit(visitor, spot, "ripe", "2027-09-08T10:00:00Z");
  expect(await (await fetch(`${server.url}/s/${spot.id}`)).text()).toMatch(
    /Ripe, seen 2 days ago.*Ask first/s,
  );
});

test("a page that follows a deleted visit is refused, and does not end the list early", async () => {
  const [author, ...visitors] = await foragers(server, 3);
  const spot = await author.dropSpot();
  for (const visitor of visitors) await visit(visitor, spot, "ripe");
  const page = (cursor?) =>
    author.call(visitsApi.listVisits, { ...at(spot), query: { limit: 1, cursor } });
  const { items, nextCursor } = await page();
  await (await server.admin()).call(reviewApi.removeVisit, at(items[0]));
  await expect(page(nextCursor)).rejects.toMatchObject({ fields: { cursor: expect.any(String) } });
});
