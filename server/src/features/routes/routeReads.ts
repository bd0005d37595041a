import { and, desc, eq } from "drizzle-orm";
import { notFound } from "@/core/api/errors";
import type { Page, PageQuery } from "@/core/api/paging";
import type { SavedRoute } from "@/core/api/routes";
import type { Context } from "../../context";
import { foragerColumns, toForager } from "../../db/foragerView";
import { afterTimeCursor, timeKey, toPage } from "../../db/paging";
import { routes, type RouteRow } from "../../db/tables/routes";
import { users } from "../../db/tables/users";
import { canSeeRoute } from "../../policy/routeSight";
import { planItinerary } from "./itinerary";

/** Each route of a page is planned and sent whole, for the app to keep. */
const MAX_ROUTES_PER_PAGE = 10;

/** Planned through the stops that the viewer can see. */
export async function toSavedRoute(
  context: Context,
  { userId, timeZone, startsAt, createdAt, ...route }: RouteRow,
  viewerId: string | null = userId,
): Promise<SavedRoute> {
  const { mode, stopSpotIds } = route;
  // A round trip from wherever its user is returns there, and not to the first stop.
  const roundTrip = route.roundTrip && !route.startFromHere;
  return {
    ...route,
    ...(await planItinerary(context, viewerId, { mode, stopSpotIds, roundTrip })),
    startsAt: startsAt?.toISOString() ?? null,
    sharedBy: null,
    createdAt: createdAt.toISOString(),
  };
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

/** Only its owner learns that a route has stops out of sight: others get no id, place or count of them. */
export async function findRoute(
  context: Context,
  viewerId: string | null,
  id: string,
): Promise<{ route: SavedRoute; timeZone: string } | undefined> {
  const [found] = await context.db
    .select({ row: routes, owner: foragerColumns })
    .from(routes)
    .innerJoin(users, eq(users.id, routes.userId))
    .where(and(eq(routes.id, id), canSeeRoute(viewerId)));
  if (!found) return undefined;
  const { userId, timeZone } = found.row;
  const route = await toSavedRoute(context, found.row, viewerId);
  if (userId === viewerId) return { route, timeZone };
  const stops = route.stops.filter(({ spot }) => spot);
  const stopSpotIds = stops.map(({ spotId }) => spotId);
  return { route: { ...route, stops, stopSpotIds, sharedBy: toForager(found.owner) }, timeZone };
}

export async function getRoute(
  context: Context,
  viewerId: string | null,
  id: string,
): Promise<SavedRoute> {
  const found = await findRoute(context, viewerId, id);
  if (!found) throw notFound("route");
  return found.route;
}
