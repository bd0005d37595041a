import { and, eq, sql, type SQL } from "drizzle-orm";
import type { GroupReport } from "@/core/api/reports";
import type { Db } from "../../db/database";
import { reports } from "../../db/tables/reports";
import { spots } from "../../db/tables/spots";
import { awaitsGroupOwner } from "../../policy/reviewSight";
import { lockOwnGroup } from "../groups/groupLocks";
import { findSpots } from "../spots/spotReads";

const SPOTS_SHOWN = 50;
const REASONS_SHOWN = 10;

function awaitsOwnerOf(groupId: string): SQL | undefined {
  return and(eq(reports.groupId, groupId), awaitsGroupOwner());
}

/** The owner may be the author, so the reasons come with no name, time or order of arrival. */
export async function listGroupReports(
  db: Db,
  ownerId: string,
  groupId: string,
): Promise<GroupReport[]> {
  const reported = await db.transaction(async (tx) => {
    await lockOwnGroup(tx, ownerId, groupId);
    return tx
      .select({
        id: spots.id,
        reasons: sql<string[]>`(array_agg(distinct ${reports.reason}))[:${REASONS_SHOWN}]`,
      })
      .from(spots)
      .innerJoin(reports, awaitsOwnerOf(groupId))
      .groupBy(spots.id)
      .orderBy(spots.createdAt, spots.id)
      .limit(SPOTS_SHOWN);
  });
  const ids = reported.map(({ id }) => id);
  const found = await findSpots(db, ownerId, ids);
  return reported.flatMap(({ id, reasons }) => {
    const spot = found.get(id);
    return spot ? { spot, reasons } : [];
  });
}

/** The reports stay open, or an owner could keep their own spot from ever reaching an admin. */
export function settleGroupReports(
  db: Db,
  ownerId: string,
  { id, spotId }: { id: string; spotId: string },
): Promise<void> {
  return db.transaction(async (tx) => {
    await lockOwnGroup(tx, ownerId, id);
    await tx
      .update(reports)
      .set({ groupId: null })
      .where(and(eq(reports.groupId, id), eq(reports.spotId, spotId)));
  });
}
