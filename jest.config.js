import { createRequire } from "node:module";

const require = createRequire(import.meta.url);

/** Packages that ship untranspiled source or only ES modules. */
const TRANSFORMED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "@gorhom",
  "standard-navigation",
  "@iconify-icons",
  "uuid",
  "p-map",
  "pbf",
  "@mapbox",
  "@maplibre",
  "intl-messageformat",
  "@formatjs",
];

/** These have Flow types, which only Babel reads. */
const FLOW_PACKAGES = ["react-native", "@react-native", "@react-native-community/datetimepicker"];

function projectFor(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    roots: ["app", "components", "hooks", "lib", "test/app"].map((folder) => `<rootDir>/${folder}`),
    testMatch: ["<rootDir>/test/app/*.test.ts"],
    setupFilesAfterEnv: ["<rootDir>/test/app/support/setup.ts"],
    transform: {
      [`^(?!.*/node_modules/(${FLOW_PACKAGES.join("|")})/).*\\.[jt]sx?$`]: [
        "<rootDir>/test/app/support/esbuildTransform.cjs",
        { platform },
      ],
      ...preset.transform,
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")}))`,
      "/node_modules/react-native-(reanimated|worklets)/plugin/",
    ],
    moduleNameMapper: {
      "\\.svg$": "<rootDir>/test/app/support/Drawing.tsx",
      // The screens talk to a real server, which takes axios's build for Node.
      "^axios$": require.resolve("axios"),
      ...preset.moduleNameMapper,
    },
  };
}

export default {
  projects: [projectFor("ios"), projectFor("android")],
  globalSetup: "<rootDir>/test/app/support/startBackend.cjs",
  globalTeardown: "<rootDir>/test/app/support/stopBackend.cjs",
  maxWorkers: 2,
  testTimeout: 60_000,
  // The query cache holds timers that run for weeks.
  forceExit: true,
};
