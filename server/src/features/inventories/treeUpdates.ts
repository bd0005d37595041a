import { isDeepStrictEqual } from "node:util";
import type { CorrectedPart } from "@/core/corrections";
import { distanceM } from "@/core/geo";
import { spots, type SpotRow } from "../../db/tables/spots";
import { groupsBy } from "../../groupsBy";
import type { Stage } from "../bulkChanges/staging";
import type { Tree } from "./inventoryTrees";
import type { ImportedSpot, StoredTree } from "./storedTrees";
import { SAME_POINT_M } from "./treeMatching";
import { toSpot, type Origin } from "./treeSpots";

type Fields = Partial<typeof spots.$inferInsert>;

export interface SpotUpdate {
  spot: ImportedSpot;
  fields: Fields;
}

export type TreeFate = "unchanged" | "moved" | "changed" | "returned" | "deleted";

/** What an inventory says of a spot, besides where it is, and the correction that overrules each. */
const LISTED_FIELDS = [
  ["snackType", "plant"],
  ["plantId", "plant"],
  ["plantName", "plant"],
  ["description", "plant"],
  ["seasonMask", "seasonMonths"],
  ["seasonIsUsual", "seasonMonths"],
  ["access", "access"],
] as const satisfies [keyof SpotRow, CorrectedPart][];

/** What must change for a stored tree to be as the file now lists it. */
export function updateOf(
  stored: StoredTree,
  tree: Tree,
  origin: Origin,
): SpotUpdate & { fate: TreeFate } {
  const { spot } = stored;
  const { lat, lng, plantId, snackType, ref } = tree;
  const listedAs = { lat, lng, plantId, snackType };
  const fields: Fields = {};
  if (ref && ref !== spot.sourceRef) fields.sourceRef = ref;
  // Release 1.0.0 kept nothing of a deleted spot but its id.
  const isDeleted = spot.status === "deleted" && !spot.withdrawnFrom;
  if ((spot.listedAs || isDeleted) && !isDeepStrictEqual(spot.listedAs, listedAs))
    fields.listedAs = listedAs;
  if (isDeleted) return { spot, fields, fate: "deleted" };

  let fate: TreeFate = "unchanged";
  const wanted = toSpot(tree, origin);
  const isOpen = (part: CorrectedPart): boolean => !spot.correctedFields?.includes(part);
  for (const [field, part] of LISTED_FIELDS) {
    if (!isOpen(part) || wanted[field] === spot[field]) continue;
    Object.assign(fields, { [field]: wanted[field] });
    fate = "changed";
  }
  if (isOpen("position") && distanceM(spot, tree) > SAME_POINT_M) {
    Object.assign(fields, { lat, lng, x: wanted.x, y: wanted.y, cell: wanted.cell });
    fate = "moved";
  }
  if (spot.withdrawnFrom) {
    Object.assign(fields, {
      status: spot.withdrawnFrom,
      withdrawnFrom: null,
      sourceId: origin.sourceId,
    });
    fate = "returned";
  }
  if (fate !== "unchanged") fields.updatedAt = origin.now;
  return { spot, fields, fate };
}

/** A spot that is deleted, hidden or corrected in the meantime is left as it is then. */
export async function stageUpdates(stage: Stage, updates: SpotUpdate[]): Promise<void> {
  const needed = updates.filter(({ fields }) => Object.keys(fields).length > 0);
  for (const alike of groupsBy(
    needed,
    ({ spot }) => `${spot.status} ${spot.correctedFields}`,
  ).values()) {
    const { status, correctedFields } = alike[0].spot;
    const rows = alike.map(({ spot, fields }) => ({ ...fields, id: spot.id }));
    await stage.update(spots, rows, { status, correctedFields });
  }
}

/** Takes off the map those of the trees that are still on it, and returns them. Nothing is erased. */
export async function stageWithdrawals(
  stage: Stage,
  trees: StoredTree[],
  now: Date,
): Promise<StoredTree[]> {
  const standing = trees.filter(({ spot }) => spot.status !== "deleted");
  await stageUpdates(
    stage,
    standing.map(({ spot }) => ({
      spot,
      fields: { status: "deleted", withdrawnFrom: spot.status, updatedAt: now },
    })),
  );
  return standing;
}
