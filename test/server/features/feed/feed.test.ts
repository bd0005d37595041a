import { describe, expect, test } from "vitest";
import { commentsApi } from "@/core/api/comments";
import { feedApi } from "@/core/api/feed";
import { comments } from "@/server/src/db/tables/reactions";
import { spots } from "@/server/src/db/tables/spots";
import { block, follow, foragers, idsOf, leave, readAll } from "@/test/support/communityActs";
import { serverPerTest } from "@/test/support/serverPerTest";
import {
  at,
  comment,
  deleteSpot,
  editSpot,
  hideByReports,
  shareAmong,
} from "@/test/support/spotActs";

const feedOf = async (reader, limit = 2) =>
  idsOf(await readAll(reader, feedApi.listFeed, { limit }));

describe("the feed", () => {
  const server = serverPerTest();

  /** Five followed foragers take uneven turns at spots and comments. Gives the ids, newest first. */
  async function busyFeed(reader) {
    const authors = await foragers(server, 5);
    await Promise.all(authors.map((author) => follow(reader, author)));
    const topic = await reader.dropSpot();
    const ids = [];
    for (const [turn, index] of [0, 0, 0, 1, 2, 3, 4, 4, 2, 0, 3, 3, 3, 1].entries()) {
      const author = authors[index];
      ids.unshift((await (turn % 3 ? author.dropSpot() : comment(author, topic, "Ripe"))).id);
    }
    return { authors, ids };
  }

  test("holds the spots and comments of followed foragers only", async () => {
    const [reader, followed, stranger] = await foragers(server, 3);
    await follow(reader, followed);
    const [theirs, strangers] = [await followed.dropSpot(), await stranger.dropSpot()];
    await comment(stranger, theirs, "Sour");
    await comment(followed, strangers, "Sweet");
    expect((await reader.call(feedApi.listFeed)).items).toMatchObject([
      { kind: "comment", text: "Sweet", author: { id: followed.id }, spot: { id: strangers.id } },
      {
        kind: "spot",
        text: null,
        author: { id: followed.id },
        spot: { id: theirs.id },
        createdAt: theirs.createdAt,
      },
    ]);
  });

  test("is newest first at any page size, and whole when all items share one time", async () => {
    const reader = await server.forager();
    const { ids } = await busyFeed(reader);
    for (const limit of [1, 3, 30]) expect(await feedOf(reader, limit)).toEqual(ids);

    const createdAt = server.context.now();
    for (const table of [spots, comments]) await server.db.update(table).set({ createdAt });
    expect(await feedOf(reader)).toEqual(ids.toSorted().reverse());
  });

  test("neither repeats nor skips an item when new ones arrive between pages", async () => {
    const reader = await server.forager();
    const { authors, ids } = await busyFeed(reader);
    const first = await reader.call(feedApi.listFeed, { query: { limit: 5 } });
    await Promise.all(authors.map((author) => author.dropSpot()));
    const rest = await reader.call(feedApi.listFeed, { query: { cursor: first.nextCursor } });
    expect(idsOf([...first.items, ...rest.items])).toEqual(ids);
  });

  test("shows an item only while the reader can see its spot", async () => {
    const [reader, author] = await foragers(server, 2);
    await follow(reader, author);
    const inGroup = await shareAmong(author, reader);
    const [kept, narrowed, hidden, deleted] = [
      await author.dropSpot(),
      await author.dropSpot(),
      await author.dropSpot(),
      await author.dropSpot(),
    ];
    const shared = await author.dropSpot(inGroup);
    const secret = await author.dropSpot({ visibility: "private" });
    const regretted = await comment(author, kept, "Oops");
    for (const spot of [narrowed, hidden, deleted, shared, secret])
      await comment(author, spot, "Ripe");
    expect(await feedOf(reader)).toHaveLength(10);

    await editSpot(author, narrowed, { visibility: "private" });
    await hideByReports(server, hidden);
    await deleteSpot(author, deleted);
    await leave(reader, { id: inGroup.groupId });
    await author.call(commentsApi.deleteComment, at(regretted));
    expect(await feedOf(reader)).toEqual([kept.id]);

    // Their comments keep the audience that they were written for.
    for (const spot of [shared, secret]) await editSpot(author, spot, { visibility: "public" });
    expect(await feedOf(reader)).toEqual(idsOf([secret, shared, kept]));
    await block(author, reader);
    expect(await feedOf(reader)).toEqual([]);
  });
});
