import { createReadStream, existsSync } from "node:fs";
import { open, readdir, rename, rm } from "node:fs/promises";
import path from "node:path";
import { pipeline as connect } from "node:stream";
import { pipeline } from "node:stream/promises";
import { constants, createGunzip, createGzip } from "node:zlib";
import { z } from "zod";
import { tryFileLock } from "../db/fileLock";

/*
 * A backup is gzipped text with one JSON value to a line: the heading, then for each table its
 * name followed by batches of rows, then `null`. A row is an array of PostgreSQL's text for each
 * column, which every version of either engine reads back exactly.
 */

export const BACKUP_FORMAT = "Plumward backup";
export const LAST_LINE = "null";
const CHUNK_BYTES = 1 << 18;
const DRAFT_ENDING = ".plumward.partial";

const headingSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  release: z.string(),
  migrationLevel: z.int().positive(),
  madeAt: z.string(),
  tables: z.array(z.object({ name: z.string(), columns: z.array(z.string()), rowCount: z.int() })),
  sequences: z.array(z.object({ name: z.string(), lastValue: z.string() })),
});

export type BackupHeading = z.output<typeof headingSchema>;

export function rowCountOf({ tables }: BackupHeading): number {
  return tables.reduce((sum, { rowCount }) => sum + rowCount, 0);
}

export function refuseExistingFile(file: string): void {
  if (existsSync(file)) throw new Error(`${file} already exists. Choose another name.`);
}

/** A kill leaves a draft behind. One that is still being written is locked. */
export async function removeAbandonedDrafts(folder: string): Promise<void> {
  for (const name of await readdir(folder)) {
    if (!name.endsWith(DRAFT_ENDING)) continue;
    const unlock = tryFileLock(path.join(folder, name));
    if (unlock) await rm(path.join(folder, name)).finally(unlock);
  }
}

/** The file appears whole and read back, or not at all. Only its owner can read it. */
export async function writeBackupFile(
  file: string,
  lines: AsyncIterable<string>,
  signal?: AbortSignal,
): Promise<void> {
  await removeAbandonedDrafts(path.dirname(file));
  const draft = file + DRAFT_ENDING;
  const handle = await open(draft, "wx", 0o600);
  const unlock = tryFileLock(draft);
  async function* text(): AsyncIterable<string> {
    for await (const line of lines) yield `${line}\n`;
  }
  try {
    await pipeline(
      text,
      createGzip({ level: constants.Z_BEST_SPEED, chunkSize: CHUNK_BYTES }),
      handle.createWriteStream({ flush: true }),
      { signal },
    );
    await refuseDamagedFile(draft, signal);
    refuseExistingFile(file);
    await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
    unlock?.();
  }
}

/** Not node:readline, which reads a thousand lines ahead and also ends one at U+2028. */
async function* linesOf(file: string): AsyncGenerator<string> {
  const text = connect(
    createReadStream(file),
    createGunzip({ chunkSize: CHUNK_BYTES }),
    () => {},
  ).setEncoding("utf8");
  let unfinished = "";
  for await (const chunk of text as AsyncIterable<string>) {
    const lines = chunk.split("\n");
    lines[0] = unfinished + lines[0];
    unfinished = lines.pop() ?? "";
    yield* lines;
  }
}

export async function readHeading(file: string): Promise<BackupHeading> {
  if (!existsSync(file)) throw new Error(`There is no file ${file}.`);
  const lines = linesOf(file);
  try {
    return headingSchema.parse(JSON.parse((await lines.next()).value));
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === "EACCES") throw error;
    throw new Error(`${file} is not a Plumward backup, or its start is damaged.`);
  } finally {
    await lines.return(undefined);
  }
}

export function damaged(file: string, cause?: unknown): Error {
  return new Error(`${file} is cut short or damaged.`, { cause });
}

/** Each batch of rows as its JSON. A damaged file may fail only at its end. */
export async function* readBatches(file: string): AsyncGenerator<{ table: string; json: string }> {
  let [table, line] = ["", ""];
  try {
    for await (line of linesOf(file)) {
      if (line.startsWith('"')) table = JSON.parse(line);
      if (line.startsWith("[")) yield { table, json: line };
    }
  } catch (error) {
    throw damaged(file, error);
  }
  if (line !== LAST_LINE) throw damaged(file);
}

/** Reads the whole file, which also tests its checksum. */
export async function refuseDamagedFile(file: string, signal?: AbortSignal): Promise<void> {
  const batches = readBatches(file);
  while (!(await batches.next()).done) signal?.throwIfAborted();
}
