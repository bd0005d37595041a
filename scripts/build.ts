import path from "node:path";
import { packageFile } from "@/server/src/packageFiles";
import { buildPlaces } from "./buildPlaces";
import { buildCommand, buildDatabaseThread, buildListProgram } from "./buildServer";
import { buildWebRelease } from "./buildWebRelease";

buildPlaces();
await Promise.all([buildCommand(), buildDatabaseThread(), buildListProgram()]);

// npm runs this same script after an install in a checkout, where the slow web build is not needed.
// An install from a git URL differs in that npm was started in another folder.
const { npm_command: npmCommand = "", INIT_CWD: startedIn = "." } = process.env;
const isBeingPackaged =
  ["pack", "publish"].includes(npmCommand) ||
  path.relative(packageFile("."), startedIn).startsWith("..");

if (isBeingPackaged || process.argv.includes("--web"))
  await buildWebRelease(packageFile("dist/web"));
