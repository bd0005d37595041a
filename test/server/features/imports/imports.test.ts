import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { describe, expect, test } from "vitest";
import { feedApi } from "@/core/api/feed";
import { importsApi } from "@/core/api/imports";
import { ownDataApi } from "@/core/api/ownData";
import { DAY_MS } from "@/core/time";
import { spotAnnouncements } from "@/server/src/db/tables/spots";
import { follow, foragers } from "@/test/support/communityActs";
import { everythingStored } from "@/test/support/everythingStored";
import { importList, ownSpots } from "@/test/support/listFiles";
import { sampleFileOrSkip } from "@/test/support/sampleFiles";
import { serverPerTest } from "@/test/support/serverPerTest";
import { at, editSpot, me, shareAmong } from "@/test/support/spotActs";
import { countOnWorldMap } from "@/test/support/worldCount";

const server = serverPerTest();
const LIST = "name,lat,lng\nFig,47.1,9.5\nFig,47.1,9.5\nThe good one,47.2,9.5\nBench,47.3,9.5";
const pastImports = async (member) => (await member.call(importsApi.listImports)).items;

test("a dry run saves nothing, and each unknown name is answered once", async () => {
  const member = await server.forager();
  const list = `${LIST}\nthe GOOD one,47.4,9.5\nMystery,47.5,9.5`;
  const preview = await importList(member, list, { dryRun: true });
  expect(preview).toMatchObject({
    id: null,
    added: 6,
    unknownNames: ["The good one", "Bench", "Mystery"],
  });
  expect(preview.spots.map((spot) => spot.unknownName)).toEqual([null, null, 0, 1, 0, 2]);
  expect([await ownSpots(member), await pastImports(member)]).toEqual([[], []]);

  const { skipped } = await importList(member, list, { answers: ["0:castanea-sativa", "1:skip"] });
  expect(skipped).toEqual([{ reason: "left_out", count: 1 }]);
  expect((await ownSpots(member)).slice(2)).toMatchObject([
    {
      plantName: "The good one",
      plantId: "castanea-sativa",
      snackType: "nut",
      visibility: "private",
    },
    { plantName: "the GOOD one", plantId: "castanea-sativa" },
    { plantName: "Mystery", plantId: null, snackType: "other", yieldIsKnown: false },
  ]);
});

test("a public import earns nothing and alerts nobody", async () => {
  const [member, follower] = await foragers(server, 2);
  await follow(follower, member);
  await importList(member, LIST, { visibility: "public" });
  expect(await countOnWorldMap(server.guest)).toBe(4);
  expect((await me(member)).earnedTotal).toBe(0);
  expect(await server.db.$count(spotAnnouncements)).toBe(0);
  expect((await follower.call(feedApi.listFeed)).items).toEqual([]);
});

test("a repeat adds nothing, even at once or after an edit, and the same id gets the same answer", async () => {
  const member = await server.forager();
  const query = { id: randomUUID(), answers: ["0:plum"] };
  const [first, again] = await Promise.all([
    importList(member, LIST, query),
    importList(member, LIST, query),
  ]);
  expect(again).toEqual({ ...first, id: query.id, added: 4 });
  await editSpot(member, (await ownSpots(member))[0], { lat: 40, plantName: "Brown Turkey" });
  expect(await importList(member, LIST)).toMatchObject({
    id: null,
    added: 0,
    skipped: [{ reason: "already_there", count: 4 }],
  });
  expect((await importList(member, `${LIST}\nFig,47.1,9.5`)).added).toBe(1);
});

test("only its maker undoes an import, which leaves no trace and can be made again", async () => {
  const [member, stranger] = await foragers(server, 2);
  const own = await member.dropSpot();
  const made = await importList(member, LIST, { visibility: "public" });
  expect(await pastImports(member)).toMatchObject([
    { id: made.id, fileName: "finds.csv", spotCount: 4 },
  ]);
  expect(await pastImports(stranger)).toEqual([]);
  await expect(stranger.call(importsApi.undoImport, at(made))).rejects.toMatchObject({
    status: 404,
  });

  await member.call(importsApi.undoImport, at(made));
  expect(await ownSpots(member)).toMatchObject([{ id: own.id }]);
  expect(await countOnWorldMap(server.guest)).toBe(1);
  expect(await everythingStored(server.db)).not.toMatch(/good one|finds\.csv/);
  expect((await importList(member, LIST)).added).toBe(4);
});

test("what is over the day's quota waits for the next day", async () => {
  const member = await server.forager();
  const list = `name,lat,lng\n${"Fig,47,9\n".repeat(1002)}`;
  await member.dropSpot();
  expect(await importList(member, list)).toMatchObject({
    added: 999,
    skipped: [{ reason: "over_quota", count: 3 }],
  });
  await expect(member.dropSpot()).rejects.toMatchObject({ status: 429 });
  await expect(importList(member, list)).rejects.toMatchObject({ status: 429 });
  server.clock.advance(DAY_MS);
  expect((await importList(member, list)).added).toBe(3);
});

