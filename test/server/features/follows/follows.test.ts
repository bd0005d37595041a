import { sql } from "drizzle-orm";
import { describe, expect, test } from "vitest";
import { commentsApi } from "@/core/api/comments";
import { followsApi } from "@/core/api/follows";
import { profilesApi } from "@/core/api/profiles";
import { MAX_FOLLOWING } from "@/server/src/features/follows/followWrites";
import { block, follow, foragers, idsOf, outcomesOf, readAll } from "@/test/support/communityActs";
import { serverPerTest } from "@/test/support/serverPerTest";
import { at, comment, readSpot } from "@/test/support/spotActs";

const UNRELATED = { followerCount: 0, followingCount: 0, followedByMe: false };
const profileSeenBy = (reader, forager) => reader.call(profilesApi.getProfile, at(forager));

describe("following and blocking", () => {
  const server = serverPerTest();

  test("repeating a follow or its undoing changes nothing", async () => {
    const [fan, star] = await foragers(server, 2);
    await Promise.all([follow(fan, star), follow(fan, star)]);
    expect(await profileSeenBy(fan, star)).toMatchObject({ followerCount: 1, followedByMe: true });
    const unfollow = () => fan.call(followsApi.unfollow, { params: { userId: star.id } });
    await Promise.all([unfollow(), unfollow()]);
    expect(await profileSeenBy(fan, star)).toMatchObject(UNRELATED);
  });

  test("nobody follows or blocks themselves, or an account that does not exist", async () => {
    const forager = await server.forager();
    const nobody = { id: crypto.randomUUID() };
    expect(
      await outcomesOf([
        follow(forager, forager),
        block(forager, forager),
        follow(forager, nobody),
        block(forager, nobody),
        follow(server.guest, forager),
      ]),
    ).toEqual(["invalid", "invalid", "not_found", "not_found", "not_signed_in"]);
  });

  test("followers and followed are listed latest first", async () => {
    const [star, ...fans] = await foragers(server, 4);
    for (const fan of fans) await follow(fan, star);
    await follow(star, fans[1]);
    expect(idsOf(await readAll(fans[0], followsApi.listFollowers, at(star)))).toEqual(
      idsOf(fans).reverse(),
    );
    expect(idsOf(await readAll(fans[0], followsApi.listFollowing, at(star)))).toEqual([fans[1].id]);
  });

  test("a follow past the ceiling is refused", async () => {
    const [fan, star] = await foragers(server, 2);
    await server.db.execute(sql`
      with crowd as (insert into users (created_at) select now() from generate_series(1, ${MAX_FOLLOWING}::int) returning id)
      insert into follows select ${fan.id}, id, now() from crowd`);
    await expect(follow(fan, star)).rejects.toThrow("You can follow at most 5,000 foragers.");
  });

  test("a block ends follows, hides and refuses comments, and hides no spot, until it is lifted", async () => {
    const [blocker, pest] = await foragers(server, 2);
    const [ownSpot, pestsSpot] = [await blocker.dropSpot(), await pest.dropSpot()];
    await Promise.all([
      follow(blocker, pest),
      follow(pest, blocker),
      comment(pest, ownSpot, "Mine!"),
    ]);
    await Promise.all([block(blocker, pest), block(blocker, pest)]);
    const approaches = () =>
      outcomesOf([
        follow(pest, blocker),
        follow(blocker, pest),
        comment(pest, ownSpot, "Still mine!"),
      ]);
    const commentsSeenBy = (reader) => readAll(reader, commentsApi.listComments, at(ownSpot));

    expect(await profileSeenBy(blocker, pest)).toMatchObject({ ...UNRELATED, blockedByMe: true });
    expect(idsOf(await readAll(blocker, followsApi.listBlocked))).toEqual([pest.id]);
    expect(await readAll(pest, followsApi.listBlocked)).toEqual([]);
    expect(await approaches()).toEqual(Array(3).fill("forbidden"));
    expect(await commentsSeenBy(blocker)).toHaveLength(0);
    expect(await commentsSeenBy(server.guest)).toHaveLength(1);
    expect(await outcomesOf([readSpot(pest, ownSpot), readSpot(blocker, pestsSpot)])).toEqual([
      "ok",
      "ok",
    ]);

    await blocker.call(followsApi.unblock, { params: { userId: pest.id } });
    expect(await approaches()).toEqual(Array(3).fill("ok"));
    expect(await commentsSeenBy(blocker)).toHaveLength(2);
  });

  test("no follow outlives a block made at the same moment", async () => {
    const [blocker, ...pests] = await foragers(server, 9);
    for (const pest of pests) {
      const outcomes = await outcomesOf([
        follow(pest, blocker),
        block(blocker, pest),
        follow(blocker, pest),
      ]);
      expect(outcomes[1]).toBe("ok");
    }
    expect(await profileSeenBy(blocker, blocker)).toMatchObject(UNRELATED);
  });
});
