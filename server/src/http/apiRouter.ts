import { Router, type Request, type RequestHandler, type Response } from "express";
import { notFound, Refusal } from "@/core/api/errors";
import { t } from "@/core/i18n";
import type { Context } from "../context";
import { admit } from "./access";
import { callerOf, type TakeTurn } from "./fairTurns";
import { parseInput, readJson } from "./input";
import { limitByUser } from "./rateLimits";
import type { Route, Viewer } from "./route";
import { sendJson, sendText } from "./sendText";
import { uploadDoor } from "./uploads";

export type FindViewer = (token: string) => Promise<Viewer | undefined>;

async function identify(
  authorization: string | undefined,
  findViewer: FindViewer,
): Promise<Viewer | null> {
  if (!authorization) return null;
  const viewer = await findViewer(authorization.replace(/^Bearer +/i, ""));
  if (!viewer) throw new Refusal("not_signed_in", t("Your sign-in has ended. Sign in again."));
  return viewer;
}

function parameterCount({ endpoint }: Route): number {
  return endpoint.path.split(":").length;
}

/** The first part of a path: "spots" of /spots/:id/photos. */
function subjectOf(path: string): string | undefined {
  return path.split("/", 2)[1]?.toLowerCase();
}

export function apiRouter(
  { settings }: Context,
  routes: Route[],
  findViewer: FindViewer,
  takeTurn: TakeTurn,
): RequestHandler {
  const limitUser = limitByUser(settings.RATE_LIMIT_FACTOR);
  const uploadOf = uploadDoor();

  async function serve(
    { endpoint, handle }: Route,
    request: Request,
    response: Response,
  ): Promise<void> {
    const viewer = admit(
      await identify(request.headers.authorization, findViewer),
      endpoint.access,
    );
    if (viewer) await limitUser(viewer.id);
    const input = {
      params: endpoint.params && parseInput(endpoint.params, request.params),
      query: endpoint.query && parseInput(endpoint.query, request.query),
      body: endpoint.body && parseInput(endpoint.body, await readJson(request, response)),
    };
    const caller = callerOf(request, viewer?.id);
    const isRead = endpoint.method === "get";
    const endTurn = await takeTurn(caller, { isRead });
    if (endpoint.upload) input.body = uploadOf({ caller, request, endTurn }, endpoint.upload);
    try {
      // A read whose caller has given up while it waited, as after a pan, is not worth doing.
      if (isRead && request.socket.destroyed) return;
      const viewerId = viewer?.id ?? null;
      const answer = await handle({ viewer, viewerId, request, response, endTurn, ...input });
      if (endpoint.response) await sendJson(response, answer);
      else if (!endpoint.download) response.status(204).end();
      else if (typeof answer === "string") await sendText(response, endpoint.download, answer);
      else response.type(endpoint.download).send(answer);
    } finally {
      endTurn();
    }
  }

  // A router tries its paths one by one, so each subject has its own.
  const routers = new Map<string | undefined, Router>();
  // Fixed paths go first, so that /groups/join is never read as /groups/:id.
  for (const route of routes.toSorted((a, b) => parameterCount(a) - parameterCount(b))) {
    const { method, path } = route.endpoint;
    const router = routers.get(subjectOf(path)) ?? Router();
    routers.set(subjectOf(path), router);
    router[method](path, (request, response) => serve(route, request, response));
  }

  return (request, response, next) => {
    const refuse = (error?: unknown): void => next(error ?? notFound("endpoint"));
    const router = routers.get(subjectOf(request.path));
    if (router) router(request, response, refuse);
    else refuse();
  };
}
