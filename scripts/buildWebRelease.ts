import { readdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import { brotliCompress } from "node:zlib";
import { exportApp } from "./expoCommand";

const WORTH_COMPRESSING = /^(_expo|assets)\b.*\.(js|css|ttf)$/;

/** The web export, with copies at Brotli's best, which is too slow to run for each request. */
export async function buildWebRelease(directory: string): Promise<void> {
  await exportApp(["web"], directory);
  const names = await readdir(directory, { recursive: true });
  await Promise.all(
    names
      .filter((name) => WORTH_COMPRESSING.test(name))
      .map(async (name) => {
        const file = path.join(directory, name);
        await writeFile(`${file}.br`, await promisify(brotliCompress)(await readFile(file)));
      }),
  );
}
