import type { ExpoConfig } from "expo/config";

const PAGE_COLOR = "#F7F5F0";

const config: ExpoConfig = {
  name: "Plumward",
  slug: "plumward",
  scheme: "plumward",
  orientation: "portrait",
  userInterfaceStyle: "light",
  backgroundColor: PAGE_COLOR,
  icon: "./assets/brand/icon.png",
  android: {
    adaptiveIcon: {
      foregroundImage: "./assets/brand/adaptive-icon.png",
      backgroundColor: PAGE_COLOR,
    },
  },
  web: { output: "single", favicon: "./assets/brand/favicon.png" },
  plugins: [
    "expo-router",
    [
      "expo-splash-screen",
      { image: "./assets/brand/splash.png", imageWidth: 160, backgroundColor: PAGE_COLOR },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
