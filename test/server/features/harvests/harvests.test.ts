import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { harvestsApi } from "@/core/api/harvests";
import { DAY_MS } from "@/core/time";
import { harvestsOf, logHarvest, newHarvest } from "@/test/support/harvestActs";
import { serverPerTest } from "@/test/support/serverPerTest";
import { at, deleteSpot, editSpot, me } from "@/test/support/spotActs";

const server = serverPerTest();

const statsOf = (forager, month) => forager.call(harvestsApi.getHarvestStats, { query: { month } });
const edit = (forager, harvest, body) =>
  forager.call(harvestsApi.updateHarvest, { ...at(harvest), body });
const remove = (forager, harvest) => forager.call(harvestsApi.deleteHarvest, at(harvest));
const times = (count, act) => Promise.allSettled(Array.from({ length: count }, act));

describe("a month's stats", () => {
  test("add up weights by snack type, and keep pieces and cups apart", async () => {
    const picker = await server.forager();
    for (const [date, snackType, quantity, unit] of [
      ["2027-04-30", "blackberry", 9, "kg"],
      ["2027-05-01", "blackberry", 0.1, "kg"],
      ["2027-05-31", "blackberry", 0.2, "kg"],
      ["2027-05-31", "blackberry", 1.5, "cups"],
      ["2027-05-31", "apple", 3, "pieces"],
      ["2027-05-31", "apple", 4, "pieces"],
      ["2027-06-01", "apple", 9, "pieces"],
    ]) {
      await logHarvest(picker, { date, snackType, quantity, unit });
    }
    expect(await statsOf(picker, "2027-05")).toEqual({
      entryCount: 5,
      days: ["2027-05-01", "2027-05-31"],
      snackTypesByDay: { "2027-05-01": ["blackberry"], "2027-05-31": ["apple", "blackberry"] },
      totals: [
        { snackType: "apple", unit: "pieces", quantity: 7 },
        { snackType: "blackberry", unit: "g", quantity: 300 },
        { snackType: "blackberry", unit: "cups", quantity: 1.5 },
      ],
    });
  });

  test("hold any real date exactly as it was given", async () => {
    const picker = await server.forager();
    for (const date of ["0001-01-01", "1969-12-31", "2028-02-29", "9999-12-31"]) {
      expect(await logHarvest(picker, { date })).toMatchObject({ date });
      expect((await statsOf(picker, date.slice(0, 7))).days).toEqual([date]);
    }
  });
});

describe("logging a harvest", () => {
  test("refuses a bad field by name and saves nothing", async () => {
    const picker = await server.forager();
    for (const [field, value, message] of [
      ["date", "2027-02-29", /real date/],
      ["date", "0000-01-01", /real date/],
      ["quantity", 0, /more than zero/],
      ["quantity", -1, /negative/],
      ["quantity", 1.2345, /3 decimals/],
      ["quantity", 100_000.001, /at most 100000/],
      ["unit", "lb", /g, kg/],
      ["note", "🍐".repeat(201), /at most 200/],
    ]) {
      const { status, body } = await picker.request(
        "post",
        "/harvests",
        newHarvest({ [field]: value }),
      );
      expect([status, body.error.fields]).toEqual([
        400,
        { [field]: expect.stringMatching(message) },
      ]);
    }
    expect(await harvestsOf(picker)).toEqual([]);
  });

  test("with one id many times at once gives one entry and one grant, and revives nothing", async () => {
    const picker = await server.forager();
    const id = randomUUID();
    const answers = await times(4, () => logHarvest(picker, { id }));
    expect(answers.map(({ value }) => value.earned)).toEqual([2, 2, 2, 2]);
    expect(await harvestsOf(picker)).toHaveLength(1);
    expect((await me(picker)).balance).toBe(2);

    await remove(picker, { id });
    await expect(logHarvest(picker, { id })).rejects.toMatchObject({ status: 404 });
    expect(await harvestsOf(picker)).toEqual([]);
  });

  test("earns only what is left of the day's 100, and is saved all the same", async () => {
    const picker = await server.forager();
    await times(10, () => picker.dropSpot());
    expect(await logHarvest(picker)).toMatchObject({ earned: 0 });
    expect(await harvestsOf(picker)).toHaveLength(1);
  });
});

