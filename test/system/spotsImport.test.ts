import { once } from "node:events";
import { readdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { sql } from "drizzle-orm";
import { expect, test, vi } from "vitest";
import { writeInventory } from "@/dev/madeUpInventory";
import { runPlumward, spawnPlumward } from "@/dev/serverProcess";
import { queryRows } from "@/server/src/db/database";
import { withDatabaseAt } from "@/server/src/db/openDatabase";
import { importInventory } from "@/server/src/features/inventories/inventoryImport";
import { extractOf, STREET } from "../server/routing/tinyMaps";
import { apiClient } from "../support/apiClient";
import { PATIENTLY, realServers } from "../support/realServer";
import { scratchFolders } from "../support/scratch";
import { countOnWorldMap } from "../support/worldCount";

const rig = realServers();
const file = path.join(scratchFolders()(), "trees.csv");
const IMPORT = ["spots", "import", file, "--credit", "Made up"];

test.each(["embedded", "PostgreSQL"] as const)(
  "a kill during an import leaves the earlier map: %s",
  async (engine) => {
    const settings = await rig.installation(engine);
    async function countServed() {
      const server = await rig.serve(settings);
      return countOnWorldMap(apiClient(server.url)).finally(server.stop);
    }
    await writeInventory(file, 100);
    expect((await runPlumward(IMPORT, settings)).stdout).toContain("Added 100 spots");

    await writeInventory(file, 16_000);
    const importing = spawnPlumward(IMPORT, settings);
    // It first shows progress once a batch is in the database.
    await once(importing.stdout, "data");
    importing.kill("SIGKILL");
    await once(importing, "exit");
    expect(await countServed()).toBe(100);

    expect((await runPlumward(IMPORT, settings)).stdout).toContain("Added 15,900 spots");
    expect(await countServed()).toBe(16_000);
  },
);

test("an import into a running embedded server is all or nothing, whichever is killed", async () => {
  const settings = await rig.installation("embedded");
  let server = await rig.serve(settings);
  const onMap = () => countOnWorldMap(apiClient(server.url));
  async function startImport(treeCount) {
    await writeInventory(file, treeCount);
    return spawnPlumward(IMPORT, settings);
  }
  const untilMapHasOver = (count) =>
    vi.waitUntil(async () => (await onMap()) > count, { ...PATIENTLY, interval: 10 });

  const whileReading = await startImport(16_000);
  await once(whileReading.stdout, "data");
  whileReading.kill("SIGKILL");
  await once(whileReading, "exit");
  expect(await onMap()).toBe(0);

  const whileWriting = await startImport(4000);
  await untilMapHasOver(0);
  whileWriting.kill("SIGKILL");
  expect(await once(whileWriting, "exit")).toEqual([null, "SIGKILL"]);
  await expect.poll(onMap, PATIENTLY).toBe(4000);

  const orphaned = once(await startImport(8000), "exit");
  await untilMapHasOver(4000);
  await server.stop("SIGKILL");
  expect(await orphaned).toEqual([1, null]);
  server = await rig.serve(settings);
  expect(await onMap()).toBe(8000);
  expect((await runPlumward(IMPORT, settings)).stdout).toContain("Added 0 spots");
});

test.each(["embedded", "PostgreSQL"] as const)(
  "the retry of a failed import does not read the table again for each tree: %s",
  async (engine) => {
    const TREES = 6000;
    const settings = await rig.installation(engine);
    const importInto = (database, onWritten?) =>
      importInventory(database, file, { credit: "Made up", now: new Date(), onWritten });
    await writeInventory(file, TREES);
    const [{ rowsRead }] = await withDatabaseAt(settings, {}, async (database) => {
      const failAtTheEnd = (share) => expect(share).toBeLessThan(1);
      await expect(importInto(database, failAtTheEnd)).rejects.toThrow();
      await database.db.execute(sql`vacuum analyze`);
      expect((await importInto(database)).added).toBe(TREES);
      await database.db.execute(sql`select pg_stat_force_next_flush()`);
      return queryRows(
        database.db,
        sql`select sum(pg_stat_get_tuples_returned(oid))::float8 as "rowsRead"
          from pg_class where relname like 'spots%'`,
      );
    });
    expect(rowsRead).toBeGreaterThan(0);
    expect(rowsRead).toBeLessThan(30 * TREES);
  },
);

test("a dry run takes columns as options and leaves no trace", async () => {
  const settings = await rig.installation("embedded");
  writeFileSync(file, "a;b;c\nCorylus colurna;71333;351763\nTaxus baccata;71333;351763");
  const args = [
    ...IMPORT,
    ..."--dry-run --botanical-column a --lng-column b --lat-column c".split(" "),
  ];

  expect(await runPlumward(args, settings)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/^plumward: .*metres.*--crs.*\n$/),
  });
  const { stdout } = await runPlumward([...args, "--crs", "EPSG:31255"], settings);
  expect(stdout).toMatch(/Would import 1 spot from 2 rows.*poisonous/s);
  expect(readdirSync(settings.DATA_DIR)).toEqual([]);
});

test("an extract's trees are offered, imported, previewed and removed beside a running server", async () => {
  const settings = await rig.installation("embedded");
  const guest = apiClient((await rig.serve(settings)).url);
  const run = async (...args: string[]) => (await runPlumward(args, settings)).stdout;
  const credit = "© OpenStreetMap contributors, ODbL";
  function writeExtract(northM: number) {
    const nodes = { a: [0, 0], b: [500, 0], c: [0, northM, { natural: "tree", genus: "Malus" }] };
    writeFileSync(file, extractOf({ nodes, ways: { ab: STREET } }));
  }
  writeExtract(10);
  expect(await run("regions", "add", file)).toContain("also has 1 fruit tree");
  expect(await run("spots", "import", file)).toContain("Added 1 spot");
  expect(await run("spots", "sources")).toBe(`${credit}: 1 spot\n`);
  writeExtract(30);
  expect(await run("spots", "import", file, "--dry-run")).toContain("1  moved");
  expect(await countOnWorldMap(guest)).toBe(1);
  expect(await run("spots", "remove", "--credit", credit)).toContain("Removed 1 spot.");
  expect(await countOnWorldMap(guest)).toBe(0);
});
