import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { correctionsApi } from "@/core/api/corrections";
import { ownDataApi } from "@/core/api/ownData";
import { DAY_MS } from "@/core/time";
import { spots } from "@/server/src/db/tables/spots";
import { foragers, idsOf, outcomesOf } from "@/test/support/communityActs";
import { everythingStored } from "@/test/support/everythingStored";
import { serverPerTest } from "@/test/support/serverPerTest";
import { at, readSpot, shareAmong } from "@/test/support/spotActs";
import { inboxOf, propose, spotWithNoAuthor } from "@/test/support/visitActs";

const server = serverPerTest();

const accept = (forager, correction) =>
  forager.call(correctionsApi.acceptCorrection, at(correction));
const decline = (forager, correction) =>
  forager.call(correctionsApi.declineCorrection, at(correction));
const openOn = async (forager, spot) =>
  (await forager.call(correctionsApi.listCorrections, at(spot))).items;
const casesOf = async (admin) =>
  idsOf((await admin.call(correctionsApi.listCorrectionCases)).items);

test("the author accepts a correction in one call, and the proposer hears of it", async () => {
  const [author, proposer, stranger] = await foragers(server, 3);
  const spot = await author.dropSpot({ snackType: "apple", seasonMonths: [9] });
  const changes = {
    lat: 48.31,
    lng: 14.3,
    snackType: "nut",
    plantId: "juglans-regia",
    seasonMonths: [10],
    access: "ask",
  };
  const id = randomUUID();
  const [correction] = await Promise.all(
    [1, 2].map(() =>
      propose(proposer, spot, { id, ...changes, description: "Not theirs to change" }),
    ),
  );
  expect(await openOn(author, spot)).toMatchObject([
    { id, changes, canDecide: true, spot: { snackType: "apple" } },
  ]);
  expect(await openOn(proposer, spot)).toMatchObject([{ canDecide: false }]);
  expect(await openOn(stranger, spot)).toEqual([]);
  expect(await inboxOf(author)).toMatchObject([
    { kind: "correction", needsAnswer: true, forager: { id: proposer.id } },
  ]);
  expect(await outcomesOf([accept(proposer, correction), accept(stranger, correction)])).toEqual([
    "forbidden",
    "not_found",
  ]);

  expect(await accept(author, correction)).toMatchObject({
    ...changes,
    description: spot.description,
  });
  expect(await outcomesOf([accept(author, correction), decline(author, correction)])).toEqual([
    "ok",
    "conflict",
  ]);
  expect(await inboxOf(author)).toMatchObject([{ kind: "correction", needsAnswer: false }]);
  expect(await inboxOf(proposer)).toMatchObject([{ kind: "correction_accepted", forager: null }]);
});

test("a declined or withdrawn correction changes nothing, and one that changes nothing is refused", async () => {
  const [author, proposer] = await foragers(server, 2);
  const spot = await author.dropSpot({ seasonMonths: [9, 10] });
  await decline(author, await propose(proposer, spot, { access: "ask" }));
  const withdrawn = await propose(proposer, spot, { access: "public" });
  await proposer.call(correctionsApi.deleteCorrection, at(withdrawn));
  expect([(await readSpot(author, spot)).access, await openOn(author, spot)]).toEqual([
    "unknown",
    [],
  ]);
  expect(await inboxOf(proposer)).toMatchObject([{ kind: "correction_declined" }]);

  const idle = [
    {},
    { seasonMonths: [10, 9], snackType: spot.snackType },
    { lat: 1 },
    { access: "ask", reason: " " },
  ];
  expect(await outcomesOf(idle.map((changes) => propose(proposer, spot, changes)))).toEqual(
    idle.map(() => "invalid"),
  );
});

test("admins decide for a public spot with no author or after 14 days, and never for a group's", async () => {
  const [admin, author, proposer] = [await server.admin(), ...(await foragers(server, 2))];
  const inGroup = await author.dropSpot(await shareAmong(author, proposer, admin));
  const proposals = [];
  for (const spot of [await spotWithNoAuthor(server), await author.dropSpot(), inGroup]) {
    proposals.push(await propose(proposer, spot, { access: "ask" }));
  }
  const [orphaned, waiting, ofGroup] = proposals;
  server.clock.advance(13 * DAY_MS);
  expect(await casesOf(admin)).toEqual([orphaned.id]);
  await expect(accept(admin, waiting)).rejects.toMatchObject({ status: 404 });
  server.clock.advance(DAY_MS);
  expect(await casesOf(admin)).toEqual([orphaned.id, waiting.id]);
  expect(await outcomesOf([orphaned, waiting, ofGroup].map((each) => accept(admin, each)))).toEqual(
    ["ok", "ok", "not_found"],
  );
  expect((await inboxOf(author))[0]).toMatchObject({
    kind: "corrected_by_admin",
    spot: { access: "ask" },
  });

  const correct = (spot) =>
    admin.call(correctionsApi.correctSpot, { ...at(spot), body: { seasonMonths: [1] } });
  expect(await outcomesOf([correct(orphaned.spot), correct(inGroup)])).toEqual(["ok", "forbidden"]);
  const row = (await server.db.select().from(spots)).find(({ id }) => id === orphaned.spot.id);
  expect(row).toMatchObject({ seasonMask: 1, correctedFields: ["access", "seasonMonths"] });
});

test("deleting an account erases its proposals, and what was accepted stays", async () => {
  const [author, proposer] = await foragers(server, 2);
  const spot = await author.dropSpot();
  await accept(author, await propose(proposer, spot, { access: "ask", reason: "my neighbour's" }));
  await propose(proposer, spot, { access: "public", reason: "my neighbour's" });
  await proposer.call(ownDataApi.deleteMe);
  expect(await everythingStored(server.db)).not.toMatch(new RegExp(`my neighbour|${proposer.id}`));
  expect((await readSpot(author, spot)).access).toBe("ask");
});

test("a proposal shows the type and name that would change with its plant", async () => {
  const [author, proposer] = await foragers(server, 2);
  const spot = await author.dropSpot({ plantId: "ficus-carica", plantName: "Fig" });
  expect((await propose(proposer, spot, { plantId: "juglans-regia" })).changes).toEqual({
    snackType: "nut",
    plantId: "juglans-regia",
    plantName: null,
  });
  await expect(propose(proposer, spot, { plantId: "no-such" })).rejects.toMatchObject({
    status: 400,
  });
});
