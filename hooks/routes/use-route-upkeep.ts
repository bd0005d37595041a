import { useEffect } from "react";
import { routesApi } from "@/core/api/routes";
import { HOUR_MS, MINUTE_MS } from "@/core/time";
import { useDraft } from "@/lib/routes/draftStore";
import { keepListedRoutes, useKeptRoutes } from "@/lib/routes/keptRoutes";
import { followSpotNews, reviseStops } from "@/lib/routes/routeUpkeep";
import { newsOfStops } from "@/lib/routes/stopNews";
import { awaitsPlan } from "@/lib/routes/waypoints";
import { onSpotNews } from "@/lib/spots/spotNews";
import { useApiPages } from "../use-api-query";
import { useDraftPlanning } from "./use-draft-planning";

/** Loaded without scrolling, so that they are on the device before the signal goes. */
const PRELOADED_ROUTES = 50;

/** Keeps the draft and the saved routes on the device planned, whichever screen shows. */
export function useRouteUpkeep(): void {
  useEffect(() => onSpotNews(followSpotNews), []);
  useDraftPlanning(useDraft(awaitsPlan));
  // Whole routes are a large download, and a trip returns to the app at every stop.
  const { data, hasNextPage, isFetching, isStale, error, fetchNextPage, refetch } = useApiPages(
    routesApi.listRoutes,
    {},
    { isKeptOffline: false, freshForMs: HOUR_MS },
  );
  // A stale answer may have lost whole routes to the purge of one forgotten spot.
  const answer = isFetching || isStale || error ? undefined : data;
  const lacksPlan = useKeptRoutes(({ routes }) =>
    routes?.slice(0, PRELOADED_ROUTES).some(awaitsPlan),
  );

  useEffect(() => {
    if (!answer) return;
    reviseStops(newsOfStops(answer.flatMap(({ stops }) => stops)));
    keepListedRoutes(answer, hasNextPage);
    if (hasNextPage && answer.length < PRELOADED_ROUTES)
      void fetchNextPage({ cancelRefetch: false });
  }, [answer, hasNextPage, fetchNextPage]);

  useEffect(() => {
    if (lacksPlan) void refetch();
  }, [lacksPlan, refetch]);

  useEffect(() => {
    if (!error?.isRetryable) return;
    const timer = setTimeout(refetch, MINUTE_MS);
    return () => clearTimeout(timer);
  }, [error, refetch]);
}
