import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterAll, beforeAll, expect, test } from "vitest";
import { tileAt } from "@/core/tiles";
import { TOWN_CENTRE, writeTown } from "@/dev/town/town";
import { addRegion } from "@/server/src/routing/regionFolder";
import { regionsDirectory } from "@/server/src/settings";
import { LINZ } from "@/test/support/factories";
import { startTestServer } from "@/test/support/testServer";
import { featuresOf, namesIn } from "./readTile";

const DATA_DIR = await mkdtemp(path.join(tmpdir(), "plumward-tiles-"));
let server;

beforeAll(async () => {
  server = await startTestServer({ environment: { DATA_DIR } });
});
afterAll(async () => {
  await server.close();
  await rm(DATA_DIR, { recursive: true });
});

const fetchTile = ({ z, x, y }, options?) => fetch(`${server.url}/tiles/${z}/${x}/${y}`, options);
const bytesOf = async (tile) => new Uint8Array(await (await fetchTile(tile)).arrayBuffer());

test("a region added while the server runs shows its streets, names, water and parks", async () => {
  const tile = tileAt(TOWN_CENTRE, 13);
  expect(featuresOf(await bytesOf(tile), "road")).toEqual([]);

  const extract = path.join(DATA_DIR, "town.osm.pbf");
  await writeTown(extract, {});
  await addRegion(regionsDirectory({ DATA_DIR }), extract);
  await server.runJobs();

  const bytes = await bytesOf(tile);
  expect(namesIn(bytes, "road")).toContain("High Street");
  expect(namesIn(bytes, "place")).toContain("Damsonford");
  for (const layer of ["water", "green", "areaName"])
    expect(featuresOf(bytes, layer).length).toBeGreaterThan(0);
  expect(featuresOf(bytes, "building")).toEqual([]);
  expect(featuresOf(await bytesOf(tileAt(TOWN_CENTRE, 14)), "building").length).toBeGreaterThan(0);
});

test("wide tiles name countries and the largest towns", async () => {
  expect(namesIn(await bytesOf(tileAt(LINZ, 4)), "country")).toContain("Austria");
  expect(namesIn(await bytesOf(tileAt(LINZ, 8)), "place")[0]).toBe("Linz");
});

test("a tile may be cached, and is not sent again while it is the same", async () => {
  const tile = tileAt(LINZ, 3);
  const { headers } = await fetchTile(tile);
  expect(headers.get("cache-control")).toContain("public, max-age=");
  const again = await fetchTile(tile, {
    cache: "no-cache",
    headers: { "If-None-Match": headers.get("etag") },
  });
  expect(again.status).toBe(304);
});

test.each([
  [15, 0, 0],
  [2, 4, 0],
  [2, 0, -1],
  [2, 1.5, 0],
  ["two", 0, 0],
])("there is no tile %s/%s/%s", async (z, x, y) => {
  const response = await fetchTile({ z, x, y });
  expect(response.status).toBe(400);
  expect((await response.json()).error.message).toContain("A tile's");
});
