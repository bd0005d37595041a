import { createPublicKey } from "node:crypto";
import { readFile } from "node:fs/promises";
import { jwtVerify, UnsecuredJWT } from "jose";
import type { Receipt, StoreName } from "@/core/api/subscription";
import type { Environment } from "@/server/src/settings";
import { appleKeyFile, playKeyFile } from "./testKeys";

const APP_ID = "test.plumward.app";
const PRODUCT_ID = "premium.monthly";
const PLAY_ACCESS_TOKEN = "play-access-token";

/** How each store words each state. */
const STATES = {
  active: { apple: 1, google: "ACTIVE" },
  canceled: { apple: 1, google: "CANCELED" },
  grace: { apple: 4, google: "IN_GRACE_PERIOD" },
  unpaid: { apple: 3, google: "ON_HOLD" },
  expired: { apple: 2, google: "EXPIRED" },
  refunded: { apple: 5, google: "EXPIRED" },
};

/** A store's record of a sale. Changing it is how a renewal or a refund happens. */
export interface Sale {
  store: StoreName;
  accountId?: string;
  state: keyof typeof STATES;
  expiresAt: Date;
  productId?: string;
  isSandbox?: boolean;
  isAcknowledged?: boolean;
  replacesToken?: string;
}

/** The App Store's and Google Play's server APIs, answered in this process. */
export interface FakeStores {
  settings: Environment;
  sales: Sale[];
  isDown: boolean;
  /** Until then, Apple's production API answers 401. */
  isAppReleased: boolean;
  sell(sale: Sale): Receipt;
  /** Undefined for a request that is not to a store. */
  answer(request: Request): Promise<Response> | undefined;
}

function appleTransaction(id: string, sale: Sale): string {
  return new UnsecuredJWT({
    transactionId: id,
    originalTransactionId: id,
    bundleId: APP_ID,
    productId: sale.productId ?? PRODUCT_ID,
    environment: sale.isSandbox ? "Sandbox" : "Production",
    expiresDate: sale.state === "grace" ? 1 : sale.expiresAt.getTime(),
    appAccountToken: sale.accountId,
  }).encode();
}

function appleStatus(id: string, sale: Sale): object {
  const renewal = {
    autoRenewStatus: sale.state === "canceled" ? 0 : 1,
    gracePeriodExpiresDate: sale.state === "grace" ? sale.expiresAt.getTime() : undefined,
  };
  const last = {
    status: STATES[sale.state].apple,
    originalTransactionId: id,
    signedTransactionInfo: appleTransaction(id, sale),
    signedRenewalInfo: new UnsecuredJWT(renewal).encode(),
  };
  return { data: [{ lastTransactions: [last] }] };
}

function playStatus(sale: Sale): object {
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${STATES[sale.state].google}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${sale.isAcknowledged ? "ACKNOWLEDGED" : "PENDING"}`,
    lineItems: [{ productId: sale.productId ?? PRODUCT_ID, expiryTime: sale.expiresAt }],
    externalAccountIdentifiers: { obfuscatedExternalAccountId: sale.accountId },
    linkedPurchaseToken: sale.replacesToken,
    testPurchase: sale.isSandbox ? {} : undefined,
  };
}

export async function createFakeStores(): Promise<FakeStores> {
  const [APP_STORE_KEY_FILE, PLAY_KEY_FILE] = [await appleKeyFile(), await playKeyFile()];
  const appleKey = createPublicKey(await readFile(APP_STORE_KEY_FILE));
  const playKey = createPublicKey(JSON.parse(await readFile(PLAY_KEY_FILE, "utf8")).private_key);
  const sales: Sale[] = [];
  const bearerOf = (request: Request): string =>
    String(request.headers.get("Authorization")).slice("Bearer ".length);

  async function appStore(request: Request): Promise<Response> {
    await jwtVerify(bearerOf(request), appleKey, {
      audience: "appstoreconnect-v1",
      requiredClaims: ["bid", "iss", "exp"],
    });
    const isSandbox = request.url.includes("sandbox");
    if (!isSandbox && !stores.isAppReleased) return new Response(null, { status: 401 });
    const [, id] = request.url.split("/inApps/v1/subscriptions/");
    const sale = sales[Number(id)];
    const isHere = sale?.store === "apple" && Boolean(sale.isSandbox) === isSandbox;
    return isHere
      ? Response.json(appleStatus(id, sale))
      : Response.json({ errorCode: 4040010 }, { status: 404 });
  }

  async function googleToken(request: Request): Promise<Response> {
    const assertion = new URLSearchParams(await request.text()).get("assertion");
    await jwtVerify(String(assertion), playKey, {
      audience: request.url,
      requiredClaims: ["scope", "iss", "exp"],
    });
    return Response.json({ access_token: PLAY_ACCESS_TOKEN });
  }

  async function play(request: Request): Promise<Response> {
    if (bearerOf(request) !== PLAY_ACCESS_TOKEN) return new Response(null, { status: 401 });
    const [, resource, id, action] =
      /\/purchases\/(.+)\/tokens\/play-(\d+)(?::(\w+))?$/.exec(request.url) ?? [];
    const sale = sales[Number(id)];
    const rightResource =
      action === "acknowledge" ? `subscriptions/${PRODUCT_ID}` : "subscriptionsv2";
    if (sale?.store !== "google" || resource !== rightResource)
      return new Response(null, { status: 400 });
    if (action === "acknowledge") sale.isAcknowledged = true;
    if (action === "cancel") sale.state = "canceled";
    return Response.json(action ? {} : playStatus(sale));
  }

  const hosts: Record<string, typeof play | undefined> = {
    "api.storekit.apple.com": appStore,
    "api.storekit-sandbox.apple.com": appStore,
    "oauth2.googleapis.com": googleToken,
    "androidpublisher.googleapis.com": play,
  };
  const stores: FakeStores = {
    settings: {
      PREMIUM_PRODUCT_ID: PRODUCT_ID,
      IOS_BUNDLE_ID: APP_ID,
      APP_STORE_ISSUER_ID: "test-issuer",
      APP_STORE_KEY_ID: "TESTKEY",
      APP_STORE_KEY_FILE,
      ANDROID_PACKAGE: APP_ID,
      PLAY_KEY_FILE,
    },
    sales,
    isDown: false,
    isAppReleased: true,
    sell(sale) {
      const id = String(sales.push(sale) - 1);
      return {
        store: sale.store,
        receipt: sale.store === "apple" ? appleTransaction(id, sale) : `play-${id}`,
      };
    },
    answer(request) {
      const serve = hosts[new URL(request.url).hostname];
      return (
        serve &&
        (stores.isDown ? Promise.resolve(new Response(null, { status: 503 })) : serve(request))
      );
    },
  };
  return stores;
}
