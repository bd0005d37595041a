import { and, eq, gte, type SQL } from "drizzle-orm";
import { notFound } from "@/core/api/errors";
import type { Harvest, HarvestChanges, NewHarvest } from "@/core/api/harvests";
import type { Pay } from "@/core/api/spots";
import { startOfUtcMonth } from "@/core/time";
import type { Context } from "../../context";
import { harvests } from "../../db/tables/harvests";
import { isFirstDelivery } from "../../policy/clientWrites";
import { grant, grantedFor, reverseGrant } from "../../policy/ledger";
import { drawOnQuota } from "../../policy/quotas";
import { enforceTierLimit } from "../../policy/tiers";
import { withUserLock } from "../../policy/userLock";
import { getSpot } from "../spots/spotReads";
import { getHarvest } from "./harvestReads";

type CreatedHarvest = Harvest & Pay;

function isOwnHarvest(userId: string, id: string): SQL | undefined {
  return and(eq(harvests.userId, userId), eq(harvests.id, id));
}

export function createHarvest(
  context: Context,
  userId: string,
  harvest: NewHarvest,
): Promise<CreatedHarvest> {
  return withUserLock(context, userId, async (lock) => {
    const { tx, now } = lock;
    const answer = async (pay: Pay): Promise<CreatedHarvest> => ({
      ...(await getHarvest(tx, userId, harvest.id)),
      ...pay,
    });
    if (!(await isFirstDelivery(lock, harvest.id))) {
      return answer(await grantedFor(lock, "harvest", harvest.id));
    }

    if (harvest.spotId) await getSpot(tx, userId, harvest.spotId);
    const acceptedThisMonth = await tx.$count(
      harvests,
      and(eq(harvests.userId, userId), gte(harvests.createdAt, startOfUtcMonth(now))),
    );
    enforceTierLimit(lock, "harvests", acceptedThisMonth + 1);
    await drawOnQuota(lock, "harvests", context.settings);
    await tx.insert(harvests).values({ ...harvest, userId, createdAt: now });
    return answer(await grant(lock, "harvest", harvest.id));
  });
}

export function updateHarvest(
  context: Context,
  userId: string,
  id: string,
  changes: HarvestChanges,
): Promise<Harvest> {
  return withUserLock(context, userId, async ({ tx }) => {
    const before = await getHarvest(tx, userId, id);
    const { spotId = before.spotId } = changes;
    // Only a new link needs sight, so that a harvest whose spot is gone can still be edited.
    if (spotId && spotId !== before.spotId) await getSpot(tx, userId, spotId);
    await tx
      .update(harvests)
      .set({ ...changes, spotId })
      .where(isOwnHarvest(userId, id));
    return getHarvest(tx, userId, id);
  });
}

export function deleteHarvest(context: Context, userId: string, id: string): Promise<void> {
  return withUserLock(context, userId, async (lock) => {
    const deleted = await lock.tx
      .delete(harvests)
      .where(isOwnHarvest(userId, id))
      .returning({ id: harvests.id });
    if (deleted.length === 0) throw notFound("harvest");
    await reverseGrant(lock, "harvest", id);
  });
}
