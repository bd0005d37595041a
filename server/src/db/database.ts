import type { SQLWrapper } from "drizzle-orm";
import type { PgDatabase, PgQueryResultHKT, PgTransaction } from "drizzle-orm/pg-core";

/**
 * The database or a transaction on it. Inside a transaction use only that transaction: the
 * embedded engine has one connection, so a query on the outer handle waits for ever.
 */
export type Db = PgDatabase<PgQueryResultHKT>;
export type Tx = PgTransaction<
  PgQueryResultHKT,
  Record<string, never>,
  NonNullable<Db["_"]["schema"]>
>;

/** An open and migrated database of either kind. */
export interface Database {
  db: Db;
  /** Does the upkeep that a PostgreSQL server does by itself. */
  maintain?(): Promise<void>;
  close(): Promise<void>;
}

export const DRIZZLE_OPTIONS = { casing: "snake_case" } as const;

/** Runs raw SQL. Cast counts to `int` and keys to `float8`: the engines read `bigint` differently. */
export async function queryRows<Row>(db: Db, query: SQLWrapper): Promise<Row[]> {
  return ((await db.execute(query)) as { rows: Row[] }).rows;
}
