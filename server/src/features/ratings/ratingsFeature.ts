import { ratingsApi } from "@/core/api/ratings";
import type { Context } from "../../context";
import type { Feature } from "../../http/feature";
import { route } from "../../http/route";
import { rateSpot } from "./ratingWrites";

export function ratingsFeature(context: Context): Feature {
  return {
    routes: [
      route(ratingsApi.rateSpot, ({ viewerId, params, body }) =>
        rateSpot(context, viewerId, params.id, body),
      ),
    ],
  };
}
