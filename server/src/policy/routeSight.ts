import { sql, type SQL } from "drizzle-orm";
import { routes } from "../db/tables/routes";
import { groupIdsOf } from "./spotSight";

/** True of the rows of `routes` that are shared with one of the viewer's groups. */
export function isOutingOf(viewerId: string): SQL {
  return sql`${routes.groupId} = any(${groupIdsOf(viewerId)})`;
}

/** True of the rows of `routes` that the viewer can read. It gives no sight of their spots. */
export function canSeeRoute(viewerId: string | null): SQL {
  const hasLink = sql`${routes.visibility} = 'link'`;
  if (viewerId === null) return hasLink;
  return sql`(${hasLink} or ${routes.userId} = ${viewerId} or ${isOutingOf(viewerId)})`;
}
