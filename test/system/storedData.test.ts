import { execFileSync } from "node:child_process";
import fs from "node:fs";
import { eq, isNull, or } from "drizzle-orm";
import { describe, expect, onTestFinished, test } from "vitest";
import { startFakeBackend } from "@/dev/fakeBackend";
import { restore } from "@/server/src/backup/restore";
import { openDatabase } from "@/server/src/db/openDatabase";
import { photos } from "@/server/src/db/tables/photos";
import { reports } from "@/server/src/db/tables/reports";
import { users } from "@/server/src/db/tables/users";
import { mailboxHashOf } from "@/server/src/features/moderation/reporters";
import { addMissingSmallCopies } from "@/server/src/features/photos/photoStorage";
import { apiClient } from "../support/apiClient";
import { realServers } from "../support/realServer";
import { answersTo, FIXED_ADDRESS, STORED_DATA, storedFilesOf } from "../support/storedData";

const rig = realServers();

describe.each(fs.readdirSync(STORED_DATA))("what release %s stored", (release) => {
  const files = storedFilesOf(release);
  const { at, token, answers } = JSON.parse(fs.readFileSync(files.answers, "utf8"));

  async function expectWhole(settings) {
    const database = await openDatabase(settings);
    const backend = await startFakeBackend(database, FIXED_ADDRESS);
    onTestFinished(() => backend.close().then(database.close));

    const { db } = database;
    const reported = await db.select().from(reports).innerJoin(users, eq(users.id, reports.userId));
    expect(reported.length).toBeGreaterThan(0);
    for (const row of reported) expect(row.reports.mailboxHash).toBe(mailboxHashOf(row.users));
    await addMissingSmallCopies(backend.context);
    expect(await db.$count(photos)).toBeGreaterThan(0);
    expect(await db.$count(photos, or(isNull(photos.small), isNull(photos.userId)))).toBe(0);

    backend.clock.set(at);
    expect(await answersTo(backend, token, Object.keys(answers))).toMatchObject(answers);
    expect(await apiClient(backend.url, token).dropSpot()).toMatchObject({ earned: 10 });
  }

  test("its embedded database opens whole and takes writes", async () => {
    const settings = await rig.installation("embedded");
    execFileSync("tar", ["-xJf", files.database, "-C", settings.DATA_DIR]);
    await expectWhole(settings);
  });

  test("its backup restores whole into PostgreSQL and takes writes", async () => {
    const settings = await rig.installation("PostgreSQL");
    await restore(settings, files.backup);
    await expectWhole(settings);
  });
});
