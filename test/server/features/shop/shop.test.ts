import { existsSync } from "node:fs";
import { beforeEach, describe, expect, test } from "vitest";
import { leaderboardsApi } from "@/core/api/leaderboards";
import { profilesApi } from "@/core/api/profiles";
import { shopApi } from "@/core/api/shop";
import { DAY_MS } from "@/core/time";
import { buy, earn, equip, idsOf, outcomesOf, wear } from "@/test/support/communityActs";
import { serverPerTest } from "@/test/support/serverPerTest";
import { at, comment, me } from "@/test/support/spotActs";

const unequip = (forager, id) => forager.call(shopApi.unequipCosmetic, { params: { id } });
const stockFor = async (forager) => (await forager.call(shopApi.listCosmetics)).items;
const ownedBy = async (forager) =>
  idsOf((await stockFor(forager)).filter(({ isOwned }) => isOwned));

describe("the shop", () => {
  const server = serverPerTest();
  let forager;
  beforeEach(async () => {
    forager = await server.forager();
  });

  test("stocks at least a dozen drawn items, with exclusive ones of each kind", async () => {
    const stock = await stockFor(forager);
    expect(stock.length).toBeGreaterThanOrEqual(12);
    expect(stock.filter(({ id }) => !existsSync(`assets/cosmetics/${id}.svg`))).toEqual([]);
    expect(new Set(stock.filter(({ exclusive }) => exclusive).map(({ kind }) => kind)).size).toBe(
      3,
    );
    await expect(buy(forager, "constructor")).rejects.toMatchObject({ status: 404 });
  });

  test("refuses a frame of 50 at a balance of 40, and sells it at exactly 50", async () => {
    await earn(forager, 40);
    await expect(buy(forager, "willow-wreath")).rejects.toMatchObject({
      status: 409,
      message: "Not enough Snackberries",
    });
    expect([(await me(forager)).balance, await ownedBy(forager)]).toEqual([40, []]);
    await earn(forager, 10);
    expect(await buy(forager, "willow-wreath")).toMatchObject({ balance: 0, earnedTotal: 50 });
    expect(await ownedBy(forager)).toEqual(["willow-wreath"]);
  });

  test("charges once for taps at once, and purchases at once never overdraw", async () => {
    await earn(forager, 70);
    await Promise.all(Array.from({ length: 4 }, () => buy(forager, "first-sprout")));
    expect((await me(forager)).balance).toBe(60);
    const outcomes = await outcomesOf(
      ["willow-wreath", "early-riser", "full-basket"].map((id) => buy(forager, id)),
    );
    expect(outcomes.sort()).toEqual(["balance_too_low", "balance_too_low", "ok"]);
    expect(await ownedBy(forager)).toHaveLength(2);
  });

  test("checks an exclusive item's lock before its price", async () => {
    const premium = await server.forager(undefined, { isPremium: true });
    expect(await outcomesOf([buy(forager, "moonlit"), buy(premium, "moonlit")])).toEqual([
      "forbidden",
      "balance_too_low",
    ]);
  });

  test("lets a forager wear only what they own: one frame, one title and three badges", async () => {
    await expect(equip(forager, "first-sprout")).rejects.toMatchObject({ status: 403 });
    for (let day = 0; day < 6; day++) {
      await earn(forager, 90);
      server.clock.advance(DAY_MS);
    }
    await wear(forager, "willow-wreath", "daisy-chain", "windfall-finder", "jam-maker");
    const badges = ["first-sprout", "full-basket", "early-riser", "busy-bee"];
    for (const id of badges) await buy(forager, id);
    expect((await outcomesOf(badges.map((id) => equip(forager, id)))).sort()).toEqual([
      "conflict",
      "ok",
      "ok",
      "ok",
    ]);

    const { badgeIds, ...user } = await unequip(forager, "willow-wreath");
    expect(user).toMatchObject({ avatarFrameId: "daisy-chain", titleId: "jam-maker" });
    for (const id of ["daisy-chain", "jam-maker", badgeIds[0]]) await unequip(forager, id);
    expect(await me(forager)).toMatchObject({
      avatarFrameId: null,
      titleId: null,
      badgeIds: badgeIds.slice(1),
    });
  });

  test("shows what is worn on the profile, comments and leaderboards", async () => {
    await earn(forager, 80);
    await wear(forager, "willow-wreath", "windfall-finder", "first-sprout", "first-sprout");
    const outfit = {
      avatarFrameId: "willow-wreath",
      titleId: "windfall-finder",
      badgeIds: ["first-sprout"],
    };
    expect(await server.guest.call(profilesApi.getProfile, at(forager))).toMatchObject(outfit);
    expect((await comment(forager, await forager.dropSpot(), "Ripe")).author).toMatchObject(outfit);
    expect((await forager.call(leaderboardsApi.listStandings)).items[0].forager).toMatchObject(
      outfit,
    );
  });

  test("leaves an exclusive item owned and on after a downgrade, but not to be put on again", async () => {
    const premium = await server.forager(forager.handle, { isPremium: true });
    await earn(premium, 40);
    await wear(premium, "moonlit");
    server.clock.advance(366 * DAY_MS);
    const lapsed = await server.forager(forager.handle);

    expect(lapsed.user).toMatchObject({ isPremium: false, badgeIds: ["moonlit"] });
    await unequip(lapsed, "moonlit");
    await expect(equip(lapsed, "moonlit")).rejects.toThrow("Moonlit needs Premium.");
    expect(await ownedBy(lapsed)).toEqual(["moonlit"]);
  });
});
