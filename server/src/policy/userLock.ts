import { eq } from "drizzle-orm";
import { Refusal } from "@/core/api/errors";
import { t } from "@/core/i18n";
import type { Db, Tx } from "../db/database";
import { users, type UserRow } from "../db/tables/users";

/** A transaction that holds one user's row, so that their counts and balance cannot change under it. */
export interface UserLock {
  tx: Tx;
  /** Kept current by the ledger. */
  user: UserRow;
  now: Date;
}

/** Runs one user's writes one at a time, in whichever process they arrive. */
export function withUserLock<Result>(
  context: { db: Db; now: () => Date },
  userId: string,
  work: (lock: UserLock) => Promise<Result>,
): Promise<Result> {
  return context.db.transaction(async (tx) => {
    const [user] = await tx.select().from(users).where(eq(users.id, userId)).for("no key update");
    if (!user) throw new Refusal("not_signed_in", t("That account no longer exists."));
    return work({ tx, user, now: context.now() });
  });
}
