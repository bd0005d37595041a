import { sql } from "drizzle-orm";
import { startFakeBackend, type FakeBackend, type FakeBackendOptions } from "@/dev/fakeBackend";
import { openMemoryDatabase } from "@/dev/memoryDatabase";
import { createScratchDatabase } from "@/dev/scratchPostgres";
import type { Database } from "@/server/src/db/database";
import { openPostgres } from "@/server/src/db/postgres";
import { callersOf } from "./apiClient";

let sharedDatabase: Promise<Database> | undefined;

async function openTestDatabase() {
  const postgresUrl = process.env.TEST_POSTGRES_URL;
  return postgresUrl
    ? openPostgres(await createScratchDatabase(postgresUrl))
    : openMemoryDatabase();
}

// The replica role turns off foreign keys and triggers, so that the order does not matter.
const EMPTY_EVERY_TABLE = sql`do $$ declare name text; begin
  set local session_replication_role = replica;
  for name in select tablename from pg_tables where schemaname = 'public' loop
    execute format('delete from %I', name);
  end loop;
end $$`;

/** A fake backend on this process's one database, emptied first. */
export async function startTestServer(options: FakeBackendOptions = {}) {
  const database = await (sharedDatabase ??= openTestDatabase());
  await database.db.execute(EMPTY_EVERY_TABLE);
  return testServerOf(await startFakeBackend(database, options), database);
}

export function testServerOf(backend: FakeBackend, database: Database) {
  return {
    ...backend,
    ...callersOf(backend.url),
    database,
    db: database.db,
    async runJobs() {
      for (const job of backend.jobs) await job.run();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
