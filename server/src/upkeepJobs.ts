import { SECOND_MS } from "@/core/time";
import { dailyBackupJob } from "./backup/dailyBackups";
import type { Context } from "./context";
import type { Database } from "./db/database";
import { isEmbedded } from "./db/embedded";
import { maintainEmbedded } from "./db/engine/upkeep";
import { DISK_FULL } from "./db/sqlErrors";
import { settleAbandonedChange } from "./features/bulkChanges/bulkChanges";
import type { Job } from "./jobs";

function diskWatchJob({ isShortOfRoom, log }: Context): Job {
  let wasShort = false;
  return {
    name: "watch the disk",
    everyMs: SECOND_MS,
    async run() {
      if (isShortOfRoom() === wasShort) return;
      wasShort = !wasShort;
      if (wasShort) log.error(DISK_FULL);
      else log.warn("The disk is no longer taken for full");
    },
  };
}

export function bulkChangeJob(database: Database): Job {
  return {
    name: "finish an import",
    // Only on the embedded database can a change be left half made, and only there is a look cheap.
    everyMs: (isEmbedded(database.db) ? 1 : 600) * SECOND_MS,
    run: (stopping) => settleAbandonedChange(database, stopping),
  };
}

/** How a server looks after its database. */
export function upkeepJobs(served: Database, context: Context): Job[] {
  const database = { ...served, db: served.backgroundDb ?? served.db };
  const { db, isShortOfRoom } = database;
  const jobs = [diskWatchJob(context), bulkChangeJob(database)];
  if (!isEmbedded(db)) return jobs;
  const vacuumJob: Job = {
    name: "vacuum and checkpoint",
    everyMs: 3 * SECOND_MS,
    run: async () => isShortOfRoom() || maintainEmbedded(db),
  };
  return [...jobs, vacuumJob, dailyBackupJob(database, context)];
}
