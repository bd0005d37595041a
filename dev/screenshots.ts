// Retakes the README's picture from the web build, on the made-up town.
import { chromium, type Locator } from "@playwright/test";
import sharp from "sharp";
import { lightColors as colors } from "@/lib/theme/colors";
import { webApp } from "@/server/src/http/webApp";
import { packageFile } from "@/server/src/packageFiles";
import { openMemoryDatabase } from "./memoryDatabase";
import { CHROMIUM_OPTIONS, PHONE } from "./phoneBrowser";
import { startSampleBackend } from "./sampleBackend";
import { townExtract } from "./sampleStreets";
import { standInWebBuild } from "./webBuild";

const PICTURE = "docs/screens.webp";
const MAP_DRAWING_MS = 3000;
const GAP_PX = 40;

const { url } = await startSampleBackend(await openMemoryDatabase(), await townExtract(), {
  webApp: webApp(await standInWebBuild()),
});
const browser = await chromium.launch(CHROMIUM_OPTIONS);
const page = await browser.newPage({ ...PHONE, deviceScaleFactor: 2 });
const button = (name: string | RegExp): Locator =>
  page.getByRole("button", { name, exact: true }).first();
const shots: Buffer[] = [];

async function shoot(): Promise<void> {
  await page.waitForTimeout(MAP_DRAWING_MS);
  shots.push(await page.screenshot());
}

await page.goto(`${url}/sign-in`);
await button("Free").click();
await button(/^Add .* to route$/).waitFor();
await shoot();

await button("Pin here").click();
await page.getByRole("radio", { name: "Plum" }).click();
await page
  .getByLabel("Description")
  .fill("Three old trees by the wall. Sweet, dark fruit, easy to reach.");
await page.getByRole("radio", { name: "Large" }).click();
await shoot();

await button(/^Close/).click();
await button("Discard").click();
await button(/Ripe, seen/).click();
await shoot();

await button("Back").click();
await page.getByText("In season now").click();
await page.waitForTimeout(MAP_DRAWING_MS);
for (const row of [4, 1, 3, 0])
  await page
    .getByRole("button", { name: /^Add .* to route$/ })
    .nth(row)
    .click();
await page.getByRole("tab", { name: "Routes" }).click();
await button("Optimise").click();
await page.waitForTimeout(MAP_DRAWING_MS);
await shoot();

await sharp(shots, { join: { across: shots.length, shim: GAP_PX, background: colors.hairline } })
  .extend({ top: GAP_PX, right: GAP_PX, bottom: GAP_PX, left: GAP_PX, background: colors.hairline })
  .webp({ quality: 88 })
  .toFile(packageFile(PICTURE));
await browser.close();
console.log(`Wrote ${PICTURE}.`);
process.exit();
