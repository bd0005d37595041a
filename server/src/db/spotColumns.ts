import type { NotNull } from "drizzle-orm";
import { uuid, type PgUUIDBuilderInitial } from "drizzle-orm/pg-core";
import { spots } from "./tables/spots";

/** The spot that a row belongs to, and goes with when the spot's own row is erased. */
export function owningSpot(): NotNull<PgUUIDBuilderInitial<"">> {
  return uuid()
    .notNull()
    .references(() => spots.id, { onDelete: "cascade" });
}
