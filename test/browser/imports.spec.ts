import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { ownSpots } from "../support/listFiles";
import { button, expect, openAs, test, text } from "./fixtures";
import { choose, openTab } from "./userSteps";

const LIST = `Pflanze;Breite;Länge;Notiz;Privat
Apfel;48,3011;14,2902;Drei alte Bäume;
Bärlauch;48,3044;14,2991;am Bach;x
Kastanie;48,2989;14,2961;Vor der Schule;
Parkbank;48,2975;14,2871;;
Walnuss;;;Wo genau?;`;

async function pick(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Choose a file").click();
  await (await chooser).setFiles({ name: "Funde.csv", mimeType: "text/csv", buffer });
}

test.use({ position: null });

test("a member imports a list through a reload and a lost reply, exports it and undoes it", async ({
  page,
  server,
}) => {
  const member = await server.forager();
  await openAs(page, member, "/imports");
  await pick(page, Buffer.from(LIST, "latin1"));
  await expect(text(page, /Save it again as “CSV UTF-8”/)).toBeVisible();
  await page.reload();
  await pick(page, Buffer.from(LIST));
  await expect(text(page, "1 row has no position.")).toBeVisible();
  await button(page, /Kastanie/).click();
  await expect(button(page, /Horse chestnut.*Poisonous/)).toBeVisible();
  await button(page, /Castanea sativa/).click();
  await button(page, /Parkbank/).click();
  await button(page, "Leave it out").click();

  await expect(button(page, "Import 3 spots")).toBeVisible();
  await page.reload();
  await pick(page, Buffer.from(LIST));
  await choose(page, "Public");
  await expect(text(page, /1 spot is marked in the file as private/)).toBeVisible();
  server.faults.set({ kind: "lose-reply", only: "POST /me/imports", times: 1 });
  await button(page, "Import 3 spots").dblclick();
  await expect(page.getByText("Imported 3 spots.")).toBeVisible();
  await expect(text(page, /^3 spots, /)).toBeVisible();
  expect(await ownSpots(member)).toMatchObject([
    { plantId: "castanea-sativa", visibility: "public" },
    { plantName: "Apfel", visibility: "public" },
    { plantName: "Bärlauch", visibility: "private" },
  ]);

  await openTab(page, "Profile");
  await button(page, /Settings/).click();
  const download = page.waitForEvent("download");
  await button(page, /Export as waypoints/).click();
  const gpx = await readFile(await (await download).path());
  await button(page, /Import my spots/).click();
  await pick(page, gpx);
  await expect(text(page, "3 spots are already on your map.")).toBeVisible();
  await button(page, "Back").click();
  await button(page, "Undo Funde.csv").click();
  await button(page, "Undo import").click();
  await expect(text(page, "Past imports")).toBeHidden();
  await expect.poll(() => ownSpots(member)).toEqual([]);
});

test("a first visit opens on the club's spots and names it, and nothing is sold where all have Premium", async ({
  page,
  server,
}) => {
  Object.assign(server.context.settings, {
    OPERATOR_NAME: "The Hedgerow Club",
    EVERYONE_PREMIUM: true,
  });
  await (await server.forager()).dropSpot();
  await page.goto("/");
  await expect(text(page, /run by The Hedgerow Club/)).toBeVisible();
  await expect(text(page, /^0 m/).first()).toBeVisible();
  await page.goto("/upgrade");
  await expect(text(page, /Everyone on this server has Premium/)).toBeVisible();
  await expect(button(page, /Subscribe/)).toBeHidden();
});
