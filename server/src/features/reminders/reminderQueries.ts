import { and, desc, eq, isNull, ne, or, sql, type SQL } from "drizzle-orm";
import { notFound } from "@/core/api/errors";
import type { Page, PageQuery } from "@/core/api/paging";
import type { NewReminder, Reminder, ReminderMonth } from "@/core/api/reminders";
import type { SnackType } from "@/core/snacks";
import type { Context } from "../../context";
import type { Db } from "../../db/database";
import { afterTimeCursor, timeKey, toPage } from "../../db/paging";
import { isDiskFull } from "../../db/sqlErrors";
import { seasonReminders as reminders } from "../../db/tables/reminders";
import { spots } from "../../db/tables/spots";
import { makeOnce } from "../../policy/clientWrites";
import { drawOnQuota } from "../../policy/quotas";
import { canSeeSpot } from "../../policy/spotSight";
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

/**
 * Gives each reminder its spot's present type. It is stored, so that a reminder carries on for the
 * type that its user last saw, and tells nothing of a change made out of their sight.
 */
async function followCorrections(db: Db, userId: string): Promise<void> {
  await db
    .update(reminders)
    .set({ snackType: sql`${spots.snackType}` })
    .from(spots)
    .where(
      and(
        eq(reminders.userId, userId),
        eq(reminders.spotId, spots.id),
        ne(reminders.snackType, spots.snackType),
        canSeeSpot(userId),
      ),
    )
    .catch((error: unknown) => {
      if (!isDiskFull(error)) throw error;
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
  await followCorrections(db, userId);
  const rows = await db
    .select()
    .from(reminders)
    .where(and(eq(reminders.userId, userId), afterTimeCursor(cursor, reminders)))
    .orderBy(desc(reminders.createdAt), desc(reminders.id))
    .limit(limit + 1);
  return toPage(await toReminders(db, userId, rows), limit, timeKey);
}

export async function listReminderMonths(db: Db, userId: string): Promise<Page<ReminderMonth>> {
  await followCorrections(db, userId);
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
  { id: callerId, spotId = null, snackType, month }: NewReminder,
): Promise<Reminder> {
  return withUserLock(context, userId, async (lock) => {
    const { tx, now } = lock;
    if (spotId) await getSpot(tx, userId, spotId);
    const isSame = and(
      eq(reminders.userId, userId),
      eq(reminders.month, month),
      spotId
        ? eq(reminders.spotId, spotId)
        : and(isNull(reminders.spotId), eq(reminders.snackType, snackType)),
    );
    const id = await makeOnce(lock, callerId, async (id) => {
      const same = await tx.update(reminders).set({ enabled: true }).where(isSame).returning();
      if (same.length > 0) return same;
      await drawOnQuota(lock, "reminders", context.settings);
      return tx
        .insert(reminders)
        .values({ id, userId, spotId, snackType, month, createdAt: now })
        .onConflictDoNothing()
        .returning();
    });
    const rows = await tx
      .select()
      .from(reminders)
      .where(or(isOwnReminder(userId, id), isSame));
    if (rows.length === 0) throw notFound("reminder");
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
