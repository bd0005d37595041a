import { setTimeout as sleep } from "node:timers/promises";
import { sql } from "drizzle-orm";
import { expect, test } from "vitest";
import { spotsApi } from "@/core/api/spots";
import { Dice } from "@/dev/town/Dice";
import { queryRows } from "@/server/src/db/database";
import { openDatabase } from "@/server/src/db/openDatabase";
import { apiClient } from "../support/apiClient";
import { newSpot } from "../support/factories";
import { realServers } from "../support/realServer";
import { countOnWorldMap } from "../support/worldCount";

const KILLS = 20;
const WRITERS = 4;
const rig = realServers();

test.each(["embedded", "PostgreSQL"])(
  `${KILLS} kills during writes lose and double nothing: %s`,
  async (engine) => {
    const settings = await rig.installation(engine);
    const dice = new Dice(9);
    const acknowledged: string[] = [];
    const unanswered = [];

    async function restart() {
      const server = await rig.serve(settings);
      // As the outbox would, send again whatever the kill left without an answer.
      for (const { token, body } of unanswered.splice(0)) {
        acknowledged.push(
          (await apiClient(server.url, token).call(spotsApi.createSpot, { body })).id,
        );
      }
      return server;
    }

    async function writeUntilKilled({ token, call }) {
      for (;;) {
        const body = newSpot({ lat: dice.between(-60, 60), lng: dice.between(-180, 180) });
        try {
          acknowledged.push((await call(spotsApi.createSpot, { body })).id);
        } catch (error) {
          expect(error.status ?? 200).toBe(200);
          return unanswered.push({ token, body });
        }
      }
    }

    for (let round = 0; round < KILLS; round++) {
      const server = await restart();
      // New accounts each round stay under the day's cap, where a doubled grant would show.
      const writers = await Promise.all(
        Array.from({ length: WRITERS }, (_, index) =>
          rig.signIn(server.url, `writer_${round}_${index}`),
        ),
      );
      const kill = sleep(dice.roll(100, 700)).then(() => server.stop("SIGKILL"));
      await Promise.all([...writers.map(writeUntilKilled), kill]);
    }

    const server = await restart();
    expect(await countOnWorldMap(apiClient(server.url))).toBe(acknowledged.length);
    expect(acknowledged.length).toBeGreaterThan(KILLS * WRITERS);
    await server.stop();

    const { db, close } = await openDatabase(settings);
    const stored = await queryRows(db, sql`select id from spots`);
    const wronglyPaid = await queryRows(
      db,
      sql`select handle from users where
      balance <> (select least(100, 10 * count(*)) from spots where author_id = users.id) or
      balance <> (select coalesce(sum(amount), 0) from currency_events where user_id = users.id)`,
    );
    await close();
    expect(stored.map(({ id }) => id).sort()).toEqual(acknowledged.sort());
    expect(wronglyPaid).toEqual([]);
  },
);
