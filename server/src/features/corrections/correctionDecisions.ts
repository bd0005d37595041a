import { eq } from "drizzle-orm";
import type { FactChanges } from "@/core/api/corrections";
import { Refusal } from "@/core/api/errors";
import type { Spot } from "@/core/api/spots";
import { partsOf } from "@/core/corrections";
import { t } from "@/core/i18n";
import type { Context } from "../../context";
import { corrections } from "../../db/tables/corrections";
import { spots, type SpotRow } from "../../db/tables/spots";
import type { Viewer } from "../../http/route";
import { withUserLock, type UserLock } from "../../policy/userLock";
import { tell } from "../inbox/inboxWrites";
import { getSpot, lockSpot } from "../spots/spotReads";
import { changeSpot } from "../spots/spotWrites";
import { getCorrection } from "./correctionReads";
import { changesTo } from "./correctionWrites";

async function applyChanges(lock: UserLock, spot: SpotRow, proposed: FactChanges): Promise<void> {
  const changes = changesTo(spot, proposed);
  const parts = partsOf(changes);
  if (parts.length === 0) return;
  await changeSpot(lock, spot, changes);
  const correctedFields = [...new Set([...(spot.correctedFields ?? []), ...parts])];
  await lock.tx.update(spots).set({ correctedFields }).where(eq(spots.id, spot.id));
  await tell(lock, [spot.authorId], { kind: "corrected_by_admin", spotId: spot.id });
}

/** Deciding the same way again changes nothing. */
export function decideCorrection(
  context: Context,
  viewer: Viewer,
  id: string,
  status: "accepted" | "declined",
): Promise<Spot> {
  return withUserLock(context, viewer.id, async (lock) => {
    const { tx } = lock;
    const read = (): ReturnType<typeof getCorrection> =>
      getCorrection({ ...context, db: tx }, viewer, id);
    const spot = await lockSpot(tx, viewer.id, (await read()).spot.id);
    // Read again, since another decider may have held the spot meanwhile.
    const correction = await read();
    if (correction.status === status) return correction.spot;
    if (correction.status !== "open")
      throw new Refusal("conflict", t("That correction has already been decided."));
    if (!correction.canDecide)
      throw new Refusal("forbidden", t("The spot's author decides on a correction."));

    await tx.update(corrections).set({ status }).where(eq(corrections.id, id));
    if (status === "accepted") await applyChanges(lock, spot, correction.changes);
    await tell(lock, [correction.proposer.id], {
      kind: `correction_${status}`,
      spotId: spot.id,
      correctionId: id,
    });
    return getSpot(tx, viewer.id, spot.id);
  });
}

export function correctSpot(
  context: Context,
  adminId: string,
  spotId: string,
  changes: FactChanges,
): Promise<Spot> {
  return withUserLock(context, adminId, async (lock) => {
    const spot = await lockSpot(lock.tx, adminId, spotId);
    if (!spot.isListed) throw new Refusal("forbidden", t("Admins correct only public spots."));
    await applyChanges(lock, spot, changes);
    return getSpot(lock.tx, adminId, spotId);
  });
}
