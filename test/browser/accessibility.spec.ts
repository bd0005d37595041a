import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";
import { townExtract } from "@/dev/sampleStreets";
import { TOWN_CENTRE } from "@/dev/town/town";
import { fillEveryScreen } from "./everyScreen";
import { button, expect, openAs, test } from "./fixtures";

test.use({
  position: TOWN_CENTRE,
  extract: await townExtract(),
  viewport: { width: 320, height: 640 },
});

const TOUCH_SIZE = 44;
const CONTROLS =
  "button, input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab], [role=slider]";

async function faultsOn(page: Page) {
  await page.locator("button:visible, a:visible").first().waitFor();
  await page.waitForLoadState("networkidle");
  await expect(page.getByRole("progressbar")).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const serious = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  const tooSmall = await page
    .locator(CONTROLS)
    .and(page.locator(":visible:not([aria-hidden=true] *)"))
    .evaluateAll(
      (controls: HTMLElement[], least) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < least)
          .map((control) => `too small: ${control.ariaLabel ?? control.textContent}`),
      TOUCH_SIZE,
    );
  const isTooWide = await page.evaluate(
    () => document.documentElement.scrollWidth > visualViewport.width,
  );
  return [...serious, ...tooSmall, ...(isTooWide ? ["wider than the phone"] : [])];
}

test("on the narrowest phone, no screen has a serious axe finding or a control too small for a thumb", async ({
  page,
  server,
}) => {
  test.slow();
  await page.goto("/sign-in");
  expect.soft(await faultsOn(page), "Sign-in").toEqual([]);

  const { forager, paths } = await fillEveryScreen(server);
  await openAs(page, forager, paths["Saved routes"]);
  await button(page, "Dismiss alert").click();
  await button(page, /Walk · 4 stops/).click();
  await button(page, "Route menu").click();
  expect.soft(await faultsOn(page), "A sheet").toEqual([]);
  for (const [screen, path] of Object.entries(paths)) {
    await page.goto(path);
    expect.soft(await faultsOn(page), screen).toEqual([]);
  }

  await openAs(page, await server.admin(), "/review");
  expect.soft(await faultsOn(page), "Review").toEqual([]);
});
