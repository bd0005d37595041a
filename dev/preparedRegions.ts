import fs from "node:fs";
import path from "node:path";
import { addRegion } from "@/server/src/routing/regionFolder";
import { regionsDirectory } from "@/server/src/settings";
import { cached, fingerprintOf } from "./cache";

/** Where development looks for the terrain files of an extract. */
export const terrainFolderOf = (extractFile: string): string => `${extractFile}.terrain`;

/** A `DATA_DIR` with this extract prepared in it, made once for each version of the router. */
export function dataDirWithRegion(extractFile: string): Promise<string> {
  const folder = terrainFolderOf(extractFile);
  const terrain = fs.existsSync(folder)
    ? fs.readdirSync(folder).map((name) => path.join(folder, name))
    : [];
  const bytes = [extractFile, ...terrain].reduce((sum, file) => sum + fs.statSync(file).size, 0);
  const extract = `${path.basename(extractFile)}-${bytes}`;
  return cached(`regions/${extract}-${fingerprintOf("server/src/routing")}`, async (DATA_DIR) => {
    await addRegion(regionsDirectory({ DATA_DIR }), extractFile, { terrain });
  });
}
