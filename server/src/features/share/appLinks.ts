import { Router } from "express";
import { z } from "zod";
import { notFound } from "@/core/api/errors";
import { urlList } from "@/core/api/fields";
import { parseSettings, type Environment } from "../../settings";

const LINKED_PATHS = ["/s/*", "/r/*", "/join/*", "/sign-in/link"];

const appIdField = z
  .string()
  .regex(/^[\w-]+(\.[\w-]+)+$/, "Use an id such as org.example.plumward.");

// Android's tools print a fingerprint in either case, with colons or without.
const fingerprintField = z
  .string()
  .toUpperCase()
  .regex(/^[0-9A-F]{2}(:?[0-9A-F]{2}){31}$/, "Use SHA-256 fingerprints, separated by commas.")
  .transform((fingerprint) => fingerprint.replace(/(\w\w):?(?=\w)/g, "$1:"));

const appLinkSettings = z
  .object({
    IOS_TEAM_ID: z
      .string()
      .toUpperCase()
      .regex(/^[0-9A-Z]{10}$/, "Use the 10 characters from Apple."),
    IOS_BUNDLE_ID: appIdField,
    ANDROID_PACKAGE: appIdField,
    ANDROID_CERT_FINGERPRINTS: urlList(z.array(fingerprintField)),
  })
  .partial()
  .refine((settings) => !settings.IOS_TEAM_ID || settings.IOS_BUNDLE_ID, {
    path: ["IOS_BUNDLE_ID"],
    error: "It is needed with IOS_TEAM_ID.",
  })
  .refine((settings) => !settings.ANDROID_CERT_FINGERPRINTS || settings.ANDROID_PACKAGE, {
    path: ["ANDROID_PACKAGE"],
    error: "It is needed with ANDROID_CERT_FINGERPRINTS.",
  });

/** The files by which iOS and Android learn that this host's links belong to the app. */
export function appLinks(environment: Environment): Router {
  const settings = parseSettings(appLinkSettings, environment);
  return Router()
    .get("/.well-known/apple-app-site-association", (_request, response) => {
      if (!settings.IOS_TEAM_ID) throw notFound("file");
      const appIDs = [`${settings.IOS_TEAM_ID}.${settings.IOS_BUNDLE_ID}`];
      const components = LINKED_PATHS.map((path) => ({ "/": path }));
      response.json({ applinks: { details: [{ appIDs, components }] } });
    })
    .get("/.well-known/assetlinks.json", (_request, response) => {
      if (!settings.ANDROID_CERT_FINGERPRINTS) throw notFound("file");
      const target = {
        namespace: "android_app",
        package_name: settings.ANDROID_PACKAGE,
        sha256_cert_fingerprints: settings.ANDROID_CERT_FINGERPRINTS,
      };
      response.json([{ relation: ["delegate_permission/common.handle_all_urls"], target }]);
    });
}
