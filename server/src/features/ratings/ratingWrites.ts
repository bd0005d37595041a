import { and, eq } from "drizzle-orm";
import { Refusal } from "@/core/api/errors";
import { OWN_SPOT_MESSAGE, type NewRating } from "@/core/api/ratings";
import type { Spot } from "@/core/api/spots";
import type { Context } from "../../context";
import { ratings } from "../../db/tables/reactions";
import { spots, type SpotRow } from "../../db/tables/spots";
import { isFirstDelivery } from "../../policy/clientWrites";
import { grant, grantedFor } from "../../policy/ledger";
import { inUserTurn, type UserTurn } from "../../policy/userLock";
import { getSpot, lockSpot } from "../spots/spotReads";

/** Returns what it earned: only a user's first rating of a spot pays. */
async function saveRating(
  turn: UserTurn,
  spot: SpotRow,
  { id, stars }: NewRating,
): Promise<number> {
  const { tx, user, now } = turn;
  const [earlier] = await tx
    .delete(ratings)
    .where(and(eq(ratings.spotId, spot.id), eq(ratings.userId, user.id)))
    .returning();
  await tx.insert(ratings).values({ spotId: spot.id, userId: user.id, stars, createdAt: now });
  await tx
    .update(spots)
    .set({
      ratingSum: spot.ratingSum + stars - (earlier?.stars ?? 0),
      ratingCount: spot.ratingCount + (earlier ? 0 : 1),
    })
    .where(eq(spots.id, spot.id));
  return earlier ? 0 : grant(turn, "rating", id);
}

export async function rateSpot(
  context: Context,
  userId: string,
  spotId: string,
  rating: NewRating,
): Promise<Spot & { earned: number }> {
  const earned = await inUserTurn(context, userId, async (turn) => {
    const spot = await lockSpot(turn.tx, userId, spotId);
    if (spot.authorId === userId) throw new Refusal("forbidden", OWN_SPOT_MESSAGE);
    return (await isFirstDelivery(turn, rating.id))
      ? saveRating(turn, spot, rating)
      : grantedFor(turn, "rating", rating.id);
  });
  return { ...(await getSpot(context.db, userId, spotId)), earned };
}
