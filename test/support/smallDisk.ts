import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { onTestFinished } from "vitest";
import { freeBytes } from "@/server/src/db/diskRoom";

/** Mounting one takes root on Linux. Where nothing may skip, the attempt fails instead. */
export const CAN_MOUNT =
  (process.platform === "linux" && process.getuid() === 0) || !!process.env.FORBID_SKIPS;

/** A file system in memory, for one test to fill. */
export function smallDisk(megabytes: number) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), "plumward-disk-"));
  const filler = path.join(folder, "filler");
  onTestFinished(() => fs.rmdirSync(folder));
  execFileSync("mount", ["-t", "tmpfs", "-o", `size=${megabytes}m`, "tmpfs", folder]);
  onTestFinished(() => void execFileSync("umount", ["--lazy", folder]));
  return {
    folder,
    leaveFree(bytes: number) {
      fs.appendFileSync(filler, Buffer.alloc(freeBytes(folder) - bytes));
    },
    clear: () => fs.rmSync(filler),
  };
}
