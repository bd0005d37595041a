import type { MigrationConfig } from "drizzle-orm/migrator";
import type { Database } from "./database";
import { openEmbedded } from "./embedded";
import { openPostgres } from "./postgres";

/** Applies this release's migrations, or those given, or with null none. */
export function openDatabase(
  settings: { DATABASE_URL?: string; DATA_DIR: string },
  migrations?: MigrationConfig | null,
): Promise<Database> {
  return settings.DATABASE_URL
    ? openPostgres(settings.DATABASE_URL, migrations)
    : openEmbedded(settings.DATA_DIR, migrations);
}
