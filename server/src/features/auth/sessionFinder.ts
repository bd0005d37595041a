import { eq, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { readMemory } from "../../db/readMemory";
import { sessions } from "../../db/tables/sessions";
import { users, type UserRow } from "../../db/tables/users";

const SESSIONS_REMEMBERED = 10_000;

/** The trigger `user_standing_changed` must name each of these. */
export const STANDING_COLUMNS = {
  id: users.id,
  email: users.email,
  handle: users.handle,
  premiumUntil: users.premiumUntil,
  suspendedAt: users.suspendedAt,
};

type Session = Pick<UserRow, keyof typeof STANDING_COLUMNS> & { lastUsedAt: Date };

const remembered = readMemory<Session | undefined>("sign_in_changed", SESSIONS_REMEMBERED);

export function sessionFinder(
  context: Context,
): (tokenHash: string) => Promise<Session | undefined> {
  const statement = context.db
    .select({ ...STANDING_COLUMNS, lastUsedAt: sessions.lastUsedAt })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder("tokenHash")))
    .prepare("find_session");
  return (tokenHash) =>
    remembered(context, tokenHash, async () => (await statement.execute({ tokenHash }))[0]);
}
