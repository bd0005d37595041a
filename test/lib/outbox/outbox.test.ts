import { setImmediate } from "node:timers/promises";
import { beforeEach, describe, expect, test } from "vitest";
import { authApi } from "@/core/api/auth";
import { groupsApi } from "@/core/api/groups";
import { DAY_MS, HOUR_MS, MINUTE_MS, startOfUtcDay } from "@/core/time";
import { dailyUsage } from "@/server/src/db/tables/limits";
import { DAILY_QUOTAS } from "@/server/src/policy/quotas";
import { harvestsOf } from "@/test/support/harvestActs";
import { serverPerTest } from "@/test/support/serverPerTest";
import { me, readSpot, shareAmong } from "@/test/support/spotActs";
import { harvestWrite, photoWrite, ratingWrite, spotWrite, TestPhone } from "./testPhone";

const server = serverPerTest();
let phone: TestPhone;
let forager;

beforeEach(async () => {
  forager = await server.forager();
  phone = new TestPhone(server.url);
  await phone.open(forager);
});

const loseSignal = () => server.faults.set({ kind: "unreachable" });
function reconnect() {
  server.faults.set(null);
  phone.calls = [];
  return phone.outbox.sendNow();
}
const expectMissing = (spot) =>
  expect(readSpot(forager, spot.body)).rejects.toMatchObject({ status: 404 });

describe("saving", () => {
  test("stores the write before sending it, and answers with what it earned", async () => {
    const storedAtAnswer = [];
    phone.onAnswer = async () => void storedAtAnswer.push(phone.entries.size);
    expect(await phone.save([spotWrite()])).toMatchObject({ earned: 10 });
    expect([storedAtAnswer, phone.entries.size]).toEqual([[1], 0]);
  });

  test("waits 2 s at most, and a refusal after that stays in the queue with its reason", async () => {
    server.faults.set({ kind: "refuse" });
    phone.onAnswer = () => phone.pass(2000);
    expect(await phone.save([spotWrite()])).toBeNull();
    await phone.outbox.sendNow();
    await phone.open();
    expect(phone.items).toMatchObject([{ refusal: { message: "The server was told to refuse." } }]);
    expect(phone.calls).toHaveLength(1);

    server.faults.set(null);
    await phone.outbox.retry([phone.items[0].body.id]);
    expect([phone.items, (await me(forager)).balance]).toEqual([[], 10]);
  });

  test("queues nothing, not even photos, when the refusal comes in time", async () => {
    server.faults.set({ kind: "refuse" });
    const spot = spotWrite();
    await expect(phone.save([spot, photoWrite(spot.body.id)])).rejects.toMatchObject({
      kind: "forbidden",
    });
    expect([phone.entries.size, phone.files.size]).toEqual([0, 0]);
  });

  test("on a full device fails as a whole and sends nothing", async () => {
    phone.capacity = 1;
    const spot = spotWrite();
    await expect(phone.save([spot, photoWrite(spot.body.id)])).rejects.toThrow("disk is full");
    await phone.open();
    expect([phone.entries.size, phone.files.size, phone.calls]).toEqual([0, 0, []]);
  });
});

