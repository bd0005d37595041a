import { visitsApi } from "@/core/api/visits";
import type { Context } from "../../context";
import type { Feature } from "../../http/feature";
import { route } from "../../http/route";
import { answerGone, listGoneCases } from "./goneSpots";
import { deleteVisitPhoto, uploadVisitPhoto } from "./visitPhotos";
import { listVisits } from "./visitReads";
import { createVisit, deleteVisit } from "./visitWrites";

export function visitsFeature(context: Context): Feature {
  const { db } = context;
  return {
    routes: [
      route(visitsApi.listVisits, ({ viewer, params, query }) =>
        listVisits(db, viewer, params.id, query),
      ),
      route(visitsApi.createVisit, ({ viewerId, params, body }) =>
        createVisit(context, viewerId, params, body),
      ),
      route(visitsApi.deleteVisit, ({ viewerId, params }) =>
        deleteVisit(context, viewerId, params),
      ),
      route(visitsApi.uploadVisitPhoto, ({ viewerId, params, body }) =>
        uploadVisitPhoto(context, viewerId, params, body),
      ),
      route(visitsApi.deleteVisitPhoto, ({ viewer, params }) =>
        deleteVisitPhoto(context, viewer, params),
      ),
      route(visitsApi.answerGone, ({ viewer, params, body }) =>
        answerGone(context, viewer, params.id, body.isGone),
      ),
      route(visitsApi.listGoneCases, ({ viewer, query }) => listGoneCases(db, viewer, query)),
    ],
  };
}
