import { and, countDistinct, eq, inArray, isNull, or, sql } from "drizzle-orm";
import type { Page, PageQuery } from "@/core/api/paging";
import type { ReviewCase } from "@/core/api/review";
import type { Db } from "../../db/database";
import { foragerColumns, toForager } from "../../db/foragerView";
import { afterTimeCursor, timeKey, toPage } from "../../db/paging";
import { photos } from "../../db/tables/photos";
import { comments } from "../../db/tables/reactions";
import { reports } from "../../db/tables/reports";
import { spots } from "../../db/tables/spots";
import { users } from "../../db/tables/users";
import { visits } from "../../db/tables/visits";
import { isReviewable } from "../../policy/reviewSight";
import { canSeeSpot } from "../../policy/spotSight";
import { listSpots } from "../spots/spotReads";
import { findReporters, reportedId } from "./caseReporters";

const REASONS_SHOWN = 10;

/** True of the rows of `reports`, left-joined to their `spots`. */
const isForAdmins = or(isNull(reports.spotId), isReviewable());

export async function countCases(db: Db): Promise<number> {
  const [{ count }] = await db
    .select({ count: countDistinct(reportedId) })
    .from(reports)
    .leftJoin(spots, eq(spots.id, reports.spotId))
    .where(and(eq(reports.isOpen, true), isForAdmins));
  return count;
}

export async function listCases(
  db: Db,
  adminId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<ReviewCase>> {
  const { id, reason, createdAt, spotId, commentId, visitId, reportedUserId } = reports;
  const cases = db
    .select({
      firstReportId: sql`(array_agg(${id} order by ${createdAt}, ${id}))[1]`.as("first_report_id"),
      reportCount: countDistinct(reports.mailboxHash).as("report_count"),
      reasons: sql<
        string[]
      >`(array_agg(${reason} order by ${createdAt} desc))[:${REASONS_SHOWN}]`.as("reasons"),
    })
    .from(reports)
    .where(eq(reports.isOpen, true))
    .groupBy(spotId, commentId, visitId, reportedUserId)
    .as("cases");

  const rows = await db
    .select({
      id: reportedId,
      firstReport: { id, createdAt, spotId },
      reportCount: cases.reportCount,
      reasons: cases.reasons,
      comment: { text: comments.text, spotId: comments.spotId },
      visit: { state: visits.state, seenOn: visits.seenOn, spotId: visits.spotId },
      photoId: photos.id,
      isSpotInSight: canSeeSpot(adminId).mapWith(Boolean),
      user: { ...foragerColumns, suspendedAt: users.suspendedAt },
    })
    .from(cases)
    .innerJoin(reports, eq(id, cases.firstReportId))
    .leftJoin(comments, eq(comments.id, commentId))
    .leftJoin(visits, eq(visits.id, visitId))
    .leftJoin(photos, eq(photos.visitId, visitId))
    .leftJoin(spots, eq(spots.id, sql`coalesce(${spotId}, ${comments.spotId}, ${visits.spotId})`))
    .leftJoin(
      users,
      eq(
        users.id,
        sql`case when ${spotId} is null
        then coalesce(${comments.userId}, ${visits.userId}, ${reportedUserId}) else ${spots.authorId} end`,
      ),
    )
    .where(and(isForAdmins, afterTimeCursor(cursor, reports, "oldest first")))
    .orderBy(createdAt, id)
    .limit(limit + 1);

  const { items, nextCursor } = toPage(rows, limit, ({ firstReport }) => timeKey(firstReport));
  const where = inArray(
    spots.id,
    items.flatMap(({ firstReport }) => firstReport.spotId ?? []),
  );
  const reportedSpots = await listSpots(db, adminId, { where, limit, sight: isReviewable() });
  const reporters = await findReporters(
    db,
    items.map((reported) => reported.id),
  );
  return {
    nextCursor,
    items: items.map(
      ({ firstReport, comment, visit, photoId, isSpotInSight, user, ...reported }) => ({
        ...reported,
        kind: firstReport.spotId ? "spot" : comment ? "comment" : visit ? "visit" : "user",
        createdAt: firstReport.createdAt.toISOString(),
        reporters: reporters.get(reported.id) ?? [],
        forager: user && toForager(user),
        isSuspended: Boolean(user?.suspendedAt),
        spot: reportedSpots.find((spot) => spot.id === firstReport.spotId) ?? null,
        comment: comment && { text: comment.text, spotId: isSpotInSight ? comment.spotId : null },
        visit: visit && { ...visit, photoId, isSpotInSight },
      }),
    ),
  };
}
