import { randomUUID } from "node:crypto";
import { persistQueryClientRestore } from "@tanstack/react-query-persist-client";
import { groupsApi } from "@/core/api/groups";
import { mapApi } from "@/core/api/map";
import { spotsApi } from "@/core/api/spots";
import { bboxAround, offsetBy } from "@/core/geo";
import { callApi } from "@/lib/api/client";
import { noteReachability } from "@/lib/api/connection";
import { queryClient, queryKeyOf } from "@/lib/api/queryCache";
import { queryPersistence } from "@/lib/api/queryPersistence";
import { lastCamera, rememberCamera } from "@/lib/map/lastCamera";
import { endSession, startSession } from "@/lib/session/sessionStore";
import { findDuplicate } from "@/lib/spotForm/duplicateCheck";
import { watchAnswers } from "@/lib/spots/answerWatch";
import { knownSpotsLoaded, noteSpots, noteWrittenSpot } from "@/lib/spots/knownSpots";
import { spotsOnDevice, useShownSpots, withOwnChanges } from "@/lib/spots/shownSpots";
import { deviceStorage } from "@/lib/storage/deviceStorage";
import keptAnswers from "@/test/fixtures/answers-1.1.0.json";
import { at, deleteSpot, editSpot, shareAmong } from "@/test/support/spotActs";
import { storedOnPhone } from "../support/phoneStorage";
import { server } from "../support/renderApp";

let here = { lat: -41.4, lng: 146 };
let author, reader, gone, kept;

const read = (endpoint, input) =>
  queryClient.prefetchQuery({
    queryKey: queryKeyOf(reader.id, endpoint, input),
    queryFn: () => callApi(endpoint, input),
    staleTime: 0,
  });
const readMap = (query) =>
  read(mapApi.getMap, { query: { bbox: bboxAround(here, 300), zoom: 18, ...query } });
const everythingKept = () =>
  JSON.stringify([spotsOnDevice(), queryClient.getQueriesData({}).map(([, data]) => data)]);

async function cacheSpots(fields = {}) {
  gone = await author.dropSpot({ ...here, ...fields, description: "Soon out of sight" });
  kept = await author.dropSpot(offsetBy(here, 100, 0));
  await read(mapApi.listNearby, { query: { ...here, radiusM: 300 } });
  await read(spotsApi.getSpot, at(gone));
}

function expectForgotten() {
  expect(spotsOnDevice()).toMatchObject([{ id: kept.id }]);
  expect(everythingKept()).not.toContain(gone.description);
  expect(everythingKept().split(kept.description)).toHaveLength(3);
}

let stopWatching;
beforeAll(() => void (stopWatching = watchAnswers()));
afterAll(() => stopWatching());
beforeEach(async () => {
  here = offsetBy(here, 5000, 0);
  [author, reader] = [await server.forager(), await server.forager()];
  await knownSpotsLoaded();
  startSession(reader);
  noteReachability(true);
});

test("a spot is dropped from every cache once the server answers 404 for it", async () => {
  await cacheSpots();
  await deleteSpot(author, gone);
  await read(spotsApi.getSpot, at(gone));
  expectForgotten();
});

test("only an unfiltered, unclustered answer for its area drops a spot that it omits", async () => {
  await cacheSpots();
  await author.dropSpot(offsetBy(here, -100, 0));
  await editSpot(author, gone, { visibility: "private" });
  await readMap({ types: ["pear"] });
  await readMap({ zoom: 8 });
  await readMap({ bbox: bboxAround(offsetBy(here, 1000, 0), 300) });
  expect(spotsOnDevice()).toHaveLength(2);
  await readMap({ types: [] });
  expectForgotten();
});

test("a group's spots go once the list of groups no longer has it", async () => {
  const inGroup = await shareAmong(author, reader);
  await cacheSpots(inGroup);
  await read(groupsApi.listGroups, {});
  expect(spotsOnDevice()).toHaveLength(2);
  await author.call(groupsApi.removeMember, { params: { id: inGroup.groupId, userId: reader.id } });
  await read(groupsApi.listGroups, {});
  expectForgotten();
});

