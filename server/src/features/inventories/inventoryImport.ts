import { sql } from "drizzle-orm";
import type { Db } from "../../db/database";
import { loadSpotsInBulk } from "../map/mapUpkeep";
import { withTable } from "./files/withTable";
import { ImportReport } from "./importReport";
import { readTrees, type ReadingOptions, type Tree } from "./inventoryTrees";
import { insertTreeSpots, sourceIdFor } from "./treeSpots";

export interface SurveyOptions extends ReadingOptions {
  onProgress?: (shareRead: number) => void;
}

export interface ImportOptions extends SurveyOptions {
  /** The source and licence, as each spot shows them. */
  credit: string;
  now: Date;
}

/** Reads a whole inventory and says what it holds. On its own, this is a dry run. */
export function surveyInventory(
  file: string,
  options: SurveyOptions,
  onTrees?: (trees: Tree[]) => unknown,
): Promise<ImportReport> {
  return withTable(file, options.columns ?? {}, async (table, shareRead) => {
    const report = new ImportReport();
    for await (const trees of readTrees(table, options, report)) {
      if (trees.length > 0) await onTrees?.(trees);
      options.onProgress?.(shareRead());
    }
    return report;
  });
}

/** Adds an inventory's edible trees as public spots: all of them, or on any failure none. */
export function importInventory(
  db: Db,
  file: string,
  options: ImportOptions,
): Promise<ImportReport> {
  return loadSpotsInBulk(db, async (tx) => {
    // Two imports of the same trees in another order would deadlock.
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('plumward import'))`);
    const sourceId = await sourceIdFor(tx, options.credit);
    let added = 0;
    const report = await surveyInventory(file, options, async (trees) => {
      added += await insertTreeSpots(tx, trees, sourceId, options.now);
    });
    report.added = added;
    return report;
  });
}
