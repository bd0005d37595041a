import { and, eq, gt, gte, sql, sum, type SQL } from "drizzle-orm";
import { Refusal } from "@/core/api/errors";
import type { Pay } from "@/core/api/spots";
import { t } from "@/core/i18n";
import { DAILY_GRANT_CAP, GRANTS, type GrantReason } from "@/core/snackberries";
import { startOfUtcDay, utcMonthOf } from "@/core/time";
import { currencyEvents, monthlyEarnings } from "../db/tables/ledger";
import { users } from "../db/tables/users";
import type { UserLock } from "./userLock";

type Event = Pick<typeof currencyEvents.$inferInsert, "amount" | "reason" | "refId">;

interface Posting {
  events: Event[];
  /** A grant or its reversal, counted in the month of the grant. */
  earnings?: { amount: number; grantedAt: Date };
  shortfall?: number;
}

/** The only writer of events, balances and earnings, which keeps them in step. */
async function post(
  { tx, user, now }: UserLock,
  { events, earnings, shortfall = 0 }: Posting,
): Promise<void> {
  const rows = events
    .filter(({ amount }) => amount !== 0)
    .map((event) => ({ ...event, userId: user.id, createdAt: now }));
  if (rows.length > 0) await tx.insert(currencyEvents).values(rows);

  const totals = {
    balance: rows.reduce((balance, { amount }) => balance + amount, user.balance),
    earnedTotal: user.earnedTotal + (earnings?.amount ?? 0),
    shortfall: user.shortfall + shortfall,
  };
  await tx.update(users).set(totals).where(eq(users.id, user.id));
  Object.assign(user, totals);

  if (!earnings) return;
  await tx
    .insert(monthlyEarnings)
    .values({ userId: user.id, month: utcMonthOf(earnings.grantedAt), earned: earnings.amount })
    .onConflictDoUpdate({
      target: [monthlyEarnings.userId, monthlyEarnings.month],
      set: { earned: sql`${monthlyEarnings.earned} + ${earnings.amount}` },
    });
}

function isGrantFor(userId: string, reason: GrantReason, refId: string): SQL | undefined {
  return and(
    eq(currencyEvents.userId, userId),
    eq(currencyEvents.reason, reason),
    eq(currencyEvents.refId, refId),
  );
}

export const UNPAID: Pay = { earned: 0, repaid: 0 };

/** Pays for a new item, as far as the day's cap allows. */
export async function grant(lock: UserLock, reason: GrantReason, refId: string): Promise<Pay> {
  const { tx, user, now } = lock;
  const [today] = await tx
    .select({ granted: sum(currencyEvents.amount) })
    .from(currencyEvents)
    .where(
      and(
        eq(currencyEvents.userId, user.id),
        gte(currencyEvents.createdAt, startOfUtcDay(now)),
        gt(currencyEvents.amount, 0),
      ),
    );
  const amount = Math.min(GRANTS[reason], DAILY_GRANT_CAP - Number(today.granted));
  if (amount <= 0) return UNPAID;

  const repaid = Math.min(amount, user.shortfall);
  await post(lock, {
    events: [
      { amount, reason, refId },
      { amount: -repaid, reason: "reversal", refId },
    ],
    earnings: { amount, grantedAt: now },
    shortfall: -repaid,
  });
  return { earned: amount, repaid };
}

/** What an item earned when it was first accepted, for the answer to a retry. */
export async function grantedFor(
  { tx, user }: UserLock,
  reason: GrantReason,
  refId: string,
): Promise<Pay> {
  const [granted] = await tx
    .select()
    .from(currencyEvents)
    .where(isGrantFor(user.id, reason, refId));
  if (!granted) return UNPAID;
  const [repayment] = await tx
    .select()
    .from(currencyEvents)
    .where(
      and(
        eq(currencyEvents.userId, user.id),
        eq(currencyEvents.createdAt, granted.createdAt),
        eq(currencyEvents.reason, "reversal"),
        eq(currencyEvents.refId, refId),
      ),
    );
  return { earned: granted.amount, repaid: repayment ? -repayment.amount : 0 };
}

/** Takes back what an item earned, once. What the balance cannot cover comes out of later grants. */
export async function reverseGrant(
  lock: UserLock,
  reason: GrantReason,
  refId: string,
): Promise<void> {
  const [granted] = await lock.tx
    .update(currencyEvents)
    .set({ isReversed: true })
    .where(and(isGrantFor(lock.user.id, reason, refId), eq(currencyEvents.isReversed, false)))
    .returning();
  if (!granted) return;

  const taken = Math.min(granted.amount, lock.user.balance);
  await post(lock, {
    events: [{ amount: -taken, reason: "reversal", refId }],
    earnings: { amount: -granted.amount, grantedAt: granted.createdAt },
    shortfall: granted.amount - taken,
  });
}

export async function spend(lock: UserLock, price: number, refId: string): Promise<void> {
  if (lock.user.balance < price) throw new Refusal("balance_too_low", t("Not enough Snackberries"));
  await post(lock, { events: [{ amount: -price, reason: "purchase", refId }] });
}
