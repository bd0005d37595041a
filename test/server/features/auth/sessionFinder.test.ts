import { eq } from "drizzle-orm";
import { expect, test, vi } from "vitest";
import { sessions } from "@/server/src/db/tables/sessions";
import { users } from "@/server/src/db/tables/users";
import { sessionFinder, STANDING_COLUMNS } from "@/server/src/features/auth/sessionFinder";
import { digest } from "@/server/src/policy/digest";
import { serverPerTest } from "@/test/support/serverPerTest";

const server = serverPerTest();
const SOME_DAY = new Date("2031-05-01T00:00:00Z");
const CHANGES = {
  email: "moved@plumward.test",
  handle: "renamed",
  premiumUntil: SOME_DAY,
  suspendedAt: SOME_DAY,
};

async function foundOnce() {
  const { token } = await server.forager();
  const findSession = sessionFinder(server.context);
  const find = () => findSession(digest(token));
  return { find, isUser: eq(users.id, (await find()).id) };
}

test("any change to a user's standing or session is found at once", async () => {
  expect(["id", ...Object.keys(CHANGES)]).toEqual(Object.keys(STANDING_COLUMNS));
  const { find, isUser } = await foundOnce();
  for (const [column, value] of Object.entries(CHANGES)) {
    await server.db.transaction((tx) =>
      tx
        .update(users)
        .set({ [column]: value })
        .where(isUser),
    );
    expect(await find()).toMatchObject({ [column]: value });
  }
  await server.db.update(sessions).set({ lastUsedAt: SOME_DAY });
  expect(await find()).toMatchObject({ lastUsedAt: SOME_DAY });
});

test.each([
  ["itself", sessions],
  ["its user", users],
])("a session ends with the deletion of %s", async (_what, table) => {
  const { find } = await foundOnce();
  await server.db.delete(table);
  expect(await find()).toBeUndefined();
});

test("after other writes, only a database that other processes share is asked again", async () => {
  const { find, isUser } = await foundOnce();
  await server.db.update(users).set({ balance: 5 }).where(isUser);
  const query = vi.spyOn(server.db.$client, "query");
  expect(await find()).toBeDefined();
  expect(query).toHaveBeenCalledTimes(process.env.TEST_POSTGRES_URL ? 1 : 0);
  query.mockRestore();
});
