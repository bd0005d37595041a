import { setTimeout as sleep } from "node:timers/promises";
import type { Logger } from "pino";

/** Timed work. Every process runs every job, so one that claims rows must lock them. */
export interface Job {
  name: string;
  everyMs: number;
  run(): Promise<unknown>;
}

/** Runs each job now and then at its interval. Returns a stop that waits for runs under way. */
export function startJobs(jobs: Job[], log: Logger): () => Promise<void> {
  const stopper = new AbortController();
  const loops = jobs.map(async (job) => {
    while (!stopper.signal.aborted) {
      await job.run().catch((err: unknown) => log.error({ err, job: job.name }, "A job failed"));
      await sleep(job.everyMs, undefined, { signal: stopper.signal }).catch(() => {});
    }
  });
  return async () => {
    stopper.abort();
    await Promise.all(loops);
  };
}
