import type { Database, OpeningOptions } from "./database";
import { openEmbedded } from "./embedded";
import { openPostgres } from "./postgres";

export interface DatabaseAddress {
  DATABASE_URL?: string;
  DATA_DIR: string;
}

export function openDatabase(
  address: DatabaseAddress,
  options?: OpeningOptions,
): Promise<Database> {
  return address.DATABASE_URL
    ? openPostgres(address.DATABASE_URL, options)
    : openEmbedded(address.DATA_DIR, options);
}

/** Opens a database for the length of `work`. */
export async function withDatabaseAt<Result>(
  address: DatabaseAddress,
  options: OpeningOptions,
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = await openDatabase(address, options);
  return work(database).finally(() => database.close());
}
