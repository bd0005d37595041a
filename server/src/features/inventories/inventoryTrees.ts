import type { PickingAccess } from "@/core/pickingAccess";
import { plantsNamed } from "@/core/plants/plantNames";
import type { Listing } from "../../db/tables/spots";
import type { PlantNames } from "../lists/columns/nameReader";
import type { Row, Table } from "../lists/files/table";
import { readRows, type ReadingOptions, type RowReader } from "../lists/listRows";
import { plantJudge } from "../lists/plants/plantJudge";
import type { EdiblePlant, PlantChoice } from "../lists/plants/plantVerdict";
import { ImportReport, type SkipReason } from "./importReport";
import { INVENTORY_LIMITS, withTable } from "./inventoryFile";
import { treeIdMaker, type TreeIdentity } from "./treeIds";

export interface SurveyOptions extends ReadingOptions {
  plants?: PlantChoice;
  /** The ids under which an earlier file listed its trees. */
  knownRefs?: Set<string | null>;
  onProgress?: (shareRead: number) => void;
}

/** What a tree is known by from one file to the next. */
export interface TreeMarks extends Listing {
  ref: string | null;
}

export interface Tree extends TreeMarks, TreeIdentity {
  plant: EdiblePlant;
  botanicalName: string;
  /** Empty unless the inventory gives them. */
  ripeMonths: number[];
  access: PickingAccess;
}

export type Newcomer = Pick<TreeMarks, "lat" | "lng" | "ref">;

export interface TreeBatch {
  trees: Tree[];
  /** Felled, private or not for picking: any spot that one of these has must go. */
  struck: TreeMarks[];
  /** Stumps and plants that make no spot, where their id is among `knownRefs`. */
  others: Newcomer[];
}

function whyUnnamed({ label }: PlantNames): SkipReason {
  return plantsNamed(label).length > 1 ? "vague" : "unnamed";
}

/** The table's edible trees, in batches. Every other row is noted in the report. */
async function* readTrees(
  table: Table,
  options: SurveyOptions,
  report: ImportReport,
): AsyncGenerator<TreeBatch> {
  const judge = plantJudge(options.plants);
  const idOf = treeIdMaker();

  function take(batch: TreeBatch, row: Row, names: PlantNames, read: RowReader): void {
    const skip = (reason: SkipReason, example?: string): void =>
      report.skipped.add(reason, () => example || `${table.rowNoun} ${row.number}`);
    const flaw = read.flaw(row);
    if (flaw) return skip(flaw);
    const judged = judge(names);
    if (options.knownRefs?.size && typeof judged?.verdict !== "object") {
      const ref = read.ref(row);
      const saysWhat = judged || read.standing(row).objection === "gone";
      const position = ref && saysWhat && options.knownRefs.has(ref) && read.position(row);
      if (position) batch.others.push({ ...position, ref });
    }
    if (!judged) return skip(whyUnnamed(names), names.label);
    const { verdict: plant, botanicalName, key, isGone } = judged;
    if (typeof plant === "string") return skip(isGone ? "gone" : plant, botanicalName);

    const { objection, widestAudience, access } = read.standing(row);
    const position = read.position(row);
    const marks = position && {
      ...position,
      plantId: plant.id,
      snackType: plant.snackType,
      ref: read.ref(row),
    };
    const strike = widestAudience === "public" ? (isGone ? "gone" : objection) : "unshared";
    if (strike && marks) batch.struck.push(marks);
    if (strike || !marks) return skip(strike ?? "position");

    const ripeMonths = read.ripeMonths(row);
    report.trees++;
    if (!ripeMonths) report.unreadableSeasons++;
    batch.trees.push(
      Object.assign(marks, idOf(marks, key), {
        plant,
        botanicalName,
        access,
        ripeMonths: ripeMonths ?? [],
      }),
    );
  }

  for await (const { rows, read } of readRows(table, INVENTORY_LIMITS.rows, options)) {
    const batch: TreeBatch = { trees: [], struck: [], others: [] };
    report.rows += rows.length;
    for (const row of rows) {
      for (const names of read.names(row).plants) take(batch, row, names, read);
    }
    yield batch;
  }
}

/** Reads a whole inventory and says what it holds, without a database. */
export function surveyInventory(
  file: string,
  options: SurveyOptions,
  onBatch?: (batch: TreeBatch) => unknown,
): Promise<ImportReport> {
  return withTable(file, options.columns ?? {}, async (table, shareRead) => {
    const report = new ImportReport();
    for await (const batch of readTrees(table, options, report)) {
      await onBatch?.(batch);
      options.onProgress?.(shareRead());
    }
    return report;
  });
}
