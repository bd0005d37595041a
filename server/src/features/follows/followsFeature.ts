import { followsApi } from "@/core/api/follows";
import type { Context } from "../../context";
import type { Feature } from "../../http/feature";
import { route } from "../../http/route";
import { listRelated } from "./followReads";
import { block, follow, unblock, unfollow } from "./followWrites";

export function followsFeature(context: Context): Feature {
  const { db } = context;
  return {
    routes: [
      route(followsApi.follow, ({ viewerId, params }) => follow(context, viewerId, params.userId)),
      route(followsApi.unfollow, ({ viewerId, params }) =>
        unfollow(context, viewerId, params.userId),
      ),
      route(followsApi.listFollowers, ({ params, query }) =>
        listRelated(db, "followers", params.id, query),
      ),
      route(followsApi.listFollowing, ({ params, query }) =>
        listRelated(db, "following", params.id, query),
      ),
      route(followsApi.block, ({ viewerId, params }) => block(context, viewerId, params.userId)),
      route(followsApi.unblock, ({ viewerId, params }) =>
        unblock(context, viewerId, params.userId),
      ),
      route(followsApi.listBlocked, ({ viewerId, query }) =>
        listRelated(db, "blocked", viewerId, query),
      ),
    ],
  };
}
