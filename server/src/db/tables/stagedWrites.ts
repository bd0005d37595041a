import { integer, json, pgTable, text } from "drizzle-orm/pg-core";

/** What to do with a batch of rows. Tables and columns go by their names in SQL. */
export interface StagedAction {
  verb: "insert" | "update";
  table: string;
  columns: string[];
  /** The values that a row must still have if it is to be updated. */
  expected: Record<string, unknown>;
}

/** A bulk change's batches, in the order in which they are to be written. */
export const stagedWrites = pgTable("staged_writes", {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  /** Null in the seal: a last row, which says that the change is whole and will be made. */
  action: json().$type<StagedAction>(),
  /** A JSON array of objects. */
  rows: text(),
});
