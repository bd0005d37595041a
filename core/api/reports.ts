import { z } from "zod";
import { t } from "../i18n";
import { userText } from "../text";
import type { Endpoints } from "./endpoint";
import { idField, idParams } from "./fields";
import { spotSchema } from "./spots";

export const MAX_REASON_LENGTH = 300;
export const REPORTS_THAT_HIDE = 3;
export const SPOT_REPORTS_PER_DAY = 20;

/** What a report is about. */
export const reportTargetSchema = z.object({
  kind: z.enum(["spot", "comment", "visit", "user"], {
    error: () => t("Report a spot, a comment, a visit or a user."),
  }),
  id: idField,
});

export type ReportTarget = z.output<typeof reportTargetSchema>;

const groupReportSchema = z.object({ spot: spotSchema, reasons: z.array(z.string()) });
export type GroupReport = z.output<typeof groupReportSchema>;

export const reportsApi = {
  createReport: {
    method: "put",
    path: "/reports/:kind/:id",
    summary:
      "Report a spot, a comment, a visit or a user. One mailbox counts once towards hiding a spot",
    access: "forager",
    params: reportTargetSchema,
    body: z.object({ reason: userText(() => t("The reason"), 1, MAX_REASON_LENGTH) }),
  },
  listGroupReports: {
    method: "get",
    path: "/groups/:id/reports",
    summary: "Up to 50 reported spots of one's own group, without the reporters",
    access: "forager",
    params: idParams,
    response: z.object({ items: z.array(groupReportSchema) }),
  },
  settleGroupReports: {
    method: "delete",
    path: "/groups/:id/reports/:spotId",
    summary: "Take a spot off the owner's list. Its reports still count towards hiding it",
    access: "forager",
    params: idParams.extend({ spotId: idField }),
  },
} as const satisfies Endpoints;
