import { and, eq } from "drizzle-orm";
import { Refusal } from "@/core/api/errors";
import { ownSpotMessage, type NewRating } from "@/core/api/ratings";
import type { Pay, Spot } from "@/core/api/spots";
import type { Context } from "../../context";
import { ratings } from "../../db/tables/reactions";
import { spots, type SpotRow } from "../../db/tables/spots";
import { isFirstDelivery } from "../../policy/clientWrites";
import { grant, grantedFor, UNPAID } from "../../policy/ledger";
import { withUserLock, type UserLock } from "../../policy/userLock";
import { tell } from "../inbox/inboxWrites";
import { getSpot, lockSpot } from "../spots/spotReads";

/** Returns what it earned: only a user's first rating of a spot pays. */
async function saveRating(lock: UserLock, spot: SpotRow, { id, stars }: NewRating): Promise<Pay> {
  const { tx, user, now } = lock;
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
  if (earlier) return UNPAID;
  await tell(lock, [spot.authorId], { kind: "rating", spotId: spot.id });
  return grant(lock, "rating", id);
}

export async function rateSpot(
  context: Context,
  userId: string,
  spotId: string,
  rating: NewRating,
): Promise<Spot & Pay> {
  const pay = await withUserLock(context, userId, async (lock) => {
    const spot = await lockSpot(lock.tx, userId, spotId);
    if (spot.authorId === userId) throw new Refusal("forbidden", ownSpotMessage());
    return (await isFirstDelivery(lock, rating.id))
      ? saveRating(lock, spot, rating)
      : grantedFor(lock, "rating", rating.id);
  });
  return { ...(await getSpot(context.db, userId, spotId)), ...pay };
}
