import { rm } from "node:fs/promises";
import { buildDatabaseThread } from "@/scripts/buildServer";
import type { Database } from "@/server/src/db/database";
import {
  embeddedDirectory,
  inUseError,
  openEmbedded,
  tryLockDatabase,
} from "@/server/src/db/embedded";
import { createLog } from "@/server/src/log";

/** The embedded database as `plumward serve` opens it, emptied first if it is to be fresh. */
export async function openKeptDatabase(dataDir: string, isFresh: boolean): Promise<Database> {
  if (isFresh) {
    const unlock = tryLockDatabase(dataDir);
    if (!unlock) throw inUseError(dataDir);
    await rm(embeddedDirectory(dataDir), { recursive: true, force: true }).finally(unlock);
  }
  await buildDatabaseThread();
  return openEmbedded(dataDir, { serverLog: createLog("error") });
}
