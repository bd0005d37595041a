import type { Page } from "@playwright/test";
import { button } from "./fixtures";
import { choose } from "./userSteps";

export const descriptionField = (page: Page) => page.getByRole("textbox", { name: "Description" });

export const shownBalance = (page: Page, amount: number) =>
  page.getByRole("img", { name: `${amount} Snackberries`, exact: true });

/** From the map to a form that is ready to save. */
export async function startSpot(page: Page, snack: string, description = "Old tree by the path") {
  await button(page, "Pin here").click();
  await choose(page, snack);
  await descriptionField(page).fill(description);
}

/** A string is picked as a text file. */
export async function pickFromLibrary(page: Page, ...pictures: (Buffer | string)[]) {
  await button(page, "Add a photo").click();
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Choose from library").click();
  await (
    await chooser
  ).setFiles(
    pictures.map((buffer, index) =>
      typeof buffer === "string"
        ? { name: `${index}.txt`, mimeType: "text/plain", buffer: Buffer.from(buffer) }
        : {
            name: `picture ${index}`,
            mimeType: buffer.includes("PNG") ? "image/png" : "image/jpeg",
            buffer,
          },
    ),
  );
}
