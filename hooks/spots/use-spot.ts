import { spotsApi } from "@/core/api/spots";
import type { ApiError } from "@/lib/api/apiError";
import { useShownSpots } from "@/lib/spots/shownSpots";
import type { ShownSpot } from "@/lib/spots/spotShapes";
import { useIsOutboxLoaded } from "../outbox/use-outbox";
import { useApiQuery } from "../use-api-query";

/** A read that the device may answer before the server does, in the shape that `QueryState` takes. */
export interface DeviceRead<Data> {
  data: Data | undefined;
  error: ApiError | null;
  isFetching: boolean;
  refetch: () => unknown;
}

/** One spot: as the device has it, which a read from the server then puts right. */
export function useSpot(id: string): DeviceRead<ShownSpot> {
  const onDevice = useShownSpots(({ byId }) => byId.get(id));
  const isOutboxLoaded = useIsOutboxLoaded();
  const enabled = isOutboxLoaded && !onDevice?.isWaiting;
  const { data, error, isFetching, refetch } = useApiQuery(
    spotsApi.getSpot,
    { params: { id } },
    { enabled, isKeptOffline: false },
  );
  if (onDevice?.isWaiting) return { data: onDevice, error: null, isFetching: false, refetch };
  return { data: onDevice ?? data, error, isFetching: isFetching || !isOutboxLoaded, refetch };
}
