import { accountApi } from "@/core/api/account";
import type { Context } from "../../context";
import type { Feature } from "../../http/feature";
import { route } from "../../http/route";
import { getUser, updateUser } from "./accountQueries";

export function accountFeature(context: Context): Feature {
  return {
    routes: [
      route(accountApi.getMe, ({ viewer }) => getUser(context, viewer)),
      route(accountApi.updateMe, ({ viewer, body }) => updateUser(context, viewer, body)),
    ],
  };
}
