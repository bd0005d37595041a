import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import stored from "@/test/fixtures/outbox-1.0.0.json";
import { harvestsOf } from "@/test/support/harvestActs";
import { serverPerTest } from "@/test/support/serverPerTest";
import { me, readSpot } from "@/test/support/spotActs";
import { photoWrite, spotWrite, TestPhone } from "./testPhone";

const server = serverPerTest();

test("an outbox written by release 1.0.0 opens and syncs", async () => {
  const rated = await (await server.forager()).dropSpot({ id: stored.ratedSpotId });
  const forager = await server.forager();
  const phone = new TestPhone(server.url);
  phone.entries = new Map(Object.entries(stored.entries));
  for (const [path, bytes] of Object.entries(stored.files)) {
    phone.files.set(path, new Uint8Array(Buffer.from(bytes, "base64")));
  }
  await phone.open({ ...forager, id: stored.accountId });

  expect(phone.unreadableIds).toEqual([]);
  expect(phone.items).toMatchObject([
    { body: { snackType: "fig" }, refusal: { message: "That group is unavailable." } },
  ]);
  const harvests = await harvestsOf(forager);
  expect(harvests).toMatchObject([
    { quantity: 1.5, unit: "kg", note: "For cider 🍎", spotTitle: "Bramley" },
  ]);
  expect((await readSpot(forager, { id: harvests[0].spotId })).photoIds).toHaveLength(1);
  expect(await readSpot(forager, rated)).toMatchObject({ myStars: 4 });
  expect((await me(forager)).balance).toBe(15);
});

test("what cannot be read is left untouched, and holds up only what needs it", async () => {
  const forager = await server.forager();
  const [damagedId, newerId] = [randomUUID(), randomUUID()].sort();
  const unreadable = [
    [`plumward.outbox.${forager.id}.${damagedId}`, '{"kind":"sp'],
    [
      `plumward.outbox.${forager.id}.${newerId}`,
      Object.values(stored.entries)[0].replace('"version":1', '"version":2'),
    ],
  ];
  const phone = new TestPhone(server.url);
  phone.entries = new Map(unreadable);
  await phone.open(forager);

  expect(await phone.save([photoWrite(newerId)])).toBeNull();
  expect(await phone.save([spotWrite()])).toMatchObject({ earned: 10 });
  expect(phone.unreadableIds).toEqual([damagedId, newerId]);
  expect([...phone.entries].slice(0, 2)).toEqual(unreadable);
  expect(phone.calls).toEqual(["POST /spots"]);
});
