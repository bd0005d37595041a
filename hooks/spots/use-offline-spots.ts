import { useEffect } from "react";
import { mapApi } from "@/core/api/map";
import type { LatLng } from "@/core/geo";
import { mergeSpots, toWaitingSpot, type ShownSpot } from "@/lib/offline/shownSpots";
import {
  CACHED_SPOT_COUNT,
  keepSpots,
  spotsCachedFor,
  useSpotCache,
} from "@/lib/offline/spotCache";
import { useOutboxState } from "@/lib/outbox/outboxState";
import { useGroupChoices } from "../groups/use-group-choices";
import { useQueued } from "../outbox/use-outbox";
import { useApiQuery } from "../use-api-query";
import { useDebounced } from "../use-debounced";
import { useAccountId, useUser } from "../use-user";

const VIEW_SETTLES_MS = 800;

/** The user's spots that the server's answers do not hold yet: waiting, or only just accepted. */
export function useQueuedSpots(): ShownSpot[] {
  const user = useUser();
  const queued = useQueued("spot");
  const justSynced = useOutboxState((state) => state.justSynced);
  return mergeSpots<ShownSpot>(
    justSynced,
    user ? queued.map((item) => toWaitingSpot(item, user)) : [],
  );
}

/** Every spot that is on the device, cached or queued. */
export function useOfflineSpots(): ShownSpot[] {
  const accountId = useAccountId();
  const cached = useSpotCache((cache) => spotsCachedFor(cache, accountId));
  return mergeSpots<ShownSpot>(cached, useQueuedSpots());
}

/** Readies the device for losing its signal: the spots nearest the view, and the user's groups. */
export function useKeepSpotsNear(centre: LatLng | null): void {
  // To about 100 m, so that a nudge of the map fetches nothing.
  const rounded = centre && `${centre.lat.toFixed(3)},${centre.lng.toFixed(3)}`;
  const settled = useDebounced(rounded, VIEW_SETTLES_MS) ?? rounded;
  const [lat, lng] = (settled ?? "0,0").split(",");
  const { data } = useApiQuery(
    mapApi.listNearby,
    { query: { lat, lng, limit: CACHED_SPOT_COUNT } },
    { enabled: settled !== null, isKeptOffline: false },
  );
  useEffect(() => {
    if (data) keepSpots(data.items.map(({ distanceM, ...spot }) => spot));
  }, [data]);
  useGroupChoices();
}
