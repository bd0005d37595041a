import { and, desc, eq, sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import type { Forager } from "@/core/api/foragers";
import type { Page, PageQuery } from "@/core/api/paging";
import type { Db } from "../../db/database";
import { foragerColumns, toForager } from "../../db/foragerView";
import { afterTimeCursor, timeKey, toPage } from "../../db/paging";
import { blocks, follows } from "../../db/tables/social";
import { users } from "../../db/tables/users";

export function isFollow(followerId: string, followeeId: string): SQL | undefined {
  return and(eq(follows.followerId, followerId), eq(follows.followeeId, followeeId));
}

export function isBlock(blockerId: string, blockedId: string): SQL | undefined {
  return and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId));
}

export function followeeIdsOf(userId: string): SQL {
  return sql`array(select ${follows.followeeId} from ${follows} where ${follows.followerId} = ${userId})`;
}

interface Relation {
  table: typeof follows | typeof blocks;
  from: PgColumn;
  to: PgColumn;
}

const RELATIONS = {
  followers: { table: follows, from: follows.followeeId, to: follows.followerId },
  following: { table: follows, from: follows.followerId, to: follows.followeeId },
  blocked: { table: blocks, from: blocks.blockerId, to: blocks.blockedId },
} satisfies Record<string, Relation>;

export async function listRelated(
  db: Db,
  relation: keyof typeof RELATIONS,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Forager>> {
  const { table, from, to } = RELATIONS[relation];
  const rows = await db
    .select({ ...foragerColumns, createdAt: table.createdAt })
    .from(table)
    .innerJoin(users, eq(users.id, to))
    .where(and(eq(from, userId), afterTimeCursor(cursor, { createdAt: table.createdAt, id: to })))
    .orderBy(desc(table.createdAt), desc(to))
    .limit(limit + 1);
  const { items, nextCursor } = toPage(rows, limit, timeKey);
  return { items: items.map(toForager), nextCursor };
}
