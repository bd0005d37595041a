import { mapApi } from "@/core/api/map";
import { DUPLICATE_RADIUS_M, type NewSpot } from "@/core/api/spots";
import { distanceM } from "@/core/geo";
import { passesFilters } from "@/core/spotFilters";
import { callApiUntil } from "../api/client";
import { viewpointFrom } from "../map/viewpoint";
import { useConnection } from "../network/connection";
import { mergeSpots, type ShownSpot } from "../offline/shownSpots";

/** Out of the time that Save may take, leaving some for the save itself. */
const CHECK_WAIT_MS = 1200;

type Placed = Pick<NewSpot, "id" | "lat" | "lng" | "snackType">;

export function needsDuplicateCheck(spot: Placed, before: Placed | undefined): boolean {
  return spot.snackType !== before?.snackType || distanceM(spot, before) > 0;
}

/** The nearest other spot of the same type within reach. With no timely answer, `onDevice` decides. */
export async function findDuplicate(
  spot: Placed,
  onDevice: ShownSpot[],
): Promise<ShownSpot | undefined> {
  const filters = { types: [spot.snackType], radiusM: DUPLICATE_RADIUS_M };
  let known = onDevice;
  if (!useConnection.getState().isOffline) {
    const canceller = new AbortController();
    const timer = setTimeout(() => canceller.abort(), CHECK_WAIT_MS);
    const query = { lat: spot.lat, lng: spot.lng, ...filters, limit: 2 };
    known = await callApiUntil(canceller.signal, mapApi.listNearby, { query }).then(
      ({ items }) =>
        mergeSpots<ShownSpot>(
          items,
          onDevice.filter(({ isWaiting }) => isWaiting),
        ),
      () => onDevice,
    );
    clearTimeout(timer);
  }
  return known
    .filter((other) => other.id !== spot.id && passesFilters(other, filters, viewpointFrom(spot)))
    .sort((a, b) => distanceM(spot, a) - distanceM(spot, b))[0];
}
