import { and, eq, exists, or } from "drizzle-orm";
import type { NewComment, SpotComment } from "@/core/api/comments";
import { Refusal } from "@/core/api/errors";
import { t } from "@/core/i18n";
import type { Context } from "../../context";
import { comments } from "../../db/tables/reactions";
import { blocks } from "../../db/tables/social";
import { spots, type SpotRow } from "../../db/tables/spots";
import { audienceOf } from "../../policy/audience";
import { makeOnce } from "../../policy/clientWrites";
import { drawOnQuota } from "../../policy/quotas";
import { canSeeSpot } from "../../policy/spotSight";
import { withUserLock, type UserLock } from "../../policy/userLock";
import { isBlock } from "../follows/followReads";
import { tell } from "../inbox/inboxWrites";
import { lockSpot } from "../spots/spotReads";
import { getComment } from "./commentReads";

async function insertComment(
  { tx, user, now }: UserLock,
  spot: SpotRow,
  comment: Required<NewComment>,
): Promise<unknown[]> {
  const isBlocked = spot.authorId && (await tx.$count(blocks, isBlock(spot.authorId, user.id)));
  if (isBlocked) throw new Refusal("forbidden", t("You can't comment on this spot."));

  return tx
    .insert(comments)
    .values({
      ...comment,
      spotId: spot.id,
      userId: user.id,
      ...audienceOf(spot),
      createdAt: now,
    })
    .onConflictDoNothing()
    .returning({ id: comments.id });
}

async function tellOfComment(lock: UserLock, spot: SpotRow, commentId: string): Promise<void> {
  const writers = await lock.tx
    .selectDistinct({ id: comments.userId })
    .from(comments)
    .where(eq(comments.spotId, spot.id));
  const writerIds = writers.map(({ id }) => id).filter((id) => id !== spot.authorId);
  const news = { spotId: spot.id, commentId, foragerId: lock.user.id };
  await tell(lock, [spot.authorId], { kind: "comment", ...news });
  await tell(lock, writerIds, { kind: "reply", ...news });
}

export function createComment(
  context: Context,
  userId: string,
  spotId: string,
  { id: callerId, text }: NewComment,
): Promise<SpotComment> {
  return withUserLock(context, userId, async (lock) => {
    const spot = await lockSpot(lock.tx, userId, spotId);
    const id = await makeOnce(lock, callerId, async (id) => {
      await drawOnQuota(lock, "comments", context.settings);
      const inserted = await insertComment(lock, spot, { id, text });
      await tellOfComment(lock, spot, id);
      return inserted;
    });
    return getComment(lock.tx, userId, id);
  });
}

/** A spot's author may also delete a comment that they no longer see for having blocked its writer. */
export async function deleteComment({ db }: Context, userId: string, id: string): Promise<void> {
  const isEntitled = or(eq(comments.userId, userId), eq(spots.authorId, userId));
  const entitlingSpot = db
    .select({ id: spots.id })
    .from(spots)
    .where(and(eq(spots.id, comments.spotId), canSeeSpot(userId), isEntitled));
  const deleted = await db
    .delete(comments)
    .where(and(eq(comments.id, id), exists(entitlingSpot)))
    .returning({ id: comments.id });
  if (deleted.length > 0) return;
  await getComment(db, userId, id);
  throw new Refusal("forbidden", t("Only its writer or the spot's author can delete a comment."));
}
