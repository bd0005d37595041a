import { index, pgEnum, pgTable, primaryKey, text } from "drizzle-orm/pg-core";
import { STORES, SUBSCRIPTION_STATUSES } from "@/core/api/subscription";
import { instant } from "../columns";
import { creditedUser } from "../userColumns";

export const appStore = pgEnum("app_store", STORES);
export const subscriptionStatus = pgEnum("subscription_status", SUBSCRIPTION_STATUSES);

export const subscriptions = pgTable(
  "subscriptions",
  {
    store: appStore().notNull(),
    providerRef: text().notNull(),
    /** Null from an account's deletion until the store has been told. */
    userId: creditedUser(),
    status: subscriptionStatus().notNull(),
    periodEnd: instant().notNull(),
    /** When to ask the store again, or null once it has nothing more to say. */
    nextCheckAt: instant(),
  },
  (row) => [
    primaryKey({ columns: [row.store, row.providerRef] }),
    index("subscriptions_by_user").on(row.userId),
    index("subscriptions_by_next_check").on(row.nextCheckAt),
  ],
);

/** Premium given by the operator, to an address that may have no account yet. */
export const premiumGifts = pgTable("premium_gifts", {
  emailHash: text().primaryKey(),
  until: instant().notNull(),
});
