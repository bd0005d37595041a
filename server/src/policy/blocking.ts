import { sql, type AnyColumn, type SQL } from "drizzle-orm";
import { blocks } from "../db/tables/social";
import type { ViewerRef } from "./spotSight";

export function hasBlocked(viewer: ViewerRef, userId: AnyColumn): SQL {
  return sql`exists (select from ${blocks}
    where ${blocks.blockerId} = ${viewer} and ${blocks.blockedId} = ${userId})`;
}
