import { once } from "node:events";
import fs from "node:fs";
import path from "node:path";
import { gzipSync } from "node:zlib";
import { sql } from "drizzle-orm";
import { beforeAll, describe, expect, test, vi } from "vitest";
import { writeInventory } from "@/dev/madeUpInventory";
import { runPlumward, spawnPlumward } from "@/dev/serverProcess";
import { listForeignKeys, listTables } from "@/server/src/backup/catalogue";
import { restore } from "@/server/src/backup/restore";
import { queryRows } from "@/server/src/db/database";
import { MIGRATIONS } from "@/server/src/db/migrations";
import { withDatabaseAt, type DatabaseAddress } from "@/server/src/db/openDatabase";
import { apiClient } from "../support/apiClient";
import { plainPicture } from "../support/pictures";
import { PATIENTLY, realServers } from "../support/realServer";
import { scratchFolders } from "../support/scratch";
import { addPhoto, comment, me, rate, readSpot, shareAmong } from "../support/spotActs";
import { countOnWorldMap } from "../support/worldCount";

const IMPORTED = 2500;
const AWKWARD_TEXT = 'It\'s "ripe" \\N\n\t{NULL} \u2028 🍐 now';
const rig = realServers();
const newFolder = scratchFolders();
const newFile = () => path.join(newFolder(), "file");

async function succeed(args: string[], settings: DatabaseAddress) {
  expect(await runPlumward(args, settings)).toMatchObject({ exitCode: 0, stderr: "" });
}

async function backupOf(settings: DatabaseAddress) {
  const file = newFile();
  await succeed(["backup", file], settings);
  return file;
}

function contentsOf(settings: DatabaseAddress) {
  return withDatabaseAt(settings, { migrations: null }, async ({ db }) => {
    const tables: Record<string, string[]> = {};
    for (const { name } of await listTables(db)) {
      const rows = await db.transaction(async (tx) => {
        await tx.execute(sql`set local timezone = 'UTC'`);
        return queryRows<{ row: string }>(
          tx,
          sql`select whole::text as row from ${sql.identifier(name)} as whole`,
        );
      });
      tables[name] = rows.map(({ row }) => row).sort();
    }
    return { tables, foreignKeys: await listForeignKeys(db) };
  });
}

async function livedIn(engine: "embedded" | "PostgreSQL") {
  const settings = await rig.installation(engine);
  const inventory = newFile();
  await writeInventory(inventory, IMPORTED);
  await succeed(["spots", "import", inventory, "--credit", "Made up"], settings);
  const server = await rig.serve({ ...settings, RATE_LIMIT_FACTOR: "1000", BACKUPS_KEPT: "0" });
  const [ada, ben] = [await rig.signIn(server.url, "ada"), await rig.signIn(server.url, "ben")];
  const spot = await ada.dropSpot({ description: AWKWARD_TEXT, lat: 0.1 + 0.2 });
  await ada.dropSpot(await shareAmong(ada, ben));
  await addPhoto(ada, spot, await plainPicture().jpeg().toBuffer());
  await rate(ben, spot, 4);
  await comment(ben, spot, AWKWARD_TEXT);
  return { settings, server, ada, spot: await readSpot(ada, spot) };
}

/** This release's migrations and one more, as a later release would have them. */
function laterMigrationsFolder() {
  const migrationsFolder = newFolder();
  fs.cpSync(MIGRATIONS.migrationsFolder, migrationsFolder, { recursive: true });
  const journalFile = path.join(migrationsFolder, "meta/_journal.json");
  const journal = JSON.parse(fs.readFileSync(journalFile, "utf8"));
  journal.entries.push({ tag: "later", when: journal.entries.at(-1).when + 1 });
  fs.writeFileSync(journalFile, JSON.stringify(journal));
  fs.writeFileSync(
    path.join(migrationsFolder, "later.sql"),
    `alter table spot_sources rename credit to attribution;--> statement-breakpoint
     update spot_sources set attribution = upper(attribution);`,
  );
  return migrationsFolder;
}

test.each([
  ["embedded", "PostgreSQL"],
  ["PostgreSQL", "embedded"],
] as const)("a backup of %s restores whole into %s", async (from, to) => {
  const source = await livedIn(from);
  await source.server.stop();
  const file = await backupOf(source.settings);
  expect(fs.statSync(file).mode & 0o777).toBe(0o600);
  expect(fs.readdirSync(path.dirname(file))).toHaveLength(1);

  const target = await rig.installation(to);
  await succeed(["restore", file], target);
  expect(await contentsOf(target)).toEqual(await contentsOf(source.settings));

  const ada = apiClient((await rig.serve(target)).url, source.ada.token);
  expect(await readSpot(ada, source.spot)).toEqual(source.spot);
  await ada.dropSpot();
  expect((await me(ada)).balance).toBe(30);
  expect(await countOnWorldMap(ada)).toBe(IMPORTED + 3);
});

