import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { collectionsApi, MAX_COLLECTION_SPOTS } from "@/core/api/collections";
import { collections } from "@/server/src/db/tables/collections";
import { foragers, idsOf, outcomesOf, readAll } from "@/test/support/communityActs";
import { LINZ } from "@/test/support/factories";
import { collect, createCollection, downgrade, dropRow, evenly } from "@/test/support/routeActs";
import { serverPerTest } from "@/test/support/serverPerTest";
import { at, deleteSpot, editSpot, shareAmong } from "@/test/support/spotActs";

const server = serverPerTest();

const entry = ({ id }, spot) => ({ params: { id, spotId: spot.id } });
const read = (reader, collection) => reader.call(collectionsApi.getCollection, at(collection));
const entriesOf = (reader, collection) =>
  readAll(reader, collectionsApi.listCollectionSpots, at(collection));
const listOwn = (owner) => readAll(owner, collectionsApi.listCollections);
const change = (owner, collection, body) =>
  owner.call(collectionsApi.updateCollection, { ...at(collection), body });
const remove = (owner, collection) => owner.call(collectionsApi.deleteCollection, at(collection));
const takeOut = (owner, collection, spot) =>
  owner.call(collectionsApi.removeCollectionSpot, entry(collection, spot));
const move = (owner, collection, spot, index) =>
  owner.call(collectionsApi.moveCollectionSpot, { ...entry(collection, spot), body: { index } });

test("a collection starts private, and shows on the profile only while it is public", async () => {
  const owner = await server.forager();
  const onProfile = (reader) => readAll(reader, collectionsApi.listPublicCollections, at(owner));
  const collection = await createCollection(owner, { name: " Jam " });
  expect(collection).toMatchObject({ name: "Jam", isPublic: false, spotIds: [] });
  expect([await onProfile(server.guest), await onProfile(owner)]).toEqual([[], []]);

  await change(owner, collection, { isPublic: true });
  await change(owner, collection, { name: "Jelly" });
  expect(await onProfile(server.guest)).toEqual([{ ...collection, name: "Jelly", isPublic: true }]);
  await change(owner, collection, { isPublic: false });
  await expect(read(server.guest, collection)).rejects.toMatchObject({ status: 404 });
  await remove(owner, collection);
  expect(await listOwn(owner)).toEqual([]);
});

test("a name has 1 to 40 characters", async () => {
  const owner = await server.forager();
  for (const name of ["  ", "🍐".repeat(41), undefined]) {
    await expect(createCollection(owner, { name })).rejects.toMatchObject({
      status: 400,
      fields: { name: expect.any(String) },
    });
  }
  expect((await createCollection(owner, { name: "🍐".repeat(40) })).name).toBe("🍐".repeat(40));
});

test("it holds a spot once, in the order that its owner sets", async () => {
  const owner = await server.forager();
  const [a, b, c, d] = await dropRow(owner, LINZ, evenly(4));
  const collection = await createCollection(owner, { firstSpotId: a.id }, [b, c, a, d]);
  expect(collection.spotIds).toEqual(idsOf([a, b, c, d]));

  await move(owner, collection, c, 0);
  await move(owner, collection, a, 99);
  await takeOut(owner, collection, b);
  await takeOut(owner, collection, b);
  expect((await entriesOf(owner, collection)).map(({ spot }) => spot.id)).toEqual(idsOf([c, d, a]));
  expect((await read(owner, collection)).snackTypes).toEqual(["plum", "cherry", "apple"]);
  await expect(move(owner, collection, b, 0)).rejects.toMatchObject({ status: 404 });
});

test("spots added at the same moment all arrive, each once", async () => {
  const owner = await server.forager();
  const spots = await dropRow(owner, LINZ, evenly(4));
  const collection = await createCollection(owner);
  await Promise.all([...spots, ...spots].map((spot) => collect(owner, collection, spot)));
  expect((await read(owner, collection)).spotIds.sort()).toEqual(idsOf(spots).sort());
});

