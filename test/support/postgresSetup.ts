import { startScratchPostgres } from "@/dev/scratchPostgres";

/** Makes the server's tests run on a real PostgreSQL. */
export default async function startPostgres() {
  const postgres = await startScratchPostgres({ fsync: "off" });
  process.env.TEST_POSTGRES_URL = postgres.url;
  return postgres.remove;
}
