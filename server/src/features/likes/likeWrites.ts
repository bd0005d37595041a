import { and, eq } from "drizzle-orm";
import type { Spot } from "@/core/api/spots";
import type { Context } from "../../context";
import { likes } from "../../db/tables/reactions";
import { spots } from "../../db/tables/spots";
import { withUserLock } from "../../policy/userLock";
import { tell } from "../inbox/inboxWrites";
import { getSpot, lockSpot } from "../spots/spotReads";

export async function setLike(
  context: Context,
  userId: string,
  spotId: string,
  isLiked: boolean,
): Promise<Spot> {
  await withUserLock(context, userId, async (lock) => {
    const { tx } = lock;
    const spot = await lockSpot(tx, userId, spotId);
    const change = isLiked
      ? tx.insert(likes).values({ spotId, userId }).onConflictDoNothing()
      : tx.delete(likes).where(and(eq(likes.spotId, spotId), eq(likes.userId, userId)));
    if ((await change.returning()).length > 0) {
      const likeCount = spot.likeCount + (isLiked ? 1 : -1);
      await tx.update(spots).set({ likeCount }).where(eq(spots.id, spotId));
      if (isLiked) await tell(lock, [spot.authorId], { kind: "like", spotId, foragerId: userId });
    }
  });
  return getSpot(context.db, userId, spotId);
}
