import { writeFileSync } from "node:fs";
import path from "node:path";
import { describe, expect, test } from "vitest";
import { correctionsApi } from "@/core/api/corrections";
import { mapApi } from "@/core/api/map";
import { offsetBy } from "@/core/geo";
import { spots } from "@/server/src/db/tables/spots";
import { importInventory } from "@/server/src/features/inventories/inventoryImport";
import { listSources, removeSource } from "@/server/src/features/inventories/sources";
import { eraseSpots } from "@/server/src/features/spots/spotDeletion";
import { extractOf } from "@/test/server/routing/tinyMaps";
import { idsOf } from "@/test/support/communityActs";
import { everythingStored } from "@/test/support/everythingStored";
import { LINZ } from "@/test/support/factories";
import { sampleFileOrSkip } from "@/test/support/sampleFiles";
import { scratchFolders } from "@/test/support/scratch";
import { serverPerTest } from "@/test/support/serverPerTest";
import { at, hideByReports, rate } from "@/test/support/spotActs";
import { countOnWorldMap } from "@/test/support/worldCount";

const credit = "Town of Damsonford";
const server = serverPerTest();
const file = path.join(scratchFolders()(), "trees.csv");

const importFile = (source: string, options = {}) =>
  importInventory(server.database, source, { credit, now: server.context.now(), ...options });
const countsOf = (tallies) =>
  Object.fromEntries([...tallies].map(([kind, { count }]) => [kind, count]));
const remove = () => removeSource(server.database, credit, server.context.now());
const erase = ({ id }) => server.db.transaction((tx) => eraseSpots(tx, [id], server.context.now()));
const tree = (id, northM, name = "Malus", rest = "") =>
  `${id},${offsetBy(LINZ, northM, 0).lat},${LINZ.lng},${name},${rest}`;

/** From south to north. */
const onMap = async () =>
  (await server.guest.call(mapApi.listNearby, { query: { lat: -90, lng: 0, limit: 100 } })).items;

async function importRows(rows: string[], options = {}) {
  writeFileSync(file, ["id,lat,lng,species,removed,owner", ...rows].join("\n"));
  return countsOf((await importFile(file, options)).changes);
}

test("a tree is the same plant within 3 m, or within 30 m under the same id", async () => {
  await importRows([
    tree(1, 0),
    tree(2, 100),
    tree(3, 200),
    tree(4, 300),
    tree(5, 400),
    tree(6, 500),
  ]);
  const before = idsOf(await onMap());
  const next = [
    tree(7, 2.9),
    tree(8, 103.1),
    tree(3, 229),
    tree(4, 331),
    tree(5, 400, "Pyrus"),
    tree(6, 500, "Malus domestica"),
  ];
  expect(await importRows(next, { replace: true })).toEqual({
    moved: 2,
    changed: 1,
    added: 3,
    displaced: 1,
    dropped: 2,
  });
  expect(idsOf(await onMap()).map((id) => before.indexOf(id))).toEqual([0, -1, 2, -1, -1, 5]);
  expect(await importRows(next)).toEqual({ unchanged: 6 });
  expect(await countOnWorldMap(server.guest)).toBe(6);
});

test("a second file under the same credit only adds", async () => {
  await importRows([tree(1, 0), tree("", 50)]);
  expect(await importRows([tree(1, 500), tree(2, 0, "Pyrus"), tree(3, 50, "Pyrus")])).toEqual({
    added: 3,
    missing: 2,
  });
});

test("a chestnut that turns out to be a horse chestnut goes at once", async () => {
  await importRows([tree(1, 0, "Castanea sativa")]);
  expect(await importRows([tree(1, 1, "Aesculus hippocastanum")])).toEqual({ displaced: 1 });
});

