import { inArray, sql } from "drizzle-orm";
import { expect, test } from "vitest";
import { mapApi } from "@/core/api/map";
import { Dice } from "@/dev/town/Dice";
import { positionColumns } from "@/server/src/db/spotGrid";
import { mapChanges, mapSquares, mapTallies } from "@/server/src/db/tables/mapCounts";
import { spots } from "@/server/src/db/tables/spots";
import { foldChanges } from "@/server/src/features/map/changeFolding";
import { foldMapChanges, loadSpotsInBulk } from "@/server/src/features/map/mapUpkeep";
import { LINZ } from "../../../support/factories";
import { serverPerTest } from "../../../support/serverPerTest";
import { startHistory } from "./mapHistory";
import { plant, scatter, shownCount, WHOLE_WORLD } from "./mapSupport";

const server = serverPerTest();

const countOnMap = async () =>
  shownCount(await server.guest.call(mapApi.getMap, { query: { bbox: WHOLE_WORLD, zoom: 0 } }));

test.each([1, 2, 3])("reads match a count of every row through history %i", async (seed) => {
  const { db } = server;
  const dice = new Dice(seed);
  const history = await startHistory(db, dice);
  for (let step = 0; step < 8; step++) {
    await db.transaction((tx) => foldChanges(tx, dice.pick([1, 300, 10_000])));
    for (let write = dice.roll(0, 4); write > 0; write--) await history.write();
    await history.check(db, 6);
  }
  expect(await db.$count(mapSquares)).toBeGreaterThan(0);
});

/** Repeats each of `others` for as long as `work` runs. */
async function alongside(work: Promise<unknown>, ...others: (() => Promise<unknown>)[]) {
  let isWorking = true;
  const repeat = async (other: () => Promise<unknown>) => {
    while (isWorking) await other();
  };
  await Promise.all([work.finally(() => (isWorking = false)), ...others.map(repeat)]);
}

const fold = () => foldMapChanges(server.db);

test("every moment is exact while several writers and folders work at once", async () => {
  const { db } = server;
  const histories = [await startHistory(db, new Dice(4)), await startHistory(db, new Dice(5))];
  const writers = histories.map(async ({ write }) => {
    for (let step = 0; step < 8; step++) await write();
  });
  await alongside(Promise.all(writers), fold, fold, () =>
    db.transaction((tx) => histories[0].check(tx, 1), { isolationLevel: "repeatable read" }),
  );
  await fold();
  expect(await db.$count(mapChanges)).toBe(0);
  expect(await countOnMap()).toBe(await db.$count(spots, sql`${spots.isListed}`));
  await histories[0].check(db, 10);
});

test("a read never sees half of a move or of a fold", async () => {
  const ids = await plant(server.db, scatter(new Dice(8), LINZ, 100, 300));
  const moveAbout = async () => {
    for (const position of scatter(new Dice(9), LINZ, 3_000_000, 6)) {
      await server.db.update(spots).set(positionColumns(position));
      await fold();
    }
  };
  await alongside(moveAbout(), async () => expect(await countOnMap()).toBe(ids.length));
});

test("a square that thins out loses its tallies, and a server that knew of them notices", async () => {
  const ids = await plant(server.db, scatter(new Dice(6), LINZ, 100, 300));
  await server.runJobs();
  expect(await server.db.$count(mapTallies)).toBeGreaterThan(0);
  expect(await countOnMap()).toBe(300);
  await server.db.delete(spots).where(inArray(spots.id, ids.slice(5)));
  await server.runJobs();
  expect([await server.db.$count(mapSquares), await server.db.$count(mapTallies)]).toEqual([0, 0]);
  expect(await countOnMap()).toBe(5);
});

test.each([300, 5100])("a bulk load of %i spots leaves the counts settled", async (count) => {
  await plant(server.db, [{}]);
  await server.runJobs();
  await loadSpotsInBulk(server.db, (tx) => plant(tx, scatter(new Dice(7), LINZ, 9000, count)));
  expect(await server.db.$count(mapChanges)).toBe(0);
  expect(await server.db.$count(mapSquares)).toBeGreaterThan(0);
  await plant(server.db, [{}]);
  expect(await countOnMap()).toBe(count + 2);
});
