const { fork } = require("node:child_process");
const { once } = require("node:events");

/** Each platform gets a fake backend, so that neither sees the other's spots. Both run in one process. */
module.exports = async () => {
  globalThis.backend = fork(require.resolve("./backendProcess.ts"), {
    execArgv: ["--import", "tsx"],
  });
  const [urls] = await Promise.race([
    once(globalThis.backend, "message"),
    once(globalThis.backend, "exit"),
  ]);
  if (typeof urls !== "string") throw new Error("The fake backend did not start.");
  process.env.BACKEND_URLS = urls;
};
