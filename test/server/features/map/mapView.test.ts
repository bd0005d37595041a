import { describe, expect, test } from "vitest";
import { groupsApi } from "@/core/api/groups";
import { mapApi, MAX_MAP_SPOTS } from "@/core/api/map";
import { bboxAround, distanceM, offsetBy } from "@/core/geo";
import { Dice } from "@/dev/town/Dice";
import { LINZ } from "../../../support/factories";
import { serverPerTest } from "../../../support/serverPerTest";
import { plant, scatter, shownCount, WHOLE_WORLD } from "./mapSupport";

const server = serverPerTest();

const STREET = { bbox: bboxAround(LINZ, 400), zoom: 17 };

const look = (query = {}, caller = server.guest) =>
  caller.call(mapApi.getMap, { query: { ...STREET, ...query } });

const markerIds = async (...args: Parameters<typeof look>) =>
  (await look(...args)).spots.map(({ id }) => id).sort();

/** Plants spots far enough apart to be markers at street zoom. */
const plantApart = (...fields: object[]) =>
  plant(
    server.db,
    fields.map((spot, place) => ({ ...offsetBy(LINZ, 0, 100 * place), ...spot })),
  );

describe("the box", () => {
  test("includes its edges and nothing beyond them", async () => {
    const [southWest, northEast] = await plant(server.db, [
      { lat: 48, lng: 14 },
      { lat: 49, lng: 15 },
      { lat: 48.5, lng: 13.9999999 },
      { lat: 49.0000001, lng: 14.5 },
    ]);
    expect(await markerIds({ bbox: [14, 48, 15, 49], zoom: 9 })).toEqual(
      [southWest, northEast].sort(),
    );
  });

  test.each([0, 3, 8, 20])("crosses the antimeridian at zoom %i", async (zoom) => {
    const [east, west] = await plant(
      server.db,
      [179.5, -179.5, 0].map((lng) => ({ lat: -17, lng })),
    );
    const answer = await look({ bbox: [179, -18, -179, -16], zoom });
    expect(answer.spots.map(({ id }) => id).sort()).toEqual([east, west].sort());
    expect(answer.clusters).toEqual([]);
  });

  test("reaches the poles and both ends of the map", async () => {
    const ids = await plant(server.db, [
      { lat: 90, lng: 180 },
      { lat: -90, lng: -180 },
    ]);
    expect(await markerIds({ bbox: WHOLE_WORLD, zoom: 1 })).toEqual(ids.sort());
  });

  test("keeps its zoom's detail when it is huge but holds few spots", async () => {
    const ids = await plantApart({}, {}, {});
    expect(await markerIds({ bbox: WHOLE_WORLD, zoom: 18 })).toEqual(ids.sort());
  });

  test.each([800, 3500])("counts all of %i spots when too many to mark", async (count) => {
    await plant(server.db, scatter(new Dice(1), LINZ, 300_000, count));
    const answer = await look({ bbox: WHOLE_WORLD, zoom: 20 });
    expect(shownCount(answer)).toBe(count);
    expect(answer.spots.length).toBeLessThanOrEqual(MAX_MAP_SPOTS);
  });
});

describe("clusters", () => {
  test("a lone spot is a marker beside a crowd's cluster", async () => {
    await plant(server.db, scatter(new Dice(2), LINZ, 3, 12));
    const position = offsetBy(LINZ, 200, 0);
    const [id] = await plant(server.db, [{ ...position, snackType: "plum" }]);
    expect(await look()).toMatchObject({
      clusters: [{ count: 12 }],
      spots: [{ id, ...position, snackType: "plum", visibility: "public" }],
    });
  });

  test("the only match in a crowd is a marker even at world zoom", async () => {
    await plant(server.db, scatter(new Dice(3), LINZ, 500, 400));
    const [fig] = await plant(server.db, [{ snackType: "fig" }]);
    await server.runJobs();
    const answer = await look({ bbox: WHOLE_WORLD, zoom: 0, types: ["fig"] });
    expect(answer).toMatchObject({ clusters: [], spots: [{ id: fig }] });
  });

  test("spots that would hide each other across a line of the grid are one cluster", async () => {
    await plant(server.db, [
      { lat: 51.5, lng: -0.000001 },
      { lat: 51.5, lng: 0.000001 },
    ]);
    const answer = await look({ bbox: bboxAround({ lat: 51.5, lng: 0 }, 30), zoom: 20 });
    expect(answer).toMatchObject({ clusters: [{ count: 2 }], spots: [] });
  });

  test("panning does not change a cluster's count", async () => {
    await plant(server.db, scatter(new Dice(4), LINZ, 3000, 600));
    await server.runJobs();
    const all = await look({ bbox: bboxAround(LINZ, 5000), zoom: 13 });
    expect(shownCount(all)).toBe(600);
    for (const eastM of [-2500, -700, 0, 1300, 2900]) {
      const { clusters } = await look({
        bbox: bboxAround(offsetBy(LINZ, 0, eastM), 900),
        zoom: 13,
      });
      expect(clusters).not.toEqual([]);
      expect(all.clusters).toEqual(expect.arrayContaining(clusters));
    }
  });

  test("a cluster names the zoom that parts it", async () => {
    const ids = await plantApart({}, {});
    const [{ bounds, expansionZoom }] = (await look({ zoom: 5 })).clusters;
    expect(await markerIds({ bbox: bounds, zoom: expansionZoom })).toEqual(ids.sort());
  });

  test("spots on one point are listed, since no zoom parts them", async () => {
    const ids = await plant(server.db, [{}, {}, {}]);
    await plant(server.db, [offsetBy(LINZ, 100, 0)]);
    const [cluster] = (await look()).clusters;
    expect(cluster).toMatchObject({ ...LINZ, count: 3, expansionZoom: null });
    const { items } = await server.guest.call(mapApi.listNearby, {
      query: { ...LINZ, bbox: cluster.bounds },
    });
    expect(items.map(({ id }) => id)).toEqual(ids.sort());
  });
});

