import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";
import { ERROR_STATUS, Refusal, type ErrorBody } from "@/core/api/errors";
import { t } from "@/core/i18n";
import { errorCode, isDiskFull, isRetryableFailure } from "../db/sqlErrors";

export function diskFullRefusal(): Refusal {
  return new Refusal(
    "unavailable",
    t("The server's disk is full, so nothing can be saved for now. Try again later."),
    { retryAfterS: 60 },
  );
}

function toRefusal(err: unknown, log: Logger): Refusal {
  if (err instanceof Refusal) return err;
  // Express marks what it cannot read, such as a broken address or form, with a status of its own.
  if (err instanceof Error && "statusCode" in err && Number(err.statusCode) < 500) {
    return new Refusal(
      err.statusCode === 413 ? "too_large" : "invalid",
      t("That request cannot be read."),
    );
  }
  // The job that watches the disk logs this once.
  if (isDiskFull(err)) return diskFullRefusal();
  log.error({ err }, "A request failed");
  if (errorCode(err) === "ENOSPC") return diskFullRefusal();
  return isRetryableFailure(err)
    ? new Refusal("unavailable", t("Plumward is briefly unavailable. Try again in a moment."), {
        retryAfterS: 5,
      })
    : new Refusal("internal", t("Something went wrong on our side. Try again."));
}

/** The one place where a thrown error becomes an answer. */
export function errorHandler(log: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const { code, message, details } = toRefusal(error, log);
    if (response.headersSent) return void response.destroy();
    if (details.retryAfterS) response.set("Retry-After", String(details.retryAfterS));
    response
      .status(ERROR_STATUS[code])
      .set("Cache-Control", "no-store")
      .json({ error: { code, message, ...details } } satisfies ErrorBody);
  };
}
