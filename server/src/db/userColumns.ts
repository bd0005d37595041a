import type { NotNull } from "drizzle-orm";
import { uuid, type PgUUIDBuilderInitial } from "drizzle-orm/pg-core";
import { users } from "./tables/users";

/** A user whose account's deletion erases the row. */
export function owningUser(): NotNull<PgUUIDBuilderInitial<"">> {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: "cascade" });
}

/** A user whose account's deletion leaves the row without a name. */
export function creditedUser(): PgUUIDBuilderInitial<""> {
  return uuid().references(() => users.id, { onDelete: "set null" });
}
