import { z } from "zod";
import { t } from "../i18n";
import { userText } from "../text";
import type { Endpoints } from "./endpoint";
import { callerIdField, idField, idParams, timeField } from "./fields";
import { foragerSchema } from "./foragers";
import { pageOf, pageQuery } from "./paging";
import { MAX_REASON_LENGTH } from "./reports";
import { spotFields, spotSchema } from "./spots";

export const CORRECTION_STATUSES = ["open", "accepted", "declined"] as const;

const FACTS = {
  lat: true,
  lng: true,
  snackType: true,
  plantId: true,
  plantName: true,
  seasonMonths: true,
  access: true,
} as const;

export const factChangesSchema = spotFields
  .pick(FACTS)
  .partial()
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
    path: ["lat"],
    error: () => t("A position needs both its latitude and its longitude."),
  });

export type FactChanges = z.output<typeof factChangesSchema>;

export const newCorrectionSchema = factChangesSchema.safeExtend({
  id: callerIdField,
  reason: userText(() => t("The reason"), 1, MAX_REASON_LENGTH),
});

export type NewCorrection = z.output<typeof newCorrectionSchema>;

const correctionSchema = z
  .object({
    id: idField,
    spot: spotSchema.describe("As it is now"),
    changes: spotSchema.pick(FACTS).partial(),
    reason: z.string(),
    proposer: foragerSchema,
    status: z.enum(CORRECTION_STATUSES),
    canDecide: z.boolean(),
    createdAt: timeField,
  })
  .meta({ id: "Correction" });

export type Correction = z.output<typeof correctionSchema>;

const decision = {
  method: "post",
  access: "forager",
  params: idParams,
  response: spotSchema,
} as const;

export const correctionsApi = {
  listCorrections: {
    method: "get",
    path: "/spots/:id/corrections",
    summary: "A spot's open corrections that the caller proposed or can decide, oldest first",
    access: "forager",
    params: idParams,
    query: pageQuery,
    response: pageOf(correctionSchema),
  },
  createCorrection: {
    method: "post",
    path: "/spots/:id/corrections",
    summary: "Propose another position, type, plant, months or access for a spot",
    access: "forager",
    params: idParams,
    body: newCorrectionSchema,
    response: correctionSchema,
  },
  acceptCorrection: {
    ...decision,
    path: "/corrections/:id/accept",
    summary: "Apply a correction to its spot",
  },
  declineCorrection: {
    ...decision,
    path: "/corrections/:id/decline",
    summary: "Leave the spot as it is",
  },
  deleteCorrection: {
    method: "delete",
    path: "/corrections/:id",
    summary: "Withdraw one's own open correction",
    access: "forager",
    params: idParams,
  },
  listCorrectionCases: {
    method: "get",
    path: "/review/corrections",
    summary: "Corrections of public spots that have no author or have waited 14 days, oldest first",
    access: "admin",
    query: pageQuery,
    response: pageOf(correctionSchema),
  },
  correctSpot: {
    method: "patch",
    path: "/review/spot/:id",
    summary: "Correct a public spot at once",
    access: "admin",
    params: idParams,
    body: factChangesSchema,
    response: spotSchema,
  },
} as const satisfies Endpoints;
