import { and, desc, eq, gt, isNull, sql } from "drizzle-orm";
import { z } from "zod";
import { idField } from "@/core/api/fields";
import type { LeaderboardQuery, Standing } from "@/core/api/leaderboards";
import type { Page } from "@/core/api/paging";
import { utcMonthOf } from "@/core/time";
import type { Context } from "../../context";
import { foragerColumns, toForager } from "../../db/foragerView";
import { readCursor, toPage } from "../../db/paging";
import { monthlyEarnings } from "../../db/tables/ledger";
import { users } from "../../db/tables/users";
import { followeeIdsOf } from "../follows/followReads";

const count = z.coerce.number().pipe(z.int32().min(0));
// The cursor carries the last place and the rows so far, so no page counts those above it.
const cursorSchema = z.tuple([count, idField, count, count]);

export async function listStandings(
  { db, now }: Context,
  viewerId: string,
  { period, scope, cursor, limit }: LeaderboardQuery,
): Promise<Page<Standing>> {
  const [lastEarned, lastId, lastPlace = 0, rowsAbove = 0] =
    cursor === undefined ? [] : readCursor(cursor, cursorSchema);
  const { earned, userId } =
    period === "month" ? monthlyEarnings : { earned: users.earnedTotal, userId: users.id };

  const scores = db
    .select({ user: foragerColumns, earned })
    .from(users)
    .where(
      and(
        gt(earned, 0),
        isNull(users.suspendedAt),
        sql`${userId} = any(${followeeIdsOf(viewerId)} || ${viewerId}::uuid)`.if(
          scope === "followed",
        ),
        sql`(${earned}, ${userId}) < (${lastEarned}::int, ${lastId}::uuid)`.if(lastId),
      ),
    )
    .orderBy(desc(earned), desc(userId))
    .limit(limit + 1)
    .$dynamic();
  const isThisMonth = and(
    eq(monthlyEarnings.userId, users.id),
    eq(monthlyEarnings.month, utcMonthOf(now())),
  );
  const rows = await (period === "month" ? scores.innerJoin(monthlyEarnings, isThisMonth) : scores);

  const standings: Standing[] = [];
  for (const row of rows) {
    const above = standings.at(-1) ?? { earned: lastEarned, place: lastPlace };
    const place = row.earned === above.earned ? above.place : rowsAbove + standings.length + 1;
    standings.push({ place, forager: toForager(row.user), earned: row.earned });
  }
  return toPage(standings, limit, (last) => [
    last.earned,
    last.forager.id,
    last.place,
    rowsAbove + limit,
  ]);
}
