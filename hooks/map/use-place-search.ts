import { placesApi } from "@/core/api/places";
import { MAX_PLANT_QUERY_LENGTH, plantsApi } from "@/core/api/plants";
import type { LatLng } from "@/core/geo";
import type { ApiError } from "@/lib/api/apiError";
import { orderResults, type SearchResult } from "@/lib/map/searchResults";
import { useApiQuery } from "../use-api-query";
import { useDebounced } from "../use-debounced";

const TYPING_PAUSE_MS = 150;

export interface PlaceSearchState {
  /** While `isSearching`, those for an earlier text. */
  results: SearchResult[] | undefined;
  error: ApiError | null;
  isSearching: boolean;
  retry: () => void;
}

export function usePlaceSearch(
  text: string,
  near: LatLng | null | undefined,
  findsPlants: boolean,
): PlaceSearchState {
  const wanted = text.trim();
  const q = useDebounced(wanted, TYPING_PAUSE_MS);
  const enabled = q !== "" && wanted !== "";
  // A kilometre is near enough for ranking.
  const query = { q, lat: near?.lat.toFixed(2), lng: near?.lng.toFixed(2) };
  const options = { keepsPrevious: enabled, isKeptOffline: false };
  const places = useApiQuery(placesApi.searchPlaces, { query }, { ...options, enabled });
  const seeksPlants = enabled && findsPlants && q.length <= MAX_PLANT_QUERY_LENGTH;
  // A spot that was just dropped changes what grows nearby.
  const plants = useApiQuery(
    plantsApi.searchPlants,
    { query },
    { ...options, enabled: seeksPlants, freshForMs: 0 },
  );
  const foundPlants = (seeksPlants && plants.data?.items) || [];
  return {
    results: enabled && places.data ? orderResults(q, places.data.items, foundPlants) : undefined,
    error: enabled ? places.error : null,
    isSearching: wanted !== "" && (q !== wanted || places.isFetching || plants.isFetching),
    retry() {
      void places.refetch();
      if (seeksPlants) void plants.refetch();
    },
  };
}