test("no row gets a wider audience than it is marked with, or than was chosen", async () => {
  const [member, stranger] = await foragers(server, 2);
  const [club, family, foreign] = [
    await shareAmong(member),
    await shareAmong(member),
    await shareAmong(stranger),
  ];
  const marks = [
    ",",
    "public,",
    "private,",
    "group,",
    `group,${family.groupId}`,
    `group,${foreign.groupId}`,
  ];
  const list = `snackType,lat,lng,visibility,groupId\n${marks.map((mark, row) => `fig,${row + 1},9,${mark}`).join("\n")}`;
  async function audiences(chosen) {
    const made = await importList(member, list, chosen);
    const spots = await ownSpots(member);
    await member.call(importsApi.undoImport, at(made));
    return spots
      .map(
        ({ groupId, visibility }) =>
          ({ [club.groupId]: "club", [family.groupId]: "family" })[groupId] ?? visibility,
      )
      .join(" ");
  }
  expect(await audiences({})).toBe("private private private private private private");
  expect(await audiences({ visibility: "public" })).toBe(
    "public public private private family private",
  );
  expect(await audiences(club)).toBe("club club private club private private");
  await expect(importList(member, list, foreign)).rejects.toMatchObject({ status: 404 });
});

test.each(["exportSpots", "exportSpotsAsGpx"] as const)(
  "%s and import give the same spots",
  async (format) => {
    const [author, heir] = await foragers(server, 2);
    await author.dropSpot({
      lat: 1.1234567,
      plantId: "juglans-regia",
      plantName: "Oma's <Nuss>",
      access: "ask",
      seasonMonths: [1, 11, 12],
      yield: "large",
      description: "Two lines,\nwith <b>marks</b> & $& 🍐",
    });
    await author.dropSpot({
      lat: 2,
      snackType: "plum",
      seasonMonths: [],
      yieldIsKnown: false,
      visibility: "private",
    });
    await author.dropSpot({
      lat: 3,
      snackType: "other",
      plantName: "Yew",
      ...(await shareAmong(author, heir)),
    });
    await importList(author, "name,lat,lng\nFig,47,9");
    const file = await author.call(ownDataApi[format]);

    expect(await importList(heir, file, { visibility: "public" })).toMatchObject({
      added: 4,
      unknownNames: [],
    });
    const facts = async (member) =>
      (await ownSpots(member)).map((spot) => ({ ...spot, id: 0, createdAt: 0 }));
    expect(await facts(heir)).toEqual(await facts(author));
    await editSpot(author, (await ownSpots(author))[0], { lat: 5 });
    expect((await importList(author, file)).added).toBe(0);
  },
);

test("a file that cannot be read is refused with its cause", async () => {
  const member = await server.forager();
  await expect(importList(member, "name,x,y\nFig,71333,351763")).rejects.toMatchObject({
    status: 400,
    message:
      "The positions in x and y, such as 71333, 351763, look like metres or feet, not degrees.",
  });
  await expect(importList(member, Buffer.alloc(5_000_001))).rejects.toMatchObject({ status: 413 });
});

describe.skipIf(!sampleFileOrSkip("lists/club-list.csv"))("lists that people bring", () => {
  test.each([
    [
      "club-list.csv",
      { no_position: 1 },
      ["Kastanie"],
      [
        { plantName: "Hagebutte", description: "=Hecke am Damm", seasonMonths: [10, 11, 12] },
        { plantName: "Kastanie", snackType: "other", plantId: null, description: "Vor der Schule" },
        {
          lat: 47.1651,
          lng: 9.5102,
          snackType: "apple",
          description: "Drei alte Bäume hinter dem Spielplatz",
          seasonMonths: [9, 10],
        },
        { snackType: "plum", description: "Fallobst ist erlaubt", seasonMonths: [8, 9] },
        { plantName: "BRENNNESSEL", snackType: "herb", seasonIsUsual: true },
        {
          plantId: "allium-ursinum",
          description: "am Bach (imported from a list)",
          seasonMonths: [3, 4, 5],
        },
      ],
    ],
    [
      "my-maps.kml",
      { no_point: 1 },
      ["The good one"],
      [
        { snackType: "blackberry" },
        { snackType: "nut", description: "Big tree by the bridge.\nBest after wind & rain." },
        { snackType: "other", description: "Behind the barn, on the left" },
      ],
    ],
    [
      "waypoints.gpx",
      { no_point: 1 },
      [],
      [
        { plantId: "sambucus-nigra", description: "flowers in June" },
        {
          plantId: "ficus-carica",
          plantName: "Figueira",
          description: "Junto ao muro, virada a sul",
        },
      ],
    ],
    [
      "own-export.geojson",
      {},
      [],
      [
        {
          snackType: "plum",
          plantName: null,
          yield: "small",
          yieldIsKnown: true,
          visibility: "public",
          seasonMonths: [8],
        },
        {
          plantId: "juglans-regia",
          description: "Keep this one to myself",
          yield: "large",
          visibility: "private",
          seasonMonths: [9, 10],
        },
      ],
    ],
    [
      "other-map.csv",
      {},
      ["Dumpster (edible)"],
      [
        { snackType: "other" },
        { plantName: "Quince", visibility: "private", access: "ask" },
        {
          plantId: "prunus-cerasifera",
          visibility: "public",
          access: "public",
          seasonMonths: [7, 8],
        },
        { plantName: "Apple", access: "overhanging", description: "Hangs over the fence" },
        { plantName: "Pear", access: "overhanging" },
      ],
    ],
  ])("%s", async (name, skipped, unknownNames, spots) => {
    const member = await server.forager();
    const file = readFileSync(sampleFileOrSkip(`lists/${name}`)!);
    expect(await importList(member, file, { visibility: "public" })).toMatchObject({
      skipped: Object.entries(skipped).map(([reason, count]) => ({ reason, count })),
      unknownNames,
    });
    expect(await ownSpots(member)).toMatchObject(spots);
  });
});
