import { decodeJwt, SignJWT } from "jose";
import type { Context } from "../../../context";
import { appleKeySetting, neededSetting, parseSettingGroup } from "../../../settingFields";
import { STORE_TIMEOUT_MS, type Purchase, type Store } from "./store";
import { productSettings } from "./storeSettings";

const HOSTS = { Production: "api.storekit.apple.com", Sandbox: "api.storekit-sandbox.apple.com" };
const STATUS = { active: 1, billingRetry: 3, gracePeriod: 4 };

const settingsSchema = productSettings.extend({
  IOS_BUNDLE_ID: neededSetting,
  APP_STORE_ISSUER_ID: neededSetting,
  APP_STORE_KEY_ID: neededSetting,
  APP_STORE_KEY_FILE: appleKeySetting,
});

interface LastTransaction {
  status: number;
  originalTransactionId: string;
  signedTransactionInfo: string;
  signedRenewalInfo: string;
}

interface Transaction {
  originalTransactionId?: string;
  transactionId: string;
  bundleId: string;
  productId: string;
  environment: string;
  expiresDate: number;
  revocationDate?: number;
  appAccountToken?: string;
}

function toPurchase(
  { status, originalTransactionId, signedRenewalInfo }: LastTransaction,
  transaction: Transaction,
): Purchase {
  const renewal = decodeJwt<{ autoRenewStatus: number; gracePeriodExpiresDate?: number }>(
    signedRenewalInfo,
  );
  const isInGrace = status === STATUS.gracePeriod;
  const isOwing = isInGrace || status === STATUS.billingRetry;
  const willRenew = status === STATUS.active && renewal.autoRenewStatus === 1;
  return {
    providerRef: originalTransactionId,
    status: isOwing ? "past_due" : willRenew ? "active" : "canceled",
    expiresAt: new Date((isInGrace && renewal.gracePeriodExpiresDate) || transaction.expiresDate),
    isEntitled: (status === STATUS.active || isInGrace) && !transaction.revocationDate,
    accountRef: transaction.appAccountToken,
  };
}

/** Null when it is not set up. Apple's answers come over TLS, so their signatures are not checked. */
export function connectAppStore({ environment, fetch }: Context): Store | null {
  const settings = parseSettingGroup("APP_STORE_KEY_FILE", settingsSchema, environment);
  if (!settings) return null;

  const ask = async (
    storeEnvironment: keyof typeof HOSTS,
    providerRef: string,
  ): Promise<Purchase | null> => {
    const bearer = await new SignJWT({ bid: settings.IOS_BUNDLE_ID })
      .setProtectedHeader({ alg: "ES256", kid: settings.APP_STORE_KEY_ID, typ: "JWT" })
      .setIssuer(settings.APP_STORE_ISSUER_ID)
      .setAudience("appstoreconnect-v1")
      .setIssuedAt()
      .setExpirationTime("5m")
      .sign(settings.APP_STORE_KEY_FILE);
    const response = await fetch(
      `https://${HOSTS[storeEnvironment]}/inApps/v1/subscriptions/${providerRef}`,
      {
        headers: { Authorization: `Bearer ${bearer}` },
        signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
      },
    );
    if (response.status === 400 || response.status === 404) return null;
    // Until an app's first release, production refuses even a good key.
    const maySandboxKnow = storeEnvironment === "Production" && settings.ACCEPT_SANDBOX_PURCHASES;
    const tested = response.status === 401 && maySandboxKnow && (await ask("Sandbox", providerRef));
    if (tested) return tested;
    if (!response.ok) throw new Error(`The App Store answered ${response.status}.`);

    const { data } = (await response.json()) as { data: { lastTransactions: LastTransaction[] }[] };
    for (const last of data.flatMap((group) => group.lastTransactions)) {
      const transaction = decodeJwt<Transaction>(last.signedTransactionInfo);
      const isOurs =
        transaction.bundleId === settings.IOS_BUNDLE_ID &&
        transaction.productId === settings.PREMIUM_PRODUCT_ID &&
        transaction.environment === storeEnvironment;
      if (isOurs) return toPurchase(last, transaction);
    }
    return null;
  };

  return {
    refOf(receipt) {
      try {
        const { originalTransactionId, transactionId } = decodeJwt<Transaction>(receipt);
        return /^\d{1,30}$/.exec(originalTransactionId ?? transactionId)?.[0] ?? null;
      } catch {
        return null;
      }
    },
    findPurchase: async (providerRef) =>
      (await ask("Production", providerRef)) ??
      (settings.ACCEPT_SANDBOX_PURCHASES ? ask("Sandbox", providerRef) : null),
  };
}
