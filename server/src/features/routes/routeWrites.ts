import { and, eq, type SQL } from "drizzle-orm";
import { fieldRefusal, notFound } from "@/core/api/errors";
import type { NewRoute, RouteChanges, SavedRoute } from "@/core/api/routes";
import { chooseGroupMessage } from "@/core/api/spots";
import type { Context } from "../../context";
import type { Db } from "../../db/database";
import { routes, type RouteRow } from "../../db/tables/routes";
import { makeOnce } from "../../policy/clientWrites";
import { requireMembership } from "../../policy/membership";
import { drawOnQuota } from "../../policy/quotas";
import { enforceTierLimit } from "../../policy/tiers";
import { withUserLock, type UserLock } from "../../policy/userLock";
import { findSpots } from "../spots/spotReads";
import { announceOuting } from "./outings";
import { getRoute, toSavedRoute } from "./routeReads";

function isOwnRoute(userId: string, id: string): SQL | undefined {
  return and(eq(routes.id, id), eq(routes.userId, userId));
}

async function getRouteRow(db: Db, userId: string, id: string): Promise<RouteRow> {
  const [row] = await db.select().from(routes).where(isOwnRoute(userId, id));
  if (!row) throw notFound("route");
  return row;
}

/** Stops that a route already has may stay, even past the tier's limit or out of sight. */
async function admitStops(lock: UserLock, spotIds: string[], held: string[] = []): Promise<void> {
  const added = spotIds.filter((spotId) => !held.includes(spotId));
  if (added.length === 0) return;
  const visible = await findSpots(lock.tx, lock.user.id, spotIds);
  if (!added.every((spotId) => visible.has(spotId))) throw notFound("spot");
  enforceTierLimit(lock, "routeStops", visible.size);
}

/** Gives nothing for a change that leaves the audience alone, so that it cannot undo a group's end. */
async function admitAudience(
  { tx, user }: UserLock,
  before: RouteRow,
  changes: RouteChanges,
): Promise<Pick<RouteChanges, "visibility" | "groupId">> {
  if (changes.visibility === undefined && changes.groupId === undefined) return {};
  const { visibility = before.visibility, groupId = before.groupId } = changes;
  if (visibility !== "group") return { visibility, groupId: null };
  if (!groupId) throw fieldRefusal("groupId", chooseGroupMessage());
  await requireMembership(tx, groupId, user.id);
  return { visibility, groupId };
}

export async function createRoute(
  context: Context,
  userId: string,
  route: NewRoute,
): Promise<SavedRoute> {
  const id = await withUserLock(context, userId, (lock) =>
    makeOnce(lock, route.id, async (id) => {
      await admitStops(lock, route.stopSpotIds);
      await drawOnQuota(lock, "routes", context.settings);
      return lock.tx
        .insert(routes)
        .values({ ...route, id, userId, createdAt: lock.now })
        .onConflictDoNothing()
        .returning();
    }),
  );
  return getRoute(context, userId, id);
}

export async function updateRoute(
  context: Context,
  userId: string,
  id: string,
  changes: RouteChanges,
): Promise<SavedRoute> {
  const row = await withUserLock(context, userId, async (lock) => {
    const before = await getRouteRow(lock.tx, userId, id);
    const { stopSpotIds = before.stopSpotIds } = changes;
    await admitStops(lock, stopSpotIds, before.stopSpotIds);
    const audience = await admitAudience(lock, before, changes);
    const startsAt =
      typeof changes.startsAt === "string" ? new Date(changes.startsAt) : changes.startsAt;
    const [after] = await lock.tx
      .update(routes)
      .set({ ...changes, ...audience, stopSpotIds, startsAt })
      .where(eq(routes.id, id))
      .returning();
    await announceOuting(context, lock, before, after);
    return after;
  });
  return toSavedRoute(context, row);
}

export function deleteRoute(context: Context, userId: string, id: string): Promise<void> {
  return withUserLock(context, userId, async ({ tx }) => {
    const deleted = await tx.delete(routes).where(isOwnRoute(userId, id)).returning();
    if (deleted.length === 0) throw notFound("route");
  });
}