describe("a waiting item", () => {
  test.each(["unreachable", "login-page", "lose-reply", "fail"])(
    "is retried by the clock after %s, and paid once",
    async (kind) => {
      server.faults.set({ kind, times: 2 });
      expect(await phone.save([spotWrite()])).toBeNull();
      await phone.pass(MINUTE_MS);
      expect(phone.items).toMatchObject([{ refusal: null }]);
      await phone.pass(MINUTE_MS);
      expect([phone.items, (await me(forager)).balance]).toEqual([[], 10]);
    },
  );

  test("goes oldest first after a restart, with photos last and only a spot's latest rating", async () => {
    const rated = await (await server.forager()).dropSpot();
    const spot = spotWrite();
    loseSignal();
    await phone.save([ratingWrite(rated.id, 2)]);
    await phone.save([spot, photoWrite(spot.body.id)]);
    await phone.save([harvestWrite({ spotId: spot.body.id })]);
    await phone.save([ratingWrite(rated.id, 5)]);
    await phone.open();
    await reconnect();
    expect(phone.calls).toEqual([
      "POST /spots",
      "POST /harvests",
      "PUT /spots/:id/rating",
      "PUT /spots/:id/photos/:photoId",
    ]);
    expect(await readSpot(forager, rated)).toMatchObject({ myStars: 5 });
    expect(phone.files.size).toBe(0);
  });

  test("that the server keeps failing on lets the others pass", async () => {
    server.faults.set({ kind: "fail", only: "POST /harvests" });
    await phone.save([harvestWrite()]);
    await phone.save([spotWrite()]);
    await phone.pass(MINUTE_MS);
    expect(phone.items).toMatchObject([{ kind: "harvest", refusal: null }]);
  });

  test("past a daily quota waits as long as the server asks, holding up no other kind", async () => {
    server.clock.set("2027-01-31T12:00Z");
    const day = startOfUtcDay(server.context.now());
    await server.db
      .insert(dailyUsage)
      .values({ userId: forager.id, quota: "spots", day, used: DAILY_QUOTAS.spots });
    expect(await phone.save([spotWrite()])).toBeNull();
    expect(await phone.save([harvestWrite()])).toMatchObject({ earned: 2 });
    await phone.pass(11 * HOUR_MS);
    await reconnect();
    expect(phone.calls).toEqual([]);

    server.clock.advance(DAY_MS);
    await phone.pass(HOUR_MS);
    expect(phone.items).toEqual([]);
  });

  test("outlasts an ended sign-in, and goes only as its own account", async () => {
    await forager.call(authApi.signOut);
    expect(await phone.save([spotWrite()])).toBeNull();
    const other = await server.forager();
    await phone.open(other);
    expect([phone.items, (await me(other)).balance]).toEqual([[], 0]);

    const returned = await server.forager(forager.handle);
    await phone.open(returned);
    expect((await me(returned)).balance).toBe(10);
  });

  test("is erased with its account, and no other's is", async () => {
    loseSignal();
    for (const owner of [await server.forager(), forager]) {
      const spot = spotWrite();
      await phone.open(owner);
      await phone.save([spot, photoWrite(spot.body.id)]);
    }
    await phone.outbox.erase();
    const kept = [...phone.entries.keys(), ...phone.files.keys()];
    expect(kept).toHaveLength(3);
    expect(kept.join()).not.toContain(forager.id);
  });
});

describe("a late refusal", () => {
  test("of a spot for a group since left keeps its visibility and holds up only what needs it", async () => {
    const inGroup = await shareAmong(await server.forager(), forager);
    const spot = spotWrite(inGroup);
    loseSignal();
    await phone.save([spot]);
    await phone.save([harvestWrite({ spotId: spot.body.id })]);
    await phone.save([spotWrite()]);
    server.faults.set(null);
    await forager.call(groupsApi.removeMember, {
      params: { id: inGroup.groupId, userId: forager.id },
    });
    await reconnect();
    expect(phone.items).toMatchObject([
      { body: inGroup, refusal: { message: "That group is unavailable." } },
      { kind: "harvest", refusal: null },
    ]);

    await phone.save([spotWrite({ ...spot.body, visibility: "private", groupId: null })]);
    await phone.outbox.sendNow();
    expect(await harvestsOf(forager)).toMatchObject([{ spotId: spot.body.id }]);
  });

  test.each([
    ["too large", Buffer.alloc(10_000_001), "at most 10 MB"],
    ["no picture", Buffer.from("text"), "picture"],
  ])("of a photo that is %s leaves its spot saved", async (_, bytes, reason) => {
    const spot = spotWrite();
    expect(await phone.save([spot, photoWrite(spot.body.id)], bytes)).toMatchObject({ earned: 10 });
    await phone.outbox.sendNow();
    expect(phone.items).toMatchObject([
      { kind: "photo", refusal: { message: expect.stringContaining(reason) } },
    ]);
  });
});

describe("a spot that arrived though its answer was lost", () => {
  const spot = spotWrite();
  beforeEach(async () => {
    server.faults.set({ kind: "lose-reply" });
    await phone.save([spot, photoWrite(spot.body.id)]);
    loseSignal();
  });

  test("still takes an edit", async () => {
    await phone.save([spotWrite({ ...spot.body, visibility: "private" })]);
    await reconnect();
    expect(await readSpot(forager, spot.body)).toMatchObject({ visibility: "private" });
  });

  test("takes an edit made while it is being sent again", async () => {
    phone.onAnswer = async () => {
      phone.onAnswer = async () => {};
      void phone.save([spotWrite({ ...spot.body, yield: "large" })]);
      await setImmediate();
    };
    await reconnect();
    expect(await readSpot(forager, spot.body)).toMatchObject({ yield: "large" });
  });

  test("is deleted when discarded, and its harvest is kept", async () => {
    await phone.save([harvestWrite({ spotId: spot.body.id })]);
    await phone.outbox.discard(spot.body.id);
    await phone.open();
    await reconnect();
    await expectMissing(spot);
    expect(await harvestsOf(forager)).toMatchObject([{ spotId: null }]);
    expect([phone.entries.size, phone.files.size, (await me(forager)).balance]).toEqual([0, 0, 2]);
  });
});
