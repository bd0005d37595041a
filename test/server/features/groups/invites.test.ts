import { describe, expect, test } from "vitest";
import { groupsApi } from "@/core/api/groups";
import { DAY_MS, HOUR_MS } from "@/core/time";
import {
  createGroup,
  foragers,
  idsOf,
  join,
  leave,
  outcomesOf,
  readAll,
  remove,
} from "@/test/support/communityActs";
import { serverPerTest } from "@/test/support/serverPerTest";
import { at } from "@/test/support/spotActs";

const WRONG = { inviteCode: "ZZZZZZZZ" };
const preview = (forager, { inviteCode }) =>
  forager.call(groupsApi.previewInvite, { body: { inviteCode } });

describe("group invites", () => {
  const server = serverPerTest({
    environment: { PUBLIC_URL: "https://plums.test", RATE_LIMIT_FACTOR: "10" },
  });

  test("a code has 8 unmistakable characters, and only the owner sees it", async () => {
    const [owner, member] = await foragers(server, 2);
    const group = await createGroup(owner, "  Family ");
    expect(group).toMatchObject({
      name: "Family",
      role: "owner",
      memberCount: 1,
      inviteLink: `https://plums.test/join/${group.inviteCode}`,
    });
    expect(group.inviteCode).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);

    const told = [
      await preview(member, group),
      await join(member, group),
      await member.call(groupsApi.getGroup, at(group)),
      await member.call(groupsApi.listGroups),
    ];
    expect(JSON.stringify(told)).not.toContain(group.inviteCode);
  });

  test("a code works however it is typed or pasted, and joining again changes nothing", async () => {
    const [owner, member] = await foragers(server, 2);
    const { id, inviteCode: code, inviteLink } = await createGroup(owner);
    const spellings = [
      code.toLowerCase(),
      ` ${code.slice(0, 4)} ${code.slice(4)}\n`,
      `${code.slice(0, 4)}-${code.slice(4)}`,
      `Join “Family” on Plumward: ${inviteLink}?from=chat`,
    ];
    for (const inviteCode of spellings) {
      expect(await join(member, { inviteCode })).toMatchObject({
        id,
        role: "member",
        memberCount: 2,
      });
    }
  });

  test("a preview names the group and its owner without joining it", async () => {
    const [owner, invited] = await foragers(server, 2);
    expect(await preview(invited, await createGroup(owner))).toMatchObject({
      name: "Family",
      owner: { id: owner.id },
      memberCount: 1,
      isMember: false,
    });
    expect((await invited.call(groupsApi.listGroups)).items).toEqual([]);
  });

  test("an old code gets the same answer as a wrong one", async () => {
    const [owner, late] = await foragers(server, 2);
    const group = await createGroup(owner);
    const renewed = await owner.call(groupsApi.regenerateCode, at(group));
    const answerTo = async (inviteCode) =>
      (await late.request("post", "/groups/join", { inviteCode })).body;

    const refusal = await answerTo(group.inviteCode);
    expect(refusal.error).toMatchObject({
      code: "not_found",
      fields: { inviteCode: expect.any(String) },
    });
    expect([await answerTo(WRONG.inviteCode), await answerTo("oil")]).toEqual([refusal, refusal]);
    expect((await join(late, renewed)).id).toBe(group.id);
  });

  test("10 wrong codes, previewed or tried at once, stop that user for an hour", async () => {
    const [owner, guesser, other] = await foragers(server, 3);
    const group = await createGroup(owner);
    await preview(guesser, group);
    const guesses = Array.from({ length: 14 }, (_, turn) =>
      (turn % 2 ? join : preview)(guesser, WRONG),
    );
    expect((await outcomesOf(guesses)).sort()).toEqual([
      ...Array(10).fill("not_found"),
      ...Array(4).fill("too_fast"),
    ]);

    expect(await outcomesOf([join(guesser, group), join(other, group)])).toEqual([
      "too_fast",
      "ok",
    ]);
    server.clock.advance(HOUR_MS);
    expect((await join(guesser, group)).memberCount).toBe(3);
  });

  test("someone who left can rejoin, and someone removed only with a new code", async () => {
    const [owner, member] = await foragers(server, 2);
    const group = await createGroup(owner);
    await join(member, group);
    await leave(member, group);
    await join(member, group);
    await remove(owner, group, member);
    expect(await outcomesOf([join(member, group), preview(member, group)])).toEqual([
      "forbidden",
      "forbidden",
    ]);
    const renewed = await owner.call(groupsApi.regenerateCode, at(group));
    expect((await join(member, renewed)).memberCount).toBe(2);
  });

  test("the invite page shows the code, and is the same whether or not it is right", async () => {
    const { inviteCode } = await createGroup(await server.forager(), "Secret orchard");
    const open = (code) => fetch(`${server.url}/join/${code}`);
    const page = await (await open(inviteCode.toLowerCase())).text();

    for (const part of [
      `>${inviteCode}<`,
      `href="plumward://join/${inviteCode}"`,
      `href="/invite/${inviteCode}"`,
    ]) {
      expect(page).toContain(part);
    }
    const wrongPage = await open(WRONG.inviteCode);
    expect(wrongPage.status).toBe(200);
    expect(await wrongPage.text()).toBe(page.replaceAll(inviteCode, WRONG.inviteCode));
    for (const broken of ["ABC", "%3Cb%3E", "100%"]) expect((await open(broken)).status).toBe(404);
  });

  test("a free user has two groups, owned or joined, whatever the owner's tier", async () => {
    const free = await server.forager();
    const premium = await server.forager(undefined, { isPremium: true });
    const [first, second] = [await createGroup(premium), await createGroup(premium)];
    await createGroup(free);
    await join(free, first);

    const refusal = { status: 403, code: "limit_reached", limit: "groups" };
    await expect(join(free, second)).rejects.toMatchObject(refusal);
    await expect(createGroup(free)).rejects.toMatchObject(refusal);
    expect((await join(free, first)).memberCount).toBe(2);
    expect(await readAll(free, groupsApi.listGroups)).toHaveLength(2);
  });

  test("after a downgrade every group keeps working, and a new one must fit the free limit", async () => {
    const owner = await server.forager(undefined, { isPremium: true });
    const groups = [await createGroup(owner), await createGroup(owner), await createGroup(owner)];
    server.clock.advance(366 * DAY_MS);
    const lapsed = await server.forager(owner.handle);

    expect(idsOf(await readAll(lapsed, groupsApi.listGroups))).toEqual(idsOf(groups).reverse());
    await lapsed.dropSpot({ visibility: "group", groupId: groups[2].id });
    await lapsed.call(groupsApi.deleteGroup, at(groups[0]));
    await expect(createGroup(lapsed)).rejects.toMatchObject({ code: "limit_reached" });
    await lapsed.call(groupsApi.deleteGroup, at(groups[1]));
    expect((await createGroup(lapsed)).role).toBe("owner");
  });

  test("a name has 1 to 40 characters", async () => {
    const owner = await server.forager();
    for (const name of ["   ", "x".repeat(41)]) {
      await expect(createGroup(owner, name)).rejects.toMatchObject({
        status: 400,
        fields: { name: expect.any(String) },
      });
    }
    expect((await createGroup(owner, "🍐".repeat(40))).name).toBe("🍐".repeat(40));
  });
});
