import { z } from "zod";
import { t } from "../i18n";
import { userText } from "../text";
import type { Endpoints } from "./endpoint";
import { idField } from "./fields";

export const MAX_REASON_LENGTH = 300;
export const REPORTS_THAT_HIDE = 3;

/** What a report is about. */
export const reportTargetSchema = z.object({
  kind: z.enum(["spot", "comment", "user"], {
    error: () => t("Report a spot, a comment or a user."),
  }),
  id: idField,
});

export type ReportTarget = z.output<typeof reportTargetSchema>;

export const reportsApi = {
  createReport: {
    method: "put",
    path: "/reports/:kind/:id",
    summary: "Report a spot, a comment or a user. Each forager's report of it counts once",
    access: "forager",
    params: reportTargetSchema,
    body: z.object({ reason: userText(() => t("The reason"), 1, MAX_REASON_LENGTH) }),
  },
} as const satisfies Endpoints;
