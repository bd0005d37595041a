import type { Subscription } from "@/core/api/subscription";

export const STORE_TIMEOUT_MS = 6000;

/** A subscription to our product, as its store has just described it. */
export interface Purchase {
  providerRef: string;
  status: Subscription["status"];
  /** The end of the paid period, or of its grace. */
  expiresAt: Date;
  /** False after a refund or while a payment is owed, whatever `expiresAt` says. */
  isEntitled: boolean;
  /** The id of the account that bought it, if the purchase carries one. */
  accountRef?: string;
  replacesRef?: string;
  needsAcknowledging?: boolean;
}

/** Each call throws when the store cannot be reached. */
export interface Store {
  /** Takes only the reference from a phone's receipt: nothing else in it is trusted. */
  refOf(receipt: string): string | null;
  /** Null when the store knows no such paid purchase of our product. */
  findPurchase(providerRef: string): Promise<Purchase | null>;
  acknowledge?(providerRef: string): Promise<void>;
  cancel?(providerRef: string): Promise<void>;
}
