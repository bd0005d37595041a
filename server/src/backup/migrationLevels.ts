import { existsSync } from "node:fs";
import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import type { MigrationConfig } from "drizzle-orm/migrator";
import { embeddedDirectory } from "../db/embedded";
import type { DatabaseAddress } from "../db/openDatabase";

/** False only where opening it would create it. */
export function mayExist({ DATABASE_URL, DATA_DIR }: DatabaseAddress): boolean {
  return !!DATABASE_URL || existsSync(embeddedDirectory(DATA_DIR));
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
