import type { LatLng } from "@/core/geo";
import type { TravelMode } from "@/core/travelModes";
import type { Stage } from "../network/CourseTable";
import type { RegionData } from "../regionData";

export interface Place {
  position: LatLng;
  /** NaN without terrain. */
  heightM: number;
}

/** How one gets from one stop to another. */
export interface Connection {
  mode: TravelMode;
  from: Place;
  to: Place;
  durationS: number;
  crossesObstacle: boolean;
  /** A straight guess, for lack of any ways. */
  isEstimate: boolean;
  /** Missing for an estimate, and for a short walk past the ways. */
  ways: { region: RegionData; stages: Stage[] } | undefined;
}
