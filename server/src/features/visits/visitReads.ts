import { and, desc, eq, sql, type SQL } from "drizzle-orm";
import type { Page, PageQuery } from "@/core/api/paging";
import type { Visit } from "@/core/api/visits";
import type { Db } from "../../db/database";
import { foragerColumns, toForager } from "../../db/foragerView";
import { afterRowCursor, rowKey, toPage } from "../../db/paging";
import { photos } from "../../db/tables/photos";
import { spots } from "../../db/tables/spots";
import { users } from "../../db/tables/users";
import { visits } from "../../db/tables/visits";
import type { Viewer } from "../../http/route";
import { canSeeVisitPhoto } from "../../policy/photoSight";
import { canSeeSpot } from "../../policy/spotSight";
import { getSpot } from "../spots/spotReads";
import { VISIT_ORDER } from "./lastVisits";

/** The latest matching visits that the viewer can see. */
export async function readVisits(
  db: Db,
  viewer: Viewer | null,
  where: SQL | undefined,
  limit: number,
): Promise<Visit[]> {
  const viewerId = viewer?.id ?? null;
  const isNamed = viewer?.isAdmin
    ? sql`${visits.state} = 'gone' and ${spots.isListed}`
    : sql`false`;
  const rows = await db
    .select({ visit: visits, photoId: photos.id, maker: foragerColumns })
    .from(visits)
    .innerJoin(spots, eq(spots.id, visits.spotId))
    .leftJoin(photos, and(eq(photos.visitId, visits.id), canSeeVisitPhoto(viewerId)))
    .leftJoin(users, and(eq(users.id, visits.userId), isNamed))
    .where(and(where, canSeeSpot(viewerId)))
    .orderBy(...VISIT_ORDER.map(desc))
    .limit(limit);
  return rows.map(({ visit: { id, spotId, state, seenOn, isDenied, userId }, photoId, maker }) => ({
    id,
    spotId,
    state,
    seenOn,
    photoId,
    isMine: viewerId !== null && userId === viewerId,
    isDenied,
    ...(maker && { maker: toForager(maker) }),
  }));
}

export async function listVisits(
  db: Db,
  viewer: Viewer | null,
  spotId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Visit>> {
  await getSpot(db, viewer?.id ?? null, spotId);
  const isOfSpot = eq(visits.spotId, spotId);
  const where = and(isOfSpot, await afterRowCursor(db, cursor, VISIT_ORDER, isOfSpot));
  return toPage(await readVisits(db, viewer, where, limit + 1), limit, rowKey);
}
