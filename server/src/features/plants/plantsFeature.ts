import { plantsApi } from "@/core/api/plants";
import type { Context } from "../../context";
import type { Feature } from "../../http/feature";
import { route } from "../../http/route";
import { findPlants } from "./plantSearch";

export function plantsFeature({ db }: Context): Feature {
  return {
    routes: [
      route(plantsApi.searchPlants, async ({ viewerId, query: { q, lat, lng } }) => {
        const near = lat === undefined || lng === undefined ? undefined : { lat, lng };
        return { items: await findPlants(db, viewerId, q, near), nextCursor: null };
      }),
    ],
  };
}
