import { sql } from "drizzle-orm";
import { readMigrationFiles } from "drizzle-orm/migrator";
import type { Db } from "../db/database";
import { MIGRATIONS } from "../db/migrations";
import { readBatches, readHeading, type BackupHeading } from "./backupFile";
import { migrationLevel } from "./catalogue";
import {
  mayExist,
  withDatabaseAt,
  withFirstMigrations,
  type DatabaseAddress,
} from "./migrationLevels";
import { loadRows, refuseUsedDatabase } from "./rowLoading";

async function refuseDamagedFile(file: string): Promise<void> {
  const batches = readBatches(file);
  while (!(await batches.next()).done);
}

async function refuseUnfitTarget(db: Db, heading: BackupHeading): Promise<void> {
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
    await withDatabaseAt(address, null, ({ db }) => refuseUnfitTarget(db, heading));
  }

  await withFirstMigrations(MIGRATIONS, heading.migrationLevel, (first) =>
    withDatabaseAt(address, first, async ({ db }) => {
      await db.transaction((tx) => loadRows(tx, file, heading, onProgress));
      await db.execute(sql`vacuum analyze`);
    }),
  );
  if (heading.migrationLevel < ownLevel) await withDatabaseAt(address, MIGRATIONS, async () => {});
  return heading;
}
