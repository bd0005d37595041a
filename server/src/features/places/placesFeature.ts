import { placesApi } from "@/core/api/places";
import type { Context } from "../../context";
import type { Feature } from "../../http/feature";
import { route } from "../../http/route";
import { namePlace } from "./placeNames";
import { searchPlaces } from "./placeSearch";

export function placesFeature({ regionStore }: Context): Feature {
  return {
    routes: [
      route(placesApi.searchPlaces, ({ query: { q, lat, lng } }) => {
        const near = lat === undefined || lng === undefined ? undefined : { lat, lng };
        return { items: searchPlaces(regionStore.regions(), q, near), nextCursor: null };
      }),
      route(placesApi.namePlace, ({ query }) => ({
        name: namePlace(regionStore.regions(), query),
      })),
    ],
  };
}
