import { boolean, index, pgEnum, pgTable, primaryKey, text } from "drizzle-orm/pg-core";
import { PROVIDERS } from "@/core/api/socialSignIn";
import { instant } from "../columns";
import { creditedUser } from "../userColumns";

export const signInProvider = pgEnum("sign_in_provider", PROVIDERS);

/** A person as Google or Apple knows them. Their email address is no part of that. */
export const identities = pgTable(
  "identities",
  {
    provider: signInProvider().notNull(),
    subject: text().notNull(),
    /** Null from an account's deletion until `refreshToken` has been revoked. */
    userId: creditedUser(),
    refreshToken: text(),
  },
  (identity) => [
    primaryKey({ columns: [identity.provider, identity.subject] }),
    index("identities_by_user").on(identity.userId),
  ],
);

/** A browser on its way to a provider. Apple posts back across sites, which no cookie survives. */
export const signInTrips = pgTable("sign_in_trips", {
  stateHash: text().primaryKey(),
  provider: signInProvider().notNull(),
  nonce: text().notNull(),
  pkceVerifier: text().notNull(),
  challenge: text().notNull(),
  returnUrl: text().notNull(),
  expiresAt: instant().notNull(),
});

/** What a provider said of a person, until the app that began the sign-in collects it. */
export const signInTickets = pgTable("sign_in_tickets", {
  ticketHash: text().primaryKey(),
  challenge: text().notNull(),
  provider: signInProvider().notNull(),
  subject: text().notNull(),
  /** Only if the provider has verified it. */
  email: text(),
  isEmailVouchedFor: boolean().notNull(),
  refreshToken: text(),
  expiresAt: instant().notNull(),
});
