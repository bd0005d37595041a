import { randomBytes } from "node:crypto";
import { eq, lte } from "drizzle-orm";
import type { SignedIn } from "@/core/api/auth";
import { DAY_MS, HOUR_MS, shiftedBy } from "@/core/time";
import type { Context } from "../../context";
import { isDiskFull } from "../../db/sqlErrors";
import { sessions } from "../../db/tables/sessions";
import { users } from "../../db/tables/users";
import type { FindViewer } from "../../http/apiRouter";
import { digest } from "../../policy/digest";
import { isPremium } from "../../policy/tiers";
import { getUser, isAdmin } from "../account/accountQueries";
import { giftedUntil } from "../premium/premiumUntil";
import { sessionFinder } from "./sessionFinder";

const IDLE_LIMIT_MS = 90 * DAY_MS;
// Noting every use would turn each read into a write.
const USE_NOTED_EVERY_MS = HOUR_MS;

/** The account of an address that has just been verified, made if there is none. */
export async function accountIdFor({ db, now }: Context, email: string): Promise<string> {
  const [{ id }] = await db
    .insert(users)
    .values({ email, premiumUntil: giftedUntil(email), createdAt: now() })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning({ id: users.id });
  return id;
}

export async function createSession(context: Context, userId: string): Promise<SignedIn> {
  const token = randomBytes(32).toString("base64url");
  const tokenHash = digest(token);
  await context.db.insert(sessions).values({ tokenHash, userId, lastUsedAt: context.now() });
  return { token, user: await getUser(context, { tokenHash }) };
}

export async function deleteSession({ db }: Context, tokenHash: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function deleteIdleSessions({ db, now }: Context): Promise<void> {
  await db.delete(sessions).where(lte(sessions.lastUsedAt, shiftedBy(now(), -IDLE_LIMIT_MS)));
}

export function viewerFinder(context: Context): FindViewer {
  const { db, now, settings } = context;
  const findSession = sessionFinder(context);

  return async (token) => {
    const tokenHash = digest(token);
    const found = await findSession(tokenHash);
    if (!found) return undefined;
    const idleMs = now().getTime() - found.lastUsedAt.getTime();
    if (idleMs >= IDLE_LIMIT_MS) return undefined;
    if (idleMs >= USE_NOTED_EVERY_MS) {
      await db
        .update(sessions)
        .set({ lastUsedAt: now() })
        .where(eq(sessions.tokenHash, tokenHash))
        .catch((error: unknown) => {
          // Reading goes on while the disk is full.
          if (!isDiskFull(error)) throw error;
        });
    }
    return {
      id: found.id,
      hasHandle: found.handle !== null,
      isAdmin: isAdmin(found, settings),
      isSuspended: found.suspendedAt !== null,
      isPremium: isPremium(context, found),
      tokenHash,
    };
  };
}
