import { sql } from "drizzle-orm";
import { expect, test, vi } from "vitest";
import { queryRows } from "@/server/src/db/database";
import { recallStopSpots } from "@/server/src/features/routes/stopSpots";
import { newSpot } from "@/test/support/factories";
import { serverPerTest } from "@/test/support/serverPerTest";

const server = serverPerTest();
const recalledIds = async (viewerId, ids) => [
  ...(await recallStopSpots(server.context, viewerId, ids)).keys(),
];

test("a stop is found as soon as it is made, and only for those who see it", async () => {
  const [author, stranger] = [await server.forager(), await server.forager()];
  const { id } = newSpot();
  expect(await recalledIds(author.id, [id])).toEqual([]);
  await author.dropSpot({ id, visibility: "private" });
  expect(await recalledIds(author.id, [id])).toEqual([id]);
  expect(await recalledIds(stranger.id, [id])).toEqual([]);
  expect(await recalledIds(null, [id])).toEqual([]);
});

test("the embedded database is asked once for any order, and hears of writes to each table read", async () => {
  const author = await server.forager();
  const ids = [(await author.dropSpot()).id, (await author.dropSpot()).id];
  const query = vi.spyOn(server.db.$client, "query");
  for (const order of [ids, ids.toReversed()])
    expect(await recalledIds(author.id, order)).toHaveLength(2);
  expect(query).toHaveBeenCalledTimes(process.env.TEST_POSTGRES_URL ? 2 : 1);
  const tablesRead = query.mock.calls[0][0].text.match(/(?<=(from|join) ")\w+/g);
  query.mockRestore();

  const watched = await queryRows(
    server.db,
    sql`select tgrelid::regclass::text as name from pg_trigger where tgfoid = 'note_spots_change'::regproc`,
  );
  expect(new Set(watched.map(({ name }) => name))).toEqual(new Set(tablesRead));
});
