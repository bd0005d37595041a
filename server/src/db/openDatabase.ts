import type { Database } from "./database";
import { openEmbedded } from "./embedded";
import { openPostgres } from "./postgres";

export function openDatabase(settings: {
  DATABASE_URL?: string;
  DATA_DIR: string;
}): Promise<Database> {
  return settings.DATABASE_URL
    ? openPostgres(settings.DATABASE_URL)
    : openEmbedded(settings.DATA_DIR);
}
