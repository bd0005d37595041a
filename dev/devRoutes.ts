import express, { Router } from "express";
import type { LatLng } from "@/core/geo";
import { DAY_MS, shiftedBy } from "@/core/time";
import type { Context } from "@/server/src/context";
import { subscriptions } from "@/server/src/db/tables/premium";
import type { Job } from "@/server/src/jobs";
import type { FakeStores, Sale } from "./fakeStores";
import { faultSchema, type Faults } from "./faults";
import type { Mailbox } from "./mailbox";
import { signInForTesting, testLoginSchema } from "./testLogins";
import { causeZoneAlert } from "./testZoneAlert";

interface DevParts {
  context: Context;
  mailbox: Mailbox;
  faults: Faults;
  stores: FakeStores;
  jobs: Job[];
  standInPosition?: LatLng;
}

/** What the fake backend serves under /dev. */
export function devRoutes({
  context,
  mailbox,
  faults,
  stores,
  jobs,
  standInPosition,
}: DevParts): Router {
  return Router()
    .use(express.json({ type: () => true }))
    .post("/logins", async (request, response) => {
      response.json(await signInForTesting(context, testLoginSchema.parse(request.body)));
    })
    .get("/position", (_request, response) => {
      response.json(standInPosition ?? null);
    })
    .get("/mailbox", (_request, response) => {
      const mails = mailbox.mails.map(
        ({ to, subject, text }) => `To: ${to}\nSubject: ${subject}\n\n${text}`,
      );
      response
        .type("text")
        .set("Refresh", "3")
        .send(mails.join("\n----\n\n") || "No mail yet.");
    })
    .post("/zone-alert", async (request, response) => {
      await causeZoneAlert(context, (request.body as { userId: string }).userId);
      response.status(204).end();
    })
    .post("/sales", (request, response) => {
      const { store, accountId } = request.body as Sale;
      response.json(
        stores.sell({
          store,
          accountId,
          state: "active",
          expiresAt: shiftedBy(context.now(), 30 * DAY_MS),
        }),
      );
    })
    .delete("/sales/:accountId", async (request, response) => {
      for (const sale of stores.sales)
        if (sale.accountId === request.params.accountId) sale.state = "expired";
      await context.db.update(subscriptions).set({ nextCheckAt: context.now() });
      for (const job of jobs) await job.run();
      response.status(204).end();
    })
    .put("/fault", (request, response) => {
      faults.set(faultSchema.parse(request.body));
      response.status(204).end();
    })
    .delete("/fault", (_request, response) => {
      faults.set(null);
      response.status(204).end();
    });
}
