/** Many short texts as UTF-8 in one buffer, at a fraction of the memory of as many strings. */
export interface PackedTexts {
  bytes: Buffer;
  /** Text `n` runs from `starts[n]` to `starts[n + 1]`. */
  starts: Uint32Array;
}

export function packTexts(texts: readonly string[]): PackedTexts {
  const starts = new Uint32Array(texts.length + 1);
  texts.forEach((text, index) => (starts[index + 1] = starts[index] + Buffer.byteLength(text)));
  return { bytes: Buffer.from(texts.join("")), starts };
}

export function textAt({ bytes, starts }: PackedTexts, index: number): string {
  return bytes.toString("utf8", starts[index], starts[index + 1]);
}

/** Zero when the text starts with the prefix. */
function compareToPrefix({ bytes, starts }: PackedTexts, index: number, prefix: Buffer): number {
  const start = starts[index];
  const length = starts[index + 1] - start;
  for (let at = 0; at < prefix.length; at++) {
    if (at === length) return -1;
    if (bytes[start + at] !== prefix[at]) return bytes[start + at] - prefix[at];
  }
  return 0;
}

export function byteLengthAt({ starts }: PackedTexts, index: number): number {
  return starts[index + 1] - starts[index];
}

/** The first text from `index` on whose comparison to the prefix is at least `least`. */
function bisect(texts: PackedTexts, prefix: Buffer, index: number, least: number): number {
  for (let end = texts.starts.length - 1; index < end;) {
    const middle = (index + end) >> 1;
    if (compareToPrefix(texts, middle, prefix) < least) index = middle + 1;
    else end = middle;
  }
  return index;
}

/** The texts that start with `prefix`. They must be packed in the order of their bytes. */
export function rangeWithPrefix(texts: PackedTexts, prefix: Buffer): [first: number, end: number] {
  const first = bisect(texts, prefix, 0, 0);
  const hasAny = first < texts.starts.length - 1 && compareToPrefix(texts, first, prefix) === 0;
  return [first, hasAny ? bisect(texts, prefix, first, 1) : first];
}
