import { placesApi, type Place } from "@/core/api/places";
import type { LatLng } from "@/core/geo";
import type { ApiError } from "@/lib/api/apiError";
import { useApiQuery } from "../use-api-query";
import { useDebounced } from "../use-debounced";

const TYPING_PAUSE_MS = 150;

export interface PlaceSearchState {
  /** While `isSearching`, those for an earlier text. */
  places: Place[] | undefined;
  error: ApiError | null;
  isSearching: boolean;
  retry: () => void;
}

export function usePlaceSearch(text: string, near?: LatLng | null): PlaceSearchState {
  const wanted = text.trim();
  const q = useDebounced(wanted, TYPING_PAUSE_MS);
  const enabled = q !== "" && wanted !== "";
  // A kilometre is near enough for ranking.
  const query = { q, lat: near?.lat.toFixed(2), lng: near?.lng.toFixed(2) };
  const { data, error, isFetching, refetch } = useApiQuery(
    placesApi.searchPlaces,
    { query },
    { enabled, keepsPrevious: enabled, isKeptOffline: false },
  );
  return {
    places: enabled ? data?.items : undefined,
    error: enabled ? error : null,
    isSearching: wanted !== "" && (q !== wanted || isFetching),
    retry: () => void refetch(),
  };
}
