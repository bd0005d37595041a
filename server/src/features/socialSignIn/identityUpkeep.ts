import { and, eq, isNull, lte } from "drizzle-orm";
import { tokenRevocation } from "openid-client";
import type { Context } from "../../context";
import { identities, signInTickets, signInTrips } from "../../db/tables/identities";
import type { Providers } from "./providers";

export async function deleteAbandonedSignIns({ db, now }: Context): Promise<void> {
  for (const table of [signInTrips, signInTickets])
    await db.delete(table).where(lte(table.expiresAt, now()));
}

/** Apple requires that a deleted account's token is revoked. A failure is tried again next time. */
export async function revokeLeftIdentities(
  { db, log }: Context,
  providers: Providers,
): Promise<void> {
  const isLeft = isNull(identities.userId);
  for (const { provider, subject, refreshToken } of await db
    .select()
    .from(identities)
    .where(isLeft)) {
    try {
      const client = refreshToken && (await providers[provider]?.connect());
      if (client) await tokenRevocation(client, refreshToken, { token_type_hint: "refresh_token" });
      await db
        .delete(identities)
        .where(and(isLeft, eq(identities.provider, provider), eq(identities.subject, subject)));
    } catch (err) {
      log.warn({ err }, "A sign-in token could not be revoked");
    }
  }
}
