import { isDeepStrictEqual } from "node:util";
import type { CorrectedPart } from "@/core/corrections";
import { distanceM } from "@/core/geo";
import { chunksOf } from "../../chunks";
import { spots, type SpotRow } from "../../db/tables/spots";
import { groupsBy } from "../../groupsBy";
import type { Stage } from "../bulkChanges/staging";
import type { Tree } from "./inventoryTrees";
import type { StoredTree } from "./storedTrees";
import { SAME_POINT_M } from "./treeMatching";
import { toSpot, type Origin } from "./treeSpots";

export const TREES_PER_STEP = 5000;

type Fields = Partial<typeof spots.$inferInsert>;

export interface SpotUpdate {
  stored: StoredTree;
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
  if (ref && ref !== stored.ref) fields.sourceRef = ref;
  // Release 1.0.0 kept nothing of a deleted spot but its id.
  const isDeleted = spot.status === "deleted" && !spot.withdrawnFrom;
  if ((spot.listedAs || isDeleted) && !isDeepStrictEqual(spot.listedAs, listedAs))
    fields.listedAs = listedAs;
  if (isDeleted) return { stored, fields, fate: "deleted" };

  let fate: TreeFate = "unchanged";
  const wanted = toSpot(tree, origin);
  const isOpen = (part: CorrectedPart): boolean => !spot.correctedFields?.includes(part);
  for (const [field, part] of LISTED_FIELDS) {
    if (!isOpen(part) || wanted[field] === spot[field]) continue;
    Object.assign(fields, { [field]: wanted[field] });
    fate = "changed";
  }
  if (isOpen("position") && distanceM(spot.position ?? stored, tree) > SAME_POINT_M) {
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
  return { stored, fields, fate };
}

/** A spot that is deleted, hidden or corrected in the meantime is left as it is then. */
export async function stageUpdates(stage: Stage, updates: SpotUpdate[]): Promise<void> {
  const needed = updates.filter(({ fields }) => Object.keys(fields).length > 0);
  for (const alike of groupsBy(
    needed,
    ({ stored: { spot } }) => `${spot.status} ${spot.correctedFields}`,
  ).values()) {
    const { status, correctedFields } = alike[0].stored.spot;
    const rows = alike.map(({ stored, fields }) => ({ ...fields, id: stored.id }));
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
  for (const some of chunksOf(standing, TREES_PER_STEP)) {
    await stageUpdates(
      stage,
      some.map((stored) => ({
        stored,
        fields: { status: "deleted", withdrawnFrom: stored.spot.status, updatedAt: now },
      })),
    );
  }
  return standing;
}
