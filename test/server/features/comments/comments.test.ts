import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, test } from "vitest";
import { commentsApi } from "@/core/api/comments";
import { SECOND_MS } from "@/core/time";
import { serverPerTest } from "@/test/support/serverPerTest";
import { at, comment, editSpot, readSpot, shareAmong } from "@/test/support/spotActs";

describe("comments", () => {
  const server = serverPerTest();
  let author, visitor, spot;
  beforeEach(async () => {
    [author, visitor] = [await server.forager(), await server.forager()];
    spot = await author.dropSpot();
  });

  const list = (reader, query = {}) =>
    reader.call(commentsApi.listComments, { ...at(spot), query });
  const remove = (forager, written) => forager.call(commentsApi.deleteComment, at(written));
  async function textsFor(reader) {
    const { items, total } = await list(reader);
    expect(total).toBe(items.length);
    return items.map(({ text }) => text).sort();
  }

  test("they page newest first, with none repeated when another arrives", async () => {
    for (const text of ["one", "two", "three"]) {
      await comment(visitor, spot, text);
      server.clock.advance(SECOND_MS);
    }
    const first = await list(server.guest, { limit: 2 });
    await comment(visitor, spot, "four");
    const second = await list(server.guest, { limit: 2, cursor: first.nextCursor });
    expect([...first.items, ...second.items].map(({ text }) => text)).toEqual([
      "three",
      "two",
      "one",
    ]);
    expect(second).toMatchObject({ total: 4, nextCursor: null });
  });

  test("a comment has 1 to 300 characters", async () => {
    await comment(visitor, spot, "🍐".repeat(300));
    for (const text of ["   ", "🍐".repeat(301), "a\0"]) {
      await expect(comment(visitor, spot, text)).rejects.toMatchObject({
        fields: { text: expect.any(String) },
      });
    }
    expect(await textsFor(author)).toHaveLength(1);
  });

  test("its writer and the spot's author can delete it, and nobody else", async () => {
    const [first, second] = [
      await comment(visitor, spot, "first"),
      await comment(visitor, spot, "second"),
    ];
    await expect(remove(await server.forager(), first)).rejects.toMatchObject({ status: 403 });
    await remove(visitor, first);
    await remove(author, second);
    expect(await textsFor(author)).toEqual([]);
  });

  test("a retry adds nothing, revives nothing and never returns another's comment", async () => {
    const id = randomUUID();
    await Promise.all([comment(visitor, spot, "once", id), comment(visitor, spot, "once", id)]);
    await expect(comment(author, spot, "mine", id)).rejects.toMatchObject({ status: 409 });
    expect(await textsFor(author)).toEqual(["once"]);
    await remove(author, { id });
    await expect(comment(visitor, spot, "once", id)).rejects.toMatchObject({ status: 404 });
    expect(await textsFor(author)).toEqual([]);
  });

  test("making a spot public never widens a comment's audience", async () => {
    await editSpot(author, spot, { visibility: "private" });
    await comment(author, spot, "private");
    await editSpot(author, spot, await shareAmong(author, visitor));
    await comment(visitor, spot, "group");
    await editSpot(author, spot, { visibility: "public" });
    await comment(visitor, spot, "public");
    expect(await textsFor(author)).toEqual(["group", "private", "public"]);
    expect(await textsFor(visitor)).toEqual(["group", "public"]);
    expect(await textsFor(await server.admin())).toEqual(["public"]);
    expect(await textsFor(server.guest)).toEqual(["public"]);
  });

  test("a blocked forager still sees the spot but cannot comment, and is hidden from the blocker alone", async () => {
    const rude = await comment(visitor, spot, "rude");
    await author.request("put", `/blocks/${visitor.id}`);
    await expect(comment(visitor, spot, "again")).rejects.toMatchObject({ status: 403 });
    expect(await readSpot(visitor, spot)).toMatchObject({ id: spot.id });
    expect([await textsFor(author), await textsFor(server.guest)]).toEqual([[], ["rude"]]);
    await remove(author, rude);
    expect(await textsFor(server.guest)).toEqual([]);
  });
});
