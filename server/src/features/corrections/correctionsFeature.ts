import { correctionsApi } from "@/core/api/corrections";
import type { Context } from "../../context";
import type { Feature } from "../../http/feature";
import { route } from "../../http/route";
import { correctSpot, decideCorrection } from "./correctionDecisions";
import { listCorrectionCases, listCorrections } from "./correctionReads";
import { createCorrection, deleteCorrection } from "./correctionWrites";

export function correctionsFeature(context: Context): Feature {
  return {
    routes: [
      route(correctionsApi.listCorrections, ({ viewer, params, query }) =>
        listCorrections(context, viewer, params.id, query),
      ),
      route(correctionsApi.createCorrection, ({ viewer, params, body }) =>
        createCorrection(context, viewer, params.id, body),
      ),
      route(correctionsApi.acceptCorrection, ({ viewer, params }) =>
        decideCorrection(context, viewer, params.id, "accepted"),
      ),
      route(correctionsApi.declineCorrection, ({ viewer, params }) =>
        decideCorrection(context, viewer, params.id, "declined"),
      ),
      route(correctionsApi.deleteCorrection, ({ viewerId, params }) =>
        deleteCorrection(context.db, viewerId, params.id),
      ),
      route(correctionsApi.listCorrectionCases, ({ viewer, query }) =>
        listCorrectionCases(context, viewer, query),
      ),
      route(correctionsApi.correctSpot, ({ viewerId, params, body }) =>
        correctSpot(context, viewerId, params.id, body),
      ),
    ],
  };
}
