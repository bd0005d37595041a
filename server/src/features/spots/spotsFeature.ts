import { spotsApi } from "@/core/api/spots";
import type { Context } from "../../context";
import type { Feature } from "../../http/feature";
import { route } from "../../http/route";
import { deleteSpot } from "./spotDeletion";
import { getSpot } from "./spotReads";
import { createSpot, updateSpot } from "./spotWrites";

export function spotsFeature(context: Context): Feature {
  return {
    routes: [
      route(spotsApi.createSpot, ({ viewerId, body }) => createSpot(context, viewerId, body)),
      route(spotsApi.getSpot, ({ viewerId, params }) => getSpot(context.db, viewerId, params.id)),
      route(spotsApi.updateSpot, ({ viewerId, params, body }) =>
        updateSpot(context, viewerId, params.id, body),
      ),
      route(spotsApi.deleteSpot, ({ viewerId, params }) =>
        deleteSpot(context, viewerId, params.id),
      ),
    ],
  };
}
