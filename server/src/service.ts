import compression from "compression";
import cors from "cors";
import express, { Router, type Express, type RequestHandler } from "express";
import { API_MARK_HEADER, API_PREFIX } from "@/core/api/endpoint";
import { notFound } from "@/core/api/errors";
import { SECOND_MS } from "@/core/time";
import type { Context } from "./context";
import type { Database } from "./db/database";
import { FEATURES } from "./features";
import { viewerFinder } from "./features/auth/sessions";
import { apiRouter } from "./http/apiRouter";
import { errorHandler } from "./http/errorHandler";
import { fairTurns, inTurn } from "./http/fairTurns";
import { openApiDocument } from "./http/openApi";
import { limitByAddress, warnOfUntrustedProxy } from "./http/rateLimits";
import { requestLog } from "./http/requestLog";
import { securityHeaders } from "./http/securityHeaders";
import { sendJson } from "./http/sendText";
import type { Job } from "./jobs";
import { speakCallersLanguage } from "./language";
import { createLog } from "./log";
import { createMailer } from "./mailer";
import { openRegionStore } from "./routing/regionStore";
import { readSettings, regionsDirectory, type Environment } from "./settings";

/** Plumward's server, put together but not yet listening. */
export interface Service {
  app: Express;
  jobs: Job[];
}

export async function createContext(
  { db, isShortOfRoom, changes }: Database,
  environment: Environment,
): Promise<Context> {
  const settings = readSettings(environment);
  return {
    db,
    isShortOfRoom,
    changes,
    now: () => new Date(),
    settings,
    environment,
    log: createLog(settings.LOG_LEVEL),
    mailer: createMailer(settings),
    regionStore: await openRegionStore(regionsDirectory(settings)),
    fetch,
  };
}

const markAsApi: RequestHandler = (_request, response, next) => {
  response.setHeader(API_MARK_HEADER, "1").setHeader("Cache-Control", "no-store");
  next();
};

export function createService(context: Context, serveWebApp?: RequestHandler): Service {
  const { settings, log, regionStore } = context;
  const features = FEATURES.map((feature) => feature(context));
  const routes = features.flatMap((feature) => feature.routes ?? []);
  const takeTurn = fairTurns(settings.RATE_LIMIT_FACTOR);
  let apiDocument: object | undefined;

  const guards = [
    ...(settings.TRUST_PROXY === 0 ? [warnOfUntrustedProxy(log)] : []),
    limitByAddress(settings.RATE_LIMIT_FACTOR),
  ];

  const api = Router();
  // Callers prove themselves by bearer token and never by cookie, so any origin may call.
  api.use(cors({ maxAge: 86_400, exposedHeaders: API_MARK_HEADER }), markAsApi, guards);
  api.get("/openapi.json", (_request, response) => {
    apiDocument ??= openApiDocument(
      routes.map((route) => route.endpoint),
      settings.PUBLIC_URL,
    );
    return sendJson(response, apiDocument);
  });
  api.use(apiRouter(context, routes, viewerFinder(context), takeTurn));

  const app = express();
  app.set("trust proxy", settings.TRUST_PROXY);
  app.set("etag", false);
  app.use(speakCallersLanguage, requestLog(log), securityHeaders(settings.PUBLIC_URL));
  app.use(API_PREFIX, api);
  app.use(compression(), guards);
  app.use(inTurn(takeTurn, Router().use(features.flatMap(({ pages }) => pages ?? []))));
  if (serveWebApp) app.use(serveWebApp);
  app.use(() => {
    throw notFound("page");
  });
  app.use(errorHandler(log));

  const regionsJob = {
    name: "load regions",
    everyMs: 3 * SECOND_MS,
    run: () => regionStore.refresh(),
  };
  return { app, jobs: [regionsJob, ...features.flatMap((feature) => feature.jobs ?? [])] };
}
