import type { WayKind } from "@/core/api/plans";
import { CLOSED } from "../network/linkCosts";
import {
  BEARING_SPAN_M,
  edgeOf,
  kindOf,
  reverseOf,
  startBearing,
  turnAngle,
} from "../network/network";
import { NO_NAME } from "../packed/names";
import { bearingAlong } from "../packed/points";
import type { RegionData } from "../regionData";
import { lengthOn, NO_DISTANCE_M, type TracedStage, type Track } from "./track";

interface Way {
  name: number;
  kind: WayKind;
}

/** Something that a traveller has to do, and the way that follows it. */
export interface Manoeuvre extends Way {
  action: "depart" | "turn" | "fork" | "roundabout";
  /** The bearing of a departure. Otherwise the degrees turned, positive to the right. */
  angle: number;
  /** Which exit to take from a roundabout. */
  exit: number;
  /** Where on the track it begins. */
  point: number;
  /** Whether one could go wrong without being told. */
  isChoice: boolean;
  /** The degrees turned over the metres around a junction, if that makes a turn of it. Else 0. */
  curve: number;
}

/** A change of direction this great is a turn, even where the street keeps its name. */
export const TURN_DEGREES = 45;
/** A kink at the kerb or a curve through the junction is a turn too, from this angle on. */
const PLAIN_TURN_DEGREES = 50;
const CURVE_SPANS_M = [4, BEARING_SPAN_M, 22];
/** Another way that leads ahead misleads unless it turns off this much more than the right one. */
const CLEARLY_ASIDE_DEGREES = 25;
/** A stretch this short is a jog across a junction, and not worth an instruction of its own. */
const JOG_M = 12;

const isUnpaved = (kind: WayKind): boolean => kind === "path" || kind === "track";
const isRoad = (kind: WayKind): boolean =>
  !(isUnpaved(kind) || kind === "cycleway" || kind === "steps");

