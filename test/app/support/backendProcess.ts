import { startFakeBackend } from "@/dev/fakeBackend";
import { openMemoryDatabase } from "@/dev/memoryDatabase";
import { startJobs } from "@/server/src/jobs";

async function startBackend() {
  const { url, jobs, context } = await startFakeBackend(await openMemoryDatabase());
  startJobs(jobs, context.log);
  return url;
}

process.on("disconnect", () => process.exit());
process.send(JSON.stringify({ ios: await startBackend(), android: await startBackend() }));
