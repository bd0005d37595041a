import { once } from "node:events";
import { readdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { expect, test } from "vitest";
import { writeInventory } from "@/dev/madeUpInventory";
import { runPlumward, spawnPlumward } from "@/dev/serverProcess";
import { apiClient } from "../support/apiClient";
import { realServers } from "../support/realServer";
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
