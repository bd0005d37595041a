import { and, desc, eq, type SQL } from "drizzle-orm";
import { notFound } from "@/core/api/errors";
import type { Page, PageQuery } from "@/core/api/paging";
import type { NewZone, Zone, ZoneChanges } from "@/core/api/zones";
import type { Context } from "../../context";
import type { Db } from "../../db/database";
import { afterTimeCursor, timeKey, toPage } from "../../db/paging";
import { watchZones } from "../../db/tables/zones";
import { makeOnce } from "../../policy/clientWrites";
import { drawOnQuota } from "../../policy/quotas";
import { enforceTierLimit } from "../../policy/tiers";
import { withUserLock } from "../../policy/userLock";
import { discardHeldAlerts } from "./zoneAlerts";

function toZone({
  id,
  userId,
  name,
  lat,
  lng,
  radiusM,
  active,
  createdAt,
}: typeof watchZones.$inferSelect): Zone {
  return { id, userId, name, lat, lng, radiusM, active, createdAt: createdAt.toISOString() };
}

function isOwnZone(userId: string, id: string): SQL | undefined {
  return and(eq(watchZones.id, id), eq(watchZones.userId, userId));
}

export async function listZones(
  db: Db,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Zone>> {
  const rows = await db
    .select()
    .from(watchZones)
    .where(and(eq(watchZones.userId, userId), afterTimeCursor(cursor, watchZones)))
    .orderBy(desc(watchZones.createdAt), desc(watchZones.id))
    .limit(limit + 1);
  return toPage(rows.map(toZone), limit, timeKey);
}

export function createZone(context: Context, userId: string, zone: NewZone): Promise<Zone> {
  return withUserLock(context, userId, async (lock) => {
    const { tx, now } = lock;
    const id = await makeOnce(lock, zone.id, async (id) => {
      const owned = await tx.$count(watchZones, eq(watchZones.userId, userId));
      enforceTierLimit(lock, "zones", owned + 1);
      await drawOnQuota(lock, "zones", context.settings);
      return tx
        .insert(watchZones)
        .values({ ...zone, id, userId, createdAt: now })
        .onConflictDoNothing()
        .returning();
    });
    const [row] = await tx.select().from(watchZones).where(isOwnZone(userId, id));
    if (!row) throw notFound("watch zone");
    return toZone(row);
  });
}

export function updateZone(
  db: Db,
  userId: string,
  id: string,
  changes: ZoneChanges,
): Promise<Zone> {
  return db.transaction(async (tx) => {
    // Setting the id to itself lets a request with no changes through.
    const [row] = await tx
      .update(watchZones)
      .set({ ...changes, id })
      .where(isOwnZone(userId, id))
      .returning();
    if (!row) throw notFound("watch zone");
    if (!row.active) await discardHeldAlerts(tx, eq(watchZones.id, id));
    return toZone(row);
  });
}

export async function deleteZone(db: Db, userId: string, id: string): Promise<void> {
  const deleted = await db.delete(watchZones).where(isOwnZone(userId, id)).returning();
  if (deleted.length === 0) throw notFound("watch zone");
}
