import { eq } from "drizzle-orm";
import { beforeEach, describe, expect, test } from "vitest";
import { groupsApi } from "@/core/api/groups";
import { groups } from "@/server/src/db/tables/groups";
import { leaveEveryGroup } from "@/server/src/features/groups/groupOwnership";
import { withUserLock } from "@/server/src/policy/userLock";
import {
  createGroup,
  foragers,
  handOver,
  idsOf,
  join,
  leave,
  outcomesOf,
  readAll,
  remove,
} from "@/test/support/communityActs";
import { serverPerTest } from "@/test/support/serverPerTest";
import { at, hideByReports, readSpot } from "@/test/support/spotActs";

describe("a group's members", () => {
  const server = serverPerTest();
  let owner, elder, younger, outsider, group, inGroup;

  beforeEach(async () => {
    [owner, elder, younger, outsider] = await foragers(server, 4);
    group = await createGroup(owner);
    inGroup = { visibility: "group", groupId: group.id };
    await join(elder, group);
    await join(younger, group);
  });

  const rolesSeenBy = async (reader) =>
    (await readAll(reader, groupsApi.listMembers, at(group))).map(({ id, role }) => [id, role]);

  test("see its spots, their extent and who added how many, but none that is under review", async () => {
    const first = await elder.dropSpot({ ...inGroup, lat: 48, lng: 15 });
    const second = await owner.dropSpot({ ...inGroup, lat: 49, lng: 14 });
    const third = await elder.dropSpot(inGroup);
    await elder.dropSpot({ lat: 1, lng: 1 });
    const hidden = await younger.dropSpot({ lat: 2, lng: 2 });
    await hideByReports(server, hidden);
    await younger.request("patch", `/spots/${hidden.id}`, inGroup);

    expect(await owner.call(groupsApi.getGroup, at(group))).toMatchObject({
      memberCount: 3,
      spotCount: 3,
      mySpotCount: 1,
      corners: [
        { lat: 48, lng: 14 },
        { lat: 49, lng: 15 },
      ],
    });
    expect(idsOf(await readAll(owner, groupsApi.listGroupSpots, at(group)))).toEqual(
      idsOf([third, second, first]),
    );
    const members = await readAll(owner, groupsApi.listMembers, at(group));
    expect(members.map(({ spotCount }) => spotCount)).toEqual([1, 2, 0]);
  });

  test("alone know of it: to an outsider it is like a group that never existed", async () => {
    const calls = [
      ["get", ""],
      ["get", "/members"],
      ["get", "/spots"],
      ["delete", ""],
      ["post", "/code"],
      ["put", "/owner"],
      ["delete", `/members/${elder.id}`],
      ["delete", `/members/${outsider.id}`],
    ];
    for (const [method, tail] of calls) {
      const ask = (id) => outsider.request(method, `/groups/${id}${tail}`, { userId: outsider.id });
      const { body } = await ask(crypto.randomUUID());
      expect(await ask(group.id)).toMatchObject({ status: 404, body });
    }
  });

  test("cannot do what is the owner's to do", async () => {
    const attempts = [
      remove(elder, group, younger),
      remove(elder, group, owner),
      handOver(elder, group, elder),
      elder.call(groupsApi.regenerateCode, at(group)),
      elder.call(groupsApi.deleteGroup, at(group)),
    ];
    expect(await outcomesOf(attempts)).toEqual(Array(5).fill("forbidden"));
  });

  test.each(["leaving", "being removed"])(
    "lose sight of it on %s, and keep their own spots as private",
    async (how) => {
      const [theirs, owners] = [await elder.dropSpot(inGroup), await owner.dropSpot(inGroup)];
      await remove(how === "leaving" ? elder : owner, group, elder);

      expect(
        await outcomesOf([
          readSpot(elder, owners),
          readSpot(owner, theirs),
          readSpot(younger, owners),
        ]),
      ).toEqual(["not_found", "not_found", "ok"]);
      expect(await readSpot(elder, theirs)).toMatchObject({ visibility: "private", groupId: null });
    },
  );

  test("keep their spots as private when it is deleted", async () => {
    const spot = await elder.dropSpot(inGroup);
    await owner.call(groupsApi.deleteGroup, at(group));
    expect(await readSpot(elder, spot)).toMatchObject({ visibility: "private", groupId: null });
    expect(await outcomesOf([readSpot(owner, spot), join(outsider, group)])).toEqual([
      "not_found",
      "not_found",
    ]);
  });

  test("include an owner, who can leave only after handing over to one of them", async () => {
    expect(await outcomesOf([leave(owner, group), handOver(owner, group, outsider)])).toEqual([
      "conflict",
      "not_found",
    ]);
    const handed = await handOver(owner, group, younger);
    expect(handed).toMatchObject({ role: "member", inviteCode: null });
    expect(await handOver(owner, group, younger), "sent again").toEqual(handed);
    expect(await outcomesOf([handOver(owner, group, elder)])).toEqual(["forbidden"]);
    await leave(owner, group);
    expect(await rolesSeenBy(elder)).toEqual([
      [elder.id, "member"],
      [younger.id, "owner"],
    ]);
  });

  test("inherit it by seniority from a deleted account, whose group of one is deleted", async () => {
    const lonely = await createGroup(owner);
    await owner.dropSpot({ visibility: "group", groupId: lonely.id });
    await withUserLock(server.context, owner.id, leaveEveryGroup);
    expect(await rolesSeenBy(younger)).toEqual([
      [elder.id, "owner"],
      [younger.id, "member"],
    ]);
    expect(await server.db.$count(groups, eq(groups.id, lonely.id))).toBe(0);
  });
});
