import { boolean, index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../columns";
import { owningUser } from "../userColumns";

export const collections = pgTable(
  "collections",
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: owningUser(),
    name: text().notNull(),
    isPublic: boolean().notNull().default(false),
    /** In order. An id outlives its spot, which the owner then sees as unavailable. */
    spotIds: uuid().array().notNull(),
    createdAt: instant().notNull(),
  },
  (collection) => [
    index("collections_by_owner").on(collection.ownerId, collection.createdAt, collection.id),
  ],
);

export type CollectionRow = typeof collections.$inferSelect;
