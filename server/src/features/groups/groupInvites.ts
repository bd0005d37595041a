import { randomInt } from "node:crypto";
import { and, eq } from "drizzle-orm";
import { fieldRefusal } from "@/core/api/errors";
import type { Group, Invite } from "@/core/api/groups";
import { t } from "@/core/i18n";
import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from "@/core/inviteCodes";
import type { Context } from "../../context";
import { foragerColumns, toForager } from "../../db/foragerView";
import { groupRemovals, groups, memberships, type GroupRow } from "../../db/tables/groups";
import { users } from "../../db/tables/users";
import { countAttempt, refundAttempt, type HourlyLimit } from "../../policy/attempts";
import { withUserLock, type UserLock } from "../../policy/userLock";
import { lockOwnGroup } from "./groupLocks";
import { addMember, isMembership } from "./groupMembers";
import { getGroup } from "./groupReads";

const WRONG_CODES_PER_HOUR = 10;

export function newInviteCode(): string {
  const pick = (): string => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)];
  return Array.from({ length: INVITE_CODE_LENGTH }, pick).join("");
}

/** The only way from a code to its group, so that every guess is counted. */
async function withInvitedGroup<Result extends object>(
  context: Context,
  userId: string,
  inviteCode: string,
  work: (lock: UserLock, group: GroupRow) => Promise<Result>,
): Promise<Result> {
  const guesses: HourlyLimit = {
    key: `join:${userId}`,
    tries: WRONG_CODES_PER_HOUR,
    message: t("Too many wrong invite codes. Try again in an hour."),
  };
  const result = await withUserLock(context, userId, async (lock) => {
    const { tx, now } = lock;
    await countAttempt(tx, guesses, now);
    const [group] = await tx
      .select()
      .from(groups)
      .where(eq(groups.inviteCode, inviteCode))
      .for("no key update");
    if (!group) return null;
    await refundAttempt(tx, guesses);

    const wasRemoved = and(eq(groupRemovals.groupId, group.id), eq(groupRemovals.userId, userId));
    if (await tx.$count(groupRemovals, wasRemoved)) {
      const message = t("You were removed from that group. Only a new code lets you back in.");
      throw fieldRefusal("inviteCode", message, "forbidden");
    }
    return work(lock, group);
  });
  if (result) return result;
  // Thrown after the transaction, so that the wrong try stays counted.
  const message = t("That invite code doesn't work. Ask the group's owner for the current one.");
  throw fieldRefusal("inviteCode", message, "not_found");
}

export function previewInvite(
  context: Context,
  userId: string,
  inviteCode: string,
): Promise<Invite> {
  return withInvitedGroup(context, userId, inviteCode, async ({ tx }, { id, name, ownerId }) => {
    const [owner] = await tx.select(foragerColumns).from(users).where(eq(users.id, ownerId));
    return {
      groupId: id,
      name,
      owner: toForager(owner),
      memberCount: await tx.$count(memberships, eq(memberships.groupId, id)),
      isMember: (await tx.$count(memberships, isMembership(id, userId))) > 0,
    };
  });
}

export function joinGroup(context: Context, userId: string, inviteCode: string): Promise<Group> {
  return withInvitedGroup(context, userId, inviteCode, async (lock, { id }) => {
    await addMember(lock, id);
    return getGroup({ ...context, db: lock.tx }, userId, id);
  });
}

export function regenerateCode(context: Context, ownerId: string, id: string): Promise<Group> {
  return withUserLock(context, ownerId, async ({ tx }) => {
    await lockOwnGroup(tx, ownerId, id);
    await tx.update(groups).set({ inviteCode: newInviteCode() }).where(eq(groups.id, id));
    await tx.delete(groupRemovals).where(eq(groupRemovals.groupId, id));
    return getGroup({ ...context, db: tx }, ownerId, id);
  });
}
