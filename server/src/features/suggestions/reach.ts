import { MIN_STOPS } from "@/core/api/routes";
import { PICKING_S_PER_STOP, type SuggestionRequest } from "@/core/api/suggestions";
import type { TravelMode } from "@/core/travelModes";
import { USUAL_KMH } from "../../routing/network/costs";

/** No way there and back is quicker than this in a straight line. */
const UTMOST_KMH: Record<TravelMode, number> = { walk: 5, cycle: 20, drive: 100 };

/** Straight-line distances from the start. */
export interface Reach {
  /** No loop gets farther. */
  utmostM: number;
  /** About where a round loop that fills its time turns home. */
  turningM: number;
}

/** Ways bend, and a round loop spends much of its time going across. */
const TURNING_SHARE = 1 / 3;

export function reachOf({ mode, minutes }: Pick<SuggestionRequest, "mode" | "minutes">): Reach {
  const outwardS = (60 * minutes - MIN_STOPS * PICKING_S_PER_STOP) / 2;
  const metresAt = (kmh: number): number => (outwardS * kmh) / 3.6;
  return {
    utmostM: metresAt(UTMOST_KMH[mode]),
    turningM: TURNING_SHARE * metresAt(USUAL_KMH[mode]),
  };
}
