import { pgTable, primaryKey, text } from "drizzle-orm/pg-core";
import { instant } from "../columns";
import { owningUser } from "../userColumns";

export const ownerships = pgTable(
  "ownerships",
  { userId: owningUser(), cosmeticId: text().notNull(), acquiredAt: instant().notNull() },
  (ownership) => [primaryKey({ columns: [ownership.userId, ownership.cosmeticId] })],
);
