import type { Dice } from "@/dev/town/Dice";

const EDGE_BYTES = [
  "00",
  "ff",
  "7f",
  "80",
  "ffff",
  "00000000",
  "ffffff7f",
  "ffffffff0f",
  "0000f87f",
];
const EDGE_TEXTS = [
  ..."\"',;\n\r<>&[]{}(\\-. \0é🍐",
  "null",
  "1e999",
  "\\ud800",
  "__proto__",
  "<a>",
  "</",
  "<![CDATA[",
  "&#0;",
  "9",
];

/** Changes a few places. Half of them are near the start, where formats keep their sizes. */
export function mutated(original: Uint8Array | string, dice: Dice): Buffer {
  let bytes = Buffer.from(original);
  for (let left = dice.roll(1, 3); left > 0; left--) {
    const at = dice.roll(0, Math.min(bytes.length, dice.pick([400, Infinity])));
    const isText = typeof original === "string" && dice.chance(0.9);
    const edge = isText
      ? Buffer.from(dice.pick(EDGE_TEXTS))
      : Buffer.from(dice.pick(EDGE_BYTES), "hex");
    const repeated = (piece: Buffer) =>
      Buffer.concat(Array(dice.pick([1, 3, 100, 20_000])).fill(piece));
    const [put, replacedLength] = dice.pick<() => [Buffer, number]>([
      () => [edge, edge.length],
      () => [edge, edge.length],
      () => [Buffer.of(bytes[at] ^ (1 << dice.roll(0, isText ? 6 : 7))), 1],
      () => [Buffer.of(dice.roll(0, isText ? 127 : 255)), 1],
      () => [repeated(edge), 0],
      () => [repeated(bytes.subarray(at, at + dice.roll(1, 40))), 0],
      () => [Buffer.of(), dice.pick([1, 8, 60, Infinity])],
    ])();
    bytes = Buffer.concat([bytes.subarray(0, at), put, bytes.subarray(at + replacedLength)]);
  }
  return bytes;
}

/** Mostly changes one part before it is packed, since a checksum would stop the rest at the door. */
export function mutatedWithin<Part extends Uint8Array | string>(
  parts: Part[],
  pack: (parts: Buffer[]) => Uint8Array,
  dice: Dice,
): Uint8Array {
  const chosen = dice.chance(0.8) && dice.pick(parts);
  const packed = pack(
    parts.map((part) => (part === chosen ? mutated(part, dice) : Buffer.from(part))),
  );
  return chosen ? packed : mutated(packed, dice);
}
