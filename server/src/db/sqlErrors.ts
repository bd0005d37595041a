import { DrizzleQueryError } from "drizzle-orm";

const UNIQUE_VIOLATION = "23505";

/** The driver's own error, without Drizzle's wrapper, whose message holds the query's values. */
export function driverError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** The SQLSTATE of a failed query, or the system's code for a failed connection. */
export function errorCode(error: unknown): string | undefined {
  const cause = driverError(error);
  return cause instanceof Error && "code" in cause ? String(cause.code) : undefined;
}

export function isUniqueViolation(error: unknown): boolean {
  return errorCode(error) === UNIQUE_VIOLATION;
}

// Lost connection, shutdown, too many clients, deadlock, and the socket's own failures.
const PASSING_CODES =
  /^(08|57P|53300|40001|40P01|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH)/;
// node-postgres gives these no code.
const PASSING_MESSAGES =
  /^Connection terminated|timeout exceeded when trying to connect|is not queryable/;

/** Whether the same request may well succeed a moment later. */
export function isRetryableFailure(error: unknown): boolean {
  const cause = driverError(error);
  return (
    PASSING_CODES.test(errorCode(error) ?? "") ||
    (cause instanceof Error && PASSING_MESSAGES.test(cause.message))
  );
}
