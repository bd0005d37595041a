const path = require("node:path");
const config = require("../metro.config.cjs");

const RELEASE_WIRING = path.join(__dirname, "../lib/wiring.ts");
const DEV_WIRING = path.join(__dirname, "app/wiring.ts");

// The stand-ins enter the app here and nowhere else.
const resolveForRelease = config.resolver.resolveRequest;
config.resolver.resolveRequest = (...request) => {
  const resolved = resolveForRelease(...request);
  return resolved.filePath === RELEASE_WIRING ? { ...resolved, filePath: DEV_WIRING } : resolved;
};

module.exports = config;
