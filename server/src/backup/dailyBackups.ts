import { existsSync } from "node:fs";
import { mkdir, readdir, rm } from "node:fs/promises";
import path from "node:path";
import { sql } from "drizzle-orm";
import { HOUR_MS, MINUTE_MS, utcDayOf } from "@/core/time";
import type { Context } from "../context";
import { queryRows, type Database, type Db } from "../db/database";
import { unlessLocked } from "../db/locks";
import { spots } from "../db/tables/spots";
import { users } from "../db/tables/users";
import type { Job } from "../jobs";
import { saveBackup } from "./backUp";
import { removeAbandonedDrafts } from "./backupFile";
import { forgetMoment } from "./embeddedMoment";

const OWN_NAME = /^plumward-daily-\d{4}-\d\d-\d\d\.backup$/;
const RETRY_AFTER_MS = HOUR_MS;

async function isEmpty(db: Db): Promise<boolean> {
  const found = await queryRows(
    db,
    sql`select from ${users} union all select from ${spots} limit 1`,
  );
  return found.length === 0;
}

/** Files dated after the new one, by a clock that was wrong, are the first to go. */
async function prune(folder: string, newest: string, keptCount: number): Promise<void> {
  const names = (await readdir(folder)).filter((name) => OWN_NAME.test(name)).sort();
  const kept = names.filter((name) => name <= newest).slice(-keptCount);
  for (const name of names) if (!kept.includes(name)) await rm(path.join(folder, name));
}

export function dailyBackupFile(dataDir: string, day: Date): string {
  return path.join(dataDir, "backups", `plumward-daily-${utcDayOf(day)}.backup`);
}

/** Makes one backup of the embedded database on each day (UTC), and clears up after killed ones. */
export function dailyBackupJob(
  database: Database,
  { settings, now, log }: Pick<Context, "settings" | "now" | "log">,
): Job {
  let retryAt = 0;

  async function run(stopping?: AbortSignal): Promise<void> {
    const file = dailyBackupFile(settings.DATA_DIR, now());
    const { dir: folder, base: name } = path.parse(file);
    await unlessLocked(database, "backup", () => forgetMoment(database.db));
    if (existsSync(folder)) await removeAbandonedDrafts(folder);

    if (settings.BACKUPS_KEPT === 0 || existsSync(file) || now().getTime() < retryAt) return;
    // A server that has lost its database must not replace the backups of it with empty ones.
    if (await isEmpty(database.db)) return;
    try {
      await mkdir(folder, { recursive: true, mode: 0o700 });
      await saveBackup(database, settings, file, { signal: stopping });
    } catch (err) {
      stopping?.throwIfAborted();
      retryAt = now().getTime() + RETRY_AFTER_MS;
      return log.error({ err }, "The daily backup failed, and will be tried again in an hour");
    }
    await prune(folder, name, settings.BACKUPS_KEPT);
    log.info({ file }, "The daily backup is made and checked");
  }
  return { name: "daily backup", everyMs: MINUTE_MS, run };
}
