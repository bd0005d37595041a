import type { LatLng } from "@/core/geo";
import type { TravelMode } from "@/core/travelModes";
import type { Course } from "../network/course";
import type { Join } from "../network/joins";
import type { RegionData } from "../regionData";

interface Ends {
  from: LatLng;
  to: LatLng;
  durationS: number;
}

/** A short walk past the ways, or a guess for lack of any. */
export interface StraightConnection extends Ends {
  kind: "walk" | "estimate";
}

export interface RoutedConnection extends Ends {
  kind: "routed";
  mode: TravelMode;
  region: RegionData;
  fromJoin: Join;
  toJoin: Join;
  course: Course;
}

/** How one gets from one stop to another. */
export type Connection = StraightConnection | RoutedConnection;
