import { suggestionsApi } from "@/core/api/suggestions";
import { tierAllowance } from "@/core/tierLimits";
import type { Context } from "../../context";
import type { Feature } from "../../http/feature";
import { route } from "../../http/route";
import { candidateReads } from "./candidates";
import { suggestLoop } from "./suggestLoop";

export function suggestionsFeature(context: Context): Feature {
  const reads = candidateReads(context);
  return {
    routes: [
      route(suggestionsApi.suggestLoop, ({ viewer, viewerId, body }) => {
        const maxStops = tierAllowance("routeStops", viewer.isPremium);
        return suggestLoop(context, reads, { ...body, viewerId }, maxStops);
      }),
    ],
  };
}
