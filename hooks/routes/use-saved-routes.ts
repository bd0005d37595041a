import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { routesApi, type SavedRoute } from "@/core/api/routes";
import { useKeptRoutes } from "@/lib/routes/keptRoutes";
import { useApiPages } from "../use-api-query";
import { useIsOffline } from "../use-is-offline";

type SavedRoutes = UseInfiniteQueryResult<SavedRoute[]>;

/** The server's saved routes, or the device's copies until it answers. */
export function useSavedRoutes(): SavedRoutes {
  const kept = useKeptRoutes(({ routes }) => routes);
  const query = useApiPages(routesApi.listRoutes, {}, { isKeptOffline: false });
  const routes = useIsOffline() || query.error ? (kept ?? query.data) : (query.data ?? kept);
  return { ...query, data: routes ?? undefined } as SavedRoutes;
}
