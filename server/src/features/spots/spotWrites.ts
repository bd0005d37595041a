import { and, eq } from "drizzle-orm";
import { fieldRefusal, Refusal } from "@/core/api/errors";
import {
  chooseGroupMessage,
  type NewSpot,
  type Pay,
  type Spot,
  type SpotChanges,
  type Visibility,
} from "@/core/api/spots";
import { t } from "@/core/i18n";
import { toSeasonMask } from "@/core/seasons";
import type { Context } from "../../context";
import { KEEP_LISTING } from "../../db/listings";
import { positionColumns } from "../../db/spotGrid";
import { spotAnnouncements, spots, type SpotRow } from "../../db/tables/spots";
import { idInUse } from "../../policy/clientWrites";
import { grant, grantedFor } from "../../policy/ledger";
import { requireMembership } from "../../policy/membership";
import { drawOnQuota } from "../../policy/quotas";
import { withUserLock, type UserLock } from "../../policy/userLock";
import { plantConsequences } from "./spotPlantRules";
import { getSpot, lockSpot } from "./spotReads";

type CreatedSpot = Spot & Pay;

async function checkedGroupId(
  { tx, user }: UserLock,
  visibility: Visibility,
  groupId: string | null | undefined,
): Promise<string | null> {
  if (visibility !== "group") return null;
  if (!groupId) throw fieldRefusal("groupId", chooseGroupMessage());
  await requireMembership(tx, groupId, user.id);
  return groupId;
}

async function insertSpot(lock: UserLock, { seasonMonths, ...fields }: NewSpot): Promise<void> {
  const { tx, user, now } = lock;
  const groupId = await checkedGroupId(lock, fields.visibility, fields.groupId);
  const inserted = await tx
    .insert(spots)
    .values({
      ...fields,
      ...plantConsequences(fields),
      ...positionColumns(fields),
      seasonMask: toSeasonMask(seasonMonths),
      groupId,
      authorId: user.id,
      createdAt: now,
      updatedAt: now,
    })
    .onConflictDoNothing()
    .returning({ id: spots.id });
  if (inserted.length === 0) throw idInUse();

  if (fields.visibility === "private") return;
  const { id: spotId, lat, lng } = fields;
  await tx.insert(spotAnnouncements).values({ spotId, lat, lng, groupId, createdAt: now });
}

/** The grant shares the spot's transaction, so a retry can neither pay twice nor miss the pay. */
export async function createSpot(
  context: Context,
  authorId: string,
  spot: NewSpot,
): Promise<CreatedSpot> {
  const pay = await withUserLock(context, authorId, async (lock) => {
    const isRetry = await lock.tx.$count(
      spots,
      and(eq(spots.id, spot.id), eq(spots.authorId, authorId)),
    );
    if (isRetry) return grantedFor(lock, "pin", spot.id);

    await drawOnQuota(lock, "spots", context.settings);
    await insertSpot(lock, spot);
    return grant(lock, "pin", spot.id);
  });
  return { ...(await getSpot(context.db, authorId, spot.id)), ...pay };
}

export async function lockOwnSpot({ tx, user }: UserLock, id: string): Promise<SpotRow> {
  const spot = await lockSpot(tx, user.id, id);
  if (spot.authorId !== user.id)
    throw new Refusal("forbidden", t("Only its author can change a spot."));
  return spot;
}

/** The caller holds the spot, and has checked that the lock's user may make these changes. */
export async function changeSpot(
  lock: UserLock,
  spot: SpotRow,
  { seasonMonths, ...changes }: SpotChanges,
): Promise<void> {
  const edited = { ...spot, ...changes };
  const seasonMask = seasonMonths ? toSeasonMask(seasonMonths) : spot.seasonMask;
  await lock.tx
    .update(spots)
    .set({
      ...changes,
      ...plantConsequences(edited, spot),
      ...positionColumns(edited),
      ...KEEP_LISTING,
      yieldIsKnown: changes.yieldIsKnown ?? (changes.yield && true),
      seasonMask,
      seasonIsUsual: spot.seasonIsUsual && seasonMask === spot.seasonMask,
      groupId: await checkedGroupId(lock, edited.visibility, edited.groupId),
      updatedAt: lock.now,
    })
    .where(eq(spots.id, spot.id));
}

export function updateSpot(
  context: Context,
  authorId: string,
  id: string,
  changes: SpotChanges,
): Promise<Spot> {
  return withUserLock(context, authorId, async (lock) => {
    await changeSpot(lock, await lockOwnSpot(lock, id), changes);
    return getSpot(lock.tx, authorId, id);
  });
}
