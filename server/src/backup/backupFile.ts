import { createReadStream, createWriteStream, existsSync } from "node:fs";
import { rename, rm } from "node:fs/promises";
import { pipeline as connect } from "node:stream";
import { pipeline } from "node:stream/promises";
import { constants, createGunzip, createGzip } from "node:zlib";
import { z } from "zod";

/*
 * A backup is gzipped text with one JSON value to a line: the heading, then for each table its
 * name followed by batches of rows, then `null`. A row is an array of PostgreSQL's text for each
 * column, which every version of either engine reads back exactly.
 */

export const BACKUP_FORMAT = "Plumward backup";
export const LAST_LINE = "null";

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

/** The file appears whole or not at all, and only its owner can read it. */
export async function writeBackupFile(file: string, lines: AsyncIterable<string>): Promise<void> {
  const draft = `${file}.${process.pid}.partial`;
  async function* text(): AsyncIterable<string> {
    for await (const line of lines) yield `${line}\n`;
  }
  try {
    await pipeline(
      text,
      createGzip({ level: constants.Z_BEST_SPEED }),
      createWriteStream(draft, { flags: "wx", mode: 0o600, flush: true }),
    );
    refuseExistingFile(file);
    await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
}

/** Not node:readline, which reads a thousand lines ahead and also ends one at U+2028. */
async function* linesOf(file: string): AsyncGenerator<string> {
  const text = connect(
    createReadStream(file),
    createGunzip({ chunkSize: 1 << 18 }),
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
