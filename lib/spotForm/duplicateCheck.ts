import { mapApi } from "@/core/api/map";
import { DUPLICATE_RADIUS_M, type NewSpot } from "@/core/api/spots";
import { distanceM } from "@/core/geo";
import { passesFilters } from "@/core/spotFilters";
import { callApiUntil } from "../api/client";
import { useConnection } from "../api/connection";
import { viewpointFrom } from "../map/viewpoint";
import { spotsOnDevice, useShownSpots, withOwnChanges } from "../spots/shownSpots";
import type { ShownSpot } from "../spots/spotShapes";

/** Out of the time that Save may take, leaving some for the save itself. */
const CHECK_WAIT_MS = 1200;

type Placed = Pick<NewSpot, "id" | "lat" | "lng" | "snackType">;

export function needsDuplicateCheck(spot: Placed, before: Placed | undefined): boolean {
  return spot.snackType !== before?.snackType || distanceM(spot, before) > 0;
}

/** The nearest other spot of the same type within reach. With no timely answer, the device's spots decide. */
export async function findDuplicate(spot: Placed): Promise<ShownSpot | undefined> {
  const filters = { types: [spot.snackType], radiusM: DUPLICATE_RADIUS_M };
  const isTwin = (other: ShownSpot): boolean =>
    other.id !== spot.id && passesFilters(other, filters, viewpointFrom(spot));
  let twins = spotsOnDevice().filter(isTwin);
  if (!useConnection.getState().isOffline) {
    const canceller = new AbortController();
    const timer = setTimeout(() => canceller.abort(), CHECK_WAIT_MS);
    const query = { lat: spot.lat, lng: spot.lng, ...filters, limit: 2 };
    const askedAtMs = Date.now();
    const answer = await callApiUntil(canceller.signal, mapApi.listNearby, { query }).catch(
      () => null,
    );
    clearTimeout(timer);
    if (answer)
      twins = withOwnChanges(
        { spots: answer.items.filter(isTwin), askedAtMs },
        useShownSpots.getState(),
        isTwin,
      );
  }
  return twins.sort((a, b) => distanceM(spot, a) - distanceM(spot, b))[0];
}
