import { and, eq, isNull, sql, type SQL } from "drizzle-orm";
import type { FeedItem } from "@/core/api/feed";
import type { Page, PageQuery } from "@/core/api/paging";
import type { Db } from "../../db/database";
import { foragerColumns, toForager } from "../../db/foragerView";
import { afterTimeCursor, timeKey, toPage } from "../../db/paging";
import { comments } from "../../db/tables/reactions";
import { spots } from "../../db/tables/spots";
import { users } from "../../db/tables/users";
import { canSeeComment } from "../../policy/commentSight";
import { canSeeSpot } from "../../policy/spotSight";
import { followeeIdsOf } from "../follows/followReads";
import { findSpots } from "../spots/spotReads";

/** The followed forager whose entries are being read. */
const AUTHOR_ID = sql`author.id`;
const NEWEST_FIRST = sql`order by created_at desc, id desc`;

function spotEntries(viewerId: string, cursor: string | undefined): SQL {
  return sql`select 'spot' as kind, ${spots.id}, ${spots.createdAt}, ${spots.id} as spot_id, null as text
    from ${spots}
    where ${and(eq(spots.authorId, AUTHOR_ID), isNull(spots.importId), afterTimeCursor(cursor, spots), canSeeSpot(viewerId))}`;
}

function commentEntries(viewerId: string, cursor: string | undefined): SQL {
  // As a join, this would be checked for all of an author's comments before they are sorted.
  const isSeen = sql`(select ${canSeeComment(viewerId)} from ${spots} where ${spots.id} = ${comments.spotId})`;
  return sql`select 'comment' as kind, ${comments.id}, ${comments.createdAt}, ${comments.spotId}, ${comments.text}
    from ${comments}
    where ${and(eq(comments.userId, AUTHOR_ID), afterTimeCursor(cursor, comments), isSeen)}`;
}

/**
 * The newest `count` entries can come only from the `count` authors who wrote last, and none is
 * older than the last of those authors' latest. So a followed forager costs about one index probe,
 * however much they have written.
 */
function ofLatestAuthors(viewerId: string, entries: SQL, count: number): SQL {
  const latestAuthors = sql`select author.id, latest.created_at
    from unnest(${followeeIdsOf(viewerId)}) author(id), lateral (${entries} ${NEWEST_FIRST} limit 1) latest
    order by latest.created_at desc, latest.id desc limit ${count}`;
  const since = sql`case when count(*) over () = ${count} then min(created_at) over () else '-infinity' end`;
  // Given a plain number as this limit, the planner expects an average author and sorts all of
  // their entries. Given a subquery, it reads the index in order.
  return sql`select author.id as author_id, entry.*
    from (select id, ${since} as since from (${latestAuthors}) latest) author,
    lateral (${entries} and created_at >= author.since ${NEWEST_FIRST} limit (select ${count}::int)) entry`;
}

export async function listFeed(
  db: Db,
  viewerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<FeedItem>> {
  const candidates = [spotEntries, commentEntries].map((entries) =>
    ofLatestAuthors(viewerId, entries(viewerId, cursor), limit + 1),
  );
  const rows = await db
    .select({
      kind: sql<FeedItem["kind"]>`entry.kind`,
      id: sql<string>`entry.id`,
      createdAt: sql`entry.created_at`.mapWith(spots.createdAt),
      spotId: sql<string>`entry.spot_id`,
      text: sql<string | null>`entry.text`,
      author: foragerColumns,
    })
    .from(
      sql`(${sql.join(candidates, sql` union all `)}
      ${NEWEST_FIRST} limit ${limit + 1}) entry`,
    )
    .innerJoin(users, eq(users.id, sql`entry.author_id`))
    .orderBy(sql`entry.created_at desc, entry.id desc`);

  const { items: entries, nextCursor } = toPage(rows, limit, timeKey);
  const spotsById = await findSpots(
    db,
    viewerId,
    entries.map(({ spotId }) => spotId),
  );
  const items = entries.flatMap(({ spotId, author, createdAt, ...entry }) => {
    const spot = spotsById.get(spotId);
    if (!spot) return [];
    return { ...entry, spot, author: toForager(author), createdAt: createdAt.toISOString() };
  });
  return { items, nextCursor };
}
