import { setImmediate as letRequestsIn } from "node:timers/promises";
import { eq, inArray, sql, type SQL } from "drizzle-orm";
import type { Context } from "../../context";
import { queryRows, type Db, type Tx } from "../../db/database";
import { isAmong } from "../../db/statementValues";
import { inboxItems } from "../../db/tables/inbox";
import { mailings } from "../../db/tables/mailings";
import { spotAnnouncements, spots } from "../../db/tables/spots";
import { users } from "../../db/tables/users";
import { heldAlerts, pushes, watchZones } from "../../db/tables/zones";
import { canSeeSpot } from "../../policy/spotSight";
import { zonesWatching } from "./zonesWatching";

const SPOTS_PER_BATCH = 25;

export async function discardHeldAlerts(db: Db, ofZones: SQL): Promise<void> {
  const zoneIds = db.select({ id: watchZones.id }).from(watchZones).where(ofZones);
  await db.delete(heldAlerts).where(inArray(heldAlerts.zoneId, zoneIds));
}

export function discardHeldAlertsOfUser(db: Db, userId: string): Promise<void> {
  return discardHeldAlerts(db, eq(watchZones.userId, userId));
}

/** An alert is due at once, or an hour after its zone's last push. */
async function holdAlerts(tx: Tx, spotId: string, zoneIds: string[], now: SQL): Promise<void> {
  await tx.execute(sql`
    insert into ${heldAlerts} (zone_id, spot_id, due_at)
    select id, ${spotId}, greatest(${now}, last_push_at + interval '1 hour')
    from ${watchZones} where ${isAmong(watchZones.id, zoneIds)} for key share`);
}

/** One push, inbox item and mail for each zone with due alerts, of the spots that its owner can still see. */
async function pushDueAlerts(tx: Tx, now: SQL): Promise<void> {
  await tx.execute(sql`
    with due as (delete from ${heldAlerts} where due_at <= ${now} returning zone_id, spot_id),
    sent as (
      insert into ${pushes} (user_id, zone_id, spot_ids, created_at)
      select ${watchZones.userId}, ${watchZones.id},
        array_agg(${spots.id} order by ${spots.createdAt}, ${spots.id}), ${now}
      from due
      join ${watchZones} on ${watchZones.id} = due.zone_id
      join ${users} on ${users.id} = ${watchZones.userId}
      join ${spots} on ${spots.id} = due.spot_id
      where ${watchZones.active} and ${users.wantsZoneAlerts} and ${canSeeSpot(watchZones.userId)}
      group by ${watchZones.id}
      returning id, user_id, zone_id),
    kept as (
      insert into ${inboxItems} (user_id, kind, push_id, created_at)
      select user_id, 'zone_alert', id, ${now} from sent),
    mailed as (
      insert into ${mailings} (user_id, topic, occasion, due_at, created_at)
      select user_id, 'alerts', sent.id, ${now}, ${now}
      from sent join ${users} on ${users.id} = sent.user_id where ${users.wantsAlertMail})
    update ${watchZones} set last_push_at = ${now} where id = any(array(select zone_id from sent))`);
}

/** Returns how many new spots it dealt with. */
async function sendBatch(tx: Tx, time: Date): Promise<number> {
  // One process at a time, so that no zone gets two pushes within its hour.
  const [{ isOurTurn }] = await queryRows<{ isOurTurn: boolean }>(
    tx,
    sql`select pg_try_advisory_xact_lock(hashtext('plumward zone alerts')) as "isOurTurn"`,
  );
  if (!isOurTurn) return 0;

  const now = sql`${time.toISOString()}::timestamptz`;
  await pushDueAlerts(tx, now);
  const newSpots = await tx
    .select()
    .from(spotAnnouncements)
    .orderBy(spotAnnouncements.createdAt)
    .limit(SPOTS_PER_BATCH);
  if (newSpots.length === 0) return 0;
  for (const spot of newSpots) {
    const zoneIds = await zonesWatching(tx, spot);
    if (zoneIds.length === 0) continue;
    await holdAlerts(tx, spot.spotId, zoneIds, now);
    await pushDueAlerts(tx, now);
  }
  const spotIds = newSpots.map(({ spotId }) => spotId);
  await tx.delete(spotAnnouncements).where(inArray(spotAnnouncements.spotId, spotIds));
  return newSpots.length;
}

/** Runs apart from saving a spot, which therefore costs the same however many zones cover it. */
export async function sendZoneAlerts({ db, now }: Pick<Context, "db" | "now">): Promise<void> {
  while ((await db.transaction((tx) => sendBatch(tx, now()))) === SPOTS_PER_BATCH)
    await letRequestsIn();
}
