import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { gunzipSync, gzipSync } from "node:zlib";
import { TransactionRollbackError } from "drizzle-orm";
import { spotFields } from "@/core/api/spots";
import type { Dice } from "@/dev/town/Dice";
import { frame, message } from "@/dev/town/pbfWriter";
import { readHeading, refuseDamagedFile } from "@/server/src/backup/backupFile";
import { withFirstMigrations } from "@/server/src/backup/migrationLevels";
import { loadRows } from "@/server/src/backup/rowLoading";
import { MIGRATIONS } from "@/server/src/db/migrations";
import { openDatabase } from "@/server/src/db/openDatabase";
import { readMemberList } from "@/server/src/features/imports/listedSpots";
import { surveyInventory } from "@/server/src/features/inventories/inventoryTrees";
import { packageFile } from "@/server/src/packageFiles";
import { forEachBlock } from "@/server/src/routing/osm/pbfBlocks";
import { addRegion } from "@/server/src/routing/regionFolder";
import { readTerrain } from "@/server/src/routing/terrain/readTerrain";
import { kmlOf, workbookParts, zipOf } from "../listFiles";
import { mutated, mutatedWithin } from "./mutations";

/** Prepares in a folder, and gives what reads one damaged file. */
type Target = (folder: string) => Promise<(dice: Dice) => Promise<unknown>>;

function saved(folder: string, name: string, bytes: Uint8Array) {
  writeFileSync(path.join(folder, name), bytes);
  return path.join(folder, name);
}

const zipped = (parts: Record<string, string | Buffer>, dice: Dice) =>
  mutatedWithin(
    Object.values(parts),
    (changed) =>
      zipOf(Object.fromEntries(Object.keys(parts).map((name, at) => [name, changed[at]]))),
    dice,
  );

const lists: Target = async (folder) => {
  const rows = [
    ["id", "name", "lat", "lng", "note", "season", "ripe from", "access", "visibility"],
    [1, "Malus domestica 'Topaz'", 47.1, 9.5, "By the wall", "Aug-Oct", "", "public", ""],
    [2, "Apfel und Birne", "47°9'N", "9°30'E", "", "", "15.8.", "ask", "private"],
  ];
  const feature = {
    geometry: { type: "Point", coordinates: [9.5, 47.1] },
    properties: {
      snackType: "fig",
      plantName: "Fig",
      description: "By the wall",
      seasonMonths: [8],
    },
  };
  const kml = kmlOf("<name>Fig</name><description><![CDATA[A<br>b &amp; c]]></description>", "");
  const texts = [
    rows.map((row) => row.join(";")).join("\r\n"),
    'species,common name,geometry\nPrunus,"Cherry, sweet",POINT (9.5 47.1)\nPyrus,,"47.2, 9.6"',
    JSON.stringify({ crs: { name: "EPSG:4326" }, features: [feature, feature] }),
    kml,
    '<gpx><wpt lat="47" lon="9"><name>Fig</name><desc>Sweet</desc></wpt><rte><rtept lat="1" lon="1"/></rte></gpx>',
  ];
  return async (dice) => {
    const bytes = dice.chance(0.7)
      ? mutated(dice.pick(texts), dice)
      : zipped(dice.pick([workbookParts(rows), { "doc.kml": kml }]), dice);
    if (dice.chance(0.3)) return String(await surveyInventory(saved(folder, "list", bytes), {}));
    for (const spot of (await readMemberList(Buffer.from(bytes))).spots)
      spotFields.parse({ ...spot, visibility: "private", groupId: null });
  };
};

const extracts: Target = async (folder) => {
  const blocks: Uint8Array[] = [];
  await forEachBlock(path.join(folder, "whole.osm.pbf"), (block) => blocks.push(block));
  const framed = (type, block) =>
    frame(
      type,
      message((pbf) => pbf.writeBytesField(1, block)),
    );
  const pack = (parts) =>
    Buffer.concat([
      framed("OSMHeader", Buffer.of()),
      ...parts.map((part) => framed("OSMData", part)),
    ]);
  return (dice) => {
    const file = saved(folder, "map.osm.pbf", mutatedWithin(blocks, pack, dice));
    return dice.chance(0.2) ? surveyInventory(file, {}) : addRegion(folder, file);
  };
};

const heights: Target = async (folder) => {
  const [tiff, tile] = [readFileSync(path.join(folder, "whole.tif")), Buffer.alloc(2 * 21 ** 2, 1)];
  return (dice) => {
    const [name, bytes] = dice.pick<() => [string, Uint8Array]>([
      () => ["hills.tif", mutated(tiff, dice)],
      () => ["hills.tif", mutated(tiff, dice)],
      () => ["N48E014.hgt.gz", mutatedWithin([tile], ([part]) => gzipSync(part), dice)],
      () => ["tiles.zip", zipped({ "N48E014.hgt": tile }, dice)],
    ])();
    return readTerrain(saved(folder, name, bytes), [13.99, 47.99, 14.01, 48.01]);
  };
};

const backups: Target = async (folder) => {
  const whole = packageFile("test/fixtures/server/1.0.0/backup");
  const text = String(gunzipSync(readFileSync(whole)));
  const address = { DATA_DIR: folder, DATABASE_URL: process.env.DATABASE_URL };
  const { db } = await withFirstMigrations(
    MIGRATIONS,
    (await readHeading(whole)).migrationLevel,
    (migrations) => openDatabase(address, { migrations }),
  );
  return async (dice) => {
    const file = saved(
      folder,
      "backup",
      mutatedWithin([text], ([part]) => gzipSync(part), dice),
    );
    const heading = await readHeading(file);
    await refuseDamagedFile(file);
    await db
      .transaction((tx) => loadRows(tx, file, heading, () => {}).then(() => tx.rollback()))
      .catch((error) => error instanceof TransactionRollbackError || Promise.reject(error));
  };
};

export const TARGETS = { lists, extracts, heights, backups };
