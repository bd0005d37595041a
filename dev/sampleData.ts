import { existsSync } from "node:fs";
import path from "node:path";
import { packageFile } from "@/server/src/packageFiles";

/** Real street extracts (osm/) and tree inventories (trees/). They are read in place, never committed. */
export const SAMPLE_DATA = path.resolve(process.env.SAMPLE_DATA || packageFile("../shared/data"));

/** The full path of a file such as "osm/andorra.osm.pbf", or null when it is not there. */
export function sampleFile(relativePath: string): string | null {
  const file = path.join(SAMPLE_DATA, relativePath);
  return existsSync(file) ? file : null;
}
