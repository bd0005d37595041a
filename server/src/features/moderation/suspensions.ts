import { and, desc, eq, isNotNull } from "drizzle-orm";
import { notFound, Refusal } from "@/core/api/errors";
import type { Page, PageQuery } from "@/core/api/paging";
import type { Suspension } from "@/core/api/review";
import { t } from "@/core/i18n";
import type { Context } from "../../context";
import { foragerColumns, toForager } from "../../db/foragerView";
import { afterTimeCursor, timeKey, toPage } from "../../db/paging";
import { collections } from "../../db/tables/collections";
import { routes } from "../../db/tables/routes";
import { users } from "../../db/tables/users";
import { visits } from "../../db/tables/visits";
import { isAdmin } from "../account/accountQueries";
import { withdrawCorrectionsOf } from "../corrections/correctionWrites";
import { makeRoutesPrivate } from "../groups/groupMembers";
import { withdrawVisits } from "../visits/visitWrites";
import { undoReportsOf } from "./hiding";
import { mailboxHashOf, updateReporter } from "./reporters";

export async function listSuspensions(
  { db }: Context,
  { cursor, limit }: PageQuery,
): Promise<Page<Suspension>> {
  const isAfterCursor = afterTimeCursor(cursor, { createdAt: users.suspendedAt, id: users.id });
  const rows = await db
    .select({ ...foragerColumns, suspendedAt: users.suspendedAt })
    .from(users)
    .where(and(isNotNull(users.suspendedAt), isAfterCursor))
    .orderBy(desc(users.suspendedAt), desc(users.id))
    .limit(limit + 1);
  const suspensions = rows.flatMap((user) =>
    user.suspendedAt
      ? { forager: toForager(user), suspendedAt: user.suspendedAt.toISOString() }
      : [],
  );
  return toPage(suspensions, limit, ({ forager, suspendedAt }) =>
    timeKey({ createdAt: suspendedAt, id: forager.id }),
  );
}

export async function setSuspension(
  { db, now, settings }: Context,
  userId: string,
  isSuspended: boolean,
): Promise<void> {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  if (!user?.handle) throw notFound("forager");
  if (isSuspended && isAdmin(user, settings)) {
    throw new Refusal("forbidden", t("An admin can't be suspended."));
  }
  const suspendedAt = isSuspended ? (user.suspendedAt ?? now()) : null;
  await db.transaction(async (tx) => {
    await tx.update(users).set({ suspendedAt }).where(eq(users.id, userId));
    if (!isSuspended) return updateReporter(tx, mailboxHashOf(user), { isTrusted: true });
    await undoReportsOf(tx, mailboxHashOf(user), now());
    await withdrawVisits(tx, eq(visits.userId, userId));
    await withdrawCorrectionsOf(tx, userId);
    // An admin has no other way to take down what these are called.
    await makeRoutesPrivate(tx, eq(routes.userId, userId));
    await tx.update(collections).set({ isPublic: false }).where(eq(collections.ownerId, userId));
  });
}
