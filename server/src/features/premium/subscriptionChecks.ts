import { lte, sql } from "drizzle-orm";
import type { StoreName } from "@/core/api/subscription";
import { MINUTE_MS, shiftedBy } from "@/core/time";
import type { Context } from "../../context";
import { subscriptions } from "../../db/tables/premium";
import type { Store } from "./stores/store";
import { isSubscription, recordPurchase } from "./subscriptionRecords";

const CHECKS_PER_RUN = 20;
const RETRY_AFTER_MS = 15 * MINUTE_MS;

type SubscriptionRow = typeof subscriptions.$inferSelect;

/** Moving a row's time on keeps other processes off it, and is the retry if this check fails. */
function claimDue({ db, now }: Context): Promise<SubscriptionRow[]> {
  const { store, providerRef, nextCheckAt } = subscriptions;
  const due = db
    .select({ store, providerRef })
    .from(subscriptions)
    .where(lte(nextCheckAt, now()))
    .orderBy(nextCheckAt)
    .limit(CHECKS_PER_RUN)
    .for("update", { skipLocked: true });
  return db
    .update(subscriptions)
    .set({ nextCheckAt: shiftedBy(now(), RETRY_AFTER_MS) })
    .where(sql`(${store}, ${providerRef}) in ${due}`)
    .returning();
}

async function check(context: Context, store: Store, row: SubscriptionRow): Promise<void> {
  const { providerRef, userId } = row;
  if (!userId) {
    await store.cancel?.(providerRef);
    await context.db.delete(subscriptions).where(isSubscription(row.store, providerRef));
    return;
  }
  const purchase = (await store.findPurchase(providerRef)) ?? {
    providerRef,
    status: "canceled",
    expiresAt: row.periodEnd,
    isEntitled: false,
  };
  // Play refunds a purchase that is not acknowledged within three days.
  if (purchase.needsAcknowledging) await store.acknowledge?.(providerRef);
  await recordPurchase(context, userId, row.store, { ...purchase, needsAcknowledging: false });
}

/** Learns of renewals and refunds, and cancels what deleted accounts left behind. */
export async function checkDueSubscriptions(
  context: Context,
  stores: Record<StoreName, Store | null>,
): Promise<void> {
  const checks = (await claimDue(context)).map(async (row) => {
    const store = stores[row.store];
    if (!store) return;
    await check(context, store, row).catch((err: unknown) =>
      context.log.warn({ err }, "A subscription could not be checked"),
    );
  });
  await Promise.all(checks);
}
