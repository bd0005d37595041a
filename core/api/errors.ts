import { z } from "zod";
import { t } from "../i18n";
import { TIER_LIMIT_NAMES } from "../tierLimits";

export const ERROR_STATUS = {
  invalid: 400,
  not_signed_in: 401,
  forbidden: 403,
  handle_required: 403,
  limit_reached: 403,
  not_found: 404,
  conflict: 409,
  balance_too_low: 409,
  too_large: 413,
  too_fast: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorBodySchema = z
  .object({
    error: z.object({
      code: z.enum(Object.keys(ERROR_STATUS) as [ErrorCode, ...ErrorCode[]]),
      message: z.string(),
      fields: z.record(z.string(), z.string()).optional(),
      limit: z.enum(TIER_LIMIT_NAMES).optional(),
      retryAfterS: z.number().optional(),
    }),
  })
  .meta({ id: "Failure" });

export type ErrorBody = z.output<typeof errorBodySchema>;
export type ErrorDetails = Omit<ErrorBody["error"], "code" | "message">;

/** The server's "no", thrown from anywhere in a request. Its message is shown to the user. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}

const UNAVAILABLE = {
  alert: () => t("That alert is unavailable."),
  collection: () => t("That collection is unavailable."),
  comment: () => t("That comment is unavailable."),
  correction: () => t("That correction is unavailable."),
  endpoint: () => t("That endpoint is unavailable."),
  file: () => t("That file is unavailable."),
  forager: () => t("That forager is unavailable."),
  group: () => t("That group is unavailable."),
  harvest: () => t("That harvest is unavailable."),
  import: () => t("That import is unavailable."),
  item: () => t("That item is unavailable."),
  member: () => t("That member is unavailable."),
  page: () => t("That page is unavailable."),
  photo: () => t("That photo is unavailable."),
  reminder: () => t("That reminder is unavailable."),
  route: () => t("That route is unavailable."),
  "sign-in": () => t("That sign-in is unavailable."),
  spot: () => t("That spot is unavailable."),
  visit: () => t("That visit is unavailable."),
  "watch zone": () => t("That watch zone is unavailable."),
};

export type Thing = keyof typeof UNAVAILABLE;

/** The one answer for a thing that is missing and for one that the caller may not see. */
export function notFound(thing: Thing): Refusal {
  return new Refusal("not_found", UNAVAILABLE[thing]());
}

export function fieldRefusal(field: string, message: string, code: ErrorCode = "invalid"): Refusal {
  return new Refusal(code, message, { fields: { [field]: message } });
}
