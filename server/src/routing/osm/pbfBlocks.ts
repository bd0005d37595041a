import { open, type FileHandle } from "node:fs/promises";
import { inflateSync } from "node:zlib";
import { PbfReader } from "pbf";
import { ExtractError } from "./elements";

// The format's own limits.
const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOB_BYTES = 32 * 1024 * 1024;

const KNOWN_FEATURES = new Set(["OsmSchema-V0.6", "DenseNodes"]);
const OTHER_COMPRESSIONS: Record<number, string> = { 4: "LZMA", 5: "bzip2", 6: "LZ4", 7: "zstd" };

const NOT_A_PBF = "is not an OpenStreetMap extract in the .osm.pbf format.";
const CUT_SHORT = "is cut short. Download it again.";
const DAMAGED = "is damaged. Download it again.";

/** Unpacks each data block of an `.osm.pbf` file in turn, with the share of the file read. */
export async function forEachBlock(
  path: string,
  visit: (block: Uint8Array, shareRead: number) => void,
): Promise<void> {
  const file = await open(path);
  try {
    const { size } = await file.stat();
    const first = await readBlobHeader(file, 0).catch(() => undefined);
    if (first?.type !== "OSMHeader") throw new ExtractError(NOT_A_PBF);
    for (let offset = 0; offset < size;) {
      const { type, blobOffset, blobBytes } = await readBlobHeader(file, offset);
      const blob = await readExactly(file, blobOffset, blobBytes);
      offset = blobOffset + blobBytes;
      if (type === "OSMHeader") decoding(() => checkFeatures(unpack(blob)));
      if (type === "OSMData") visit(unpack(blob), offset / size);
    }
  } finally {
    await file.close();
  }
}

/** Runs a step that reads the file's bytes, where any failure means that they are damaged. */
export function decoding<Result>(decode: () => Result): Result {
  try {
    return decode();
  } catch (cause) {
    throw cause instanceof ExtractError ? cause : new ExtractError(DAMAGED, { cause });
  }
}

interface BlobHeader {
  type: string;
  blobOffset: number;
  blobBytes: number;
}

async function readBlobHeader(file: FileHandle, offset: number): Promise<BlobHeader> {
  const length = (await readExactly(file, offset, 4)).readUInt32BE();
  if (length > MAX_HEADER_BYTES) throw new ExtractError(DAMAGED);
  const pbf = new PbfReader(await readExactly(file, offset + 4, length));
  const header = { type: "", blobOffset: offset + 4 + length, blobBytes: 0 };
  decoding(() => {
    for (let field; (field = pbf.nextField());) {
      if (field === 1) header.type = pbf.readString();
      else if (field === 3) header.blobBytes = pbf.readVarint();
    }
  });
  if (!header.type || header.blobBytes > MAX_BLOB_BYTES) throw new ExtractError(DAMAGED);
  return header;
}

async function readExactly(file: FileHandle, offset: number, length: number): Promise<Buffer> {
  const { buffer, bytesRead } = await file.read(Buffer.allocUnsafe(length), 0, length, offset);
  if (bytesRead < length) throw new ExtractError(CUT_SHORT);
  return buffer;
}

function unpack(blob: Uint8Array): Uint8Array {
  const pbf = new PbfReader(blob);
  return decoding(() => {
    for (let field; (field = pbf.nextField());) {
      if (field === 1) return pbf.readBytes();
      if (field === 3) return inflateSync(pbf.readBytes(), { maxOutputLength: MAX_BLOB_BYTES });
      if (field in OTHER_COMPRESSIONS) {
        throw new ExtractError(`is packed with ${OTHER_COMPRESSIONS[field]}. Only zlib is read.`);
      }
    }
    throw new ExtractError(DAMAGED);
  });
}

function checkFeatures(headerBlock: Uint8Array): void {
  const pbf = new PbfReader(headerBlock);
  for (let field; (field = pbf.nextField());) {
    const required = field === 4 && pbf.readString();
    if (required && !KNOWN_FEATURES.has(required)) {
      throw new ExtractError(`needs the unsupported PBF feature ${JSON.stringify(required)}.`);
    }
  }
}
