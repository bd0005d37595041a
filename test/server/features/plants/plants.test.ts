import { expect, test } from "vitest";
import { harvestsApi } from "@/core/api/harvests";
import { mapApi } from "@/core/api/map";
import { plantsApi } from "@/core/api/plants";
import { routesApi } from "@/core/api/routes";
import { spotsApi } from "@/core/api/spots";
import { offsetBy } from "@/core/geo";
import { logHarvest } from "@/test/support/harvestActs";
import { serverPerTest } from "@/test/support/serverPerTest";

const server = serverPerTest();
const LINZ = { lat: 48.3, lng: 14.29 };
const search = async (caller, query) =>
  (await caller.call(plantsApi.searchPlants, { query })).items;
const inGerman = (path: string) =>
  fetch(server.url + path, { headers: { "Accept-Language": "de" } });
const pageOf = async ({ id }) => (await fetch(`${server.url}/s/${id}`)).text();

test("plants are found by a name in any language, and named in the reader's", async () => {
  expect((await search(server.guest, { q: "noyer commun" }))[0]).toEqual({
    id: "juglans-regia",
    name: "Walnut",
    botanicalName: "Juglans regia",
    snackType: "nut",
    isPoisonous: false,
    growsNearby: false,
  });
  const { items } = await (await inGerman("/api/v1/plants?q=yew")).json();
  expect(items[0]).toMatchObject({ id: "taxus", name: "Eibe", isPoisonous: true });
  expect(await search(server.guest, { q: "???", ...LINZ })).toEqual([]);
});

test("a plant that grows nearby comes first, for those who can see its spot", async () => {
  const author = await server.forager();
  await author.dropSpot({ ...offsetBy(LINZ, 3000, 0), plantId: "cornus-mas" });
  await author.dropSpot({ ...LINZ, plantId: "prunus-cerasifera", visibility: "private" });
  await author.dropSpot({ ...offsetBy(LINZ, 40_000, 0), plantId: "prunus-cerasus" });
  const leaders = async (caller) =>
    (await search(caller, { q: "cherry", ...LINZ }))
      .slice(0, 2)
      .map(({ id, growsNearby }) => [id, growsNearby]);
  expect(await leaders(server.guest)).toEqual([
    ["cornus-mas", true],
    ["prunus-avium", false],
  ]);
  expect(await leaders(author)).toEqual([
    ["prunus-cerasifera", true],
    ["prunus", true],
  ]);
});

test("a plant sets the type, and goes when the spot becomes something else", async () => {
  const author = await server.forager();
  await expect(author.dropSpot({ plantId: "juglans-ignota" })).rejects.toMatchObject({
    status: 400,
    fields: { plantId: "That plant is not in the catalogue." },
  });
  const params = await author.dropSpot({ plantId: "juglans-regia", snackType: "apple" });
  expect(params).toMatchObject({ plantId: "juglans-regia", snackType: "nut" });
  for (const [body, plantId, snackType] of [
    [{ plantName: "The big one" }, "juglans-regia", "nut"],
    [{ plantName: "Hazel" }, null, "nut"],
    [{ plantId: "prunus", plantName: null, snackType: "plum" }, "prunus", "plum"],
    [{ snackType: "cherry" }, "prunus", "cherry"],
    [{ snackType: "pear" }, null, "pear"],
    [{ plantId: "taxus" }, "taxus", "other"],
    [{ snackType: "herb" }, "taxus", "herb"],
    [{ plantId: null }, null, "herb"],
    [{ plantId: "taxus", plantName: "Yew" }, "taxus", "other"],
  ] as const) {
    expect(await author.call(spotsApi.updateSpot, { params, body })).toMatchObject({
      plantId,
      snackType,
    });
  }
  expect(
    await author.call(spotsApi.updateSpot, { params, body: { plantId: "abies" } }),
  ).toMatchObject({ plantName: null, isPoisonous: false });
});