test("a nearest-first answer drops from every other list a nearer spot that it omits", async () => {
  await cacheSpots();
  await author.dropSpot(offsetBy(here, 1000, 0));
  await editSpot(author, gone, { visibility: "private" });
  await read(mapApi.listNearby, { query: { ...offsetBy(here, 200, 0), limit: 1 } });
  expect(spotsOnDevice()).toHaveLength(2);
  await read(mapApi.listNearby, { query: { ...here, limit: 1 } });
  expect(everythingKept()).not.toContain(gone.description);
});

test("an answer that was on its way neither undoes the user's write nor hides their new marker", async () => {
  const before = await reader.dropSpot(here);
  const askedAtMs = Date.now() - 1;
  noteWrittenSpot(await editSpot(reader, before, { visibility: "private" }));
  noteSpots([before], askedAtMs);
  const marked = (atMs) =>
    withOwnChanges({ spots: [], askedAtMs: atMs }, useShownSpots.getState(), () => true);
  expect(marked(askedAtMs)).toMatchObject([{ id: before.id, visibility: "private" }]);
  expect(marked(Date.now())).toEqual([]);
});

test("the user's own things as release 1.1.0 kept them outlast an upgrade and a long rest", async () => {
  const ownThings = keptAnswers.clientState.queries;
  const stranger = (path) => ({
    queryKey: [reader.id, path],
    queryHash: path,
    state: { data: { of: "another shape" } },
  });
  const queries = [...ownThings, stranger("/harvests"), stranger("/feed")];
  const stored = { release: "earlier", timestamp: 1, clientState: { queries } };
  await deviceStorage.write([["plumward.answers", JSON.stringify(stored)]]);
  await persistQueryClientRestore({ queryClient, ...queryPersistence });
  expect(queryClient.getQueriesData({})).toMatchObject(
    ownThings.map(({ queryKey, state }) => [queryKey, state.data]),
  );
  expect(ownThings).toHaveLength(9);
});

test("a guest's place on the map stays through their sign-in, and goes with it", () => {
  endSession("signed out");
  rememberCamera({ centre: here, zoom: 15 });
  startSession(reader);
  expect(lastCamera()).toEqual({ centre: here, zoom: 15 });
  rememberCamera({ centre: here, zoom: 18 });
  endSession("signed out");
  startSession(author);
  expect(lastCamera()).toBeNull();
});

test("an ended sign-in takes the cache off the device", async () => {
  await cacheSpots();
  expect(await storedOnPhone(/\.spots/)).toContain(gone.id);
  endSession("expired");
  expect(await storedOnPhone(/\.spots/)).not.toContain(gone.id);
});

test("500 spots with the longest texts fit in values that Android can read back", async () => {
  const spot = await author.dropSpot({
    ...here,
    plantName: "🍐".repeat(60),
    description: "🍐".repeat(500),
  });
  noteSpots(
    Array.from({ length: 500 }, () => ({ ...spot, credit: "©".repeat(2000), id: randomUUID() })),
  );
  expect((await storedOnPhone(/\.spots/)).split(spot.description)).toHaveLength(501);
  for (const text of (await deviceStorage.read("")).values())
    expect(Buffer.byteLength(text)).toBeLessThan(2_000_000);
  expect(spotsOnDevice()).toHaveLength(500);
});

test.each([
  ["the server's spots", true],
  ["those on the device when offline", false],
])("a duplicate is the nearest other of its type within 15 m, among %s", async (_, isOnline) => {
  const drop = (northM, fields = {}) =>
    author.dropSpot({ ...offsetBy(here, northM, 0), ...fields });
  const [near, far, pear] = [await drop(5), await drop(15), await drop(0, { snackType: "pear" })];
  await drop(1, { visibility: "private" });
  noteReachability(isOnline);
  if (!isOnline) noteSpots([far, near, pear]);
  const duplicateAt = async (northM, id = randomUUID()) =>
    (await findDuplicate({ ...offsetBy(here, northM, 0), id, snackType: "apple" }))?.id;

  expect(await duplicateAt(0)).toBe(near.id);
  expect(await duplicateAt(0, near.id)).toBe(far.id);
  expect(await duplicateAt(30.1)).toBeUndefined();
});
