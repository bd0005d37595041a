import { z } from "zod";
import { MAX_NEARBY_PAGE_SIZE } from "@/core/api/map";
import { spotsApi, type Spot } from "@/core/api/spots";
import { queryClient, queryKeyOf } from "../api/queryCache";
import { currentAccountId } from "../session/sessionStore";
import { createStoredState } from "../storage/storedState";
import { mergeSpots } from "./shownSpots";

export const CACHED_SPOT_COUNT = MAX_NEARBY_PAGE_SIZE;

// Android cannot read back a value over 2 MB.
const MAX_STORED_BYTES = 1_800_000;

interface SpotCache {
  accountId: string | null;
  spots: Spot[];
}

const NO_SPOTS: Spot[] = [];

/** The whole spots nearest the last view, for use offline. */
export const useSpotCache = createStoredState({
  name: "spots",
  scope: "signIn",
  schema: z.custom<SpotCache>(),
  initial: { accountId: null, spots: NO_SPOTS },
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

/** Adds spots ahead of those already kept. Of two with one id, the later wins. */
export function addToCache(written: Spot[]): void {
  const ids = new Set(written.map(({ id }) => id));
  keepSpots([...mergeSpots([], written), ...cachedSpots().filter(({ id }) => !ids.has(id))]);
}

/** Has a spot's own screen show it as a write has just left it, with no wait for a reload. */
export function showWrittenSpot(spot: Spot): void {
  queryClient.setQueryData(
    queryKeyOf(currentAccountId(), spotsApi.getSpot, { params: { id: spot.id } }),
    spot,
  );
}