test("a new spot with only a name gains its plant where that leaves no doubt, and keeps its words and type", async () => {
  const author = await server.forager();
  for (const [fields, plantId] of [
    [{ plantName: "bärlauch", snackType: "herb" }, "allium-ursinum"],
    [{ plantName: "Wild garlic", snackType: "other" }, "allium-ursinum"],
    [{ plantName: "Wild garlic", snackType: "apple" }, null],
    [{ plantName: "Wild garlic", snackType: "herb", plantId: null }, null],
    [{ plantName: "Kastanie", snackType: "nut" }, null],
  ] as const)
    expect(await author.dropSpot(fields)).toMatchObject({ ...fields, plantId });
});

test("a poisonous plant, chosen or typed, is marked on the map, in routes and on its page", async () => {
  const author = await server.forager();
  const dropped = [
    await author.dropSpot({ ...LINZ, plantId: "taxus-baccata" }),
    await author.dropSpot({
      ...offsetBy(LINZ, 90, 0),
      plantName: "rosskastanie",
      snackType: "nut",
    }),
  ];
  const both = [{ isPoisonous: true }, { isPoisonous: true }];
  expect(dropped).toMatchObject(both);
  const query = { bbox: "14.28,48.29,14.3,48.31", zoom: 18 };
  expect((await server.guest.call(mapApi.getMap, { query })).spots).toMatchObject(both);
  const body = { name: "Walk", mode: "walk", stopSpotIds: dropped.map(({ id }) => id) } as const;
  const route = await author.call(routesApi.createRoute, { body });
  expect(route.stops.map(({ spot }) => spot)).toMatchObject(both);
  expect((await author.request("get", `/routes/${route.id}/gpx`)).body).toContain(
    "1. Poisonous: Yew",
  );
  for (const spot of dropped) {
    expect(await pageOf(spot)).toMatch(
      /<title>Poisonous: .*Poisonous\. Do not eat it\..*poisonous\.svg.*model-labelled/s,
    );
  }
});

test("a share page gives the catalogue's advice, and no yield that nobody saw", async () => {
  const author = await server.forager();
  const page = await pageOf(
    await author.dropSpot({ plantId: "allium-ursinum", yieldIsKnown: false }),
  );
  expect(page).toMatch(
    /Allium ursinum.*Leaves · Flowers.*Check every leaf.*Autumn crocus.*not checked by a botanist/s,
  );
  expect(page).not.toContain("Yield");
  expect(await pageOf(await author.dropSpot({ plantName: "Kastanie" }))).toMatch(
    /also used for a poisonous plant: Horse chestnut.*model-labelled/s,
  );
});

test("a year's harvests total by plant, beside the year before's, while the spot is in sight", async () => {
  const [author, picker] = [await server.forager(), await server.forager()];
  const walnut = await author.dropSpot({ plantId: "juglans-regia" });
  const anyWalnut = await author.dropSpot({ plantId: "juglans" });
  for (const [date, spot, quantity, unit, snackType] of [
    ["2027-01-01", walnut, 1, "kg", "nut"],
    ["2027-12-31", anyWalnut, 500, "g", "nut"],
    ["2027-06-01", null, 70, "g", "nut"],
    ["2026-12-31", walnut, 200, "g", "nut"],
    ["2026-01-01", walnut, 3, "pieces", "apple"],
    ["2025-12-31", walnut, 9, "kg", "nut"],
  ] as const) {
    await logHarvest(picker, { date, spotId: spot?.id, quantity, unit, snackType });
  }
  const year = () => picker.call(harvestsApi.getHarvestYear, { query: { year: 2027 } });
  expect(await year()).toEqual({
    year: 2027,
    entryCount: 3,
    entryCountYearBefore: 2,
    totals: [
      { snackType: "apple", plantId: null, unit: "pieces", quantity: 0, yearBefore: 3 },
      { snackType: "nut", plantId: "juglans", unit: "g", quantity: 1500, yearBefore: 200 },
      { snackType: "nut", plantId: null, unit: "g", quantity: 70, yearBefore: 0 },
    ],
  });
  await author.call(spotsApi.updateSpot, { params: walnut, body: { visibility: "private" } });
  expect((await year()).totals.slice(1)).toMatchObject([
    { quantity: 500 },
    { plantId: null, quantity: 1070 },
  ]);
});
