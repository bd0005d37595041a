import { and, count, desc, eq, type SQL } from "drizzle-orm";
import type { CommentPage, SpotComment } from "@/core/api/comments";
import { notFound } from "@/core/api/errors";
import type { PageQuery } from "@/core/api/paging";
import type { Db } from "../../db/database";
import { foragerColumns, toForager } from "../../db/foragerView";
import { afterTimeCursor, timeKey, toPage } from "../../db/paging";
import { comments } from "../../db/tables/reactions";
import { spots } from "../../db/tables/spots";
import { users } from "../../db/tables/users";
import { canSeeComment } from "../../policy/commentSight";
import { canSeeSpot } from "../../policy/spotSight";

/** The newest matching comments that the viewer can read. */
async function readComments(
  db: Db,
  viewerId: string | null,
  where: SQL | undefined,
  limit: number,
): Promise<SpotComment[]> {
  const rows = await db
    .select({ comment: comments, author: foragerColumns })
    .from(comments)
    .innerJoin(spots, eq(spots.id, comments.spotId))
    .leftJoin(users, eq(users.id, comments.userId))
    .where(and(where, canSeeComment(viewerId)))
    .orderBy(desc(comments.createdAt), desc(comments.id))
    .limit(limit);
  return rows.map(({ comment: { id, spotId, userId, text, createdAt }, author }) => ({
    id,
    spotId,
    userId,
    author: author && toForager(author),
    text,
    createdAt: createdAt.toISOString(),
  }));
}

export async function getComment(db: Db, viewerId: string, id: string): Promise<SpotComment> {
  const [comment] = await readComments(db, viewerId, eq(comments.id, id), 1);
  if (!comment) throw notFound("comment");
  return comment;
}

export async function listComments(
  db: Db,
  viewerId: string | null,
  spotId: string,
  { cursor, limit }: PageQuery,
): Promise<CommentPage> {
  const [spot] = await db
    .select({ total: count(comments.id) })
    .from(spots)
    .leftJoin(comments, and(eq(comments.spotId, spots.id), canSeeComment(viewerId)))
    .where(and(eq(spots.id, spotId), canSeeSpot(viewerId)))
    .groupBy(spots.id);
  if (!spot) throw notFound("spot");
  const where = and(eq(comments.spotId, spotId), afterTimeCursor(cursor, comments));
  const found = await readComments(db, viewerId, where, limit + 1);
  return { ...toPage(found, limit, timeKey), total: spot.total };
}
