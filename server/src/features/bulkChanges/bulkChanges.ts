import type { Database, Db } from "../../db/database";
import { unlessLocked, withLock } from "../../db/locks";
import { reasonOf } from "../../db/sqlErrors";
import { foldOwnChanges, loadSpotsInBulk } from "../map/mapUpkeep";
import { dropBatch, isSealed, listBatches, seal, writeBatch } from "./stagedBatches";
import { stageIn, type Stage } from "./staging";

type OnProgress = (shareWritten: number) => void;

/** Brings what is staged to its end in short transactions: made if it is sealed, else discarded. */
async function settle(db: Db, onProgress?: OnProgress): Promise<void> {
  const batches = await listBatches(db);
  for (const [index, batch] of batches.entries()) {
    if (isSealed(batches)) {
      await db.transaction((tx) => writeBatch(tx, batch).then(() => foldOwnChanges(tx)));
    } else {
      await dropBatch(db, batch);
    }
    onProgress?.((index + 1) / batches.length);
  }
}

async function writeInTurns(db: Db, onProgress?: OnProgress): Promise<void> {
  await seal(db);
  await settle(db, onProgress).catch((cause: unknown) => {
    throw new Error(`The server will finish this change when it can. ${reasonOf(cause)}`, {
      cause,
    });
  });
}

function writeAtOnce(db: Db, onProgress?: OnProgress): Promise<void> {
  return loadSpotsInBulk(db, async (tx) => {
    const batches = await listBatches(tx);
    for (const [index, batch] of batches.entries()) {
      await writeBatch(tx, batch);
      onProgress?.((index + 1) / batches.length);
    }
  });
}

/**
 * Changes any number of spots, all or none, while members go on reading and writing. Bulk changes
 * run one at a time.
 *
 * `plan` reads the database, in short statements, and stages what is to be written. It never sees
 * what it has staged. If it fails or is killed, nothing changes.
 *
 * The writes are then one transaction, unless that would keep members waiting. In that case one
 * commit seals the change, and it appears a batch at a time. After a kill the server finishes it.
 */
export function changeSpotsInBulk<Result>(
  database: Database,
  plan: (stage: Stage) => Promise<Result>,
  onProgress?: OnProgress,
): Promise<Result> {
  const { db, takesTurnsWithMembers } = database;
  return withLock(database, "bulk-change", async () => {
    await settle(db);
    const result = await plan(stageIn(db));
    await (takesTurnsWithMembers ? writeInTurns : writeAtOnce)(db, onProgress);
    return result;
  });
}

/** Finishes or discards a change whose command has failed or been killed. */
export async function settleAbandonedChange(
  database: Database,
  stopping?: AbortSignal,
): Promise<void> {
  await unlessLocked(database, "bulk-change", () =>
    settle(database.db, () => stopping?.throwIfAborted()),
  );
}
