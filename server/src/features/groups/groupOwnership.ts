import { eq } from "drizzle-orm";
import { notFound } from "@/core/api/errors";
import type { Group, NewGroup } from "@/core/api/groups";
import type { Context } from "../../context";
import { groups, memberships } from "../../db/tables/groups";
import { routes } from "../../db/tables/routes";
import { spots } from "../../db/tables/spots";
import { makeOnce } from "../../policy/clientWrites";
import { drawOnQuota } from "../../policy/quotas";
import { withUserLock, type UserLock } from "../../policy/userLock";
import { newInviteCode } from "./groupInvites";
import { lockGroup, lockOwnGroup, requireOwner } from "./groupLocks";
import { addMember, isMembership, makeRoutesPrivate, makeSpotsPrivate } from "./groupMembers";
import { getGroup, hasMember } from "./groupReads";

export function createGroup(context: Context, ownerId: string, group: NewGroup): Promise<Group> {
  return withUserLock(context, ownerId, async (lock) => {
    const id = await makeOnce(lock, group.id, async (id) => {
      const made = await lock.tx
        .insert(groups)
        .values({ ...group, id, ownerId, inviteCode: newInviteCode(), createdAt: lock.now })
        .onConflictDoNothing({ target: groups.id })
        .returning();
      if (made.length > 0) await addMember(lock, id);
      await drawOnQuota(lock, "groups", context.settings);
      return made;
    });
    return getGroup({ ...context, db: lock.tx }, ownerId, id);
  });
}

/** Asking again, as after a lost reply, changes nothing. */
export function handOverGroup(
  context: Context,
  ownerId: string,
  id: string,
  heirId: string,
): Promise<Group> {
  return withUserLock(context, ownerId, async ({ tx }) => {
    const group = await lockGroup(tx, ownerId, id);
    if (group.ownerId !== heirId) {
      requireOwner(group, ownerId);
      if (!(await tx.$count(memberships, isMembership(id, heirId)))) throw notFound("member");
      await tx.update(groups).set({ ownerId: heirId }).where(eq(groups.id, id));
    }
    return getGroup({ ...context, db: tx }, ownerId, id);
  });
}

async function dissolveGroup({ tx, now }: UserLock, id: string): Promise<void> {
  // An edit locks its spot and then its author's membership, so the same order avoids a deadlock.
  // The second pass takes the spots that were saved while the memberships still stood.
  await makeSpotsPrivate(tx, eq(spots.groupId, id), now);
  await tx.delete(memberships).where(eq(memberships.groupId, id));
  await makeSpotsPrivate(tx, eq(spots.groupId, id), now);
  await makeRoutesPrivate(tx, eq(routes.groupId, id));
  await tx.delete(groups).where(eq(groups.id, id));
}

export function deleteGroup(context: Context, ownerId: string, id: string): Promise<void> {
  return withUserLock(context, ownerId, async (lock) => {
    await lockOwnGroup(lock.tx, ownerId, id);
    await dissolveGroup(lock, id);
  });
}

/**
 * The first step of deleting an account. Each group that it owns passes to the longest-standing
 * member, or is deleted if there is none.
 */
export async function leaveEveryGroup(lock: UserLock): Promise<void> {
  const { tx, user } = lock;
  // Groups of others are held too, so that none is handed to this user as they go.
  const joined = await tx
    .select()
    .from(groups)
    .where(hasMember(user.id))
    .orderBy(groups.id)
    .for("no key update");
  await tx.delete(memberships).where(eq(memberships.userId, user.id));

  for (const { id } of joined.filter(({ ownerId }) => ownerId === user.id)) {
    const [heir] = await tx
      .select()
      .from(memberships)
      .where(eq(memberships.groupId, id))
      .orderBy(memberships.joinedAt, memberships.userId)
      .limit(1);
    if (heir) await tx.update(groups).set({ ownerId: heir.userId }).where(eq(groups.id, id));
    else await dissolveGroup(lock, id);
  }
}
