import { profilesApi } from "@/core/api/profiles";
import type { Context } from "../../context";
import type { Feature } from "../../http/feature";
import { route } from "../../http/route";
import { getProfile, listProfileSpots, searchForagers } from "./profileReads";

export function profilesFeature({ db }: Context): Feature {
  return {
    routes: [
      route(profilesApi.searchForagers, ({ query }) => searchForagers(db, query)),
      route(profilesApi.getProfile, ({ viewerId, params }) => getProfile(db, viewerId, params.id)),
      route(profilesApi.listProfileSpots, ({ viewerId, params, query }) =>
        listProfileSpots(db, viewerId, params.id, query),
      ),
    ],
  };
}
