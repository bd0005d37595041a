import { writeFileSync } from "node:fs";
import path from "node:path";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  surveyInventory,
  type SurveyOptions,
  type Tree,
} from "@/server/src/features/inventories/inventoryTrees";
import { scratchFolders } from "@/test/support/scratch";

const file = path.join(scratchFolders()(), "inventory");

async function read(content: string | Buffer, options: SurveyOptions = {}) {
  writeFileSync(file, content);
  const trees: Tree[] = [];
  const report = await surveyInventory(file, options, (batch) => trees.push(...batch.trees));
  return { trees, report };
}

const feature = (properties: object, coordinates = [14.29, 48.3]) => ({
  type: "Feature",
  geometry: { type: "Point", coordinates },
  properties,
});
const geoJson = (features: unknown[], members = {}) =>
  JSON.stringify({ type: "FeatureCollection", ...members, features });

describe("layouts", () => {
  test.each([
    [
      "Latin beside common, degrees beside feet",
      "status,spc_latin,spc_common,latitude,longitude,x_sp,y_sp\nAlive,Juglans regia,walnut,48.3,14.29,1027431.1,202756.7",
    ],
    [
      "both names in one cell",
      'qSpecies,XCoord,YCoord,Location\nJuglans regia :: Walnut,6001190.7,2117587.3,"(48.3, 14.29)"',
    ],
    ["WKT", "SHAPE,GATTUNG_ART\nSRID=4326;POINT (14.29 48.3),Juglans regia (Walnuss)"],
    [
      "French",
      "LIBELLE FRANCAIS;GENRE;ESPÈCE;VARIETE OUCULTIVAR;geo_point_2d\nNoyer;Juglans;regia;;48.3, 14.29",
    ],
    [
      "German, with a crown's size",
      "Gattung;Art;art_bot;Länge;Breite;Längengrad;Breitengrad\nWalnuss;Echte Walnuss;Juglans regia;8;6;14,29;48,3",
    ],
    [
      "capitals, and GeoJSON in a cell",
      `GENUS_NAME;SPECIES_NAME;Geom\nJUGLANS;REGIA;"{""coordinates"": [14.29, 48.3], ""type"": ""Point""}"`,
    ],
    [
      "a multipoint of one",
      `Scientific Name,Genus,geometry\nJuglans regia,Juglans,"{'type': 'MultiPoint', 'coordinates': [[14.29, 48.3]]}"`,
    ],
    ["a shortened genus", "genus|species|X|Y\nJuglans|J. regia|14.29° E|48.3° N"],
    [
      "UTF-16 with tabs",
      Buffer.from("\uFEFFboomsoort\tlat\tlon\r\nJuglans regia\t48.3\t14.29\r\n", "utf16le"),
    ],
    ["GeoJSON", `\uFEFF${geoJson([feature({ species: "Juglans regia" }, [14.29, 48.3, 260])])}`],
  ])("%s", async (_, content) => {
    expect((await read(content)).trees).toMatchObject([
      { botanicalName: "Juglans regia", lat: 48.3, lng: 14.29 },
    ]);
  });

  test("beside whole botanical names, a species column is read as common names", async () => {
    const { trees } = await read(
      "Species,Latin name,lat,lng\nFig,Ficus carica,1,1\nPlum,Prunus,1,1",
    );
    expect(trees.map(({ plant }) => plant.snackType)).toEqual(["fig", "plum"]);
  });

  test("columns can be named", async () => {
    const { trees } = await read("a,b,c\nFicus carica,14.29,48.3", {
      columns: { botanical: "A", lng: "b", lat: "c" },
    });
    expect(trees).toMatchObject([{ plant: { snackType: "fig" }, lat: 48.3, lng: 14.29 }]);
  });

  test("metres are converted by --crs or by what GeoJSON declares, grouped or not", async () => {
    const expected = [{ lat: expect.closeTo(48.30011, 5), lng: expect.closeTo(14.29401, 5) }];
    for (const position of ["71333;351763", "71.333;351.763", "71 333,0;351.763,0"]) {
      expect(
        (await read(`Gattung;XPos;YPos\nCorylus;${position}`, { crs: "31255" })).trees,
      ).toMatchObject(expected);
    }
    const crs = { type: "name", properties: { name: "urn:ogc:def:crs:EPSG::31255" } };
    expect(
      (await read(geoJson([feature({ genus: "Corylus" }, [71333, 351763])], { crs }))).trees,
    ).toMatchObject(expected);
  });

  test("a property that first appears far into a GeoJSON file still counts", async () => {
    const living = Array(5001).fill(feature({ genus: "Malus" }));
    const { report } = await read(
      geoJson([...living, feature({ genus: "Malus", status: "felled" })]),
    );
    expect([report.trees, report.skipped.get("gone")?.count]).toEqual([5001, 1]);
  });

  test("however a file is saved, it gives the same trees", async () => {
    const table = [
      ["Botanical name", "Lat", "Lng"],
      ["Malus domestica 'Boskoop'", "48.3001", "14.294"],
      ["Malus domestica 'Boskoop'", "48.3001", "14.294"],
      ["Taxus baccata", "48.31", "14.3"],
      ["Prunus avium", "-33.9", "-70.6"],
    ];
    const clean = await read(table.join("\n"));
    expect(new Set(clean.trees.map(({ id }) => id)).size).toBe(3);
    const habits = fc.record({
      separator: fc.constantFrom(",", ", ", ";", "\t", "|"),
      lineEnd: fc.constantFrom("\n", "\r\n", "\r", "\n\n"),
      decimalMark: fc.constantFrom(".", ","),
      top: fc.constantFrom("", "\uFEFF", "Trees of the town, 2024\n\n", "sep=;\n"),
      letterCase: fc.constantFrom("toUpperCase", "toLowerCase", "toString"),
    });
    await fc.assert(
      fc.asyncProperty(habits, async ({ separator, lineEnd, decimalMark, top, letterCase }) => {
        const quoted = (cell: string) => (cell.includes(separator[0]) ? `"${cell}"` : cell);
        const lines = table.map((row) =>
          row.map((cell) => quoted(cell.replace(".", decimalMark))).join(separator),
        );
        expect(await read(top + lines.join(lineEnd)[letterCase]())).toEqual(clean);
      }),
      { seed: 1 },
    );
  });

  test("a tree's id is the same in every release", async () => {
    const { trees } = await read("species,lat,lng\nMalus,48.3,14.29\nMalus,48.3,14.29");
    expect(trees.map(({ id }) => id)).toMatchInlineSnapshot(`
      [
        "6e6c026a-28c0-84b6-8f22-4618e599e25e",
        "b6af7cc5-86df-8a60-82ad-31393f470db8",
      ]
    `);
  });
});

