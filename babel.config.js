/** A browser runs worklets as plain functions, and has no use for a second copy of each as text. */
const WORKLETS_ON_WEB = { omitNativeOnlyData: true, substituteWebPlatformChecks: true };

export default (api) => ({
  // The preset would add the worklets plugin with no options.
  presets: [["babel-preset-expo", { web: { worklets: false, reanimated: false } }]],
  plugins: api.caller((caller) => caller?.platform === "web")
    ? [["react-native-worklets/plugin", WORKLETS_ON_WEB]]
    : [],
  env: { production: { plugins: ["react-native-paper/babel"] } },
});
