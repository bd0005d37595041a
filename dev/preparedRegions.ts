import fs from "node:fs";
import path from "node:path";
import { addRegion } from "@/server/src/routing/regionFolder";
import { regionsDirectory } from "@/server/src/settings";
import { cached, fingerprintOf } from "./cache";

/** A `DATA_DIR` with this extract prepared in it, made once for each version of the router. */
export function dataDirWithRegion(extractFile: string): Promise<string> {
  const extract = `${path.basename(extractFile)}-${fs.statSync(extractFile).size}`;
  return cached(`regions/${extract}-${fingerprintOf("server/src/routing")}`, async (DATA_DIR) => {
    await addRegion(regionsDirectory({ DATA_DIR }), extractFile);
  });
}
