import { UnsecuredJWT } from "jose";
import { describe, expect, test } from "vitest";
import { accountApi } from "@/core/api/account";
import { ownDataApi } from "@/core/api/ownData";
import { STORES, subscriptionApi } from "@/core/api/subscription";
import { DAY_MS, HOUR_MS, MINUTE_MS, shiftedBy } from "@/core/time";
import { testEmail } from "@/dev/testLogins";
import { subscriptions } from "@/server/src/db/tables/premium";
import { giftPremium } from "@/server/src/features/premium/premiumUntil";
import { createGroup } from "@/test/support/communityActs";
import { serverPerTest } from "@/test/support/serverPerTest";

const submit = (forager, body) => forager.call(subscriptionApi.submitReceipt, { body });
const isPremium = async (forager) => (await forager.call(accountApi.getMe)).isPremium;

/** A new forager with a 30-day sale that the server has not heard of yet. */
async function buy(server, store, fields = {}) {
  const forager = await server.forager();
  const sale = {
    store,
    accountId: forager.id,
    state: "active",
    expiresAt: shiftedBy(server.context.now(), 30 * DAY_MS),
    ...fields,
  };
  return { forager, sale, receipt: server.stores.sell(sale) };
}

describe.each(STORES)("a subscription from %s", (store) => {
  const server = serverPerTest({ environment: { LOG_LEVEL: "silent" } });

  test("lasts until its period ends, however often the receipt is sent", async () => {
    const { forager, sale, receipt } = await buy(server, store);
    await submit(forager, receipt);
    server.clock.advance(DAY_MS);
    expect(await submit(forager, receipt)).toMatchObject({
      isPremium: true,
      premiumUntil: sale.expiresAt.toISOString(),
    });
    server.clock.advance(29 * DAY_MS);
    expect(await isPremium(forager)).toBe(false);
  });

  test.each([
    ["canceled", "canceled"],
    ["grace", "past_due"],
  ])("still counts while %s", async (state, status) => {
    const { forager, receipt } = await buy(server, store, { state });
    expect((await submit(forager, receipt)).isPremium).toBe(true);
    expect(await forager.call(subscriptionApi.getSubscription)).toMatchObject({
      subscription: { store, status },
    });
  });

  test.each([
    { state: "expired" },
    { state: "refunded" },
    { state: "unpaid" },
    { expiresAt: new Date(1000) },
    { productId: "another.product" },
    { isSandbox: true },
  ])("grants nothing with %j", async (fields) => {
    const { forager, receipt } = await buy(server, store, fields);
    await expect(submit(forager, receipt)).rejects.toMatchObject({ status: 400 });
    expect(await isPremium(forager)).toBe(false);
  });

  test("grants nothing when forged", async () => {
    const forager = await server.forager();
    for (const receipt of [
      "made-up",
      new UnsecuredJWT({ transactionId: "77", expiresDate: 9e12 }).encode(),
    ]) {
      await expect(submit(forager, { store, receipt })).rejects.toMatchObject({ status: 400 });
    }
    expect(await isPremium(forager)).toBe(false);
  });

  test("is refused to another account until its buyer's account is deleted", async () => {
    const { forager, receipt } = await buy(server, store);
    const other = await server.forager();
    await expect(submit(other, receipt)).rejects.toMatchObject({ status: 409 });
    await submit(forager, receipt);
    await forager.call(ownDataApi.deleteMe);
    expect((await submit(other, receipt)).isPremium).toBe(true);
  });

  test("that names no buyer goes to one of two who send it at once", async () => {
    const { forager, receipt } = await buy(server, store, { accountId: undefined });
    const senders = [forager, await server.forager()];
    await Promise.allSettled(senders.map((sender) => submit(sender, receipt)));
    expect((await Promise.all(senders.map(isPremium))).sort()).toEqual([false, true]);
  });

  test("changes nothing while the store is down", async () => {
    const { forager, receipt } = await buy(server, store);
    await submit(forager, receipt);
    server.stores.isDown = true;
    await expect(submit(forager, receipt)).rejects.toMatchObject({
      status: 503,
      message: expect.stringContaining("Try again"),
    });
    server.clock.advance(2 * DAY_MS);
    await server.runJobs();
    expect(await isPremium(forager)).toBe(true);
  });

  test("is renewed before its period ends, and ends within a day of a refund", async () => {
    const { forager, sale, receipt } = await buy(server, store);
    await submit(forager, receipt);
    await server.runJobs();
    sale.expiresAt = shiftedBy(sale.expiresAt, 30 * DAY_MS);
    server.clock.advance(30 * DAY_MS - 30 * MINUTE_MS);
    await server.runJobs();
    server.clock.advance(HOUR_MS);
    expect(await isPremium(forager)).toBe(true);

    sale.state = "refunded";
    server.clock.advance(DAY_MS);
    await server.runJobs();
    expect(await isPremium(forager)).toBe(false);
  });
});

