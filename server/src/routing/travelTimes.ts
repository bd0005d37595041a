import type { LatLng } from "@/core/geo";
import type { TravelMode } from "@/core/travelModes";
import { ConnectionTable } from "./plan/ConnectionTable";
import type { Region } from "./Region";

export interface TravelTime {
  /** Whole seconds, with hills and any walk to and from a vehicle. */
  durationS: number;
  estimated: boolean;
  crossesObstacle: boolean;
}

/**
 * `[from][to]`: the leg between each two places, without the work of tracing it. Places that a car
 * or bicycle cannot reach may share where it is left, so a plan through only some of them can take
 * another time than these add up to.
 */
export function travelTimes(
  regions: readonly Region[],
  mode: TravelMode,
  places: readonly LatLng[],
): TravelTime[][] {
  const table = new ConnectionTable(regions, mode, places);
  return places.map((_, from) =>
    places.map((_place, to) => {
      const { kind, durationS, crossesObstacle } = table.choose(from, to);
      return { durationS, estimated: kind === "estimate", crossesObstacle };
    }),
  );
}
