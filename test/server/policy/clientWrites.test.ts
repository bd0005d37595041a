import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { foragers } from "@/test/support/communityActs";
import { serverPerTest } from "@/test/support/serverPerTest";

const server = serverPerTest();

test.each([
  ["groups", () => ({ name: "Family" })],
  ["collections", () => ({ name: "Jam fruit", isPublic: true })],
  ["zones", () => ({ lat: 48, lng: 14, radiusM: 1000 })],
  ["reminders", () => ({ snackType: "pear", month: 9 })],
  ["routes", (stopSpotIds) => ({ name: "Sunday", mode: "walk", stopSpotIds })],
  ["comments", () => ({ text: "Ripe now" })],
])("%s: an id makes one, never revives it, and is never another's", async (kind, fieldsFor) => {
  const [maker, other] = await foragers(server, 2);
  const spotIds = [(await maker.dropSpot()).id, (await maker.dropSpot()).id];
  const path = kind === "comments" ? `/spots/${spotIds[0]}/comments` : `/${kind}`;
  const id = randomUUID();
  const make = (forager) => forager.request("post", path, { id, ...fieldsFor(spotIds) });
  const listed = async () => (await maker.request("get", path)).body.items;

  // More than a free user may have of any of them.
  const answers = await Promise.all(Array(4).fill(maker).map(make));
  expect(answers.map(({ body }) => body)).toEqual(Array(4).fill({ ...answers[0].body, id }));
  expect(await listed()).toMatchObject([{ id }]);
  expect((await make(other)).status).toBe(409);

  await maker.request("delete", `/${kind}/${id}`);
  expect([(await make(maker)).status, (await make(other)).status]).toEqual([404, 409]);
  expect(await listed()).toEqual([]);
});
