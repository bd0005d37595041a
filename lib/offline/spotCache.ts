import { MAX_NEARBY_PAGE_SIZE } from "@/core/api/map";
import { spotsApi, type Spot } from "@/core/api/spots";
import { queryClient, queryKeyOf } from "../api/queryCache";
import { currentAccountId, onAccountChange } from "../session/sessionStore";
import { createStoredState } from "../storage/storedState";

export const CACHED_SPOT_COUNT = MAX_NEARBY_PAGE_SIZE;

// Android cannot read back a value over 2 MB.
const MAX_STORED_BYTES = 1_800_000;

interface SpotCache {
  accountId: string | null;
  spots: Spot[];
}

const NO_SPOTS: Spot[] = [];

/** The whole spots nearest the last view, for use offline. */
export const useSpotCache = createStoredState<SpotCache>("spots", {
  accountId: null,
  spots: NO_SPOTS,
});

export function spotsCachedFor(cache: SpotCache, accountId: string | null): Spot[] {
  return cache.accountId === accountId ? cache.spots : NO_SPOTS;
}

export function cachedSpots(): Spot[] {
  return spotsCachedFor(useSpotCache.getState(), currentAccountId());
}

/** Replaces the cache with as many of these as fit, from the first on. */
export function keepSpots(spots: Spot[]): void {
  const encoder = new TextEncoder();
  let room = MAX_STORED_BYTES;
  useSpotCache.setState({
    accountId: currentAccountId(),
    spots: spots.filter((spot) => (room -= encoder.encode(JSON.stringify(spot)).length) >= 0),
  });
}

/** Shows a spot at once, and offline, as a write has just left it. */
export function rememberSpot(spot: Spot): void {
  queryClient.setQueryData(
    queryKeyOf(currentAccountId(), spotsApi.getSpot, { params: { id: spot.id } }),
    spot,
  );
  keepSpots([spot, ...cachedSpots().filter(({ id }) => id !== spot.id)]);
}

onAccountChange((_accountId, previous) => {
  if (previous.accountId) keepSpots([]);
});
