import { and, eq, isNotNull, type SQL } from "drizzle-orm";
import { notFound, Refusal } from "@/core/api/errors";
import { REPORTS_THAT_HIDE, type ReportTarget } from "@/core/api/reports";
import { t } from "@/core/i18n";
import type { Context } from "../../context";
import type { Tx } from "../../db/database";
import { comments } from "../../db/tables/reactions";
import { reports } from "../../db/tables/reports";
import { spots } from "../../db/tables/spots";
import { users } from "../../db/tables/users";
import { drawOnQuota } from "../../policy/quotas";
import { withUserLock, type UserLock } from "../../policy/userLock";
import { getComment } from "../comments/commentReads";
import { lockSpot } from "../spots/spotReads";

const TARGET_COLUMNS = { spot: "spotId", comment: "commentId", user: "reportedUserId" } as const;

export function isOpenReportOf({ kind, id }: ReportTarget): SQL | undefined {
  return and(eq(reports[TARGET_COLUMNS[kind]], id), eq(reports.isOpen, true));
}

/** Holds a target that the reporter can see, and returns whose it is. */
async function lockTarget(
  { tx, user }: UserLock,
  { kind, id }: ReportTarget,
): Promise<string | null> {
  if (kind === "spot") return (await lockSpot(tx, user.id, id)).authorId;
  if (kind === "comment") {
    await tx.select({ id: comments.id }).from(comments).where(eq(comments.id, id)).for("key share");
    return (await getComment(tx, user.id, id)).userId;
  }
  const [forager] = await tx
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, id), isNotNull(users.handle)))
    .for("key share");
  if (!forager) throw notFound("forager");
  return forager.id;
}

async function hideIfReportedEnough(tx: Tx, spot: ReportTarget): Promise<void> {
  // A deleted account's reports stay for an admin to read, but hide nothing.
  const counted = await tx.$count(reports, and(isOpenReportOf(spot), isNotNull(reports.userId)));
  if (counted < REPORTS_THAT_HIDE) return;
  await tx.update(spots).set({ status: "hidden" }).where(eq(spots.id, spot.id));
}

export function createReport(
  context: Context,
  userId: string,
  target: ReportTarget,
  reason: string,
): Promise<void> {
  return withUserLock(context, userId, async (lock) => {
    if ((await lockTarget(lock, target)) === userId) {
      throw new Refusal(
        "forbidden",
        t(
          "You can't report {kind, select, user {yourself} spot {your own spot} comment {your own comment} other {what you added yourself}}.",
          { kind: target.kind },
        ),
      );
    }
    await drawOnQuota(lock, "reports", context.settings);
    await lock.tx
      .insert(reports)
      .values({ [TARGET_COLUMNS[target.kind]]: target.id, userId, reason, createdAt: lock.now })
      .onConflictDoNothing();
    if (target.kind === "spot") await hideIfReportedEnough(lock.tx, target);
  });
}
