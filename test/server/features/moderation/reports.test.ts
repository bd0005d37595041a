import { eq } from "drizzle-orm";
import { beforeEach, describe, expect, test } from "vitest";
import { groupsApi } from "@/core/api/groups";
import { ownDataApi } from "@/core/api/ownData";
import { reportsApi } from "@/core/api/reports";
import { DAY_MS } from "@/core/time";
import { users } from "@/server/src/db/tables/users";
import { serverPerTest } from "@/test/support/serverPerTest";
import {
  comment,
  editSpot,
  hideByReports,
  readSpot,
  report,
  shareAmong,
} from "@/test/support/spotActs";

describe("reporting", () => {
  const server = serverPerTest();
  let author, spot;
  beforeEach(async () => {
    author = await server.forager();
    spot = await author.dropSpot();
  });
  const status = async () => (await readSpot(author, spot)).status;

  test("the third forager's report hides a spot, however often the others repeat theirs", async () => {
    const [first, second, third] = [
      await server.forager(),
      await server.forager(),
      await server.forager(),
    ];
    for (const reporter of [first, first, second, second]) await report(reporter, "spot", spot);
    expect(await status()).toBe("active");
    await report(third, "spot", spot);
    expect(await status()).toBe("hidden");
    await expect(readSpot(third, spot)).rejects.toMatchObject({ status: 404 });
  });

  test("the author learns only that it is hidden, and no edit unhides it", async () => {
    const before = await readSpot(author, spot);
    await hideByReports(server, spot);
    expect(await readSpot(author, spot)).toEqual({ ...before, status: "hidden" });
    await editSpot(author, spot, { visibility: "private" });
    await editSpot(author, spot, { visibility: "public", status: "active" });
    expect(await status()).toBe("hidden");
  });

  test("a deleted account's report stops counting", async () => {
    const leaver = await server.forager();
    await report(leaver, "spot", spot);
    await server.db.delete(users).where(eq(users.id, leaver.id));
    await report(await server.forager(), "spot", spot);
    await report(await server.forager(), "spot", spot);
    expect(await status()).toBe("active");
    await report(await server.forager(), "spot", spot);
    expect(await status()).toBe("hidden");
  });

  async function foragerAt(email) {
    const forager = await server.forager();
    await server.db.update(users).set({ email }).where(eq(users.id, forager.id));
    return forager;
  }

  test("the addresses of one mailbox are one reporter", async () => {
    for (const email of [
      "a@x.test",
      "a+1@x.test",
      "a+2@x.test",
      "b.c@gmail.com",
      "bc+1@googlemail.com",
    ])
      await report(await foragerAt(email), "spot", spot);
    expect(await status()).toBe("active");
    await report(await foragerAt("a@y.test"), "spot", spot);
    expect(await status()).toBe("hidden");
  });

  test("a mailbox reports 20 spots a day, however often its account is remade", async () => {
    server.clock.set(new Date(new Date().setUTCHours(12)));
    const reporter = await foragerAt("a@x.test");
    for (let count = 0; count < 20; count++)
      await report(reporter, "spot", await author.dropSpot());
    await reporter.call(ownDataApi.deleteMe);
    await server.runJobs();
    const remade = await foragerAt("a+again@x.test");
    await expect(report(remade, "spot", spot)).rejects.toMatchObject({ status: 429 });
    await report(remade, "user", author);
    server.clock.advance(DAY_MS);
    await report(remade, "spot", spot);
  });

  test("a group's owner reads the reasons given in the group, and cannot stop the third from hiding", async () => {
    const members = [await server.forager(), await server.forager(), await server.forager()];
    await report(members[0], "spot", spot, "For admins only");
    const inGroup = await shareAmong(author, ...members);
    await editSpot(author, spot, inGroup);
    await report(members[1], "spot", spot, "Felled");

    const params = { id: inGroup.groupId, spotId: spot.id };
    const listFor = async (reader) =>
      (await reader.call(reportsApi.listGroupReports, { params })).items;
    const countFor = async (reader) =>
      (await reader.call(groupsApi.getGroup, { params })).reportedSpotCount;
    expect(await listFor(author)).toEqual([
      { spot: await readSpot(author, spot), reasons: ["Felled"] },
    ]);
    expect([await countFor(author), await countFor(members[2])]).toEqual([1, 0]);
    await expect(listFor(members[2])).rejects.toMatchObject({ status: 403 });
    await expect(listFor(await server.admin())).rejects.toMatchObject({ status: 404 });

    await author.call(reportsApi.settleGroupReports, { params });
    expect([await listFor(author), await countFor(author)]).toEqual([[], 0]);
    await report(members[1], "spot", spot, "Felled");
    expect([await countFor(author), await status()]).toEqual([1, "active"]);
    await report(members[2], "spot", spot);
    expect([await listFor(author), await status()]).toEqual([[], "hidden"]);
  });

  test("a report needs a reason of 1 to 300 characters", async () => {
    const reporter = await server.forager();
    for (const reason of [" ", "x".repeat(301), null]) {
      await expect(report(reporter, "spot", spot, reason)).rejects.toMatchObject({
        fields: { reason: expect.any(String) },
      });
    }
  });

  test("nobody can report themselves or what they wrote", async () => {
    const own = { spot, comment: await comment(author, spot, "Mine"), user: author };
    for (const [kind, target] of Object.entries(own)) {
      await expect(report(author, kind, target)).rejects.toMatchObject({ status: 403 });
    }
  });
});
