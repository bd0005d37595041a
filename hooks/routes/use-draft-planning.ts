import { useQuery } from "@tanstack/react-query";
import { routesApi } from "@/core/api/routes";
import type { ApiError } from "@/lib/api/apiError";
import { queryKeyOf } from "@/lib/api/queryCache";
import { useDraft } from "@/lib/routes/draftStore";
import { workOutDraft } from "@/lib/routes/planning";
import { useAccountId } from "../use-user";

export interface DraftPlanning {
  error: ApiError | null;
  retry: () => void;
}

/** Works the route out when it comes to be wanted, and then after each change or reconnection. */
export function useDraftPlanning(isWanted: boolean): DraftPlanning {
  const edition = useDraft((draft) => draft.edition);
  const { error, isFetching, refetch } = useQuery({
    queryKey: [...queryKeyOf(useAccountId(), routesApi.planItinerary), { edition }],
    // The answer goes into the draft, which outlives a restart, so there is nothing to cache.
    queryFn: ({ signal }) => workOutDraft(signal).then(() => null),
    enabled: useDraft((draft) => draft.stops.length > 0),
    subscribed: isWanted,
    staleTime: 0,
    gcTime: 0,
    meta: { isKeptOffline: false },
  });
  return { error: isFetching ? null : error, retry: () => void refetch() };
}
