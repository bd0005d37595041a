import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { MigrationConfig } from "drizzle-orm/migrator";
import type { PgDatabase, PgQueryResultHKT, PgTransaction } from "drizzle-orm/pg-core";
import type { Logger } from "pino";
import type { ChangeCounts } from "./engine/ChangeCounts";

/**
 * The database or a transaction on it. Inside a transaction use only that transaction: the
 * embedded engine runs one at a time, so a query on the outer handle never gets its turn.
 */
export type Db = PgDatabase<PgQueryResultHKT>;
export type Tx = PgTransaction<
  PgQueryResultHKT,
  Record<string, never>,
  NonNullable<Db["_"]["schema"]>
>;

export type LockName = "backup" | "bulk-change";

/** An open and migrated database of either kind. */
export interface Database {
  db: Db;
  /** For a server's own long work, which gives way to requests and has no time limit. */
  backgroundDb?: Db;
  /** On a running server's embedded database, members wait while a statement or transaction lasts. */
  takesTurnsWithMembers: boolean;
  isShortOfRoom(): boolean;
  /** Each rises before anybody hears of the commit, so only the embedded database's own process has them. */
  changes?: ChangeCounts;
  /** For locks.ts. Gives what unlocks it, or null if it is taken. A killed process holds none. */
  tryLock(name: LockName): Promise<(() => void) | null>;
  close(): Promise<void>;
}

export interface OpeningOptions {
  /** This release's by default, and with null none. */
  migrations?: MigrationConfig | null;
  /** Given by `serve`, whose queries have a time limit, and which lets commands join it. */
  serverLog?: Logger;
}

export const DRIZZLE_OPTIONS = { casing: "snake_case" } as const;

/** Runs raw SQL. Cast counts to `int` and keys to `float8`: a `bigint` arrives as text. */
export async function queryRows<Row>(db: Db, query: SQLWrapper): Promise<Row[]> {
  return ((await db.execute(query)) as { rows: Row[] }).rows;
}

export function commaList(parts: Parameters<typeof sql.join>[0]): SQL {
  return sql.join(parts, sql`, `);
}
