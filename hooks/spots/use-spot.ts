import { spotsApi } from "@/core/api/spots";
import type { ApiError } from "@/lib/api/apiError";
import type { ShownSpot } from "@/lib/offline/shownSpots";
import { useIsOutboxLoaded } from "../outbox/use-outbox";
import { useApiQuery } from "../use-api-query";
import { useOfflineSpots } from "./use-offline-spots";

/** A read that the device may answer before the server does, in the shape that `QueryState` takes. */
export interface DeviceRead<Data> {
  data: Data | undefined;
  error: ApiError | null;
  isFetching: boolean;
  refetch: () => unknown;
}

/** One spot: from the outbox or the cache at once, and then from the server. */
export function useSpot(id: string): DeviceRead<ShownSpot> {
  const onDevice = useOfflineSpots().find((spot) => spot.id === id);
  const enabled = useIsOutboxLoaded() && !onDevice?.isWaiting;
  const { data, error, isFetching, refetch } = useApiQuery(
    spotsApi.getSpot,
    { params: { id } },
    { enabled },
  );
  if (onDevice?.isWaiting) return { data: onDevice, error: null, isFetching: false, refetch };
  const isOutdated = data && onDevice && onDevice.updatedAt > data.updatedAt;
  return { data: isOutdated ? onDevice : (data ?? onDevice), error, isFetching, refetch };
}
