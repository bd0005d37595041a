import { and, eq, isNotNull, isNull, sql } from "drizzle-orm";
import { z } from "zod";
import { handleField } from "@/core/api/account";
import { notFound } from "@/core/api/errors";
import type { Forager } from "@/core/api/foragers";
import type { Page, PageQuery } from "@/core/api/paging";
import type { Profile } from "@/core/api/profiles";
import type { Spot } from "@/core/api/spots";
import type { Db } from "../../db/database";
import { foragerColumns, toForager } from "../../db/foragerView";
import { readCursor, toPage } from "../../db/paging";
import { blocks, follows } from "../../db/tables/social";
import { spots } from "../../db/tables/spots";
import { users } from "../../db/tables/users";
import { canSeeSpot } from "../../policy/spotSight";
import { isBlock, isFollow } from "../follows/followReads";
import { listNewestSpots } from "../spots/newestSpots";

export async function getProfile(db: Db, viewerId: string | null, id: string): Promise<Profile> {
  const [row] = await db
    .select({
      user: foragerColumns,
      balance: users.balance,
      followerCount: db.$count(follows, eq(follows.followeeId, id)),
      followingCount: db.$count(follows, eq(follows.followerId, id)),
      followedByMe: sql<boolean>`exists (select from ${follows} where ${viewerId !== null && isFollow(viewerId, id)})`,
      blockedByMe: sql<boolean>`exists (select from ${blocks} where ${viewerId !== null && isBlock(viewerId, id)})`,
    })
    .from(users)
    .where(and(eq(users.id, id), isNotNull(users.handle)));
  if (!row) throw notFound("forager");
  const { user, ...rest } = row;
  return { ...toForager(user), ...rest };
}

export function listProfileSpots(
  db: Db,
  viewerId: string | null,
  id: string,
  page: PageQuery,
): Promise<Page<Spot>> {
  // Even to a fellow group member, another's profile shows only what a guest can see.
  const shown = viewerId === id ? undefined : canSeeSpot(null);
  return listNewestSpots(db, viewerId, and(eq(spots.authorId, id), shown), page);
}

export async function searchForagers(
  db: Db,
  { q, cursor, limit }: PageQuery & { q: string },
): Promise<Page<Forager>> {
  const handle = sql`lower(${users.handle})`;
  const [after] = cursor === undefined ? [""] : readCursor(cursor, z.tuple([handleField]));
  // The operators between tildes compare bytes, as the index of handles does.
  const rows = await db
    .select(foragerColumns)
    .from(users)
    .where(
      and(
        sql`starts_with(${handle}, ${q.replace(/^@/, "").toLowerCase()})`,
        sql`${handle} ~>~ ${after.toLowerCase()}`,
        isNull(users.suspendedAt),
      ),
    )
    .orderBy(sql`${handle} using ~<~`)
    .limit(limit + 1);
  return toPage(rows.map(toForager), limit, (last) => [last.handle]);
}
