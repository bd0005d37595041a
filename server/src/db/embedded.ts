import fs from "node:fs";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { drizzle } from "drizzle-orm/node-postgres";
import pg from "pg";
import { SECOND_MS } from "@/core/time";
import { DRIZZLE_OPTIONS, type Database, type Db, type OpeningOptions } from "./database";
import { isShortOfRoom } from "./diskRoom";
import { findServer, listenForCommands } from "./engine/commandSocket";
import { LineSocket, type Dial } from "./engine/line";
import { ThreadKeeper } from "./engine/ThreadKeeper";
import { BACKGROUND_NAME } from "./engine/TurnOrder";
import { tryFileLock } from "./fileLock";
import { isAtLevelOf, migrateDatabase, MIGRATIONS } from "./migrations";
import { SERVING_LIMITS, survivingLosses } from "./pool";

/** How long a command waits for a server that is starting or stopping, or for another command. */
const PATIENCE_MS = 20 * SECOND_MS;

const IN_BACKGROUND = { application_name: BACKGROUND_NAME };

class EmbeddedPool extends pg.Pool {}

export function isEmbedded(db: Db): boolean {
  return "$client" in db && db.$client instanceof EmbeddedPool;
}

export function embeddedDirectory(dataDir: string): string {
  return path.join(dataDir, "database");
}

/** The embedded engine speaks PostgreSQL's protocol, so both engines have the same driver. */
export function connectEmbedded(
  dial: Dial,
  config?: pg.PoolConfig,
): Pick<Database, "db" | "close"> {
  const pool = survivingLosses(
    new EmbeddedPool({
      stream: () => new LineSocket(dial),
      user: "postgres",
      ssl: false,
      idleTimeoutMillis: 0,
      ...config,
    }),
  );
  return { db: drizzle(pool, DRIZZLE_OPTIONS), close: () => pool.end() };
}

/** Two processes on one directory corrupt it. */
export function tryLockDatabase(dataDir: string): (() => void) | null {
  fs.mkdirSync(dataDir, { recursive: true });
  return tryFileLock(path.join(dataDir, "database.lock"));
}

export function inUseError(dataDir: string): Error {
  return new Error(`Another Plumward process is using the database in ${dataDir}. Stop it first.`);
}

function inFolder(dataDir: string): Pick<Database, "isShortOfRoom" | "tryLock"> {
  return {
    isShortOfRoom: () => isShortOfRoom(embeddedDirectory(dataDir)),
    tryLock: async (name) => tryFileLock(path.join(dataDir, `${name}.lock`)),
  };
}

async function openOwn(
  dataDir: string,
  unlock: () => void,
  { migrations = MIGRATIONS, serverLog }: OpeningOptions,
): Promise<Database> {
  const keeper = new ThreadKeeper(embeddedDirectory(dataDir));
  const background = connectEmbedded(keeper.dial, IN_BACKGROUND);
  const stop = (): Promise<void> =>
    background
      .close()
      .then(() => keeper.stop())
      .finally(unlock);
  try {
    await keeper.start();
    if (migrations) await migrateDatabase(background.db, migrations);
  } catch (error) {
    await stop();
    throw error;
  }

  let stopListening: (() => void) | void;
  if (serverLog) {
    keeper.keepAlive((reason) => serverLog.error({ reason }, "The database is being restarted"));
    stopListening = await listenForCommands(dataDir, keeper.dial).catch((err: unknown) =>
      serverLog.warn(
        { err },
        "DATA_DIR cannot hold a socket, so commands need the server stopped.",
      ),
    );
  }
  const { db, close } = connectEmbedded(keeper.dial, serverLog && SERVING_LIMITS);
  return {
    db,
    backgroundDb: background.db,
    ...inFolder(dataDir),
    takesTurnsWithMembers: serverLog !== undefined,
    changes: keeper.changes,
    close() {
      stopListening?.();
      return close().finally(stop);
    },
  };
}

async function joinServer(
  dataDir: string,
  dial: Dial,
  { migrations = MIGRATIONS }: OpeningOptions,
): Promise<Database> {
  const { db, close } = connectEmbedded(dial, IN_BACKGROUND);
  if (migrations && !(await isAtLevelOf(db, migrations))) {
    await close();
    throw new Error("The running server is another release of Plumward. Restart it first.");
  }
  return { db, ...inFolder(dataDir), takesTurnsWithMembers: true, close };
}

/** A command goes through the server if one runs, and otherwise runs the database itself. */
export async function openEmbedded(
  dataDir: string,
  options: OpeningOptions = {},
): Promise<Database> {
  const deadline = performance.now() + PATIENCE_MS;
  while (performance.now() < deadline) {
    const unlock = tryLockDatabase(dataDir);
    if (unlock) return openOwn(dataDir, unlock, options);
    if (options.serverLog) break;
    const dial = await findServer(dataDir);
    if (dial) return joinServer(dataDir, dial, options);
    await sleep(SECOND_MS / 2);
  }
  throw inUseError(dataDir);
}
