import { appendFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { describe, expect, test } from "vitest";
import { mapApi } from "@/core/api/map";
import { writeInventory } from "@/dev/madeUpInventory";
import { currencyEvents } from "@/server/src/db/tables/ledger";
import { spotAnnouncements, spots, spotSources } from "@/server/src/db/tables/spots";
import { importInventory } from "@/server/src/features/inventories/inventoryImport";
import { eraseSpots } from "@/server/src/features/spots/spotDeletion";
import { LINZ } from "@/test/support/factories";
import { sampleFileOrSkip } from "@/test/support/sampleFiles";
import { scratchFolders } from "@/test/support/scratch";
import { serverPerTest } from "@/test/support/serverPerTest";
import { countOnWorldMap } from "@/test/support/worldCount";

const CREDIT = "Town of Damsonford, CC BY 4.0";
const server = serverPerTest();
const file = path.join(scratchFolders()(), "trees.csv");

const importFile = (source: string, crs?: string) =>
  importInventory(server.database, source, { credit: CREDIT, now: server.context.now(), crs });
const nearby = async () => (await server.guest.call(mapApi.listNearby, { query: LINZ })).items;

function importRows(...rows: string[]) {
  writeFileSync(file, ["species,lat,lng,address,ripe_from,ripe_to", ...rows].join("\n"));
  return importFile(file);
}

test("a tree becomes a public spot with its credit, and without its address", async () => {
  await importRows("SAMBUCUS NIGRA,48.3001,14.294,12 Kiln Lane,15/08,15/10");
  const [spot] = await nearby();
  expect(spot).toMatchObject({
    ...LINZ,
    snackType: "elderberry",
    plantName: "Elder",
    description: "Listed in a tree inventory as Sambucus nigra.",
    plantId: "sambucus-nigra",
    yieldIsKnown: false,
    seasonMonths: [8, 9, 10],
    seasonIsUsual: false,
    author: null,
    credit: CREDIT,
  });
  expect(JSON.stringify(spot)).not.toContain("Kiln");
});

test("an import earns nothing and alerts nobody", async () => {
  await importRows("Malus,48.3,14.29");
  expect(await server.db.$count(currencyEvents)).toBe(0);
  expect(await server.db.$count(spotAnnouncements)).toBe(0);
});

test("a tree without dates gets its hemisphere's usual months, labelled so", async () => {
  await importRows("Prunus avium,48.3,14.29", "Prunus avium,5,14.29", "Prunus avium,-33.9,18.4");
  expect(await nearby()).toMatchObject([
    { seasonMonths: [6, 7], seasonIsUsual: true },
    { seasonMonths: [], seasonIsUsual: false },
    { seasonMonths: [1, 12], seasonIsUsual: true },
  ]);
});

test("trees on one point all count, and a later file adds only its new ones", async () => {
  const [apple, pear] = ["Malus,48.3,14.29", "Pyrus,48.3,14.29"];
  expect((await importRows(apple, apple, pear)).added).toBe(3);
  expect((await importRows(pear, apple, apple)).added).toBe(0);
  expect((await importRows(apple, pear, apple, apple)).added).toBe(1);
  expect(await countOnWorldMap(server.guest)).toBe(4);
});

test("a deleted spot does not come back", async () => {
  await importRows("Malus,48.3,14.29");
  const [{ id }] = await nearby();
  await server.db.transaction((tx) => eraseSpots(tx, [id], server.context.now()));
  expect((await importFile(file)).added).toBe(0);
  expect(await nearby()).toEqual([]);
});

test("a fault after the first thousands of rows leaves nothing behind", async () => {
  await writeInventory(file, 6000);
  appendFileSync(file, '1,"Malus');
  await expect(importFile(file)).rejects.toThrow("Line 6002");
  expect([await server.db.$count(spots), await server.db.$count(spotSources)]).toEqual([0, 0]);
});

describe("real inventories", () => {
  const [linzMetres, linzDegrees, konstanz, toronto] = [
    "linz-baeume-obst",
    "linz-obst-degrees",
    "konstanz-baumkataster-2020",
    "toronto-street-trees-east-york",
  ].map((name) => sampleFileOrSkip(`trees/${name}.csv`)!);

  async function countsByType() {
    const counts: Record<string, number> = {};
    for (const { type } of await server.db.select({ type: spots.snackType }).from(spots))
      counts[type] = (counts[type] ?? 0) + 1;
    return counts;
  }

  test.skipIf(!linzMetres || !linzDegrees)(
    "Linz gives the same 1,825 spots in metres and in degrees",
    async () => {
      expect(await importFile(linzMetres, "EPSG:31255")).toMatchObject({ rows: 2095, added: 1825 });
      expect(await importFile(linzDegrees)).toMatchObject({ trees: 1825, added: 0 });
      expect(await countsByType()).toEqual({
        apple: 417,
        pear: 81,
        cherry: 253,
        plum: 76,
        mulberry: 5,
        nut: 415,
        other: 578,
      });
      expect(await countOnWorldMap(server.guest)).toBe(1825);
    },
  );

  test.skipIf(!konstanz)("Konstanz gives 2,594 spots, once", async () => {
    expect(await importFile(konstanz)).toMatchObject({ rows: 15_711, added: 2594 });
    expect((await importFile(konstanz)).added).toBe(0);
    expect(await countsByType()).toEqual({
      apple: 584,
      pear: 563,
      cherry: 296,
      plum: 101,
      mulberry: 8,
      elderberry: 5,
      nut: 594,
      other: 443,
    });
  });

  test.skipIf(!toronto)("Toronto gives 702 spots, once", async () => {
    expect(await importFile(toronto)).toMatchObject({ rows: 6115, added: 702 });
    expect((await importFile(toronto)).added).toBe(0);
    expect(await countsByType()).toEqual({
      apple: 347,
      pear: 24,
      cherry: 68,
      plum: 1,
      mulberry: 151,
      nut: 8,
      other: 103,
    });
  });
});
