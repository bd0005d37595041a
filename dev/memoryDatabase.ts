import { readFile, writeFile } from "node:fs/promises";
import { PGlite } from "@electric-sql/pglite";
import type { Database } from "@/server/src/db/database";
import { migratePglite } from "@/server/src/db/embedded";
import { cached, fingerprintOf } from "./cache";

/** An empty database in memory. It is restored from a snapshot, which is far quicker than making one. */
export async function openMemoryDatabase(): Promise<Database> {
  const snapshot = await cached(
    `databases/${fingerprintOf("server/migrations")}.tar`,
    async (file) => {
      const fresh = await PGlite.create();
      await migratePglite(fresh);
      await writeFile(file, (await fresh.dumpDataDir("none")).stream());
      await fresh.close();
    },
  );
  const client = await PGlite.create({ loadDataDir: new Blob([await readFile(snapshot)]) });
  return { db: await migratePglite(client), close: () => client.close() };
}
