import { notFound } from "@/core/api/errors";
import type { Plan } from "@/core/api/plans";
import { spotIdsAmong, type PlanRequest } from "@/core/api/routes";
import type { Context } from "../../context";
import type { Viewer } from "../../http/route";
import { planRoute } from "../../routing/planRoute";
import { enforceStopLimit } from "./stopLimit";
import { findStopSpots } from "./stopSpots";

/** Plans through spots and bare positions. */
export async function planStops(
  context: Context,
  viewer: Viewer,
  request: PlanRequest,
): Promise<Plan> {
  const spotIds = spotIdsAmong(request.stops);
  await enforceStopLimit(context, viewer, spotIds, request.stops.length);
  const found = await findStopSpots(context.db, viewer.id, spotIds);
  const stops = request.stops.map((stop) => {
    const position = "spotId" in stop ? found.get(stop.spotId) : stop;
    if (!position) throw notFound("spot");
    return position;
  });
  return planRoute(context.regionStore.regions(), { ...request, stops });
}
