import { and, arrayContains, eq } from "drizzle-orm";
import { tierAllowance } from "@/core/tierLimits";
import type { Context } from "../../context";
import { routes } from "../../db/tables/routes";
import type { Viewer } from "../../http/route";
import { enforceTierLimit } from "../../policy/tiers";
import { findStopSpots } from "./stopSpots";

/**
 * Refuses a plan past the viewer's tier, unless its stops all come from one route that they saved.
 * Unavailable stops do not count.
 */
export async function enforceStopLimit(
  { db }: Context,
  viewer: Viewer,
  spotIds: string[],
  stopCount: number = spotIds.length,
): Promise<void> {
  if (stopCount <= tierAllowance("routeStops", viewer.isPremium)) return;
  const isSaved =
    spotIds.length === stopCount &&
    (await db.$count(
      routes,
      and(eq(routes.userId, viewer.id), arrayContains(routes.stopSpotIds, spotIds)),
    )) > 0;
  if (isSaved) return;
  const unavailable = spotIds.length - (await findStopSpots(db, viewer.id, spotIds)).size;
  enforceTierLimit(viewer, "routeStops", stopCount - unavailable);
}