describe("filters", () => {
  test("any chosen type passes, and no choice means all", async () => {
    const ids = await plantApart({ snackType: "fig" }, { snackType: "nut" }, { snackType: "herb" });
    expect(await markerIds({ types: ["fig", "nut"] })).toEqual(ids.slice(0, 2).sort());
    expect(await markerIds({ types: [] })).toEqual(ids.sort());
  });

  test("a season may cross the new year, and an unknown one is never in season", async () => {
    const [winter] = await plantApart({ seasonMonths: [11, 12, 1] }, { seasonMonths: [] });
    expect(await markerIds({ month: 1 })).toEqual([winter]);
    expect(await markerIds({ month: 12 })).toEqual([winter]);
    expect(await markerIds({ month: 2 })).toEqual([]);
  });

  test("a minimum compares the shown average, which an unrated spot lacks", async () => {
    const [shownAs4, shownAs39] = await plantApart(
      { ratingSum: 79, ratingCount: 20 },
      { ratingSum: 71, ratingCount: 18 },
      {},
    );
    expect(await markerIds({ minRating: 4 })).toEqual([shownAs4]);
    expect(await markerIds({ minRating: 1 })).toEqual([shownAs4, shownAs39].sort());
  });

  test("a spot at exactly the distance is included", async () => {
    const position = offsetBy(LINZ, 211, 137);
    const ids = await plant(server.db, [position]);
    const radiusM = distanceM(LINZ, position);
    expect(await markerIds({ ...LINZ, radiusM })).toEqual(ids);
    expect(await markerIds({ ...LINZ, radiusM: radiusM - 0.01 })).toEqual([]);
  });

  test("one's own spots must pass them all too", async () => {
    const author = await server.forager();
    const { id } = await author.dropSpot({ visibility: "private", seasonMonths: [9] });
    expect(await markerIds({ types: ["apple"], month: 9 }, author)).toEqual([id]);
    expect(await markerIds({ types: ["apple"], month: 3 }, author)).toEqual([]);
    expect(await markerIds({ types: ["pear"], month: 9 }, author)).toEqual([]);
  });
});

describe("sight", () => {
  async function groupWithSpots() {
    const [owner, member] = [await server.forager(), await server.forager()];
    const group = await owner.call(groupsApi.createGroup, { body: { name: "Pickers" } });
    await member.call(groupsApi.joinGroup, { body: { inviteCode: group.inviteCode! } });
    await owner.dropSpot();
    await owner.dropSpot({ visibility: "private" });
    const shared = await owner.dropSpot({ visibility: "group", groupId: group.id });
    return { owner, member, group, shared };
  }

  test("a count holds only what the viewer can see, from the next request on", async () => {
    await plant(server.db, scatter(new Dice(5), LINZ, 300, 299));
    const { owner, member, group } = await groupWithSpots();
    await server.runJobs();
    const countFor = async (caller = server.guest) => shownCount(await look({ zoom: 3 }, caller));
    expect([await countFor(), await countFor(member), await countFor(owner)]).toEqual([
      300, 301, 302,
    ]);
    await member.call(groupsApi.removeMember, { params: { id: group.id, userId: member.id } });
    expect(await countFor(member)).toBe(300);
  });

  test("a group's map shows its spots alone, and only to its members", async () => {
    const { owner, member, group, shared } = await groupWithSpots();
    const query = { groupId: group.id };
    expect(await markerIds(query, owner)).toEqual([shared.id]);
    expect(await markerIds(query, member)).toEqual([shared.id]);
    for (const outsider of [server.guest, await server.forager()]) {
      await expect(look(query, outsider)).rejects.toMatchObject({ status: 404 });
    }
  });
});

test.each<[string, object]>([
  ["bbox", { bbox: "14,48,15" }],
  ["bbox", { bbox: [14, 49, 15, 48] }],
  ["bbox", { bbox: "14,48,181,49" }],
  ["zoom", { zoom: 21 }],
  ["zoom", { zoom: "near" }],
  ["types", { types: "apple,stone" }],
  ["month", { month: 0 }],
  ["minRating", { minRating: 4.5 }],
  ["radiusM", { radiusM: 1000 }],
])("a bad %s gets its own message: %j", async (field, query) => {
  await expect(look(query)).rejects.toMatchObject({
    status: 400,
    fields: { [field]: expect.any(String) },
  });
});
