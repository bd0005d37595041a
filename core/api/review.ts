import { z } from "zod";
import type { Endpoints } from "./endpoint";
import { idField, idParams, timeField } from "./fields";
import { foragerSchema } from "./foragers";
import { pageOf, pageQuery } from "./paging";
import { reportTargetSchema } from "./reports";
import { spotSchema } from "./spots";
import { visitSchema } from "./visits";

const reporterSchema = z.object({
  reportId: idField,
  forager: foragerSchema.nullable().describe("Null once the account is deleted"),
  reasons: z.array(z.string()).describe("The newest few"),
});

export type Reporter = z.output<typeof reporterSchema>;

/** The open reports of one spot, comment, visit or user. */
const reviewCaseSchema = reportTargetSchema
  .extend({
    createdAt: timeField.describe("When it was first reported"),
    reportCount: z.int(),
    reasons: z.array(z.string()).describe("The newest few"),
    reporters: z.array(reporterSchema).describe("The earliest 20"),
    forager: foragerSchema.nullable().describe("Who was reported, or wrote what was"),
    isSuspended: z.boolean(),
    spot: spotSchema.nullable(),
    comment: z
      .object({
        text: z.string(),
        spotId: idField.nullable().describe("Null when the admin cannot see the spot"),
      })
      .nullable(),
    visit: visitSchema
      .pick({ state: true, seenOn: true, spotId: true, photoId: true })
      .extend({ isSpotInSight: z.boolean() })
      .nullable(),
  })
  .meta({ id: "ReviewCase" });

export type ReviewCase = z.output<typeof reviewCaseSchema>;

const suspensionSchema = z.object({ forager: foragerSchema, suspendedAt: timeField });
export type Suspension = z.output<typeof suspensionSchema>;

const waitingSchema = z.object({
  reports: z.int(),
  corrections: z.int(),
  gone: z.int(),
  total: z.int(),
});
export type Waiting = z.output<typeof waitingSchema>;

export const reviewApi = {
  countWaiting: {
    method: "get",
    path: "/review/count",
    summary: "How many cases wait for an admin",
    access: "admin",
    response: waitingSchema,
  },
  listCases: {
    method: "get",
    path: "/review",
    summary:
      "Hidden spots, and reported public spots, comments, visits and users, longest waiting first",
    access: "admin",
    query: pageQuery,
    response: pageOf(reviewCaseSchema),
  },
  dismissCase: {
    method: "post",
    path: "/review/:kind/:id/dismiss",
    summary: "Close the reports of a spot, comment, visit or user. A hidden spot is restored",
    access: "admin",
    params: reportTargetSchema,
  },
  undoReporter: {
    method: "delete",
    path: "/review/reporter/:id",
    summary:
      "Undo all reports by the maker of this report, as a suspension does, even if the account is gone",
    access: "admin",
    params: idParams,
  },
  removeSpot: {
    method: "delete",
    path: "/review/spot/:id",
    summary: "Delete a public or hidden spot",
    access: "admin",
    params: idParams,
  },
  removeComment: {
    method: "delete",
    path: "/review/comment/:id",
    summary: "Delete a reported comment, or any on a public spot",
    access: "admin",
    params: idParams,
  },
  removeVisit: {
    method: "delete",
    path: "/review/visit/:id",
    summary: "Delete a reported visit, or any at a public spot, with its photo",
    access: "admin",
    params: idParams,
  },
  listSuspensions: {
    method: "get",
    path: "/suspensions",
    summary: "Suspended accounts, latest first",
    access: "admin",
    query: pageQuery,
    response: pageOf(suspensionSchema),
  },
  suspendUser: {
    method: "put",
    path: "/suspensions/:id",
    summary:
      "Leave an account only what a guest can do. Withdraws its reports, visits and corrections, and makes its routes and collections private",
    access: "admin",
    params: idParams,
  },
  liftSuspension: {
    method: "delete",
    path: "/suspensions/:id",
    summary: "Lift an account's suspension",
    access: "admin",
    params: idParams,
  },
} as const satisfies Endpoints;
