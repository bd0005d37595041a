import type { RequestHandler } from "express";
import { MemoryStore, type Options } from "express-rate-limit";
import type { Logger } from "pino";
import { Refusal } from "@/core/api/errors";
import { t } from "@/core/i18n";
import { MINUTE_MS } from "@/core/time";
import { callerOf } from "./fairTurns";

/** Counted by each process. An address has room for a club of 40 that shares it. */
const REQUESTS_PER_MINUTE = { address: 12_000, user: 1200 };

/** Counts one request of a caller, and refuses it if that is one too many. */
type Limit = (caller: string) => Promise<void>;

function limiter(perMinute: number): Limit {
  // The library's middleware does several times the work of its store.
  const store = new MemoryStore();
  store.init({ windowMs: MINUTE_MS } as Options);
  return async (caller) => {
    if ((await store.increment(caller)).totalHits <= Math.ceil(perMinute)) return;
    throw new Refusal("too_fast", t("Too many requests. Try again in a minute."), {
      retryAfterS: 60,
    });
  };
}

export function limitByAddress(factor: number): RequestHandler {
  const limit = limiter(REQUESTS_PER_MINUTE.address * factor);
  return async (request, _response, next) => {
    await limit(callerOf(request));
    next();
  };
}

export function limitByUser(factor: number): Limit {
  return limiter(REQUESTS_PER_MINUTE.user * factor);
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
