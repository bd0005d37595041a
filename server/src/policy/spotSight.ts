import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { memberships } from "../db/tables/groups";
import { spots } from "../db/tables/spots";

/** A user's id, a column or placeholder that holds one, or null for a guest. */
export type ViewerRef = string | SQLWrapper | null;

export function groupIdsOf(viewer: NonNullable<ViewerRef>): SQL {
  return sql`array(select ${memberships.groupId} from ${memberships} where ${memberships.userId} = ${viewer})`;
}

/**
 * The one rule for who sees a spot, as conditions on `spots` that never overlap. Each has an
 * index of its own, so a large read can run them apart and add up the answers.
 */
export function sightGrounds(viewer: ViewerRef): { listed: SQL; personal: SQL[] } {
  const listed = sql`${spots.isListed}`;
  if (viewer === null) return { listed, personal: [] };
  const own = sql`(not ${spots.isListed} and ${spots.status} <> 'deleted' and ${spots.authorId} = ${viewer})`;
  const sharedWithViewer = sql`(${spots.groupId} = any(${groupIdsOf(viewer)})
    and ${spots.status} = 'active' and ${spots.authorId} <> ${viewer})`;
  return { listed, personal: [own, sharedWithViewer] };
}

/** True of the rows of `spots` that the viewer can see. */
export function canSeeSpot(viewer: ViewerRef): SQL {
  const { listed, personal } = sightGrounds(viewer);
  return sql`(${sql.join([listed, ...personal], sql` or `)})`;
}
