const MAX_BYTES_PER_VALUE = 7;

let bytes = Buffer.allocUnsafeSlow(0);

/**
 * The first `count` pairs of whole numbers as an encoded polyline. Polyline libraries want an array
 * for each pair, and making those takes longer than finding the route.
 */
export function encodePairs(values: Int32Array, count: number): string {
  const needed = 2 * count * MAX_BYTES_PER_VALUE;
  if (bytes.length < needed) bytes = Buffer.allocUnsafeSlow(2 * needed);
  const out = bytes;
  let length = 0;
  for (let at = 0; at < 2 * count; at++) {
    const change = at < 2 ? values[at] : values[at] - values[at - 2];
    // The sign goes in the lowest bit, then five bits to a character, 0x20 marking all but the last.
    let bits = (change << 1) ^ (change >> 31);
    for (; bits >= 0x20; bits >>= 5) out[length++] = (0x20 | (bits & 0x1f)) + 63;
    out[length++] = bits + 63;
  }
  return out.toString("latin1", 0, length);
}
