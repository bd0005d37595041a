import { and, eq, gt, inArray, isNull, lte, or, sql, type SQL } from "drizzle-orm";
import { REMINDER_HOUR } from "@/core/alerts";
import { DAY_MS, HOUR_MS, shiftedBy, startOfUtcMonth, utcDayOf, utcMonthOf } from "@/core/time";
import type { Context } from "../../context";
import { mailings, type MailTopic } from "../../db/tables/mailings";
import { seasonReminders } from "../../db/tables/reminders";
import { users } from "../../db/tables/users";
import { countWaiting } from "../moderation/waitingCounts";
import { TRIED_FOR_MS } from "./mailSending";

// A zone alert's mail is queued with its push.

async function queueFor(
  { db, now }: Context,
  whom: SQL | undefined,
  topic: MailTopic,
  occasion: string,
): Promise<void> {
  const time = sql`${now().toISOString()}::timestamptz`;
  await db.execute(sql`insert into ${mailings} (user_id, topic, occasion, due_at, created_at)
    select id, ${topic}, ${occasion}, ${time}, ${time} from ${users} where ${whom}
    on conflict do nothing`);
}

/** What the clocks of a time zone show, as if they showed UTC. Swedish writes a time as ISO 8601 does. */
function wallClock(time: Date, timeZone: string): Date {
  return new Date(`${time.toLocaleString("sv", { timeZone }).replace(" ", "T")}Z`);
}

/** A server that was down on the 1st still sends them for a while. */
export async function queueReminderMail(context: Context): Promise<void> {
  const now = context.now();
  const wantsIt = sql`${users.wantsReminderMail} and ${users.wantsSeasonReminders}`;
  const zones = await context.db
    .selectDistinct({ timeZone: users.timeZone })
    .from(users)
    .where(wantsIt);
  for (const { timeZone } of zones) {
    const local = wallClock(now, timeZone);
    const overdueMs = local.getTime() - startOfUtcMonth(local).getTime() - REMINDER_HOUR * HOUR_MS;
    if (overdueMs < 0 || overdueMs > TRIED_FOR_MS) continue;
    const isDue = and(
      eq(seasonReminders.userId, users.id),
      eq(seasonReminders.enabled, true),
      eq(seasonReminders.month, local.getUTCMonth() + 1),
      lte(seasonReminders.createdAt, shiftedBy(now, -overdueMs)),
    );
    const whom = and(
      wantsIt,
      eq(users.timeZone, timeZone),
      sql`exists (select from ${seasonReminders} where ${isDue})`,
    );
    await queueFor(context, whom, "reminders", utcMonthOf(local));
  }
}

export async function queueReviewMail(context: Context): Promise<void> {
  if ((await countWaiting(context)).total === 0) return;
  const now = context.now();
  const isRecent = and(
    eq(mailings.userId, users.id),
    eq(mailings.topic, "review"),
    or(isNull(mailings.doneAt), gt(mailings.doneAt, shiftedBy(now, -DAY_MS))),
  );
  const whom = and(
    inArray(users.email, context.settings.ADMIN_EMAILS),
    eq(users.wantsReviewMail, true),
    sql`not exists (select from ${mailings} where ${isRecent})`,
  );
  await queueFor(context, whom, "review", utcDayOf(now));
}
