import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import type { MigrationConfig } from "drizzle-orm/migrator";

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
