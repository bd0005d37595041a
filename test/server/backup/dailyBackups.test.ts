import fs from "node:fs";
import path from "node:path";
import { expect, test, vi } from "vitest";
import { readHeading } from "@/server/src/backup/backupFile";
import { dailyBackupJob } from "@/server/src/backup/dailyBackups";
import { readSettings } from "@/server/src/settings";
import { scratchFolders } from "@/test/support/scratch";
import { serverPerTest } from "@/test/support/serverPerTest";

const server = serverPerTest();
const newFolder = scratchFolders();
const daily = (day) => `plumward-daily-2027-05-${day}.backup`;

function installation(files: string[], environment = {}) {
  const settings = readSettings({ DATA_DIR: newFolder(), ...environment });
  const folder = path.join(settings.DATA_DIR, "backups");
  fs.mkdirSync(folder);
  for (const name of files) fs.writeFileSync(path.join(folder, name), "");
  const log = { info: vi.fn(), error: vi.fn() };
  const job = dailyBackupJob(server.database, { ...server.context, settings, log });
  async function filesAfter(day, stopping?) {
    server.clock.set(`2027-05-${day}T12:00Z`);
    await job.run(stopping);
    return fs.readdirSync(folder).sort();
  }
  return { folder, log, filesAfter };
}

test("each day gets one backup, three are kept, and other files are left alone", async () => {
  const others = ["2027-05-01.backup", "notes.partial", `${daily("01")}.kept`];
  const fromWrongClock = "plumward-daily-2099-01-01.backup";
  const { folder, log, filesAfter } = installation([
    ...others,
    fromWrongClock,
    `${daily("09")}.plumward.partial`,
  ]);
  await (await server.forager()).dropSpot();
  for (const day of [10, 10, 11, 12]) await filesAfter(day);

  expect(await filesAfter(20)).toEqual([...others, daily(11), daily(12), daily(20)]);
  expect(log.info).toHaveBeenCalledTimes(4);
  const { tables } = await readHeading(path.join(folder, daily(20)));
  expect(tables.find(({ name }) => name === "spots").rowCount).toBe(1);
});

test("neither an empty database nor an interrupted backup costs an earlier one", async () => {
  const { folder, filesAfter } = installation([daily(10)], { BACKUPS_KEPT: "1" });
  expect(await filesAfter(11)).toEqual([daily(10)]);
  await server.forager();
  await expect(filesAfter(11, AbortSignal.abort())).rejects.toThrow("aborted");
  expect(fs.readdirSync(folder)).toEqual([daily(10)]);
  expect(await filesAfter(11)).toEqual([daily(11)]);
});

test("BACKUPS_KEPT=0 makes none", async () => {
  await server.forager();
  expect(await installation([], { BACKUPS_KEPT: "0" }).filesAfter(10)).toEqual([]);
});
