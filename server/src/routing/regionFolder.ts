import { randomUUID } from "node:crypto";
import { mkdir, readdir, rename, rm, stat } from "node:fs/promises";
import { basename, join } from "node:path";
import { ExtractError } from "./osm/elements";
import { prepareRegion, type Progress } from "./prepareRegion";
import { Region } from "./Region";
import { isRenewable, readRegionFile, unpackSources, writeRegionFile } from "./regionFile";

const REGION_SUFFIX = ".region";
const SCRATCH_SUFFIX = ".partial";
/** A scratch file that has lain untouched this long was left by a command that was killed. */
const ABANDONED_AFTER_MS = 24 * 3600 * 1000;
const MAX_NAME_LENGTH = 60;
const WHATEVER_IS_THERE = { force: true, recursive: true };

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
  /** The paths of files with heights. */
  terrain?: string[];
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
  { name = file, source = file, terrain = [], onProgress }: AddRegionOptions = {},
): Promise<Region> {
  const regionName = regionNameFrom(name);
  for (const path of [file, ...terrain]) {
    const isFile = (await stat(path).catch(ignoreMissing))?.isFile();
    if (!isFile) throw new Error(`There is no file ${path === file ? source : path}.`);
  }
  // The folder is made first, so that a wrong DATA_DIR fails before the long work.
  return withScratchFile(directory, async (scratch) => {
    const sources = { extract: file, terrain };
    const data = await prepareRegion(sources, onProgress);
    await writeRegionFile(scratch, sources, data);
    await rename(scratch, pathOf(directory, regionName));
    return new Region(regionName, data);
  }).catch((error: unknown) => {
    throw error instanceof ExtractError ? new Error(`${source} ${error.message}`) : error;
  });
}

/** The regions that an earlier release prepared, and whose files hold what they were made from. */
export async function outdatedRegions(directory: string): Promise<string[]> {
  const names: string[] = [];
  for (const { name } of await listRegions(directory)) {
    if (await isRenewable(pathOf(directory, name))) names.push(name);
  }
  return names;
}

/** Prepares a region again from what its file keeps. One replaced or removed meanwhile stays so. */
export async function renewRegion(
  directory: string,
  name: string,
  onProgress?: AddRegionOptions["onProgress"],
): Promise<void> {
  const path = pathOf(directory, name);
  const version = async (): Promise<number | undefined> =>
    (await stat(path).catch(ignoreMissing))?.mtimeMs;
  const before = await version();
  await withScratchFile(directory, async (folder) => {
    const sources = await unpackSources(path, folder);
    const renewed = join(folder, "renewed");
    await writeRegionFile(renewed, sources, await prepareRegion(sources, onProgress));
    if ((await version()) === before) await rename(renewed, path);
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
    return new Region(name, await readRegionFile(pathOf(directory, name)));
  } catch (error) {
    const reason = error instanceof Error ? error.message : error;
    const remedy = (await isRenewable(pathOf(directory, name)))
      ? "A server prepares it again as it starts, and so does plumward regions renew."
      : "Add it again.";
    throw new Error(`The region "${name}" cannot be used: ${reason}. ${remedy}`);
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
    if (isAbandoned) await rm(join(directory, name + SCRATCH_SUFFIX), WHATEVER_IS_THERE);
  }
  const path = join(directory, randomUUID() + SCRATCH_SUFFIX);
  try {
    return await work(path);
  } finally {
    await rm(path, WHATEVER_IS_THERE);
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
