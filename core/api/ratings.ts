import { z } from "zod";
import { t } from "../i18n";
import type { Endpoints } from "./endpoint";
import { idField, idParams, wholeNumberWithin } from "./fields";
import { paySchema, spotSchema } from "./spots";

export const ownSpotMessage = (): string => t("You can't rate your own spot.");

export const newRatingSchema = z.object({
  id: idField,
  stars: wholeNumberWithin(1, 5, () => t("Give 1 to 5 stars.")),
});

export type NewRating = z.output<typeof newRatingSchema>;

export const ratingsApi = {
  rateSpot: {
    method: "put",
    path: "/spots/:id/rating",
    summary:
      "Rate another's spot, replacing earlier stars. Sending the same id again changes nothing",
    access: "forager",
    params: idParams,
    body: newRatingSchema,
    response: spotSchema.extend(paySchema.shape),
  },
} as const satisfies Endpoints;
