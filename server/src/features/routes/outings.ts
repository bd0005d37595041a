import { and, eq, sql } from "drizzle-orm";
import type { Page, PageQuery } from "@/core/api/paging";
import type { Outing } from "@/core/api/routes";
import { HOUR_MS, shiftedBy } from "@/core/time";
import type { Context } from "../../context";
import { foragerColumns, toForager } from "../../db/foragerView";
import { afterTimeCursor, LAST_EPOCH_MS, timeKey, toPage } from "../../db/paging";
import { memberships } from "../../db/tables/groups";
import { inboxItems } from "../../db/tables/inbox";
import { routes, type RouteRow } from "../../db/tables/routes";
import { users } from "../../db/tables/users";
import { requireMembership } from "../../policy/membership";
import { drawOnQuota } from "../../policy/quotas";
import type { UserLock } from "../../policy/userLock";
import { tell } from "../inbox/inboxWrites";
import { findSpots } from "../spots/spotReads";

/** Latecomers still find an outing that has begun. */
const LISTED_AFTER_START_MS = 6 * HOUR_MS;
const MAX_OUTINGS_PER_PAGE = 20;

/** Puts an outing with no date after all others. */
const SOME_DAY = new Date(LAST_EPOCH_MS).toISOString();

export async function listOutings(
  { db, now }: Context,
  viewerId: string,
  groupId: string,
  query: PageQuery,
): Promise<Page<Outing>> {
  await requireMembership(db, groupId, viewerId);
  const limit = Math.min(query.limit, MAX_OUTINGS_PER_PAGE);
  const time = sql`coalesce(${routes.startsAt}, ${SOME_DAY}::timestamptz)`;
  const rows = await db
    .select({ route: routes, owner: foragerColumns })
    .from(routes)
    .innerJoin(users, eq(users.id, routes.userId))
    .where(
      and(
        eq(routes.groupId, groupId),
        sql`${time} > ${shiftedBy(now(), -LISTED_AFTER_START_MS).toISOString()}::timestamptz`,
        afterTimeCursor(query.cursor, { createdAt: time, id: routes.id }, "oldest first"),
      ),
    )
    .orderBy(time, routes.id)
    .limit(limit + 1);
  const { items, nextCursor } = toPage(rows, limit, ({ route }) =>
    timeKey({ id: route.id, createdAt: route.startsAt ?? SOME_DAY }),
  );
  const spotIds = items.flatMap(({ route }) => route.stopSpotIds);
  const spotById = await findSpots(db, viewerId, spotIds);
  return {
    items: items.map(({ route: { id, name, mode, startsAt, stopSpotIds }, owner }) => ({
      id,
      name,
      mode,
      startsAt: startsAt?.toISOString() ?? null,
      sharedBy: owner.id === viewerId ? null : toForager(owner),
      snackTypes: stopSpotIds.flatMap((spotId) => spotById.get(spotId)?.snackType ?? []),
    })),
    nextCursor,
  };
}

/** Tells a group of a route that is newly shared with it or has a new time, in place of earlier news of it. */
export async function announceOuting(
  { settings }: Context,
  lock: UserLock,
  before: RouteRow,
  { id: routeId, groupId, startsAt }: RouteRow,
): Promise<void> {
  const isNews = groupId !== before.groupId || startsAt?.getTime() !== before.startsAt?.getTime();
  if (!groupId || !isNews) return;
  await drawOnQuota(lock, "routes", settings);
  await lock.tx.delete(inboxItems).where(eq(inboxItems.routeId, routeId));
  const members = await lock.tx.select().from(memberships).where(eq(memberships.groupId, groupId));
  const readerIds = members.map(({ userId }) => userId);
  await tell(lock, readerIds, { kind: "outing", routeId, foragerId: lock.user.id });
}
