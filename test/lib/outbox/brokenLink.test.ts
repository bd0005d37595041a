import { setImmediate } from "node:timers/promises";
import { and, eq } from "drizzle-orm";
import fc from "fast-check";
import { expect, test } from "vitest";
import { GRANTS } from "@/core/snackberries";
import { MINUTE_MS } from "@/core/time";
import { spots } from "@/server/src/db/tables/spots";
import { harvestsOf } from "@/test/support/harvestActs";
import { serverPerTest } from "@/test/support/serverPerTest";
import { me, readSpot } from "@/test/support/spotActs";
import { harvestWrite, photoWrite, ratingWrite, spotWrite, TestPhone } from "./testPhone";

const server = serverPerTest();

const pick = (list, choice) => list[choice % list.length];
const shownItems = (phone) => phone.items.filter(({ revision }) => revision !== "discarded");

/**
 * What a user can do. Each notes in `meant` (id to write) what they now expect the server to end
 * up with. None waits for its answer, so that the next can land while a call is on its way.
 */
const ACTS = {
  spot({ save }, choice) {
    const spot = spotWrite();
    save(spot, ...(choice % 3 === 0 ? [photoWrite(spot.body.id)] : []));
  },
  harvest({ save, meant }, choice) {
    const spotIds = [...meant.values()]
      .filter(({ kind }) => kind === "spot")
      .map(({ body }) => body.id);
    save(harvestWrite({ spotId: pick([null, ...spotIds], choice) }));
  },
  rating({ save, meant, ratedId }, choice) {
    meant.forEach(({ kind }, id) => kind === "rating" && meant.delete(id));
    save(ratingWrite(ratedId, 1 + (choice % 5)));
  },
  edit({ phone, save }, choice) {
    const { kind, body } = pick(shownItems(phone), choice) ?? {};
    if (kind === "spot") save(spotWrite({ ...body, description: `Edited to say ${choice}` }));
    if (kind === "harvest") save(harvestWrite({ ...body, quantity: 1 + choice }));
  },
  async discard({ phone, meant }, choice) {
    const id = pick(
      shownItems(phone).filter(({ kind }) => kind !== "rating"),
      choice,
    )?.body.id;
    if (!id) return;
    await phone.outbox.discard(id);
    meant.delete(id);
    for (const { kind, body } of meant.values()) {
      if (body.spotId !== id) continue;
      if (kind === "photo") meant.delete(body.id);
      else meant.set(body.id, harvestWrite({ ...body, spotId: null }));
    }
  },
  restart: ({ phone }) => void phone.open(),
  changeAccount: ({ phone, other }) => void phone.open(other),
  wait: ({ phone }) => phone.pass(5 * MINUTE_MS),
  foreground: ({ phone }) => phone.outbox.sendNow(),
};

const steps = fc.array(
  fc.record({
    act: fc.constantFrom("spot", "edit", "changeAccount", ...Object.keys(ACTS)),
    choice: fc.nat(99),
    link: fc.constantFrom(null, "unreachable", "login-page", "lose-reply", "lose-reply", "fail"),
    /** The link returns just before, and the act lands while the first answer is on its way. */
    isMidSync: fc.constantFrom(false, false, true),
  }),
  { minLength: 20, maxLength: 20 },
);

async function expectServerToHold(forager, meant, ratedId) {
  const bodies = (wanted) =>
    [...meant.values()].filter(({ kind }) => kind === wanted).map(({ body }) => body);
  const byId = (list) => list.toSorted((a, b) => a.id.localeCompare(b.id));

  const spotCount = await server.db.$count(
    spots,
    and(eq(spots.authorId, forager.id), eq(spots.status, "active")),
  );
  expect(spotCount).toBe(bodies("spot").length);
  for (const spot of bodies("spot")) {
    const photoIds = bodies("photo")
      .filter(({ spotId }) => spotId === spot.id)
      .map(({ id }) => id);
    expect(await readSpot(forager, spot)).toMatchObject({
      ...spot,
      photoIds,
      authorId: forager.id,
    });
  }
  expect(byId(await harvestsOf(forager))).toMatchObject(byId(bodies("harvest")));
  expect((await readSpot(forager, { id: ratedId })).myStars).toBe(
    bodies("rating")[0]?.stars ?? null,
  );
  expect((await me(forager)).balance).toBe(
    GRANTS.pin * spotCount +
      GRANTS.harvest * bodies("harvest").length +
      GRANTS.rating * bodies("rating").length,
  );
}

async function live(history) {
  const foragers = [await server.forager(), await server.forager()];
  const ratedId = (await (await server.forager()).dropSpot()).id;
  const meantBy = new Map(foragers.map((forager) => [forager, new Map()]));
  const phone = new TestPhone(server.url);
  await phone.open(foragers[0]);

  for (const { act, choice, link, isMidSync } of history) {
    const heldAnswers = [];
    if (isMidSync) {
      server.faults.set(null);
      phone.onAnswer = () => new Promise((hear) => heldAnswers.push(hear));
      void phone.outbox.sendNow();
      await phone.callsAnswered();
      phone.onAnswer = async () => {};
    }
    server.faults.set(link && { kind: link });
    const meant = meantBy.get(phone.forager);
    const other = foragers.find((forager) => forager !== phone.forager);
    const save = (...writes) => {
      for (const write of writes) meant.set(write.body.id, write);
      void phone.save(writes);
    };
    void ACTS[act]({ phone, save, meant, ratedId, other }, choice);
    await setImmediate();
    for (const hear of heldAnswers) hear();
    await phone.callsAnswered();
  }

  server.faults.set(null);
  for (const forager of foragers) await phone.open(forager);
  expect([phone.entries.size, phone.files.size]).toEqual([0, 0]);
  for (const [forager, meant] of meantBy) await expectServerToHold(forager, meant, ratedId);
}

test("over a link that breaks at random, nothing is lost, doubled or sent as someone else", async () => {
  await fc.assert(fc.asyncProperty(steps, live), {
    seed: 20270503,
    numRuns: 20,
    unbiased: true,
    endOnFailure: true,
  });
});
