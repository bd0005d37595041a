import { randomUUID } from "node:crypto";
import { mkdirSync, renameSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { build, type BuildOptions } from "esbuild";
import { THREAD_PROGRAM } from "@/server/src/db/engine/ThreadKeeper";
import { LIST_PROGRAM } from "@/server/src/features/imports/listProcess";
import { packageFile } from "@/server/src/packageFiles";

export const FOR_NODE: BuildOptions = {
  bundle: true,
  packages: "external",
  platform: "node",
  target: "node20",
  format: "esm",
};

export async function buildDatabaseThread(): Promise<void> {
  await build({
    ...FOR_NODE,
    entryPoints: [packageFile("server/src/db/engine/databaseThread.ts")],
    outfile: THREAD_PROGRAM,
  });
}

/** Each development server builds it too, perhaps while another runs it, so every file appears whole. */
export async function buildListProgram(): Promise<void> {
  const { outputFiles } = await build({
    ...FOR_NODE,
    entryPoints: [packageFile("server/src/features/imports/listProgram.ts")],
    outdir: path.dirname(LIST_PROGRAM),
    // As one file, it would load every format's library for each list.
    splitting: true,
    chunkNames: "server/list-[name]-[hash]",
    write: false,
  });
  for (const { path: file, contents } of outputFiles) {
    const draft = `${file}.${randomUUID()}`;
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(draft, contents);
    renameSync(draft, file);
  }
}

export async function buildCommand(): Promise<void> {
  rmSync(packageFile("dist/server"), { recursive: true, force: true });
  await build({
    ...FOR_NODE,
    entryPoints: {
      plumward: packageFile("server/src/cli.ts"),
      shrinkProgram: packageFile("server/src/features/photos/shrinkProgram.ts"),
    },
    outdir: packageFile("dist"),
    splitting: true,
    chunkNames: "server/[name]-[hash]",
    banner: { js: "#!/usr/bin/env node" },
  });
}
