import { eq } from "drizzle-orm";
import { Refusal } from "@/core/api/errors";
import { t } from "@/core/i18n";
import type { Db, Tx } from "../db/database";
import { users, type UserRow } from "../db/tables/users";
import { isPremium, type TierContext } from "./tiers";

/** A transaction that holds one user's row, so that their counts and balance cannot change under it. */
export interface UserLock {
  tx: Tx;
  /** Kept current by the ledger. */
  user: UserRow;
  isPremium: boolean;
  now: Date;
}

type LockContext = TierContext & { db: Db };

/** For a transaction that has locked the row itself. */
export function userLockOf(context: LockContext, tx: Tx, user: UserRow): UserLock {
  return { tx, user, isPremium: isPremium(context, user), now: context.now() };
}

/** Runs one user's writes one at a time, in whichever process they arrive. */
export function withUserLock<Result>(
  context: LockContext,
  userId: string,
  work: (lock: UserLock) => Promise<Result>,
): Promise<Result> {
  return context.db.transaction(async (tx) => {
    const [user] = await tx.select().from(users).where(eq(users.id, userId)).for("no key update");
    if (!user) throw new Refusal("not_signed_in", t("That account no longer exists."));
    return work(userLockOf(context, tx, user));
  });
}
