import { describe, expect, test } from "vitest";
import { groupsApi } from "@/core/api/groups";
import { profilesApi } from "@/core/api/profiles";
import {
  createGroup,
  foragers,
  handOver,
  join,
  leave,
  outcomesOf,
  readAll,
  remove,
} from "@/test/support/communityActs";
import { serverPerTest } from "@/test/support/serverPerTest";
import { at, comment, editSpot, rate } from "@/test/support/spotActs";

// The embedded database runs one transaction at a time, so only PostgreSQL gains from many rounds.
const ROUNDS = process.env.TEST_POSTGRES_URL ? 10 : 2;

describe("requests to a group at the same moment", () => {
  const server = serverPerTest();

  /** Each round has a new group with an owner and one member. */
  async function inRounds(race) {
    for (let round = 0; round < ROUNDS; round++) {
      const [owner, member, third] = await foragers(server, 3);
      const group = await createGroup(owner);
      await join(member, group);
      await race({ owner, member, third, group });
    }
  }
  const expectNoFault = (outcomes) =>
    expect(outcomes.filter((outcome) => outcome !== "ok" && outcome !== "not_found")).toEqual([]);

  test("never take a free user past two groups", () =>
    inRounds(async ({ member, third }) => {
      const other = await createGroup(third);
      const outcomes = await outcomesOf([
        createGroup(member),
        join(member, other),
        createGroup(member),
      ]);
      expect(outcomes.sort()).toEqual(["limit_reached", "limit_reached", "ok"]);
      expect(await readAll(member, groupsApi.listGroups)).toHaveLength(2);
    }));

  test.each([
    ["its author is removed", ({ owner, group, member }) => remove(owner, group, member)],
    ["it is deleted", ({ owner, group }) => owner.call(groupsApi.deleteGroup, at(group))],
  ])("leave no spot in it that was being saved as %s", (_when, end) =>
    inRounds(async ({ owner, member, group }) => {
      const inGroup = { visibility: "group", groupId: group.id };
      const shared = await member.dropSpot(inGroup);
      const kept = await member.dropSpot({ visibility: "private" });
      const [saved, edited, ended, ...rest] = await outcomesOf([
        member.dropSpot(inGroup),
        editSpot(member, shared, { yield: "large" }),
        end({ owner, member, group }),
        editSpot(member, kept, inGroup),
        comment(owner, shared, "Ripe now"),
        rate(owner, shared, 5),
      ]);
      expect(ended).toBe("ok");
      expectNoFault([saved, edited, ...rest]);
      const { items } = await member.call(profilesApi.listProfileSpots, at(member));
      expect(items.map(({ visibility }) => visibility)).toEqual(
        Array(saved === "ok" ? 3 : 2).fill("private"),
      );
    }),
  );

  test("leave it exactly one owner, who is a member", () =>
    inRounds(async ({ owner, member, third, group }) => {
      await join(third, group);
      const [, ...handOvers] = await outcomesOf([
        leave(member, group),
        handOver(owner, group, member),
        handOver(owner, group, third),
      ]);
      expect(handOvers.filter((outcome) => outcome === "ok")).toHaveLength(1);
      const members = await readAll(third, groupsApi.listMembers, at(group));
      expect(members.filter(({ role }) => role === "owner")).toHaveLength(1);
    }));

  test("pass it to the one member left when its owner and their heir delete their accounts", () =>
    inRounds(async ({ owner, member, third, group }) => {
      await join(third, group);
      const deletions = await Promise.all(
        [owner, member].map((leaver) => leaver.request("delete", "/me")),
      );
      expect(deletions.map(({ status }) => status)).toEqual([200, 200]);
      expect(await third.call(groupsApi.getGroup, at(group))).toMatchObject({
        role: "owner",
        memberCount: 1,
      });
    }));

  test("leave nobody in it who was joining as it was deleted", () =>
    inRounds(async ({ owner, member, third, group }) => {
      expectNoFault(
        await outcomesOf([
          join(third, group),
          owner.call(groupsApi.deleteGroup, at(group)),
          leave(member, group),
        ]),
      );
      expect(await readAll(third, groupsApi.listGroups)).toEqual([]);
    }));

  test("do not let a member back in by joining as they are removed", () =>
    inRounds(async ({ owner, member, group }) => {
      const outcomes = await outcomesOf([
        remove(owner, group, member),
        join(member, group),
        remove(owner, group, member),
      ]);
      expect([outcomes[0], outcomes[2]].sort()).toEqual(["not_found", "ok"]);
      expect(await readAll(member, groupsApi.listGroups)).toEqual([]);
    }));
});
