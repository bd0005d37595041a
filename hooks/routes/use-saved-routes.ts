import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { routesApi, type SavedRoute } from "@/core/api/routes";
import { keepListedRoutes, useKeptRoutes } from "@/lib/routes/keptRoutes";
import { useApiPages } from "../use-api-query";
import { useIsOffline } from "../use-is-offline";
import { useToday } from "../use-today";

type SavedRoutes = UseInfiniteQueryResult<SavedRoute[]>;

/** Loaded without scrolling, so that they are on the device before the signal goes. */
const PRELOADED_ROUTES = 50;

/** The server's saved routes, which it copies to the device, or those copies until it answers. */
export function useSavedRoutes(refresh: "always" | "daily" = "always"): SavedRoutes {
  const isOffline = useIsOffline();
  const today = useToday();
  const { routes: kept, refreshedOn } = useKeptRoutes();
  const enabled = refresh === "always" || refreshedOn !== today;
  const query = useApiPages(routesApi.listRoutes, {}, { enabled, isKeptOffline: false });
  const { data, hasNextPage, isFetching, isStale, error, fetchNextPage } = query;
  // A stale answer may have lost whole routes to the purge of one forgotten spot.
  const answer = enabled && !isFetching && !isStale && !error ? data : undefined;

  useEffect(() => {
    if (!answer) return;
    keepListedRoutes(answer, hasNextPage);
    if (hasNextPage && answer.length < PRELOADED_ROUTES)
      void fetchNextPage({ cancelRefetch: false });
    else useKeptRoutes.setState({ refreshedOn: today });
  }, [answer, hasNextPage, fetchNextPage, today]);

  const routes = isOffline ? (kept ?? data) : (data ?? kept);
  return { ...query, data: routes ?? undefined } as SavedRoutes;
}
