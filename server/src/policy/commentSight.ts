import { sql, type SQL } from "drizzle-orm";
import { comments } from "../db/tables/reactions";
import { blocks } from "../db/tables/social";
import { spots } from "../db/tables/spots";
import { canSeeSpot, groupIdsOf, type ViewerRef } from "./spotSight";

/** True of the rows of `comments`, joined to their `spots`, that the viewer can read. */
export function canSeeComment(viewer: ViewerRef): SQL {
  const writtenInPublic = sql`${comments.audience} = 'public'`;
  if (viewer === null) return sql`(${canSeeSpot(null)} and ${writtenInPublic})`;
  const isInAudience = sql`(${writtenInPublic} or ${spots.authorId} = ${viewer}
    or ${comments.audienceGroupId} = any(${groupIdsOf(viewer)}))`;
  const isBlocked = sql`exists (select from ${blocks}
    where ${blocks.blockerId} = ${viewer} and ${blocks.blockedId} = ${comments.userId})`;
  return sql`(${canSeeSpot(viewer)} and ${isInAudience} and not ${isBlocked})`;
}
