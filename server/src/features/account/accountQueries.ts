import { eq } from "drizzle-orm";
import type { User, UserChanges } from "@/core/api/account";
import { fieldRefusal, Refusal } from "@/core/api/errors";
import { t } from "@/core/i18n";
import type { Context } from "../../context";
import { toForager } from "../../db/foragerView";
import { isUniqueViolation } from "../../db/sqlErrors";
import { sessions } from "../../db/tables/sessions";
import { users } from "../../db/tables/users";
import { admit } from "../../http/access";
import type { Viewer } from "../../http/route";
import { isPremium } from "../../policy/tiers";
import { withUserLock } from "../../policy/userLock";
import type { Settings } from "../../settings";
import { discardHeldAlertsOfUser } from "../zones/zoneAlerts";

const RESERVED_HANDLES = ["admin", "plumward", "former_forager"];

export function isAdmin({ email }: { email: string | null }, settings: Settings): boolean {
  return email !== null && settings.ADMIN_EMAILS.includes(email);
}

/** The user of one signed-in device. */
export async function getUser(
  context: Context,
  { tokenHash }: Pick<Viewer, "tokenHash">,
): Promise<User> {
  const { db, settings, mailer } = context;
  const [row] = await db
    .select({ user: users, pushId: sessions.pushId })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, tokenHash));
  if (!row) throw new Refusal("not_signed_in", t("This device has been signed out."));
  const { user, pushId } = row;
  return {
    ...toForager(user),
    handle: user.handle,
    email: user.email,
    balance: user.balance,
    earnedTotal: user.earnedTotal,
    isPremium: isPremium(context, user),
    isEveryonePremium: settings.EVERYONE_PREMIUM,
    premiumUntil: user.premiumUntil?.toISOString() ?? null,
    isAdmin: isAdmin(user, settings),
    canGetMail: mailer !== null && user.email !== null,
    isSuspended: user.suspendedAt !== null,
    pushId,
    language: user.language,
    wantsZoneAlerts: user.wantsZoneAlerts,
    wantsSeasonReminders: user.wantsSeasonReminders,
    wantsAlertMail: user.wantsAlertMail,
    wantsReminderMail: user.wantsReminderMail,
    wantsReviewMail: user.wantsReviewMail,
    timeZone: user.timeZone,
    createdAt: user.createdAt.toISOString(),
  };
}

export async function updateUser(
  context: Context,
  viewer: Viewer,
  { pushId, ...changes }: UserChanges,
): Promise<User> {
  admit({ ...viewer, hasHandle: viewer.hasHandle || changes.handle !== undefined }, "forager");
  const handleTaken = (): Refusal => fieldRefusal("handle", t("That handle is taken."), "conflict");
  if (RESERVED_HANDLES.includes(changes.handle?.toLowerCase() ?? "")) throw handleTaken();

  await withUserLock(context, viewer.id, async ({ tx, user, now }) => {
    // Choosing the first handle is how the terms are accepted.
    const termsAcceptedAt = user.termsAcceptedAt ?? now;
    await tx
      .update(users)
      .set({ ...changes, termsAcceptedAt })
      .where(eq(users.id, user.id));
    if (changes.wantsZoneAlerts === false) await discardHeldAlertsOfUser(tx, user.id);
    if (pushId !== undefined) {
      await tx.update(sessions).set({ pushId }).where(eq(sessions.tokenHash, viewer.tokenHash));
    }
  }).catch((error: unknown) => {
    throw isUniqueViolation(error) ? handleTaken() : error;
  });
  return getUser(context, viewer);
}
