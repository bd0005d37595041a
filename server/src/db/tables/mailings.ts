import { sql } from "drizzle-orm";
import { index, pgTable, primaryKey, text } from "drizzle-orm/pg-core";
import { instant } from "../columns";
import { owningUser } from "../userColumns";

export const MAIL_TOPICS = ["alerts", "reminders", "review"] as const;
export type MailTopic = (typeof MAIL_TOPICS)[number];

/** Mail that a user has chosen to get. It is worded on sending, and kept a while so that none goes twice. */
export const mailings = pgTable(
  "mailings",
  {
    userId: owningUser(),
    topic: text({ enum: MAIL_TOPICS }).notNull(),
    /** A push's id, a reminder's month as "2027-09", or the day of an admin's mail. */
    occasion: text().notNull(),
    /** When it is next tried. */
    dueAt: instant().notNull(),
    doneAt: instant(),
    createdAt: instant().notNull(),
  },
  (mailing) => [
    primaryKey({ columns: [mailing.userId, mailing.topic, mailing.occasion] }),
    index("mailings_due")
      .on(mailing.dueAt)
      .where(sql`done_at is null`),
  ],
);
