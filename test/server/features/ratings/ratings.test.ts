import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, test } from "vitest";
import { serverPerTest } from "@/test/support/serverPerTest";
import { me, rate, readSpot } from "@/test/support/spotActs";

describe("rating a spot", () => {
  const server = serverPerTest();
  let author, rater, spot;
  beforeEach(async () => {
    [author, rater] = [await server.forager(), await server.forager()];
    spot = await author.dropSpot();
  });

  test("ratings sent at once all count, and each earns 3", async () => {
    const raters = await Promise.all([1, 2, 3, 4, 5].map(() => server.forager()));
    const answers = await Promise.all(raters.map((each, index) => rate(each, spot, index + 1)));
    expect(answers.map(({ earned }) => earned)).toEqual([3, 3, 3, 3, 3]);
    expect(await readSpot(server.guest, spot)).toMatchObject({
      ratingSum: 15,
      ratingCount: 5,
      myStars: null,
    });
  });

  test("rating again changes the stars but not the count or the balance", async () => {
    await rate(rater, spot, 2);
    expect(await rate(rater, spot, 5)).toMatchObject({
      ratingSum: 5,
      ratingCount: 1,
      myStars: 5,
      earned: 0,
    });
    expect(await me(rater)).toMatchObject({ balance: 3 });
  });

  test("a retry pays once and never undoes a later rating", async () => {
    const id = randomUUID();
    await Promise.all([rate(rater, spot, 2, id), rate(rater, spot, 2, id)]);
    await rate(rater, spot, 5);
    expect(await rate(rater, spot, 2, id)).toMatchObject({ ratingSum: 5, myStars: 5, earned: 3 });
    expect(await me(rater)).toMatchObject({ balance: 3 });
    expect(await rate(await server.forager(), spot, 1, id)).toMatchObject({
      ratingSum: 6,
      myStars: 1,
    });
  });

  test("one's own spot and stars outside 1 to 5 are refused", async () => {
    await expect(rate(author, spot, 5)).rejects.toMatchObject({
      status: 403,
      message: "You can't rate your own spot.",
    });
    for (const stars of [0, 6, 4.5, "4", null]) {
      await expect(rate(rater, spot, stars)).rejects.toMatchObject({
        fields: { stars: "Give 1 to 5 stars." },
      });
    }
    expect(await readSpot(rater, spot)).toMatchObject({ ratingCount: 0 });
  });
});
