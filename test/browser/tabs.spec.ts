import { offsetBy } from "@/core/geo";
import { LINZ } from "../support/factories";
import { spotsSeenBy } from "../support/nearbySpots";
import { button, expect, openAs, test, text } from "./fixtures";
import { marker } from "./mapActions";
import { startSpot } from "./spotFormSteps";
import { choose } from "./userSteps";

test("a waiting spot stays unsent while another tab edits it, and both tabs show what became of it", async ({
  page,
  context,
  server,
}) => {
  const [forager, neighbour] = [await server.forager(), await server.forager()];
  for (const eastM of [0, 1]) await neighbour.dropSpot(offsetBy(LINZ, 0, eastM));
  await openAs(page, forager);
  server.faults.set({ kind: "fail", only: "POST /spots" });
  await startSpot(page, "Fig");
  await button(page, "Save spot").click();
  // It lies on the cluster, and would not take the tap if it lay under it.
  await expect(marker(page, "Cluster of 2 spots")).toBeVisible();
  await marker(page, "Fig spot, waiting to sync").click({ trial: true });

  const second = await context.newPage();
  await second.goto("/outbox");
  await button(second, "Edit").click();
  await choose(second, "Private");
  server.faults.set(null);
  await page.reload();
  await expect(marker(page, "Cluster of 2 spots")).toBeVisible();
  await expect(marker(page, "Fig spot, waiting to sync")).toBeVisible();
  expect(await spotsSeenBy(forager)).toHaveLength(2);

  server.faults.set({ kind: "fail", only: "POST /spots" });
  await button(second, "Save spot").click();
  await expect(text(second, "waiting to sync").first()).toBeVisible();
  server.faults.set({ kind: "refuse", only: "POST /spots" });
  await button(second, "Retry").click();
  await expect(marker(page, "Fig spot, refused")).toBeVisible();
  await expect(text(page, "Waiting to sync")).toHaveCount(0);

  server.faults.set(null);
  await button(second, "Retry").click();
  await expect(marker(page, "Cluster of 3 spots")).toBeVisible();
  expect(await spotsSeenBy(server.guest)).toHaveLength(2);
});
