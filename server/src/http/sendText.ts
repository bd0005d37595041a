import { promisify } from "node:util";
import zlib from "node:zlib";
import type { Response } from "express";
import { rememberedByHeader } from "./rememberedByHeader";

/** Less fits in one packet anyway. */
const LEAST_PACKED_BYTES = 1024;
/** Up to here, packing holds up nobody for long, and a trip to another thread would slow the answer. */
const MOST_PACKED_AT_ONCE_BYTES = 200_000;

const brotliAt = (quality: number): zlib.BrotliOptions => ({
  params: { [zlib.constants.BROTLI_PARAM_QUALITY]: quality },
});

/** The quick settings take half the time or less, for about a tenth more bytes. */
const PACKERS = {
  br: {
    atOnce: (bytes: Uint8Array) => zlib.brotliCompressSync(bytes, brotliAt(1)),
    aside: (bytes: Uint8Array) => promisify(zlib.brotliCompress)(bytes, brotliAt(4)),
  },
  gzip: {
    atOnce: (bytes: Uint8Array) => zlib.gzipSync(bytes, { level: 3 }),
    aside: promisify(zlib.gzip),
  },
};
const ENCODINGS = ["br", "gzip"] as const;

const encodingFor = rememberedByHeader("accept-encoding", (request) => {
  return ENCODINGS.find((encoding) => request.acceptsEncodings(encoding)) ?? "identity";
});

/** Sends text in one write, compressed if the caller can read that. */
export async function sendText(response: Response, mediaType: string, text: string): Promise<void> {
  let bytes: Uint8Array = Buffer.from(text);
  const encoding = bytes.length < LEAST_PACKED_BYTES ? "identity" : encodingFor(response.req);
  if (encoding !== "identity") {
    const { atOnce, aside } = PACKERS[encoding];
    bytes = bytes.length <= MOST_PACKED_AT_ONCE_BYTES ? atOnce(bytes) : await aside(bytes);
    response.setHeader("Content-Encoding", encoding);
  }
  response
    .setHeader("Content-Type", `${mediaType}; charset=utf-8`)
    .setHeader("Content-Length", bytes.length)
    .setHeader("Vary", "Accept-Encoding")
    .end(bytes);
}

export function sendJson(response: Response, value: unknown): Promise<void> {
  return sendText(response, "application/json", JSON.stringify(value));
}
