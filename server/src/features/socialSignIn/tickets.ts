import { hash } from "node:crypto";
import { and, eq, gt } from "drizzle-orm";
import { Refusal } from "@/core/api/errors";
import type { Redemption, TicketClaim } from "@/core/api/socialSignIn";
import { t } from "@/core/i18n";
import type { Context } from "../../context";
import { identities, signInTickets } from "../../db/tables/identities";
import { digest } from "../../policy/digest";
import { accountIdFor, createSession } from "../auth/sessions";
import { redeemCode } from "../auth/signInCodes";

export async function redeemTicket(
  context: Context,
  { ticket, verifier, code }: TicketClaim,
): Promise<Redemption> {
  const { db, now } = context;
  const expired = new Refusal("invalid", t("That sign-in has expired. Start it again."));
  const isLiveTicket = and(
    eq(signInTickets.ticketHash, digest(ticket)),
    eq(signInTickets.challenge, hash("sha256", verifier)),
    gt(signInTickets.expiresAt, now()),
  );
  const [found] = await db
    .select({ person: signInTickets, knownUserId: identities.userId })
    .from(signInTickets)
    .leftJoin(
      identities,
      and(
        eq(identities.provider, signInTickets.provider),
        eq(identities.subject, signInTickets.subject),
      ),
    )
    .where(isLiveTicket);
  if (!found) throw expired;

  const { provider, subject, email, isEmailVouchedFor, refreshToken } = found.person;
  let userId = found.knownUserId;
  if (!userId) {
    if (!email)
      throw new Refusal(
        "forbidden",
        t("That account has no verified email address. Sign in by email instead."),
      );
    if (!isEmailVouchedFor) {
      if (!code) return { emailToConfirm: email };
      await redeemCode(context, email, code);
    }
    userId = await accountIdFor(context, email);
  }

  if ((await db.delete(signInTickets).where(isLiveTicket).returning()).length === 0) throw expired;
  await db
    .insert(identities)
    .values({ provider, subject, userId, refreshToken })
    .onConflictDoUpdate({
      target: [identities.provider, identities.subject],
      set: { userId, refreshToken: refreshToken ?? undefined },
    });
  return createSession(context, userId);
}
