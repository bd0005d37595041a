import type { Database } from "../db/database";
import { openDatabase } from "../db/openDatabase";
import { readSettings } from "../settings";

/** Opens and migrates the database that the settings name, for the length of one command. */
export async function withDatabase<Result>(
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = await openDatabase(readSettings());
  try {
    return await work(database);
  } finally {
    await database.close();
  }
}
