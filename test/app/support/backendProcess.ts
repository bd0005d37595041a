import { startFakeBackend } from "@/dev/fakeBackend";
import { openMemoryDatabase } from "@/dev/memoryDatabase";
import { startJobs } from "@/server/src/jobs";

const { url, jobs, context } = await startFakeBackend(await openMemoryDatabase());
startJobs(jobs, context.log);
process.on("disconnect", () => process.exit());
process.send(url);
