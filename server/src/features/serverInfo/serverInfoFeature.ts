import { serverInfoApi } from "@/core/api/serverInfo";
import type { Context } from "../../context";
import type { Feature } from "../../http/feature";
import { route } from "../../http/route";
import { findHomeArea } from "./homeArea";

export function serverInfoFeature(context: Context): Feature {
  return {
    routes: [
      route(serverInfoApi.getServerInfo, async () => ({
        operatorName: context.settings.OPERATOR_NAME ?? null,
        isEveryonePremium: context.settings.EVERYONE_PREMIUM,
        homeArea: await findHomeArea(context),
      })),
    ],
  };
}
