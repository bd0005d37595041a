import { randomUUID } from "node:crypto";
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from "node:fs/promises";
import { basename, join } from "node:path";
import { ExtractError } from "./osm/elements";
import { prepareRegion, type Progress } from "./prepareRegion";
import { Region } from "./Region";
import { decodeRegion, encodeRegion } from "./regionFile";

const REGION_SUFFIX = ".region";
const SCRATCH_SUFFIX = ".partial";
/** A scratch file that has lain untouched this long was left by a command that was killed. */
const ABANDONED_AFTER_MS = 24 * 3600 * 1000;
const MAX_NAME_LENGTH = 60;

export interface RegionEntry {
  name: string;
  bytes: number;
  preparedAt: Date;
}

export interface AddRegionOptions {
  /** By default it comes from the file's name. A region of the same name is replaced. */
  name?: string;
  /** What to call the extract in a message, if not by its path. */
  source?: string;
  onProgress?: (progress: Progress) => void;
}

/** "andorra" for "maps/Andorra-latest.osm.pbf". The result is safe as a file name. */
export function regionNameFrom(text: string): string {
  const stem = basename(text)
    .normalize()
    .toLowerCase()
    .replace(/(-latest)?(\.osm)?\.pbf$/, "");
  const words = stem.slice(0, MAX_NAME_LENGTH).match(/[\p{L}\p{M}\p{N}_]+/gu);
  if (!words)
    throw new Error(`A region's name needs a letter or a digit, and "${text}" gives none.`);
  return words.join("-");
}

/** Prepares an extract. The region appears whole or not at all, however the process ends. */
export async function addRegion(
  directory: string,
  file: string,
  { name = file, source = file, onProgress }: AddRegionOptions = {},
): Promise<Region> {
  const regionName = regionNameFrom(name);
  if (!(await stat(file).catch(ignoreMissing))?.isFile())
    throw new Error(`There is no file ${source}.`);
  // The folder is made first, so that a wrong DATA_DIR fails before the long work.
  return withScratchFile(directory, async (scratch) => {
    const data = await prepareRegion(file, onProgress);
    await writeFile(scratch, encodeRegion(data), { flush: true });
    await rename(scratch, pathOf(directory, regionName));
    return new Region(regionName, data);
  }).catch((error: unknown) => {
    throw error instanceof ExtractError ? new Error(`${source} ${error.message}`) : error;
  });
}

export async function removeRegion(directory: string, name: string): Promise<void> {
  const names = (await listRegions(directory)).map((entry) => entry.name);
  if (!names.includes(regionNameFrom(name))) {
    const known = names.length > 0 ? `The regions are: ${names.join(", ")}.` : "There are none.";
    throw new Error(`There is no region named "${name}". ${known}`);
  }
  await rm(pathOf(directory, regionNameFrom(name)));
}

/** In the order of their names. A folder that does not exist yet has none. */
export async function listRegions(directory: string): Promise<RegionEntry[]> {
  return listFiles(directory, REGION_SUFFIX);
}

export async function loadRegion(directory: string, name: string): Promise<Region> {
  try {
    return new Region(name, decodeRegion(await readFile(pathOf(directory, name))));
  } catch (error) {
    const reason = error instanceof Error ? error.message : error;
    throw new Error(`The region "${name}" cannot be used: ${reason}. Add it again.`);
  }
}

/** Lends a path beside the regions, on their disk, and removes whatever is left there after. */
export async function withScratchFile<Result>(
  directory: string,
  work: (path: string) => Promise<Result>,
): Promise<Result> {
  await mkdir(directory, { recursive: true });
  for (const { name, preparedAt } of await listFiles(directory, SCRATCH_SUFFIX)) {
    const isAbandoned = Date.now() - preparedAt.getTime() > ABANDONED_AFTER_MS;
    if (isAbandoned) await rm(join(directory, name + SCRATCH_SUFFIX), { force: true });
  }
  const path = join(directory, randomUUID() + SCRATCH_SUFFIX);
  try {
    return await work(path);
  } finally {
    await rm(path, { force: true });
  }
}

function pathOf(directory: string, name: string): string {
  return join(directory, name + REGION_SUFFIX);
}

async function listFiles(directory: string, suffix: string): Promise<RegionEntry[]> {
  const files = (await readdir(directory).catch(ignoreMissing)) ?? [];
  const entries: RegionEntry[] = [];
  for (const file of files.filter((each) => each.endsWith(suffix)).sort()) {
    const stats = await stat(join(directory, file)).catch(ignoreMissing);
    if (stats)
      entries.push({ name: basename(file, suffix), bytes: stats.size, preparedAt: stats.mtime });
  }
  return entries;
}

function ignoreMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== "ENOENT") throw error;
  return undefined;
}
