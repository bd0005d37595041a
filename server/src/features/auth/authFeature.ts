import { authApi } from "@/core/api/auth";
import { Refusal } from "@/core/api/errors";
import { t } from "@/core/i18n";
import { HOUR_MS } from "@/core/time";
import type { Context } from "../../context";
import type { Feature } from "../../http/feature";
import { route } from "../../http/route";
import { deleteOldAttempts } from "../../policy/attempts";
import { accountIdFor, createSession, deleteIdleSessions, deleteSession } from "./sessions";
import { deleteExpiredCodes, redeemCode, sendCode } from "./signInCodes";
import { redeemLink } from "./signInLinks";

export function authFeature(context: Context): Feature {
  return {
    routes: [
      route(authApi.requestCode, ({ body, request, endTurn }) => {
        endTurn();
        return sendCode(context, body.email, request.ip ?? "");
      }),
      route(authApi.verifyCode, async ({ body }) => {
        await redeemCode(context, body.email, body.code);
        return createSession(context, await accountIdFor(context, body.email));
      }),
      route(authApi.verifyLink, async ({ body, request }) => {
        if (request.headers.authorization)
          throw new Refusal("conflict", t("You are already signed in. Sign out to use this link."));
        await redeemLink(context, body);
        return createSession(context, await accountIdFor(context, body.email));
      }),
      route(authApi.signOut, ({ viewer }) => deleteSession(context, viewer.tokenHash)),
    ],
    jobs: [
      {
        name: "forget old sign-ins",
        everyMs: HOUR_MS,
        async run() {
          await deleteExpiredCodes(context);
          await deleteIdleSessions(context);
          await deleteOldAttempts(context.db, context.now());
        },
      },
    ],
  };
}