test("an extract's trees keep their access, and private ones stay out", async () => {
  const node = (northM, tags) => [0, northM, { natural: "tree", ...tags }];
  const nodes = {
    a: node(0, { genus: "Prunus", species: "avium", access: "yes" }),
    b: node(10, { taxon: "Malus domestica", access: "permissive" }),
    c: node(20, { genus: "Prunus", "species:de": "Zwetschge" }),
    d: node(30, { genus: "Malus", access: "private" }),
    e: node(40, { genus: "Malus", access: "no" }),
    f: node(50, { genus: "Castanea", "species:en": "Horse chestnut" }),
  };
  writeFileSync(file, extractOf({ nodes, ways: {} }));
  await importFile(file);
  expect((await onMap()).map((spot) => `${spot.snackType} ${spot.access}`)).toEqual([
    "cherry public",
    "apple permitted",
    "plum unknown",
  ]);
});

test("row numbers that have slipped move no tree", async () => {
  await importRows([tree(1, 2), tree(2, 4), tree(3, 12)]);
  expect(await importRows([tree(1, 0), tree(2, 2), tree(3, 4), tree(4, 12)])).toEqual({
    added: 1,
    unchanged: 3,
  });
});

test("a hedge that was measured again is matched one to one", async () => {
  const hedge = (shiftM) => [0, 2.5, 5, 7.5].map((northM) => tree("", northM + shiftM));
  await importRows(hedge(0));
  const before = idsOf(await onMap());
  expect(await importRows(hedge(2))).toEqual({ moved: 4 });
  expect(idsOf(await onMap())).toEqual(before);
});

test("a felled or private tree goes, and one planted in its place is a new spot", async () => {
  await importRows([tree(1, 0), tree(2, 50)]);
  const before = idsOf(await onMap());
  const next = [tree(1, 0, "Malus", "2026"), tree(9, 0), tree(2, 50, "Malus", ",private")];
  expect(await importRows(next)).toEqual({ added: 1, struck: 2 });
  expect(await importRows(next)).toEqual({ unchanged: 1 });
  expect(idsOf(await onMap()).map((id) => before.includes(id))).toEqual([false]);
});

test("corrections stay and deleted spots stay deleted, wherever their trees move", async () => {
  await importRows([tree("", 0), tree("", 100), tree("", 200)]);
  const [corrected, deleted, deletedLongAgo] = await onMap();
  await erase(deletedLongAgo);
  // As release 1.0.0 left it.
  await server.db.update(spots).set({ listedAs: null });
  await erase(deleted);
  const body = { ...offsetBy(LINZ, 40, 0), plantId: "cydonia-oblonga", access: "ask" } as const;
  await (await server.admin()).call(correctionsApi.correctSpot, { ...at(corrected), body });

  for (const shiftM of [0, 2, 4]) {
    const rows = [0, 100, 200].map((northM) => tree("", northM + shiftM));
    expect(await importRows(rows)).toEqual({ unchanged: 1, deleted: 2 });
  }
  expect(await onMap()).toMatchObject([{ id: corrected.id, ...body }]);
});

test("what was removed returns whole, under another credit too, and a hidden spot stays hidden", async () => {
  const rows = [tree(1, 0), tree(2, 100)];
  await importRows(rows);
  const [rated, reported] = await onMap();
  await rate(await server.forager(), rated, 4);
  await hideByReports(server, reported);

  expect(await remove()).toBe(2);
  expect([await listSources(server.db), await countOnWorldMap(server.guest)]).toEqual([[], 0]);
  expect(await importRows(rows, { credit: "Mended" })).toEqual({ returned: 2 });
  expect(await onMap()).toMatchObject([{ id: rated.id, ratingSum: 4, credit: "Mended" }]);
  expect(await listSources(server.db)).toEqual([{ credit: "Mended", count: 1 }]);
  expect(await importRows(rows, { replace: true })).toEqual({ elsewhere: 2 });
});

