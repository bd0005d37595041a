import { and, eq, exists, or, type SQL } from "drizzle-orm";
import { notFound } from "@/core/api/errors";
import type { ReportTarget } from "@/core/api/reports";
import type { Context } from "../../context";
import type { Db } from "../../db/database";
import { comments } from "../../db/tables/reactions";
import { reports } from "../../db/tables/reports";
import { spots } from "../../db/tables/spots";
import { users } from "../../db/tables/users";
import { visits } from "../../db/tables/visits";
import { isReviewable } from "../../policy/reviewSight";
import { userLockOf } from "../../policy/userLock";
import { eraseSpots, reverseRecentPin } from "../spots/spotDeletion";
import { withdrawVisits } from "../visits/visitWrites";
import { undoReportsOf } from "./hiding";
import { isOpenReportOf } from "./reportWrites";

/** Closed reports stay, so that those who made them cannot hide the spot a second time. */
export function dismissCase({ db }: Context, target: ReportTarget): Promise<void> {
  return db.transaction(async (tx) => {
    if (target.kind === "spot") {
      const restored = await tx
        .update(spots)
        .set({ status: "active" })
        .where(and(eq(spots.id, target.id), isReviewable()))
        .returning({ id: spots.id });
      if (restored.length === 0) throw notFound("spot");
    }
    await tx.update(reports).set({ isOpen: false }).where(isOpenReportOf(target));
  });
}

export function undoReporter({ db, now }: Context, reportId: string): Promise<void> {
  return db.transaction(async (tx) => {
    const [report] = await tx.select().from(reports).where(eq(reports.id, reportId));
    if (!report) throw notFound("item");
    await undoReportsOf(tx, report.mailboxHash, now());
  });
}

export function removeSpot(context: Context, id: string): Promise<void> {
  const { db, now } = context;
  return db.transaction(async (tx) => {
    // The author is locked before the spot, as in their own writes. An imported spot has none.
    const authorId = tx.select({ id: spots.authorId }).from(spots).where(eq(spots.id, id));
    const [user] = await tx.select().from(users).where(eq(users.id, authorId)).for("no key update");
    const [spot] = await tx
      .select()
      .from(spots)
      .where(and(eq(spots.id, id), isReviewable()))
      .for("no key update");
    if (!spot) throw notFound("spot");
    await eraseSpots(tx, [id], now());
    if (user) await reverseRecentPin(userLockOf(context, tx, user), spot);
  });
}

/** True of a comment or visit that has been reported, or whose spot an admin may review. */
function isRemovable(
  db: Db,
  table: typeof comments | typeof visits,
  target: ReportTarget,
): SQL | undefined {
  const itsSpot = db
    .select()
    .from(spots)
    .where(and(eq(spots.id, table.spotId), isReviewable()));
  const itsReports = db.select().from(reports).where(isOpenReportOf(target));
  return and(eq(table.id, target.id), or(exists(itsSpot), exists(itsReports)));
}

export async function removeComment({ db }: Context, id: string): Promise<void> {
  const removed = await db
    .delete(comments)
    .where(isRemovable(db, comments, { kind: "comment", id }))
    .returning({ id: comments.id });
  if (removed.length === 0) throw notFound("comment");
}

export async function removeVisit({ db }: Context, id: string): Promise<void> {
  if (!(await db.$count(visits, isRemovable(db, visits, { kind: "visit", id }))))
    throw notFound("visit");
  await db.transaction((tx) => withdrawVisits(tx, eq(visits.id, id)));
}
