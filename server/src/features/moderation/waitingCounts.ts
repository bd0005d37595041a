import { eq } from "drizzle-orm";
import type { Context } from "../../context";
import { reports } from "../../db/tables/reports";
import { countCorrectionCases } from "../corrections/correctionReads";
import { countGoneCases } from "../visits/goneSpots";

export async function countWaiting({
  db,
  now,
}: Context): Promise<Record<"reports" | "corrections" | "gone" | "total", number>> {
  const { spotId, commentId, reportedUserId, isOpen } = reports;
  const counts = {
    reports: await db.$count(
      db
        .selectDistinct({ spotId, commentId, reportedUserId })
        .from(reports)
        .where(eq(isOpen, true))
        .as("cases"),
    ),
    corrections: await countCorrectionCases(db, now()),
    gone: await countGoneCases(db),
  };
  return { ...counts, total: counts.reports + counts.corrections + counts.gone };
}