test("a viewer gets only the spots they can see, count and types included", async () => {
  const [owner, member, stranger] = await foragers(server, 3);
  const secret = await owner.dropSpot({ snackType: "mushroom", visibility: "private" });
  const shared = await owner.dropSpot({ snackType: "fig", ...(await shareAmong(owner, member)) });
  const open = await owner.dropSpot();
  const collection = await createCollection(owner, { isPublic: true }, [secret, shared, open]);

  const sights = [
    [owner, [secret, shared, open]],
    [member, [shared, open]],
    [stranger, [open]],
    [server.guest, [open]],
  ];
  for (const [reader, seen] of sights) {
    const summary = {
      spotIds: idsOf(seen),
      spotCount: seen.length,
      snackTypes: seen.map((spot) => spot.snackType),
    };
    expect(await read(reader, collection)).toMatchObject(summary);
    expect(await readAll(reader, collectionsApi.listPublicCollections, at(owner))).toMatchObject([
      summary,
    ]);
    expect((await entriesOf(reader, collection)).map(({ spotId }) => spotId)).toEqual(idsOf(seen));
  }
});

test("its owner gets a removable row for each spot that has become unavailable", async () => {
  const [owner, author] = await foragers(server, 2);
  const [deleted, withdrawn, kept] = await dropRow(author, LINZ, evenly(3));
  const collection = await createCollection(owner, {}, [deleted, withdrawn, kept]);
  await deleteSpot(author, deleted);
  await editSpot(author, withdrawn, { visibility: "private" });

  expect(await entriesOf(owner, collection)).toMatchObject([
    { spotId: deleted.id, spot: null },
    { spotId: withdrawn.id, spot: null },
    { spot: { id: kept.id } },
  ]);
  expect(await takeOut(owner, collection, withdrawn)).toMatchObject({
    spotIds: idsOf([deleted, kept]),
    spotCount: 1,
  });
  expect(
    await outcomesOf([
      collect(owner, collection, withdrawn),
      createCollection(owner, { firstSpotId: withdrawn.id }),
    ]),
  ).toEqual(["not_found", "not_found"]);
  expect(await listOwn(owner)).toHaveLength(1);
});

test("only its owner changes a collection, and a private one is answered like one that never was", async () => {
  const [owner, other] = await foragers(server, 2);
  const spot = await owner.dropSpot();
  const hidden = await createCollection(owner, {}, [spot]);
  const shown = await createCollection(owner, { isPublic: true }, [spot]);
  const writes = [
    ["patch", ""],
    ["delete", ""],
    ...["put", "patch", "delete"].map((method) => [method, `/spots/${spot.id}`]),
  ];
  const ask = async ({ id }, [method, tail]) => {
    const body = method === "patch" ? { name: "Mine", index: 0 } : undefined;
    const answer = await other.request(method, `/collections/${id}${tail}`, body);
    return [answer.status, answer.body];
  };

  for (const call of [["get", ""], ["get", "/spots"], ...writes]) {
    const [, missing] = await ask({ id: randomUUID() }, call);
    expect(await ask(hidden, call)).toEqual([404, missing]);
    if (writes.includes(call)) expect(await ask(shown, call)).toEqual([404, missing]);
  }
  expect(await read(other, shown)).toEqual(shown);
});

test("a free user with 2 collections who sends several creations at once ends with 3", async () => {
  const owner = await server.forager();
  await Promise.all([createCollection(owner), createCollection(owner)]);
  const outcomes = await outcomesOf(Array.from({ length: 5 }, () => createCollection(owner)));
  expect(outcomes.sort()).toEqual([...Array(4).fill("limit_reached"), "ok"]);
  await expect(createCollection(owner)).rejects.toMatchObject({
    status: 403,
    limit: "collections",
  });
  expect(await listOwn(owner)).toHaveLength(3);
});

test("after a downgrade every collection keeps working, and a new one needs room", async () => {
  const premium = await server.forager(undefined, { isPremium: true });
  const made = await Promise.all(Array.from({ length: 4 }, () => createCollection(premium)));
  const free = await downgrade(server, premium);

  await change(free, made[3], { name: "Still mine" });
  expect(await collect(free, made[3], await free.dropSpot())).toMatchObject({
    name: "Still mine",
    spotCount: 1,
  });
  await remove(free, made[0]);
  await expect(createCollection(free)).rejects.toMatchObject({ code: "limit_reached" });
  await remove(free, made[1]);
  await createCollection(free);
  expect(await listOwn(free)).toHaveLength(3);
});

test("a full collection says so", async () => {
  const owner = await server.forager();
  const collection = await createCollection(owner);
  await server.db
    .update(collections)
    .set({ spotIds: Array.from({ length: MAX_COLLECTION_SPOTS }, () => randomUUID()) });
  await expect(collect(owner, collection, await owner.dropSpot())).rejects.toThrow(
    "at most 500 spots",
  );
});
