import { pgTable, text } from "drizzle-orm/pg-core";

/** What a migration has left for code to finish. A row goes in the transaction that does its work. */
export const pendingUpgrades = pgTable("pending_upgrades", { name: text().primaryKey() });
