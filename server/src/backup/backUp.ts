import { existsSync, statSync } from "node:fs";
import path from "node:path";
import type { Database } from "../db/database";
import { freeBytes, RESERVE_BYTES } from "../db/diskRoom";
import { isEmbedded } from "../db/embedded";
import { withLock } from "../db/locks";
import { migrationLevel } from "../db/migrations";
import { mayExist, withDatabaseAt, type DatabaseAddress } from "../db/openDatabase";
import {
  LAST_LINE,
  refuseExistingFile,
  rowCountOf,
  writeBackupFile,
  type BackupHeading,
} from "./backupFile";
import { tablesBytes } from "./catalogue";
import { withEmbeddedMoment } from "./embeddedMoment";
import { withPostgresMoment, type Moment } from "./moment";

export interface BackupOptions {
  onProgress?: (share: number) => void;
  signal?: AbortSignal;
}

/** Photos take more room in a backup than in their table, and all else far less. */
const BACKUP_BYTES_PER_TABLE_BYTE = 1.2;

/** A backup must never be what makes the database refuse writes. */
const LEFT_FREE_BYTES = 2 * RESERVE_BYTES;

function refuseWithoutRoom(folder: string, backupBytes: number): void {
  const missingMb = Math.ceil((backupBytes + LEFT_FREE_BYTES - freeBytes(folder)) / 1e6);
  if (missingMb <= 0) return;
  throw new Error(`There is no room for a backup in ${folder}. Free ${missingMb} MB or more.`);
}

async function* linesOf(
  { heading, shapes, batchesOf }: Moment,
  onBatch: (share: number) => void,
): AsyncIterable<string> {
  let saved = 0;
  yield JSON.stringify(heading);
  for (const shape of shapes) {
    yield JSON.stringify(shape.name);
    for await (const rows of batchesOf(shape)) {
      yield `[${rows.join(",")}]`;
      onBatch((saved += rows.length) / rowCountOf(heading));
    }
  }
  if (saved !== rowCountOf(heading)) throw new Error("The backup missed rows, so it was not kept.");
  yield LAST_LINE;
}

/** Saves one moment's state of an open database, which goes on reading and writing meanwhile. */
export function saveBackup(
  database: Database,
  { DATA_DIR }: DatabaseAddress,
  file: string,
  { onProgress, signal }: BackupOptions,
): Promise<BackupHeading> {
  const { db } = database;
  const folder = path.dirname(file);
  const sharesDisk = isEmbedded(db) && statSync(folder).dev === statSync(DATA_DIR).dev;

  async function write(moment: Moment): Promise<BackupHeading> {
    const lines = linesOf(moment, (share) => {
      if (sharesDisk) refuseWithoutRoom(folder, 0);
      onProgress?.(share);
    });
    await writeBackupFile(file, lines, signal);
    return moment.heading;
  }

  async function save(): Promise<BackupHeading> {
    if (sharesDisk)
      refuseWithoutRoom(folder, BACKUP_BYTES_PER_TABLE_BYTE * (await tablesBytes(db)));
    return (isEmbedded(db) ? withEmbeddedMoment : withPostgresMoment)(db, write);
  }
  return withLock(database, "backup", save, signal);
}

/** Backs up a database that it neither migrates nor creates. */
export async function backUp(
  address: DatabaseAddress,
  file: string,
  options: BackupOptions = {},
): Promise<BackupHeading> {
  refuseExistingFile(file);
  if (!existsSync(path.dirname(file))) throw new Error(`There is no folder ${path.dirname(file)}.`);
  const { DATABASE_URL, DATA_DIR } = address;
  const missing = new Error(
    `There is no Plumward database ${DATABASE_URL ? "at DATABASE_URL" : `in ${DATA_DIR}`}.`,
  );
  if (!mayExist(address)) throw missing;

  return withDatabaseAt(address, { migrations: null }, async (database) => {
    if ((await migrationLevel(database.db)) === 0) throw missing;
    return saveBackup(database, address, file, options);
  });
}
