import fs from "node:fs";
import path from "node:path";
import { packageFile } from "@/server/src/packageFiles";

/** Lays out the package as npm installs it, and returns its command, which `npm run build` made. */
export function installRelease(folder: string, webBuild: string): string {
  const manifest = fs.readFileSync(packageFile("package.json"), "utf8");
  const { files } = JSON.parse(manifest) as { files: string[] };
  const filter = (source: string): boolean => source !== packageFile("dist/web");
  for (const file of ["package.json", ...files].filter((name) => !name.includes("*")))
    fs.cpSync(packageFile(file), path.join(folder, file), { recursive: true, filter });
  fs.cpSync(webBuild, path.join(folder, "dist/web"), { recursive: true });
  fs.symlinkSync(packageFile("node_modules"), path.join(folder, "node_modules"));
  return path.join(folder, "dist/plumward.js");
}
