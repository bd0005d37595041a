import { setImmediate } from "node:timers/promises";
import { sql } from "drizzle-orm";
import fc from "fast-check";
import { expect, onTestFinished, test, vi } from "vitest";
import { chunksOf } from "@/server/src/chunks";
import { queryRows } from "@/server/src/db/database";
import { encode, MessageReader, queryMessage } from "@/server/src/db/engine/wire";
import { errorCode } from "@/server/src/db/sqlErrors";
import { spotSources } from "@/server/src/db/tables/spots";
import { serverPerTest } from "@/test/support/serverPerTest";

const server = serverPerTest();
const valueOf = async (expression) =>
  (await queryRows(server.db, sql`select ${expression} as value`))[0].value;

test("messages are found however their bytes are cut up", () => {
  const isReadWhole = (texts, size) => {
    const messages = texts.map(queryMessage);
    const reader = new MessageReader();
    const pieces = [...chunksOf([...encode(messages)], size)];
    expect(pieces.flatMap((piece) => reader.read(Buffer.from(piece)))).toEqual(messages);
  };
  fc.assert(fc.property(fc.array(fc.string()), fc.integer({ min: 1, max: 30 }), isReadWhole), {
    seed: 1,
    numRuns: 30,
  });
});

test("a statement is prepared once, and only so many are kept", async () => {
  const prepared = (condition?) => server.db.$count(sql`pg_prepared_statements`, condition);
  const add = (given, written) => valueOf(sql`${given}::int + ${sql.raw(String(written))}`);
  expect(await Promise.all([1, 2, 3].map((given) => add(given, 7000)))).toEqual([7001, 7002, 7003]);
  expect(await prepared(sql`statement like '%+ 7000%'`)).toBe(1);

  for (let written = 0; written < 600; written++) expect(await add(1, written)).toBe(written + 1);
  expect(await prepared()).toBeLessThan(510);
  expect(await add(4, 7000)).toBe(7004);
});

test("a failure in parsing, binding or running reaches its own caller and no other", async () => {
  const expressions = [
    sql`${1} +* from`,
    sql`6 / ${"two"}::int`,
    sql`6 / ${0}::int`,
    sql`6 / 0`,
    sql`6 / ${2}::int`,
    sql`${4}::int ${sql.raw(" ".repeat(30_000))}`,
  ];
  for (let round = 0; round < 2; round++) {
    const answers = await Promise.all(expressions.map((each) => valueOf(each).catch(errorCode)));
    expect(answers).toEqual(["42601", "22P02", "22012", "22012", 3, 4]);
  }
});

test.each([
  ["is lost", (client) => client.release(true)],
  ["falls silent", () => vi.runOnlyPendingTimers()],
])("others wait for a transaction, which is undone when its connection %s", async (_how, end) => {
  vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] });
  onTestFinished(() => void vi.useRealTimers());
  const client = await server.db.$client.connect();
  await client.query("begin; insert into spot_sources (credit) values ('Unfinished')");
  const counted = Promise.resolve(server.db.$count(spotSources));
  await setImmediate();
  expect((await client.query("select from spot_sources")).rowCount).toBe(1);
  end(client);
  expect(await counted).toBe(0);
});
