import { spawn } from "node:child_process";
import { writeFileSync } from "node:fs";
import path from "node:path";
import { createInterface } from "node:readline";
import { expect, test } from "vitest";
import { packageFile } from "@/server/src/packageFiles";
import { geoTiffOf } from "../server/routing/terrainFiles";
import { extractOf, STREET } from "../server/routing/tinyMaps";
import { realServers } from "../support/realServer";
import { scratchFolders } from "../support/scratch";

const HEAP_MEGABYTES = 320;
const MAX_MEGABYTES = 700;
/** A run that takes this long is stuck, however busy the machine is. */
const STUCK_MS = 30_000;
/** FUZZ_FACTOR=10 searches ten times as far. */
const FACTOR = Number(process.env.FUZZ_FACTOR ?? 1);

const rig = realServers();
const newFolder = scratchFolders();

function folderWithWholeFiles() {
  const folder = newFolder();
  const extract = extractOf({
    nodes: {
      a: [0, 0, { place: "village", name: "Damsonford" }],
      b: [200, 0, { barrier: "gate" }],
      c: [200, 200],
      d: [0, 200, { natural: "tree", genus: "Malus" }],
    },
    ways: {
      ab: { ...STREET, name: "Kiln Lane" },
      bc: STREET,
      cda: { highway: "path" },
      ac: { waterway: "river" },
      abcda: { leisure: "park" },
    },
    relations: [
      ["from:ab via:b to:bc", { type: "restriction", restriction: "no_left_turn" }],
      ["outer:abcda", { type: "multipolygon", landuse: "forest" }],
    ],
  });
  const keys = { GTModelTypeGeoKey: 2, GeographicTypeGeoKey: 4326 };
  writeFileSync(path.join(folder, "whole.osm.pbf"), extract);
  writeFileSync(
    path.join(folder, "whole.tif"),
    geoTiffOf([14, 48], 1e-3, 12, () => 300, keys),
  );
  return folder;
}

test.each([
  ["lists", 1500],
  ["extracts", 1000],
  ["heights", 1000],
  ["backups", 100],
])(
  "damaged %s end in a result or a clear refusal, within a cap on memory and time",
  async (target, count) => {
    const lastSeed = count * FACTOR;
    const program = [
      packageFile("test/support/fuzz/fuzzProgram.ts"),
      target,
      folderWithWholeFiles(),
      "1",
      `${lastSeed}`,
    ];
    const database = target === "backups" && (await rig.installation("PostgreSQL"));
    const child = spawn(
      process.execPath,
      [`--max-old-space-size=${HEAP_MEGABYTES}`, "--import=tsx", ...program],
      {
        env: { ...process.env, ...database },
        stdio: ["ignore", "pipe", "inherit"],
      },
    );
    const watchdog = setTimeout(() => child.kill("SIGKILL"), STUCK_MS);
    const runs = [];
    for await (const line of createInterface(child.stdout)) {
      watchdog.refresh();
      runs.push(JSON.parse(line));
    }
    clearTimeout(watchdog);

    expect.soft(runs.filter(({ outcome }) => !["read", "refused"].includes(outcome))).toEqual([]);
    expect.soft(runs.find(({ megabytes }) => megabytes > MAX_MEGABYTES)).toBeUndefined();
    expect(runs.length, "the last seed whose run ended").toBe(lastSeed);
    expect(runs.map(({ outcome }) => outcome)).toEqual(expect.arrayContaining(["read", "refused"]));
  },
);