export function manoeuvresOf(region: RegionData, track: Track, traced: TracedStage): Manoeuvre[] {
  const { network } = region;
  const { stage, starts } = traced;
  const { mode, course } = stage;
  const { linkCost } = region.modes[mode];
  const [firstPoint, lastPoint] = [starts[0], starts[starts.length - 1]];
  const isCircling = (link: number): boolean =>
    mode !== "walk" && kindOf(network, link) === "roundabout";

  function onto(
    index: number,
    action: Manoeuvre["action"],
    angle: number,
    isChoice = true,
  ): Manoeuvre {
    const link = course.links[index];
    const name = network.name[edgeOf(link)];
    const kind = kindOf(network, link);
    return { action, angle, exit: 0, point: starts[index], name, kind, isChoice, curve: 0 };
  }

  /** A way that one may not take misleads as much as any. Only a driver overlooks the paths. */
  function otherWays(before: number, link: number): number[] {
    const { first, members } = network.exits;
    const junction = network.startJunction[link];
    const others: number[] = [];
    for (let at = first[junction]; at < first[junction + 1]; at++) {
      const other = members[at];
      if (other === link || other === reverseOf(before)) continue;
      const isSeen =
        mode !== "drive" || linkCost[other] !== CLOSED || isRoad(kindOf(network, other));
      if (isSeen) others.push(other);
    }
    return others;
  }

  /** Between the places `spanM` before and after a point, looking no farther than two others. */
  const angleAt = (point: number, spanM: number, from = firstPoint, to = lastPoint): number =>
    turnAngle(bearingAlong(track, point, from, spanM), bearingAlong(track, point, to, spanM));

  /** The angle of a way that could be taken for the right one. */
  function rivalAngle(
    others: number[],
    before: number,
    link: number,
    angle: number,
  ): number | undefined {
    const name = network.name[edgeOf(link)];
    const isOnRoad = isRoad(kindOf(network, link));
    let backBearing: number | undefined;
    for (const other of others) {
      if (mode === "drive" && linkCost[other] === CLOSED) continue;
      const isAlike = isRoad(kindOf(network, other)) === isOnRoad;
      if (isOnRoad && !isAlike) continue;
      backBearing ??= startBearing(network, reverseOf(before));
      const rival = turnAngle(backBearing, startBearing(network, other));
      // A street's name tells it from a side street, unless that one is what leads straight on.
      const isTwin = isAlike && (name === NO_NAME || name === network.name[edgeOf(other)]);
      if (Math.abs(rival) < Math.abs(angle) + (isTwin ? CLEARLY_ASIDE_DEGREES : 0)) return rival;
    }
    return undefined;
  }

  /** Returns a new manoeuvre if the junction needs one. On a roundabout, counts the exits. */
  function atJunction(current: Manoeuvre, index: number): Manoeuvre | undefined {
    const before = course.links[index - 1];
    const link = course.links[index];
    const others = otherWays(before, link);
    const next = onto(index, "turn", 0);

    if (current.action === "roundabout" && isCircling(before)) {
      const passesExit = others.some(
        (other) => linkCost[other] !== CLOSED && kindOf(network, other) !== "path",
      );
      if (passesExit || !isCircling(link)) current.exit++;
      if (!isCircling(link)) Object.assign(current, { name: next.name, kind: next.kind });
      return undefined;
    }
    if (isCircling(link) && !isCircling(before)) return onto(index, "roundabout", 0);
    if (link === reverseOf(before)) return onto(index, "turn", 180);
    const isNewWay = !isSameWay(current, next);
    const hasChoice = others.length > 0 && next.kind !== "ferry";
    if (!isNewWay && !hasChoice) return undefined;

    const { point } = next;
    const [from, to] = [starts[index - 1], starts[index + 1]];
    const shorterM = Math.min(lengthOn(track, traced, index - 1), lengthOn(track, traced, index));
    // A link of no length has no direction.
    const isMeasurable = shorterM >= NO_DISTANCE_M;
    const angle = isMeasurable ? angleAt(point, BEARING_SPAN_M, from, to) : 0;
    if (Math.abs(angle) >= TURN_DEGREES) return onto(index, "turn", angle);
    if (hasChoice && isMeasurable) {
      const rival = rivalAngle(others, before, link, angle);
      if (rival !== undefined) return onto(index, "fork", angle - rival);
      const kink = angleAt(point, NO_DISTANCE_M);
      if (Math.abs(kink) >= PLAIN_TURN_DEGREES) return onto(index, "turn", kink);
    }
    const mention = onto(index, "turn", angle, false);
    for (const spanM of hasChoice ? CURVE_SPANS_M : []) {
      const isMeasuredAlready = spanM <= Math.min(shorterM, BEARING_SPAN_M);
      if (isMeasuredAlready || mention.curve) continue;
      const curve = angleAt(point, spanM);
      if (Math.abs(curve) >= PLAIN_TURN_DEGREES) mention.curve = curve;
    }
    return isNewWay || mention.curve ? mention : undefined;
  }

  const manoeuvres: Manoeuvre[] = [];
  const isTravelled = (_: number, index: number): boolean =>
    lengthOn(track, traced, index) >= NO_DISTANCE_M;
  const [first, last] = [
    course.links.findIndex(isTravelled),
    course.links.findLastIndex(isTravelled),
  ];
  if (first < 0) return [];
  const bearing = bearingAlong(track, firstPoint, starts[first + 1], BEARING_SPAN_M);
  manoeuvres.push({ ...onto(first, "depart", bearing), point: firstPoint });
  for (let index = first + 1; index <= last; index++) {
    const next = atJunction(manoeuvres[manoeuvres.length - 1], index);
    if (next) manoeuvres.push(next);
  }
  return withoutNeedless(manoeuvres, track, lastPoint);
}

const standsOut = (kind: WayKind): boolean => kind === "ferry" || kind === "steps";

export function isSameWay(a: Way, b: Way): boolean {
  if (a.name !== b.name) return false;
  return a.kind === b.kind || !(a.name === NO_NAME || standsOut(a.kind) || standsOut(b.kind));
}

/**
 * Leaves out a few metres straight ahead, such as a crossing, and a curve that is only the turn at
 * the junction next to it. Told twice, one would turn twice.
 */
function withoutNeedless(
  manoeuvres: Manoeuvre[],
  { alongM }: Track,
  lastPoint: number,
): Manoeuvre[] {
  const kept: Manoeuvre[] = [];
  manoeuvres.forEach((manoeuvre, index) => {
    const { isChoice, curve, kind, point } = manoeuvre;
    const explainsCurve = (other: Manoeuvre): boolean =>
      other.isChoice &&
      other.action !== "depart" &&
      other.angle * curve > 0 &&
      Math.abs(alongM[other.point] - alongM[point]) <= Math.max(...CURVE_SPANS_M);
    const neighbours = (): Manoeuvre[] => [
      ...kept.slice(-3),
      ...manoeuvres.slice(index + 1, index + 4),
    ];
    if (curve && !neighbours().some(explainsCurve)) {
      kept.push({ ...manoeuvre, angle: curve, isChoice: true });
      return;
    }
    const endPoint = index + 1 < manoeuvres.length ? manoeuvres[index + 1].point : lastPoint;
    const isJog = alongM[endPoint] - alongM[point] < JOG_M && kind !== "steps";
    if (isChoice || !(isJog || isSameWay(kept[kept.length - 1], manoeuvre))) kept.push(manoeuvre);
  });
  return kept;
}
