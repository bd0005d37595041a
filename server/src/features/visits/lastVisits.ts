import { desc, sql, type SQL } from "drizzle-orm";
import { commaList, type Tx } from "../../db/database";
import { isAmong } from "../../db/statementValues";
import { spots } from "../../db/tables/spots";
import { visits } from "../../db/tables/visits";

/** Of two visits that give the same time, the one that arrived later is the later. */
export const VISIT_ORDER = [visits.seenAt, visits.createdAt, visits.id];

/** Some columns of the visit that counts for a row of `spots`. */
export function ofLastVisit(columns: SQL): SQL {
  return sql`(select ${columns} from ${visits}
    where ${visits.spotId} = ${spots.id} and not ${visits.isDenied}
    order by ${commaList(VISIT_ORDER.map(desc))} limit 1)`;
}

/** Copies onto each spot the visit that now counts. The caller holds the spots. */
export async function refreshLastVisits(tx: Tx, spotIds: string[]): Promise<void> {
  await tx.execute(sql`update ${spots}
    set (last_state, last_seen_on) = ${ofLastVisit(sql`${visits.state}, ${visits.seenOn}`)}
    where ${isAmong(spots.id, spotIds)}`);
}
