import { and, eq } from "drizzle-orm";
import { fieldRefusal, Refusal } from "@/core/api/errors";
import {
  CHOOSE_GROUP_MESSAGE,
  type NewSpot,
  type Spot,
  type SpotChanges,
  type Visibility,
} from "@/core/api/spots";
import { toSeasonMask } from "@/core/seasons";
import type { Context } from "../../context";
import { positionColumns } from "../../db/spotGrid";
import { spotAnnouncements, spots, type SpotRow } from "../../db/tables/spots";
import { grant, grantedFor } from "../../policy/ledger";
import { requireMembership } from "../../policy/membership";
import { drawOnQuota } from "../../policy/quotas";
import { inUserTurn, type UserTurn } from "../../policy/userLock";
import { getSpot, lockSpot } from "./spotReads";

type CreatedSpot = Spot & { earned: number };

async function checkedGroupId(
  { tx, user }: UserTurn,
  visibility: Visibility,
  groupId: string | null | undefined,
): Promise<string | null> {
  if (visibility !== "group") return null;
  if (!groupId) throw fieldRefusal("groupId", CHOOSE_GROUP_MESSAGE);
  await requireMembership(tx, groupId, user.id);
  return groupId;
}

async function insertSpot(turn: UserTurn, { seasonMonths, ...fields }: NewSpot): Promise<void> {
  const { tx, user, now } = turn;
  const groupId = await checkedGroupId(turn, fields.visibility, fields.groupId);
  const inserted = await tx
    .insert(spots)
    .values({
      ...fields,
      ...positionColumns(fields),
      seasonMask: toSeasonMask(seasonMonths),
      groupId,
      authorId: user.id,
      createdAt: now,
      updatedAt: now,
    })
    .onConflictDoNothing()
    .returning({ id: spots.id });
  if (inserted.length === 0) throw fieldRefusal("id", "That id is already in use.", "conflict");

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
  const earned = await inUserTurn(context, authorId, async (turn) => {
    const isRetry = await turn.tx.$count(
      spots,
      and(eq(spots.id, spot.id), eq(spots.authorId, authorId)),
    );
    if (isRetry) return grantedFor(turn, "pin", spot.id);

    await drawOnQuota(turn, "spots", context.settings);
    await insertSpot(turn, spot);
    return grant(turn, "pin", spot.id);
  });
  return { ...(await getSpot(context.db, authorId, spot.id)), earned };
}

export function requireAuthor(spot: Pick<Spot, "authorId">, userId: string): void {
  if (spot.authorId !== userId)
    throw new Refusal("forbidden", "Only its author can change a spot.");
}

export async function lockOwnSpot({ tx, user }: UserTurn, id: string): Promise<SpotRow> {
  const spot = await lockSpot(tx, user.id, id);
  requireAuthor(spot, user.id);
  return spot;
}

export function updateSpot(
  context: Context,
  authorId: string,
  id: string,
  { seasonMonths, ...changes }: SpotChanges,
): Promise<Spot> {
  return inUserTurn(context, authorId, async (turn) => {
    const edited = { ...(await lockOwnSpot(turn, id)), ...changes };
    await turn.tx
      .update(spots)
      .set({
        ...changes,
        ...positionColumns(edited),
        seasonMask: seasonMonths && toSeasonMask(seasonMonths),
        groupId: await checkedGroupId(turn, edited.visibility, edited.groupId),
        updatedAt: turn.now,
      })
      .where(eq(spots.id, id));
    return getSpot(turn.tx, authorId, id);
  });
}
