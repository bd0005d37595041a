import { rmSync } from "node:fs";
import path from "node:path";
import { build } from "esbuild";
import { packageFile } from "@/server/src/packageFiles";
import { buildPlaces } from "./buildPlaces";
import { exportApp } from "./expoCommand";

buildPlaces();

rmSync(packageFile("dist/server"), { recursive: true, force: true });
await build({
  entryPoints: { plumward: packageFile("server/src/cli.ts") },
  outdir: packageFile("dist"),
  splitting: true,
  chunkNames: "server/[name]-[hash]",
  bundle: true,
  packages: "external",
  platform: "node",
  target: "node20",
  format: "esm",
  banner: { js: "#!/usr/bin/env node" },
});

// npm runs this same script after an install in a checkout, where the slow web build is not needed.
// An install from a git URL differs in that npm was started in another folder.
const { npm_command: npmCommand = "", INIT_CWD: startedIn = "." } = process.env;
const isBeingPackaged =
  ["pack", "publish"].includes(npmCommand) ||
  path.relative(packageFile("."), startedIn).startsWith("..");

if (isBeingPackaged || process.argv.includes("--web"))
  await exportApp(["web"], packageFile("dist/web"));
