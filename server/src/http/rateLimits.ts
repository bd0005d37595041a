import { promisify } from "node:util";
import type { NextFunction, Request, RequestHandler, Response } from "express";
import { rateLimit, type Options } from "express-rate-limit";
import type { Logger } from "pino";
import { Refusal } from "@/core/api/errors";
import { t } from "@/core/i18n";
import { MINUTE_MS } from "@/core/time";

/** Counted by each process. An address has room for a club of 40 that shares it. */
const REQUESTS_PER_MINUTE = { address: 12_000, user: 1200 };

function limiter(perMinute: number, options: Partial<Options> = {}): RequestHandler {
  return rateLimit({
    windowMs: MINUTE_MS,
    limit: Math.ceil(perMinute),
    legacyHeaders: false,
    // Any caller can send the forwarding headers that these checks take for a set-up mistake.
    validate: { xForwardedForHeader: false, forwardedHeader: false },
    handler: (_request, _response, next) =>
      next(
        new Refusal("too_fast", t("Too many requests. Try again in a minute."), {
          retryAfterS: 60,
        }),
      ),
    ...options,
  });
}

export function limitByAddress(factor: number): RequestHandler {
  return limiter(REQUESTS_PER_MINUTE.address * factor);
}

/** Says it once, since any caller can send such a header. */
export function warnOfUntrustedProxy(log: Logger): RequestHandler {
  let hasWarned = false;
  return ({ headers }, _response, next) => {
    if (!hasWarned && (headers["x-forwarded-for"] || headers.forwarded || headers["x-real-ip"])) {
      hasWarned = true;
      log.warn(
        "A request came through a proxy, but TRUST_PROXY is not set. If the proxy is yours, all guests share one address's limits until you set TRUST_PROXY=1.",
      );
    }
    next();
  };
}

export function limitByUser(
  factor: number,
): (userId: string, request: Request, response: Response) => Promise<void> {
  const limit = limiter(REQUESTS_PER_MINUTE.user * factor, {
    keyGenerator: (_request, response) => String(response.locals.userId),
  });
  return promisify(
    (userId: string, request: Request, response: Response, done: (error?: unknown) => void) => {
      response.locals.userId = userId;
      limit(request, response, done as NextFunction);
    },
  );
}
