import { and, desc, eq, inArray, lt, sql, type SQL } from "drizzle-orm";
import { notFound } from "@/core/api/errors";
import type { Page, PageQuery } from "@/core/api/paging";
import type { Spot } from "@/core/api/spots";
import type { Push } from "@/core/api/zones";
import type { SnackType } from "@/core/snacks";
import { DAY_MS, shiftedBy } from "@/core/time";
import type { Context } from "../../context";
import type { Db } from "../../db/database";
import { afterTimeCursor, timeKey, toPage } from "../../db/paging";
import { isAmong } from "../../db/statementValues";
import { inboxItems } from "../../db/tables/inbox";
import { spots } from "../../db/tables/spots";
import { pushes, watchZones } from "../../db/tables/zones";
import { canSeeSpot } from "../../policy/spotSight";
import { listNewestSpots } from "../spots/newestSpots";

const KEPT_FOR_MS = 30 * DAY_MS;

/** A device may collect a push long after it was made, so sight is checked here once more. */
export async function readPushes(
  db: Db,
  userId: string,
  where: SQL | undefined,
  limit: number,
): Promise<Push[]> {
  const visible = db
    .select({
      spotIds: sql<
        string[]
      >`array_agg(${spots.id}::text order by ${spots.createdAt}, ${spots.id})`.as("visible_ids"),
      snackTypes: sql<SnackType[]>`array_agg(distinct ${spots.snackType}::text)`.as("snack_types"),
    })
    .from(spots)
    .where(and(sql`${spots.id} = any(${pushes.spotIds})`, canSeeSpot(userId)))
    .having(sql`count(*) > 0`)
    .as("visible");
  const rows = await db
    .select({
      id: pushes.id,
      zoneId: pushes.zoneId,
      zoneName: watchZones.name,
      spotIds: visible.spotIds,
      snackTypes: visible.snackTypes,
      wasShown: pushes.wasShown,
      isRead: inboxItems.isRead,
      createdAt: pushes.createdAt,
    })
    .from(pushes)
    .innerJoin(watchZones, eq(watchZones.id, pushes.zoneId))
    .innerJoin(inboxItems, eq(inboxItems.pushId, pushes.id))
    .crossJoinLateral(visible)
    .where(and(eq(pushes.userId, userId), where))
    .orderBy(desc(pushes.createdAt), desc(pushes.id))
    .limit(limit);

  return rows.map(({ snackTypes, createdAt, ...push }) => ({
    ...push,
    snackType: snackTypes.length === 1 ? snackTypes[0] : null,
    createdAt: createdAt.toISOString(),
  }));
}

export async function listPushes(
  db: Db,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Push>> {
  const found = await readPushes(db, userId, afterTimeCursor(cursor, pushes), limit + 1);
  return toPage(found, limit, timeKey);
}

export async function markPushesShown(db: Db, userId: string, ids: string[]): Promise<void> {
  await db
    .update(pushes)
    .set({ wasShown: true })
    .where(and(eq(pushes.userId, userId), inArray(pushes.id, ids)));
}

export async function listPushSpots(
  db: Db,
  userId: string,
  id: string,
  page: PageQuery,
): Promise<Page<Spot>> {
  const [push] = await db
    .select()
    .from(pushes)
    .where(and(eq(pushes.id, id), eq(pushes.userId, userId)));
  if (!push) throw notFound("alert");
  return listNewestSpots(db, userId, isAmong(spots.id, push.spotIds), page);
}

export async function deleteOldPushes({ db, now }: Context): Promise<void> {
  await db.delete(pushes).where(lt(pushes.createdAt, shiftedBy(now(), -KEPT_FOR_MS)));
}
