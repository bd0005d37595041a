import { authApi } from "@/core/api/auth";
import { HOUR_MS } from "@/core/time";
import type { Context } from "../../context";
import type { Feature } from "../../http/feature";
import { route } from "../../http/route";
import { deleteOldAttempts } from "../../policy/attempts";
import { accountIdFor, createSession, deleteIdleSessions, deleteSession } from "./sessions";
import { deleteExpiredCodes, redeemCode, sendCode } from "./signInCodes";

export function authFeature(context: Context): Feature {
  return {
    routes: [
      route(authApi.requestCode, ({ body, request }) =>
        sendCode(context, body.email, request.ip ?? ""),
      ),
      route(authApi.verifyCode, async ({ body }) => {
        await redeemCode(context, body.email, body.code);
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
