import { distanceM, EARTH_RADIUS_M, RADIANS_PER_DEGREE, type LatLng } from "@/core/geo";
import type { TravelMode } from "@/core/travelModes";
import { secondsToCover, USUAL_KMH } from "../network/costs";
import { MAX_GAP_M } from "../network/joins";
import type { Region } from "../Region";
import type { Connection } from "./connection";
import { pathlessSeconds, RegionRoutes, type Landing } from "./RegionRoutes";

const MAX_STRAIGHT_WALK_M = 100;
const MAX_STRAIGHT_WALK_LAT = MAX_STRAIGHT_WALK_M / EARTH_RADIUS_M / RADIANS_PER_DEGREE;
/** Two extracts of one place differ by about this much. A wider gap means that ways are missing. */
const SAME_GAPS_M = 20;

type Choice = { durationS: number; crossesObstacle: boolean } & (
  | { kind: "walk" | "estimate" }
  | { kind: "routed"; routes: RegionRoutes; start: Landing; end: Landing }
);

/** How each stop connects to each other, over whichever region knows that pair best. */
export class ConnectionTable {
  private readonly routes: RegionRoutes[];
  /** Per stop, as the region with the nearest way sees it. */
  private readonly landings: (Landing | undefined)[];

  constructor(
    regions: readonly Region[],
    private readonly mode: TravelMode,
    readonly stops: readonly LatLng[],
  ) {
    const spanM = roughSpanM(stops);
    this.routes = regions
      .filter((region) => stops.some((stop) => region.isNear(stop, MAX_GAP_M)))
      .map((region) => new RegionRoutes(region, mode, stops, spanM));
    this.landings = stops.map(
      (_, stop) =>
        this.routes
          .flatMap(({ landings }) => landings[stop] ?? [])
          .sort((a, b) => a.join.gapM - b.join.gapM)[0],
    );
  }

  /** The kind of a connection and its whole seconds, without the work of tracing it. */
  choose(from: number, to: number): Choice {
    return this.straightWalk(from, to) ?? this.bestRoute(from, to) ?? this.estimate(from, to);
  }

  connection(from: number, to: number): Connection {
    const choice = this.choose(from, to);
    const { kind, durationS, crossesObstacle } = choice;
    const landings =
      kind === "routed" ? choice.routes.landings : kind === "walk" ? this.landings : [];
    const endAt = (stop: number): Connection["from"] => ({
      position: this.stops[stop],
      heightM: landings[stop]?.heightM ?? NaN,
    });
    return {
      mode: this.mode,
      from: endAt(from),
      to: endAt(to),
      durationS,
      crossesObstacle,
      isEstimate: kind === "estimate",
      ways:
        kind === "routed"
          ? { region: choice.routes.region.data, stages: choice.routes.stages(from, to) }
          : undefined,
    };
  }

  private apartM(from: number, to: number): number {
    return distanceM(this.stops[from], this.stops[to]);
  }

  private straightWalk(from: number, to: number): Choice | undefined {
    if (Math.abs(this.stops[from].lat - this.stops[to].lat) > MAX_STRAIGHT_WALK_LAT)
      return undefined;
    const apartM = this.apartM(from, to);
    if (apartM > MAX_STRAIGHT_WALK_M) return undefined;
    const [start, end] = [this.landings[from], this.landings[to]];
    const gapsM = (start?.join.gapM ?? Infinity) + (end?.join.gapM ?? Infinity);
    const isWalked =
      apartM === 0 ||
      ((start || end) &&
        apartM < gapsM &&
        this.routes.every(({ region }) => region.isClearBetween(this.stops[from], this.stops[to])));
    if (!isWalked) return undefined;
    const riseM = start && end ? end.heightM - start.heightM : NaN;
    const durationS = Math.round(pathlessSeconds(apartM, riseM));
    return { kind: "walk", durationS, crossesObstacle: false };
  }

  private estimate(from: number, to: number): Choice {
    const durationS = Math.round(secondsToCover(this.apartM(from, to), USUAL_KMH[this.mode]));
    return { kind: "estimate", durationS, crossesObstacle: false };
  }

  private bestRoute(from: number, to: number): Choice | undefined {
    let best: RoutedChoice | undefined;
    for (const routes of this.routes) {
      const start = routes.landings[from];
      const end = routes.landings[to];
      const exactS = routes.durationS(from, to);
      if (!start || !end || exactS === undefined) continue;
      const crossesObstacle = start.join.crossesObstacle || end.join.crossesObstacle;
      const durationS = Math.round(exactS);
      const choice = { kind: "routed" as const, durationS, crossesObstacle, routes, start, end };
      if (!best || isBetter(choice, best)) best = choice;
    }
    return best;
  }
}

/** Nearly the greatest distance between two stops: the farthest from that farthest from the first. */
function roughSpanM(stops: readonly LatLng[]): number {
  const fromFirstM = stops.map((stop) => distanceM(stops[0], stop));
  const outermost = stops[fromFirstM.indexOf(Math.max(...fromFirstM))];
  return Math.max(...stops.map((stop) => distanceM(outermost, stop)));
}

type RoutedChoice = Extract<Choice, { kind: "routed" }>;

/** Of two regions, the one whose ways come nearer, then the one that knows the hills, then the faster. */
function isBetter(choice: RoutedChoice, rival: RoutedChoice): boolean {
  const gapsM = ({ start, end }: RoutedChoice): number => start.join.gapM + end.join.gapM;
  const isFlat = ({ start, end }: RoutedChoice): boolean =>
    Number.isNaN(start.heightM + end.heightM);
  if (Math.abs(gapsM(choice) - gapsM(rival)) > SAME_GAPS_M) return gapsM(choice) < gapsM(rival);
  return isFlat(choice) === isFlat(rival) ? choice.durationS < rival.durationS : isFlat(rival);
}