describe("ripening dates", () => {
  const withDates = (dates: string) => `genus,lat,lng,ripe_from,ripe_to\nMalus,48.3,14.29,${dates}`;

  test.each([
    "15/08,01/10",
    "08/15,10/01",
    "1.8.,1.10.",
    "2024-08-01,2024-10-01",
    "8,10",
    "46235,46296",
    "August,Okt",
    "1-août,1 oct.",
  ])("%s is August to October", async (dates) =>
    expect((await read(withDates(dates))).trees[0].ripeMonths).toEqual([8, 9, 10]),
  );

  test("dates that read two ways need their order stated", async () => {
    await expect(read(withDates("01/11,02/01"))).rejects.toThrow("01/11 can be read two ways");
    const { trees } = await read(withDates("01/11,02/01"), { dateOrder: "day-first" });
    expect(trees[0].ripeMonths).toEqual([11, 12, 1]);
  });

  test("unreadable ones are reported", async () => {
    expect(String((await read(withDates("soon,later"))).report)).toContain(
      "dates of 1 tree could not be read",
    );
  });
});

test("the private and group spots of Plumward's own export are not published", async () => {
  const { trees, report } = await read(
    geoJson(
      ["private", "Group", "public"].map((visibility, place) =>
        feature({ plantName: "Juglans regia", visibility }, [14 + place, 48]),
      ),
    ),
  );
  expect(trees).toMatchObject([{ lng: 16 }]);
  expect(String(report)).toContain("2  marked as private or for a group");
});

test("every skipped row is accounted for by its reason", async () => {
  const { report } = await read(`species,lat,lng,condition,removed,owner
Malus,48.3,14.29,"Some dead
wood",no,City
Malus,48.3,14.29,Stump,,
Malus,48.3,14.29,,2021-03-01,
Malus,48.3,14.29,,,Private
Malus,0,0,,,
Malus,98.3,14.29,,,
Malus,48,3,14,29,Good,no,City
,,,,,
None,48.3,14.29,,,
Taxus baccata,48.3,14.29,,,
Prunus serrulata,48.3,14.29,,,
Prunus,48.3,14.29,,,
Tilia cordata,48.3,14.29,,,`);
  expect(String(report)).toMatchInlineSnapshot(`
    "Would import 1 spot from 12 rows.
    Skipped 11 rows:
            2  dead, felled or a stump (such as line 4, line 5)
            2  no usable position (such as line 7, line 8)
            1  privately owned (such as line 6)
            1  more cells than the header has columns (such as line 9)
            1  no name that tells the plant (such as line 11)
            1  poisonous (such as Taxus baccata)
            1  ornamental, bitter or fruitless (such as Prunus serrulata)
            1  named too vaguely to be safe (such as Prunus)
            1  not a listed fruit or nut (such as Tilia cordata)
    This was a dry run: nothing was changed."
  `);
});

test.each([
  ["metres without --crs", "Gattung;XPos;YPos\nMalus;71333;351763", {}, "look like metres"],
  [
    "metres beside a crown's size",
    "Gattung;Länge;Breite;X;Y\nMalus;8;6,5;71333;351763",
    {},
    "look like metres",
  ],
  ["degrees with --crs", "genus,lat,lng\nMalus,48.3,14.29", { crs: "31255" }, "look like degrees"],
  ["the wrong --crs", "genus,x,y\nMalus,71333,351763", { crs: "25832" }, "outside the area"],
  ["swapped columns", "genus,lat,lng\nMalus,-122.4,37.7", {}, "swapped"],
  ["decimal commas between commas", "genus,lat,lng\nMalus,48,3,14,29", {}, "more cells than"],
  ["no names", "height,lat,lng\n12,48.3,14.29", {}, "no column of plant names"],
  ["no position", "genus,address\nMalus,1 Kiln Lane", {}, "no columns with positions"],
  [
    "a misspelt option",
    "genus,lat,lng\nMalus,48.3,14.29",
    { columns: { common: "nmae" } },
    'no column "nmae"',
  ],
  ["an open quote", 'genus,lat,lng\nMalus,1,1\n"Malus,1,2\nMalus,1,3', {}, "Line 3 opens a quote"],
  [
    "a quote that swallows rows",
    'genus,lat,lng\n"Malus,1,2\nMalus,1,3\n"Malus",1,4',
    {},
    "Line 2 opens a quote",
  ],
  ["cut GeoJSON", geoJson([feature({ genus: "Malus" })]).slice(0, -2), {}, "cut short"],
  ["a header alone", "genus,lat,lng\n", {}, "lists no plants"],
  ["an empty file", "", {}, "not a list that Plumward reads"],
])("%s stops the import with its cause", async (_, content, options, cause) => {
  await expect(read(content, options)).rejects.toThrow(cause);
});
