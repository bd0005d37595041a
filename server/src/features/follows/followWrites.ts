import { and, eq, inArray, isNotNull, or } from "drizzle-orm";
import { notFound, Refusal } from "@/core/api/errors";
import { t } from "@/core/i18n";
import type { Context } from "../../context";
import type { Tx } from "../../db/database";
import { blocks, follows } from "../../db/tables/social";
import { users } from "../../db/tables/users";
import { tell } from "../inbox/inboxWrites";
import { isBlock, isFollow } from "./followReads";

/** Far above real use. It bounds the work of one feed page. */
export const MAX_FOLLOWING = 5000;

/** Holds both users, in a fixed order, so that a follow cannot slip past a block made at that moment. */
async function lockBoth(tx: Tx, userId: string, otherId: string): Promise<void> {
  if (otherId === userId) throw new Refusal("invalid", t("You can't follow or block yourself."));
  const found = await tx
    .select({ id: users.id })
    .from(users)
    .where(and(inArray(users.id, [userId, otherId]), isNotNull(users.handle)))
    .orderBy(users.id)
    .for("no key update");
  if (found.length < 2) throw notFound("forager");
}

export function follow(
  { db, now }: Context,
  followerId: string,
  followeeId: string,
): Promise<void> {
  return db.transaction(async (tx) => {
    await lockBoth(tx, followerId, followeeId);
    if (await tx.$count(blocks, isBlock(followerId, followeeId)))
      throw new Refusal("forbidden", t("Unblock this forager first."));
    if (await tx.$count(blocks, isBlock(followeeId, followerId)))
      throw new Refusal("forbidden", t("You can't follow this forager."));

    await tx
      .insert(follows)
      .values({ followerId, followeeId, createdAt: now() })
      .onConflictDoNothing();
    const follower = { tx, user: { id: followerId }, now: now() };
    await tell(follower, [followeeId], { kind: "follow", foragerId: followerId });
    if ((await tx.$count(follows, eq(follows.followerId, followerId))) > MAX_FOLLOWING)
      throw new Refusal(
        "forbidden",
        t("You can follow at most {count, plural, one {# forager} other {# foragers}}.", {
          count: MAX_FOLLOWING,
        }),
      );
  });
}

export async function unfollow(
  { db }: Context,
  followerId: string,
  followeeId: string,
): Promise<void> {
  await db.delete(follows).where(isFollow(followerId, followeeId));
}

export function block({ db, now }: Context, blockerId: string, blockedId: string): Promise<void> {
  return db.transaction(async (tx) => {
    await lockBoth(tx, blockerId, blockedId);
    await tx
      .insert(blocks)
      .values({ blockerId, blockedId, createdAt: now() })
      .onConflictDoNothing();
    await tx
      .delete(follows)
      .where(or(isFollow(blockerId, blockedId), isFollow(blockedId, blockerId)));
  });
}

export async function unblock(
  { db }: Context,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await db.delete(blocks).where(isBlock(blockerId, blockedId));
}
