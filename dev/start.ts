import { networkInterfaces } from "node:os";
import { setTimeout as sleep } from "node:timers/promises";
import { parseArgs } from "node:util";
import { spawnExpo } from "@/scripts/expoCommand";
import { packageFile } from "@/server/src/packageFiles";
import { httpUrl, readSettings } from "@/server/src/settings";
import { freePort } from "./freePort";
import { openKeptDatabase } from "./keptDatabase";
import { metroProxy } from "./metroProxy";
import { startSampleBackend } from "./sampleBackend";
import { STAND_INS } from "./webBuild";

/** Apart from what `plumward serve` would keep here, since it holds the test logins. */
const KEPT_IN = "plumward-data/development";

function lanAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((each) => each?.family === "IPv4" && !each.internal);
  if (!found) throw new Error("--lan needs a network connection.");
  return found.address;
}

/** Resolves once Metro has bundled the web app, so that the printed address opens at once. */
async function startMetro(port: number, serverUrl: string, isOnLan: boolean): Promise<void> {
  const metro = spawnExpo(
    ["start", isOnLan ? "--lan" : "--localhost", "--port", String(port)],
    {
      ...STAND_INS,
      EXPO_PUBLIC_SERVER_URL: serverUrl,
      BROWSER: "none",
      // Metro would otherwise bundle the map and the later screens only once a browser asks.
      EXPO_NO_METRO_LAZY: "1",
      NODE_OPTIONS: "--dns-result-order=ipv4first",
    },
    // On the LAN, Expo's own screen shows the QR code for a phone.
    isOnLan ? "inherit" : ["ignore", "ignore", "inherit"],
  );
  process.on("exit", () => metro.kill());
  metro.on("exit", (exitCode) => process.exit(exitCode));

  const metroUrl = httpUrl("127.0.0.1", port);
  let page: Response | undefined;
  while (!page?.ok)
    page = await sleep(300).then(() => fetch(`${metroUrl}/?platform=web`).catch(() => undefined));
  const [, bundlePath] = /<script src="(.+?)"/.exec(await page.text()) ?? [];
  await (await fetch(metroUrl + bundlePath)).arrayBuffer();
}

async function start(): Promise<void> {
  const { values } = parseArgs({
    options: {
      region: { type: "string" },
      lan: { type: "boolean", default: false },
      fresh: { type: "boolean", default: false },
    },
  });
  const host = values.lan ? lanAddress() : "127.0.0.1";
  const { PORT } = readSettings({ PORT: process.env.PORT });
  const url = httpUrl(host, PORT);
  const metroPort = await freePort();

  console.log("Starting Plumward. The first start takes a minute or two.");
  const [{ contents }] = await Promise.all([
    openKeptDatabase(packageFile(KEPT_IN), values.fresh).then((database) =>
      startSampleBackend(database, values.region, {
        host: values.lan ? "0.0.0.0" : host,
        port: PORT,
        environment: { PUBLIC_URL: url },
        webApp: metroProxy(httpUrl("127.0.0.1", metroPort)),
      }),
    ),
    startMetro(metroPort, url, values.lan),
  ]);
  console.log(`
Plumward is running, with ${contents}.

  App      ${url}
  Mailbox  ${url}/dev/mailbox

The sign-in screen offers test logins. Stop with Ctrl+C.
What you make is kept in ${KEPT_IN}. To start over: npm start -- --fresh`);
}

for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => process.exit());

await start().catch((error: Error) => {
  console.error(`Plumward could not start: ${error.message}`);
  process.exit(1);
});
