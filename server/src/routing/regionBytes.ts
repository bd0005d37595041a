import { crc32 } from "node:zlib";
import { ExtractError } from "./osm/elements";
import type { RegionData } from "./regionData";

/*
 * A prepared region is its checksum and outline length as 32-bit numbers; the outline, which is
 * `RegionData` as JSON with a reference in place of each typed array; and the arrays' bytes. Those
 * are used where they lie, so a loaded region takes no more memory than these bytes.
 */
const [CHECKSUM_AT, OUTLINE_LENGTH_AT, OUTLINE_AT] = [0, 4, 8];
const ALIGNMENT = 8;
/** The most that Node reads in one piece. */
const MAX_FILE_BYTES = 2 ** 31 - 1;

export const DAMAGED = "its file is damaged";

const ARRAY_TYPES = { Uint8Array, Int32Array, Float32Array };

interface ArrayReference {
  arrayType: keyof typeof ARRAY_TYPES;
  offset: number;
  byteLength: number;
}

const paddingAfter = (byteLength: number): number => -byteLength & (ALIGNMENT - 1);

export function refuseIfTooLarge(fileBytes: number): void {
  if (fileBytes > MAX_FILE_BYTES) {
    throw new ExtractError("would be over 2 GB once prepared. Add its parts as separate regions.");
  }
}

/** In pieces to be written one after another. */
export function encodeRegion(data: RegionData): Uint8Array[] {
  const arrays: Uint8Array[] = [];
  let end = 0;
  const json = JSON.stringify(data, (_key, value: unknown) => {
    if (!ArrayBuffer.isView(value)) return value;
    const { buffer, byteOffset, byteLength } = value;
    const reference = { arrayType: value.constructor.name, offset: end, byteLength };
    arrays.push(new Uint8Array(buffer, byteOffset, byteLength));
    end += byteLength + paddingAfter(byteLength);
    return reference;
  });
  const outline = Buffer.from(json);
  const body = [outline, ...arrays]
    .flatMap((bytes) => [bytes, new Uint8Array(paddingAfter(bytes.length))])
    .filter((bytes) => bytes.length > 0);
  refuseIfTooLarge(body.reduce((total, bytes) => total + bytes.length, OUTLINE_AT));

  const head = Buffer.alloc(OUTLINE_AT);
  head.writeUInt32LE(
    body.reduce((checksum, bytes) => crc32(bytes, checksum), 0),
    CHECKSUM_AT,
  );
  head.writeUInt32LE(outline.length, OUTLINE_LENGTH_AT);
  return [head, ...body];
}

export function decodeRegion(file: Buffer<ArrayBuffer>): RegionData {
  const isWhole =
    file.length > OUTLINE_AT && file.readUInt32LE(CHECKSUM_AT) === crc32(file.subarray(OUTLINE_AT));
  if (!isWhole) throw new Error(DAMAGED);
  const outlineEnd = OUTLINE_AT + file.readUInt32LE(OUTLINE_LENGTH_AT);
  const arraysAt = file.byteOffset + outlineEnd + paddingAfter(outlineEnd);
  return JSON.parse(file.toString("utf8", OUTLINE_AT, outlineEnd), (_key, value: unknown) => {
    if (!(value instanceof Object && "arrayType" in value)) return value;
    const { arrayType, offset, byteLength } = value as ArrayReference;
    const ArrayType = ARRAY_TYPES[arrayType];
    return new ArrayType(file.buffer, arraysAt + offset, byteLength / ArrayType.BYTES_PER_ELEMENT);
  });
}
