import { and, eq, type SQL } from "drizzle-orm";
import { notFound, Refusal } from "@/core/api/errors";
import { t } from "@/core/i18n";
import type { Context } from "../../context";
import type { Tx } from "../../db/database";
import { groupRemovals, memberships } from "../../db/tables/groups";
import { routes } from "../../db/tables/routes";
import { spots } from "../../db/tables/spots";
import { users } from "../../db/tables/users";
import { enforceTierLimit } from "../../policy/tiers";
import type { UserLock } from "../../policy/userLock";
import { lockGroup, lockOwnGroup } from "./groupLocks";

export function isMembership(groupId: string, userId: string): SQL | undefined {
  return and(eq(memberships.groupId, groupId), eq(memberships.userId, userId));
}

export async function addMember(lock: UserLock, groupId: string): Promise<void> {
  const { tx, user, now } = lock;
  const added = await tx
    .insert(memberships)
    .values({ groupId, userId: user.id, joinedAt: now })
    .onConflictDoNothing()
    .returning();
  if (added.length === 0) return;
  enforceTierLimit(lock, "groups", await tx.$count(memberships, eq(memberships.userId, user.id)));
}

export async function makeSpotsPrivate(tx: Tx, where: SQL | undefined, now: Date): Promise<void> {
  await tx.update(spots).set({ visibility: "private", groupId: null, updatedAt: now }).where(where);
}

export async function makeRoutesPrivate(tx: Tx, where: SQL | undefined): Promise<void> {
  await tx.update(routes).set({ visibility: "private", groupId: null }).where(where);
}

export function removeMember(
  { db, now }: Context,
  viewerId: string,
  groupId: string,
  userId: string,
): Promise<void> {
  const isLeaving = userId === viewerId;
  return db.transaction(async (tx) => {
    // Taking the member's turn, not the caller's, keeps them from saving a spot here meanwhile.
    await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for("no key update");
    const group = await (isLeaving ? lockGroup : lockOwnGroup)(tx, viewerId, groupId);
    if (group.ownerId === userId)
      throw new Refusal("conflict", t("Hand the group to another member first, or delete it."));

    const ended = await tx.delete(memberships).where(isMembership(groupId, userId)).returning();
    if (ended.length === 0) throw notFound("member");
    await makeSpotsPrivate(tx, and(eq(spots.groupId, groupId), eq(spots.authorId, userId)), now());
    await makeRoutesPrivate(tx, and(eq(routes.groupId, groupId), eq(routes.userId, userId)));
    if (!isLeaving) await tx.insert(groupRemovals).values({ groupId, userId });
  });
}
