import { readFileSync } from "node:fs";

// What a running process uses, as Linux tells it.

const MS_PER_TICK = 10;

export function cpuMsOf(pid: number | undefined): number {
  const [userTicks, systemTicks] = readFileSync(`/proc/${pid}/stat`, "utf8").split(" ").slice(13);
  return (Number(userTicks) + Number(systemTicks)) * MS_PER_TICK;
}

function commandOf(pid: number | string | undefined): string | null {
  try {
    return readFileSync(`/proc/${pid}/cmdline`, "utf8");
  } catch {
    return null;
  }
}

/**
 * With its children, and 0 once it has ended. A child that has not yet started its own program
 * holds only its parent's pages.
 */
export function megabytesOf(pid: number | string | undefined): number {
  try {
    const kibibytes = /VmRSS:\s*(\d+)/.exec(readFileSync(`/proc/${pid}/status`, "utf8"))?.[1] ?? 0;
    const children = readFileSync(`/proc/${pid}/task/${pid}/children`, "utf8").match(/\d+/g) ?? [];
    return children
      .filter((child) => commandOf(child) !== commandOf(pid))
      .map(megabytesOf)
      .reduce((sum, each) => sum + each, Number(kibibytes) * 0.001024);
  } catch {
    return 0;
  }
}
