import { createPrivateKey } from "node:crypto";
import { SignJWT } from "jose";
import type { Context } from "../../../context";
import { fileSetting, neededSetting, parseSettingGroup } from "../../../settingFields";
import { STORE_TIMEOUT_MS, type Purchase, type Store } from "./store";
import { productSettings } from "./storeSettings";

const TOKEN_URL = "https://oauth2.googleapis.com/token";
const API_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3/applications";
/** The token is malformed, unknown or too long expired. */
const NO_SUCH_PURCHASE = [400, 404, 410];

/** A purchase in any other state has not been paid for. */
const STATES: Record<string, Pick<Purchase, "status" | "isEntitled"> | undefined> = {
  SUBSCRIPTION_STATE_ACTIVE: { status: "active", isEntitled: true },
  SUBSCRIPTION_STATE_CANCELED: { status: "canceled", isEntitled: true },
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: { status: "past_due", isEntitled: true },
  SUBSCRIPTION_STATE_ON_HOLD: { status: "past_due", isEntitled: false },
  SUBSCRIPTION_STATE_PAUSED: { status: "canceled", isEntitled: false },
  SUBSCRIPTION_STATE_EXPIRED: { status: "canceled", isEntitled: false },
};

const settingsSchema = productSettings.extend({
  ANDROID_PACKAGE: neededSetting,
  PLAY_KEY_FILE: fileSetting("the service account's JSON key", (json) => {
    const account = JSON.parse(json) as { client_email: string; private_key: string };
    return { email: account.client_email, key: createPrivateKey(account.private_key) };
  }),
});

interface PlaySubscription {
  subscriptionState: string;
  acknowledgementState: string;
  lineItems: { productId: string; expiryTime: string }[];
  linkedPurchaseToken?: string;
  externalAccountIdentifiers?: { obfuscatedExternalAccountId?: string };
  testPurchase?: object;
}

/** Null when it is not set up. */
export function connectPlayStore({ environment, fetch }: Context): Store | null {
  const settings = parseSettingGroup("PLAY_KEY_FILE", settingsSchema, environment);
  if (!settings) return null;

  const accessToken = async (signal: AbortSignal): Promise<string> => {
    const assertion = await new SignJWT({
      scope: "https://www.googleapis.com/auth/androidpublisher",
    })
      .setProtectedHeader({ alg: "RS256", typ: "JWT" })
      .setIssuer(settings.PLAY_KEY_FILE.email)
      .setAudience(TOKEN_URL)
      .setIssuedAt()
      .setExpirationTime("5m")
      .sign(settings.PLAY_KEY_FILE.key);
    const body = new URLSearchParams({
      grant_type: "urn:ietf:params:oauth:grant-type:jwt-bearer",
      assertion,
    });
    const response = await fetch(TOKEN_URL, { method: "POST", body, signal });
    if (!response.ok) throw new Error(`Google answered ${response.status} to the service account.`);
    return ((await response.json()) as { access_token: string }).access_token;
  };

  /** Posts `body` when there is one. Null for a purchase that Play does not know. */
  const call = async (
    resource: string,
    token: string,
    action: string = "",
    body?: object,
  ): Promise<Response | null> => {
    const signal = AbortSignal.timeout(STORE_TIMEOUT_MS);
    const url = `${API_URL}/${settings.ANDROID_PACKAGE}/purchases/${resource}/tokens/${encodeURIComponent(token)}${action}`;
    const response = await fetch(url, {
      method: body ? "POST" : "GET",
      headers: {
        Authorization: `Bearer ${await accessToken(signal)}`,
        "Content-Type": "application/json",
      },
      body: body && JSON.stringify(body),
      signal,
    });
    if (NO_SUCH_PURCHASE.includes(response.status)) return null;
    if (!response.ok) throw new Error(`Google Play answered ${response.status}.`);
    return response;
  };

  return {
    refOf: (receipt) => receipt,
    async findPurchase(token) {
      const found = (await (await call("subscriptionsv2", token))?.json()) as
        | PlaySubscription
        | undefined;
      if (!found || (found.testPurchase && !settings.ACCEPT_SANDBOX_PURCHASES)) return null;
      const state = STATES[found.subscriptionState];
      const item = found.lineItems.find(
        ({ productId }) => productId === settings.PREMIUM_PRODUCT_ID,
      );
      if (!state || !item) return null;
      return {
        ...state,
        providerRef: token,
        expiresAt: new Date(item.expiryTime),
        accountRef: found.externalAccountIdentifiers?.obfuscatedExternalAccountId,
        replacesRef: found.linkedPurchaseToken,
        needsAcknowledging: found.acknowledgementState === "ACKNOWLEDGEMENT_STATE_PENDING",
      };
    },
    async acknowledge(token) {
      await call(`subscriptions/${settings.PREMIUM_PRODUCT_ID}`, token, ":acknowledge", {});
    },
    async cancel(token) {
      await call("subscriptionsv2", token, ":cancel", {
        cancellationContext: { cancellationType: "DEVELOPER_REQUESTED_STOP_PAYMENTS" },
      });
    },
  };
}
