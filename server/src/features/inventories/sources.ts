import { and, eq, sql } from "drizzle-orm";
import { queryRows, type Database, type Db } from "../../db/database";
import { spots, spotSources } from "../../db/tables/spots";
import { changeSpotsInBulk } from "../bulkChanges/bulkChanges";
import type { Stage } from "../bulkChanges/staging";
import { readStoredTrees } from "./storedTrees";
import { stageWithdrawals } from "./treeUpdates";

async function findSourceId(db: Db, credit: string): Promise<number | undefined> {
  const [source] = await db.select().from(spotSources).where(eq(spotSources.credit, credit));
  return source?.id;
}

/** The id of a credit, which is added with the spots if it is new. */
export async function stageSource(db: Db, stage: Stage, credit: string): Promise<number> {
  const known = await findSourceId(db, credit);
  if (known) return known;
  const [{ id }] = await queryRows<{ id: number }>(
    db,
    sql`select nextval(pg_get_serial_sequence('spot_sources', 'id'))::int as id`,
  );
  await stage.insert(spotSources, [{ id, credit }]);
  return id;
}

/** The credits that have spots on the map. */
export async function listSources(db: Db): Promise<{ credit: string; count: number }[]> {
  const count = db.$count(spots, and(eq(spots.sourceId, spotSources.id), spots.isListed));
  const sources = await db
    .select({ credit: spotSources.credit, count })
    .from(spotSources)
    .orderBy(spotSources.credit);
  return sources.filter((source) => source.count > 0);
}

/** Takes a credit's spots off the map until they are imported again, and says how many. */
export function removeSource(
  database: Database,
  credit: string,
  now: Date,
  onProgress?: (share: number) => void,
): Promise<number> {
  const { db } = database;
  async function plan(stage: Stage): Promise<number> {
    const sourceId = await findSourceId(db, credit);
    if (!sourceId)
      throw new Error(
        `Nothing was imported under the credit "${credit}". See plumward spots sources.`,
      );
    const trees = await readStoredTrees(db, eq(spots.sourceId, sourceId));
    return (await stageWithdrawals(stage, trees, now)).length;
  }
  return changeSpotsInBulk(database, plan, onProgress);
}
