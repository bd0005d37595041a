import { and, eq, isNotNull, type SQL } from "drizzle-orm";
import { notFound, Refusal } from "@/core/api/errors";
import type { ReportTarget } from "@/core/api/reports";
import { t } from "@/core/i18n";
import type { Context } from "../../context";
import { comments } from "../../db/tables/reactions";
import { reports } from "../../db/tables/reports";
import { spots } from "../../db/tables/spots";
import { users } from "../../db/tables/users";
import { visits } from "../../db/tables/visits";
import { drawOnQuota } from "../../policy/quotas";
import { canSeeSpot } from "../../policy/spotSight";
import { withUserLock, type UserLock } from "../../policy/userLock";
import { getComment } from "../comments/commentReads";
import { lockSpot } from "../spots/spotReads";
import { hideIfReportedEnough } from "./hiding";
import { countReportedSpot, lockReporter, mailboxHashOf } from "./reporters";

const TARGET_COLUMNS = {
  spot: "spotId",
  comment: "commentId",
  visit: "visitId",
  user: "reportedUserId",
} as const;

export function isOpenReportOf({ kind, id }: ReportTarget): SQL | undefined {
  return and(eq(reports[TARGET_COLUMNS[kind]], id), eq(reports.isOpen, true));
}

/** Holds a target that the reporter can see, and says whose it is and, of a spot, which group's. */
async function lockTarget(
  { tx, user }: UserLock,
  { kind, id }: ReportTarget,
): Promise<{ authorId: string | null; groupId?: string | null }> {
  if (kind === "spot") return lockSpot(tx, user.id, id);
  if (kind === "comment") {
    await tx.select({ id: comments.id }).from(comments).where(eq(comments.id, id)).for("key share");
    return { authorId: (await getComment(tx, user.id, id)).userId };
  }
  if (kind === "visit") {
    const [visit] = await tx
      .select({ authorId: visits.userId })
      .from(visits)
      .innerJoin(spots, eq(spots.id, visits.spotId))
      .where(and(eq(visits.id, id), canSeeSpot(user.id)))
      .for("key share", { of: visits });
    if (!visit) throw notFound("visit");
    return visit;
  }
  const [forager] = await tx
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, id), isNotNull(users.handle)))
    .for("key share");
  if (!forager) throw notFound("forager");
  return { authorId: forager.id };
}

export function createReport(
  context: Context,
  userId: string,
  target: ReportTarget,
  reason: string,
): Promise<void> {
  return withUserLock(context, userId, async (lock) => {
    const { tx, user, now } = lock;
    const mailboxHash = mailboxHashOf(user);
    const reporter = await lockReporter(tx, mailboxHash, now);
    const { authorId, groupId = null } = await lockTarget(lock, target);
    if (authorId === userId) {
      throw new Refusal(
        "forbidden",
        t(
          "You can't report {kind, select, user {yourself} spot {your own spot} comment {your own comment} other {what you added yourself}}.",
          { kind: target.kind },
        ),
      );
    }

    const waiting = await tx
      .select()
      .from(reports)
      .where(and(isOpenReportOf(target), eq(reports.mailboxHash, mailboxHash)));
    const isRepeat = waiting.some(
      (sent) => sent.userId === userId && sent.reason === reason && sent.groupId === groupId,
    );
    if (isRepeat) return;
    await drawOnQuota(lock, "reports", context.settings);
    await tx.insert(reports).values({
      [TARGET_COLUMNS[target.kind]]: target.id,
      userId,
      mailboxHash,
      groupId,
      reason,
      createdAt: now,
    });
    if (target.kind !== "spot") return;
    if (waiting.length === 0) await countReportedSpot(tx, reporter);
    await hideIfReportedEnough(tx, target.id);
  });
}
