const { createHash } = require("node:crypto");
const { readFileSync } = require("node:fs");
const path = require("node:path");
const { transformSync, version } = require("esbuild");

const LOADERS = { ".ts": "ts", ".tsx": "tsx" };
const OWN_SOURCE = readFileSync(module.filename);

/** A Jest transformer for code without Flow types, on which Babel would spend minutes. */
exports.createTransformer = ({ platform }) => ({
  getCacheKey: (source, file) =>
    createHash("sha1").update([OWN_SOURCE, version, platform, file, source].join()).digest("hex"),
  process(source, file) {
    const { code, map } = transformSync(source, {
      sourcefile: file,
      sourcemap: !file.includes("node_modules"),
      loader: LOADERS[path.extname(file)] ?? "jsx",
      format: "cjs",
      jsx: "automatic",
      supported: { "dynamic-import": false },
      define: { "process.env.EXPO_OS": JSON.stringify(platform) },
      tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
    });
    return { code, map: map || null };
  },
});
