import { mapApi } from "@/core/api/map";
import type { ApiError } from "@/lib/api/apiError";
import type { MapView } from "@/lib/map/camera";
import { marksIn, type MapMarks } from "@/lib/map/localClusters";
import { areaToLoad, type MapArea } from "@/lib/map/mapArea";
import { isChosen, type SpotChoice } from "@/lib/map/spotChoice";
import { askedAtMsOf } from "@/lib/spots/answerWatch";
import { spotsOnDevice, useShownSpots, withOwnChanges } from "@/lib/spots/shownSpots";
import type { ShownSpot } from "@/lib/spots/spotShapes";
import { useIsKept } from "../areas/use-is-kept";
import { useApiQuery } from "../use-api-query";
import { useDebounced } from "../use-debounced";
import { useIsOffline } from "../use-is-offline";
import { useSteadyValue } from "../use-steady";

const PAN_PAUSE_MS = 200;
/** Further than a pinch goes, as from the world to the user. */
const LEAP_ZOOM_STEPS = 5;
const NOWHERE: MapArea = { bbox: [0, 0, 0, 0], zoom: 0 };

export interface MapSpots extends MapMarks {
  isLoading: boolean;
  error: ApiError | null;
  retry: () => void;
}

/** The view once the map has stayed there for a moment, and at once the first view, or one after a leap. */
export function useRestingView(view: MapView | null): MapView | null {
  const rested = useDebounced(view, PAN_PAUSE_MS);
  return rested && !(view && view.zoom > rested.zoom + LEAP_ZOOM_STEPS) ? rested : view;
}

/**
 * The markers and clusters of a view. They are the server's, with queued spots laid over them, or
 * those kept on the device for as long as the server has not answered.
 */
export function useMapSpots(view: MapView | null, given: SpotChoice = {}): MapSpots {
  const resting = useRestingView(view);
  const area = useSteadyValue(resting ? areaToLoad(resting) : NOWHERE);
  const choice = useSteadyValue({
    ...given,
    origin: given.filters?.radiusM ? given.origin : undefined,
  });
  const { filters, origin, groupId } = choice;
  const isOffline = useIsOffline();
  const { data, error, isFetching, refetch } = useApiQuery(
    mapApi.getMap,
    { query: { ...area, ...filters, lat: origin?.lat, lng: origin?.lng, groupId } },
    { enabled: resting !== null, keepsPrevious: !useIsKept(area.bbox), isKeptOffline: false },
  );
  const shown = useShownSpots();

  const answer = isOffline ? undefined : data;
  const belongs = (spot: ShownSpot): boolean => isChosen(spot, choice);
  // A queued spot is never clustered, so that its author can see that it is waiting.
  const marks: MapMarks =
    answer ??
    marksIn(
      spotsOnDevice(shown).filter((spot) => !spot.isWaiting && belongs(spot)),
      area,
    );
  const askedAtMs = answer ? askedAtMsOf(answer) : Infinity;

  return {
    spots: withOwnChanges({ spots: marks.spots, askedAtMs }, shown, belongs),
    clusters: marks.clusters,
    isLoading: isFetching,
    error: isOffline || isFetching ? null : error,
    retry: () => void refetch(),
  };
}
