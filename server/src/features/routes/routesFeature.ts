import { routesApi, type Itinerary, type ItineraryRequest } from "@/core/api/routes";
import type { Context } from "../../context";
import type { Feature } from "../../http/feature";
import { route, type Viewer } from "../../http/route";
import { toGpx } from "./gpx";
import { planItinerary } from "./itinerary";
import { listOutings } from "./outings";
import { planStops } from "./planner";
import { getRoute, listRoutes } from "./routeReads";
import { createRoute, deleteRoute, updateRoute } from "./routeWrites";
import { enforceStopLimit } from "./stopLimit";

export function routesFeature(context: Context): Feature {
  async function planUnsaved(viewer: Viewer, request: ItineraryRequest): Promise<Itinerary> {
    await enforceStopLimit(context, viewer, request.stopSpotIds);
    return planItinerary(context, viewer.id, request);
  }

  return {
    routes: [
      route(routesApi.planRoute, ({ viewer, body }) => planStops(context, viewer, body)),
      route(routesApi.planItinerary, ({ viewer, body }) => planUnsaved(viewer, body)),
      route(routesApi.exportItinerary, async ({ viewer, body: { name, ...request } }) =>
        toGpx({ name, ...(await planUnsaved(viewer, request)) }),
      ),
      route(routesApi.listRoutes, ({ viewerId, query }) => listRoutes(context, viewerId, query)),
      route(routesApi.createRoute, ({ viewerId, body }) => createRoute(context, viewerId, body)),
      route(routesApi.getRoute, ({ viewerId, params }) => getRoute(context, viewerId, params.id)),
      route(routesApi.updateRoute, ({ viewerId, params, body }) =>
        updateRoute(context, viewerId, params.id, body),
      ),
      route(routesApi.deleteRoute, ({ viewerId, params }) =>
        deleteRoute(context, viewerId, params.id),
      ),
      route(routesApi.exportRoute, async ({ viewerId, params }) =>
        toGpx(await getRoute(context, viewerId, params.id)),
      ),
      route(routesApi.listOutings, ({ viewerId, params, query }) =>
        listOutings(context, viewerId, params.id, query),
      ),
    ],
  };
}
