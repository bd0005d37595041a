import { Router } from "express";
import { notFound, Refusal } from "@/core/api/errors";
import { t } from "@/core/i18n";
import type { Context } from "../context";
import { admit } from "./access";
import { callerOf, type TakeTurn } from "./fairTurns";
import { parseInput, readJson } from "./input";
import { limitByUser } from "./rateLimits";
import type { Route, Viewer } from "./route";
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

export function apiRouter(
  { settings }: Context,
  routes: Route[],
  findViewer: FindViewer,
  takeTurn: TakeTurn,
): Router {
  const router = Router();
  const limitUser = limitByUser(settings.RATE_LIMIT_FACTOR);
  const uploadOf = uploadDoor();

  // Fixed paths go first, so that /groups/join is never read as /groups/:id.
  for (const { endpoint, handle } of routes.toSorted(
    (a, b) => parameterCount(a) - parameterCount(b),
  )) {
    router[endpoint.method](endpoint.path, async (request, response) => {
      const viewer = admit(
        await identify(request.headers.authorization, findViewer),
        endpoint.access,
      );
      if (viewer) await limitUser(viewer.id, request, response);
      const input = {
        params: parseInput(endpoint.params, request.params),
        query: parseInput(endpoint.query, request.query),
        body: endpoint.body && parseInput(endpoint.body, await readJson(request, response)),
      };
      const caller = callerOf(request, viewer?.id);
      const endTurn = await takeTurn(caller);
      if (endpoint.upload) input.body = uploadOf({ caller, request, endTurn }, endpoint.upload);
      try {
        // A read whose caller has given up while it waited, as after a pan, is not worth doing.
        if (endpoint.method === "get" && request.socket.destroyed) return;
        const viewerId = viewer?.id ?? null;
        const answer = await handle({ ...input, viewer, viewerId, request, response, endTurn });
        if (endpoint.response) response.json(answer);
        else if (endpoint.download) response.type(endpoint.download).send(answer);
        else response.status(204).end();
      } finally {
        endTurn();
      }
    });
  }

  router.use(() => {
    throw notFound("endpoint");
  });
  return router;
}
