import { and, eq, lte, not, or, sql, type SQL } from "drizzle-orm";
import type { Correction } from "@/core/api/corrections";
import { notFound } from "@/core/api/errors";
import type { Page, PageQuery } from "@/core/api/paging";
import { AUTHOR_DECIDES_FOR_DAYS } from "@/core/corrections";
import { DAY_MS, shiftedBy } from "@/core/time";
import type { Context } from "../../context";
import type { Db } from "../../db/database";
import { foragerColumns, toForager } from "../../db/foragerView";
import { afterTimeCursor, timeKey, toPage } from "../../db/paging";
import { corrections } from "../../db/tables/corrections";
import { spots } from "../../db/tables/spots";
import { users } from "../../db/tables/users";
import type { Viewer } from "../../http/route";
import { hasBlocked } from "../../policy/blocking";
import { canSeeSpot } from "../../policy/spotSight";
import { findSpots, getSpot } from "../spots/spotReads";

type Reading = Pick<Context, "db" | "now">;

const isOpen = sql`${corrections.status} = 'open'`;

/** True of the rows of `corrections`, joined to their `spots`, that admins may decide. */
function fallsToAdmins(now: Date): SQL {
  const hasWaited = lte(corrections.createdAt, shiftedBy(now, -AUTHOR_DECIDES_FOR_DAYS * DAY_MS));
  return sql`(${spots.isListed} and (${spots.authorId} is null or ${hasWaited}))`;
}

/** The oldest matching corrections that the viewer proposed or may decide. */
async function readCorrections(
  { db, now }: Reading,
  viewer: Viewer,
  where: SQL | undefined,
  { cursor, limit }: PageQuery,
): Promise<Page<Correction>> {
  const asAuthor = and(
    eq(spots.authorId, viewer.id),
    not(hasBlocked(viewer.id, corrections.userId)),
  );
  const isDecider = sql<boolean>`coalesce(${or(asAuthor, viewer.isAdmin ? fallsToAdmins(now()) : undefined)}, false)`;
  const rows = await db
    .select({ correction: corrections, proposer: foragerColumns, isDecider })
    .from(corrections)
    .innerJoin(spots, eq(spots.id, corrections.spotId))
    .innerJoin(users, eq(users.id, corrections.userId))
    .where(
      and(
        where,
        canSeeSpot(viewer.id),
        or(isDecider, eq(corrections.userId, viewer.id)),
        afterTimeCursor(cursor, corrections, "oldest first"),
      ),
    )
    .orderBy(corrections.createdAt, corrections.id)
    .limit(limit + 1);
  const spotById = await findSpots(
    db,
    viewer.id,
    rows.map(({ correction }) => correction.spotId),
  );
  const found = rows.flatMap(
    ({ correction: { id, spotId, changes, reason, status, createdAt }, proposer, isDecider }) => {
      const spot = spotById.get(spotId);
      if (!spot) return [];
      const canDecide = isDecider && status === "open";
      return {
        id,
        spot,
        changes,
        reason,
        status,
        canDecide,
        proposer: toForager(proposer),
        createdAt: createdAt.toISOString(),
      };
    },
  );
  return toPage(found, limit, timeKey);
}

export async function getCorrection(
  reading: Reading,
  viewer: Viewer,
  id: string,
): Promise<Correction> {
  const [correction] = (
    await readCorrections(reading, viewer, eq(corrections.id, id), { limit: 1 })
  ).items;
  if (!correction) throw notFound("correction");
  return correction;
}

export async function listCorrections(
  reading: Reading,
  viewer: Viewer,
  spotId: string,
  query: PageQuery,
): Promise<Page<Correction>> {
  await getSpot(reading.db, viewer.id, spotId);
  return readCorrections(reading, viewer, and(isOpen, eq(corrections.spotId, spotId)), query);
}

export function listCorrectionCases(
  reading: Reading,
  admin: Viewer,
  query: PageQuery,
): Promise<Page<Correction>> {
  return readCorrections(reading, admin, and(isOpen, fallsToAdmins(reading.now())), query);
}

export function countCorrectionCases(db: Db, now: Date): Promise<number> {
  return db.$count(
    corrections,
    sql`${isOpen} and exists (select from ${spots}
    where ${spots.id} = ${corrections.spotId} and ${fallsToAdmins(now)})`,
  );
}
