import { and, eq, sql, type SQL } from "drizzle-orm";
import { notFound } from "@/core/api/errors";
import type { Spot } from "@/core/api/spots";
import { fromSeasonMask } from "@/core/seasons";
import type { Db, Tx } from "../../db/database";
import { foragerColumns, toForager } from "../../db/foragerView";
import { photos } from "../../db/tables/photos";
import { likes, ratings } from "../../db/tables/reactions";
import { spots, spotSources, type SpotRow } from "../../db/tables/spots";
import { users } from "../../db/tables/users";
import { canSeeSpot } from "../../policy/spotSight";

interface SpotSearch {
  where: SQL | undefined;
  orderBy?: SQL[];
  limit: number;
  /** Set only by the admins' review list, which has a rule of its own. */
  sight?: SQL;
}

/** Every whole spot that leaves the server is read here, under the visibility rule. */
export async function listSpots(
  db: Db,
  viewerId: string | null,
  { where, orderBy = [], limit, sight = canSeeSpot(viewerId) }: SpotSearch,
): Promise<Spot[]> {
  const rows = await db
    .select({
      spot: spots,
      author: foragerColumns,
      credit: sql<string | null>`(select ${spotSources.credit} from ${spotSources}
        where ${spotSources.id} = ${spots.sourceId})`,
      photoIds: sql<string[]>`array(select ${photos.id}::text from ${photos}
        where ${photos.spotId} = ${spots.id} order by ${photos.createdAt}, ${photos.id})`,
      myStars: sql<number | null>`(select ${ratings.stars} from ${ratings}
        where ${ratings.spotId} = ${spots.id} and ${ratings.userId} = ${viewerId})`,
      likedByMe: sql<boolean>`exists (select from ${likes}
        where ${likes.spotId} = ${spots.id} and ${likes.userId} = ${viewerId})`,
    })
    .from(spots)
    .leftJoin(users, eq(users.id, spots.authorId))
    .where(and(where, sight))
    .orderBy(...orderBy)
    .limit(limit);

  return rows.map(({ spot, author, ...extras }) => ({
    id: spot.id,
    lat: spot.lat,
    lng: spot.lng,
    snackType: spot.snackType,
    plantName: spot.plantName,
    description: spot.description,
    yield: spot.yield,
    seasonMonths: fromSeasonMask(spot.seasonMask),
    seasonIsUsual: spot.seasonIsUsual,
    visibility: spot.visibility,
    groupId: spot.groupId,
    status: spot.status === "hidden" ? "hidden" : "active",
    authorId: spot.authorId,
    author: author && toForager(author),
    ratingSum: spot.ratingSum,
    ratingCount: spot.ratingCount,
    likeCount: spot.likeCount,
    ...extras,
    createdAt: spot.createdAt.toISOString(),
    updatedAt: spot.updatedAt.toISOString(),
  }));
}

/** Those of `ids` that the viewer can see. */
export async function findSpots(
  db: Db,
  viewerId: string | null,
  ids: string[],
): Promise<Map<string, Spot>> {
  if (ids.length === 0) return new Map();
  const where = sql`${spots.id} = any(${sql.param(ids)}::uuid[])`;
  const found = await listSpots(db, viewerId, { where, limit: ids.length });
  return new Map(found.map((spot) => [spot.id, spot]));
}

export async function getSpot(db: Db, viewerId: string | null, id: string): Promise<Spot> {
  const [spot] = await listSpots(db, viewerId, { where: eq(spots.id, id), limit: 1 });
  if (!spot) throw notFound("spot");
  return spot;
}

/** A spot that the viewer can see, held unchanged until the transaction ends. Lock its user first. */
export async function lockSpot(tx: Tx, viewerId: string, id: string): Promise<SpotRow> {
  const [spot] = await tx
    .select()
    .from(spots)
    .where(and(eq(spots.id, id), canSeeSpot(viewerId)))
    .for("no key update");
  if (!spot) throw notFound("spot");
  return spot;
}
