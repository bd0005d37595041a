import pg from "pg";
import { SECOND_MS } from "@/core/time";

/** How long a server waits for its database: less than the app waits for the server. */
export const WAIT_LIMIT_MS = 10 * SECOND_MS;

/** Only in pipeline mode does a query that runs out of time also end its connection. */
export const SERVING_LIMITS = {
  connectionTimeoutMillis: WAIT_LIMIT_MS,
  query_timeout: WAIT_LIMIT_MS,
  pipeline: true,
};

/** A lost connection then fails the queries that use it and nothing else, and the pool opens another. */
export function survivingLosses(pool: pg.Pool): pg.Pool {
  const lent = new Set<pg.PoolClient>();
  return pool
    .on("error", () => {})
    .on("acquire", (client) => lent.add(client))
    .on("release", (_error, client) => lent.delete(client))
    .on("connect", (client) =>
      client.on("error", () => {
        // Drizzle never gives back a connection on which `begin` failed.
        if (lent.has(client)) client.release(true);
        client.release = () => {};
      }),
    );
}
