import { sql } from "drizzle-orm";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { packageFile } from "../packageFiles";
import { queryRows, type Db } from "./database";

export const MIGRATIONS = { migrationsFolder: packageFile("server/migrations") };

/** Call after migrating, which leaves a database from a newer release untouched. */
export async function refuseNewerDatabase(db: Db): Promise<void> {
  const [{ applied }] = await queryRows<{ applied: number }>(
    db,
    sql`select count(*)::int as applied from drizzle.__drizzle_migrations`,
  );
  if (applied > readMigrationFiles(MIGRATIONS).length) {
    throw new Error("A newer release of Plumward has migrated this database. Run that release.");
  }
}
