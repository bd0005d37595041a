const { fork } = require("node:child_process");
const { once } = require("node:events");

/** Every screen test talks to one fake backend, in a process of its own. */
module.exports = async () => {
  globalThis.backend = fork(require.resolve("./backendProcess.ts"), {
    execArgv: ["--import", "tsx"],
  });
  const [url] = await Promise.race([
    once(globalThis.backend, "message"),
    once(globalThis.backend, "exit"),
  ]);
  if (typeof url !== "string") throw new Error("The fake backend did not start.");
  process.env.EXPO_PUBLIC_SERVER_URL = url;
};
