import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { packageFile } from "@/server/src/packageFiles";

function filesAt(location: string): string[] {
  if (fs.statSync(location).isFile()) return [location];
  return fs
    .readdirSync(location)
    .sort()
    .flatMap((name) => filesAt(path.join(location, name)));
}

/** A short hash of the given files and folders of the project. */
export function fingerprintOf(...locations: string[]): string {
  const hash = createHash("sha1");
  for (const file of locations.map(packageFile).flatMap(filesAt))
    hash.update(file).update(fs.readFileSync(file));
  return hash.digest("hex").slice(0, 12);
}

/** The path of a file or folder in .cache/, which `build` makes the first time. */
export async function cached(
  name: string,
  build: (target: string) => Promise<void>,
): Promise<string> {
  const target = packageFile(`.cache/${name}`);
  if (fs.existsSync(target)) return target;
  const draft = `${target}.${process.pid}.draft`;
  fs.mkdirSync(path.dirname(target), { recursive: true });
  await build(draft);
  // Another process may have finished the same thing meanwhile.
  if (fs.existsSync(target)) fs.rmSync(draft, { recursive: true });
  else fs.renameSync(draft, target);
  return target;
}
