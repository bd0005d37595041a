import { existsSync } from "node:fs";
import type { Database, OpeningOptions } from "./database";
import { embeddedDirectory, openEmbedded } from "./embedded";
import { openPostgres } from "./postgres";

export interface DatabaseAddress {
  DATABASE_URL?: string;
  DATA_DIR: string;
}

/** False only where opening it would create it. */
export function mayExist({ DATABASE_URL, DATA_DIR }: DatabaseAddress): boolean {
  return !!DATABASE_URL || existsSync(embeddedDirectory(DATA_DIR));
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
