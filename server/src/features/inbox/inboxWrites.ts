import { and, eq, inArray, lt, sql } from "drizzle-orm";
import { DAY_MS, shiftedBy } from "@/core/time";
import { chunksOf } from "../../chunks";
import type { Context } from "../../context";
import type { Db } from "../../db/database";
import { keyOfRow } from "../../db/paging";
import { inboxItems } from "../../db/tables/inbox";
import { users } from "../../db/tables/users";
import type { UserLock } from "../../policy/userLock";

const KEPT_FOR_MS = 90 * DAY_MS;

/** A statement takes a limited number of values. */
const READERS_PER_INSERT = 1000;

type News = Omit<typeof inboxItems.$inferInsert, "id" | "userId" | "isRead" | "createdAt">;
type Doer = Pick<UserLock, "tx" | "now"> & { user: { id: string } };

/** Puts an item in each reader's inbox, leaving out whoever caused it. Sight is checked on reading. */
export async function tell(
  { tx, user, now }: Doer,
  readerIds: (string | null)[],
  news: News,
): Promise<void> {
  const otherIds = readerIds.filter((id): id is string => id !== null && id !== user.id);
  for (const ids of chunksOf(otherIds, READERS_PER_INSERT)) {
    // A reader whose account is being deleted is passed over, where waiting for them could deadlock.
    const readers = await tx
      .select({ userId: users.id })
      .from(users)
      .where(inArray(users.id, ids))
      .for("key share", { skipLocked: true });
    if (readers.length === 0) continue;
    await tx
      .insert(inboxItems)
      .values(readers.map((reader) => ({ ...news, ...reader, createdAt: now })))
      .onConflictDoNothing();
  }
}

export async function markRead(
  db: Db,
  userId: string,
  throughId: string | undefined,
): Promise<void> {
  const { id, createdAt, isRead } = inboxItems;
  const isOwn = eq(inboxItems.userId, userId);
  const isOldEnough = throughId
    ? sql`(${createdAt}, ${id}) <= ${keyOfRow([createdAt, id], and(isOwn, eq(id, throughId)))}`
    : undefined;
  await db
    .update(inboxItems)
    .set({ isRead: true })
    .where(and(isOwn, eq(isRead, false), isOldEnough));
}

export async function deleteOldItems({ db, now }: Context): Promise<void> {
  await db.delete(inboxItems).where(lt(inboxItems.createdAt, shiftedBy(now(), -KEPT_FOR_MS)));
}