test("limes and oaks are taken only when asked for, and a yew never", async () => {
  const rows = ["Malus", "Tilia cordata", "Quercus robur", "Taxus baccata"].map((name, id) =>
    tree(id, 0, name),
  );
  expect(await importRows(rows)).toEqual({ added: 1 });
  expect(await importRows(rows, { plants: "all edible" })).toEqual({ added: 2, unchanged: 1 });
});

describe.skipIf(!sampleFileOrSkip("lists/other-map.csv"))("lists that operators bring", () => {
  const importSample = (name, options?) => importFile(sampleFileOrSkip(name)!, options);

  test("next year's inventory", async () => {
    expect((await importSample("lists/inventory-2026.csv")).added).toBe(6);
    const [, cherry, , pear, ...hazels] = await onMap();
    await rate(await server.forager(), cherry, 5);
    const stored = await everythingStored(server.db);
    expect(String(await importSample("lists/inventory-2027.csv", { dryRun: true })))
      .toMatchInlineSnapshot(`
      "Would import 2 spots from 7 rows.
      Compared with the map:
              2  new (such as Morus nigra at 47.06880 9.50570, Castanea sativa at 47.06690 9.50330)
              3  moved (such as Prunus avium at 47.06641 9.50260, Corylus avellana at 47.06820 9.50500, Corylus avellana at 47.06821 9.50501)
              1  removed, as felled, private or not for picking (such as Malus domestica at 47.06610 9.50210)
              1  removed, as another plant has taken its place (such as Juglans regia at 47.06690 9.50330)
              1  missing from the file, and kept without --replace (such as Pyrus communis at 47.06730 9.50390)
      Skipped 2 rows:
              2  dead, felled or a stump (such as line 2, line 5)
      This was a dry run: nothing was changed."
    `);
    expect(await everythingStored(server.db)).toBe(stored);

    await importSample("lists/inventory-2027.csv");
    expect(await onMap()).toMatchObject([
      { id: cherry.id, lat: 47.066409, lng: 9.502603, ratingSum: 5 },
      { plantId: "castanea-sativa" },
      { id: pear.id },
      { id: hazels[0].id, lat: 47.068202 },
      { id: hazels[1].id, lat: 47.068211 },
      { plantId: "morus-nigra" },
    ]);
    await importSample("lists/inventory-2027.csv", { replace: true });
    expect(await countOnWorldMap(server.guest)).toBe(5);
  });

  test("next year's inventory, over spots that release 1.0.0 imported without their ids", async () => {
    await importSample("lists/inventory-2026.csv");
    await server.db.update(spots).set({ sourceRef: null });
    expect(countsOf((await importSample("lists/inventory-2027.csv")).changes)).toEqual({
      added: 2,
      moved: 3,
      struck: 1,
      displaced: 1,
      missing: 1,
    });
  });

  test("another map's download", async () => {
    expect(countsOf((await importSample("lists/other-map.csv")).skipped)).toEqual({
      private: 1,
      unnamed: 1,
    });
    const found = (await onMap()).map(
      (spot) => `${spot.snackType} ${spot.access} ${spot.seasonMonths}`,
    );
    expect(found.sort()).toEqual(["apple overhanging 9", "pear overhanging 9", "plum public 7,8"]);
    expect(await everythingStored(server.db)).not.toContain("fence");
  });

  test("a club's list and a member's export", async () => {
    expect(countsOf((await importSample("lists/own-export.geojson")).skipped)).toEqual({
      unshared: 1,
    });
    expect(await onMap()).toMatchObject([{ snackType: "plum" }]);
    expect(countsOf((await importSample("lists/club-list.csv")).skipped)).toMatchObject({
      vague: 1,
      position: 1,
    });
    expect((await onMap()).map((spot) => spot.snackType)).not.toContain("nut");
  });

  test("the fruit trees of Liechtenstein", async () => {
    expect((await importSample("osm/liechtenstein.osm.pbf")).added).toBe(33);
    expect(countsOf((await importSample("osm/liechtenstein.osm.pbf")).changes)).toEqual({
      unchanged: 33,
    });
  });
});
