import { sql, type SQL } from "drizzle-orm";
import { photos } from "../db/tables/photos";
import { reports } from "../db/tables/reports";
import { visits } from "../db/tables/visits";
import { isInAudience } from "./audience";
import { isReviewable } from "./reviewSight";
import { canSeeSpot } from "./spotSight";

/** True of the rows of `visits`, joined to their `spots`, whose photo the viewer can see. */
export function canSeeVisitPhoto(viewerId: string | null): SQL {
  return sql`(${canSeeSpot(viewerId)} and ${isInAudience(visits, viewerId)})`;
}

/** True of the rows of `photos`, joined to their `spots`, that the viewer can see or has to review. */
export function canSeePhoto(viewer: { id: string; isAdmin: boolean } | null): SQL {
  const viewerId = viewer?.id ?? null;
  const forAdmins = (condition: SQL): SQL => (viewer?.isAdmin ? condition : sql`false`);
  const isReported = sql`exists (select from ${reports}
    where ${reports.visitId} = ${visits.id} and ${reports.isOpen})`;
  return sql`case when ${photos.visitId} is null then ${canSeeSpot(viewerId)} or ${forAdmins(isReviewable())}
    else exists (select from ${visits} where ${visits.id} = ${photos.visitId}
      and (${canSeeVisitPhoto(viewerId)} or ${forAdmins(isReported)})) end`;
}
