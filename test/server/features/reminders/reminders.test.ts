import { describe, expect, test } from "vitest";
import { remindersApi } from "@/core/api/reminders";
import { spotsApi } from "@/core/api/spots";
import { MONTHS, nextSeasonStart } from "@/core/seasons";
import { serverPerTest } from "@/test/support/serverPerTest";

test.each([
  [[11, 12, 1], 3, 11],
  [[11, 12, 1], 12, 11],
  [[8, 9], 8, 8],
  [[4, 9, 10], 5, 9],
  [[], 12, 1],
  [MONTHS, 6, 7],
])("a season of %j, seen in month %i, proposes month %i", (season, thisMonth, proposed) => {
  expect(nextSeasonStart(season, thisMonth)).toBe(proposed);
});

describe("season reminders", () => {
  const server = serverPerTest();
  const remind = (forager, fields = {}) =>
    forager.call(remindersApi.createReminder, {
      body: { snackType: "apple", month: 8, ...fields },
    });

  test("setting one twice, even at once, makes one", async () => {
    const forager = await server.forager();
    await Promise.all([remind(forager), remind(forager)]);
    expect((await forager.call(remindersApi.listReminders)).items).toHaveLength(1);
  });

  test("a device gets one entry a month, without reminders that are off or deleted", async () => {
    const forager = await server.forager();
    await remind(forager);
    await remind(forager, { spotId: (await forager.dropSpot()).id });
    await remind(forager, { snackType: "plum" });
    await forager.call(remindersApi.updateReminder, {
      params: await remind(forager, { month: 6 }),
      body: { enabled: false },
    });
    await forager.call(remindersApi.deleteReminder, {
      params: await remind(forager, { month: 7 }),
    });
    expect((await forager.call(remindersApi.listReminderMonths)).items).toEqual([
      { month: 8, snackTypes: ["apple", "plum"] },
    ]);
  });

  test("one follows its spot's correction, but none made out of sight", async () => {
    const [author, forager] = [await server.forager(), await server.forager()];
    const spot = await author.dropSpot({ snackType: "apple" });
    const correct = (body) => author.call(spotsApi.updateSpot, { params: spot, body });
    const ringsAs = async () => (await forager.call(remindersApi.listReminderMonths)).items;
    await remind(forager, { spotId: spot.id });
    await correct({ snackType: "pear" });
    expect(await ringsAs()).toEqual([{ month: 8, snackTypes: ["pear"] }]);
    await correct({ snackType: "fig", visibility: "private" });
    expect(await ringsAs()).toEqual([{ month: 8, snackTypes: ["pear"] }]);
  });

  test("one whose spot is out of sight carries on for its type, and no new one links to that spot", async () => {
    const [author, forager] = [await server.forager(), await server.forager()];
    const spot = await author.dropSpot();
    await remind(forager, { spotId: spot.id });
    await author.call(spotsApi.updateSpot, { params: spot, body: { visibility: "private" } });
    expect((await forager.call(remindersApi.listReminders)).items).toMatchObject([
      { spotId: null, spot: null, snackType: "apple", enabled: true },
    ]);
    await expect(remind(forager, { spotId: spot.id })).rejects.toMatchObject({ status: 404 });
  });
});
