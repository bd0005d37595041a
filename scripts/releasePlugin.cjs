const {
  withDangerousMod,
  withEntitlementsPlist,
  withGradleProperties,
} = require("expo/config-plugins");

const NEEDED = {
  ios: ["EXPO_PUBLIC_SERVER_URL", "IOS_BUNDLE_ID"],
  android: ["EXPO_PUBLIC_SERVER_URL", "ANDROID_PACKAGE", "ANDROID_MAPS_KEY"],
};

// The offline caches alone can nearly fill Android's usual 6 MB, and the outbox must always fit.
const STORAGE_SIZE = { type: "property", key: "AsyncStorage_db_size_in_MB", value: "50" };

function refuseMissingSettings(platform) {
  const missing = NEEDED[platform].filter((name) => !process.env[name]);
  if (missing.length > 0)
    throw new Error(`Set ${missing.join(" and ")} to build Plumward for ${platform}.`);
  if (!process.env.EXPO_PUBLIC_SERVER_URL.startsWith("https://")) {
    throw new Error("EXPO_PUBLIC_SERVER_URL must start with https://.");
  }
}

/** An Expo config plugin. It acts when native projects are made, so development needs no settings. */
module.exports = (config) => {
  for (const platform of Object.keys(NEEDED)) {
    config = withDangerousMod(config, [
      platform,
      (project) => {
        refuseMissingSettings(platform);
        return project;
      },
    ]);
  }
  config = withGradleProperties(config, (project) => {
    const others = project.modResults.filter(({ key }) => key !== STORAGE_SIZE.key);
    project.modResults = [...others, STORAGE_SIZE];
    return project;
  });
  // expo-notifications asks for Apple's push service, and Plumward shows only local notifications.
  return withEntitlementsPlist(config, (project) => {
    delete project.modResults["aps-environment"];
    return project;
  });
};
