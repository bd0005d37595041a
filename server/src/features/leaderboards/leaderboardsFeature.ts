import { leaderboardsApi } from "@/core/api/leaderboards";
import type { Context } from "../../context";
import type { Feature } from "../../http/feature";
import { route } from "../../http/route";
import { listStandings } from "./standings";

export function leaderboardsFeature(context: Context): Feature {
  return {
    routes: [
      route(leaderboardsApi.listStandings, ({ viewerId, query }) =>
        listStandings(context, viewerId, query),
      ),
    ],
  };
}
