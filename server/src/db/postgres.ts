import { sql } from "drizzle-orm";
import type { MigrationConfig } from "drizzle-orm/migrator";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";
import { DRIZZLE_OPTIONS, type Database } from "./database";
import { MIGRATIONS, refuseNewerDatabase } from "./migrations";

async function migrateInTurn(pool: pg.Pool, migrations: MigrationConfig): Promise<void> {
  const client = await pool.connect();
  try {
    const db = drizzle(client, DRIZZLE_OPTIONS);
    await db.execute(sql`select pg_advisory_lock(hashtext('plumward migrations'))`);
    await migrate(db, migrations);
    await refuseNewerDatabase(db);
  } finally {
    // Ending the connection frees the lock.
    client.release(true);
  }
}

export async function openPostgres(
  url: string,
  migrations: MigrationConfig | null = MIGRATIONS,
): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
    // Compiling a query takes longer than any of ours runs.
    options: "-c jit=off",
  });
  // A lost connection fails the query that uses it, and the pool opens another. Without these
  // listeners it would also end the process.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));
  try {
    if (migrations) await migrateInTurn(pool, migrations);
  } catch (error) {
    await pool.end();
    throw error;
  }
  return { db: drizzle(pool, DRIZZLE_OPTIONS), close: () => pool.end() };
}
