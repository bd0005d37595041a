import { distanceM, type LatLng } from "@/core/geo";
import type { TravelMode } from "@/core/travelModes";
import type { Fix } from "../locator/locator";
import { bearingOf } from "./bearings";
import { isWalkedAt, nearestOn, type Course, type Cue } from "./course";
import { CourseMatcher, type Match } from "./CourseMatcher";
import { accuracyOf, FixFilter, secondsBetween } from "./FixFilter";

export interface Guidance {
  /** "beeline" is where no way leads: the last metres, or a waypoint with no line to it. */
  state: "on_route" | "beeline" | "off_route" | "wrong_way" | "arrived";
  /** The latest that was believed. */
  fix: Fix;
  /** The direction of travel, once there has been some. */
  travelBearing: number | null;
  goneM: number;
  leftM: number;
  next: (Cue & { inM: number; isClose: boolean }) | null;
  /** "walk" too while a car or bicycle is parked. */
  pace: TravelMode;
  /** Off the route: the nearest place on it. */
  rejoinAt: LatLng | null;
  /** What is worth a buzz. Each is told once. */
  news: "turn" | "astray" | "arrival" | null;
}

const PACES = {
  walk: { topSpeedMps: 3, corridorM: 25, warningM: 25 },
  cycle: { topSpeedMps: 14, corridorM: 30, warningM: 60 },
  drive: { topSpeedMps: 45, corridorM: 40, warningM: 150 },
} satisfies Record<TravelMode, object>;

/** Coming back takes getting nearer than leaving did, so that the corridor's edge does not flicker. */
const REJOINING_SHARE = 0.5;
const ASTRAY_AFTER_S = 8;
const WRONG_WAY = { fromM: 50, untilM: 40 };
export const LAST_METRES = 40;
export const ARRIVAL = { leastM: 12, mostM: 25, afterS: 3 };
/** A turn stays on show until it is surely behind. */
const TURN_LINGERS_M = 8;
const BEARING_SPAN_M = 12;

const NO_MATCH: Match = { alongM: 0, lostM: 0, isOnLine: false };

export function isAstray(state: Guidance["state"] | undefined): boolean {
  return state === "off_route" || state === "wrong_way";
}

/** Says whether something has been true of every fix for so long. */
function lasting(seconds: number): (isTrue: boolean, fix: Fix) => boolean {
  let first: Fix | null = null;
  return (isTrue, fix) => {
    first = isTrue ? (first ?? fix) : null;
    return first !== null && secondsBetween(first, fix) >= seconds;
  };
}

/**
 * Follows a traveller to one waypoint, and remembers only the last few fixes. Since it knows no
 * later leg, the end of a round trip cannot be taken for its start.
 */
export class Follower {
  private readonly filter = new FixFilter();
  private readonly matcher: CourseMatcher | null;
  private readonly staysAstray = lasting(ASTRAY_AFTER_S);
  private readonly staysBehind = lasting(ASTRAY_AFTER_S);
  private readonly staysThere = lasting(ARRIVAL.afterS);
  private bearingFrom: Fix | null = null;
  private announcedM = 0;
  private guidance: Guidance | null = null;

  constructor(
    private readonly goal: LatLng,
    private readonly course: Course | null,
    private readonly mode: TravelMode,
  ) {
    this.matcher = course && new CourseMatcher(course);
  }

  /** Null until a fix has been believed. One that is not changes nothing. */
  follow(fix: Fix): Guidance | null {
    const { course, guidance: before } = this;
    const { topSpeedMps, corridorM } = PACES[before?.pace ?? this.mode];
    if (!this.filter.accepts(fix, topSpeedMps)) return before;

    const elapsedS = secondsBetween(before?.fix ?? fix, fix);
    const share = before?.state === "off_route" ? REJOINING_SHARE : 1;
    const match =
      this.matcher?.match(fix, elapsedS, share * corridorM + accuracyOf(fix)) ?? NO_MATCH;
    const state = this.stateAt(fix, match);
    const goneM = match.alongM;
    const isByWays = course && state !== "beeline" && state !== "arrived";
    const isParked = course && state !== "off_route" && isWalkedAt(course, goneM);
    const pace = isParked || state === "arrived" ? "walk" : this.mode;
    const next = this.cueAfter(goneM, pace);
    return (this.guidance = {
      state,
      fix,
      travelBearing: this.travelBearingAt(fix),
      goneM,
      leftM: Math.max(isByWays ? course.lengthM - goneM : 0, distanceM(fix, this.goal)),
      next,
      pace,
      rejoinAt: course && state === "off_route" ? nearestOn(course, fix) : null,
      news: this.newsOf(state, next),
    });
  }

  private stateAt(fix: Fix, { alongM, lostM, isOnLine }: Match): Guidance["state"] {
    const { course } = this;
    const before = this.guidance?.state;
    const awayM = distanceM(fix, this.goal);
    // The line may pass close to the goal long before it gets there: across a river, say.
    const isBeeline =
      !course ||
      (isOnLine
        ? course.lengthM - alongM <= Math.max(LAST_METRES, course.endGapM)
        : awayM <= course.endGapM + (before === "beeline" ? LAST_METRES : 0));
    const arrivalM = Math.min(ARRIVAL.mostM, Math.max(ARRIVAL.leastM, accuracyOf(fix)));
    const isSettingOut =
      course && alongM <= course.startGapM && distanceM(fix, course.points[0]) <= course.startGapM;

    const isThere = this.staysThere(isBeeline && awayM <= arrivalM, fix);
    const isOff = this.staysAstray(!isOnLine && !isBeeline && !isSettingOut, fix);
    const isBehind = this.staysBehind(
      before === "wrong_way" ? lostM > WRONG_WAY.untilM : isOnLine && lostM > WRONG_WAY.fromM,
      fix,
    );
    if (isThere || (before === "arrived" && awayM <= LAST_METRES)) return "arrived";
    if (isBeeline) return "beeline";
    if (isOff) return "off_route";
    return isBehind ? "wrong_way" : "on_route";
  }

  private newsOf(state: Guidance["state"], next: Guidance["next"]): Guidance["news"] {
    const before = this.guidance?.state;
    if (state === "arrived") return before === state ? null : "arrival";
    if (isAstray(state)) return isAstray(before) ? null : "astray";
    if (state === "beeline" || !next?.isClose || next.alongM <= this.announcedM) return null;
    this.announcedM = next.alongM;
    return next.step.turn === "straight" ? null : "turn";
  }

  private cueAfter(goneM: number, pace: TravelMode): Guidance["next"] {
    const cue = this.course?.cues.find(({ alongM }) => alongM + TURN_LINGERS_M > goneM);
    if (!cue) return null;
    const inM = Math.max(0, cue.alongM - goneM);
    return { ...cue, inM, isClose: inM <= PACES[pace].warningM };
  }

  private travelBearingAt(fix: Fix): number | null {
    const from = (this.bearingFrom ??= fix);
    if (distanceM(from, fix) < Math.max(BEARING_SPAN_M, accuracyOf(fix)))
      return this.guidance?.travelBearing ?? null;
    this.bearingFrom = fix;
    return bearingOf(from, fix);
  }
}
