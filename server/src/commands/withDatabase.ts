import type { Database } from "../db/database";
import { withDatabaseAt } from "../db/openDatabase";
import { readSettings } from "../settings";

/** Gives a command the migrated database that the settings name, whether or not a server runs on it. */
export function withDatabase<Result>(
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  return withDatabaseAt(readSettings(), {}, work);
}
