import { leaderboardsApi } from "@/core/api/leaderboards";
import type { Context } from "../../context";
import type { Feature } from "../../http/feature";
import { route } from "../../http/route";
import { getOwnStanding, listStandings } from "./standings";

export function leaderboardsFeature(context: Context): Feature {
  return {
    routes: [
      route(leaderboardsApi.listStandings, ({ viewerId, query }) =>
        listStandings(context, viewerId, query),
      ),
      route(leaderboardsApi.getOwnStanding, async ({ viewerId, query }) => ({
        standing: await getOwnStanding(context, viewerId, query),
      })),
    ],
  };
}
