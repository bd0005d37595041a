import { and, eq, inArray, min, sql } from "drizzle-orm";
import type { Reporter } from "@/core/api/review";
import type { Db } from "../../db/database";
import { foragerColumns, toForager } from "../../db/foragerView";
import { reports } from "../../db/tables/reports";
import { users } from "../../db/tables/users";

const REPORTERS_SHOWN = 20;
const REASONS_OF_EACH = 5;

export const reportedId = sql<string>`coalesce(${reports.spotId}, ${reports.commentId}, ${reports.visitId}, ${reports.reportedUserId})`;

/** Who has an open report of each of these spots, comments or users, earliest first. */
export async function findReporters(db: Db, ids: string[]): Promise<Map<string, Reporter[]>> {
  const rows = await db
    .select({
      id: reportedId,
      reportId: sql<string>`min(${reports.id}::text)`,
      reasons: sql<
        string[]
      >`(array_agg(${reports.reason} order by ${reports.createdAt} desc))[:${REASONS_OF_EACH}]`,
      user: foragerColumns,
    })
    .from(reports)
    .leftJoin(users, eq(users.id, reports.userId))
    .where(and(eq(reports.isOpen, true), inArray(reportedId, ids)))
    .groupBy(reportedId, reports.mailboxHash, users.id)
    .orderBy(min(reports.createdAt));

  const found = new Map<string, Reporter[]>();
  for (const { id, user, ...reporter } of rows) {
    const earlier = found.get(id) ?? [];
    if (earlier.length < REPORTERS_SHOWN)
      found.set(id, [...earlier, { ...reporter, forager: user && toForager(user) }]);
  }
  return found;
}
