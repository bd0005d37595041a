import { and, eq, gt, isNull, lt, lte, sql } from "drizzle-orm";
import { t } from "@/core/i18n";
import { DAY_MS, shiftedBy } from "@/core/time";
import type { Context } from "../../context";
import { mailings } from "../../db/tables/mailings";
import { users, type UserRow } from "../../db/tables/users";
import { inLanguage } from "../../language";
import type { Mail, Mailer } from "../../mailer";
import { TOPICS } from "./mailTopics";
import { unsubscribePath } from "./unsubscribePage";

type Mailing = typeof mailings.$inferSelect;

export const TRIED_FOR_MS = 3 * DAY_MS;

/** A server that is stopping waits for the run under way. */
const MAILS_PER_RUN = 20;

/** Puts the next try off before sending, so that no other process sends it and no transaction waits on SMTP. */
async function claimNext({ db, now }: Context): Promise<Mailing | undefined> {
  const { userId, topic, occasion, dueAt, doneAt, createdAt } = mailings;
  const next = db
    .select({ userId, topic, occasion })
    .from(mailings)
    .where(and(isNull(doneAt), lte(dueAt, now()), gt(createdAt, shiftedBy(now(), -TRIED_FOR_MS))))
    .orderBy(dueAt)
    .limit(1)
    .for("update", { skipLocked: true });
  // Each wait is as long as all before it, so that a dead address is tried about ten times.
  const time = sql`${now().toISOString()}::timestamptz`;
  const nextTry = sql`${time} + greatest(${time} - ${createdAt}, interval '10 minutes')`;
  const [claimed] = await db
    .update(mailings)
    .set({ dueAt: nextTry })
    .where(sql`(${userId}, ${topic}, ${occasion}) = ${next}`)
    .returning();
  return claimed;
}

async function compose(
  context: Context,
  user: UserRow,
  { topic, occasion }: Mailing,
): Promise<Mail | undefined> {
  if (!user.email || user.suspendedAt || !user[TOPICS[topic].choice]) return undefined;
  const alert = await TOPICS[topic].compose(context, user, occasion);
  if (!alert) return undefined;
  const { PUBLIC_URL } = context.settings;
  const unsubscribeUrl = PUBLIC_URL + unsubscribePath(user, topic);
  const paragraphs = [
    `${alert.body}\n${PUBLIC_URL}${alert.path}`,
    `${TOPICS[topic].whySent()}\n${t("Stop these mails: {link}", { link: unsubscribeUrl })}`,
  ];
  return {
    to: user.email,
    subject: `Plumward: ${alert.title}`,
    text: paragraphs.join("\n\n"),
    unsubscribeUrl,
  };
}

/** A failure ends the run, and that mail is tried again later, behind the others. */
export async function sendDueMail(context: Context, mailer: Mailer): Promise<void> {
  const { db, now } = context;
  for (let count = 0; count < MAILS_PER_RUN; count++) {
    const mailing = await claimNext(context);
    if (!mailing) return;
    const [user] = await db.select().from(users).where(eq(users.id, mailing.userId));
    const mail = user && (await inLanguage(user.language, () => compose(context, user, mailing)));
    if (mail) await mailer.send(mail);
    await db
      .update(mailings)
      .set({ doneAt: now() })
      .where(
        and(
          eq(mailings.userId, mailing.userId),
          eq(mailings.topic, mailing.topic),
          eq(mailings.occasion, mailing.occasion),
        ),
      );
  }
}

export async function deleteOldMailings({ db, now }: Context): Promise<void> {
  await db.delete(mailings).where(lt(mailings.createdAt, shiftedBy(now(), -TRIED_FOR_MS - DAY_MS)));
}
