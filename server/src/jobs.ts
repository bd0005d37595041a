import { setMaxListeners } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import type { Logger } from "pino";
import { isDiskFull } from "./db/sqlErrors";

/** Timed work. Every process runs every job, so one that claims rows must lock them. */
export interface Job {
  name: string;
  everyMs: number;
  /** A long run gives up when the server is `stopping`. */
  run(stopping?: AbortSignal): Promise<unknown>;
}

export async function runJob(job: Job, log: Logger, stopping?: AbortSignal): Promise<void> {
  try {
    await job.run(stopping);
  } catch (err) {
    // A full disk is logged once, by the job that watches it.
    if (!stopping?.aborted && !isDiskFull(err)) log.error({ err, job: job.name }, "A job failed");
  }
}

/** Runs each job now and then at its interval. Returns a stop that waits for runs under way. */
export function startJobs(jobs: Job[], log: Logger): () => Promise<void> {
  const stopper = new AbortController();
  setMaxListeners(Infinity, stopper.signal);
  const loops = jobs.map(async (job) => {
    while (!stopper.signal.aborted) {
      await runJob(job, log, stopper.signal);
      await sleep(job.everyMs, undefined, { signal: stopper.signal }).catch(() => {});
    }
  });
  return async () => {
    stopper.abort();
    await Promise.all(loops);
  };
}
