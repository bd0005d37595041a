import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { beforeEach, describe, expect, test } from "vitest";
import { rankFor } from "@/core/snackberries";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/core/time";
import { currencyEvents } from "@/server/src/db/tables/ledger";
import { grant, spend } from "@/server/src/policy/ledger";
import { withUserLock } from "@/server/src/policy/userLock";
import { serverPerTest } from "@/test/support/serverPerTest";
import { deleteSpot, me, rate, shareAmong } from "@/test/support/spotActs";

describe("Snackberries", () => {
  const server = serverPerTest();
  let forager;
  beforeEach(async () => {
    server.clock.set("2027-05-10T12:00:00Z");
    forager = await server.forager();
  });

  const inTurn = (work) => withUserLock(server.context, forager.id, work);
  const buyFor = (price) => inTurn((lock) => spend(lock, price, randomUUID()));
  const earn95 = () =>
    inTurn(async (lock) => {
      for (const reason of [...Array(9).fill("pin"), "rating", "harvest"])
        await grant(lock, reason, randomUUID());
    });
  async function amounts() {
    const events = await server.db
      .select()
      .from(currencyEvents)
      .where(eq(currencyEvents.userId, forager.id))
      .orderBy(currencyEvents.id);
    return events.map(({ amount }) => amount);
  }

  test("a new spot earns 10 whatever its visibility", async () => {
    for (const fields of [{}, { visibility: "private" }, await shareAmong(forager)])
      await forager.dropSpot(fields);
    expect(await amounts()).toEqual([10, 10, 10]);
    expect(await me(forager)).toMatchObject({ balance: 30, earnedTotal: 30 });
  });

  test("a grant is cut to what is left of the day's 100, even for spots sent at once", async () => {
    await earn95();
    const spots = await Promise.all([1, 2, 3].map(() => forager.dropSpot()));
    expect(spots.map(({ earned }) => earned).sort()).toEqual([0, 0, 5]);
    expect((await amounts()).slice(11)).toEqual([5]);
  });

  test("an answer says how much of a grant repaid a debt, also when it is sent again", async () => {
    const first = await forager.dropSpot();
    await buyFor(6);
    await deleteSpot(forager, first);
    const id = randomUUID();
    const answers = [await forager.dropSpot({ id }), await forager.dropSpot({ id })];
    expect(first).toMatchObject({ earned: 10, repaid: 0 });
    expect(answers).toMatchObject(Array(2).fill({ earned: 10, repaid: 6 }));
  });

  test("only the next UTC day reopens the cap, and the rest is never paid", async () => {
    await earn95();
    await deleteSpot(forager, await forager.dropSpot());
    await buyFor(50);
    server.clock.set("2027-05-10T23:58:00Z");
    await deleteSpot(forager, await forager.dropSpot());
    server.clock.advance(2 * MINUTE_MS);
    await forager.dropSpot();
    expect((await amounts()).slice(11)).toEqual([5, -5, -50, 10]);
  });

  test("deleting a spot within 24 hours reverses it once, and its raters keep theirs", async () => {
    const [early, late, rater] = [
      await forager.dropSpot(),
      await forager.dropSpot(),
      await server.forager(),
    ];
    await rate(rater, early, 5);
    server.clock.advance(DAY_MS - MINUTE_MS);
    await Promise.allSettled([deleteSpot(forager, early), deleteSpot(forager, early)]);
    server.clock.advance(MINUTE_MS);
    await deleteSpot(forager, late);
    expect(await amounts()).toEqual([10, 10, -10]);
    expect(await me(rater)).toMatchObject({ balance: 3 });
  });

  test("a reversal takes at most the balance, and later grants repay the shortfall", async () => {
    const spot = await forager.dropSpot();
    await buyFor(6);
    expect(await me(forager)).toMatchObject({ balance: 4, earnedTotal: 10 });
    server.clock.advance(HOUR_MS);
    await deleteSpot(forager, spot);
    expect(await me(forager)).toMatchObject({ balance: 0, earnedTotal: 0 });
    await forager.dropSpot();
    await forager.dropSpot();
    expect(await amounts()).toEqual([10, -6, -4, 10, -6, 10]);
    expect(await me(forager)).toMatchObject({ balance: 14, earnedTotal: 20 });
  });
});

test("each rank starts exactly at its floor", () => {
  expect([0, 99, 100, 499, 500, 1999, 2000].map(rankFor).join(" ")).toBe(
    "Seedling Seedling Picker Picker Gatherer Gatherer Master",
  );
});
