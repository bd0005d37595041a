import { and, desc, eq, gt, isNull, sql, type SQL } from "drizzle-orm";
import type { PgSelect } from "drizzle-orm/pg-core";
import { z } from "zod";
import { idField } from "@/core/api/fields";
import type { Board, LeaderboardQuery, Standing } from "@/core/api/leaderboards";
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

function columnsOf({ period }: Board): { earned: SQL<number>; userId: SQL<string> } {
  const { earned, userId } =
    period === "month" ? monthlyEarnings : { earned: users.earnedTotal, userId: users.id };
  return { earned: sql<number>`${earned}`, userId: sql<string>`${userId}` };
}

/** Narrows a select from `users` to those on the board who meet `condition`. */
function onBoard<Select extends PgSelect>(
  select: Select,
  board: Board & { viewerId: string; now: Date },
  condition: SQL | undefined,
): Select {
  const { period, scope, viewerId, now } = board;
  const { earned, userId } = columnsOf(board);
  if (period === "month")
    select.innerJoin(
      monthlyEarnings,
      and(eq(monthlyEarnings.userId, users.id), eq(monthlyEarnings.month, utcMonthOf(now))),
    );
  return select.where(
    and(
      gt(earned, 0),
      isNull(users.suspendedAt),
      sql`${userId} = any(${followeeIdsOf(viewerId)} || ${viewerId}::uuid)`.if(
        scope === "followed",
      ),
      condition,
    ),
  );
}

export async function getOwnStanding(
  { db, now }: Context,
  viewerId: string,
  query: Board,
): Promise<Standing | null> {
  const board = { ...query, viewerId, now: now() };
  const { earned } = columnsOf(board);
  const scores = db.select({ user: foragerColumns, earned }).from(users).$dynamic();
  const [own] = await onBoard(scores, board, eq(users.id, viewerId));
  if (!own) return null;
  const counted = db
    .select({ above: sql<number>`count(*)::int` })
    .from(users)
    .$dynamic();
  const [{ above }] = await onBoard(counted, board, gt(earned, own.earned));
  return { place: above + 1, forager: toForager(own.user), earned: own.earned };
}

export async function listStandings(
  { db, now }: Context,
  viewerId: string,
  { cursor, limit, ...board }: LeaderboardQuery,
): Promise<Page<Standing>> {
  const [lastEarned, lastId, lastPlace = 0, rowsAbove = 0] =
    cursor === undefined ? [] : readCursor(cursor, cursorSchema);
  const { earned, userId } = columnsOf(board);
  const rows = await onBoard(
    db.select({ user: foragerColumns, earned }).from(users).$dynamic(),
    { ...board, viewerId, now: now() },
    sql`(${earned}, ${userId}) < (${lastEarned}::int, ${lastId}::uuid)`.if(lastId),
  )
    .orderBy(desc(earned), desc(userId))
    .limit(limit + 1);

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
