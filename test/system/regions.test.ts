import { once } from "node:events";
import { watch } from "node:fs";
import { readdir, readFile, rm, writeFile } from "node:fs/promises";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { startRealServer } from "@/bench/routing/planServers";
import { offsetBy } from "@/core/geo";
import { runPlumward, spawnPlumward } from "@/dev/serverProcess";
import { writeHill } from "@/dev/town/hill";
import { encodePbf } from "@/dev/town/pbfWriter";
import { draftTowns, TOWN_CENTRE, writeTown } from "@/dev/town/town";
import { REGION_FORMAT } from "@/server/src/routing/regionData";
import { scratchFolder } from "../server/routing/tinyMaps";
import { apiClient } from "../support/apiClient";

const TOWN = encodePbf(draftTowns({ radiusM: 600 }));

async function operator() {
  const DATA_DIR = await scratchFolder();
  const extract = join(DATA_DIR, "Town-latest.osm.pbf");
  await writeFile(extract, TOWN);
  const regions = (...args: string[]) => runPlumward(["regions", ...args], { DATA_DIR });
  return { DATA_DIR, folder: join(DATA_DIR, "regions"), extract, regions };
}

async function startMirror() {
  const server = createServer(({ url }, response) => {
    if (url === "/vale-latest.osm.pbf") response.writeHead(302, { location: "/today" }).end();
    else if (url === "/today") response.end(TOWN);
    else if (url === "/page.osm.pbf") response.end("<html>Please sign in</html>");
    else if (url === "/dropped.osm.pbf") {
      response.writeHead(200, { "content-length": TOWN.length });
      response.write(TOWN.subarray(0, 1000), () => response.destroy());
    } else response.writeHead(404).end();
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => void server.close());
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

const PATIENCE = { timeout: 30_000, interval: 500 };

async function legInTown({ url, token }) {
  const body = { mode: "cycle", stops: [TOWN_CENTRE, offsetBy(TOWN_CENTRE, 300, 300)] };
  return (await apiClient(url, token).request("post", "/routes/plan", body)).body.legs[0];
}

const oneLineFailure = (reason: string) => ({
  exitCode: 1,
  stderr: expect.stringMatching(new RegExp(`^plumward: .*${reason}.*\n$`)),
});

test("a running server routes on a region once it is added, and stops once it is removed", async () => {
  const { DATA_DIR, extract, regions } = await operator();
  const server = await startRealServer({ DATA_DIR });
  onTestFinished(async () => void (await server.stop()));
  const isEstimated = async () => (await legInTown(server)).estimated;
  expect((await regions("list")).stdout).toContain("There are no regions");
  expect(await isEstimated()).toBe(true);

  expect((await regions("add", extract)).stdout).toMatch(
    /^Reading.*walking.*cycling.*driving.*\nAdded town: \d+ km/s,
  );
  expect((await regions("list")).stdout).toMatch(
    /^town: \d+ km of ways from 52\.\d\d, -3\.\d\d .* MB.*\n$/,
  );
  await expect.poll(isEstimated, PATIENCE).toBe(false);

  expect((await regions("remove", "town")).stdout).toBe("Removed town.\n");
  await expect.poll(isEstimated, PATIENCE).toBe(true);
  expect(await regions("remove", "town")).toMatchObject(oneLineFailure("no region named"));
});

test("a server prepares an earlier release's region again unaided, with its terrain", async () => {
  const { DATA_DIR, folder, extract, regions } = await operator();
  const tile = await writeHill(DATA_DIR);
  expect((await regions("add", extract, "--terrain", tile)).stdout).toContain("with terrain.");
  await Promise.all([rm(extract), rm(tile)]);
  const path = join(folder, "town.region");
  await writeFile(path, (await readFile(path)).with(12, REGION_FORMAT - 1));

  const server = await startRealServer({ DATA_DIR });
  onTestFinished(async () => void (await server.stop()));
  await expect
    .poll(async () => (await legInTown(server)).ascentM ?? 0, PATIENCE)
    .toBeGreaterThan(30);
  expect((await regions("renew")).stdout).toBe("No region needs renewing.\n");
});

test("an extract is added from a URL, and a failed download changes nothing", async () => {
  const { folder, regions } = await operator();
  const mirror = await startMirror();
  expect((await regions("add", `${mirror}/vale-latest.osm.pbf`)).stdout).toMatch(
    /^Downloading.*Added vale/s,
  );
  const before = await readFile(join(folder, "vale.region"));
  for (const [file, reason] of [
    ["missing.osm.pbf", "the server answered 404"],
    ["dropped.osm.pbf", "Could not download"],
    ["page.osm.pbf", "/page.osm.pbf is not an OpenStreetMap extract"],
  ]) {
    expect(await regions("add", `${mirror}/${file}`, "--name", "vale")).toMatchObject(
      oneLineFailure(reason),
    );
  }
  expect(await readdir(folder)).toEqual(["vale.region"]);
  expect(before.equals(await readFile(join(folder, "vale.region")))).toBe(true);
});

test("a file that is missing or cut short is refused in one line", async () => {
  const { extract, regions } = await operator();
  expect(await regions("add", `${extract}.gone`)).toMatchObject(oneLineFailure("There is no file"));
  await writeFile(extract, TOWN.subarray(0, TOWN.length / 2));
  expect(await regions("add", extract)).toMatchObject(oneLineFailure("is cut short"));
});

test("kill -9 while a region is prepared or written leaves a whole one, and a retry works", async () => {
  const { DATA_DIR, folder, extract, regions } = await operator();
  await regions("add", extract);
  const before = (await regions("list")).stdout;
  await writeTown(extract, { townCount: 9 });
  const startAdding = () => spawnPlumward(["regions", "add", extract], { DATA_DIR });

  const preparing = startAdding();
  preparing.stdout.once("data", () => preparing.kill("SIGKILL"));
  expect(await once(preparing, "exit")).toEqual([null, "SIGKILL"]);
  expect((await regions("list")).stdout).toBe(before);

  const writing = startAdding();
  const watcher = watch(folder, () => writing.kill("SIGKILL"));
  await once(writing, "exit");
  watcher.close();
  const afterKill = (await regions("list")).stdout;

  expect((await regions("add", extract)).stdout).toContain("Replaced town");
  const after = (await regions("list")).stdout;
  expect(after).not.toBe(before);
  // The write takes milliseconds, so on a busy machine the kill can come just after it.
  expect([before, after]).toContain(afterKill);
});
