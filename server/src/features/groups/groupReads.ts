import { and, asc, desc, eq, sql, type SQL } from "drizzle-orm";
import { notFound } from "@/core/api/errors";
import type { Group, Member } from "@/core/api/groups";
import type { Page, PageQuery } from "@/core/api/paging";
import type { Spot } from "@/core/api/spots";
import type { LatLng } from "@/core/geo";
import type { Context } from "../../context";
import type { Db } from "../../db/database";
import { foragerColumns, toForager } from "../../db/foragerView";
import { afterTimeCursor, timeKey, toPage } from "../../db/paging";
import { groups, memberships } from "../../db/tables/groups";
import { reports } from "../../db/tables/reports";
import { spots } from "../../db/tables/spots";
import { users } from "../../db/tables/users";
import { requireMembership } from "../../policy/membership";
import { awaitsGroupOwner } from "../../policy/reviewSight";
import { canSeeSpot, groupIdsOf } from "../../policy/spotSight";
import { listNewestSpots } from "../spots/newestSpots";
import { inviteLink } from "./invitePage";

/** True of the rows of `groups` that the user belongs to. */
export function hasMember(userId: string): SQL {
  return sql`${groups.id} = any(${groupIdsOf(userId)})`;
}

async function findGroups(
  { db, settings }: Context,
  viewerId: string,
  where: SQL | undefined,
  limit: number,
): Promise<Group[]> {
  const seen = db
    .select({
      spotCount: sql<number>`count(*)::int`.as("spot_count"),
      mySpotCount: sql<number>`(count(*) filter (where ${spots.authorId} = ${viewerId}))::int`.as(
        "my_spot_count",
      ),
      corners: sql<LatLng[]>`json_build_array(
        json_build_object('lat', min(${spots.lat}), 'lng', min(${spots.lng})),
        json_build_object('lat', max(${spots.lat}), 'lng', max(${spots.lng})))`.as("corners"),
    })
    .from(spots)
    .where(and(eq(spots.groupId, groups.id), canSeeSpot(viewerId)))
    .as("seen");
  const rows = await db
    .select({
      group: groups,
      memberCount: db.$count(memberships, eq(memberships.groupId, groups.id)),
      spotCount: seen.spotCount,
      mySpotCount: seen.mySpotCount,
      reportedSpotCount: sql<number>`(select count(distinct ${spots.id})::int
        from ${reports} join ${spots} on ${awaitsGroupOwner()}
        where ${reports.groupId} = ${groups.id} and ${groups.ownerId} = ${viewerId})`,
      corners: seen.corners,
    })
    .from(groups)
    .crossJoinLateral(seen)
    .where(and(where, hasMember(viewerId)))
    .orderBy(desc(groups.createdAt), desc(groups.id))
    .limit(limit);

  return rows.map(({ group: { inviteCode, ...group }, corners, ...counts }) => ({
    ...group,
    ...counts,
    ...(group.ownerId === viewerId
      ? { role: "owner", inviteCode, inviteLink: inviteLink(settings, inviteCode) }
      : { role: "member", inviteCode: null, inviteLink: null }),
    corners: counts.spotCount > 0 ? corners : [],
    createdAt: group.createdAt.toISOString(),
  }));
}

export async function listGroups(
  context: Context,
  viewerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Group>> {
  const found = await findGroups(context, viewerId, afterTimeCursor(cursor, groups), limit + 1);
  return toPage(found, limit, timeKey);
}

export async function getGroup(context: Context, viewerId: string, id: string): Promise<Group> {
  const [group] = await findGroups(context, viewerId, eq(groups.id, id), 1);
  if (!group) throw notFound("group");
  return group;
}

export async function listGroupSpots(
  db: Db,
  viewerId: string,
  id: string,
  page: PageQuery,
): Promise<Page<Spot>> {
  await requireMembership(db, id, viewerId);
  return listNewestSpots(db, viewerId, eq(spots.groupId, id), page);
}

export async function listMembers(
  db: Db,
  viewerId: string,
  id: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Member>> {
  await requireMembership(db, id, viewerId);
  const order = { createdAt: memberships.joinedAt, id: memberships.userId };
  const rows = await db
    .select({
      user: foragerColumns,
      ownerId: groups.ownerId,
      joinedAt: memberships.joinedAt,
      spotCount: db.$count(
        spots,
        and(eq(spots.groupId, id), eq(spots.authorId, users.id), canSeeSpot(viewerId)),
      ),
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .innerJoin(groups, eq(groups.id, memberships.groupId))
    .where(and(eq(memberships.groupId, id), afterTimeCursor(cursor, order, "oldest first")))
    .orderBy(asc(order.createdAt), asc(order.id))
    .limit(limit + 1);

  const members = rows.map(({ user, ownerId, joinedAt, spotCount }): Member => ({
    ...toForager(user),
    role: user.id === ownerId ? "owner" : "member",
    spotCount,
    joinedAt: joinedAt.toISOString(),
  }));
  return toPage(members, limit, (last) => timeKey({ createdAt: last.joinedAt, id: last.id }));
}
