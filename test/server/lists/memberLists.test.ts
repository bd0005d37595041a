import { describe, expect, test } from "vitest";
import { MONTHS } from "@/core/seasons";
import { readMemberList } from "@/server/src/features/imports/listedSpots";
import { kmlOf, workbookParts, zipOf } from "@/test/support/listFiles";

const read = (content: string | Uint8Array) => readMemberList(Buffer.from(content));
const spotsOf = async (content) => (await read(content)).spots;
const appleWith = async (column, value) =>
  (await spotsOf(`name;lat;lng;${column}\nApple;47.1;9.5;${value}`))[0];

describe("one spot, however it is saved", () => {
  const [name, note] = ["Bärlauch", "Am Bach & unter Erlen"];
  const head = ["Pflanze", "Breite", "Länge", "Notiz", "Reif von", "Reif bis"];
  const csv = `${head.join(";")}\r\n${name};47,1651;9,5102;${note};März;Mai\r\n`;
  const feature = JSON.stringify({
    type: "Feature",
    geometry: { type: "Point", coordinates: [9.5102, 47.1651, 450] },
    properties: { Name: name, notes: note, season: "3-5" },
  });
  const kml = kmlOf(
    `<name>${name}</name><description><![CDATA[<img src="a.jpg"><b>Am Bach</b> &amp; unter Erlen]]></description>
    <ExtendedData><Data name="Saison"><value>Mär – Mai</value></Data></ExtendedData>`,
  );
  const at = (column, position) =>
    `Was;${column};Bemerkungen;Monate\n${name};${position};${note};3, 4, 5`;

  test.each([
    ["CSV", `\uFEFFUnsere Funde\r\n\r\n${csv}${head.join(";")}`],
    ["Unicode text", Buffer.from(`\uFEFF${csv.replaceAll(";", "\t")}`, "utf16le")],
    ["accents taken apart", csv.normalize("NFD")],
    [
      "Excel, after a cover sheet and with dates",
      zipOf(
        workbookParts(
          [["Name", "Our club"]],
          [
            ["Funde"],
            [],
            head,
            [name, 47.1651, "9,5102", note, new Date("2026-03-15"), new Date("2026-05-01")],
          ],
        ),
      ),
    ],
    ["GeoJSON", `{"features":[${feature}]}`],
    ["a bare feature", feature],
    ["a list of features", `[${feature}]`],
    ["KML", kml],
    ["KMZ", zipOf({ "images/a.jpg": "", "doc.kml": kml })],
    ["minutes and seconds", at("Breite (N);Länge (O)", "47°09'54.36\"N;9°30.612'E")],
    ["a position in one cell", at("GPS", "47.1651° N, 9.5102° E")],
    ["a link to a map", at("Link", "https://www.google.com/maps?q=47.1651,9.5102")],
    ["a heading of its own", csv.replace("Pflanze", "Da wächst")],
  ])("%s", async (_, content) => {
    expect(await read(content)).toMatchObject({
      unknownNames: [],
      spots: [
        {
          lat: expect.closeTo(47.1651, 6),
          lng: expect.closeTo(9.5102, 6),
          plantId: "allium-ursinum",
          plantName: name,
          description: note,
          seasonMonths: [3, 4, 5],
          seasonIsUsual: false,
          widestAudience: "public",
        },
      ],
    });
  });
});

test("every sheet with positions is read, whatever the order of its columns", async () => {
  const sheets = [
    [
      ["name", "lat", "lng"],
      ["Fig", 1, 2],
    ],
    [
      ["lng", "lat", "name"],
      [4, 3, "Pear"],
    ],
  ];
  expect(await spotsOf(zipOf(workbookParts(...sheets)))).toMatchObject([
    { snackType: "fig", lat: 1, lng: 2 },
    { snackType: "pear", lat: 3, lng: 4 },
  ]);
});

test.each([
  ["Apfel und Birne", ["apple", "pear"]],
  ["Cherry, Plum", ["cherry", "plum"]],
  ["Malus domestica 'Boskoop'", ["apple"]],
  ["The old one (Ficus carica)", ["fig"]],
  ["Nussbaum, Walnuss", ["unknown"]],
  ["Kirsche, Kirschlorbeer", ["unknown"]],
  ["Cherry, sour", ["cherry"]],
  ["Walnüsse", ["nut"]],
  ["Rosa Parks Garden", ["unknown"]],
  ["Kastanie", ["unknown"]],
])("the name %s gives %j", async (name, types) => {
  const spots = await spotsOf(`name;lat;lng\n${name};47;9\nQuince;47;9\nMedlar;47;9`);
  expect(
    spots.slice(0, -2).map((spot) => (spot.unknownName === null ? spot.snackType : "unknown")),
  ).toEqual(types);
});

test("an unknown plant is not taken for the type that it is filed under", async () => {
  const list = await read(
    "name,type,lat,lng\nFig,fig,47,9\nJerusalem thorn,cherry,47,9\n,pear,47,9",
  );
  expect(list.spots.map((spot) => spot.snackType)).toEqual(["fig", "other", "pear"]);
});

