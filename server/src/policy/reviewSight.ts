import { sql, type SQL } from "drizzle-orm";
import { spots } from "../db/tables/spots";

/** True of the rows of `spots` that an admin may review, whoever else can see them. */
export function isReviewable(): SQL {
  return sql`(${spots.isListed} or ${spots.status} = 'hidden')`;
}
