import fs from "node:fs";
import { tryLock } from "fs-native-extensions";

/** Returns what unlocks the file, or null if it is taken. The system unlocks it even after a kill. */
export function tryFileLock(file: string): (() => void) | null {
  const descriptor = fs.openSync(file, "a+", 0o600);
  const unlock = (): void => fs.closeSync(descriptor);
  if (tryLock(descriptor)) return unlock;
  unlock();
  return null;
}
