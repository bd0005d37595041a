import { and, eq, not, sql, type SQL } from "drizzle-orm";
import { REPORTS_THAT_HIDE } from "@/core/api/reports";
import type { Tx } from "../../db/database";
import { isAmong } from "../../db/statementValues";
import { reporters, reports } from "../../db/tables/reports";
import { spots } from "../../db/tables/spots";
import { lockReporter, updateReporter } from "./reporters";

/**
 * True of the rows of `spots` that enough mailboxes have reported. A mailbox does not count if an
 * admin distrusts it or has closed its earlier report of the spot, or if its account is deleted.
 */
function isReportedEnough(): SQL {
  return sql`(select count(*) from (
    select from ${reports} report left join ${reporters} using (mailbox_hash)
    where report.spot_id = ${spots}.id and is_trusted is not false
    group by mailbox_hash having bool_and(is_open) and count(report.user_id) > 0
  ) counted) >= ${REPORTS_THAT_HIDE}`;
}

export async function hideIfReportedEnough(tx: Tx, spotId: string): Promise<void> {
  await tx
    .update(spots)
    .set({ status: "hidden" })
    .where(and(eq(spots.id, spotId), isReportedEnough()));
}

/** Closes a mailbox's reports, restores what would not be hidden without them, and distrusts it. */
export async function undoReportsOf(tx: Tx, mailboxHash: string, now: Date): Promise<void> {
  await lockReporter(tx, mailboxHash, now);
  await updateReporter(tx, mailboxHash, { isTrusted: false });
  const isOwnOpenReport = and(eq(reports.mailboxHash, mailboxHash), eq(reports.isOpen, true));
  // Holding the spots keeps a report that arrives meanwhile from counting these.
  const reported = await tx
    .select({ id: spots.id })
    .from(spots)
    .innerJoin(reports, and(eq(reports.spotId, spots.id), isOwnOpenReport))
    .orderBy(spots.id)
    .for("no key update", { of: spots });
  await tx.update(reports).set({ isOpen: false }).where(isOwnOpenReport);
  const reportedIds = reported.map(({ id }) => id);
  await tx
    .update(spots)
    .set({ status: "active" })
    .where(
      and(isAmong(spots.id, reportedIds), eq(spots.status, "hidden"), not(isReportedEnough())),
    );
}
