import { randomUUID } from "node:crypto";
import { parse } from "csv-parse/sync";
import { describe, expect, test } from "vitest";
import { commentsApi } from "@/core/api/comments";
import { groupsApi } from "@/core/api/groups";
import { harvestsApi } from "@/core/api/harvests";
import { ownDataApi } from "@/core/api/ownData";
import { inboxItems } from "@/server/src/db/tables/inbox";
import { spots } from "@/server/src/db/tables/spots";
import { busyAccount, SECRET } from "@/test/support/busyAccount";
import { follow } from "@/test/support/communityActs";
import { everythingStored } from "@/test/support/everythingStored";
import { LINZ } from "@/test/support/factories";
import { serverPerTest } from "@/test/support/serverPerTest";
import { at, deleteSpot, me, readSpot } from "@/test/support/spotActs";

const server = serverPerTest();

describe("deleting an account", () => {
  test("leaves its id, email, handle and private texts in no table", async () => {
    const { owner } = await busyAccount(server);
    const traces = [owner.id, owner.user.email, owner.handle, SECRET];
    const before = await everythingStored(server.db);
    expect(traces.filter((trace) => before.includes(trace))).toEqual(traces);

    await owner.call(ownDataApi.deleteMe);
    // The group lives on under its name, with the friend.
    const after = (await everythingStored(server.db)).replace(`${SECRET} club`, "");
    expect(traces.filter((trace) => after.includes(trace))).toEqual([]);
    await expect(me(owner)).rejects.toMatchObject({ status: 401 });
    expect((await server.forager(owner.handle)).user).toMatchObject({
      balance: 0,
      isPremium: false,
    });
  });

  test("leaves nothing of what a private spot was, nor of whom it followed", async () => {
    const [leaver, other] = [await server.forager(), await server.forager()];
    await leaver.dropSpot({ snackType: "mushroom", seasonMonths: [9], visibility: "private" });
    await follow(leaver, other);
    expect(await server.db.$count(inboxItems)).toBe(1);
    await leaver.call(ownDataApi.deleteMe);
    expect(await server.db.select().from(spots)).toMatchObject([
      { snackType: "other", seasonMask: 0, lat: 0 },
    ]);
    expect(await server.db.$count(inboxItems)).toBe(0);
  });

  test("keeps rows only in the tables that its screen and page speak of", async () => {
    const { rows } = await server.db
      .execute(`select conrelid::regclass::text as name from pg_constraint
      where confrelid = 'users'::regclass and confdeltype <> 'c' order by 1`);
    expect(rows.map(({ name }) => name).join(" ")).toBe(
      "comments groups identities inbox_items photos ratings reports spots subscriptions visits",
    );
  });

  test("keeps its public spots, comments and ratings without a name, and hands its group on", async () => {
    const { owner, friend, friendSpot, things } = await busyAccount(server);
    await owner.call(ownDataApi.deleteMe);
    expect(await readSpot(server.guest, things.publicSpot)).toMatchObject({
      author: null,
      authorId: null,
    });
    expect(await readSpot(server.guest, friendSpot)).toMatchObject({
      ratingCount: 1,
      ratingSum: 4,
      likeCount: 0,
    });
    expect((await server.guest.call(commentsApi.listComments, at(friendSpot))).items).toMatchObject(
      [{ text: "Lovely fruit", author: null }],
    );
    expect(await friend.call(groupsApi.getGroup, at(things.group))).toMatchObject({
      ownerId: friend.id,
    });
    await expect(readSpot(friend, things.groupSpot)).rejects.toMatchObject({ status: 404 });
  });
});

describe("exporting", () => {
  test("gives one's own spots as GeoJSON, longitude first", async () => {
    const forager = await server.forager();
    const kept = await forager.dropSpot({ visibility: "private" });
    await deleteSpot(forager, await forager.dropSpot());
    await (await server.forager()).dropSpot();
    expect(JSON.parse(String(await forager.call(ownDataApi.exportSpots)))).toMatchObject({
      type: "FeatureCollection",
      features: [
        {
          id: kept.id,
          geometry: { type: "Point", coordinates: [LINZ.lng, LINZ.lat] },
          properties: { visibility: "private" },
        },
      ],
    });
  });

  test("names a harvest's spot and gives its position, for as long as it can be seen", async () => {
    const [forager, author] = [await server.forager(), await server.forager()];
    const spot = await author.dropSpot({ plantName: "=Bramley", lat: 41.15, lng: -8.61 });
    const body = {
      id: randomUUID(),
      snackType: "apple",
      quantity: 2,
      unit: "kg",
      date: "2027-05-01",
      spotId: spot.id,
    };
    await forager.call(harvestsApi.createHarvest, { body });
    const exported = async () =>
      parse(await forager.call(ownDataApi.exportHarvests), { bom: true, columns: true });
    expect(await exported()).toMatchObject([{ spotName: "'=Bramley", lat: "41.15", lng: "-8.61" }]);
    await deleteSpot(author, spot);
    expect(await exported()).toMatchObject([{ spotId: "", spotName: "", lat: "", lng: "" }]);
  });

  test("gives harvests as CSV in which a note never becomes a formula", async () => {
    const forager = await server.forager();
    for (const note of ["=1+1", "@SUM(A1)\nmore", 'Süß, "very"']) {
      const body = {
        id: randomUUID(),
        snackType: "plum",
        quantity: 1.5,
        unit: "kg",
        date: "2027-05-01",
        note,
      };
      await forager.call(harvestsApi.createHarvest, { body });
    }
    const rows = parse(await forager.call(ownDataApi.exportHarvests), { bom: true, columns: true });
    expect(rows.map(({ note }) => note)).toEqual(["'=1+1", "'@SUM(A1)\nmore", 'Süß, "very"']);
    expect(rows[0]).toMatchObject({
      date: "2027-05-01",
      snackType: "plum",
      quantity: "1.5",
      unit: "kg",
    });
  });
});
