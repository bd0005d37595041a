// Pictures of every screen, a few to a sheet, for looking over a change by eye.
import fs from "node:fs";
import { parseArgs } from "node:util";
import { chromium } from "@playwright/test";
import sharp from "sharp";
import { CHROMIUM_OPTIONS, PHONE } from "@/dev/phoneBrowser";
import { dataDirWithRegion } from "@/dev/preparedRegions";
import { townExtract } from "@/dev/sampleStreets";
import { TOWN_CENTRE } from "@/dev/town/town";
import { startLocalProvider } from "../support/localProvider";
import { startTestServer } from "../support/testServer";
import { fillEveryScreen } from "./everyScreen";
import { appUnderTest, openAs } from "./fixtures";

const FOLDER = ".cache/gallery";
const SHEET = { width: 2800, rows: 2, gap: 12 };
const HEIGHTS = { 320: 640, 390: 844, 844: 390 };
const QUIET_MS = 300;

const option = (usual: string) => ({ type: "string", default: usual }) as const;
const { values } = parseArgs({
  options: {
    width: option("390"),
    theme: option("light"),
    language: option(PHONE.locale),
    only: option("."),
  },
});
const looks = values.width.split(",").flatMap((width) =>
  values.theme.split(",").map((colorScheme) => ({
    viewport: { width: Number(width), height: HEIGHTS[width] ?? 768 },
    colorScheme,
    shots: [],
    sheetCount: 0,
  })),
);
const isWanted = (screen: string) => new RegExp(values.only, "i").test(screen);

const server = await startTestServer({
  webApp: await appUnderTest(),
  environment: {
    ...(await startLocalProvider()).settings,
    DATA_DIR: await dataDirWithRegion(await townExtract()),
  },
});
const { forager, paths } = await fillEveryScreen(server);
const browser = await chromium.launch(CHROMIUM_OPTIONS);
const page = await browser.newPage({
  ...PHONE,
  viewport: looks[0].viewport,
  isMobile: false,
  baseURL: server.url,
  locale: values.language,
  geolocation: { latitude: TOWN_CENTRE.lat, longitude: TOWN_CENTRE.lng },
  permissions: ["geolocation"],
});
page.on("pageerror", (error) => console.error(`${page.url()}: ${error.message}`));

let lastRequestAt = 0;
for (const event of ["request", "requestfinished"])
  page.on(event, () => (lastRequestAt = Date.now()));

/** Until nothing has been fetched for a while, and the map has had frames in which to draw it. */
async function settle() {
  do {
    await page.waitForTimeout(QUIET_MS);
    for (let frame = 0; frame < 6; frame++)
      await page.evaluate("new Promise(requestAnimationFrame)");
  } while (Date.now() - lastRequestAt < 2 * QUIET_MS);
}

const acrossOf = ({ viewport }) => Math.max(1, Math.floor(SHEET.width / viewport.width));

async function writeSheet(look) {
  const shots = look.shots.splice(0);
  if (shots.length === 0) return;
  const join = {
    across: Math.min(acrossOf(look), shots.length),
    shim: SHEET.gap,
    background: "grey",
  };
  const file = `${FOLDER}/${look.viewport.width}-${look.colorScheme}-${++look.sheetCount}.jpg`;
  await (shots.length > 1 ? sharp(shots, { join }) : sharp(shots[0])).toFile(file);
  console.log(file);
}

async function shoot() {
  await page.locator("button:visible, a:visible").first().waitFor();
  await settle();
  for (const look of looks) {
    const { viewport, colorScheme, shots } = look;
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await settle();
    shots.push(await page.screenshot({ type: "jpeg", quality: 90 }));
    if (shots.length === acrossOf(look) * SHEET.rows) await writeSheet(look);
  }
}

fs.rmSync(FOLDER, { recursive: true, force: true });
fs.mkdirSync(FOLDER);
if (isWanted("Sign-in")) await page.goto("/sign-in").then(shoot);
// By place and not by name, to suit any language: close the alert, and open the saved route.
await openAs(page, forager, paths["Saved routes"]);
await page.getByRole("alert").getByRole("button").last().click();
await page
  .getByText(/^Wollenweber/)
  .locator("visible=true")
  .last()
  .click();
await page.waitForURL(paths["Route Planner"]);
for (const [screen, path] of Object.entries(paths))
  if (isWanted(screen)) await page.goto(path).then(shoot);
if (isWanted("Sheet")) {
  await page.goto(paths.Map);
  await page.locator("input ~ button, input ~ * button").last().click();
  await shoot();
}
if (isWanted("Review")) await openAs(page, await server.admin(), "/review").then(shoot);
for (const look of looks) await writeSheet(look);
await browser.close();
await server.close();
process.exit();
