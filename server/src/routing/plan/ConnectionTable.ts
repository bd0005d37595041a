import { distanceM, type LatLng } from "@/core/geo";
import type { TravelMode } from "@/core/travelModes";
import { secondsToCover } from "../network/costs";
import { CourseTable } from "../network/CourseTable";
import { MAX_GAP_M, type Join } from "../network/joins";
import type { Region } from "../Region";
import type { Connection } from "./connection";

export const STRAIGHT_LINE_KMH: Record<TravelMode, number> = { walk: 4.5, cycle: 15, drive: 40 };
const MAX_STRAIGHT_WALK_M = 100;
/** Two extracts of one place differ by about this much. A wider gap means that ways are missing. */
const SAME_GAPS_M = 20;

/** Few routes take longer than this, counted in straight lines at the speeds above. */
const LIKELY_DETOUR = { factor: 2, extraM: 2000 };

interface RegionRoutes {
  region: Region;
  joins: (Join | undefined)[];
  courses: CourseTable;
}

type Choice =
  | { kind: "walk" | "estimate"; durationS: number }
  | { kind: "routed"; durationS: number; routes: RegionRoutes; fromJoin: Join; toJoin: Join };

/** How each stop connects to each other, over whichever region knows that pair best. */
export class ConnectionTable {
  private readonly routes: RegionRoutes[] = [];
  /** Per stop, how far it is from the nearest way in any region. */
  private readonly gapsM: number[];
  /** Per stop, how far it is from itself and each stop before it. */
  private readonly straightM: number[][];

  constructor(
    regions: readonly Region[],
    private readonly mode: TravelMode,
    readonly stops: readonly LatLng[],
  ) {
    this.straightM = stops.map((from, index) =>
      stops.slice(0, index + 1).map((to) => distanceM(from, to)),
    );
    const spanM = Math.max(...this.straightM.map((row) => Math.max(...row)));
    const likelyLongestM = LIKELY_DETOUR.factor * spanM + LIKELY_DETOUR.extraM;
    const likelyLongestS = secondsToCover(likelyLongestM, STRAIGHT_LINE_KMH[mode]);
    for (const region of regions) {
      const joins = stops.map((stop) => region.join(stop, mode));
      if (!joins.some(Boolean)) continue;
      const courses = new CourseTable(region.data.modes[mode], joins, likelyLongestS);
      this.routes.push({ region, joins, courses });
    }
    this.gapsM = stops.map((_, stop) =>
      Math.min(...this.routes.map(({ joins }) => joins[stop]?.gapM ?? Infinity)),
    );
  }

  /** The kind of a connection and its whole seconds, without the work of tracing it. */
  choose(from: number, to: number): Choice {
    if (this.isStraightWalk(from, to)) return this.straight("walk", "walk", from, to);
    return this.bestRoute(from, to) ?? this.straight("estimate", this.mode, from, to);
  }

  connection(from: number, to: number): Connection {
    const choice = this.choose(from, to);
    const { mode, stops } = this;
    const { kind, durationS } = choice;
    if (kind !== "routed") return { kind, from: stops[from], to: stops[to], durationS };
    const { routes, fromJoin, toJoin } = choice;
    return {
      kind,
      from: stops[from],
      to: stops[to],
      durationS,
      mode,
      region: routes.region.data,
      fromJoin,
      toJoin,
      course: routes.courses.course(from, to),
    };
  }

  private apartM(from: number, to: number): number {
    return this.straightM[Math.max(from, to)][Math.min(from, to)];
  }

  private isStraightWalk(from: number, to: number): boolean {
    const { gapsM } = this;
    const apartM = this.apartM(from, to);
    if (apartM > MAX_STRAIGHT_WALK_M) return false;
    const hasRoadData = Math.min(gapsM[from], gapsM[to]) <= MAX_GAP_M;
    return apartM === 0 || (hasRoadData && apartM < gapsM[from] + gapsM[to]);
  }

  private straight(kind: "walk" | "estimate", pace: TravelMode, from: number, to: number): Choice {
    const apartM = this.apartM(from, to);
    return { kind, durationS: Math.round(secondsToCover(apartM, STRAIGHT_LINE_KMH[pace])) };
  }

  private bestRoute(from: number, to: number): Choice | undefined {
    let best: Choice | undefined;
    let bestGapsM = Infinity;
    for (const routes of this.routes) {
      const fromJoin = routes.joins[from];
      const toJoin = routes.joins[to];
      const onWaysS = routes.courses.durationS(from, to);
      if (!fromJoin || !toJoin || onWaysS === undefined) continue;
      const gapsM = fromJoin.gapM + toJoin.gapM;
      const durationS = Math.round(onWaysS + secondsToCover(gapsM, STRAIGHT_LINE_KMH.walk));
      const isAsClose = Math.abs(gapsM - bestGapsM) <= SAME_GAPS_M;
      if (best && (isAsClose ? durationS >= best.durationS : gapsM > bestGapsM)) continue;
      best = { kind: "routed", durationS, routes, fromJoin, toJoin };
      bestGapsM = gapsM;
    }
    return best;
  }
}
