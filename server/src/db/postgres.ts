import { sql } from "drizzle-orm";
import { drizzle } from "drizzle-orm/node-postgres";
import pg from "pg";
import { SECOND_MS } from "@/core/time";
import { DRIZZLE_OPTIONS, queryRows, type Database, type OpeningOptions } from "./database";
import { migrateDatabase, MIGRATIONS } from "./migrations";
import { SERVING_LIMITS, survivingLosses, WAIT_LIMIT_MS } from "./pool";
import { isDiskFull } from "./sqlErrors";

/** Its disk cannot be seen from here, so it counts as full for this long after a write found it so. */
const FULL_FOR_MS = 15 * SECOND_MS;

function createPool(url: string, isForServer: boolean): pg.Pool {
  // Compiling a query takes longer than any of ours runs. PgBouncer refuses these as start-up options.
  const settings = ["jit = off", ...(isForServer ? [`statement_timeout = ${WAIT_LIMIT_MS}`] : [])];
  return survivingLosses(
    new pg.Pool({
      connectionString: url,
      connectionTimeoutMillis: WAIT_LIMIT_MS,
      // A frozen PostgreSQL never answers a goodbye, which must not keep the process from ending.
      allowExitOnIdle: true,
      onConnect: (client) => client.query(settings.map((setting) => `set ${setting};`).join("")),
      ...(isForServer && SERVING_LIMITS),
    }),
  );
}

async function migrateInTurn(url: string, migrations: typeof MIGRATIONS): Promise<void> {
  const pool = createPool(url, false);
  const client = await pool.connect();
  try {
    const db = drizzle(client, DRIZZLE_OPTIONS);
    await db.execute(sql`select pg_advisory_lock(hashtext('plumward migrations'))`);
    await migrateDatabase(db, migrations);
  } finally {
    client.release();
    // Ending the connection frees the lock.
    await pool.end();
  }
}

export async function openPostgres(
  url: string,
  { migrations = MIGRATIONS, serverLog }: OpeningOptions = {},
): Promise<Database> {
  if (migrations) await migrateInTurn(url, migrations);
  const pool = createPool(url, serverLog !== undefined);
  let fullUntil = 0;
  pool.on("connect", (client) =>
    client.connection.on("errorMessage", (error) => {
      if (isDiskFull(error)) fullUntil = performance.now() + FULL_FOR_MS;
    }),
  );
  return {
    db: drizzle(pool, DRIZZLE_OPTIONS),
    takesTurnsWithMembers: false,
    isShortOfRoom: () => performance.now() < fullUntil,
    async tryLock(name) {
      const client = await pool.connect();
      const unlock = (): void => client.release(true);
      let isOurs = false;
      try {
        [{ isOurs }] = await queryRows<{ isOurs: boolean }>(
          drizzle(client),
          sql`select pg_try_advisory_lock(hashtext(${`plumward ${name}`})) as "isOurs"`,
        );
        return isOurs ? unlock : null;
      } finally {
        if (!isOurs) unlock();
      }
    },
    close: () => pool.end(),
  };
}
