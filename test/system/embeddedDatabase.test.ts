import { once } from "node:events";
import fs from "node:fs";
import path from "node:path";
import { sql } from "drizzle-orm";
import { expect, test, vi } from "vitest";
import { healthApi } from "@/core/api/health";
import { routesApi } from "@/core/api/routes";
import { databaseOn } from "@/dev/memoryDatabase";
import { runPlumward, spawnPlumward } from "@/dev/serverProcess";
import { queryRows } from "@/server/src/db/database";
import { createDirectory, openDurably } from "@/server/src/db/engine/durablePglite";
import { maintainEmbedded } from "@/server/src/db/engine/upkeep";
import { apiClient } from "../support/apiClient";
import { realServers } from "../support/realServer";
import { me } from "../support/spotActs";

const rig = realServers();

test("a command joins the server through a private socket, and a second server is refused", async () => {
  const settings = await rig.installation("embedded");
  // Too long for a socket's address.
  settings.DATA_DIR = path.join(settings.DATA_DIR, "deep".repeat(30));
  const first = await rig.serve(settings);
  const second = await runPlumward(["serve"], { ...settings, PORT: "0" });
  expect(second.exitCode).toBe(1);
  expect(second.stderr).toMatch(/^plumward: Another Plumward process .* Stop it first\.\n$/);
  await expect(apiClient(first.url).call(healthApi.getHealth)).resolves.toBeUndefined();

  const sloe = await rig.signIn(first.url, "sloe");
  expect(await me(sloe)).toMatchObject({ isPremium: false });
  const stops = [0, 1, 2, 3, 4, 5].map((lat) => ({ lat, lng: 0 }));
  const planSixStops = () => sloe.call(routesApi.planRoute, { body: { mode: "walk", stops } });
  await expect(planSixStops()).rejects.toMatchObject({ code: "limit_reached" });
  const grant = ["premium", "grant", "sloe@plumward.test", "--until", "2099-01-01"];
  expect(await runPlumward(grant, settings)).toMatchObject({ exitCode: 0 });
  expect(await me(sloe)).toMatchObject({ isPremium: true });
  expect((await planSixStops()).legs).toHaveLength(5);
  expect(fs.statSync(path.join(settings.DATA_DIR, "commands")).mode & 0o777).toBe(0o700);
  expect(await first.stop()).toBe(0);
});

test("a kill while the first start writes its files leaves a folder that starts", async () => {
  const settings = await rig.installation("embedded");
  const child = spawnPlumward(["serve"], { ...settings, PORT: "0" });
  await vi.waitUntil(() => fs.existsSync(path.join(settings.DATA_DIR, "database.new/base")), {
    interval: 2,
    timeout: 120_000,
  });
  child.kill("SIGKILL");
  await once(child, "exit");
  const { url } = await rig.serve(settings);
  await expect(apiClient(url).call(healthApi.getHealth)).resolves.toBeUndefined();
});

test("every commit is synced to the disk, and upkeep stops updates from growing the files", async () => {
  const directory = path.join((await rig.installation("embedded")).DATA_DIR, "database");
  await createDirectory(directory);
  // On this thread, where its calls can be counted.
  const { db, close } = databaseOn(await openDurably(directory, expect.unreachable));
  await db.execute(sql`create table counters as select 0 as count from generate_series(1, 2000)`);
  const fsync = vi.spyOn(fs, "fsyncSync");
  const sizes = [];
  for (let round = 0; round < 4; round++) {
    fsync.mockClear();
    for (let commit = 0; commit < 20; commit++)
      await db.execute(sql`update counters set count = count + 1`);
    expect(fsync.mock.calls.length).toBeGreaterThanOrEqual(20);
    await maintainEmbedded(db);
    sizes.push(
      (await queryRows(db, sql`select pg_relation_size('counters')::int as size`))[0].size,
    );
  }
  fsync.mockRestore();
  await close();
  expect(sizes[3]).toBeLessThan(1.2 * sizes[0]);
});
