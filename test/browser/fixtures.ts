import { test as base, expect, type Page } from "@playwright/test";
import type { LatLng } from "@/core/geo";
import { metroProxy } from "@/dev/metroProxy";
import { dataDirWithRegion } from "@/dev/preparedRegions";
import { standInWebBuild } from "@/dev/webBuild";
import { webApp } from "@/server/src/http/webApp";
import type { TestForager } from "../support/apiClient";
import { LINZ } from "../support/factories";
import { startTestServer, type TestServer } from "../support/testServer";

/** The exported web build, or a running Metro when `METRO_URL` names one. */
export async function appUnderTest() {
  return process.env.METRO_URL
    ? metroProxy(process.env.METRO_URL)
    : webApp(await standInWebBuild());
}

interface Fixtures {
  /** An .osm.pbf file that gives the server its streets. */
  extract: string | null;
  /** Where the phone is. Null denies the permission. */
  position: LatLng | null;
  server: TestServer;
}

export const test = base.extend<Fixtures>({
  extract: [null, { option: true }],
  position: [LINZ, { option: true }],
  geolocation: ({ position }, provide) =>
    provide(
      position ? { latitude: position.lat, longitude: position.lng, accuracy: 8 } : undefined,
    ),
  permissions: ({ position }, provide) =>
    provide(["clipboard-read", "clipboard-write", ...(position ? ["geolocation"] : [])]),
  server: async ({ extract }, provide) => {
    const environment = extract ? { DATA_DIR: await dataDirWithRegion(extract) } : {};
    const server = await startTestServer({ webApp: await appUnderTest(), environment });
    await provide(server);
    await server.close();
  },
  baseURL: ({ server }, provide) => provide(server.url),
  page: async ({ page }, provide) => {
    const uncaught: string[] = [];
    page.on("pageerror", (error) => uncaught.push(error.message));
    await provide(page);
    expect(uncaught).toEqual([]);
  },
});

/** Opens a path of the app with this forager signed in. */
export async function openAs(page: Page, { token, user }: TestForager, path = "/") {
  await page.goto("/dev/position");
  const session = JSON.stringify({ state: { token, user }, version: 0 });
  await page.evaluate((stored) => localStorage.setItem("plumward.session", stored), session);
  await page.goto(path);
}

export function button(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

/** Text on the screen in view. Screens under it stay in the page, hidden from assistive technology. */
export function text(page: Page, content: string | RegExp) {
  return page.getByText(content).and(page.locator(":visible:not([aria-hidden=true] *)"));
}

export { expect };
