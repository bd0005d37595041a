import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { sql } from "drizzle-orm";
import { describe, expect, test, vi } from "vitest";
import { healthApi } from "@/core/api/health";
import { runPlumward } from "@/dev/serverProcess";
import { withDatabaseAt } from "@/server/src/db/openDatabase";
import { plainPicture } from "../support/pictures";
import { PATIENTLY, realServers } from "../support/realServer";
import { scratchFolders } from "../support/scratch";
import { CAN_MOUNT, smallDisk } from "../support/smallDisk";
import { addPhoto, readSpot } from "../support/spotActs";
import { countOnWorldMap } from "../support/worldCount";

const rig = realServers();
const newFolder = scratchFolders();
const DISK_FULL = { status: 503, message: expect.stringContaining("disk is full") };
const picture = await plainPicture().jpeg().toBuffer();

async function expectOnlyReads(server, forager, spot) {
  await expect(addPhoto(forager, spot, picture)).rejects.toMatchObject(DISK_FULL);
  await expect(forager.call(healthApi.getHealth)).rejects.toMatchObject(DISK_FULL);
  expect(await readSpot(forager, spot)).toMatchObject({ id: spot.id });
  expect(await countOnWorldMap(forager)).toBe(1);
  await server.logs("disk is full");
}

async function expectRecovery(server, forager, spot) {
  await vi.waitFor(() => forager.call(healthApi.getHealth), PATIENTLY);
  await addPhoto(forager, spot, picture);
  expect(await countOnWorldMap(forager)).toBe(1);
  expect(await server.stop()).toBe(0);
}

async function serveOneSpot(settings) {
  const server = await rig.serve(settings);
  const forager = await rig.signIn(server.url, "bramble");
  return [server, forager, await forager.dropSpot()] as const;
}

describe.runIf(CAN_MOUNT)("a full disk", () => {
  test("under the embedded database refuses writes and backups, and all recovers unaided", async () => {
    const disk = smallDisk(300);
    const settings = { ...(await rig.installation("embedded")), DATA_DIR: disk.folder };
    const served = await serveOneSpot({ ...settings, BACKUPS_KEPT: "0" });
    const [server] = served;
    const force = (statement) =>
      withDatabaseAt(settings, {}, ({ db }) =>
        db.transaction((tx) => tx.execute(statement), { accessMode: "read write" }),
      );
    // The next use of this sign-in is due to be noted, which is a write.
    await force(sql`update sessions set last_used_at = now() - interval '1 day'`);

    disk.leaveFree(11e6);
    await expectOnlyReads(...served);
    const grant = ["premium", "grant", "sloe@plumward.test", "--until", "2099-01-01"];
    expect((await runPlumward(grant, settings)).stderr).toMatch(/^plumward: .*disk is full.*\n$/);
    const backUpInto = (folder) => runPlumward(["backup", path.join(folder, "file")], settings);
    expect((await backUpInto(disk.folder)).stderr).toContain("no room");
    expect(await backUpInto(newFolder())).toMatchObject({ exitCode: 0 });

    disk.leaveFree(0);
    await expectOnlyReads(...served);
    // A write that was under way as something else filled the disk takes the log past its end.
    const overflow = sql`select pg_logical_emit_message(true, '', repeat('x', 1000000))
      from generate_series(1, 100)`;
    await expect(force(overflow)).rejects.toThrow();
    await server.logs("No space left");
    disk.clear();
    await expectRecovery(...served);

    disk.leaveFree(100e6);
    await (await rig.serve(settings)).logs("no room for a backup");
    expect(fs.readdirSync(path.join(disk.folder, "backups"))).toEqual([]);
  });

  test("under PostgreSQL refuses writes, and all recovers unaided", async () => {
    const disk = smallDisk(20);
    const settings = await rig.installation("PostgreSQL");
    const served = await serveOneSpot(settings);
    const location = path.join(disk.folder, "photos");
    execFileSync("install", ["--directory", "--owner=postgres", location]);
    await withDatabaseAt(settings, {}, async ({ db }) => {
      await db.execute(sql.raw(`create tablespace small location '${location}'`));
      await db.execute(sql`alter table photos set tablespace small`);
    });

    disk.leaveFree(0);
    await expectOnlyReads(...served);
    disk.clear();
    await expectRecovery(...served);
  });
});
