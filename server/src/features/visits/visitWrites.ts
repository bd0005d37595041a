import { and, eq, inArray, type SQL } from "drizzle-orm";
import { Refusal } from "@/core/api/errors";
import type { Spot } from "@/core/api/spots";
import type { NewVisit, VisitAddress } from "@/core/api/visits";
import { t } from "@/core/i18n";
import { shiftedBy, utcDayOf } from "@/core/time";
import type { Context } from "../../context";
import type { Tx } from "../../db/database";
import { spots } from "../../db/tables/spots";
import { visits } from "../../db/tables/visits";
import { audienceOf } from "../../policy/audience";
import { isFirstDelivery, makeOnce } from "../../policy/clientWrites";
import { drawOnQuota } from "../../policy/quotas";
import { withUserLock } from "../../policy/userLock";
import { tell } from "../inbox/inboxWrites";
import { getSpot, lockSpot } from "../spots/spotReads";
import { refreshLastVisits } from "./lastVisits";

/** A time in the future counts as now. The day is the one on the visitor's own clock. */
function whenSeen(given: string, now: Date): { seenAt: Date; seenOn: string } {
  const offsetMs = Date.parse(given.replace(/[+-]\d\d:\d\d$/, "Z")) - Date.parse(given);
  const seenAt = new Date(Math.min(Date.parse(given), now.getTime()));
  return { seenAt, seenOn: utcDayOf(shiftedBy(seenAt, offsetMs)) };
}

export async function createVisit(
  context: Context,
  userId: string,
  { id: spotId, visitId }: VisitAddress,
  { state, seenAt }: NewVisit,
): Promise<Spot> {
  await withUserLock(context, userId, async (lock) => {
    const { tx, now } = lock;
    const spot = await lockSpot(tx, userId, spotId);
    await makeOnce(lock, visitId, async (id) => {
      await drawOnQuota(lock, "visits", context.settings);
      if (state === "gone") await drawOnQuota(lock, "goneVisits", context.settings);
      const inserted = await tx
        .insert(visits)
        .values({
          id,
          spotId,
          userId,
          state,
          ...whenSeen(seenAt, now),
          ...audienceOf(spot),
          createdAt: now,
        })
        .onConflictDoNothing()
        .returning();
      await refreshLastVisits(tx, [spotId]);
      await tell(lock, [spot.authorId], { kind: "visit", spotId, visitId });
      return inserted;
    });
  });
  return getSpot(context.db, userId, spotId);
}

export async function deleteVisit(
  context: Context,
  userId: string,
  { id: spotId, visitId }: VisitAddress,
): Promise<Spot> {
  await withUserLock(context, userId, async (lock) => {
    await lockSpot(lock.tx, userId, spotId);
    const [visit] = await lock.tx
      .delete(visits)
      .where(and(eq(visits.id, visitId), eq(visits.spotId, spotId)))
      .returning();
    if (visit && visit.userId !== userId)
      throw new Refusal("forbidden", t("Only its maker can take a visit back."));
    // A visit that is still on its way then finds its id used up.
    await isFirstDelivery(lock, visitId);
    await refreshLastVisits(lock.tx, [spotId]);
  });
  return getSpot(context.db, userId, spotId);
}

/** For admins, whoever can see the spots. */
export async function withdrawVisits(tx: Tx, isWithdrawn: SQL): Promise<void> {
  const visited = await tx
    .select({ id: spots.id })
    .from(spots)
    .where(inArray(spots.id, tx.select({ id: visits.spotId }).from(visits).where(isWithdrawn)))
    .orderBy(spots.id)
    .for("no key update");
  await tx.delete(visits).where(isWithdrawn);
  await refreshLastVisits(
    tx,
    visited.map((spot) => spot.id),
  );
}
