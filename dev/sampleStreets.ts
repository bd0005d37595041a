import { hash } from "node:crypto";
import { mkdir } from "node:fs/promises";
import path from "node:path";
import { download } from "@/server/src/commands/regionsDownload";
import { cached, fingerprintOf } from "./cache";
import { terrainFolderOf } from "./preparedRegions";
import { sampleFile } from "./sampleData";
import { writeHill } from "./town/hill";
import { writeTown } from "./town/town";

async function cachedExtract(
  key: string,
  name: string,
  write: (file: string) => Promise<void>,
): Promise<string> {
  const folder = await cached(`extracts/${key}`, async (draft) => {
    await mkdir(draft);
    await write(path.join(draft, name));
  });
  return path.join(folder, name);
}

export function townExtract(): Promise<string> {
  return cachedExtract(fingerprintOf("dev/town"), "made-up-town.osm.pbf", async (file) => {
    await writeTown(file);
    await mkdir(terrainFolderOf(file));
    await writeHill(terrainFolderOf(file));
  });
}

/** The extract that development runs on: the one asked for, a real sample, or the made-up town. */
export async function chooseExtract(fileOrUrl: string | undefined): Promise<string> {
  if (!fileOrUrl) return sampleFile("osm/liechtenstein.osm.pbf") ?? townExtract();
  if (!/^https?:\/\//i.test(fileOrUrl)) return path.resolve(process.env.INIT_CWD ?? ".", fileOrUrl);
  return cachedExtract(hash("sha1", fileOrUrl), "downloaded.osm.pbf", (file) =>
    download(new URL(fileOrUrl), file, () => {}),
  );
}
