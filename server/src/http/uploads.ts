import { randomUUID } from "node:crypto";
import { open, unlink, type FileHandle } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import type { Request } from "express";
import type { Endpoint } from "@/core/api/endpoint";
import { Refusal } from "@/core/api/errors";
import { t } from "@/core/i18n";
import { SECOND_MS } from "@/core/time";
import { CallerLines } from "./CallerLines";

const RECEIVED_AT_ONCE_PER_CALLER = 4;
const LONGEST_SILENCE_MS = 30 * SECOND_MS;

type UploadLimit = NonNullable<Endpoint["upload"]>;

/**
 * A request's file, of which nothing is read until the handler has checked the caller's right and
 * calls this. One `digest` of a kind runs at a time in the process, so it should only decode or parse.
 */
export type Upload = <Result>(digest: (file: Buffer) => Promise<Result>) => Promise<Result>;

interface Sender {
  caller: string;
  request: Request;
  endTurn: () => void;
}

function cutShort(): Refusal {
  return new Refusal("invalid", t("The file did not arrive whole."));
}

/** Resolves to the number of bytes. */
async function receiveInto(
  file: FileHandle,
  request: Request,
  limit: UploadLimit,
): Promise<number> {
  const tooLarge = new Refusal("too_large", limit.tooLargeMessage());
  if (Number(request.headers["content-length"]) > limit.maxBytes) throw tooLarge;
  const silence = setTimeout(() => request.destroy(), LONGEST_SILENCE_MS);
  let size = 0;
  try {
    for await (const chunk of request.iterator({
      destroyOnReturn: false,
    }) as AsyncIterable<Buffer>) {
      silence.refresh();
      size += chunk.length;
      if (size > limit.maxBytes) throw tooLarge;
      await file.appendFile(chunk);
    }
    return size;
  } catch (error) {
    throw request.readableAborted ? cutShort() : error;
  } finally {
    clearTimeout(silence);
    // Many clients read no refusal until they have sent everything.
    request.resume();
  }
}

/** Files arrive on disk, however many and slow, so that only the one being digested is in memory. */
export function uploadDoor(): (sender: Sender, limit: UploadLimit) => Upload {
  const receiving = new CallerLines(() => RECEIVED_AT_ONCE_PER_CALLER);
  const digesting = new CallerLines(() => 1);

  return ({ caller, request, endTurn }, limit) =>
    (digest) => {
      endTurn();
      return receiving.run(caller, async () => {
        const filePath = path.join(tmpdir(), `plumward-upload-${randomUUID()}`);
        const file = await open(filePath, "wx+", 0o600);
        try {
          // With no name, the file goes when it is closed, even by a kill.
          await unlink(filePath);
          const size = await receiveInto(file, request, limit);
          // Each caller has one file in the common line, so callers alternate.
          return await digesting.run(caller, () =>
            digesting.run(limit.kind, async () => {
              if (request.socket.destroyed) throw cutShort();
              return digest((await file.read(Buffer.alloc(size), 0, size, 0)).buffer);
            }),
          );
        } finally {
          await file.close();
        }
      });
    };
}
