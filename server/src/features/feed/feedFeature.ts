import { feedApi } from "@/core/api/feed";
import type { Context } from "../../context";
import type { Feature } from "../../http/feature";
import { route } from "../../http/route";
import { listFeed } from "./feedReads";

export function feedFeature({ db }: Context): Feature {
  return {
    routes: [route(feedApi.listFeed, ({ viewerId, query }) => listFeed(db, viewerId, query))],
  };
}
