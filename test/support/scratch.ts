import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { afterAll } from "vitest";

/** Call at the top of a test file. What it returns makes folders that are gone after the file. */
export function scratchFolders() {
  const root = fs.mkdtempSync(path.join(os.tmpdir(), "plumward-"));
  afterAll(() => fs.rmSync(root, { recursive: true, force: true }));
  return () => fs.mkdtempSync(path.join(root, "scratch-"));
}
