import { sql } from "drizzle-orm";
import { readMigrationFiles, type MigrationConfig } from "drizzle-orm/migrator";
import type { NodePgDatabase } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { packageFile } from "../packageFiles";
import type { Db } from "./database";
import { upgradeSpotPlants } from "./plantUpgrade";

export const MIGRATIONS = { migrationsFolder: packageFile("server/migrations") };

/** How many migrations the database has had: 0 if Plumward has never opened it. */
export async function migrationLevel(db: Db): Promise<number> {
  const isSetUp = await db.$count(
    sql`pg_tables`,
    sql`schemaname = 'drizzle' and tablename = '__drizzle_migrations'`,
  );
  return isSetUp && db.$count(sql`drizzle.__drizzle_migrations`);
}

export async function isAtLevelOf(db: Db, migrations: MigrationConfig): Promise<boolean> {
  return (await migrationLevel(db)) === readMigrationFiles(migrations).length;
}

/** Writes nothing to a database that is up to date, which therefore opens on a full disk too. */
export async function migrateDatabase(db: Db, migrations: MigrationConfig): Promise<void> {
  const level = await migrationLevel(db);
  const dueCount = readMigrationFiles(migrations).length - level;
  if (dueCount < 0) {
    throw new Error("A newer release of Plumward has migrated this database. Run that release.");
  }
  if (dueCount > 0) await migrate(db as NodePgDatabase, migrations);
  if (migrations === MIGRATIONS) await upgradeSpotPlants(db);
  // New columns have no statistics until much of their table changes, which misleads the planner.
  if (level > 0 && dueCount > 0) await db.execute(sql`analyze`);
}
