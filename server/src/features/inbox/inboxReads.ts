import { and, desc, eq, inArray } from "drizzle-orm";
import type { InboxItem } from "@/core/api/inbox";
import type { Page, PageQuery } from "@/core/api/paging";
import { utcDayOf } from "@/core/time";
import type { Db } from "../../db/database";
import { foragerColumns, toForager } from "../../db/foragerView";
import { afterRowCursor, rowKey, toPage } from "../../db/paging";
import { corrections } from "../../db/tables/corrections";
import { inboxItems } from "../../db/tables/inbox";
import { comments } from "../../db/tables/reactions";
import { routes } from "../../db/tables/routes";
import { users } from "../../db/tables/users";
import { visits } from "../../db/tables/visits";
import { pushes } from "../../db/tables/zones";
import { findSpots } from "../spots/spotReads";
import { readPushes } from "../zones/pushQueries";
import { canSeeItem } from "./inboxSight";

export async function countUnread(db: Db, userId: string): Promise<{ unreadCount: number }> {
  return {
    unreadCount: await db.$count(inboxItems, and(eq(inboxItems.isRead, false), canSeeItem(userId))),
  };
}

export async function listInbox(
  db: Db,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<InboxItem>> {
  const order = [inboxItems.createdAt, inboxItems.id];
  const isPastCursor = await afterRowCursor(db, cursor, order, eq(inboxItems.userId, userId));
  const rows = await db
    .select({
      item: inboxItems,
      forager: foragerColumns,
      commentText: comments.text,
      correction: { reason: corrections.reason, status: corrections.status },
      visit: { state: visits.state, seenOn: visits.seenOn, isDenied: visits.isDenied },
      outing: { id: routes.id, name: routes.name, startsAt: routes.startsAt },
    })
    .from(inboxItems)
    .leftJoin(users, eq(users.id, inboxItems.foragerId))
    .leftJoin(comments, eq(comments.id, inboxItems.commentId))
    .leftJoin(corrections, eq(corrections.id, inboxItems.correctionId))
    .leftJoin(visits, eq(visits.id, inboxItems.visitId))
    .leftJoin(routes, eq(routes.id, inboxItems.routeId))
    .where(and(canSeeItem(userId), isPastCursor))
    .orderBy(...order.map(desc))
    .limit(limit + 1);
  const { items, nextCursor } = toPage(rows, limit, ({ item }) => rowKey(item));

  const idsIn = (column: "spotId" | "pushId"): string[] =>
    items.flatMap(({ item }) => item[column] ?? []);
  const spotById = await findSpots(db, userId, idsIn("spotId"));
  const alerts = await readPushes(db, userId, inArray(pushes.id, idsIn("pushId")), limit);

  const toItem = ({
    item,
    forager,
    commentText,
    correction,
    visit,
    outing,
  }: (typeof rows)[number]): InboxItem => {
    const spot = spotById.get(item.spotId ?? "") ?? null;
    const asksIfGone =
      visit?.state === "gone" && !visit.isDenied && spot?.lastVisit?.state === "gone";
    return {
      id: item.id,
      kind: item.kind,
      isRead: item.isRead,
      date: utcDayOf(item.createdAt),
      createdAt: visit ? null : item.createdAt.toISOString(),
      forager: forager && toForager(forager),
      spot,
      text: commentText ?? correction?.reason ?? null,
      visit: visit && { state: visit.state, seenOn: visit.seenOn },
      alert: alerts.find(({ id }) => id === item.pushId) ?? null,
      outing: outing && { ...outing, startsAt: outing.startsAt?.toISOString() ?? null },
      needsAnswer: asksIfGone || correction?.status === "open",
    };
  };
  return { items: items.map(toItem), nextCursor };
}
