import type { Database } from "../../db/database";
import { changeSpotsInBulk } from "../bulkChanges/bulkChanges";
import { withTable } from "./files/withTable";
import { ImportReport } from "./importReport";
import { readTrees, type ReadingOptions, type Tree } from "./inventoryTrees";
import { stageSource, stageTreeSpots } from "./treeSpots";

export interface SurveyOptions extends ReadingOptions {
  onProgress?: (shareRead: number) => void;
}

export interface ImportOptions extends SurveyOptions {
  /** The source and licence, as each spot shows them. */
  credit: string;
  now: Date;
  onWritten?: (share: number) => void;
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
  database: Database,
  file: string,
  options: ImportOptions,
): Promise<ImportReport> {
  const { db } = database;
  const { credit, now, onWritten } = options;
  return changeSpotsInBulk(
    database,
    async (stage) => {
      const sourceId = await stageSource(db, stage, credit);
      let added = 0;
      const report = await surveyInventory(file, options, async (trees) => {
        added += await stageTreeSpots(db, stage, trees, { sourceId, now });
      });
      report.added = added;
      return report;
    },
    onWritten,
  );
}
