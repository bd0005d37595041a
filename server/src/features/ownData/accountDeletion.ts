import { and, eq, inArray, isNotNull, isNull, ne, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { identities, signInTickets } from "../../db/tables/identities";
import { inboxItems } from "../../db/tables/inbox";
import { premiumGifts, subscriptions } from "../../db/tables/premium";
import { likes } from "../../db/tables/reactions";
import { signInCodes } from "../../db/tables/sessions";
import { spots } from "../../db/tables/spots";
import { users } from "../../db/tables/users";
import { digest } from "../../policy/digest";
import { withUserLock, type UserLock } from "../../policy/userLock";
import { leaveEveryGroup } from "../groups/groupOwnership";
import { eraseSpots } from "../spots/spotDeletion";
import { eraseVisitPhotos } from "../visits/visitPhotos";

async function eraseUnsharedSpots({ tx, user, now }: UserLock): Promise<void> {
  const unshared = await tx
    .select({ id: spots.id })
    .from(spots)
    .where(
      and(eq(spots.authorId, user.id), ne(spots.visibility, "public"), ne(spots.status, "deleted")),
    );
  const ids = unshared.map(({ id }) => id);
  await eraseSpots(tx, ids, now);
}

/** The rows that stay must not tell what was pinned and when, nor which came from one file. */
async function blankLeftSpots({ tx, user, now }: UserLock): Promise<void> {
  const isOwn = eq(spots.authorId, user.id);
  await tx
    .update(spots)
    .set({ snackType: "other", seasonMask: 0, yield: "medium", access: "unknown", createdAt: now })
    .where(and(isOwn, eq(spots.status, "deleted")));
  await tx
    .update(spots)
    .set({ importKey: null })
    .where(and(isOwn, isNotNull(spots.importKey)));
}

/** Other inboxes go on telling only of comments, since those stay. */
async function eraseNewsOf({ tx, user }: UserLock): Promise<void> {
  await tx
    .delete(inboxItems)
    .where(and(eq(inboxItems.foragerId, user.id), isNull(inboxItems.commentId)));
}

async function uncountLikes({ tx, user }: UserLock): Promise<void> {
  const liked = tx.select({ id: likes.spotId }).from(likes).where(eq(likes.userId, user.id));
  await tx
    .update(spots)
    .set({ likeCount: sql`${spots.likeCount} - 1` })
    .where(inArray(spots.id, liked));
}

/** Keeps, without the user's id, only what a job still has to cancel at Google or revoke at Apple. */
async function cutOutsideTies({ tx, user, now }: UserLock): Promise<void> {
  const isOwn = eq(subscriptions.userId, user.id);
  await tx.delete(subscriptions).where(and(isOwn, eq(subscriptions.store, "apple")));
  await tx.update(subscriptions).set({ nextCheckAt: now }).where(isOwn);
  await tx
    .delete(identities)
    .where(and(eq(identities.userId, user.id), isNull(identities.refreshToken)));
  if (!user.email) return;
  await tx.delete(premiumGifts).where(eq(premiumGifts.emailHash, digest(user.email)));
  await tx.delete(signInCodes).where(eq(signInCodes.emailHash, digest(user.email)));
  await tx.delete(signInTickets).where(eq(signInTickets.email, user.email));
}

export function deleteAccount(context: Context, userId: string): Promise<void> {
  return withUserLock(context, userId, async (lock) => {
    await leaveEveryGroup(lock);
    await eraseUnsharedSpots(lock);
    await blankLeftSpots(lock);
    await eraseVisitPhotos(lock);
    await eraseNewsOf(lock);
    await uncountLikes(lock);
    await cutOutsideTies(lock);
    // Each table's foreign key then erases its rows or takes the name off them.
    await lock.tx.delete(users).where(eq(users.id, userId));
  });
}
