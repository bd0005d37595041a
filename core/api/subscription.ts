import { z } from "zod";
import { t } from "../i18n";
import { userSchema } from "./account";
import type { Endpoints } from "./endpoint";
import { timeField } from "./fields";

export const STORES = ["apple", "google"] as const;
export type StoreName = (typeof STORES)[number];

export function storeLabel(store: StoreName): string {
  return store === "apple" ? t("the App Store") : t("Google Play");
}

export const SUBSCRIPTION_STATUSES = ["active", "past_due", "canceled"] as const;

const receiptSchema = z.object({
  store: z.enum(STORES, { error: () => t("The store must be apple or google.") }),
  receipt: z
    .string({ error: () => t("That is not a receipt.") })
    .regex(/^\w[!-~]{0,19999}$/, { error: () => t("That is not a receipt.") })
    .describe("Apple's signed transaction, or Play's purchase token"),
});

export type Receipt = z.output<typeof receiptSchema>;

const subscriptionSchema = z
  .object({ store: z.enum(STORES), status: z.enum(SUBSCRIPTION_STATUSES), periodEnd: timeField })
  .meta({ id: "Subscription" });

export type Subscription = z.output<typeof subscriptionSchema>;

export const subscriptionApi = {
  getSubscription: {
    method: "get",
    path: "/subscription",
    summary: "One's own store subscription, if any",
    access: "account",
    response: z.object({ subscription: subscriptionSchema.nullable() }),
  },
  submitReceipt: {
    method: "post",
    path: "/subscription/receipts",
    summary: "Have a receipt checked with its store, after a purchase or to restore one",
    access: "forager",
    body: receiptSchema,
    response: userSchema,
  },
} as const satisfies Endpoints;
