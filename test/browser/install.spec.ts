import fs from "node:fs";
import path from "node:path";
import { buildServiceWorker } from "@/scripts/buildServiceWorker";
import { LINZ } from "../support/factories";
import { spotsSeenBy } from "../support/nearbySpots";
import { button, expect, text } from "./fixtures";
import { marker } from "./mapActions";
import { appIsInstalled, test } from "./releaseFixtures";
import { descriptionField, startSpot } from "./spotFormSteps";
import { signUp } from "./userSteps";

const storedPaths = (page) =>
  page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = (await Promise.all(stores.map((store) => store.keys()))).flat();
    return requests.map(({ url }) => new URL(url).pathname);
  });

/** Gives the served build another title, and a chunk of its own in place of the last one's. */
async function publish({ webFolder }, name: string) {
  const chunks = path.join(webFolder, "_expo/chunks");
  fs.rmSync(chunks, { recursive: true, force: true });
  fs.mkdirSync(chunks);
  fs.writeFileSync(path.join(chunks, `${name}.js`), name);
  const index = path.join(webFolder, "index.html");
  const html = fs.readFileSync(index, "utf8").replace(/<title>[^<]*/, `<title>${name}`);
  for (const file of fs.readdirSync(webFolder))
    if (/^(index|service-worker)\./.test(file)) fs.rmSync(path.join(webFolder, file));
  fs.writeFileSync(index, html);
  await buildServiceWorker(webFolder);
}

test("the app installs, starts offline at its own addresses, and stores only its own files", async ({
  page,
  context,
  release,
}) => {
  const author = await release.forager("fig_keeper");
  const { id, description } = await author.dropSpot({ ...LINZ, snackType: "fig" });
  await page.goto("/");
  await expect(marker(page, "Fig spot")).toBeVisible();
  await appIsInstalled(page);
  const chrome = await context.newCDPSession(page);
  const { installabilityErrors } = await chrome.send("Page.getInstallabilityErrors");
  expect(installabilityErrors.filter(({ errorId }) => errorId !== "in-incognito")).toEqual([]);

  for (const address of [`/s/${id}`, `/r/${id}`, "/join/code", "/terms", "/sign-in/link"])
    expect((await page.goto(address)).fromServiceWorker(), address).toBe(false);
  const stored = await storedPaths(page);
  expect(stored).toContain("/index.html");
  expect(stored.filter((file) => !fs.existsSync(path.join(release.webFolder, file)))).toEqual([]);

  await context.setOffline(true);
  await chrome.send("Network.clearBrowserCache");
  await page.goto(`/spot/${id}?from=mail`);
  await expect(text(page, description)).toBeVisible();
  await page.goto("/");
  await expect(marker(page, "Fig spot")).toBeVisible();
  await expect(text(page, "Offline")).toBeVisible();
});

test("a first visit that loses its signal says so, and installs once it is back", async ({
  page,
  context,
  release,
}) => {
  const worker = path.join(release.webFolder, "service-worker.js");
  const code = fs.readFileSync(worker);
  fs.writeFileSync(worker, "throw new Error('Cut off')");
  await page.addInitScript(() => {
    const { serviceWorker } = navigator;
    const register = serviceWorker.register.bind(serviceWorker);
    serviceWorker.register = (url) => register(url).finally(() => (window.hasTried = true));
  });
  await page.goto("/");
  await expect(button(page, "Pin the first")).toBeVisible();
  await page.waitForFunction(() => window.hasTried);

  await context.setOffline(true);
  await expect(text(page, "No saved spots here")).toBeVisible();
  await expect(button(page, "Pin the first")).toBeHidden();
  expect(await storedPaths(page)).toEqual([]);

  fs.writeFileSync(worker, code);
  await context.setOffline(false);
  await appIsInstalled(page);
  expect(await storedPaths(page)).toContain("/index.html");
});

test("a new release leaves an open tab its form and its files, and starts with the queue whole", async ({
  page,
  context,
  release,
}) => {
  await publish(release, "old");
  await page.goto("/sign-in");
  await signUp(page, release.mailbox, "sloe_walker");
  await appIsInstalled(page);
  await context.route("**/api/**", (call) => call.abort());
  await startSpot(page, "Fig", "Queued before the release");
  await button(page, "Save spot").click();
  await expect(button(page, "1 in Outbox")).toBeVisible();
  await startSpot(page, "Pear", "Typed during the release");

  await publish(release, "new");
  await page.evaluate(() => {
    document.dispatchEvent(new Event("visibilitychange"));
    return new Promise((resolve) => (navigator.serviceWorker.oncontrollerchange = resolve));
  });
  const second = await context.newPage();
  await second.goto("/credits");
  await expect(second).toHaveTitle("new");
  await expect(text(second, "Credits")).toBeVisible();
  await second.close();
  await expect(page).toHaveTitle("old");
  await expect(descriptionField(page)).toHaveValue("Typed during the release");
  expect(await page.evaluate(async () => (await fetch("/_expo/chunks/old.js")).text())).toBe("old");

  await page.reload();
  await expect(page).toHaveTitle("new");
  await expect(descriptionField(page)).toHaveValue("Typed during the release");
  await expect.poll(() => storedPaths(page)).not.toContain("/_expo/chunks/old.js");
  await context.unroute("**/api/**");
  await expect.poll(() => spotsSeenBy(release.guest)).toMatchObject([{ snackType: "fig" }]);
});
