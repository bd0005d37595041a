import { statfsSync } from "node:fs";

/** Kept free for the embedded database's log and for the writes under way. */
export const RESERVE_BYTES = 64e6;

export function freeBytes(location: string): number {
  const { bavail, bsize } = statfsSync(location);
  return bavail * bsize;
}

export function isShortOfRoom(location: string): boolean {
  return freeBytes(location) < RESERVE_BYTES;
}
