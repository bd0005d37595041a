import { sql, type SQL } from "drizzle-orm";
import { comments } from "../db/tables/reactions";
import { isInAudience } from "./audience";
import { hasBlocked } from "./blocking";
import { canSeeSpot, type ViewerRef } from "./spotSight";

/** True of the rows of `comments`, joined to their `spots`, that the viewer can read. */
export function canSeeComment(viewer: ViewerRef): SQL {
  return sql`(${canSeeSpot(viewer)} and ${isInAudience(comments, viewer)}
    and not ${hasBlocked(viewer, comments.userId)})`;
}
