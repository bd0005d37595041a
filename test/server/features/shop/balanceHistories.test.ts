import { eq } from "drizzle-orm";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { harvestsApi } from "@/core/api/harvests";
import { leaderboardsApi } from "@/core/api/leaderboards";
import { shopApi } from "@/core/api/shop";
import { COSMETICS } from "@/core/cosmetics";
import { DAY_MS, HOUR_MS, startOfUtcDay, utcMonthOf } from "@/core/time";
import { currencyEvents } from "@/server/src/db/tables/ledger";
import { buy } from "@/test/support/communityActs";
import { logHarvest } from "@/test/support/harvestActs";
import { serverPerTest } from "@/test/support/serverPerTest";
import { at, deleteSpot, me, rate } from "@/test/support/spotActs";

const WITHIN_REACH = COSMETICS.filter(({ price }) => price <= 120);
const sum = (amounts: number[]) => amounts.reduce((total, amount) => total + amount, 0);

const deed = fc.record({
  kind: fc.constantFrom<string>(
    "pin",
    "pin",
    "harvest",
    "rate",
    "deleteSpot",
    "deleteHarvest",
    "buy",
    "buy",
  ),
  picks: fc.array(fc.nat(30), { minLength: 1, maxLength: 6 }),
});
/** The deeds of one moment are sent at once, each as many times as it has picks. */
const moment = fc.record({
  hoursLater: fc.constantFrom(0, 0, 0, 0, 1, 13, 25),
  deeds: fc.array(deed, { minLength: 1, maxLength: 3 }),
});
const histories = fc.array(moment, { minLength: 6, maxLength: 9 });

/** Reaches the cap, spends everything, deletes into debt and earns its way out. */
const ROUND_THE_EDGES = [
  {
    hoursLater: 0,
    deeds: [
      { kind: "pin", picks: Array(11).fill(0) },
      { kind: "rate", picks: [0] },
    ],
  },
  {
    hoursLater: 0,
    deeds: [{ kind: "buy", picks: [WITHIN_REACH.findIndex(({ price }) => price === 100)] }],
  },
  { hoursLater: 1, deeds: [{ kind: "deleteSpot", picks: [0, 0, 1, 2, 3] }] },
  { hoursLater: 25, deeds: [{ kind: "pin", picks: Array(5).fill(0) }] },
];

describe("any history of earning, deleting and buying", () => {
  const server = serverPerTest();

  /** Acts as one forager, and notes each grant that the server says it has made. */
  async function newActor(spotsToRate) {
    const forager = await server.forager();
    const grants = [];
    const note = (kind, { id, earned }) =>
      grants.push({ kind, id, earned, time: server.context.now() });
    const choose = (items, pick) => items[pick % items.length];
    const takeBack = async (kind, pick, send, windowMs) => {
      const grant = choose(
        grants.filter((grant) => grant.kind === kind),
        pick,
      );
      if (!grant) return;
      await send(grant);
      grant.isReversed = server.context.now().getTime() - grant.time < windowMs;
    };
    const deeds = {
      pin: async () => note("pin", await forager.dropSpot()),
      harvest: async () => note("harvest", await logHarvest(forager)),
      rate: async (pick) => note("rating", await rate(forager, choose(spotsToRate, pick), 4)),
      deleteSpot: (pick) => takeBack("pin", pick, (spot) => deleteSpot(forager, spot), DAY_MS),
      deleteHarvest: (pick) =>
        takeBack(
          "harvest",
          pick,
          (harvest) => forager.call(harvestsApi.deleteHarvest, at(harvest)),
          Infinity,
        ),
      buy: (pick) => buy(forager, choose(WITHIN_REACH, pick).id),
    };
    const act = (kind, pick) =>
      deeds[kind](pick).catch(({ code }) =>
        expect(["not_found", "balance_too_low", "forbidden"]).toContain(code),
      );
    return { forager, grants, act };
  }

  /** Returns which of the ledger's edges the forager stands at. */
  async function checkBooks({ forager, grants }) {
    const now = server.context.now();
    const { balance, earnedTotal } = await me(forager);
    const events = await server.db
      .select()
      .from(currencyEvents)
      .where(eq(currencyEvents.userId, forager.id))
      .orderBy(currencyEvents.id);
    const amounts = events.map(({ amount }) => amount);
    expect(balance).toBe(sum(amounts));
    expect(amounts.filter((_, index) => sum(amounts.slice(0, index + 1)) < 0)).toEqual([]);
    const grantedToday = sum(
      events
        .filter(({ amount, createdAt }) => amount > 0 && createdAt >= startOfUtcDay(now))
        .map(({ amount }) => amount),
    );
    expect(grantedToday).toBeLessThanOrEqual(100);

    const standing = grants.filter(({ isReversed }) => !isReversed);
    const ofThisMonth = standing.filter(({ time }) => utcMonthOf(time) === utcMonthOf(now));
    const board = await forager.call(leaderboardsApi.listStandings, {
      query: { scope: "followed" },
    });
    expect(earnedTotal).toBe(sum(standing.map(({ earned }) => earned)));
    expect(board.items[0]?.earned ?? 0).toBe(sum(ofThisMonth.map(({ earned }) => earned)));

    const { items } = await forager.call(shopApi.listCosmetics);
    const spent = sum(items.filter(({ isOwned }) => isOwned).map(({ price }) => price));
    expect(balance).toBe(Math.max(0, earnedTotal - spent));
    return [grantedToday === 100 && "capped", spent > earnedTotal && "in debt"].filter(Boolean);
  }

  test("keeps the balance the sum of its events, never negative, with at most 100 granted a day", async () => {
    const author = await server.forager();
    const spotsToRate = await Promise.all(Array.from({ length: 5 }, () => author.dropSpot()));
    const edgesMet = new Set();

    await fc.assert(
      fc.asyncProperty(histories, async (history) => {
        server.clock.set("2027-05-31T09:00Z");
        const actor = await newActor(spotsToRate);
        for (const { hoursLater, deeds } of history) {
          server.clock.advance(hoursLater * HOUR_MS);
          await Promise.all(
            deeds.flatMap(({ kind, picks }) => picks.map((pick) => actor.act(kind, pick))),
          );
          for (const edge of await checkBooks(actor)) edgesMet.add(edge);
        }
      }),
      { seed: 5, numRuns: process.env.TEST_POSTGRES_URL ? 12 : 6, examples: [[ROUND_THE_EDGES]] },
    );
    expect(edgesMet).toEqual(new Set(["capped", "in debt"]));
  });
});
