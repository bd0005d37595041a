import { customType, timestamp, type PgTimestampBuilderInitial } from "drizzle-orm/pg-core";

/** Has no default: times come from the server's clock, not the database's. */
export function instant(): PgTimestampBuilderInitial<""> {
  return timestamp({ withTimezone: true, precision: 3, mode: "date" });
}

export const bytes = customType<{ data: Uint8Array }>({ dataType: () => "bytea" });
