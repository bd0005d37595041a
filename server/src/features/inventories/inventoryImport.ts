import { and, eq, isNotNull, ne } from "drizzle-orm";
import { chunksOf } from "../../chunks";
import type { Database, Db } from "../../db/database";
import { spots } from "../../db/tables/spots";
import { changeSpotsInBulk } from "../bulkChanges/bulkChanges";
import type { Stage } from "../bulkChanges/staging";
import type { ImportReport } from "./importReport";
import {
  surveyInventory,
  type Newcomer,
  type SurveyOptions,
  type Tree,
  type TreeMarks,
} from "./inventoryTrees";
import { stageSource } from "./sources";
import { SpotChanges } from "./SpotChanges";
import { readStoredTrees, type StoredTree } from "./storedTrees";
import { displacedTrees, matchTrees } from "./treeMatching";
import { stageNewSpots } from "./treeSpots";
import { stageUpdates, stageWithdrawals, TREES_PER_STEP, updateOf } from "./treeUpdates";

export interface ImportOptions extends SurveyOptions {
  /** The source and licence, as each spot shows them. */
  credit: string;
  now: Date;
  /** Also takes off the map the credit's spots that the file does not hold. */
  replace?: boolean;
  dryRun?: boolean;
  onWritten?: (share: number) => void;
}

const NO_STAGE: Stage = { insert: async () => {}, update: async () => {} };

/** What was taken off the map also returns under another credit, as when a misspelt one is mended. */
async function readCandidates(db: Db, sourceId: number): Promise<Map<string, StoredTree>> {
  const own = await readStoredTrees(db, eq(spots.sourceId, sourceId));
  const withdrawn = await readStoredTrees(
    db,
    and(ne(spots.sourceId, sourceId), isNotNull(spots.withdrawnFrom)),
  );
  const byId = new Map<string, StoredTree>();
  for (const tree of own.concat(withdrawn)) byId.set(tree.id, tree);
  return byId;
}

/** A spot's id tells where and as what it was first listed, which is all that 1.0.0 kept of a deleted one. */
function isListedAsBefore(tree: Tree, { lat, lng, ref, spot }: StoredTree): boolean {
  if (spot.status === "deleted") return !spot.listedAs && !spot.withdrawnFrom;
  return lat === tree.lat && lng === tree.lng && (!ref || ref === tree.ref);
}

async function planImport(
  db: Db,
  stage: Stage,
  file: string,
  options: ImportOptions,
): Promise<ImportReport> {
  const { now } = options;
  const sourceId = await stageSource(db, stage, options.credit);
  const stored = await readCandidates(db, sourceId);
  const free = new Set(stored.values());
  const changes = new SpotChanges(!!options.dryRun);

  async function settle(
    trees: Tree[],
    matchOf: (tree: Tree) => StoredTree | undefined,
  ): Promise<void> {
    const updates = trees.flatMap((tree) => {
      const match = matchOf(tree);
      if (!match) return [];
      free.delete(match);
      const update = updateOf(match, tree, { sourceId, now });
      changes.note(update.fate, [tree]);
      return update;
    });
    await stageUpdates(stage, updates);
    const fresh = trees.filter((tree) => !matchOf(tree));
    const added = new Set(await stageNewSpots(db, stage, fresh, { sourceId, now }, stored));
    changes.note("added", [...added]);
    changes.note(
      "elsewhere",
      fresh.filter((tree) => !added.has(tree)),
    );
  }

  // Only the rows that have changed are held until the file ends: any later one may be nearer.
  const [held, struck, others]: [Tree[], TreeMarks[], Newcomer[]] = [[], [], []];
  const knownRefs = new Set([...free].map(({ ref }) => ref));
  const report = await surveyInventory(file, { ...options, knownRefs }, (batch) => {
    const sure: Tree[] = [];
    for (const tree of batch.trees) {
      const namesake = stored.get(tree.id);
      (stored.size === 0 || (namesake && isListedAsBefore(tree, namesake)) ? sure : held).push(
        tree,
      );
    }
    if (stored.size > 0) for (const row of batch.struck) struck.push(row);
    for (const row of batch.others) others.push(row);
    return settle(sure, ({ id }) => stored.get(id));
  });
  const matches = matchTrees(held, struck, free);
  for (const trees of chunksOf(held, TREES_PER_STEP))
    await settle(trees, (tree) => matches.get(tree));

  const felled = struck.flatMap((row) => matches.get(row) ?? []);
  for (const tree of felled) free.delete(tree);
  const standing = (): StoredTree[] => [...free].filter(({ spot }) => spot.status !== "deleted");
  const displaced = displacedTrees(
    standing(),
    [...stored.values()].filter((tree) => !free.has(tree)),
    others.concat(held.filter((tree) => !matches.has(tree))),
  );
  for (const tree of displaced) free.delete(tree);
  const missing = standing();
  changes.note("struck", await stageWithdrawals(stage, felled, now));
  changes.note("displaced", await stageWithdrawals(stage, displaced, now));
  if (options.replace) changes.note("dropped", await stageWithdrawals(stage, missing, now));
  else changes.note("missing", missing);
  report.changes = changes;
  return report;
}

/** Makes a credit's public spots agree with an inventory: wholly, or on any failure not at all. */
export function importInventory(
  database: Database,
  file: string,
  options: ImportOptions,
): Promise<ImportReport> {
  const plan = (stage: Stage): Promise<ImportReport> =>
    planImport(database.db, stage, file, options);
  return options.dryRun ? plan(NO_STAGE) : changeSpotsInBulk(database, plan, options.onWritten);
}
