import { beforeEach, describe, expect, test } from "vitest";
import { collectionsApi } from "@/core/api/collections";
import { ownDataApi } from "@/core/api/ownData";
import { reviewApi } from "@/core/api/review";
import { routesApi } from "@/core/api/routes";
import { SECOND_MS } from "@/core/time";
import { outcomesOf } from "@/test/support/communityActs";
import { plainPicture } from "@/test/support/pictures";
import { createCollection, saveRoute, shareRoute } from "@/test/support/routeActs";
import { serverPerTest } from "@/test/support/serverPerTest";
import {
  addPhoto,
  at,
  comment,
  hideByReports,
  me,
  readSpot,
  report,
  shareAmong,
} from "@/test/support/spotActs";

describe("an admin's review", () => {
  const server = serverPerTest();
  let admin, author, spot;
  beforeEach(async () => {
    [admin, author] = [await server.admin(), await server.forager()];
    spot = await author.dropSpot();
  });
  const cases = async () => (await admin.call(reviewApi.listCases)).items;
  const dismiss = (kind, { id }) => admin.call(reviewApi.dismissCase, { params: { kind, id } });
  const missing = { status: 404 };

  test("none of it is open to other foragers", async () => {
    for (const endpoint of Object.values(reviewApi)) {
      await expect(
        author.call(endpoint, { params: { kind: "spot", id: spot.id } }),
      ).rejects.toMatchObject({ status: 403 });
    }
  });

  test("spots, comments and users share one list, longest waiting first, that names the reporters", async () => {
    const [writer, reporter] = [await server.forager(), await server.forager()];
    const rude = await comment(writer, spot, "Rude words");
    for (const [kind, target] of Object.entries({ spot, comment: rude, user: writer })) {
      await report(reporter, kind, target, `Bad ${kind}`);
      server.clock.advance(SECOND_MS);
    }
    await report(writer, "spot", spot, "Felled");

    const first = await admin.call(reviewApi.listCases, { query: { limit: 2 } });
    const second = await admin.call(reviewApi.listCases, { query: { cursor: first.nextCursor } });
    expect([...first.items, ...second.items]).toMatchObject([
      {
        kind: "spot",
        reportCount: 2,
        reasons: ["Felled", "Bad spot"],
        spot: { id: spot.id },
        forager: { id: author.id },
      },
      {
        kind: "comment",
        id: rude.id,
        comment: { text: "Rude words", spotId: spot.id },
        forager: { id: writer.id },
      },
      { kind: "user", id: writer.id, spot: null, comment: null, forager: { id: writer.id } },
    ]);
    expect(first.items[0].reporters).toMatchObject([
      { forager: { id: reporter.id }, reasons: ["Bad spot"] },
      { forager: { id: writer.id }, reasons: ["Felled"] },
    ]);
    for (const each of await cases()) await dismiss(each.kind, each);
    expect(await cases()).toEqual([]);
  });

  test("after a restore, only three new reporters hide the spot again", async () => {
    const earlier = await hideByReports(server, spot);
    await dismiss("spot", spot);
    for (const reporter of [...earlier, await server.forager(), await server.forager()])
      await report(reporter, "spot", spot);
    expect(await readSpot(server.guest, spot)).toMatchObject({ status: "active" });
    await report(await server.forager(), "spot", spot);
    expect(await cases()).toMatchObject([{ reportCount: 6, spot: { status: "hidden" } }]);
  });

  test("a second report reaches the admins, before a dismissal and after, and a retry adds none", async () => {
    const victim = await server.forager();
    for (const reason of ["Insults", "Insults", "Threats"]) {
      await report(victim, "user", author, reason);
      server.clock.advance(SECOND_MS);
    }
    expect(await cases()).toMatchObject([{ reportCount: 1, reasons: ["Threats", "Insults"] }]);
    await dismiss("user", author);
    await report(victim, "user", author, "Insults");
    expect(await cases()).toMatchObject([{ id: author.id, reasons: ["Insults"] }]);
  });

  test("suspending a reporter restores what they hid, and a remade account hides no more", async () => {
    const [second, third, rightlyHidden] = [
      await author.dropSpot(),
      await author.dropSpot(),
      await author.dropSpot(),
    ];
    const statuses = () =>
      Promise.all(
        [spot, second, third, rightlyHidden].map(
          async (each) => (await readSpot(author, each)).status,
        ),
      );
    const [vandal, ...helpers] = await hideByReports(server, spot);
    for (const reporter of [vandal, ...helpers]) await report(reporter, "spot", second);
    await hideByReports(server, rightlyHidden);
    expect(await statuses()).toEqual(["hidden", "hidden", "active", "hidden"]);

    await admin.call(reviewApi.suspendUser, at(vandal));
    await vandal.call(ownDataApi.deleteMe);
    for (const reporter of [await server.forager(vandal.handle), ...helpers])
      await report(reporter, "spot", third);
    expect(await statuses()).toEqual(["active", "active", "active", "hidden"]);
  });

  test("a reporter who has deleted their account is undone in one step too", async () => {
    const second = await author.dropSpot();
    const vandals = await hideByReports(server, spot);
    for (const vandal of vandals) await report(vandal, "spot", second);
    for (const vandal of vandals) await vandal.call(ownDataApi.deleteMe);
    const [{ reportId, forager }] = (await cases())[0].reporters;
    expect(forager).toBeNull();
    await admin.call(reviewApi.undoReporter, { params: { id: reportId } });
    expect((await cases()).map((each) => each.spot.status)).toEqual(["active", "active"]);
  });

  test("a deleted spot loses what it just earned and cannot be restored", async () => {
    await hideByReports(server, spot);
    await admin.call(reviewApi.removeSpot, at(spot));
    await expect(dismiss("spot", spot)).rejects.toMatchObject(missing);
    await expect(readSpot(author, spot)).rejects.toMatchObject(missing);
    expect(await me(author)).toMatchObject({ balance: 0 });
    expect(await cases()).toEqual([]);
  });

  test("any public spot or comment on one can be deleted unreported, but nothing private", async () => {
    await admin.call(reviewApi.removeComment, at(await comment(author, spot, "Open")));
    expect((await author.request("get", `/spots/${spot.id}/comments`)).body.total).toBe(0);
    await admin.call(reviewApi.removeSpot, at(spot));
    await expect(readSpot(author, spot)).rejects.toMatchObject(missing);

    const secret = await author.dropSpot({ visibility: "private" });
    const note = await comment(author, secret, "Note to self");
    await expect(admin.call(reviewApi.removeComment, at(note))).rejects.toMatchObject(missing);
    await expect(admin.call(reviewApi.removeSpot, at(secret))).rejects.toMatchObject(missing);
    await expect(dismiss("spot", secret)).rejects.toMatchObject(missing);
  });

  test("a group's spot and its photo reach an admin only while it is hidden", async () => {
    const members = [await server.forager(), await server.forager(), await server.forager()];
    const shared = await author.dropSpot(await shareAmong(author, ...members));
    const { photoIds } = await addPhoto(author, shared, await plainPicture().jpeg().toBuffer());
    const photoStatus = async () =>
      (await admin.request("get", `/spots/${shared.id}/photos/${photoIds[0]}`)).status;
    for (const member of members) {
      expect([await cases(), await photoStatus()]).toEqual([[], 404]);
      await report(member, "spot", shared);
    }
    expect([await cases(), await photoStatus()]).toMatchObject([[{ id: shared.id }], 200]);
    await expect(readSpot(admin, shared)).rejects.toMatchObject(missing);
    await dismiss("spot", shared);
    expect([await cases(), await photoStatus()]).toEqual([[], 404]);
  });

  test("a comment reported in a group shows its text and nothing of its spot", async () => {
    const member = await server.forager();
    const shared = await author.dropSpot(await shareAmong(author, member));
    const rude = await comment(author, shared, "Rude words");
    await report(member, "comment", rude);
    expect(await cases()).toMatchObject([
      { spot: null, comment: { text: "Rude words", spotId: null } },
    ]);
    await admin.call(reviewApi.removeComment, at(rude));
    expect(await cases()).toEqual([]);
  });

  test("a suspension takes down the account's shared routes and collections, and deletes neither", async () => {
    const route = await saveRoute(author, [spot, await author.dropSpot()]);
    await shareRoute(author, route);
    const collection = await createCollection(author, { isPublic: true });
    const readsBy = (reader) =>
      outcomesOf([
        reader.call(routesApi.getRoute, at(route)),
        reader.call(collectionsApi.getCollection, at(collection)),
      ]);
    expect(await readsBy(server.guest)).toEqual(["ok", "ok"]);
    await admin.call(reviewApi.suspendUser, at(author));
    expect(await readsBy(server.guest)).toEqual(["not_found", "not_found"]);
    await admin.call(reviewApi.liftSuspension, at(author));
    expect(await readsBy(author)).toEqual(["ok", "ok"]);
  });

  test("a suspended account cannot write until the suspension is lifted", async () => {
    const suspended = async () => (await admin.call(reviewApi.listSuspensions)).items;
    await report(admin, "user", author);
    await admin.call(reviewApi.suspendUser, at(author));
    await expect(author.dropSpot()).rejects.toMatchObject({
      status: 403,
      message: "This account has been suspended.",
    });
    expect(await me(author)).toMatchObject({ isSuspended: true });
    expect(await suspended()).toMatchObject([{ forager: { id: author.id } }]);
    expect(await cases()).toMatchObject([{ isSuspended: true }]);
    await admin.call(reviewApi.liftSuspension, at(author));
    expect(await author.dropSpot()).toMatchObject({ earned: 10 });
    await expect(admin.call(reviewApi.suspendUser, at(admin))).rejects.toMatchObject({
      status: 403,
    });
    expect(await suspended()).toEqual([]);
  });
});
