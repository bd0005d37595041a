import { errorBodySchema, type ErrorCode, type ErrorDetails } from "@/core/api/errors";
import { t } from "@/core/i18n";

/** The server's own codes, and two for a call that it never answered. */
export type FailureKind = ErrorCode | "unreachable" | "slow";

const RETRYABLE_KINDS: FailureKind[] = [
  "unreachable",
  "slow",
  "too_fast",
  "internal",
  "unavailable",
];

/** Any failed call. Branch on `kind`; `message` is fit to show. */
export class ApiError extends Error {
  constructor(
    readonly kind: FailureKind,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }

  /** Whether waiting and sending the same call again can help. */
  get isRetryable(): boolean {
    return RETRYABLE_KINDS.includes(this.kind);
  }
}

export function unreachableError(): ApiError {
  return new ApiError("unreachable", t("You're offline. That needs a connection."));
}

export function toApiError(error: unknown): ApiError {
  return error instanceof ApiError
    ? error
    : new ApiError("internal", t("Something went wrong. Try again."));
}

export function errorFromBody(body: unknown): ApiError {
  const parsed = errorBodySchema.safeParse(body);
  if (!parsed.success) return toApiError(parsed.error);
  const { code, message, ...details } = parsed.data.error;
  return new ApiError(code, message, details);
}
