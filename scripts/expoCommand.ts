import { spawn, type ChildProcess, type StdioOptions } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { packageFile } from "@/server/src/packageFiles";
import type { Environment } from "@/server/src/settings";
import { buildIconFont } from "./buildIconFont";
import { buildServiceWorker } from "./buildServiceWorker";

const EXPO_CLI = createRequire(import.meta.url).resolve("expo/bin/cli");

/** Starts Expo's command line, which is kept from calling Expo's own servers. */
export function spawnExpo(
  args: string[],
  environment: Environment = {},
  stdio: StdioOptions = "inherit",
): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: packageFile("."),
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...environment },
    stdio,
  });
}

/** Writes the app's production bundles for the given platforms into `directory`. */
export async function exportApp(
  platforms: string[],
  directory: string,
  environment: Environment = {},
): Promise<void> {
  const args = [
    "export",
    "--output-dir",
    directory,
    ...platforms.flatMap((platform) => ["--platform", platform]),
  ];
  // Hermes ships no compiler for Linux on Arm.
  if (process.platform === "linux" && process.arch === "arm64") args.push("--no-bytecode");
  const expo = spawnExpo(args, { NODE_ENV: "production", ...environment }, [
    "ignore",
    "ignore",
    "inherit",
  ]);
  const [exitCode] = await once(expo, "exit");
  if (exitCode !== 0)
    throw new Error(`The app could not be exported for ${platforms.join(" and ")}.`);
  if (!platforms.includes("web")) return;
  await buildIconFont(directory);
  await buildServiceWorker(directory);
}
