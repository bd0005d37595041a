import { describe, expect, test } from "vitest";
import { likesApi } from "@/core/api/likes";
import { serverPerTest } from "@/test/support/serverPerTest";
import { at, readSpot } from "@/test/support/spotActs";

describe("liking a spot", () => {
  const server = serverPerTest();

  test("repeating a like or its undoing changes nothing, and authors may like their own", async () => {
    const [author, fan] = [await server.forager(), await server.forager()];
    const spot = await author.dropSpot();
    await Promise.all([author, fan, fan].map((each) => each.call(likesApi.likeSpot, at(spot))));
    expect(await readSpot(fan, spot)).toMatchObject({ likeCount: 2, likedByMe: true });
    await Promise.all([fan, fan].map((each) => each.call(likesApi.unlikeSpot, at(spot))));
    expect(await readSpot(fan, spot)).toMatchObject({ likeCount: 1, likedByMe: false });
  });
});
