import { once } from "node:events";
import fs from "node:fs";
import path from "node:path";
import { text } from "node:stream/consumers";
import { afterAll, expect, test } from "vitest";
import { standInWebBuild } from "@/dev/webBuild";
import { exportApp, spawnExpo } from "@/scripts/expoCommand";
import { packageFile } from "@/server/src/packageFiles";
import { copyOfProject, standInsIn, STAND_IN_TEXTS, textsIn } from "../support/releaseFiles";
import { scratchFolders } from "../support/scratch";

const RELEASE_SETTINGS = {
  EXPO_PUBLIC_SERVER_URL: "https://plumward.example",
  IOS_BUNDLE_ID: "example.plumward.app",
  ANDROID_PACKAGE: "example.plumward.app",
  ANDROID_MAPS_KEY: "maps-key",
};

const newFolder = scratchFolders();
// Expo exports only into its own project.
const bundles = packageFile(".cache/phone-bundles");
afterAll(() => fs.rmSync(bundles, { recursive: true, force: true }));

async function prebuild(settings) {
  const project = copyOfProject(newFolder());
  fs.symlinkSync(packageFile("node_modules"), path.join(project, "node_modules"));
  const lines = Object.entries(settings).map(([name, value]) => `${name}=${value}\n`);
  fs.writeFileSync(path.join(project, ".env"), lines.join(""));
  const expo = spawnExpo(["prebuild", project, "--no-install"], { CI: "1" }, "pipe");
  const [, complaint] = await Promise.all([
    text(expo.stdout),
    text(expo.stderr),
    once(expo, "exit"),
  ]);
  return {
    exitCode: expo.exitCode,
    complaint,
    read: (file) => fs.readFileSync(path.join(project, file), "utf8"),
  };
}

test("the iOS and Android bundles build, know their server and hold no stand-in", async () => {
  await exportApp(["ios", "android"], bundles, RELEASE_SETTINGS);
  for (const platform of ["ios", "android"]) {
    const folder = path.join(bundles, "_expo/static/js", platform);
    expect(textsIn(folder, [RELEASE_SETTINGS.EXPO_PUBLIC_SERVER_URL])).toHaveLength(1);
    expect(standInsIn(folder)).toEqual([]);
  }
  // The same search does find them where they are.
  expect(standInsIn(await standInWebBuild())).toEqual(expect.arrayContaining(STAND_IN_TEXTS.app));
}, 1_500_000);

test.each(Object.keys(RELEASE_SETTINGS))("native projects are refused without %s", async (name) => {
  const { exitCode, complaint } = await prebuild({ ...RELEASE_SETTINGS, [name]: "" });
  expect(complaint).toContain(`Set ${name}`);
  expect(exitCode).toBe(1);
});

test("native projects use scenes, and ask only for the permissions that the app uses, each with its reason", async () => {
  const { exitCode, complaint, read } = await prebuild(RELEASE_SETTINGS);
  expect(exitCode, complaint).toBe(0);

  const manifest = read("android/app/src/main/AndroidManifest.xml");
  const asked = [
    ...manifest.matchAll(
      /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g,
    ),
  ];
  expect(asked.map(([, name]) => name).sort()).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "INTERNET",
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE",
  ]);
  for (const part of [
    'android:allowBackup="false"',
    'android:value="maps-key"',
    'android:host="plumward.example"',
  ])
    expect(manifest).toContain(part);

  expect(read("android/gradle.properties")).toContain("AsyncStorage_db_size_in_MB=50");

  const reasons = [
    ...read("ios/Plumward/Info.plist").matchAll(
      /<key>NS(\w+)UsageDescription<\/key>\s*<string>(\S+)/g,
    ),
  ];
  expect(reasons.map(([, use, firstWord]) => `${use}: ${firstWord}`).sort()).toEqual([
    "Camera: Plumward",
    "LocationWhenInUse: Plumward",
    "PhotoLibrary: Plumward",
  ]);
  // Without it, an app built with Xcode 27 does not launch.
  expect(read("ios/Plumward/Info.plist")).toMatch(
    /<key>UIApplicationSceneManifest<\/key>[^]*<key>UISceneDelegateClassName<\/key>/,
  );
  const entitlements = read("ios/Plumward/Plumward.entitlements");
  expect(entitlements).toContain("applinks:plumward.example");
  expect(entitlements).not.toContain("aps-environment");
});
