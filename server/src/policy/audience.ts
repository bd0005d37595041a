import { sql, type AnyColumn, type SQL } from "drizzle-orm";
import { spots, type SpotRow } from "../db/tables/spots";
import { groupIdsOf, type ViewerRef } from "./spotSight";

type Audience = { audience: SpotRow["visibility"]; audienceGroupId: string | null };

/** For what is written on the spot now. */
export function audienceOf(spot: SpotRow): Audience {
  return { audience: spot.visibility, audienceGroupId: spot.groupId };
}

/** True of a table's rows, joined to their `spots`, that were written for this viewer too. */
export function isInAudience(table: Record<keyof Audience, AnyColumn>, viewer: ViewerRef): SQL {
  const wasPublic = sql`${table.audience} = 'public'`;
  if (viewer === null) return wasPublic;
  return sql`(${wasPublic} or ${spots.authorId} = ${viewer}
    or ${table.audienceGroupId} = any(${groupIdsOf(viewer)}))`;
}
