// Keeps a database, a backup and a phone's storage as this release writes them, for every later release to open.
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { importsApi } from "@/core/api/imports";
import { startFakeBackend } from "@/dev/fakeBackend";
import { backUp } from "@/server/src/backup/backUp";
import { openEmbedded } from "@/server/src/db/embedded";
import { VERSION } from "@/server/src/packageFiles";
import { busyAccount } from "./busyAccount";
import { shareRoute } from "./routeActs";
import { answersTo, FIXED_ADDRESS, storedFilesOf } from "./storedData";
import { storedDeviceFile } from "./storedDevice";
import { testServerOf } from "./testServer";
import { writeStoredDevice } from "./writeStoredDevice";

const files = storedFilesOf(VERSION);
// This fails for a release that has its files already.
fs.mkdirSync(path.dirname(files.backup));

const DATA_DIR = fs.mkdtempSync(path.join(os.tmpdir(), "plumward-"));
const database = await openEmbedded(DATA_DIR);
const server = testServerOf(await startFakeBackend(database, FIXED_ADDRESS), database);
const { owner, friendSpot, things } = await busyAccount(server);
await shareRoute(owner, things.route);
await owner.call(importsApi.importSpots, {
  query: { fileName: "list.csv" },
  body: Buffer.from("name,lat,lng\nWalnut,48.31,14.3"),
});
await writeStoredDevice(server, storedDeviceFile(VERSION));
const answers = await answersTo(server, owner.token, [
  ...["/me", "/subscription", "/cosmetics", "/leaderboard", "/feed", "/blocks", "/groups"],
  ...["/collections", "/routes", "/harvests", "/zones", "/pushes", "/reminders"],
  ...["/inbox", "/me/imports", `/routes/${things.route.id}`],
  `/spots/${friendSpot.id}/corrections`,
  `/spots/${things.privateSpot.id}/visits`,
  "/map?bbox=-180,-90,180,90&zoom=1",
  `/foragers/${owner.id}/spots`,
  `/spots/${friendSpot.id}/comments`,
  `/spots/${things.groupSpot.id}/comments`,
  `/spots/${things.privateSpot.id}/photos/${things.photo.id}`,
]);
await server.close();
await database.close();

await backUp({ DATA_DIR }, files.backup);
execFileSync("tar", ["-cJf", files.database, "-C", DATA_DIR, "database"]);
fs.writeFileSync(files.answers, JSON.stringify({ at: new Date(), token: owner.token, answers }));
fs.rmSync(DATA_DIR, { recursive: true });
