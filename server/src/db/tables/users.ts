import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import type { Language } from "@/core/i18n";
import { instant } from "../columns";

export const users = pgTable(
  "users",
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().unique(),
    handle: text(),
    avatarFrameId: text(),
    titleId: text(),
    badgeIds: text().array().notNull().default([]),
    balance: integer().notNull().default(0),
    earnedTotal: integer().notNull().default(0),
    /** Reversed Snackberries that the balance could not cover. Later grants pay it off. */
    shortfall: integer().notNull().default(0),
    premiumUntil: instant(),
    wantsZoneAlerts: boolean().notNull().default(true),
    wantsSeasonReminders: boolean().notNull().default(true),
    /** For mail that no request of theirs asks for. */
    language: text().$type<Language>().notNull().default("en"),
    wantsAlertMail: boolean().notNull().default(false),
    wantsReminderMail: boolean().notNull().default(false),
    /** Means something only for an admin. */
    wantsReviewMail: boolean().notNull().default(true),
    /** In the link that stops a mail, and good for nothing else. */
    unsubscribeKey: uuid().notNull().defaultRandom(),
    timeZone: text().notNull().default("UTC"),
    termsAcceptedAt: instant(),
    suspendedAt: instant(),
    createdAt: instant().notNull(),
  },
  (user) => [
    uniqueIndex("users_handle").on(sql`lower(${user.handle}) text_pattern_ops`),
    uniqueIndex("users_by_unsubscribe_key").on(user.unsubscribeKey),
    index("users_reminded_by_mail")
      .on(user.timeZone)
      .where(sql`wants_reminder_mail`),
    index("users_by_earnings").on(user.earnedTotal, user.id),
    index("users_suspended")
      .on(user.suspendedAt, user.id)
      .where(sql`suspended_at is not null`),
    check("users_balance_not_negative", sql`${user.balance} >= 0`),
  ],
);

export type UserRow = typeof users.$inferSelect;
