import { z } from "zod";
import { t } from "../i18n";
import type { Endpoints } from "./endpoint";
import { givenTimeField, idField, idParams } from "./fields";
import { foragerSchema } from "./foragers";
import { pageOf, pageQuery } from "./paging";
import { photoUpload } from "./photos";
import { sightingSchema, spotSchema } from "./spots";

const EARLIEST_VISIT_MS = Date.UTC(1970, 0);

const newVisitSchema = z.object({
  state: sightingSchema.shape.state,
  seenAt: givenTimeField
    .refine((time) => Date.parse(time) >= EARLIEST_VISIT_MS, {
      error: () => t("That time is too long ago."),
    })
    .describe(
      "Its date, in the offset given, is the day that others see. A time in the future counts as now",
    ),
});

export type NewVisit = z.output<typeof newVisitSchema>;

export const visitSchema = sightingSchema
  .extend({
    id: idField,
    spotId: idField,
    photoId: idField.nullable().describe("Read it as one of the spot's photos"),
    isMine: z.boolean(),
    isDenied: z
      .boolean()
      .describe("It said gone, and the spot's author or an admin said otherwise"),
    maker: foragerSchema.optional().describe("Only for admins, and only of a visit that says gone"),
  })
  .meta({ id: "Visit" });

export type Visit = z.output<typeof visitSchema>;

const goneCaseSchema = z.object({ spot: spotSchema, visit: visitSchema });
export type GoneCase = z.output<typeof goneCaseSchema>;

const visitParams = idParams.extend({ visitId: idField });
export type VisitAddress = z.output<typeof visitParams>;

const visit = { path: "/spots/:id/visits/:visitId", params: visitParams } as const;

export const visitsApi = {
  listVisits: {
    method: "get",
    path: "/spots/:id/visits",
    summary: "How a spot was seen, latest first",
    access: "guest",
    params: idParams,
    query: pageQuery,
    response: pageOf(visitSchema),
  },
  createVisit: {
    ...visit,
    method: "put",
    summary: "Say how a spot was. Sending the same visitId again changes nothing",
    access: "forager",
    body: newVisitSchema,
    response: spotSchema,
  },
  deleteVisit: {
    ...visit,
    method: "delete",
    summary: "Take back one's own visit, also one that has yet to arrive",
    access: "forager",
    response: spotSchema,
  },
  uploadVisitPhoto: {
    method: "put",
    path: "/spots/:id/visits/:visitId/photo/:photoId",
    summary: "Give one's own visit its photo. Sending the same photoId again changes nothing",
    access: "forager",
    params: visitParams.extend({ photoId: idField }),
    upload: photoUpload,
    response: spotSchema,
  },
  deleteVisitPhoto: {
    method: "delete",
    path: "/spots/:id/visits/:visitId/photo",
    summary: "Remove a visit's photo, as its maker, the spot's author or an admin",
    access: "forager",
    params: visitParams,
  },
  answerGone: {
    method: "post",
    path: "/spots/:id/gone",
    summary:
      "Confirm that a spot is gone, which deletes it, or deny it. For its author, or admins if it has none",
    access: "forager",
    params: idParams,
    body: z.object({ isGone: z.boolean({ error: () => t("Say whether it is gone.") }) }),
  },
  listGoneCases: {
    method: "get",
    path: "/review/gone",
    summary: "Public spots with no author whose latest visit says gone",
    access: "admin",
    query: pageQuery,
    response: pageOf(goneCaseSchema),
  },
} as const satisfies Endpoints;
