import { createRequire } from "node:module";
import path from "node:path";

// Resolved through package.json's "imports", so that it holds in the source and in the bundle.
const PACKAGE_ROOT = path.dirname(createRequire(import.meta.url).resolve("#package"));

/** A file that ships with Plumward, by its path from the package's root. */
export function packageFile(relativePath: string): string {
  return path.join(PACKAGE_ROOT, relativePath);
}

export const { version: VERSION } = createRequire(import.meta.url)("#package") as {
  version: string;
};
