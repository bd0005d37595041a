import { spawn, type ChildProcessWithoutNullStreams } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { text } from "node:stream/consumers";
import { packageFile } from "@/server/src/packageFiles";
import type { Environment } from "@/server/src/settings";

/** Made by `npm run build`. */
const BUILT_COMMAND = packageFile("dist/plumward.js");

/** Starts the real `plumward` command with these settings and no others. */
export function spawnPlumward(
  args: string[],
  settings: Environment,
  command: string = BUILT_COMMAND,
): ChildProcessWithoutNullStreams {
  const child = spawn(process.execPath, [command, ...args], {
    env: { PATH: process.env.PATH, ...settings },
  });
  const kill = (): boolean => child.kill("SIGKILL");
  process.on("exit", kill);
  return child.on("exit", () => process.off("exit", kill));
}

export async function runPlumward(
  ...command: Parameters<typeof spawnPlumward>
): Promise<{ exitCode: number | null; stdout: string; stderr: string }> {
  const child = spawnPlumward(...command);
  const [stdout, stderr] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, "exit"),
  ]);
  return { exitCode: child.exitCode, stdout, stderr };
}

export interface ServerProcess {
  url: string;
  child: ChildProcessWithoutNullStreams;
  /** What it logged before it began to listen. */
  startLog: string[];
  /** Resolves to its exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs `plumward serve` on a free loopback port, and resolves once it listens. */
export async function startServerProcess(
  settings: Environment,
  command?: string,
): Promise<ServerProcess> {
  const child = spawnPlumward(["serve"], { PORT: "0", ...settings, LOG_LEVEL: "info" }, command);
  const exited = once(child, "exit");
  const complaint = text(child.stderr);
  const startLog: string[] = [];
  let url: string | undefined;
  for await (const line of createInterface(child.stdout)) {
    startLog.push(line);
    ({ url } = JSON.parse(line) as { url?: string });
    if (url) break;
  }
  if (!url) throw new Error(await complaint);
  child.stdout.resume();
  return {
    url,
    child,
    startLog,
    async stop(signal = "SIGTERM") {
      child.kill(signal);
      await exited;
      return child.exitCode;
    },
  };
}
