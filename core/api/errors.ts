import { z } from "zod";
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

/** The one answer for a thing that is missing and for one that the caller may not see. */
export function notFound(thing: string): Refusal {
  return new Refusal("not_found", `That ${thing} is unavailable.`);
}

export function fieldRefusal(field: string, message: string, code: ErrorCode = "invalid"): Refusal {
  return new Refusal(code, message, { fields: { [field]: message } });
}
