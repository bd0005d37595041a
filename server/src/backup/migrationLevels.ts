import { existsSync } from "node:fs";
import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import type { MigrationConfig } from "drizzle-orm/migrator";
import type { Database } from "../db/database";
import { embeddedDirectory } from "../db/embedded";
import { openDatabase } from "../db/openDatabase";

export type DatabaseAddress = Parameters<typeof openDatabase>[0];

/** False only where opening it would create it. */
export function mayExist({ DATABASE_URL, DATA_DIR }: DatabaseAddress): boolean {
  return !!DATABASE_URL || existsSync(embeddedDirectory(DATA_DIR));
}

/** Opens a database for the length of `work`, after these migrations or, given null, as it is. */
export async function withDatabaseAt<Result>(
  address: DatabaseAddress,
  migrations: MigrationConfig | null,
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = await openDatabase(address, migrations);
  return work(database).finally(() => database.close());
}

/** Drizzle runs all that a folder's journal lists, so stopping earlier takes a shortened copy. */
export async function withFirstMigrations<Result>(
  all: MigrationConfig,
  count: number,
  work: (first: MigrationConfig) => Promise<Result>,
): Promise<Result> {
  const migrationsFolder = await fs.mkdtemp(path.join(os.tmpdir(), "plumward-migrations-"));
  try {
    await fs.cp(all.migrationsFolder, migrationsFolder, { recursive: true });
    const journalFile = path.join(migrationsFolder, "meta/_journal.json");
    const journal: { entries: unknown[] } = JSON.parse(await fs.readFile(journalFile, "utf8"));
    await fs.writeFile(
      journalFile,
      JSON.stringify({ ...journal, entries: journal.entries.slice(0, count) }),
    );
    return await work({ migrationsFolder });
  } finally {
    await fs.rm(migrationsFolder, { recursive: true, force: true });
  }
}
