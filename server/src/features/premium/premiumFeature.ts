import { subscriptionApi } from "@/core/api/subscription";
import { SECOND_MS } from "@/core/time";
import type { Context } from "../../context";
import type { Feature } from "../../http/feature";
import { route } from "../../http/route";
import { getUser } from "../account/accountQueries";
import { redeemReceipt } from "./receipts";
import { connectAppStore } from "./stores/appStore";
import { connectPlayStore } from "./stores/playStore";
import { checkDueSubscriptions } from "./subscriptionChecks";
import { findSubscription } from "./subscriptionRecords";

export function premiumFeature(context: Context): Feature {
  const stores = { apple: connectAppStore(context), google: connectPlayStore(context) };
  return {
    routes: [
      route(subscriptionApi.getSubscription, async ({ viewerId }) => ({
        subscription: await findSubscription(context.db, viewerId),
      })),
      route(subscriptionApi.submitReceipt, async ({ viewer, body, endTurn }) => {
        endTurn();
        await redeemReceipt(context, stores[body.store], viewer.id, body);
        return getUser(context, viewer);
      }),
    ],
    jobs: [
      {
        name: "check subscriptions",
        everyMs: 10 * SECOND_MS,
        run: () => checkDueSubscriptions(context, stores),
      },
    ],
  };
}
