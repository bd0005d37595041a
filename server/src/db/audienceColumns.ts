import { uuid } from "drizzle-orm/pg-core";
import { groups } from "./tables/groups";
import { visibility } from "./tables/spots";

/** The spot's visibility when the row was written, which a later, wider one does not widen. */
export const audienceColumns = {
  audience: visibility().notNull(),
  audienceGroupId: uuid().references(() => groups.id, { onDelete: "set null" }),
};
