import { createReadStream, createWriteStream } from "node:fs";
import { mkdir, open, stat, writeFile, type FileHandle } from "node:fs/promises";
import { basename, dirname, join } from "node:path";
import { pipeline } from "node:stream/promises";
import { z } from "zod";
import type { RegionSources } from "./prepareRegion";
import { DAMAGED, decodeRegion, encodeRegion } from "./regionBytes";
import { REGION_FORMAT, type RegionData } from "./regionData";

/*
 * A region file is the signature; its format and the length of its contents list as 32-bit numbers;
 * that list as JSON; the extract and the terrain files as they were given; and the prepared region.
 * Only the last may change with the format, so that every later release can prepare it again.
 */
const SIGNATURE = "PLUMWARD MAP";
const [FORMAT_AT, LIST_LENGTH_AT, LIST_AT] = [12, 16, 20];

/** The extract comes first. */
const listSchema = z.array(z.object({ name: z.string(), bytes: z.int().positive() })).min(1);

interface Contents {
  format: number;
  /** Undefined if the list cannot be read. The first format has none. */
  kept: { name: string; start: number; end: number }[] | undefined;
}

export async function writeRegionFile(
  path: string,
  { extract, terrain }: RegionSources,
  data: RegionData,
): Promise<void> {
  const prepared = encodeRegion(data);
  const files = [extract, ...terrain];
  const entries = files.map(async (file) => ({
    name: basename(file),
    bytes: (await stat(file)).size,
  }));
  const list = Buffer.from(JSON.stringify(await Promise.all(entries)));
  const head = Buffer.alloc(LIST_AT);
  head.write(SIGNATURE);
  head.writeUInt32LE(REGION_FORMAT, FORMAT_AT);
  head.writeUInt32LE(list.length, LIST_LENGTH_AT);
  async function* pieces(): AsyncIterable<Uint8Array> {
    yield* [head, list];
    for (const file of files) yield* createReadStream(file, { highWaterMark: 2 ** 20 });
    yield* prepared;
  }
  await writeFile(path, pieces(), { flush: true });
}

export function readRegionFile(path: string): Promise<RegionData> {
  return withContents(path, async ({ format, kept }, file) => {
    if (format !== REGION_FORMAT) throw new Error("it was prepared by another version of Plumward");
    if (!kept) throw new Error(DAMAGED);
    return decodeRegion(await readUpTo(file, kept[kept.length - 1].end, Infinity));
  });
}

/** A later format is left alone, or two releases on one folder would undo each other's work. */
export function isRenewable(path: string): Promise<boolean> {
  return withContents(path, async ({ format, kept }) => format < REGION_FORMAT && !!kept).catch(
    () => false,
  );
}

/** Each goes in a folder of its own, since a tile is placed by its name and two may share one. */
export function unpackSources(path: string, folder: string): Promise<RegionSources> {
  return withContents(path, async ({ kept }) => {
    if (!kept) throw new Error(DAMAGED);
    const files = kept.map(({ name }, index) => join(folder, String(index), basename(name)));
    for (const [index, { start, end }] of kept.entries()) {
      await mkdir(dirname(files[index]), { recursive: true });
      await pipeline(
        createReadStream(path, { start, end: end - 1 }),
        createWriteStream(files[index]),
      );
    }
    const [extract, ...terrain] = files;
    return { extract, terrain };
  });
}

async function withContents<Result>(
  path: string,
  work: (contents: Contents, file: FileHandle) => Promise<Result>,
): Promise<Result> {
  const file = await open(path);
  try {
    const head = await readUpTo(file, 0, LIST_AT);
    const isSigned = head.length === LIST_AT && head.toString("latin1", 0, FORMAT_AT) === SIGNATURE;
    if (!isSigned) throw new Error(DAMAGED);
    const list = await readUpTo(
      file,
      LIST_AT,
      Math.min(2 ** 20, head.readUInt32LE(LIST_LENGTH_AT)),
    );
    return await work({ format: head.readUInt32LE(FORMAT_AT), kept: keptIn(list) }, file);
  } finally {
    await file.close();
  }
}

function keptIn(list: Buffer): Contents["kept"] {
  try {
    let end = LIST_AT + list.length;
    const entries = listSchema.parse(JSON.parse(list.toString()));
    return entries.map(({ name, bytes }) => ({ name, start: end, end: (end += bytes) }));
  } catch {
    return undefined;
  }
}

async function readUpTo(
  file: FileHandle,
  start: number,
  most: number,
): Promise<Buffer<ArrayBuffer>> {
  const length = Math.max(0, Math.min(most, (await file.stat()).size - start));
  const bytes = Buffer.allocUnsafeSlow(length);
  for (let done = 0; done < length;) {
    const { bytesRead } = await file.read(bytes, done, length - done, start + done);
    if (bytesRead === 0) throw new Error(DAMAGED);
    done += bytesRead;
  }
  return bytes;
}
