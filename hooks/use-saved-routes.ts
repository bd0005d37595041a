import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { routesApi, type SavedRoute } from "@/core/api/routes";
import { keepRoutes, useKeptRoutes } from "@/lib/routes/keptRoutes";
import { useApiPages } from "./use-api-query";

type SavedRoutes = UseInfiniteQueryResult<SavedRoute[]>;

/** Loaded without scrolling, so that they are on the device before the signal goes. */
const PRELOADED_ROUTES = 50;

/** The server's saved routes, which it copies to the device, or those copies until it answers. */
export function useSavedRoutes(): SavedRoutes {
  const query = useApiPages(routesApi.listRoutes, {}, { isKeptOffline: false });
  const kept = useKeptRoutes(({ routes }) => routes);
  const { data, hasNextPage, isFetching, error, fetchNextPage } = query;
  const isAtRest = !isFetching && !error;

  useEffect(() => {
    if (!data || !isAtRest) return;
    if (hasNextPage && data.length < PRELOADED_ROUTES) void fetchNextPage({ cancelRefetch: false });
    else keepRoutes(data);
  }, [data, isAtRest, hasNextPage, fetchNextPage]);

  return { ...query, data: data ?? kept ?? undefined } as SavedRoutes;
}
