import { spawnSync } from "node:child_process";
import { sql } from "drizzle-orm";
import { expect, onTestFinished, test } from "vitest";
import { authApi } from "@/core/api/auth";
import { healthApi } from "@/core/api/health";
import { spotsApi } from "@/core/api/spots";
import { startMailbox } from "@/dev/mailbox";
import { queryRows } from "@/server/src/db/database";
import { openDatabase, withDatabaseAt } from "@/server/src/db/openDatabase";
import { createLog } from "@/server/src/log";
import { apiClient } from "../support/apiClient";
import { realServers } from "../support/realServer";

const rig = realServers();
const TRY_AGAIN = {
  status: 503,
  code: "unavailable",
  message: expect.stringMatching(/try again/i),
};

const POOL_SIZE = 10;

/** Pauses the scratch server, and then its connections to this database. Returns what wakes them. */
function freezePostgres(settings) {
  const frozen: number[] = [];
  const send = (signal) => void spawnSync(`kill -${signal} ${frozen.join(" ")}`, { shell: true });
  onTestFinished(() => send("CONT"));
  return withDatabaseAt(settings, {}, async ({ db }) => {
    for (const processes of [
      sql`select split_part(pg_read_file('postmaster.pid'), chr(10), 1)::int as pid`,
      sql`select pid from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()`,
    ]) {
      frozen.push(...(await queryRows(db, processes)).map(({ pid }) => pid));
      send("STOP");
    }
    return () => send("CONT");
  });
}

test.each(["fast", "immediate"])(
  "across a %s restart of PostgreSQL, callers are told to retry and service resumes",
  async (mode) => {
    const { url } = await rig.serve(await rig.installation("PostgreSQL"));
    const forager = await rig.signIn(url, "bramble");
    const spot = await forager.dropSpot();

    // Enough writes that every pooled connection is in a transaction when the database goes.
    const writes = Array.from({ length: 60 }, () =>
      forager.dropSpot().then(
        () => 200,
        (error) => error.status,
      ),
    );
    await writes[0];
    rig.postgres.stop(mode);
    const statuses = await Promise.all(writes);
    const failures = await Promise.all(
      [forager.dropSpot(), apiClient(url).call(healthApi.getHealth)].map((call) =>
        call.catch((error) => error),
      ),
    );
    rig.postgres.start();

    expect(statuses.filter((status) => status !== 200 && status !== 503)).toEqual([]);
    expect(failures).toMatchObject([TRY_AGAIN, TRY_AGAIN]);
    await expect(forager.call(spotsApi.getSpot, { params: spot })).resolves.toMatchObject({
      id: spot.id,
    });
    await expect(
      Promise.all(Array.from({ length: 20 }, () => forager.dropSpot())),
    ).resolves.toHaveLength(20);
  },
);

test("a frozen PostgreSQL is given up on, and neither uses up the pool nor prevents a stop", async () => {
  const settings = await rig.installation("PostgreSQL");
  const server = await rig.serve(settings);
  const forager = await rig.signIn(server.url, "bramble");
  const { db, close } = await openDatabase(settings, { serverLog: createLog("silent") });
  const transactions = () =>
    Promise.allSettled(
      Array.from({ length: POOL_SIZE }, () => db.transaction((tx) => tx.execute(sql`select 1`))),
    );
  const allAre = (status) => Array(POOL_SIZE).fill({ status });
  await transactions();

  const thaw = await freezePostgres(settings);
  const [stalled, ...failures] = await Promise.all([
    transactions(),
    forager.dropSpot().catch((error) => error),
    apiClient(server.url)
      .call(healthApi.getHealth)
      .catch((error) => error),
  ]);
  thaw();
  expect(failures).toMatchObject([TRY_AGAIN, TRY_AGAIN]);
  expect(stalled).toMatchObject(allAre("rejected"));
  expect(await transactions().finally(close)).toMatchObject(allAre("fulfilled"));
  await forager.dropSpot();

  await freezePostgres(settings);
  expect(await server.stop()).toBe(0);
});

test("while mail is down a code request says to retry, and it works again by itself", async () => {
  const { url } = await rig.serve(await rig.installation("PostgreSQL"));
  await rig.mailbox.close();
  const request = apiClient(url).call(authApi.requestCode, {
    body: { email: "sloe@plumward.test" },
  });
  await expect(request).rejects.toMatchObject(TRY_AGAIN);
  rig.mailbox = await startMailbox(Number(new URL(rig.mailbox.smtpUrl).port));
  await expect(rig.signIn(url, "sloe")).resolves.toHaveProperty("token");
});
