// Keeps a database and a backup as this release writes them, for every later release to open.
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { startFakeBackend } from "@/dev/fakeBackend";
import { backUp } from "@/server/src/backup/backUp";
import { openEmbedded } from "@/server/src/db/embedded";
import { VERSION } from "@/server/src/packageFiles";
import { busyAccount } from "./busyAccount";
import { answersTo, FIXED_ADDRESS, storedFilesOf } from "./storedData";
import { testServerOf } from "./testServer";

const files = storedFilesOf(VERSION);
// This fails for a release that has its files already.
fs.mkdirSync(path.dirname(files.backup));

const DATA_DIR = fs.mkdtempSync(path.join(os.tmpdir(), "plumward-"));
const database = await openEmbedded(DATA_DIR);
const server = testServerOf(await startFakeBackend(database, FIXED_ADDRESS), database);
const { owner, friendSpot, things } = await busyAccount(server);
const answers = await answersTo(server, owner.token, [
  ...["/me", "/subscription", "/cosmetics", "/leaderboard", "/feed", "/blocks", "/groups"],
  ...["/collections", "/routes", "/harvests", "/zones", "/pushes", "/reminders"],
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
