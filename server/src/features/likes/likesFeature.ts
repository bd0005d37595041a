import { likesApi } from "@/core/api/likes";
import type { Context } from "../../context";
import type { Feature } from "../../http/feature";
import { route } from "../../http/route";
import { setLike } from "./likeWrites";

export function likesFeature(context: Context): Feature {
  return {
    routes: [
      route(likesApi.likeSpot, ({ viewerId, params }) =>
        setLike(context, viewerId, params.id, true),
      ),
      route(likesApi.unlikeSpot, ({ viewerId, params }) =>
        setLike(context, viewerId, params.id, false),
      ),
    ],
  };
}
