import { and, desc, eq, isNull, or, type SQL } from "drizzle-orm";
import { Refusal } from "@/core/api/errors";
import type { StoreName, Subscription } from "@/core/api/subscription";
import { t } from "@/core/i18n";
import { DAY_MS, HOUR_MS, MINUTE_MS, shiftedBy } from "@/core/time";
import type { Context } from "../../context";
import type { Db } from "../../db/database";
import { subscriptions } from "../../db/tables/premium";
import { users } from "../../db/tables/users";
import { withUserLock } from "../../policy/userLock";
import { refreshPremium } from "./premiumUntil";
import type { Purchase } from "./stores/store";

// Play forgets a token after this long, and Apple stops retrying a payment.
const REVIVAL_WINDOW_MS = 60 * DAY_MS;

export function isSubscription(store: StoreName, providerRef: string): SQL | undefined {
  return and(eq(subscriptions.store, store), eq(subscriptions.providerRef, providerRef));
}

export function belongsToAnother(): Refusal {
  return new Refusal("conflict", t("That subscription belongs to another Plumward account."));
}

/** Daily for refunds, and closely around the period's end so that a renewal leaves no gap. */
function nextCheckAfter(now: Date, periodEnd: Date): Date | null {
  const leftMs = periodEnd.getTime() - now.getTime();
  if (leftMs < -REVIVAL_WINDOW_MS) return null;
  if (leftMs > HOUR_MS) return shiftedBy(now, Math.min(DAY_MS, leftMs - HOUR_MS));
  return shiftedBy(now, leftMs > -HOUR_MS ? 10 * MINUTE_MS : Math.min(DAY_MS, -leftMs));
}

export function recordPurchase(
  context: Context,
  userId: string,
  store: StoreName,
  purchase: Purchase,
): Promise<void> {
  return withUserLock(context, userId, async ({ tx, user, now }) => {
    const { providerRef, status, expiresAt, replacesRef } = purchase;
    const periodEnd = purchase.isEntitled || expiresAt < now ? expiresAt : now;
    const isUrgent = purchase.needsAcknowledging && purchase.isEntitled;
    const state = {
      userId,
      status,
      periodEnd,
      nextCheckAt: isUrgent ? now : nextCheckAfter(now, expiresAt),
    };
    const saved = await tx
      .insert(subscriptions)
      .values({ store, providerRef, ...state })
      .onConflictDoUpdate({
        target: [subscriptions.store, subscriptions.providerRef],
        set: state,
        setWhere: or(isNull(subscriptions.userId), eq(subscriptions.userId, userId)),
      })
      .returning();
    if (saved.length === 0) throw belongsToAnother();
    await refreshPremium(tx, user);

    if (!replacesRef) return;
    const [replaced] = await tx
      .delete(subscriptions)
      .where(isSubscription(store, replacesRef))
      .returning();
    if (!replaced?.userId) return;
    const [holder] = await tx.select().from(users).where(eq(users.id, replaced.userId));
    await refreshPremium(tx, holder);
  });
}

export async function findSubscription(db: Db, userId: string): Promise<Subscription | null> {
  const [row] = await db
    .select()
    .from(subscriptions)
    .where(eq(subscriptions.userId, userId))
    .orderBy(desc(subscriptions.periodEnd))
    .limit(1);
  return row
    ? { store: row.store, status: row.status, periodEnd: row.periodEnd.toISOString() }
    : null;
}
