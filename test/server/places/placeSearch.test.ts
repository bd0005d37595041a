import path from "node:path";
import fc from "fast-check";
import { beforeAll, describe, expect, test } from "vitest";
import { placeSchema } from "@/core/api/places";
import { TOWN_CENTRE, writeTown } from "@/dev/town/town";
import { buildPlaces } from "@/scripts/buildPlaces";
import { namePlace } from "@/server/src/features/places/placeNames";
import { searchPlaces } from "@/server/src/features/places/placeSearch";
import type { Region } from "@/server/src/routing/Region";
import { addRegion } from "@/server/src/routing/regionFolder";
import { scratchFolders } from "@/test/support/scratch";

const newFolder = scratchFolders();
beforeAll(buildPlaces);

describe("the world's towns", () => {
  test.each([
    ["ZÜRICH", "Zürich", "Switzerland"],
    ["München", "Munich", "Germany"],
    ["muenchen", "Munich", "Germany"],
    ["wien", "Vienna", "Austria"],
    ["Москва", "Moscow", "Russia"],
    ["東京", "Tokyo", "Japan"],
    ["lodz", "Łódź", "Poland"],
    ["tromso", "Tromsø", "Norway"],
    ["  st.  gallen ", "Sankt Gallen", "Switzerland"],
    ["san fran", "San Francisco", "United States"],
    ["London, Ontario", "London", "Canada"],
    ["perth uk", "Perth", "United Kingdom"],
    ["4020 Linz", "Linz", "Austria"],
    ["Linz Österreich", "Linz", "Austria"],
    ["Linz, Oesterreich", "Linz", "Austria"],
    ["Roma, Italia", "Rome", "Italy"],
    ["Par", "Paris", "France"],
    ["Amsterdm", "Amsterdam", "Netherlands"],
    ["Tornoto", "Toronto", "Canada"],
  ])("%s finds %s first", (query, name, country) => {
    expect(searchPlaces([], query)[0]).toMatchObject({ name, country, kind: "town" });
  });

  test.each([
    ["Austria", "Austria", 47.6, 13.3, 6],
    ["Österreich", "Austria", 47.6, 13.3, 6],
    ["liechtenstein", "Liechtenstein", 47.15, 9.53, 10],
    ["USA", "United States", 37, -97, 3],
    ["Fiji", "Fiji", -15.5, 179, 6],
  ])("%s finds the whole of %s", (query, name, lat, lng, zoom) => {
    expect(searchPlaces([], query, TOWN_CENTRE)[0]).toMatchObject({
      name,
      kind: "country",
      lat: expect.closeTo(lat, 0),
      lng: expect.closeTo(lng, 0),
      zoom,
    });
  });

  test("nonsense finds nothing", () => {
    for (const query of ["qqqzzzxxx", "???", "99999"]) expect(searchPlaces([], query)).toEqual([]);
  });

  test("any text gets a short list of whole places", () => {
    const isAnswered = (query: string) =>
      placeSchema
        .array()
        .max(8)
        .safeParse(searchPlaces([], query, TOWN_CENTRE)).success;
    const texts = fc.oneof(
      fc.string(),
      fc.string({ unit: "grapheme" }),
      fc.string().map((rest) => `geo:${rest}`),
      fc.stringMatching(/^[2CFVWX]{4,8}\+[2X]{2,3}$/),
    );
    fc.assert(fc.property(texts, isAnswered), { seed: 1, numRuns: 200 });
  });

  test("typed coordinates are a result with their town and country", () => {
    expect(searchPlaces([], "48.3001, 14.2940")).toMatchObject([
      { name: "48.30010, 14.29400", lat: 48.3001, lng: 14.294, area: "Linz", country: "Austria" },
    ]);
  });

  test("a position is named after its town, a town near it, or not at all", () => {
    expect(namePlace([], { lat: 48.2, lng: 16.3 })).toBe("Vienna");
    expect(namePlace([], { lat: 47.5, lng: 14.2 })).toBe("Near Aigen im Ennstal");
    expect(namePlace([], { lat: 0, lng: -30 })).toBeNull();
    expect(namePlace([], { lat: 90, lng: 180 })).toBeNull();
  });
});

describe("a prepared region", () => {
  let regions: Region[];
  beforeAll(async () => {
    const folder = newFolder();
    const extract = path.join(folder, "towns.osm.pbf");
    await writeTown(extract, { townCount: 2, radiusM: 600, hasBuildings: false });
    regions = [await addRegion(folder, extract)];
  });
  const highStreets = () => regions[0].namedPlaces().filter(({ name }) => name === "High Street");

  test("of two streets with one name, the nearer comes first", () => {
    expect(highStreets()).toHaveLength(2);
    for (const street of highStreets()) {
      expect(searchPlaces(regions, "high st", street)[0]).toMatchObject({
        name: "High Street",
        kind: "street",
        area: street.locality,
        country: "United Kingdom",
      });
    }
  });

  test.each(["High Street, Damsonford", "damsonford high street", "12 High St, Damsonford"])(
    "%s finds that town's street alone",
    (query) => {
      expect(searchPlaces(regions, query)).toMatchObject([
        { name: "High Street", area: "Damsonford" },
      ]);
    },
  );

  test("its parks and its own towns are found, once even if regions overlap", () => {
    const park = regions[0].namedPlaces().find(({ kind }) => kind === "park")!;
    expect(searchPlaces(regions, park.name, park)[0]).toMatchObject({
      name: park.name,
      kind: "park",
    });
    const found = searchPlaces([...regions, ...regions], "damsonford");
    expect(found.filter(({ name }) => name === "Damsonford")).toHaveLength(1);
  });

  test("a position is named after its street and town", () => {
    expect(namePlace(regions, TOWN_CENTRE)).toMatch(/^(High|Market) Street, Damsonford$/);
  });
});
