import { index, json, pgTable, text, uuid } from "drizzle-orm/pg-core";
import type { ImportOutcome } from "@/core/api/imports";
import { instant } from "../columns";
import { owningUser } from "../userColumns";

/** A file that a member made spots from, until they undo it. */
export const memberImports = pgTable(
  "member_imports",
  {
    id: uuid().primaryKey(),
    userId: owningUser(),
    fileName: text().notNull(),
    /** For a caller who did not hear the answer, and asks again. */
    counts: json().$type<Omit<ImportOutcome, "id" | "unknownNames" | "spots">>().notNull(),
    createdAt: instant().notNull(),
  },
  (made) => [index("member_imports_by_user").on(made.userId, made.createdAt, made.id)],
);
