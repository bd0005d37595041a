import { describe, expect, test } from "vitest";
import { appLinks } from "@/server/src/features/share/appLinks";
import { serverPerTest } from "@/test/support/serverPerTest";

const FINGERPRINT = Array(32).fill("AB").join(":");
const APP_ID = "org.example.plumward";

describe("the files that let links open the app", () => {
  const server = serverPerTest({
    environment: {
      IOS_TEAM_ID: "ABCDE12345",
      IOS_BUNDLE_ID: APP_ID,
      ANDROID_PACKAGE: APP_ID,
      ANDROID_CERT_FINGERPRINTS: `${FINGERPRINT}, ${"ab".repeat(32)}`,
    },
  });

  test("they name the app, however a fingerprint was spelled", async () => {
    const read = async (name) => (await fetch(`${server.url}/.well-known/${name}`)).json();
    expect(await read("apple-app-site-association")).toEqual({
      applinks: {
        details: [
          {
            appIDs: [`ABCDE12345.${APP_ID}`],
            components: [
              { "/": "/s/*" },
              { "/": "/r/*" },
              { "/": "/join/*" },
              { "/": "/sign-in/link" },
            ],
          },
        ],
      },
    });
    expect(await read("assetlinks.json")).toEqual([
      {
        relation: ["delegate_permission/common.handle_all_urls"],
        target: {
          namespace: "android_app",
          package_name: APP_ID,
          sha256_cert_fingerprints: [FINGERPRINT, FINGERPRINT],
        },
      },
    ]);
  });
});

test.each([
  [{ IOS_TEAM_ID: "ABCDE12345" }, "IOS_BUNDLE_ID"],
  [{ ANDROID_CERT_FINGERPRINTS: FINGERPRINT }, "ANDROID_PACKAGE"],
  [{ ANDROID_PACKAGE: APP_ID, ANDROID_CERT_FINGERPRINTS: "AB:CD" }, "ANDROID_CERT_FINGERPRINTS"],
])("the settings %j stop the server, naming %s", (environment, name) => {
  expect(() => appLinks(environment)).toThrow(`Check the setting ${name}.`);
});
