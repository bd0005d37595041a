import { buildWebRelease } from "@/scripts/buildWebRelease";
import { exportApp } from "@/scripts/expoCommand";
import { packageFile } from "@/server/src/packageFiles";
import { cached, fingerprintOf } from "./cache";

/** Makes Expo bundle the app with dev/'s stand-ins. */
export const STAND_INS = { EXPO_OVERRIDE_METRO_CONFIG: packageFile("dev/metro.config.cjs") };

const APP_SOURCES = [
  "app",
  "assets",
  "components",
  "core",
  "dev/app",
  "hooks",
  "lib",
  "public",
  "scripts/buildIconFont.ts",
  "scripts/buildServiceWorker.ts",
  "app.config.ts",
  "babel.config.js",
  "index.ts",
  "metro.config.cjs",
  "package-lock.json",
];

/** The folder of a production web build with the stand-ins, exported again only after a change. */
export function standInWebBuild(): Promise<string> {
  return cached(`web/${fingerprintOf(...APP_SOURCES)}`, (directory) =>
    exportApp(["web"], directory, STAND_INS),
  );
}

/** Like `standInWebBuild`, for the build that a release ships. */
export function releaseWebBuild(): Promise<string> {
  return cached(`web/release-${fingerprintOf(...APP_SOURCES)}`, buildWebRelease);
}
