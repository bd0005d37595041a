import type { RequestHandler } from "express";
import type { Logger } from "pino";

/** Logs the route's pattern and not the address, which can hold positions and invite codes. */
export function requestLog(log: Logger): RequestHandler {
  return (request, response, next) => {
    const startedAt = performance.now();
    response.once("finish", () =>
      log.info({
        method: request.method,
        route: (request.route as { path?: string } | undefined)?.path,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startedAt),
      }),
    );
    next();
  };
}
