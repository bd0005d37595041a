import { describe, expect, test } from "vitest";
import { accountApi } from "@/core/api/account";
import { authApi, readSignInLink } from "@/core/api/auth";
import { spotsApi } from "@/core/api/spots";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/core/time";
import { apiClient } from "@/test/support/apiClient";
import { everythingStored } from "@/test/support/everythingStored";
import { serverPerTest } from "@/test/support/serverPerTest";

const EMAIL = "picker@plumward.test";

describe("signing in by email", () => {
  const server = serverPerTest({ environment: { LOG_LEVEL: "silent" } });

  async function mailedCode(email = EMAIL) {
    await server.guest.call(authApi.requestCode, { body: { email } });
    return server.mailbox.latestCode(email.trim().toLowerCase());
  }
  const verify = (code, email = EMAIL) =>
    server.guest.call(authApi.verifyCode, { body: { email, code } });
  const signIn = async (email = EMAIL) =>
    apiClient(server.url, (await verify(await mailedCode(email), email)).token);
  const otherThan = (code) => (code === "000000" ? "000001" : "000000");
  const codeRefusal = { status: 400, fields: { code: expect.any(String) } };

  test("a code works once, also when typed with a space", async () => {
    const code = await mailedCode();
    const { user } = await verify(`${code.slice(0, 3)} ${code.slice(3)}`);
    expect(user).toMatchObject({ email: EMAIL, handle: null, balance: 0, isPremium: false });
    await expect(verify(code)).rejects.toMatchObject(codeRefusal);
  });

  test("a code dies after 10 minutes", async () => {
    const code = await mailedCode();
    server.clock.advance(10 * MINUTE_MS);
    await expect(verify(code)).rejects.toMatchObject(codeRefusal);
  });

  test.each([
    [4, "fulfilled"],
    [5, "rejected"],
  ])("after %i wrong tries at once the right code is %s", async (tries, outcome) => {
    const code = await mailedCode();
    await Promise.allSettled(Array.from({ length: tries }, () => verify(otherThan(code))));
    expect((await Promise.allSettled([verify(code)]))[0].status).toBe(outcome);
  });

  test("a newer code ends the older one", async () => {
    const older = await mailedCode();
    const newer = await mailedCode();
    await expect(verify(older === newer ? otherThan(newer) : older)).rejects.toMatchObject(
      codeRefusal,
    );
    await expect(verify(newer)).resolves.toHaveProperty("token");
  });

  test("an address is one account however it is spaced or cased", async () => {
    const first = await (await signIn()).call(accountApi.getMe);
    const second = await (await signIn("  Picker@Plumward.TEST ")).call(accountApi.getMe);
    expect(second.id).toBe(first.id);
  });

  test("a sixth code request within an hour is refused", async () => {
    await Promise.all(Array.from({ length: 5 }, () => mailedCode()));
    await expect(mailedCode(EMAIL.toUpperCase())).rejects.toMatchObject({ status: 429 });
    server.clock.advance(HOUR_MS);
    await expect(mailedCode()).resolves.toMatch(/^\d{6}$/);
  });

  const linkIn = (url) => readSignInLink(Object.fromEntries(new URL(url).searchParams));
  const mailedLink = (email = EMAIL) => linkIn(server.mailbox.latestLink(email));
  const follow = (body, caller = server.guest) => caller.call(authApi.verifyLink, { body });

  test("a link signs in once, whatever a stranger has requested and guessed since", async () => {
    await mailedCode();
    const link = mailedLink();
    for (let request = 0; request < 4; request++) await mailedCode();
    const code = server.mailbox.latestCode(EMAIL);
    await Promise.allSettled(Array.from({ length: 5 }, () => verify(otherThan(code))));
    await expect(follow({ ...link, secret: "0".repeat(64) })).rejects.toMatchObject({
      status: 400,
    });
    await expect(verify(code)).rejects.toThrow("Use the link in the email");
    await expect(mailedCode()).rejects.toThrow("Sign in with the link");
    expect(await everythingStored(server.db)).not.toMatch(new RegExp(`${EMAIL}|${link.secret}`));

    server.clock.advance(59 * MINUTE_MS);
    const outcomes = await Promise.allSettled([follow(link), follow(link)]);
    expect(outcomes.flatMap(({ value }) => value?.user.email ?? [])).toEqual([EMAIL]);
    server.clock.advance(MINUTE_MS);
    await expect(follow(mailedLink())).rejects.toThrow("more than an hour old");
  });

  test("using a mail's code ends its link, and using its link ends its code", async () => {
    await verify(await mailedCode());
    await expect(follow(mailedLink())).rejects.toMatchObject({ status: 400 });
    const code = await mailedCode();
    await follow(mailedLink());
    await expect(verify(code)).rejects.toMatchObject(codeRefusal);
  });

  test("a link works only for the address that it names, and replaces no sign-in", async () => {
    const email = "stranger+tag@plumward.test";
    await mailedCode(email);
    const link = linkIn(decodeURIComponent(server.mailbox.latestLink(email)));
    await expect(follow({ ...link, email: EMAIL })).rejects.toMatchObject({ status: 400 });
    await expect(follow(link, await server.forager())).rejects.toMatchObject({ status: 409 });
    expect((await follow(link)).user.email).toBe(email);
  });

  test("requests that could not be mailed do not use up the hour's five", async () => {
    await server.mailbox.close();
    for (let request = 0; request < 6; request++) {
      await expect(mailedCode()).rejects.toMatchObject({ status: 503 });
    }
  });

  test("until it has a handle, an account reads as a guest and writes nothing", async () => {
    const spot = await (await server.forager()).dropSpot();
    const newcomer = await signIn();
    await expect(newcomer.call(spotsApi.getSpot, { params: spot })).resolves.toMatchObject({
      id: spot.id,
    });
    await expect(newcomer.dropSpot()).rejects.toMatchObject({
      status: 403,
      code: "handle_required",
    });
    await expect(
      newcomer.call(accountApi.updateMe, { body: { pushId: "a" } }),
    ).rejects.toMatchObject({ status: 403 });
    await newcomer.call(accountApi.updateMe, { body: { handle: "Bramble" } });
    await expect(newcomer.dropSpot()).resolves.toMatchObject({ author: { handle: "Bramble" } });
  });

  test("a handle is refused when taken in any case, reserved or badly formed", async () => {
    await server.forager("bramble");
    const newcomer = await signIn();
    const statuses = {
      BRAMBLE: 409,
      Admin: 409,
      former_forager: 409,
      ab: 400,
      "two words": 400,
      äpfel: 400,
      ["a".repeat(21)]: 400,
    };
    for (const [handle, status] of Object.entries(statuses)) {
      await expect(newcomer.call(accountApi.updateMe, { body: { handle } })).rejects.toMatchObject({
        status,
        fields: { handle: expect.any(String) },
      });
    }
  });

  test("signing out ends this device's token and push registration only", async () => {
    const [phone, tablet] = [await server.forager("bramble"), await server.forager("bramble")];
    await phone.call(accountApi.updateMe, { body: { pushId: "phone" } });
    await tablet.call(accountApi.updateMe, { body: { pushId: "tablet" } });
    await phone.call(authApi.signOut);
    await expect(phone.call(accountApi.getMe)).rejects.toMatchObject({ status: 401 });
    await expect(tablet.call(accountApi.getMe)).resolves.toMatchObject({ pushId: "tablet" });
  });

  test("a sign-in ends after 90 days without use, and use prolongs it", async () => {
    const forager = await server.forager();
    for (let visit = 0; visit < 2; visit++) {
      server.clock.advance(89 * DAY_MS);
      await forager.call(accountApi.getMe);
    }
    server.clock.advance(90 * DAY_MS);
    await expect(forager.call(accountApi.getMe)).rejects.toMatchObject({ status: 401 });
  });
});

describe("without mail", () => {
  const server = serverPerTest({ environment: { SMTP_URL: "" } });

  test("a code request says that mail is not set up", async () => {
    await expect(
      server.guest.call(authApi.requestCode, { body: { email: EMAIL } }),
    ).rejects.toThrow(/Mail is not set up/);
  });
});
