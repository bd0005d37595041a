import { describe, expect, test } from "vitest";
import { profilesApi } from "@/core/api/profiles";
import { follow, foragers, idsOf, readAll } from "@/test/support/communityActs";
import { serverPerTest } from "@/test/support/serverPerTest";
import { at, deleteSpot, hideByReports, shareAmong } from "@/test/support/spotActs";

describe("profiles", () => {
  const server = serverPerTest();

  test("show a guest the handle, rank, outfit, balance and counts, and nothing else", async () => {
    const [forager, fan] = await foragers(server, 2);
    await forager.dropSpot();
    await follow(fan, forager);
    expect(await server.guest.call(profilesApi.getProfile, at(forager))).toEqual({
      id: forager.id,
      handle: forager.handle,
      rank: "Seedling",
      avatarFrameId: null,
      titleId: null,
      badgeIds: [],
      balance: 10,
      followerCount: 1,
      followingCount: 0,
      followedByMe: false,
      blockedByMe: false,
    });
    await expect(
      fan.call(profilesApi.getProfile, at({ id: crypto.randomUUID() })),
    ).rejects.toMatchObject({ status: 404 });
  });

  test("list all of one's own spots, and only the public ones to anyone else", async () => {
    const [author, friend] = await foragers(server, 2);
    await follow(friend, author);
    const shown = await author.dropSpot();
    const shared = await author.dropSpot(await shareAmong(author, friend));
    const secret = await author.dropSpot({ visibility: "private" });
    const hidden = await author.dropSpot();
    await hideByReports(server, hidden);
    await deleteSpot(author, await author.dropSpot());

    const listedTo = async (reader) =>
      idsOf(await readAll(reader, profilesApi.listProfileSpots, at(author)));
    expect(await listedTo(author)).toEqual(idsOf([hidden, secret, shared, shown]));
    expect(await listedTo(friend)).toEqual([shown.id]);
    expect(await listedTo(server.guest)).toEqual([shown.id]);
  });

  test("are found by the start of a handle, in any case and with or without the @", async () => {
    const handles = ["Sloe", "sloe_gin", "SLOEPOKE", "sloth"];
    const [seeker] = await Promise.all(handles.map((handle) => server.forager(handle)));
    const search = async (q) =>
      (await readAll(seeker, profilesApi.searchForagers, { query: { q } })).map(
        ({ handle }) => handle,
      );

    expect(await search(" @sLo ")).toEqual(handles);
    expect(await search("sloe_")).toEqual(["sloe_gin"]);
    for (const q of ["%", "s%e", "\\", "gin", "🍐"]) expect(await search(q)).toEqual([]);
  });
});
