import { and, eq } from "drizzle-orm";
import type { Correction, FactChanges, NewCorrection } from "@/core/api/corrections";
import { notFound, Refusal } from "@/core/api/errors";
import { differingFacts, nothingChangedMessage, partsOf } from "@/core/corrections";
import { fromSeasonMask } from "@/core/seasons";
import type { Context } from "../../context";
import type { Db } from "../../db/database";
import { corrections } from "../../db/tables/corrections";
import type { SpotRow } from "../../db/tables/spots";
import type { Viewer } from "../../http/route";
import { makeOnce } from "../../policy/clientWrites";
import { drawOnQuota } from "../../policy/quotas";
import { withUserLock } from "../../policy/userLock";
import { tell } from "../inbox/inboxWrites";
import { plantConsequences } from "../spots/spotPlantRules";
import { lockSpot } from "../spots/spotReads";
import { getCorrection } from "./correctionReads";

/** With what follows from them, so that whoever decides sees all that would change. */
export function changesTo(spot: SpotRow, proposed: FactChanges): FactChanges {
  const facts = { ...spot, seasonMonths: fromSeasonMask(spot.seasonMask) };
  return differingFacts(facts, {
    ...proposed,
    ...plantConsequences({ ...spot, ...proposed }, spot),
  });
}

export async function createCorrection(
  context: Context,
  viewer: Viewer,
  spotId: string,
  { id: callerId, reason, ...proposed }: NewCorrection,
): Promise<Correction> {
  const id = await withUserLock(context, viewer.id, async (lock) => {
    const spot = await lockSpot(lock.tx, viewer.id, spotId);
    return makeOnce(lock, callerId, async (id) => {
      const changes = changesTo(spot, proposed);
      if (partsOf(changes).length === 0) throw new Refusal("invalid", nothingChangedMessage());
      await drawOnQuota(lock, "corrections", context.settings);
      const inserted = await lock.tx
        .insert(corrections)
        .values({ id, spotId, userId: viewer.id, changes, reason, createdAt: lock.now })
        .onConflictDoNothing()
        .returning();
      await tell(lock, [spot.authorId], {
        kind: "correction",
        spotId,
        correctionId: id,
        foragerId: viewer.id,
      });
      return inserted;
    });
  });
  return getCorrection(context, viewer, id);
}

export async function deleteCorrection(db: Db, userId: string, id: string): Promise<void> {
  const deleted = await db
    .delete(corrections)
    .where(
      and(eq(corrections.id, id), eq(corrections.userId, userId), eq(corrections.status, "open")),
    )
    .returning();
  if (deleted.length === 0) throw notFound("correction");
}

/** What was accepted stays on its spot. */
export async function withdrawCorrectionsOf(db: Db, userId: string): Promise<void> {
  await db.delete(corrections).where(eq(corrections.userId, userId));
}
