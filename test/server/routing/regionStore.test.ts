import { readdir, readFile, rm, utimes, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { expect, test } from "vitest";
import { hgtTile } from "@/dev/town/hill";
import { REGION_FORMAT } from "@/server/src/routing/regionData";
import {
  addRegion,
  outdatedRegions,
  regionNameFrom,
  removeRegion,
  renewRegion,
} from "@/server/src/routing/regionFolder";
import { openRegionStore, type RegionStore } from "@/server/src/routing/regionStore";
import { extractOf, ORIGIN, scratchFolder, STREET } from "./tinyMaps";

const namesIn = (store: RegionStore) => store.regions().map((region) => region.name);

async function setUp() {
  const folder = await scratchFolder();
  const [directory, file] = [join(folder, "regions"), join(folder, "lane.osm.pbf")];
  async function add(name: string, lengthM = 500) {
    await writeFile(
      file,
      extractOf({
        nodes: { a: [0, 0], b: [lengthM, 0] },
        ways: { ab: { ...STREET, name: "Rue d'Été" } },
      }),
    );
    return addRegion(directory, file, { name });
  }
  return { directory, file, add };
}

test("a region comes back from its file as it was prepared", async () => {
  const { directory, add } = await setUp();
  const prepared = await add("lane");
  expect((await openRegionStore(directory)).regions()[0].data).toEqual(prepared.data);
});

test("an open store picks up regions that are added, replaced and removed", async () => {
  const { directory, add } = await setUp();
  const store = await openRegionStore(directory);
  expect(store.regions()).toEqual([]);

  await add("north");
  await add("south");
  await store.refresh();
  const both = store.regions();
  expect(namesIn(store)).toEqual(["north", "south"]);
  await store.refresh();
  expect(store.regions()).toBe(both);

  await add("south", 900);
  await store.refresh();
  expect(store.regions()[0]).toBe(both[0]);
  expect(store.regions()[1].data.network.lengthM[0]).toBeCloseTo(900, 0);

  await removeRegion(directory, "North");
  await store.refresh();
  expect(namesIn(store)).toEqual(["south"]);
});

test.each<[string, (file: Buffer) => Uint8Array, string]>([
  ["is cut short", (file) => file.subarray(0, -8), "its file is damaged"],
  ["is empty", () => new Uint8Array(), "its file is damaged"],
  ["has a changed byte", (file) => file.with(-20, ~file.at(-20)!), "its file is damaged"],
  [
    "has another format",
    (file) => file.with(12, 99),
    "it was prepared by another version of Plumward",
  ],
])("a region file that %s is reported once, and the others work", async (_, spoil, reason) => {
  const { directory, add } = await setUp();
  await add("good");
  await writeFile(
    join(directory, "bad.region"),
    spoil(await readFile(join(directory, "good.region"))),
  );
  const store = await openRegionStore(directory);
  expect(namesIn(store)).toEqual(["good"]);
  await expect(store.refresh()).rejects.toThrow(
    `The region "bad" cannot be used: ${reason}. Add it again.`,
  );
  await store.refresh();

  await add("bad");
  await store.refresh();
  expect(namesIn(store)).toEqual(["bad", "good"]);
});

test("an earlier release's region is prepared again from what its own file keeps", async () => {
  const { directory, file, add } = await setUp();
  await add("lane");
  const [name, bytes] = hgtTile(ORIGIN, ({ lng }) => 3000 * (lng - ORIGIN.lng), 61);
  const tile = join(directory, "..", name);
  await writeFile(tile, bytes);
  const { data } = await addRegion(directory, file, { terrain: [tile] });
  await Promise.all([rm(file), rm(tile)]);
  const path = join(directory, "lane.region");
  await writeFile(path, (await readFile(path)).with(12, REGION_FORMAT - 1));
  // Release 1.0.0 kept nothing: its format is followed by a checksum and the prepared data.
  await writeFile(
    join(directory, "first.region"),
    "PLUMWARD MAP\x01\0\0\0\x5e\x11\x42\x07\x02\0\0\0{}",
  );

  const store = await openRegionStore(directory);
  await expect(store.refresh()).rejects.toThrow(/"first".*Add it again.*"lane".*regions renew/);
  expect(await outdatedRegions(directory)).toEqual(["lane"]);
  await renewRegion(directory, "lane");
  await store.refresh();
  expect(store.regions()[0].data).toEqual(data);
  expect(await readdir(directory)).toEqual(["first.region", "lane.region"]);
});

test("a refused extract leaves the region of its name as it was", async () => {
  const { directory, file, add } = await setUp();
  await add("lane");
  const before = await readFile(join(directory, "lane.region"));
  await writeFile(file, (await readFile(file)).subarray(0, -1));
  await expect(addRegion(directory, file)).rejects.toThrow(
    `${file} is cut short. Download it again.`,
  );
  await expect(addRegion(directory, directory)).rejects.toThrow(`There is no file ${directory}.`);
  expect(await readdir(directory)).toEqual(["lane.region"]);
  expect(await readFile(join(directory, "lane.region"))).toEqual(before);
});

test("what a killed command left behind is cleared, and a running one's file is not", async () => {
  const { directory, add } = await setUp();
  await add("lane");
  for (const name of ["killed", "running"])
    await writeFile(join(directory, `${name}.partial`), "x");
  await utimes(join(directory, "killed.partial"), 0, 0);
  await add("lane");
  expect(await readdir(directory)).toEqual(["lane.region", "running.partial"]);
});

test("removing an unknown region names the ones there are", async () => {
  const { directory, add } = await setUp();
  await add("lane");
  await expect(removeRegion(directory, "lame")).rejects.toThrow(
    'There is no region named "lame". The regions are: lane.',
  );
});

test.each([
  ["maps/Andorra-latest.osm.pbf", "andorra"],
  ["Upper Austria.PBF", "upper-austria"],
  ["Zürich", "zürich"],
  ["../../escape", "escape"],
])("%s makes the region %s", (text, name) => {
  expect(regionNameFrom(text)).toBe(name);
});

test("a name needs a letter or a digit", () => {
  expect(() => regionNameFrom("..")).toThrow("needs a letter or a digit");
});
