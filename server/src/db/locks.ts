import { setTimeout as sleep } from "node:timers/promises";
import type { Database, LockName } from "./database";

const RETRY_MS = 200;

/** Runs work of many transactions, once no other process or job is at work of that name. */
export async function withLock<Result>(
  database: Database,
  name: LockName,
  work: () => Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  for (;;) {
    const unlock = await database.tryLock(name);
    if (unlock) return work().finally(unlock);
    await sleep(RETRY_MS, undefined, { signal });
  }
}

/** For clearing up after whoever held the lock: does nothing while somebody still holds it. */
export async function unlessLocked(
  database: Database,
  name: LockName,
  work: () => Promise<void>,
): Promise<void> {
  const unlock = await database.tryLock(name);
  if (unlock) await work().finally(unlock);
}
