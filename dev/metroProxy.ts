import type { RequestHandler } from "express";
import { createProxyMiddleware } from "http-proxy-middleware";

/** Serves the app from Metro, so that in development too it shares an address with the API. */
export function metroProxy(metroUrl: string): RequestHandler {
  const proxy = createProxyMiddleware({ target: metroUrl });
  return (request, response, next) => {
    // Metro's development bundle evaluates code and opens sockets, which the release policy forbids.
    response.removeHeader("Content-Security-Policy");
    return proxy(request, response, next);
  };
}
