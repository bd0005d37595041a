import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { packageFile } from "@/server/src/packageFiles";

/** One telling text from each stand-in. */
export const STAND_IN_TEXTS = {
  app: ["Test logins", "test_premium", "Send a test alert", "End the test subscription"],
  server: ["plumward.test", "(Sample spot)", "The server was told to", "play-access-token"],
};

/** Those of the texts that some file in the folder holds. */
export function textsIn(folder: string, texts: string[]) {
  const contents = fs
    .readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && !entry.name.endsWith(".md"))
    .map((entry) => fs.readFileSync(path.join(entry.parentPath, entry.name)));
  return texts.filter((text) => contents.some((content) => content.includes(text)));
}

export const standInsIn = (folder: string) => textsIn(folder, Object.values(STAND_IN_TEXTS).flat());

/** Copies what a commit of the working tree would hold. */
export function copyOfProject(target: string) {
  const files = execFileSync(
    "git",
    ["ls-files", "-z", "--cached", "--others", "--exclude-standard"],
    { cwd: packageFile("."), encoding: "utf8" },
  );
  for (const file of files.split("\0")) {
    if (file && fs.existsSync(packageFile(file)))
      fs.cpSync(packageFile(file), path.join(target, file));
  }
  return target;
}
