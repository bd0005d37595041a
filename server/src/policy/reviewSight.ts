import { sql, type SQL } from "drizzle-orm";
import { reports } from "../db/tables/reports";
import { spots } from "../db/tables/spots";

/** True of the rows of `spots` that an admin may review, whoever else can see them. */
export function isReviewable(): SQL {
  return sql`(${spots.isListed} or ${spots.status} = 'hidden')`;
}

/** Joins `spots` to the `reports` that wait for the owner of their group. */
export function awaitsGroupOwner(): SQL {
  return sql`(${reports.spotId} = ${spots.id} and ${reports.groupId} = ${spots.groupId}
    and ${reports.isOpen} and ${spots.status} = 'active')`;
}