test.each(["embedded", "PostgreSQL"] as const)(
  "a backup of %s taken during writes holds each spot with its grant",
  async (engine) => {
    const source = await livedIn(engine);
    let isSaved = false;
    const saving = backupOf(source.settings).finally(() => (isSaved = true));
    for (let round = 0; !isSaved; round++) {
      const writer = await rig.signIn(source.server.url, `writer_${round}`);
      for (let count = 0; count < 10; count++) await writer.dropSpot();
    }

    const target = await rig.installation("PostgreSQL");
    await succeed(["restore", await saving], target);
    const { spots, currency_events: events } = (await contentsOf(target)).tables;
    expect(events.filter((row) => row.includes(",pin,"))).toHaveLength(spots.length - IMPORTED);
    // One spot is a group's.
    expect(await countOnWorldMap(apiClient((await rig.serve(target)).url))).toBe(spots.length - 1);
  },
);

test("the embedded database backs itself up, and an interrupted backup leaves nothing behind", async () => {
  const { settings, server, ada, spot } = await livedIn("embedded");
  const folder = newFolder();
  async function interruptBy(signal) {
    const child = spawnPlumward(["backup", path.join(folder, signal)], settings);
    await vi.waitUntil(() => fs.readdirSync(folder).length > 0, { ...PATIENTLY, interval: 2 });
    child.kill(signal);
    await once(child, "exit");
  }
  await interruptBy("SIGINT");
  expect(fs.readdirSync(folder)).toEqual([]);
  await interruptBy("SIGKILL");
  await succeed(["backup", path.join(folder, "whole")], settings);
  expect(fs.readdirSync(folder)).toEqual(["whole"]);
  expect((await runPlumward(["restore", path.join(folder, "whole")], settings)).stderr).toContain(
    "Stop it first",
  );

  await server.stop();
  const byDefault = await rig.serve(settings);
  await byDefault.logs("The daily backup is made");
  await byDefault.stop();
  const inDataDir = (...names) => path.join(settings.DATA_DIR, ...names);
  const [daily] = fs.readdirSync(inDataDir("backups"));
  fs.renameSync(inDataDir("database"), inDataDir("database.old"));
  await succeed(["restore", inDataDir("backups", daily)], settings);
  expect(await readSpot(apiClient((await rig.serve(settings)).url, ada.token), spot)).toEqual(spot);
});

describe("given a backup", () => {
  let used: DatabaseAddress;
  let backup: string;
  beforeAll(async () => {
    const source = await livedIn("PostgreSQL");
    await source.server.stop();
    used = source.settings;
    backup = await backupOf(used);
  });

  async function expectRefusal(args: string[], settings: DatabaseAddress, cause: string) {
    const state = () =>
      settings.DATABASE_URL ? contentsOf(settings) : fs.readdirSync(settings.DATA_DIR);
    const before = await state();
    const { exitCode, stderr } = await runPlumward(args, settings);
    expect(stderr).toMatch(new RegExp(`^plumward: .*${cause}.*\n$`));
    expect(exitCode).toBe(1);
    expect(await state()).toEqual(before);
  }

  test("backup refuses a missing database and an existing file", async () => {
    const [file, saved] = [newFile(), fs.readFileSync(backup)];
    await expectRefusal(
      ["backup", file],
      await rig.installation("embedded"),
      "no Plumward database",
    );
    await expectRefusal(
      ["backup", file],
      await rig.installation("PostgreSQL"),
      "no Plumward database",
    );
    await expectRefusal(["backup", backup], used, "already exists");
    expect(fs.existsSync(file)).toBe(false);
    expect(fs.readFileSync(backup).equals(saved)).toBe(true);
  });

  test("restore refuses a database in use, and takes one that serve has only opened", async () => {
    await expectRefusal(["restore", backup], used, "not empty");
    const opened = await rig.installation("PostgreSQL");
    await (await rig.serve(opened)).stop();
    await succeed(["restore", backup], opened);
  });

  test("restore refuses a cut, altered or foreign file", async () => {
    const whole = fs.readFileSync(backup);
    const faulty = [
      [whole.subarray(0, whole.length / 2), "cut short"],
      [whole.subarray(0, -1), "cut short"],
      [whole.map((byte, index) => (index === whole.length - 500 ? byte ^ 1 : byte)), "damaged"],
      ["genus,lat,lng\n", "not a Plumward backup"],
      [gzipSync('{"format":"other"}\n'), "not a Plumward backup"],
      ["", "not a Plumward backup"],
    ] as const;
    for (const [content, cause] of faulty) {
      const file = newFile();
      fs.writeFileSync(file, content);
      await expectRefusal(["restore", file], await rig.installation("embedded"), cause);
    }
  });

  test("a later release restores and upgrades it, and this one refuses that release's", async () => {
    const later = await rig.installation("PostgreSQL");
    const laterFolder = laterMigrationsFolder();
    const asLater = vi.spyOn(MIGRATIONS, "migrationsFolder", "get").mockReturnValue(laterFolder);
    await restore(later, backup).finally(() => asLater.mockRestore());
    expect((await contentsOf(later)).tables.spot_sources).toEqual(['(1,"MADE UP")']);
    await expectRefusal(
      ["restore", await backupOf(later)],
      await rig.installation("PostgreSQL"),
      "newer release",
    );
  });
});
