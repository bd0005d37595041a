import { index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../columns";
import { owningUser } from "../userColumns";

/** The past hour's tries at something that must not be guessed, shared by every process. */
export const attempts = pgTable("attempts", {
  keyHash: text().primaryKey(),
  times: instant().array().notNull(),
});

export const dailyUsage = pgTable(
  "daily_usage",
  {
    userId: owningUser(),
    quota: text().notNull(),
    day: instant().notNull(),
    used: integer().notNull(),
  },
  (usage) => [primaryKey({ columns: [usage.userId, usage.quota] })],
);

/** Uuids of accepted writes whose own rows can be replaced or erased, so that a retry is known. */
export const clientWrites = pgTable(
  "client_writes",
  { userId: owningUser(), id: uuid().notNull() },
  (write) => [
    primaryKey({ columns: [write.userId, write.id] }),
    index("client_writes_by_id").on(write.id),
  ],
);
