import { index, integer, pgTable, text } from "drizzle-orm/pg-core";
import { instant } from "../columns";
import { owningUser } from "../userColumns";

/** One signed-in device. */
export const sessions = pgTable(
  "sessions",
  {
    tokenHash: text().primaryKey(),
    userId: owningUser(),
    pushId: text(),
    lastUsedAt: instant().notNull(),
  },
  (session) => [index("sessions_by_user").on(session.userId)],
);

/** The newest mailed code of each address. The address itself is stored only once verified. */
export const signInCodes = pgTable("sign_in_codes", {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  wrongTries: integer().notNull().default(0),
  expiresAt: instant().notNull(),
});

/** The link in each mail of the past hour. Unlike a code, no later request or guess ends it. */
export const signInLinks = pgTable(
  "sign_in_links",
  {
    linkHash: text().primaryKey(),
    /** Of the code in the same mail. Using either ends both. */
    codeHash: text().notNull(),
    expiresAt: instant().notNull(),
  },
  (link) => [index("sign_in_links_by_code").on(link.codeHash)],
);
