import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
} from "drizzle-orm/pg-core";
import { instant } from "../columns";
import { owningUser } from "../userColumns";

export const currencyReason = pgEnum("currency_reason", [
  "pin",
  "harvest",
  "rating",
  "purchase",
  "reversal",
]);

export const currencyEvents = pgTable(
  "currency_events",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedByDefaultAsIdentity(),
    userId: owningUser(),
    amount: integer().notNull(),
    reason: currencyReason().notNull(),
    refId: text().notNull(),
    isReversed: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (event) => [
    index("currency_events_by_user").on(event.userId, event.createdAt),
    uniqueIndex("currency_events_once_each")
      .on(event.userId, event.reason, event.refId)
      .where(sql`reason <> 'reversal'`),
  ],
);

/** Each UTC month's grants that were not reversed, kept in step with the events. */
export const monthlyEarnings = pgTable(
  "monthly_earnings",
  { userId: owningUser(), month: text().notNull(), earned: integer().notNull() },
  (row) => [
    primaryKey({ columns: [row.userId, row.month] }),
    index("monthly_earnings_ranking").on(row.month, row.earned, row.userId),
  ],
);
