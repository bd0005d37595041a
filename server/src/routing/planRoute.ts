import type { Plan } from "@/core/api/plans";
import type { LatLng } from "@/core/geo";
import { sum } from "@/core/lists";
import type { TravelMode } from "@/core/travelModes";
import { ConnectionTable } from "./plan/ConnectionTable";
import { legOf } from "./plan/legs";
import { fastestOrder } from "./plan/optimise";
import type { Region } from "./Region";

export interface RouteRequest {
  mode: TravelMode;
  stops: readonly LatLng[];
  /** A fixed place before the first stop. It begins the first leg, and has no part in `order`. */
  start?: LatLng;
  /** Adds a leg back to the start, or else to the first stop. */
  roundTrip?: boolean;
  optimise?: boolean;
  steps?: boolean;
}

export function planRoute(regions: readonly Region[], request: RouteRequest): Plan {
  const { mode, stops, start, roundTrip = false, optimise, steps = false } = request;
  // Positions of one shape keep the router's machine code specialised.
  const places = (start ? [start, ...stops] : stops).map(({ lat, lng }) => ({ lat, lng }));
  const table = new ConnectionTable(regions, mode, places);

  function eachLeg<Value>(order: number[], valueOf: (from: number, to: number) => Value): Value[] {
    const visits = roundTrip ? [...order, order[0]] : order;
    return visits.slice(1).map((to, index) => valueOf(visits[index], to));
  }
  const durationOf = (order: number[]): number =>
    sum(eachLeg(order, (from, to) => table.choose(from, to).durationS));

  const given = places.map((_, place) => place);
  const found = optimise ? fastestOrder(table, roundTrip) : given;
  const givenOrderDurationS = durationOf(given);
  const order = durationOf(found) < givenOrderDurationS ? found : given;

  const legs = eachLeg(order, (from, to) => legOf(table.connection(from, to), steps));
  return {
    order: start ? order.slice(1).map((place) => place - 1) : order,
    distanceM: sum(legs.map((leg) => leg.distanceM)),
    durationS: sum(legs.map((leg) => leg.durationS)),
    ...(optimise && { givenOrderDurationS }),
    legs,
  };
}
