import { Platform } from "react-native";
import { z } from "zod";
import { subscriptionApi, type Receipt } from "@/core/api/subscription";
import { refreshAfter } from "@/lib/api/queryCache";
import type { Billing } from "@/lib/billing/billing";
import { askToConfirm } from "@/lib/feedback/confirmation";
import { createStoredState } from "@/lib/storage/storedState";
import { devServer } from "./devServer";

const useTestPurchase = createStoredState({
  name: "testPurchase",
  scope: "device",
  schema: z.object({ accountId: z.string(), receipt: z.custom<Receipt>() }).partial(),
  initial: {},
});

/** Buys a test subscription from the fake backend's stores. */
export const localBilling: Billing = {
  getOffer: async () => ({ price: "€2.99", period: "month" }),

  async purchase(accountId) {
    const store = Platform.OS === "ios" ? "apple" : "google";
    const { data: receipt } = await devServer.post<Receipt>("/sales", { store, accountId });
    useTestPurchase.setState({ accountId, receipt });
    return receipt;
  },

  restore: async () => useTestPurchase.getState().receipt ?? null,

  async manage() {
    const question = {
      title: "End the test subscription?",
      message: "It ends at once, so that you can try a downgrade.",
      confirmLabel: "End it now",
      isDestructive: true,
    };
    if (!(await askToConfirm(question))) return;
    await devServer.delete(`/sales/${useTestPurchase.getState().accountId}`);
    await refreshAfter(subscriptionApi.submitReceipt);
  },
};
