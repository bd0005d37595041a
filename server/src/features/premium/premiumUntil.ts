import { eq, sql, type SQL } from "drizzle-orm";
import type { Db } from "../../db/database";
import { premiumGifts, subscriptions } from "../../db/tables/premium";
import { users } from "../../db/tables/users";
import { digest } from "../../policy/digest";

/** How the operator names every address of a domain: `*@club.example`. */
export function everyAddressLike(email: string): string {
  return email.replace(/.*@/, "*@");
}

/** The end of the operator's gift to an address or to its whole domain, or SQL's null. */
export function giftedUntil(email: string | null): SQL {
  const names = email ? [email, everyAddressLike(email)] : [];
  return sql`(select max(until) from ${premiumGifts}
    where email_hash = any(${sql.param(names.map(digest))}::text[]))`;
}

/** Sets `premiumUntil` to the latest end among the user's subscriptions and gift. */
export async function refreshPremium(
  db: Db,
  user: { id: string; email: string | null },
): Promise<void> {
  const paidUntil = sql`(select max(period_end) from ${subscriptions} where user_id = ${user.id})`;
  await db
    .update(users)
    .set({ premiumUntil: sql`greatest(${paidUntil}, ${giftedUntil(user.email)})` })
    .where(eq(users.id, user.id));
}

/** Replaces any earlier gift, so a past date takes one back. */
export function giftPremium(db: Db, email: string, until: Date): Promise<void> {
  return db.transaction(async (tx) => {
    await tx
      .insert(premiumGifts)
      .values({ emailHash: digest(email), until })
      .onConflictDoUpdate({ target: premiumGifts.emailHash, set: { until } });
    const isNamed =
      email === everyAddressLike(email)
        ? sql`'*@' || split_part(${users.email}, '@', 2) = ${email}`
        : eq(users.email, email);
    const named = await tx.select().from(users).where(isNamed).for("no key update");
    for (const user of named) await refreshPremium(tx, user);
  });
}