describe("Google Play", () => {
  const server = serverPerTest();

  test("has its purchase acknowledged", async () => {
    const { forager, sale, receipt } = await buy(server, "google");
    await submit(forager, receipt);
    await server.runJobs();
    expect(sale.isAcknowledged).toBe(true);
  });

  test("retires the token that a new purchase replaces", async () => {
    const first = await buy(server, "google");
    await submit(first.forager, first.receipt);
    const second = await buy(server, "google", { replacesToken: first.receipt.receipt });
    await submit(second.forager, second.receipt);
    expect(await isPremium(first.forager)).toBe(false);
  });

  test("is told to cancel a deleted account's subscription until that succeeds", async () => {
    const { forager, sale, receipt } = await buy(server, "google");
    await submit(forager, receipt);
    server.stores.isDown = true;
    await forager.call(ownDataApi.deleteMe);
    await server.runJobs();
    expect(sale.state).toBe("active");

    server.stores.isDown = false;
    server.clock.advance(15 * MINUTE_MS);
    await server.runJobs();
    expect(sale.state).toBe("canceled");
    expect(await server.db.$count(subscriptions)).toBe(0);
  });
});

describe("with sandbox purchases accepted", () => {
  const server = serverPerTest({ environment: { ACCEPT_SANDBOX_PURCHASES: "true" } });

  test.each(STORES)("one from %s counts", async (store) => {
    const { forager, receipt } = await buy(server, store, { isSandbox: true });
    expect((await submit(forager, receipt)).isPremium).toBe(true);
  });

  test("before the app's first release a reviewer's counts, and a real one is put off, not refused", async () => {
    server.stores.isAppReleased = false;
    const reviewer = await buy(server, "apple", { isSandbox: true });
    expect((await submit(reviewer.forager, reviewer.receipt)).isPremium).toBe(true);
    const { forager, receipt } = await buy(server, "apple");
    await expect(submit(forager, receipt)).rejects.toMatchObject({ status: 503 });
  });
});

describe("with no store set up", () => {
  const server = serverPerTest({ environment: { APP_STORE_KEY_FILE: "", PLAY_KEY_FILE: "" } });

  test.each(STORES)("a receipt from %s is refused", async (store) => {
    const { forager, receipt } = await buy(server, store);
    await expect(submit(forager, receipt)).rejects.toMatchObject({ status: 403 });
  });

  test("a gift to a whole domain reaches its addresses alone, and can be taken back", async () => {
    const early = await server.forager();
    const grant = (name, days) =>
      giftPremium(server.db, name, shiftedBy(server.context.now(), days * DAY_MS));
    await grant("*@ward.test", 1);
    expect(await isPremium(early)).toBe(false);
    await grant(testEmail("*"), 1);
    const foragers = [early, await server.forager()];
    expect(await Promise.all(foragers.map(isPremium))).toEqual([true, true]);
    await grant(early.user.email, 1);
    await grant(testEmail("*"), -1);
    expect(await Promise.all(foragers.map(isPremium))).toEqual([true, false]);
  });

  test("the operator's gift reaches an account, and an address that signs in later", async () => {
    const early = await server.forager("early");
    for (const handle of ["early", "late"])
      await giftPremium(server.db, testEmail(handle), shiftedBy(server.context.now(), DAY_MS));
    const foragers = [early, await server.forager("late")];
    expect(await Promise.all(foragers.map(isPremium))).toEqual([true, true]);
    server.clock.advance(DAY_MS);
    expect(await Promise.all(foragers.map(isPremium))).toEqual([false, false]);
  });
});

describe("with EVERYONE_PREMIUM", () => {
  const server = serverPerTest({ environment: { EVERYONE_PREMIUM: "true" } });

  test("a new account has the premium limits, and is told why", async () => {
    const forager = await server.forager();
    expect(forager.user).toMatchObject({
      isPremium: true,
      isEveryonePremium: true,
      premiumUntil: null,
    });
    for (let count = 0; count < 3; count++) await createGroup(forager);
    const stops = Array.from({ length: 25 }, (_, index) => ({ lat: 48 + index / 1000, lng: 14 }));
    const plan = await forager.request("post", "/routes/plan", { mode: "walk", stops });
    expect(plan.status).toBe(200);
  });
});

describe("a store that is slow to answer", () => {
  const server = serverPerTest();

  test("holds up none of the buyer's other requests", async () => {
    const { forager, receipt } = await buy(server, "apple");
    const { answer } = server.stores;
    const held = [];
    server.stores.answer = (request) =>
      new Promise((resolve) => held.push(() => resolve(answer(request))));
    const sent = [1, 2, 3].map(() => submit(forager, receipt));
    await expect.poll(() => held.length).toBe(3);
    expect(await isPremium(forager)).toBe(false);
    for (const release of held) release();
    await Promise.all(sent);
    expect(await isPremium(forager)).toBe(true);
  });
});
