import { and, eq, lt, sql } from "drizzle-orm";
import { DAY_MS, shiftedBy } from "@/core/time";
import type { Context } from "../../context";
import type { Db } from "../../db/database";
import { keyOfRow } from "../../db/paging";
import { inboxItems } from "../../db/tables/inbox";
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
  const items = [...new Set(readerIds)].flatMap((userId) =>
    userId && userId !== user.id ? { ...news, userId, createdAt: now } : [],
  );
  while (items.length > 0) {
    await tx.insert(inboxItems).values(items.splice(0, READERS_PER_INSERT)).onConflictDoNothing();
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
