import type { LatLng } from "@/core/geo";
import type { Viewpoint } from "@/core/spotFilters";
import { currentAccountId } from "../session/sessionStore";

/** This device's user, now. */
export function viewpointFrom(origin: LatLng | null | undefined): Viewpoint {
  return { viewerId: currentAccountId(), origin, now: new Date() };
}
