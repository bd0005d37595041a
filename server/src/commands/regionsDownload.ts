import { createWriteStream } from "node:fs";
import { pipeline } from "node:stream/promises";

/** Saves what a URL serves. `onProgress` is only called if the server says how much is coming. */
export async function download(
  url: URL,
  path: string,
  onProgress: (share: number) => void,
): Promise<void> {
  try {
    const { ok, status, statusText, headers, body } = await fetch(url);
    if (!ok || !body) throw new Error(`the server answered ${status} ${statusText}`.trim());
    const expectedBytes = Number(headers.get("content-length"));
    let bytes = 0;
    async function* counted(chunks: AsyncIterable<Uint8Array>): AsyncIterable<Uint8Array> {
      for await (const chunk of chunks) {
        bytes += chunk.length;
        if (expectedBytes) onProgress(Math.min(1, bytes / expectedBytes));
        yield chunk;
      }
    }
    await pipeline(body, counted, createWriteStream(path));
  } catch (error) {
    // fetch says only "fetch failed", and keeps the reason in its cause.
    const { message, cause } = error as Error;
    throw new Error(
      `Could not download ${url}: ${(cause instanceof Error && cause.message) || message}.`,
    );
  }
}
