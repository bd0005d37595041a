import { mapApi } from "@/core/api/map";
import type { ApiClient } from "./apiClient";

/** How many spots the caller's map of the whole world shows, in markers and clusters together. */
export async function countOnWorldMap({ call }: ApiClient) {
  const { clusters, spots } = await call(mapApi.getMap, {
    query: { bbox: [-180, -90, 180, 90], zoom: 1 },
  });
  return clusters.reduce((sum, { count }) => sum + count, spots.length);
}
