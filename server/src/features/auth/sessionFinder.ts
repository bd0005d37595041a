import { eq, sql } from "drizzle-orm";
import { LRUCache } from "lru-cache";
import type { Context } from "../../context";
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

/** Always gives what the database holds now. Where that reports changes, it is asked only after one. */
export function sessionFinder({
  db,
  signInChanges,
}: Context): (tokenHash: string) => Promise<Session | undefined> {
  const statement = db
    .select({ ...STANDING_COLUMNS, lastUsedAt: sessions.lastUsedAt })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder("tokenHash")))
    .prepare("find_session");
  const read = async (tokenHash: string): Promise<Session | undefined> =>
    (await statement.execute({ tokenHash }))[0];
  if (!signInChanges) return read;

  const remembered = new LRUCache<string, { session: Session; changes: number }>({
    max: SESSIONS_REMEMBERED,
  });
  return async (tokenHash) => {
    // Counted before reading, so that a change during the read outdates it.
    const changes = signInChanges();
    const known = remembered.get(tokenHash);
    if (known?.changes === changes) return known.session;
    const session = await read(tokenHash);
    if (session) remembered.set(tokenHash, { session, changes });
    return session;
  };
}
