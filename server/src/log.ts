import { pino, type DestinationStream, type Logger } from "pino";
import { driverError, errorCode } from "./db/sqlErrors";

/** Messages of the database and the mail server quote users' values, so their code stands in. */
function describeError(thrown: unknown): object {
  const error = driverError(thrown);
  if (!(error instanceof Error)) return { type: typeof error };
  const code = errorCode(error);
  return {
    type: error.name,
    code,
    message: code === undefined ? error.message : undefined,
    stack: error.stack?.replace(error.message, "").match(/(?<=^ {4}at ).*/gm),
  };
}

/** JSON lines. Log an error as `{ err }`, and never a token, code, email address or position. */
export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      base: { pid: process.pid },
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: describeError },
    },
    destination,
  );
}
