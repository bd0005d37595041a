import { and, desc, eq, sql, type SQL } from "drizzle-orm";
import { notFound } from "@/core/api/errors";
import type { Page, PageQuery } from "@/core/api/paging";
import type { NewReminder, Reminder, ReminderMonth } from "@/core/api/reminders";
import type { SnackType } from "@/core/snacks";
import type { Context } from "../../context";
import type { Db } from "../../db/database";
import { afterTimeCursor, timeKey, toPage } from "../../db/paging";
import { seasonReminders as reminders } from "../../db/tables/reminders";
import { drawOnQuota } from "../../policy/quotas";
import { withUserLock } from "../../policy/userLock";
import { findSpots, getSpot } from "../spots/spotReads";

/** A reminder whose spot the user can no longer see carries on for its snack type. */
async function toReminders(
  db: Db,
  userId: string,
  rows: (typeof reminders.$inferSelect)[],
): Promise<Reminder[]> {
  const visibleSpots = await findSpots(
    db,
    userId,
    rows.flatMap(({ spotId }) => spotId ?? []),
  );
  return rows.map(({ id, spotId, snackType, month, enabled, createdAt }) => {
    const spot = visibleSpots.get(spotId ?? "") ?? null;
    return {
      id,
      spotId: spot && spot.id,
      spot,
      snackType,
      month,
      enabled,
      createdAt: createdAt.toISOString(),
    };
  });
}

function isOwnReminder(userId: string, id: string): SQL | undefined {
  return and(eq(reminders.id, id), eq(reminders.userId, userId));
}

export async function listReminders(
  db: Db,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Reminder>> {
  const rows = await db
    .select()
    .from(reminders)
    .where(and(eq(reminders.userId, userId), afterTimeCursor(cursor, reminders)))
    .orderBy(desc(reminders.createdAt), desc(reminders.id))
    .limit(limit + 1);
  return toPage(await toReminders(db, userId, rows), limit, timeKey);
}

export async function listReminderMonths(db: Db, userId: string): Promise<Page<ReminderMonth>> {
  const items = await db
    .select({
      month: reminders.month,
      snackTypes: sql<SnackType[]>`array_agg(distinct ${reminders.snackType}::text)`,
    })
    .from(reminders)
    .where(and(eq(reminders.userId, userId), eq(reminders.enabled, true)))
    .groupBy(reminders.month)
    .orderBy(reminders.month);
  return { items, nextCursor: null };
}

export function createReminder(
  context: Context,
  userId: string,
  { spotId = null, snackType, month }: NewReminder,
): Promise<Reminder> {
  return withUserLock(context, userId, async (lock) => {
    const { tx, now } = lock;
    if (spotId) await getSpot(tx, userId, spotId);
    const isSame = and(
      eq(reminders.userId, userId),
      eq(reminders.snackType, snackType),
      eq(reminders.month, month),
      sql`${reminders.spotId} is not distinct from ${spotId}`,
    );
    let rows = await tx.update(reminders).set({ enabled: true }).where(isSame).returning();
    if (rows.length === 0) {
      await drawOnQuota(lock, "reminders", context.settings);
      rows = await tx
        .insert(reminders)
        .values({ userId, spotId, snackType, month, createdAt: now })
        .returning();
    }
    return (await toReminders(tx, userId, rows))[0];
  });
}

export async function updateReminder(
  db: Db,
  userId: string,
  id: string,
  enabled: boolean,
): Promise<Reminder> {
  const rows = await db
    .update(reminders)
    .set({ enabled })
    .where(isOwnReminder(userId, id))
    .returning();
  if (rows.length === 0) throw notFound("reminder");
  return (await toReminders(db, userId, rows))[0];
}

export async function deleteReminder(db: Db, userId: string, id: string): Promise<void> {
  const deleted = await db.delete(reminders).where(isOwnReminder(userId, id)).returning();
  if (deleted.length === 0) throw notFound("reminder");
}
