import { sql, type SQL } from "drizzle-orm";
import { INBOX_KINDS, type InboxKind } from "@/core/api/inbox";
import { inboxItems as items } from "../../db/tables/inbox";
import { comments, likes } from "../../db/tables/reactions";
import { routes } from "../../db/tables/routes";
import { follows } from "../../db/tables/social";
import { spots } from "../../db/tables/spots";
import { pushes } from "../../db/tables/zones";
import { hasBlocked } from "../../policy/blocking";
import { canSeeComment } from "../../policy/commentSight";
import { isOutingOf } from "../../policy/routeSight";
import { canSeeSpot } from "../../policy/spotSight";

type Sight = (readerId: string) => SQL;

/** The `offset 0` keeps PostgreSQL from hashing all that a reader can see, to look up a few items. */
const thereIs = (rows: SQL): SQL => sql`exists (select from ${rows} offset 0)`;

const seesSpot: Sight = (readerId) =>
  thereIs(sql`${spots} where ${spots.id} = ${items.spotId} and ${canSeeSpot(readerId)}`);

const seesComment: Sight = (readerId) =>
  thereIs(sql`${comments} join ${spots} on ${spots.id} = ${comments.spotId}
    where ${comments.id} = ${items.commentId} and ${canSeeComment(readerId)}`);

/** What must hold, at the time of reading, for an item of each kind to show. */
const SIGHT: Record<InboxKind, Sight> = {
  comment: seesComment,
  reply: seesComment,
  like: (readerId) =>
    sql`${seesSpot(readerId)} and ${thereIs(
      sql`${likes} where ${likes.spotId} = ${items.spotId} and ${likes.userId} = ${items.foragerId}`,
    )}`,
  rating: seesSpot,
  visit: seesSpot,
  correction: seesSpot,
  correction_accepted: seesSpot,
  correction_declined: seesSpot,
  corrected_by_admin: seesSpot,
  follow: (readerId) =>
    thereIs(sql`${follows}
      where ${follows.followeeId} = ${readerId} and ${follows.followerId} = ${items.foragerId}`),
  zone_alert: (readerId) =>
    thereIs(sql`${pushes} join ${spots} on ${spots.id} = any(${pushes.spotIds})
      where ${pushes.id} = ${items.pushId} and ${canSeeSpot(readerId)}`),
  outing: (readerId) =>
    thereIs(sql`${routes} where ${routes.id} = ${items.routeId} and ${isOutingOf(readerId)}`),
};

/** True of the rows of `inboxItems` that are in the reader's inbox now. */
export function canSeeItem(readerId: string): SQL {
  const cases = INBOX_KINDS.map((kind) => sql`when ${kind} then ${SIGHT[kind](readerId)}`);
  return sql`(${items.userId} = ${readerId} and not ${hasBlocked(readerId, items.foragerId)}
    and case ${items.kind} ${sql.join(cases, sql` `)} end)`;
}
