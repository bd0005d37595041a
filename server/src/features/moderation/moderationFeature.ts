import { reportsApi } from "@/core/api/reports";
import { reviewApi } from "@/core/api/review";
import { HOUR_MS } from "@/core/time";
import type { Context } from "../../context";
import type { Feature } from "../../http/feature";
import { route } from "../../http/route";
import { listGroupReports, settleGroupReports } from "./groupReports";
import { forgetPastReporters } from "./reporters";
import { createReport } from "./reportWrites";
import {
  dismissCase,
  removeComment,
  removeSpot,
  removeVisit,
  undoReporter,
} from "./reviewDecisions";
import { listCases } from "./reviewList";
import { listSuspensions, setSuspension } from "./suspensions";
import { countWaiting } from "./waitingCounts";

export function moderationFeature(context: Context): Feature {
  return {
    routes: [
      route(reportsApi.createReport, ({ viewerId, params, body }) =>
        createReport(context, viewerId, params, body.reason),
      ),
      route(reportsApi.listGroupReports, async ({ viewerId, params }) => ({
        items: await listGroupReports(context.db, viewerId, params.id),
      })),
      route(reportsApi.settleGroupReports, ({ viewerId, params }) =>
        settleGroupReports(context.db, viewerId, params),
      ),
      route(reviewApi.countWaiting, () => countWaiting(context)),
      route(reviewApi.listCases, ({ viewerId, query }) => listCases(context.db, viewerId, query)),
      route(reviewApi.dismissCase, ({ params }) => dismissCase(context, params)),
      route(reviewApi.undoReporter, ({ params }) => undoReporter(context, params.id)),
      route(reviewApi.removeSpot, ({ params }) => removeSpot(context, params.id)),
      route(reviewApi.removeComment, ({ params }) => removeComment(context, params.id)),
      route(reviewApi.removeVisit, ({ params }) => removeVisit(context, params.id)),
      route(reviewApi.listSuspensions, ({ query }) => listSuspensions(context, query)),
      route(reviewApi.suspendUser, ({ params }) => setSuspension(context, params.id, true)),
      route(reviewApi.liftSuspension, ({ params }) => setSuspension(context, params.id, false)),
    ],
    jobs: [{ name: "forget reporters", everyMs: HOUR_MS, run: () => forgetPastReporters(context) }],
  };
}
