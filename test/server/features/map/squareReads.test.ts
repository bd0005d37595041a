import { expect, test } from "vitest";
import { SQUARE_ZOOM, squaresApi } from "@/core/api/squares";
import { offsetBy } from "@/core/geo";
import { tileAt, tileName } from "@/core/tiles";
import { LINZ } from "../../../support/factories";
import { serverPerTest } from "../../../support/serverPerTest";
import { deleteSpot, editSpot, rate, shareAmong } from "../../../support/spotActs";
import { visit } from "../../../support/visitActs";
import { plant } from "./mapSupport";

const server = serverPerTest();

const squareAt = (position) => tileName(tileAt(position, SQUARE_ZOOM));
const idsOf = (spots) => spots.map(({ id }) => id).sort();
const HERE = squareAt(LINZ);
const survey = (caller, tiles, limit?) =>
  caller.call(squaresApi.surveySquares, { query: { tiles, limit } });
const list = (caller, squares, cursor?) =>
  caller.call(squaresApi.listSquareSpots, { query: { squares, cursor } });

test("each reader gets the spots that they can see, and no sign of any other", async () => {
  const [author, member] = [await server.forager(), await server.forager()];
  const open = await author.dropSpot(LINZ);
  const beforeSecrets = await survey(server.guest, ["0-0-0"]);
  const shared = await author.dropSpot({ ...LINZ, ...(await shareAmong(author, member)) });
  const secret = await author.dropSpot({ ...LINZ, visibility: "private" });
  await author.dropSpot({ ...offsetBy(LINZ, 5000, 0), visibility: "private" });

  expect(await survey(server.guest, ["0-0-0"])).toEqual(beforeSecrets);
  for (const [reader, ...seen] of [
    [server.guest, open],
    [member, open, shared],
    [author, open, shared, secret],
  ]) {
    expect((await survey(reader, [HERE])).squares).toMatchObject([
      { name: HERE, count: seen.length },
    ]);
    expect(idsOf((await list(reader, [HERE])).items)).toEqual(idsOf(seen));
  }
});

test("a square's stamp changes with whatever a filter reads, and with nothing next door", async () => {
  const [author, friend] = [await server.forager(), await server.forager()];
  const [spot, other] = [await author.dropSpot(LINZ), await author.dropSpot(LINZ)];
  const stamps = new Set();
  for (const [change, stampCount] of [
    [() => {}, 1],
    [() => author.dropSpot(offsetBy(LINZ, 1000, 0)), 1],
    [() => visit(friend, spot, "ripe"), 2],
    [() => rate(friend, spot, 4), 3],
    [() => editSpot(author, spot, { seasonMonths: [1] }), 4],
    [() => deleteSpot(author, other), 5],
  ] as const) {
    await change();
    stamps.add((await survey(server.guest, [HERE])).squares[0].stamp);
    expect(stamps.size).toBe(stampCount);
  }
});

test("a survey ends before the tile that passes its limit, and a full square comes in pages", async () => {
  const [north, south, empty] = [2000, -2000, 4000].map((northM) => offsetBy(LINZ, northM, 0));
  const ids = await plant(server.db, [...Array(600).fill(LINZ), north, south, south]);
  const tiles = [south, empty, LINZ, north].map(squareAt);
  const surveys = await Promise.all(
    [1, 2, 601, 602, 603].map((limit) => survey(server.guest, tiles, limit)),
  );
  expect(surveys.map(({ tileCount }) => tileCount)).toEqual([0, 2, 2, 3, 4]);
  expect(surveys.map(({ squares }) => squares.length)).toEqual([0, 1, 1, 2, 3]);

  const first = await list(server.guest, tiles);
  const second = await list(server.guest, tiles, first.nextCursor);
  expect([first.items.length, second.nextCursor]).toEqual([500, null]);
  expect(idsOf([...first.items, ...second.items])).toEqual(ids.sort());
});

test("a list that is not of different tiles is refused", async () => {
  const tooMany = Array.from({ length: 401 }, (_, x) => `15-${x}-0`);
  for (const tiles of [
    "16-0-0",
    "1-2-0",
    "1-0",
    "1-0.5-0",
    "a-b-c",
    "1--1-0",
    "1-0-0,1-0-0",
    tooMany,
  ])
    await expect(survey(server.guest, tiles)).rejects.toThrow("different tiles");
  await expect(list(server.guest, "14-0-0")).rejects.toThrow("different tiles");
});
