import type { ExpoConfig } from "expo/config";
import de from "./core/messages/de.json";
import es from "./core/messages/es.json";
import fr from "./core/messages/fr.json";
import pt from "./core/messages/pt.json";

const PAGE_COLOR = "#F7F5F0";
const DARK_PAGE_COLOR = "#101615";
const LINK_PATHS = ["/s/", "/r/", "/join/", "/sign-in/link"];

/** With no id at all, Expo would stop before the release plugin can name the missing setting. */
const UNSET_APP_ID = "invalid.plumward.app";

const {
  EXPO_PUBLIC_SERVER_URL,
  IOS_BUNDLE_ID,
  IOS_TEAM_ID,
  ANDROID_PACKAGE,
  ANDROID_MAPS_KEY,
  BUILD_NUMBER = "1",
} = process.env;

/** The host whose share and invite links open the app. */
const linkHost = EXPO_PUBLIC_SERVER_URL?.startsWith("https://")
  ? new URL(EXPO_PUBLIC_SERVER_URL).hostname
  : undefined;

const CATALOGUES = { en: {}, de, es, fr, pt };

/** iOS shows these itself, so they are translated as the app is built. */
function permissionReasons(catalogue: Record<string, string>): Record<string, string> {
  const t = (english: string): string => catalogue[english] || english;
  return {
    NSLocationWhenInUseUsageDescription: t(
      "Plumward uses your location to show fruit near you and to pin a spot where you stand.",
    ),
    NSPhotoLibraryUsageDescription: t("Plumward adds the photos that you choose to your spot."),
    NSCameraUsageDescription: t("Plumward uses the camera to add a photo to your spot."),
  };
}
const inEnglish = permissionReasons(CATALOGUES.en);

const config: ExpoConfig = {
  name: "Plumward",
  slug: "plumward",
  description: "A community map of free fruit, berries and wild edibles.",
  scheme: "plumward",
  userInterfaceStyle: "automatic",
  backgroundColor: PAGE_COLOR,
  icon: "./assets/brand/icon.png",
  locales: Object.fromEntries(
    Object.entries(CATALOGUES).map(([language, catalogue]) => [
      language,
      { ios: permissionReasons(catalogue) },
    ]),
  ),
  ios: {
    bundleIdentifier: IOS_BUNDLE_ID || UNSET_APP_ID,
    appleTeamId: IOS_TEAM_ID,
    buildNumber: BUILD_NUMBER,
    supportsTablet: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: ANDROID_PACKAGE || UNSET_APP_ID,
    versionCode: Number(BUILD_NUMBER),
    adaptiveIcon: {
      foregroundImage: "./assets/brand/adaptive-icon.png",
      backgroundColor: PAGE_COLOR,
    },
    // A backup would hold the bearer token.
    allowBackup: false,
    predictiveBackGestureEnabled: false,
    // Expo's template asks for these. The system's photo picker needs no permission.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
    intentFilters: linkHost
      ? [
          {
            action: "VIEW",
            autoVerify: true,
            category: ["BROWSABLE", "DEFAULT"],
            data: LINK_PATHS.map((pathPrefix) => ({ scheme: "https", host: linkHost, pathPrefix })),
          },
        ]
      : [],
  },
  web: { output: "single", favicon: "./assets/brand/favicon.png", themeColor: PAGE_COLOR },
  plugins: [
    "./scripts/releasePlugin.cjs",
    // An app built with Xcode 27 does not launch without the scene life cycle.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    [
      "expo-splash-screen",
      {
        image: "./assets/brand/splash.png",
        imageWidth: 160,
        backgroundColor: PAGE_COLOR,
        dark: { image: "./assets/brand/splash.png", backgroundColor: DARK_PAGE_COLOR },
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: ANDROID_MAPS_KEY }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: inEnglish.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: inEnglish.NSPhotoLibraryUsageDescription,
        cameraPermission: inEnglish.NSCameraUsageDescription,
        microphonePermission: false,
      },
    ],
    ["expo-notifications", { icon: "./assets/brand/notification-icon.png", color: "#0F766E" }],
    ["expo-localization", { supportedLocales: Object.keys(CATALOGUES) }],
    "expo-background-task",
  ],
  experiments: { reactCompiler: true },
};

export default config;
