import { and, desc, eq, type SQL } from "drizzle-orm";
import { notFound } from "@/core/api/errors";
import type { Page, PageQuery } from "@/core/api/paging";
import type { NewRoute, RouteChanges, SavedRoute } from "@/core/api/routes";
import type { Context } from "../../context";
import type { Db } from "../../db/database";
import { afterTimeCursor, timeKey, toPage } from "../../db/paging";
import { routes, type RouteRow } from "../../db/tables/routes";
import { makeOnce } from "../../policy/clientWrites";
import { drawOnQuota } from "../../policy/quotas";
import { enforceTierLimit } from "../../policy/tiers";
import { withUserLock, type UserLock } from "../../policy/userLock";
import { findSpots } from "../spots/spotReads";
import { planItinerary } from "./itinerary";

/** Each route of a page is planned and sent whole, for the app to keep. */
const MAX_ROUTES_PER_PAGE = 10;

function isOwnRoute(userId: string, id: string): SQL | undefined {
  return and(eq(routes.id, id), eq(routes.userId, userId));
}

async function getRouteRow(db: Db, userId: string, id: string): Promise<RouteRow> {
  const [row] = await db.select().from(routes).where(isOwnRoute(userId, id));
  if (!row) throw notFound("route");
  return row;
}

async function toSavedRoute(
  context: Context,
  { id, userId, name, createdAt, ...request }: RouteRow,
): Promise<SavedRoute> {
  // A round trip from wherever its user is returns there, and not to the first stop.
  const roundTrip = request.roundTrip && !request.startFromHere;
  const itinerary = await planItinerary(context, userId, { ...request, roundTrip });
  return { id, name, ...request, ...itinerary, createdAt: createdAt.toISOString() };
}

/** Stops that a route already has may stay, even past the tier's limit or out of sight. */
async function admitStops(lock: UserLock, spotIds: string[], held: string[] = []): Promise<void> {
  const added = spotIds.filter((spotId) => !held.includes(spotId));
  if (added.length === 0) return;
  const visible = await findSpots(lock.tx, lock.user.id, spotIds);
  if (!added.every((spotId) => visible.has(spotId))) throw notFound("spot");
  enforceTierLimit(lock, "routeStops", visible.size);
}

export async function listRoutes(
  context: Context,
  userId: string,
  query: PageQuery,
): Promise<Page<SavedRoute>> {
  const limit = Math.min(query.limit, MAX_ROUTES_PER_PAGE);
  const rows = await context.db
    .select()
    .from(routes)
    .where(and(eq(routes.userId, userId), afterTimeCursor(query.cursor, routes)))
    .orderBy(desc(routes.createdAt), desc(routes.id))
    .limit(limit + 1);
  const { items, nextCursor } = toPage(rows, limit, timeKey);
  return { items: await Promise.all(items.map((row) => toSavedRoute(context, row))), nextCursor };
}

export async function getRoute(context: Context, userId: string, id: string): Promise<SavedRoute> {
  return toSavedRoute(context, await getRouteRow(context.db, userId, id));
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
  const [row] = await withUserLock(context, userId, async (lock) => {
    const before = await getRouteRow(lock.tx, userId, id);
    const { stopSpotIds = before.stopSpotIds } = changes;
    await admitStops(lock, stopSpotIds, before.stopSpotIds);
    return lock.tx
      .update(routes)
      .set({ ...changes, stopSpotIds })
      .where(eq(routes.id, id))
      .returning();
  });
  return toSavedRoute(context, row);
}

export function deleteRoute(context: Context, userId: string, id: string): Promise<void> {
  return withUserLock(context, userId, async ({ tx }) => {
    const deleted = await tx.delete(routes).where(isOwnRoute(userId, id)).returning();
    if (deleted.length === 0) throw notFound("route");
  });
}
