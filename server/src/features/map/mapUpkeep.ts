import { setImmediate as letOthersRun } from "node:timers/promises";
import { sql } from "drizzle-orm";
import { SECOND_MS } from "@/core/time";
import { queryRows, type Db, type Tx } from "../../db/database";
import { isEmbedded } from "../../db/embedded";
import { mapChanges, mapPlantTallies, mapSquares, mapTallies } from "../../db/tables/mapCounts";
import { spots } from "../../db/tables/spots";
import { foldChanges } from "./changeFolding";
import { tallyCrowdedSquares } from "./crowdedSquares";
import { TOP_SQUARES } from "./squares";

export const FOLD_EVERY_MS = 5 * SECOND_MS;

/** One process at a time writes the tallies. Reads and users' writes never take this. */
const UPKEEP_LOCK = sql`hashtext('plumward map upkeep')`;

/** The embedded engine answers nobody during a statement, so there a fold is kept short. */
const CHANGES_PER_FOLD = { embedded: 50, postgres: 5000 };

/** A load of more spots than this is counted afresh, which is quicker than folding it. */
const MAX_FOLDED_LOAD = 5000;

const COUNT_TABLES = [mapChanges, mapSquares, mapTallies, mapPlantTallies];

/** Folds the waiting changes, unless another process is at it. */
export async function foldMapChanges(db: Db): Promise<void> {
  const limit = CHANGES_PER_FOLD[isEmbedded(db) ? "embedded" : "postgres"];
  const foldSome = async (tx: Tx): Promise<number> => {
    const [{ isOurs }] = await queryRows<{ isOurs: boolean }>(
      tx,
      sql`select exists (select from ${mapChanges}) and pg_try_advisory_xact_lock(${UPKEEP_LOCK}) as "isOurs"`,
    );
    return isOurs ? foldChanges(tx, limit) : 0;
  };
  while ((await db.transaction(foldSome)) === limit) await letOthersRun();
}

/** Folds what a transaction has changed before it commits, so that no backlog slows the reads. */
export async function foldOwnChanges(tx: Tx): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(${UPKEEP_LOCK})`);
  await foldChanges(tx, MAX_FOLDED_LOAD);
}

async function countAfresh(tx: Tx): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(${UPKEEP_LOCK})`);
  // With the statistics from before the load, the planner might read the whole table for each square.
  await tx.execute(sql`analyze ${spots} (cell, is_listed)`);
  for (const table of COUNT_TABLES) await tx.delete(table);
  await tallyCrowdedSquares(
    tx,
    TOP_SQUARES.map(({ id }) => id),
  );
}

/**
 * A transaction for writing any number of spots, in statements of many rows. The map's counts
 * are settled when it commits, and servers keep reading and writing meanwhile.
 */
export async function loadSpotsInBulk<Result>(
  db: Db,
  load: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  const result = await db.transaction(async (tx) => {
    await tx.execute(
      sql`select set_config('plumward.bulk_room', ${String(MAX_FOLDED_LOAD)}, true)`,
    );
    const loaded = await load(tx);
    const [{ isLarge }] = await queryRows<{ isLarge: boolean }>(
      tx,
      sql`select current_setting('plumward.bulk_room')::int < 0
        or exists (select from ${mapChanges} offset ${MAX_FOLDED_LOAD}) as "isLarge"`,
    );
    await (isLarge ? countAfresh(tx) : foldOwnChanges(tx));
    return loaded;
  });
  // Until a vacuum, a read has to visit the table for each new spot that it finds in the index.
  await db.execute(sql`vacuum analyze ${spots}, ${sql.join(COUNT_TABLES, sql`, `)}`);
  return result;
}
