export default {
  // zustand's middleware reads import.meta, which Hermes lacks.
  presets: [["babel-preset-expo", { unstable_transformImportMeta: true }]],
  env: { production: { plugins: ["react-native-paper/babel"] } },
};
