import { generateKeyPairSync, hash, randomUUID } from "node:crypto";
import { decodeJwt, decodeProtectedHeader, SignJWT } from "jose";
import { afterAll, describe, expect, test } from "vitest";
import { authApi } from "@/core/api/auth";
import { ownDataApi } from "@/core/api/ownData";
import { socialSignInApi } from "@/core/api/socialSignIn";
import { MINUTE_MS } from "@/core/time";
import { testEmail } from "@/dev/testLogins";
import { identities } from "@/server/src/db/tables/identities";
import { apiClient } from "@/test/support/apiClient";
import { everythingStored } from "@/test/support/everythingStored";
import { browseUntilReturn, startLocalProvider } from "@/test/support/localProvider";
import { serverPerTest } from "@/test/support/serverPerTest";

const provider = await startLocalProvider();
afterAll(() => provider.close());

const EMAIL = testEmail("bramble");
const VOUCHED = { sub: "person-1", email: EMAIL, email_verified: true, hd: "plumward.test" };

describe("with Google and Apple set up", () => {
  let forgery: { claims?: object; key?: unknown } | undefined;

  /** Passes the provider's answers on, re-signing the ID token while a forgery is set. */
  async function forgingFetch(url, init) {
    const response = await fetch(url, init);
    if (!forgery || !String(url).endsWith("/token")) return response;
    const tokens = await response.json();
    const forged = new SignJWT({
      ...decodeJwt(tokens.id_token),
      ...forgery.claims,
    }).setProtectedHeader(decodeProtectedHeader(tokens.id_token));
    return Response.json({
      ...tokens,
      id_token: await forged.sign(forgery.key ?? provider.signingKey),
    });
  }

  const server = serverPerTest(() => {
    forgery = undefined;
    return { environment: provider.settings, overrides: { fetch: forgingFetch } };
  });

  async function visit(name, person, tamper?) {
    provider.person = person;
    const verifier = randomUUID();
    const start = `${server.url}/auth/start?provider=${name}&challenge=${hash("sha256", verifier)}&returnTo=phone`;
    const back = await browseUntilReturn(start, tamper);
    return { ticket: back.searchParams.get("ticket"), verifier };
  }
  const redeem = (body) => server.guest.call(socialSignInApi.redeemTicket, { body });

  test.each(["google", "apple"])(
    "%s joins the account of an address that it vouches for",
    async (name) => {
      const forager = await server.forager("bramble");
      const person = {
        ...VOUCHED,
        email: EMAIL.toUpperCase(),
        email_verified: name === "apple" ? "true" : true,
      };
      expect(await redeem(await visit(name, person))).toMatchObject({ user: { id: forager.id } });
    },
  );

  test("a person is known by their subject, whatever becomes of their address", async () => {
    const { user } = await redeem(await visit("apple", VOUCHED));
    expect(user).toMatchObject({ email: EMAIL, handle: null });
    expect(await redeem(await visit("apple", { sub: VOUCHED.sub }))).toMatchObject({
      user: { id: user.id },
    });
  });

  test("an address that Google verified but does not control needs a mailed code", async () => {
    const forager = await server.forager("bramble");
    const claim = await visit("google", { ...VOUCHED, hd: undefined });
    expect(await redeem(claim)).toEqual({ emailToConfirm: EMAIL });
    await expect(redeem({ ...claim, code: "123456" })).rejects.toMatchObject({ status: 400 });
    await server.guest.call(authApi.requestCode, { body: { email: EMAIL } });
    expect(await redeem({ ...claim, code: server.mailbox.latestCode(EMAIL) })).toMatchObject({
      user: { id: forager.id },
    });
  });

  test.each([false, "false", undefined])(
    "an address with email_verified %j neither enters nor is stored",
    async (email_verified) => {
      await expect(
        redeem(await visit("apple", { ...VOUCHED, email_verified })),
      ).rejects.toMatchObject({ status: 403 });
      expect(await everythingStored(server.db)).not.toContain(EMAIL);
    },
  );

  test.each(["state", "nonce"])(
    "a sign-in that comes back with the wrong %s gets no ticket",
    async (parameter) => {
      const tamper = (url) =>
        url.pathname === "/auth" && url.searchParams.set(parameter, "tampered");
      expect((await visit("google", VOUCHED, tamper)).ticket).toBeNull();
    },
  );

  test("Google is told to offer a choice of account", async () => {
    const prompts = [];
    await visit(
      "google",
      VOUCHED,
      (url) => url.pathname === "/auth" && prompts.push(url.searchParams.get("prompt")),
    );
    expect(prompts).toEqual(["select_account"]);
  });

  test("an ID token for another audience, from another issuer, expired or wrongly signed gets no ticket", async () => {
    forgery = {};
    expect((await visit("google", VOUCHED)).ticket).not.toBeNull();
    const key = generateKeyPairSync("rsa", { modulusLength: 2048 }).privateKey;
    for (forgery of [
      { claims: { aud: "another-app" } },
      { claims: { iss: "https://issuer.example" } },
      { claims: { exp: 1 } },
      { key },
    ]) {
      expect((await visit("google", VOUCHED)).ticket).toBeNull();
    }
  });

  test("a ticket works once, for ten minutes, and only with the verifier that began it", async () => {
    const [claim, late] = [await visit("google", VOUCHED), await visit("google", VOUCHED)];
    await expect(redeem({ ...claim, verifier: randomUUID() })).rejects.toMatchObject({
      status: 400,
    });
    await expect(redeem(claim)).resolves.toHaveProperty("token");
    await expect(redeem(claim)).rejects.toMatchObject({ status: 400 });
    server.clock.advance(10 * MINUTE_MS);
    await expect(redeem(late)).rejects.toMatchObject({ status: 400 });
  });

  test("deleting the account revokes Apple's token and then forgets the person", async () => {
    const { token } = await redeem(await visit("apple", VOUCHED));
    const revokedBefore = provider.revokedGrants;
    await apiClient(server.url, token).call(ownDataApi.deleteMe);
    await server.runJobs();
    expect(provider.revokedGrants).toBe(revokedBefore + 1);
    expect(await server.db.$count(identities)).toBe(0);
  });
});

describe("with only Google set up", () => {
  const server = serverPerTest({ environment: { ...provider.settings, APPLE_CLIENT_ID: "" } });

  test("only Google is offered", async () => {
    expect((await server.guest.call(socialSignInApi.listProviders)).items).toEqual(["google"]);
  });
});
