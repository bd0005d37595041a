import { eq } from "drizzle-orm";
import { beforeEach, describe, expect, test } from "vitest";
import { leaderboardsApi } from "@/core/api/leaderboards";
import { users } from "@/server/src/db/tables/users";
import { buy, earn, follow, foragers, readAll } from "@/test/support/communityActs";
import { serverPerTest } from "@/test/support/serverPerTest";
import { deleteSpot } from "@/test/support/spotActs";

const standings = (reader, query, limit = 2) =>
  readAll(reader, leaderboardsApi.listStandings, { query, limit });
const scores = async (reader, query) =>
  (await standings(reader, query)).map(({ forager, earned }) => [forager.id, earned]);

describe("leaderboards", () => {
  const server = serverPerTest();
  beforeEach(() => server.clock.set("2027-05-31T23:00Z"));

  test("give ties one place, across pages too, and leave out foragers at 0", async () => {
    const all = await foragers(server, 7);
    await Promise.all([30, 30, 20, 20, 20, 10].map((amount, index) => earn(all[index], amount)));
    await deleteSpot(all[6], await all[6].dropSpot());

    for (const period of ["month", "allTime"]) {
      for (const limit of [1, 4, 30]) {
        const rows = await standings(all[6], { period }, limit);
        expect(rows.map(({ place }) => place)).toEqual([1, 1, 3, 3, 3, 6]);
        expect(new Set(rows.map(({ forager }) => forager.id)).size).toBe(6);
      }
      const own = await Promise.all(
        all.map((forager) => forager.call(leaderboardsApi.getOwnStanding, { query: { period } })),
      );
      expect(own.map(({ standing }) => standing && standing.place)).toEqual([
        1,
        1,
        3,
        3,
        3,
        6,
        null,
      ]);
    }
  });

  test("count a reversal against the month of its grant, and a purchase against none", async () => {
    const [steady, idle] = await foragers(server, 2);
    const fromMay = await steady.dropSpot();
    await earn(idle, 30);
    server.clock.set("2027-06-01T00:00Z");
    await earn(steady, 20);
    await deleteSpot(steady, fromMay);
    await buy(steady, "first-sprout");

    expect(await scores(idle, { period: "month" })).toEqual([[steady.id, 20]]);
    expect(await scores(idle, { period: "allTime" })).toEqual([
      [idle.id, 30],
      [steady.id, 20],
    ]);
  });

  test("hold the viewer and those they follow in the followed scope", async () => {
    const [viewer, followed, fan] = await foragers(server, 3);
    await Promise.all([
      earn(viewer, 10),
      earn(followed, 20),
      earn(fan, 30),
      follow(viewer, followed),
      follow(fan, viewer),
    ]);
    for (const period of ["month", "allTime"]) {
      expect(await scores(viewer, { period, scope: "followed" })).toEqual([
        [followed.id, 20],
        [viewer.id, 10],
      ]);
    }
  });

  test("leave out a suspended account", async () => {
    const [viewer, spammer] = await foragers(server, 2);
    await earn(spammer, 10);
    await server.db
      .update(users)
      .set({ suspendedAt: server.context.now() })
      .where(eq(users.id, spammer.id));
    expect(await scores(viewer, {})).toEqual([]);
  });

  test("name the field of a bad period, scope or cursor", async () => {
    const viewer = await server.forager();
    const bad = { period: "week", scope: "town", cursor: `99999999999~${viewer.id}~1~1` };
    for (const [field, value] of Object.entries(bad)) {
      const { status, body } = await viewer.request("get", `/leaderboard?${field}=${value}`);
      expect([status, Object.keys(body.error.fields)]).toEqual([400, [field]]);
    }
  });
});
