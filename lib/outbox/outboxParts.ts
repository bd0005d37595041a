import type { z } from "zod";
import type { ErrorDetails } from "@/core/api/errors";
import type { DeviceStorage } from "../storage/deviceStorageTypes";
import type { Locks } from "../storage/localLocks";
import type { PhotoFiles } from "../storage/photoFilesTypes";
import type { Write } from "./outboxItem";

export interface Device {
  accountId: string;
  storage: Pick<DeviceStorage, "read" | "write" | "onWriteElsewhere">;
  locks: Locks;
  /** A write's photo has the write's id, and leaves with it. */
  photoFiles: PhotoFiles;
}

/** How the writes in a queue bear on each other. */
export interface WriteRules<W extends Write> {
  schema: z.ZodType<W>;
  /** The id of what must have reached the server before this can. */
  needs(write: W): string | null;
  /** What is left of a write once what it needs is discarded. */
  orphaned(write: W): W | null;
  replaces(write: W, earlier: W): boolean;
  canBeWithdrawn(write: W): boolean;
  /** Such writes go last: on a weak signal one can take minutes. */
  isBulky(write: W): boolean;
}

export interface Failure {
  kind: string;
  message: string;
  details: ErrorDetails;
}

export type Outcome<Receipt> =
  | { state: "accepted"; receipt: Receipt }
  | { state: "refused"; error: Failure }
  | { state: "waiting"; error?: Failure };

export interface Clock {
  nowMs(): number;
  /** Returns a cancel. */
  after(delayMs: number, run: () => void): () => void;
}

export const systemClock: Clock = {
  nowMs: () => Date.now(),
  after(delayMs, run) {
    const timer = setTimeout(run, delayMs);
    return () => clearTimeout(timer);
  },
};
