import express, { Router } from "express";
import {
  PROVIDERS,
  SOCIAL_START_PATH,
  socialSignInApi,
  socialStartQuery,
  type SocialStart,
} from "@/core/api/socialSignIn";
import { MINUTE_MS } from "@/core/time";
import type { Context } from "../../context";
import type { Feature } from "../../http/feature";
import { parseInput } from "../../http/input";
import { route } from "../../http/route";
import { deleteAbandonedSignIns, revokeLeftIdentities } from "./identityUpkeep";
import { setUpProviders } from "./providers";
import { beginTrip, CALLBACK_PATH, finishTrip } from "./providerTrips";
import { redeemTicket } from "./tickets";

export function socialSignInFeature(context: Context): Feature {
  const providers = setUpProviders(context);
  return {
    routes: [
      route(socialSignInApi.listProviders, () => ({
        items: PROVIDERS.filter((name) => providers[name]),
        nextCursor: null,
      })),
      route(socialSignInApi.redeemTicket, ({ body }) => redeemTicket(context, body)),
    ],
    pages: Router()
      .get(SOCIAL_START_PATH, async (request, response) => {
        const start = parseInput(socialStartQuery, request.query) as SocialStart;
        response.redirect(303, await beginTrip(context, providers, start));
      })
      .all(CALLBACK_PATH, express.urlencoded(), async (request, response) => {
        const answer = new URLSearchParams(request.body ?? request.query);
        response.redirect(303, await finishTrip(context, providers, answer));
      }),
    jobs: [
      {
        name: "forget abandoned sign-ins",
        everyMs: 10 * MINUTE_MS,
        run: () => deleteAbandonedSignIns(context),
      },
      {
        name: "revoke deleted accounts' sign-ins",
        everyMs: 10 * MINUTE_MS,
        run: () => revokeLeftIdentities(context, providers),
      },
    ],
  };
}
