import { execFile } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { promisify } from "node:util";
import { chromium } from "@playwright/test";
import { expect, onTestFinished, test } from "vitest";
import { mapApi } from "@/core/api/map";
import { routesApi } from "@/core/api/routes";
import { offsetBy } from "@/core/geo";
import { CHROMIUM_OPTIONS, PHONE } from "@/dev/phoneBrowser";
import { townExtract } from "@/dev/sampleStreets";
import { runPlumward } from "@/dev/serverProcess";
import { testEmail } from "@/dev/testLogins";
import { TOWN_CENTRE } from "@/dev/town/town";
import { packageFile } from "@/server/src/packageFiles";
import { button, text } from "../browser/fixtures";
import { drawnLines } from "../browser/mapActions";
import { choose, openTab, signUp } from "../browser/userSteps";
import { realServers } from "../support/realServer";
import { copyOfProject, standInsIn } from "../support/releaseFiles";
import { scratchFolders } from "../support/scratch";
import { me } from "../support/spotActs";

const COMMANDS = [
  "serve",
  "regions add",
  "regions list",
  "regions remove",
  "spots import",
  "premium grant",
  "backup",
  "restore",
];

const rig = realServers();
const newFolder = scratchFolders();

// As an operator's shell would have it, without what npm and the test runner have added.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^(npm_(?!config_)|npm_config_local|INIT_CWD|NODE_ENV|VITEST)/.test(name),
  ),
);
const run = (cwd: string, program: string, ...args: string[]) =>
  promisify(execFile)(program, args, { cwd, env });

async function tarball() {
  const folder = newFolder();
  await run(packageFile("."), "npm", "pack", "--pack-destination", folder);
  return path.join(folder, fs.readdirSync(folder)[0]);
}

async function gitUrl() {
  const folder = copyOfProject(newFolder());
  await run(folder, "git", "init");
  await run(folder, "git", "add", ".");
  await run(
    folder,
    "git",
    "-c",
    "user.name=test",
    "-c",
    "user.email=test@plumward.test",
    "commit",
    "-qm",
    "Release",
  );
  return `git+file://${folder}`;
}

/** Installs into an empty folder, and sets up a club's server there as the operator's page does. */
async function installAndServe(source: string) {
  const folder = newFolder();
  await run(folder, "npm", "install", "--prefix", ".", "--no-audit", "--prefer-offline", source);
  const installed = path.join(folder, "node_modules/plumward");
  expect(
    fs.readdirSync(installed).filter((name) => ["dev", "test", "bench"].includes(name)),
  ).toEqual([]);
  expect(standInsIn(installed)).toEqual([]);

  const command = path.join(folder, "node_modules/.bin/plumward");
  const settings = await rig.installation("embedded");
  const plumward = async (...args) => {
    const { exitCode, stdout, stderr } = await runPlumward(args, settings, command);
    expect(exitCode, stderr).toBe(0);
    return stdout;
  };
  for (const name of COMMANDS)
    expect(await plumward(...name.split(" "), "--help")).toContain(`Usage: plumward ${name}`);

  const trees = path.join(folder, "trees.csv");
  const rows = Object.entries({ "Pyrus communis": 250, "Prunus domestica": -250 }).map(
    ([species, eastM]) => [species, ...Object.values(offsetBy(TOWN_CENTRE, 0, eastM))],
  );
  fs.writeFileSync(trees, ["species,lat,lng", ...rows].join("\n"));
  await plumward("regions", "add", await townExtract());
  await plumward("spots", "import", trees, "--credit", "Town council, CC0");
  await plumward("premium", "grant", testEmail("organiser"), "--until", "2099-12-31");
  const { url } = await rig.serve(settings, command);

  const organiser = await rig.signIn(url, "organiser");
  expect(await me(organiser)).toMatchObject({ isPremium: true });
  const { items } = await organiser.call(mapApi.listNearby, { query: TOWN_CENTRE });
  expect(await (await fetch(`${url}/s/${items[0].id}`)).text()).toContain("Town council, CC0");
  const plan = await organiser.call(routesApi.planRoute, {
    body: { mode: "cycle", stops: items.map(({ id }) => ({ spotId: id })) },
  });
  expect(plan.legs).toMatchObject([{ estimated: false }]);
  expect((await organiser.request("get", "/places?q=zurich")).body.items[0].name).toBe("Zürich");
  return url;
}

test.each([
  ["the packed tarball", tarball],
  ["a git URL", gitUrl],
])(
  "installed from %s, a browser signs in, drops a marker and plans a route",
  async (_, source) => {
    const url = await installAndServe(await source());
    const browser = await chromium.launch(CHROMIUM_OPTIONS);
    onTestFinished(() => browser.close());
    const geolocation = { latitude: TOWN_CENTRE.lat, longitude: TOWN_CENTRE.lng };
    const page = await browser.newPage({ ...PHONE, geolocation, permissions: ["geolocation"] });

    await page.goto(url);
    await button(page, "Pin here").click();
    await signUp(page, rig.mailbox, "member");
    await choose(page, "Apple");
    await page.getByLabel("Description").fill("Beside the market hall");
    await button(page, "Save spot").click();
    await text(page, /\+10/).waitFor();
    for (const title of ["Apple", "Pear", "Plum"])
      await button(page, `Add ${title} to route`).click();
    await openTab(page, "Routes");
    await expect
      .poll(async () => (await drawnLines(page)).filter((line) => !line.isDashed), {
        timeout: 30_000,
      })
      .toHaveLength(2);
  },
  1_500_000,
);
