import { eq } from "drizzle-orm";
import { beforeEach, describe, expect, test } from "vitest";
import { users } from "@/server/src/db/tables/users";
import { serverPerTest } from "@/test/support/serverPerTest";
import { comment, editSpot, hideByReports, readSpot, report } from "@/test/support/spotActs";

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