describe("the free plan's 30 a month", () => {
  test("hold under a rush, count by acceptance, and spare edits and retries", async () => {
    server.clock.set("2027-05-31T12:00Z");
    const picker = await server.forager();
    const answers = await times(33, (_, index) =>
      logHarvest(picker, { date: `${1990 + index}-01-01` }),
    );
    const limit = { status: 403, code: "limit_reached", limit: "harvests" };
    expect(answers.flatMap(({ reason }) => reason ?? [])).toMatchObject([limit, limit, limit]);

    const [first, second] = await harvestsOf(picker);
    await logHarvest(picker, { id: first.id });
    expect(await edit(picker, first, { quantity: 2, unit: "kg" })).toMatchObject({
      quantity: 2,
      unit: "kg",
      date: first.date,
    });
    expect((await me(picker)).balance).toBe(60);

    await remove(picker, second);
    await logHarvest(picker);
    const refusedId = randomUUID();
    await expect(logHarvest(picker, { id: refusedId })).rejects.toMatchObject(limit);
    server.clock.set("2027-06-01T00:00Z");
    await logHarvest(picker, { id: refusedId });
    expect(await harvestsOf(picker)).toHaveLength(31);
  });

  test("do not bind a premium forager, whose history pages by date with nothing repeated", async () => {
    const picker = await server.forager(undefined, { isPremium: true });
    await times(31, (_, index) => logHarvest(picker, { date: `2027-0${1 + (index % 3)}-15` }));
    const paged = [];
    for (let cursor = undefined; cursor !== null;) {
      const page = await picker.call(harvestsApi.listHarvests, { query: { cursor, limit: 7 } });
      paged.push(...page.items);
      cursor = page.nextCursor;
    }
    expect(new Set(paged.map(({ id }) => id)).size).toBe(31);
    const dates = paged.map(({ date }) => date);
    expect(dates).toEqual(dates.toSorted().reverse());
    const february = await picker.call(harvestsApi.listHarvests, { query: { month: "2027-02" } });
    expect(february.items).toHaveLength(10);
  });
});

describe("a logged harvest", () => {
  test("gives back what it earned when deleted, at any age", async () => {
    const picker = await server.forager();
    const harvest = await logHarvest(picker);
    server.clock.advance(60 * DAY_MS);
    await times(2, () => remove(picker, harvest));
    expect(await me(picker)).toMatchObject({ balance: 0, earnedTotal: 0 });
  });

  test("is, to anyone else, like one that never existed", async () => {
    const [picker, other] = [await server.forager(), await server.forager()];
    const { id } = await logHarvest(picker, { note: "Secret" });
    for (const method of ["get", "patch", "delete"]) {
      const { status, body } = await other.request(method, `/harvests/${id}`);
      expect([status, body]).toEqual([
        404,
        (await other.request(method, `/harvests/${randomUUID()}`)).body,
      ]);
    }
    expect((await statsOf(other, "2027-05")).entryCount).toBe(0);
    expect(await logHarvest(other, { id })).toMatchObject({ userId: other.id, note: null });
    expect(await harvestsOf(picker)).toMatchObject([{ note: "Secret" }]);
  });

  test.each([
    ["deleted", deleteSpot],
    ["made private", (author, spot) => editSpot(author, spot, { visibility: "private" })],
  ])("outlives a spot that is %s, to which nothing new can be linked", async (_, takeAway) => {
    const [author, picker] = [await server.forager(), await server.forager()];
    const spot = await author.dropSpot({ plantName: "Bramley" });
    const harvest = await logHarvest(picker, { spotId: spot.id });
    expect(harvest).toMatchObject({ spotTitle: "Bramley", snackType: "blackberry" });

    await takeAway(author, spot);
    const edited = await edit(picker, harvest, { spotId: spot.id, note: "For jam" });
    expect(edited).toMatchObject({ spotId: spot.id, spotTitle: null, note: "For jam" });
    await expect(logHarvest(picker, { spotId: spot.id })).rejects.toMatchObject({ status: 404 });
    expect(await edit(picker, harvest, { spotId: null })).toMatchObject({
      spotId: null,
      note: "For jam",
    });
    await expect(edit(picker, harvest, { spotId: spot.id })).rejects.toMatchObject({ status: 404 });
  });
});
