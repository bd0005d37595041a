import { and, sql } from "drizzle-orm";
import { notFound } from "@/core/api/errors";
import type { Plan } from "@/core/api/plans";
import { spotIdsAmong, type PlanRequest } from "@/core/api/routes";
import type { Context } from "../../context";
import { spots } from "../../db/tables/spots";
import type { Viewer } from "../../http/route";
import { canSeeSpot } from "../../policy/spotSight";
import { planRoute } from "../../routing/planRoute";
import { enforceStopLimit } from "./stopLimit";

type Planner = (viewer: Viewer, request: PlanRequest) => Promise<Plan>;

/** Plans through spots and bare positions, with one prepared query at most. */
export function createPlanner(context: Context): Planner {
  const findPositions = context.db
    .select({ id: spots.id, lat: spots.lat, lng: spots.lng })
    .from(spots)
    .where(
      and(
        sql`${spots.id} = any(${sql.placeholder("spotIds")}::uuid[])`,
        canSeeSpot(sql.placeholder("viewerId")),
      ),
    )
    .prepare("find_stop_positions");

  return async (viewer, request) => {
    const spotIds = spotIdsAmong(request.stops);
    await enforceStopLimit(context, viewer, spotIds, request.stops.length);
    const found =
      spotIds.length > 0 ? await findPositions.execute({ spotIds, viewerId: viewer.id }) : [];
    const stops = request.stops.map((stop) => {
      const position = "spotId" in stop ? found.find(({ id }) => id === stop.spotId) : stop;
      if (!position) throw notFound("spot");
      return { lat: position.lat, lng: position.lng };
    });
    return planRoute(context.regionStore.regions(), { ...request, stops });
  };
}
