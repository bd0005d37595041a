import { followsApi } from "@/core/api/follows";
import { groupsApi } from "@/core/api/groups";
import { shopApi } from "@/core/api/shop";
import { GRANTS } from "@/core/snackberries";

export const foragers = (server, count: number) =>
  Promise.all(Array.from({ length: count }, () => server.forager()));

export const createGroup = (owner, name = "Family") =>
  owner.call(groupsApi.createGroup, { body: { name } });
export const join = (forager, { inviteCode }) =>
  forager.call(groupsApi.joinGroup, { body: { inviteCode } });
export const remove = (caller, { id }, member) =>
  caller.call(groupsApi.removeMember, { params: { id, userId: member.id } });
export const leave = (member, group) => remove(member, group, member);
export const handOver = (owner, { id }, heir) =>
  owner.call(groupsApi.handOverGroup, { params: { id }, body: { userId: heir.id } });

export const follow = (forager, { id }) =>
  forager.call(followsApi.follow, { params: { userId: id } });
export const block = (forager, { id }) =>
  forager.call(followsApi.block, { params: { userId: id } });

export const buy = (forager, id) => forager.call(shopApi.buyCosmetic, { params: { id } });
export const equip = (forager, id) => forager.call(shopApi.equipCosmetic, { params: { id } });

export async function wear(forager, ...ids: string[]) {
  for (const id of ids) await buy(forager, id).then(() => equip(forager, id));
}

/** By private spots, which leave everyone else's map as it was. */
export async function earn(forager, amount: number) {
  for (let earned = 0; earned < amount; earned += GRANTS.pin)
    await forager.dropSpot({ visibility: "private" });
}

/** The items of a list, read `limit` at a time. */
export async function readAll(reader, endpoint, { params = {}, query = {}, limit = 2 } = {}) {
  const items = [];
  let cursor;
  do {
    const page = await reader.call(endpoint, { params, query: { ...query, limit, cursor } });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

export const idsOf = (items) => items.map(({ id }) => id);

/** Sends calls at once, and gives "ok" or the refusal's code for each. */
export const outcomesOf = (calls: Promise<unknown>[]) =>
  Promise.all(
    calls.map((call) =>
      call.then(
        () => "ok",
        (error) => error.code,
      ),
    ),
  );
