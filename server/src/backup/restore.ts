import { sql } from "drizzle-orm";
import { readMigrationFiles } from "drizzle-orm/migrator";
import type { Database } from "../db/database";
import { migrationLevel, MIGRATIONS } from "../db/migrations";
import { mayExist, withDatabaseAt, type DatabaseAddress } from "../db/openDatabase";
import { readHeading, refuseDamagedFile, type BackupHeading } from "./backupFile";
import { withFirstMigrations } from "./migrationLevels";
import { loadRows, refuseUsedDatabase } from "./rowLoading";

async function refuseUnfitTarget(
  { db, takesTurnsWithMembers }: Database,
  heading: BackupHeading,
): Promise<void> {
  if (takesTurnsWithMembers)
    throw new Error("A server is running on this database. Stop it first.");
  await refuseUsedDatabase(db);
  if ((await migrationLevel(db)) <= heading.migrationLevel) return;
  throw new Error(
    "This database was set up by a later release than the backup. Restore into a new one, before serve first opens it.",
  );
}

/**
 * Rebuilds the tables as they were when the backup was made, fills them in one transaction, and
 * only then runs any later migrations, so that an old backup is upgraded as its database would be.
 */
export async function restore(
  address: DatabaseAddress,
  file: string,
  onProgress: (share: number) => void = () => {},
): Promise<BackupHeading> {
  const heading = await readHeading(file);
  const ownLevel = readMigrationFiles(MIGRATIONS).length;
  if (heading.migrationLevel > ownLevel) {
    throw new Error(
      `${file} is from a newer release of Plumward (${heading.release}). Restore it with that release.`,
    );
  }
  await refuseDamagedFile(file);
  if (mayExist(address)) {
    await withDatabaseAt(address, { migrations: null }, (target) =>
      refuseUnfitTarget(target, heading),
    );
  }

  await withFirstMigrations(MIGRATIONS, heading.migrationLevel, (first) =>
    withDatabaseAt(address, { migrations: first }, async ({ db }) => {
      await db.transaction((tx) => loadRows(tx, file, heading, onProgress));
      await db.execute(sql`vacuum analyze`);
    }),
  );
  if (heading.migrationLevel < ownLevel) await withDatabaseAt(address, {}, async () => {});
  return heading;
}
