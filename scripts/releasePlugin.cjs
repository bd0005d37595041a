const { withDangerousMod, withEntitlementsPlist } = require("expo/config-plugins");

const NEEDED = {
  ios: ["EXPO_PUBLIC_SERVER_URL", "IOS_BUNDLE_ID"],
  android: ["EXPO_PUBLIC_SERVER_URL", "ANDROID_PACKAGE", "ANDROID_MAPS_KEY"],
};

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
  // expo-notifications asks for Apple's push service, and Plumward shows only local notifications.
  return withEntitlementsPlist(config, (project) => {
    delete project.modResults["aps-environment"];
    return project;
  });
};
