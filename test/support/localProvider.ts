import { generateKeyPairSync } from "node:crypto";
import { once } from "node:events";
import express from "express";
import { decodeJwt } from "jose";
import Provider, { interactionPolicy } from "oidc-provider";
import { appleKeyFile } from "@/dev/testKeys";

const signingKey = generateKeyPairSync("rsa", { modulusLength: 2048 }).privateKey;

/** A real OpenID provider on loopback that signs in `person` without asking, as Google and as Apple. */
export async function startLocalProvider() {
  const app = express();
  const listener = app.listen(0, "127.0.0.1");
  await once(listener, "listening");
  const issuer = `http://127.0.0.1:${listener.address().port}`;
  const local = {
    person: { sub: "person-1" } as Record<string, unknown>,
    revokedGrants: 0,
    signingKey,
    settings: {
      GOOGLE_ISSUER: issuer,
      GOOGLE_CLIENT_ID: "google-client",
      GOOGLE_CLIENT_SECRET: "google-secret",
      APPLE_ISSUER: issuer,
      APPLE_CLIENT_ID: "apple-client",
      APPLE_KEY_ID: "TESTKEY",
      APPLE_KEY_FILE: await appleKeyFile(),
      IOS_TEAM_ID: "TESTTEAM00",
    },
    close: () => listener.close().closeAllConnections(),
  };

  const accountChoice = new interactionPolicy.Prompt({ name: "select_account", requestable: true });
  accountChoice.checks.clear();
  const provider = new Provider(issuer, {
    interactions: { policy: [accountChoice, ...interactionPolicy.base()] },
    clients: ["google", "apple"].map((name) => ({
      client_id: `${name}-client`,
      client_secret: `${name}-secret`,
      redirect_uris: ["http://127.0.0.1/auth/callback"],
      // A native client may return to any loopback port.
      application_type: "native",
      grant_types: ["authorization_code", "refresh_token"],
      token_endpoint_auth_method: "client_secret_post",
    })),
    jwks: { keys: [signingKey.export({ format: "jwk" })] },
    claims: { email: ["email", "email_verified", "hd"] },
    conformIdTokenClaims: false,
    features: {
      devInteractions: { enabled: false },
      revocation: { enabled: true, allowedPolicy: () => true },
    },
    ttl: {
      AccessToken: 60,
      Grant: 60,
      IdToken: 60,
      Interaction: 60,
      RefreshToken: 60,
      Session: 60,
    },
    issueRefreshToken: (_, client) => client.clientId === "apple-client",
    findAccount: (_, accountId) => ({ accountId, claims: () => local.person }),
  });
  // Apple's client secret is a JWT made for each call.
  provider.Client.prototype.compareClientSecret = function (secret) {
    if (this.clientId === "google-client") return secret === this.clientSecret;
    const { iss, sub, aud } = decodeJwt(secret);
    return iss === local.settings.IOS_TEAM_ID && sub === this.clientId && aud === issuer;
  };
  provider.on("grant.revoked", () => local.revokedGrants++);

  app.get("/interaction/:id", async (request, response) => {
    const { params } = await provider.interactionDetails(request, response);
    const accountId = local.person.sub;
    const grant = new provider.Grant({ accountId, clientId: params.client_id });
    grant.addOIDCScope("openid email");
    await provider.interactionFinished(request, response, {
      login: { accountId },
      consent: { grantId: await grant.save() },
    });
  });
  app.use(provider.callback());
  return local;
}

/** Follows redirects and form posts as a browser would, until the address leaves HTTP. */
export async function browseUntilReturn(startUrl: string, tamper = (_url: URL) => {}) {
  const cookies = new Map<string, string>();
  let url = new URL(startUrl);
  let form: URLSearchParams | undefined;
  while (url.protocol === "http:" && url.pathname !== "/sign-in") {
    tamper(url);
    const headers = { Cookie: [...cookies.values()].join("; ") };
    const response = await fetch(url, {
      method: form ? "POST" : "GET",
      body: form,
      headers,
      redirect: "manual",
    });
    for (const cookie of response.headers.getSetCookie())
      cookies.set(cookie.split("=")[0], cookie.split(";")[0]);
    const page = await response.text();
    const formAction = /<form [^>]*action="(.+?)"/.exec(page)?.[1];
    const fields = [...page.matchAll(/<input [^>]*name="(.+?)" value="(.*?)"/g)].map(
      ([, name, value]) => [name, value],
    );
    const next = response.headers.get("Location") ?? formAction;
    if (!next) throw new Error(`${url.pathname} answered ${response.status}: ${page}`);
    form = formAction ? new URLSearchParams(fields) : undefined;
    url = new URL(next, url);
  }
  return url;
}
