import { expect, test } from "vitest";
import { commentsApi } from "@/core/api/comments";
import { inboxApi } from "@/core/api/inbox";
import { likesApi } from "@/core/api/likes";
import { zonesApi } from "@/core/api/zones";
import { DAY_MS } from "@/core/time";
import { block, follow, foragers, readAll } from "@/test/support/communityActs";
import { LINZ } from "@/test/support/factories";
import { serverPerTest } from "@/test/support/serverPerTest";
import { at, comment, editSpot, rate, report } from "@/test/support/spotActs";
import { inboxOf, propose, visit } from "@/test/support/visitActs";

const server = serverPerTest();

const kindsIn = async (forager) => (await inboxOf(forager)).map(({ kind }) => kind);
const unreadOf = async (forager) => (await forager.call(inboxApi.countUnread)).unreadCount;

async function doEverything(fan, author, spot) {
  await comment(fan, spot, "Sweet ones");
  await fan.call(likesApi.likeSpot, at(spot));
  await rate(fan, spot, 2);
  await visit(fan, spot, "ripe");
  await propose(fan, spot, { access: "ask" });
  await follow(fan, author);
  await report(fan, "spot", spot);
}

test("an author hears of all that others do, by name only where that is known anyway", async () => {
  const [author, fan] = await foragers(server, 2);
  const spot = await author.dropSpot();
  await doEverything(fan, author, spot);
  await comment(author, spot, "Thank you");
  await visit(author, spot, "over");

  const items = await readAll(author, inboxApi.listInbox);
  expect(items.map(({ kind, forager, text }) => [kind, forager?.id, text])).toEqual([
    ["follow", fan.id, null],
    ["correction", fan.id, "I was there today"],
    ["visit", undefined, null],
    ["rating", undefined, null],
    ["like", fan.id, null],
    ["comment", fan.id, "Sweet ones"],
  ]);
  expect(await inboxOf(fan)).toMatchObject([
    { kind: "reply", text: "Thank you", spot: { id: spot.id } },
  ]);

  await block(author, fan);
  expect([await kindsIn(author), await unreadOf(author)]).toEqual([["visit", "rating"], 2]);
});

test("what is undone leaves the inbox, and doing it again is no news", async () => {
  const [author, fan] = await foragers(server, 2);
  const spot = await author.dropSpot();
  await fan.call(commentsApi.deleteComment, at(await comment(fan, spot, "Oops")));
  await fan.call(likesApi.likeSpot, at(spot));
  await rate(fan, spot, 2);
  await author.call(inboxApi.markRead, { body: {} });
  await fan.call(likesApi.unlikeSpot, at(spot));
  expect(await kindsIn(author)).toEqual(["rating"]);
  await fan.call(likesApi.likeSpot, at(spot));
  await rate(fan, spot, 5);
  expect([await kindsIn(author), await unreadOf(author)]).toEqual([["rating", "like"], 0]);
});

test("marking read stops at the item that was seen, and old items go", async () => {
  const [author, fan] = await foragers(server, 2);
  const spot = await author.dropSpot();
  for (const text of ["One", "Two", "Three"]) await comment(fan, spot, text);
  const body = { throughId: (await inboxOf(author))[1].id };
  await fan.call(inboxApi.markRead, { body });
  expect(await unreadOf(author)).toBe(3);
  expect(await author.call(inboxApi.markRead, { body })).toEqual({ unreadCount: 1 });
  expect((await inboxOf(author)).map(({ isRead }) => isRead)).toEqual([false, true, true]);

  for (const [days, kept] of [
    [89, 3],
    [2, 0],
  ]) {
    server.clock.advance(days * DAY_MS);
    await server.runJobs();
    expect(await inboxOf(author)).toHaveLength(kept);
  }
});

test("a zone alert stays in the inbox for as long as one of its spots is in sight", async () => {
  const [watcher, author] = await foragers(server, 2);
  await watcher.call(zonesApi.createZone, { body: { name: "Home", ...LINZ, radiusM: 1000 } });
  const spot = await author.dropSpot(LINZ);
  await server.runJobs();
  const [{ alert }] = await inboxOf(watcher);
  expect(alert).toMatchObject({
    zoneName: "Home",
    spotIds: [spot.id],
    wasShown: false,
    isRead: false,
  });

  await watcher.call(zonesApi.markPushesShown, { body: { ids: [alert.id] } });
  await watcher.call(inboxApi.markRead, { body: {} });
  expect((await watcher.call(zonesApi.listPushes)).items).toMatchObject([
    { wasShown: true, isRead: true },
  ]);
  await editSpot(author, spot, { visibility: "private" });
  expect(await inboxOf(watcher)).toEqual([]);
});
