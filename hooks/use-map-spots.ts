import { mapApi } from "@/core/api/map";
import type { LatLng } from "@/core/geo";
import { passesFilters, type SpotFilters } from "@/core/spotFilters";
import type { ApiError } from "@/lib/api/apiError";
import type { MapView } from "@/lib/map/camera";
import { indexSpots, marksIn, type MapMarks } from "@/lib/map/localClusters";
import { areaToLoad, type MapArea } from "@/lib/map/mapArea";
import type { ShownSpot } from "@/lib/offline/shownSpots";
import { useApiQuery } from "./use-api-query";
import { useDebounced } from "./use-debounced";
import { useIsOffline } from "./use-is-offline";
import { useOfflineSpots, useQueuedSpots } from "./use-offline-spots";
import { useSteadyValue } from "./use-steady";

const PAN_PAUSE_MS = 200;
const NOWHERE: MapArea = { bbox: [0, 0, 0, 0], zoom: 0 };

export interface SpotChoice {
  filters?: SpotFilters;
  /** Where the distance filter runs from. The map's centre by default. */
  origin?: LatLng | null;
  /** Only this group's spots. */
  groupId?: string;
}

export interface MapSpots extends MapMarks {
  isLoading: boolean;
  error: ApiError | null;
  retry: () => void;
}

/** The view once the map has stayed there for a moment, and the first one at once. */
export function useRestingView(view: MapView | null): MapView | null {
  return useDebounced(view, PAN_PAUSE_MS) ?? view;
}

/**
 * The markers and clusters of a view. They are the server's, with queued spots laid over them, or
 * those kept on the device for as long as the server has not answered.
 */
export function useMapSpots(view: MapView | null, choice: SpotChoice = {}): MapSpots {
  const resting = useRestingView(view);
  const area = useSteadyValue(resting ? areaToLoad(resting) : NOWHERE);
  const from = choice.filters?.radiusM ? (choice.origin ?? resting?.centre) : null;
  const { filters, origin, groupId } = useSteadyValue({
    filters: choice.filters ?? {},
    origin: from && { lat: from.lat, lng: from.lng },
    groupId: choice.groupId,
  });
  const isOffline = useIsOffline();
  const { data, error, isFetching, refetch } = useApiQuery(
    mapApi.getMap,
    { query: { ...area, ...filters, ...origin, groupId } },
    { enabled: resting !== null, keepsPrevious: true, isKeptOffline: false },
  );
  const kept = useOfflineSpots();
  const queued = useQueuedSpots();

  const isChosen = (spot: ShownSpot): boolean =>
    passesFilters(spot, filters, origin) && (!groupId || spot.groupId === groupId);
  // A queued spot is never clustered, so that its author can see that it is waiting.
  const isSettled = ({ id }: { id: string }): boolean => !queued.some((spot) => spot.id === id);
  const marks =
    data && !isOffline ? data : marksIn(indexSpots(kept.filter(isChosen).filter(isSettled)), area);

  return {
    spots: [...marks.spots.filter(isSettled), ...queued.filter(isChosen)],
    clusters: marks.clusters,
    isLoading: isFetching,
    error: isOffline ? null : error,
    retry: () => void refetch(),
  };
}
