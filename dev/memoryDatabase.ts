import { readFile, writeFile } from "node:fs/promises";
import { PGlite } from "@electric-sql/pglite";
import type { Database, LockName } from "@/server/src/db/database";
import { connectEmbedded } from "@/server/src/db/embedded";
import { ChangeCounts } from "@/server/src/db/engine/ChangeCounts";
import { SharedSession } from "@/server/src/db/engine/SharedSession";
import { migrateDatabase, MIGRATIONS } from "@/server/src/db/migrations";
import { cached, fingerprintOf } from "./cache";

/** The embedded engine on the caller's own thread. */
export function databaseOn(pglite: PGlite): Database {
  const changes = new ChangeCounts();
  const { db, close } = connectEmbedded(new SharedSession(pglite, changes).dial);
  const locked = new Set<LockName>();
  return {
    db,
    takesTurnsWithMembers: false,
    isShortOfRoom: () => false,
    changes,
    async tryLock(name) {
      if (locked.has(name)) return null;
      locked.add(name);
      return () => locked.delete(name);
    },
    close: () => close().then(() => pglite.close()),
  };
}

/** An empty database in memory. It is restored from a snapshot, which is far quicker than making one. */
export async function openMemoryDatabase(): Promise<Database> {
  const snapshot = await cached(
    `databases/${fingerprintOf("server/migrations")}.tar`,
    async (file) => {
      const fresh = await PGlite.create();
      const { db, close } = databaseOn(fresh);
      await migrateDatabase(db, MIGRATIONS);
      await writeFile(file, (await fresh.dumpDataDir("none")).stream());
      await close();
    },
  );
  return databaseOn(await PGlite.create({ loadDataDir: new Blob([await readFile(snapshot)]) }));
}
