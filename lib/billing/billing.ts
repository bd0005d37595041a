import type { Receipt } from "@/core/api/subscription";

export interface Offer {
  /** As the store words it, such as "€2.99". */
  price: string;
  period: "month" | "year";
}

/** The store's own billing on this device. The server decides what a receipt is worth. */
export interface Billing {
  getOffer(): Promise<Offer>;
  /**
   * Null if the user backs out. Pass `accountId` to the store as Apple's `appAccountToken` or
   * Play's obfuscated account id.
   */
  purchase(accountId: string): Promise<Receipt | null>;
  /** Null when this store account has no subscription. */
  restore(): Promise<Receipt | null>;
  manage(): Promise<void>;
}

/** Where a subscription is managed when this device has no billing. */
export const SUBSCRIPTION_PAGES = {
  apple: "https://apps.apple.com/account/subscriptions/",
  google: "https://play.google.com/store/account/subscriptions",
};
