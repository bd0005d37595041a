import type { RequestHandler } from "express";
import { createProxyMiddleware } from "http-proxy-middleware";

/** A release that was once served at this address has left a worker, which would go on showing it. */
const PARTING_WORKER = "skipWaiting(); onactivate = () => registration.unregister();";

/** Serves the app from Metro, so that in development too it shares an address with the API. */
export function metroProxy(metroUrl: string): RequestHandler {
  const proxy = createProxyMiddleware({ target: metroUrl });
  return (request, response, next) => {
    if (request.path === "/service-worker.js") return void response.type("js").send(PARTING_WORKER);
    // Metro's development bundle evaluates code and opens sockets, which the release policy forbids.
    response.removeHeader("Content-Security-Policy");
    return proxy(request, response, next);
  };
}
