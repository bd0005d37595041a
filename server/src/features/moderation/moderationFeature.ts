import { reportsApi } from "@/core/api/reports";
import { reviewApi } from "@/core/api/review";
import type { Context } from "../../context";
import type { Feature } from "../../http/feature";
import { route } from "../../http/route";
import { createReport } from "./reportWrites";
import { dismissCase, removeComment, removeSpot } from "./reviewDecisions";
import { listCases } from "./reviewList";
import { listSuspensions, setSuspension } from "./suspensions";

export function moderationFeature(context: Context): Feature {
  return {
    routes: [
      route(reportsApi.createReport, ({ viewerId, params, body }) =>
        createReport(context, viewerId, params, body.reason),
      ),
      route(reviewApi.listCases, ({ viewerId, query }) => listCases(context.db, viewerId, query)),
      route(reviewApi.dismissCase, ({ params }) => dismissCase(context, params)),
      route(reviewApi.removeSpot, ({ params }) => removeSpot(context, params.id)),
      route(reviewApi.removeComment, ({ params }) => removeComment(context, params.id)),
      route(reviewApi.listSuspensions, ({ query }) => listSuspensions(context, query)),
      route(reviewApi.suspendUser, ({ params }) => setSuspension(context, params.id, true)),
      route(reviewApi.liftSuspension, ({ params }) => setSuspension(context, params.id, false)),
    ],
  };
}
