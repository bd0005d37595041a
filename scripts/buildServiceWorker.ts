import { hash } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { build } from "esbuild";
import { packageFile } from "@/server/src/packageFiles";

/** Expo puts a hash of the content in these files' names. */
const HASHED_FILES = /^\/(_expo|assets)\//;
const NEVER_ASKED_FOR = /\.(br|gz|map)$|^\/(metadata\.json|service-worker\.js)$/;

/**
 * Matches the path and query of every screen, and of nothing that the server draws. The table of
 * screens is read as text, since only Metro can load it.
 */
function screenAddresses(): RegExp {
  const table = readFileSync(packageFile("app/navigators.ts"), "utf8");
  const paths = [...table.matchAll(/\b(?:linking|path): "([\w/:-]*)"/g)].map(([, address]) =>
    address.replaceAll(/:\w+/g, "[^/?]+"),
  );
  return new RegExp(`^/(${paths.join("|")})/?(\\?|$)`);
}

function appFiles(directory: string): { url: string; revision: string | null }[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .sort()
    .flatMap((file) => {
      const url = `/${path.relative(directory, file).replaceAll(path.sep, "/")}`;
      if (NEVER_ASKED_FOR.test(url)) return [];
      return { url, revision: HASHED_FILES.test(url) ? null : hash("sha1", readFileSync(file)) };
    });
}

/** Adds to a finished web export the worker that keeps all of it in the browser. */
export async function buildServiceWorker(directory: string): Promise<void> {
  await build({
    entryPoints: [packageFile("lib/installing/serviceWorker.ts")],
    outfile: path.join(directory, "service-worker.js"),
    bundle: true,
    minify: true,
    target: "es2020",
    define: {
      "process.env.NODE_ENV": JSON.stringify("production"),
      APP_FILES: JSON.stringify(appFiles(directory)),
      SCREEN_ADDRESSES: JSON.stringify(screenAddresses().source),
      HASHED_FILES: JSON.stringify(HASHED_FILES.source),
    },
  });
}
