import { Router } from "express";
import { notFound, Refusal } from "@/core/api/errors";
import { t } from "@/core/i18n";
import type { Context } from "../context";
import { admit } from "./access";
import { bodyReader, parseInput } from "./input";
import { limitByUser } from "./rateLimits";
import type { Route, Viewer } from "./route";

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

export function apiRouter({ settings }: Context, routes: Route[], findViewer: FindViewer): Router {
  const router = Router();
  const limitUser = limitByUser(settings.RATE_LIMIT_FACTOR);

  // Fixed paths go first, so that /groups/join is never read as /groups/:id.
  for (const { endpoint, handle } of routes.toSorted(
    (a, b) => parameterCount(a) - parameterCount(b),
  )) {
    const readBody = bodyReader(endpoint);
    router[endpoint.method](endpoint.path, async (request, response) => {
      const viewer = admit(
        await identify(request.headers.authorization, findViewer),
        endpoint.access,
      );
      if (viewer) await limitUser(viewer.id, request, response);
      const answer = await handle({
        params: parseInput(endpoint.params, request.params),
        query: parseInput(endpoint.query, request.query),
        body: await readBody(request, response),
        viewer,
        viewerId: viewer?.id ?? null,
        request,
        response,
      });
      if (endpoint.response) response.json(answer);
      else if (endpoint.download) response.type(endpoint.download).send(answer);
      else response.status(204).end();
    });
  }

  router.use(() => {
    throw notFound("endpoint");
  });
  return router;
}