test("a common name rules out the plant that the botanical one names", async () => {
  expect(await read("latin,common name,lat,lng\nCastanea,Horse chestnut,47,9")).toMatchObject({
    unknownNames: ["Horse chestnut"],
    spots: [{ plantId: null, snackType: "other" }],
  });
});

test.each([
  ["Aug-Okt", [8, 9, 10]],
  ["Ende August bis Mitte Oktober", [8, 9, 10]],
  ["15.8.-30.9.", [8, 9]],
  ["Nov–Jan", [11, 12, 1]],
  ["Mai/September", [5, 9]],
  ["4, 9-10", [4, 9, 10]],
  ["de julio a septiembre", [7, 8, 9]],
  ["ganzjährig", MONTHS],
])("the season %s is %j", async (season, seasonMonths) => {
  expect(await appleWith("season", season)).toMatchObject({ seasonMonths, seasonIsUsual: false });
});

test.each(["8/9", "autumn"])("the season %s is not guessed at", async (season) => {
  expect(await appleWith("season", season)).toMatchObject({
    isSeasonUnread: true,
    seasonIsUsual: true,
  });
});

test.each([
  ["Sichtbarkeit", "öffentlich", "public", "unknown"],
  ["visibility", "Members", "group", "unknown"],
  ["visibility", "only me", "private", "unknown"],
  ["privat", "x", "private", "unknown"],
  ["privat", "✓", "private", "unknown"],
  ["private", "no", "public", "unknown"],
  ["public", "FALSE", "private", "unknown"],
  ["access", "Private", "private", "ask"],
  ["access", "not public", "private", "ask"],
  ["access", "Permitted by owner", "public", "permitted"],
  ["Zugang", "bitte fragen", "public", "ask"],
  ["Zugang", "nicht erlaubt", "private", "ask"],
  ["public_picking", "false", "private", "ask"],
  ["Private property", "yes", "private", "unknown"],
  ["Public", "yes__it_is_on_public_land", "public", "unknown"],
  ["pickable", "no", "private", "ask"],
])("%s: %s is at most %s, with the access %s", async (column, value, widestAudience, access) => {
  expect(await appleWith(column, value)).toMatchObject({ widestAudience, access });
});

test("only an id that is a number loses its zeros", async () => {
  expect((await appleWith("id", "0105.0")).ref).toBe("105");
  expect((await appleWith("id", "012c2a1e-7b55")).ref).toBe("012c2a1e-7b55");
});

test("a private mark survives KML and another app's GPX, and a hidden placemark is none", async () => {
  const mark = '<ExtendedData><Data name="visibility"><value>private</value></Data></ExtendedData>';
  const gpx = '<gpx><wpt lat="47" lon="9"><name>Fig</name><type>private</type></wpt></gpx>';
  const spots = [
    ...(await spotsOf(kmlOf(mark, "<visibility>0</visibility>"))),
    ...(await spotsOf(gpx)),
  ];
  expect(spots.map((spot) => spot.widestAudience)).toEqual(["private", "public", "private"]);
});

test("a note of any length gives a description that can be saved again", async () => {
  const notes = ["", "am\0 Bach", "🍐".repeat(501)];
  const spots = await spotsOf(
    `name,lat,lng,note${" ".repeat(100)}\n${notes.map((note) => `Fig,47,9,${note}`).join("\n")}`,
  );
  expect(spots.map((spot) => [spot.description, spot.isNoteShortened])).toEqual([
    ["Imported from a list.", false],
    ["am Bach (imported from a list)", false],
    [`${"🍐".repeat(499)}…`, true],
  ]);
});

test("a variety, and a title beside the plant's name, are kept in the note", async () => {
  expect(
    await spotsOf("name,fruit,lat,lng,note,variety\nBehind the school,Plum,47,9,Sweet,Opal"),
  ).toMatchObject([
    { plantName: "Plum", snackType: "plum", description: "Opal\nBehind the school\nSweet" },
  ]);
});

const parts = workbookParts([["name", "lat", "lng"]]);
const sheet = "xl/worksheets/sheet1.xml";

test.each([
  ["Windows' own encoding", Buffer.from("name;lat;lng\nBärlauch;47;9", "latin1"), "“CSV UTF-8”"],
  ["KML in that encoding", Buffer.from(kmlOf("<name>Bärlauch</name>"), "latin1"), "not UTF-8"],
  ["an old .xls", Buffer.from("d0cf11e0a1b11ae100000000", "hex"), "Excel (.xlsx)"],
  ["cut KML", kmlOf("<name>Fig</name>").slice(0, -17), "cut short"],
  ["a cut workbook", zipOf(parts).subarray(0, 300), "cut short"],
  ["too many rows", `name,lat,lng\n${"Fig,47,9\n".repeat(10_001)}`, "at most 10,000 rows"],
  ["too much when unpacked", zipOf({ "doc.kml": " ".repeat(26e6) }), "25 MB once it is unpacked"],
  [
    "a cell in the far corner",
    zipOf({ ...parts, [sheet]: parts[sheet].replace("C1", "XFD1048576") }),
    "far outside",
  ],
])("%s is refused with its cause", async (_, content, cause) => {
  await expect(read(content)).rejects.toThrow(cause);
});
