import { expect, test } from "vitest";
import { mapApi, type NearbySpot } from "@/core/api/map";
import { distanceM, offsetBy } from "@/core/geo";
import { Dice } from "@/dev/town/Dice";
import { LINZ } from "../../../support/factories";
import { serverPerTest } from "../../../support/serverPerTest";
import { plant, scatter } from "./mapSupport";

const server = serverPerTest();

const nearby = (query = {}, caller = server.guest) =>
  caller.call(mapApi.listNearby, { query: { ...LINZ, ...query } });

const idsOf = ({ items }: { items: NearbySpot[] }) => items.map(({ id }) => id);

test("an empty map has an empty list", async () => {
  expect(await nearby()).toEqual({ items: [], nextCursor: null, total: 0 });
});

test("whole spots come nearest first with their distances", async () => {
  const author = await server.forager();
  const far = await author.dropSpot(offsetBy(LINZ, 300, 0));
  const near = await author.dropSpot({ ...offsetBy(LINZ, -40, 0), visibility: "private" });
  expect(await nearby({}, author)).toMatchObject({
    items: [
      { id: near.id, description: near.description, distanceM: expect.closeTo(40) },
      { id: far.id, author: { handle: author.handle }, distanceM: expect.closeTo(300) },
    ],
    total: 2,
  });
  expect(await nearby()).toMatchObject({ items: [{ id: far.id }], total: 1 });
});

test.each([15, 1000, 25_000])("a spot at exactly %i m is within that distance", async (radiusM) => {
  const [onRim] = await plant(server.db, [
    offsetBy(LINZ, radiusM, 0),
    offsetBy(LINZ, -radiusM - 0.01, 0),
  ]);
  expect(await nearby({ radiusM })).toMatchObject({ items: [{ id: onRim }], total: 1 });
});

test("distances run across the antimeridian", async () => {
  const ids = await plant(server.db, [{ lat: -16.8, lng: -179.99995 }]);
  expect(idsOf(await nearby({ lat: -16.8, lng: 179.99995, radiusM: 15 }))).toEqual(ids);
});

test("the nearest spots are found a continent away", async () => {
  const hobart = { lat: -42.88, lng: 147.33 };
  const positions = scatter(new Dice(1), LINZ, 5000, 1200);
  await plant(server.db, positions);
  await server.runJobs();
  const nearest = positions.toSorted((a, b) => distanceM(hobart, a) - distanceM(hobart, b));
  expect(await nearby({ ...hobart, limit: 5 })).toMatchObject({
    items: nearest.slice(0, 5),
    total: 1200,
  });
});

test("paging through a pile of spots on one point neither repeats nor skips", async () => {
  const ids = await plant(server.db, Array(1100).fill({}));
  await server.runJobs();
  const listed: string[] = [];
  let cursor: string | null = null;
  do {
    const page = await nearby({ ...offsetBy(LINZ, 5, 5), limit: 500, cursor });
    expect(page.total).toBe(1100);
    listed.push(...idsOf(page));
    cursor = page.nextCursor;
  } while (cursor);
  expect(listed).toEqual(ids.sort());
});

test.each<[string, object]>([
  ["cursor", { cursor: "nowhere" }],
  ["limit", { limit: 501 }],
  ["lat", { lat: undefined }],
  ["radiusM", { radiusM: -1 }],
])("a bad %s gets its own message", async (field, query) => {
  await expect(nearby(query)).rejects.toMatchObject({
    status: 400,
    fields: { [field]: expect.any(String) },
  });
});

test("positions a hair from zero are measured like any other", async () => {
  const ids = await plant(server.db, [{ lat: 1e-200, lng: 5e-324 }]);
  for (const degrees of [0, 5e-324, 1e-300, 1e-170]) {
    expect(idsOf(await nearby({ lat: degrees, lng: degrees, radiusM: 1 }))).toEqual(ids);
  }
  expect(idsOf(await nearby({ lat: 90, lng: 1e-155 }))).toEqual(ids);
});
