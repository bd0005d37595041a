import { DrizzleQueryError } from "drizzle-orm";

const UNIQUE_VIOLATION = "23505";
const NO_SPACE = "53100";
const READ_ONLY = "25006";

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

export const DISK_FULL =
  "Nothing can be saved: the database's disk is full or nearly full, or it is read-only. Free some space.";

/** The embedded database turns read-only before its disk is full, as hosted ones do. */
export function isDiskFull(error: unknown): boolean {
  return [NO_SPACE, READ_ONLY].includes(errorCode(error) ?? "");
}

/** One line for the operator. */
export function reasonOf(thrown: unknown): string {
  if (isDiskFull(thrown)) return DISK_FULL;
  const error = driverError(thrown);
  const reason = (error instanceof Error && error.message) || errorCode(error) || String(error);
  return reason.split("\n")[0];
}

// Lost connection, shutdown, time limit, too many clients, deadlock, and the socket's own failures.
const PASSING_CODES =
  /^(08|57P|57014|53300|40001|40P01|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH)/;
// node-postgres gives these no code.
const PASSING_MESSAGES =
  /^Connection terminated|timeout exceeded when trying to connect|Query read timeout|is not queryable/;

/** Whether the same request may well succeed a moment later. */
export function isRetryableFailure(error: unknown): boolean {
  const cause = driverError(error);
  return (
    PASSING_CODES.test(errorCode(error) ?? "") ||
    (cause instanceof Error && PASSING_MESSAGES.test(cause.message))
  );
}
