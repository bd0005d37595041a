import type { InfiniteData } from "@tanstack/react-query";
import { mapApi, type NearbyPage } from "@/core/api/map";
import { bboxAround, bboxContains, distanceM, type Bbox, type LatLng } from "@/core/geo";
import type { ApiError } from "@/lib/api/apiError";
import { isChosen, type SpotChoice } from "@/lib/map/spotChoice";
import { askedAtMsOf } from "@/lib/spots/answerWatch";
import {
  spotsOnDevice,
  useShownSpots,
  withOwnChanges,
  type SpotAnswer,
} from "@/lib/spots/shownSpots";
import type { ShownSpot } from "@/lib/spots/spotShapes";
import { useIsKept } from "../areas/use-is-kept";
import { useApiPagesAs } from "../use-api-query";
import { useIsOffline } from "../use-is-offline";
import { useSteadyValue } from "../use-steady";

export interface NearbySearch extends SpotChoice {
  origin: LatLng;
  bbox?: Bbox;
}

interface Listed {
  spots: ShownSpot[];
  total: number;
}

export interface NearbySpots extends Listed {
  isLoading: boolean;
  error: ApiError | null;
  retry: () => void;
  /** Set while there are more pages. */
  loadMore?: () => void;
}

function joinPages({ pages }: InfiniteData<NearbyPage>): Listed & SpotAnswer<ShownSpot> {
  return {
    spots: pages.flatMap(({ items }) => items),
    total: pages[0].total,
    askedAtMs: askedAtMsOf(pages[0]),
  };
}

/** Whole spots, nearest first, from the same sources as `useMapSpots`. */
export function useNearbySpots(given: NearbySearch, enabled = true): NearbySpots {
  const search = useSteadyValue(given);
  const { filters, origin, bbox, groupId } = search;
  const reach = filters?.radiusM ? bboxAround(origin, filters.radiusM) : bbox;
  const isOffline = useIsOffline();
  const { data, error, isFetching, hasNextPage, isPlaceholderData, fetchNextPage, refetch } =
    useApiPagesAs(
      joinPages,
      mapApi.listNearby,
      { query: { lat: origin.lat, lng: origin.lng, ...filters, bbox, groupId } },
      { enabled, keepsPrevious: !useIsKept(reach), isKeptOffline: false },
    );
  const shown = useShownSpots();

  const answer = isOffline ? undefined : data;
  const belongs = (spot: ShownSpot): boolean =>
    isChosen(spot, search) && (!bbox || bboxContains(bbox, spot));
  const listed = answer
    ? withOwnChanges(answer, shown, belongs).map((spot) => shown.byId.get(spot.id) ?? spot)
    : spotsOnDevice(shown).filter(belongs);
  const spots = listed
    .map((spot) => ({ spot, awayM: distanceM(origin, spot) }))
    .sort((a, b) => a.awayM - b.awayM)
    .map(({ spot }) => spot);
  const hasMore = answer && hasNextPage && !isPlaceholderData;

  return {
    spots,
    total: spots.length + (answer ? answer.total - answer.spots.length : 0),
    isLoading: !isOffline && (isFetching || (!data && !error)),
    error: isOffline || isFetching ? null : error,
    retry: () => void refetch(),
    loadMore: hasMore ? () => void fetchNextPage({ cancelRefetch: false }) : undefined,
  };
}
